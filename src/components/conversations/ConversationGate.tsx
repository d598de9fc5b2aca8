// ─── ConversationGate ────────────────────────────────────────────────────────
// Resolves a route's conversation, or shows why it cannot be opened.

import { useState, type ReactElement } from 'react';
import { useTranslation } from '@/context/TranslationContext';
import { type ConversationListItem } from '@/context/WorkspaceContext';
import { useConversationLookup } from '@/hooks/conversations/useConversation';
import { DetailScreen } from '../ui/DetailScreen';
import { EmptyState, PendingState } from '../ui/StateViews';

interface ConversationGateProps {
  conversationId: string;
  children: (conversation: ConversationListItem) => ReactElement;
}

export function ConversationGate({ conversationId, children }: ConversationGateProps): ReactElement {
  const { t } = useTranslation();
  const { conversation: current, isUnavailable, error } = useConversationLookup(conversationId, true);
  // A public channel that the user leaves stays on screen while its summary is read.
  const [previousConversation, setPreviousConversation] = useState(current);
  if (current && current !== previousConversation) setPreviousConversation(current);
  const conversation =
    current ??
    (previousConversation?.id === conversationId &&
      previousConversation.isPublic &&
      !isUnavailable &&
      previousConversation);
  if (conversation) return children(conversation);
  return (
    <DetailScreen title={t('common.appName')}>
      {isUnavailable ? (
        <EmptyState
          icon="lock-closed-outline"
          title={t('conversations.unavailableTitle')}
          description={t('conversations.unavailableDescription')}
        />
      ) : (
        <PendingState error={error} />
      )}
    </DetailScreen>
  );
}
