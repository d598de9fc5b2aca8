// ─── ConversationMembersScreen ───────────────────────────────────────────────
// The people in a conversation.

import type { ReactElement } from 'react';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { PendingState } from '@/components/ui/StateViews';
import { MemberList } from '@/components/workspaces/MemberList';
import { useTranslation } from '@/context/TranslationContext';
import { useChannelMemberMenu } from '@/hooks/conversations/useChannelMemberMenu';
import { useConversationMembers } from '@/hooks/conversations/useConversationMembers';
import type { ScreenProps } from '@/types/navigation';

export function ConversationMembersScreen({ route: { params } }: ScreenProps<'ConversationMembers'>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useConversationMembers(params);
  const openMemberMenu = useChannelMemberMenu(params);
  return (
    <ConversationGate conversationId={params.conversationId}>
      {() => (
        <DetailScreen title={t('conversations.members')} isScrollable={false}>
          {data ? (
            <MemberList includesApps userIds={data} onPressMember={openMemberMenu} />
          ) : (
            <PendingState error={error} />
          )}
        </DetailScreen>
      )}
    </ConversationGate>
  );
}
