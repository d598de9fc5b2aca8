// ─── DecisionChip ────────────────────────────────────────────────────────────
// The chip below a message or a line of notes that is marked as a decision.

import type { ReactElement } from 'react';
import type { Message } from '@domain/messages/message';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDecisionNavigation } from '@/hooks/tasks/useDecisionNavigation';
import { MessageChip } from '../messages/MessageChip';
import { DecisionIcon } from './DecisionRow';

export function DecisionChip({ id, isReplaced }: NonNullable<Message['decision']>): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspace().id;
  const { openDecision } = useDecisionNavigation();
  return (
    <MessageChip
      testID="decision-chip"
      leading={<DecisionIcon isReplaced={isReplaced} size={15} />}
      text={t(isReplaced ? 'decisions.replaced' : 'decisions.decision')}
      onPress={() => openDecision({ workspaceId, decisionId: id })}
    />
  );
}
