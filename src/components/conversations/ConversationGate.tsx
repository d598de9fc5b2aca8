// ─── ConversationGate ────────────────────────────────────────────────────────
// Resolves a route's conversation, or shows why it cannot be opened.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConversationList, type ConversationListItem } from '@/context/WorkspaceContext';
import { DetailScreen } from '../ui/DetailScreen';
import { EmptyState, PendingState } from '../ui/StateViews';

interface ConversationGateProps {
  conversationId: string;
  children: (conversation: ConversationListItem) => ReactElement;
}

export function ConversationGate({ conversationId, children }: ConversationGateProps): ReactElement {
  const { t } = useTranslation();
  const { conversations, isSynchronized } = useConversationList();
  const conversation = conversations.find(({ id }) => id === conversationId);
  if (conversation) return children(conversation);
  return (
    <DetailScreen title={t('common.appName')}>
      {isSynchronized ? (
        <EmptyState
          icon="lock-closed-outline"
          title={t('conversations.unavailableTitle')}
          description={t('conversations.unavailableDescription')}
        />
      ) : (
        <PendingState />
      )}
    </DetailScreen>
  );
}
