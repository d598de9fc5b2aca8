// ─── ConversationMembersScreen ───────────────────────────────────────────────
// The people in a conversation. A tap opens the DM with that person.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { PendingState } from '@/components/ui/StateViews';
import { MemberList } from '@/components/workspaces/MemberList';
import { useCallable } from '@/hooks/common/useAction';
import { useConversationMembers } from '@/hooks/conversations/useConversationMembers';
import type { ScreenProps } from '@/types/navigation';

export function ConversationMembersScreen({
  navigation,
  route: { params },
}: ScreenProps<'ConversationMembers'>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useConversationMembers(params);
  const opening = useCallable('openDirectConversation', (key) =>
    navigation.navigate('Conversation', key, { pop: true }),
  );
  return (
    <DetailScreen title={t('conversations.members')} isScrollable={false}>
      {data ? (
        <MemberList
          members={data.members}
          onPressMember={({ userId }) => opening.mutate({ workspaceId: params.workspaceId, userIds: [userId] })}
        />
      ) : (
        <PendingState error={error} />
      )}
    </DetailScreen>
  );
}
