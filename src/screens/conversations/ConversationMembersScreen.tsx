// ─── ConversationMembersScreen ───────────────────────────────────────────────
// The people in a conversation. A tap opens that person's profile card.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { PendingState } from '@/components/ui/StateViews';
import { MemberList } from '@/components/workspaces/MemberList';
import { useConversationMembers } from '@/hooks/conversations/useConversationMembers';
import { useOpenMemberProfile } from '@/hooks/people/useOpenMemberProfile';
import type { ScreenProps } from '@/types/navigation';

export function ConversationMembersScreen({ route: { params } }: ScreenProps<'ConversationMembers'>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useConversationMembers(params);
  const openMemberProfile = useOpenMemberProfile();
  return (
    <DetailScreen title={t('conversations.members')} isScrollable={false}>
      {data ? (
        <MemberList members={data.members} onPressMember={({ userId }) => openMemberProfile(userId)} />
      ) : (
        <PendingState error={error} />
      )}
    </DetailScreen>
  );
}
