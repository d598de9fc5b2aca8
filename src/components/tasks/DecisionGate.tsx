// ─── DecisionGate ────────────────────────────────────────────────────────────
// Renders a screen's content once its decision and conversation have loaded, and otherwise the reason.

import type { ReactElement } from 'react';
import type { Decision } from '@domain/decisions/decision';
import { useTranslation } from '@/context/TranslationContext';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { useDecision } from '@/hooks/tasks/useDecision';
import { ConversationGate } from '../conversations/ConversationGate';
import { DetailScreen } from '../ui/DetailScreen';
import { EmptyState, PendingState } from '../ui/StateViews';

interface DecisionGateProps {
  decisionId: string;
  title: string;
  children: (decision: Decision, conversation: ConversationListItem) => ReactElement;
}

export function DecisionGate({ decisionId, title, children }: DecisionGateProps): ReactElement {
  const { t } = useTranslation();
  const { decision, error } = useDecision(decisionId);
  if (decision) {
    return (
      <ConversationGate conversationId={decision.sourceConversationId}>
        {(conversation) => children(decision, conversation)}
      </ConversationGate>
    );
  }
  return (
    <DetailScreen title={title}>
      {decision === null ? (
        <EmptyState
          icon="ribbon-outline"
          title={t('decisions.unavailableTitle')}
          description={t('decisions.unavailableDescription')}
        />
      ) : (
        <PendingState error={error} />
      )}
    </DetailScreen>
  );
}
