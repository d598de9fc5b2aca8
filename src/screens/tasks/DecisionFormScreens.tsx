// ─── DecisionFormScreens ─────────────────────────────────────────────────────
// The screens that mark a message or a line of notes as a decision, and that edit one.

import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { DomainError } from '@domain/common/errors';
import { buildStatement } from '@domain/decisions/decision';
import type { DecisionFields } from '@domain/decisions/decisionCallables';
import { removeDecisionLabel } from '@domain/meetings/reviewSuggestions';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { DecisionForm } from '@/components/tasks/DecisionForm';
import { DecisionGate } from '@/components/tasks/DecisionGate';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ErrorState, PendingState } from '@/components/ui/StateViews';
import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { useCall } from '@/hooks/calls/useCall';
import { useCreateDecision, useUpdateDecision } from '@/hooks/tasks/useDecision';
import { useProvidedTitle, usePrefilledTitle } from '@/hooks/tasks/usePrefilledFields';
import type { RouteParams, ScreenProps } from '@/types/navigation';

interface NewDecisionProps {
  params: RouteParams['NewDecision'];
  conversation: ConversationListItem;
}

function NewDecisionForm({
  params,
  conversation,
  text,
  decidedAt,
}: NewDecisionProps & { text: string; decidedAt: number }): ReactElement {
  const { t } = useTranslation();
  const requestCreateDecision = useCreateDecision();
  const createDecision = async (fields: DecisionFields): Promise<void> => {
    const source = pick(params, ['conversationId', 'messageId', 'callId', 'lineId']);
    await requestCreateDecision({ workspaceId: params.workspaceId, source, fields });
    showToast({ text: t('decisions.created') });
  };
  return (
    <DecisionForm
      conversation={conversation}
      baseValues={{ statement: buildStatement(removeDecisionLabel(text)), replacesId: null }}
      times={{ decidedAt, createdAt: Infinity }}
      onSubmit={createDecision}
    />
  );
}

function MessageDecisionForm({ messageId, ...props }: NewDecisionProps & { messageId: string }): ReactElement {
  const { title = '', message, error } = usePrefilledTitle({ ...props.params, messageId });
  return message ? (
    <NewDecisionForm {...props} text={title} decidedAt={message.createdAt} />
  ) : (
    <PendingState error={error} />
  );
}

function LineDecisionForm({ callId, ...props }: NewDecisionProps & { callId: string }): ReactElement {
  const text = useProvidedTitle(props.params) ?? '';
  const { data: call, error } = useCall({ ...props.params, callId });
  if (!call) return <PendingState error={call === null ? new DomainError('not-found') : error} />;
  return <NewDecisionForm {...props} text={text} decidedAt={call.startedAt} />;
}

export function NewDecisionScreen({ route: { params } }: ScreenProps<'NewDecision'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId, messageId, callId } = params;
  return (
    <ConversationGate conversationId={conversationId}>
      {(conversation) => (
        <DetailScreen title={t('decisions.newDecision')}>
          {messageId ? (
            <MessageDecisionForm params={params} conversation={conversation} messageId={messageId} />
          ) : callId ? (
            <LineDecisionForm params={params} conversation={conversation} callId={callId} />
          ) : (
            <ErrorState error={new DomainError('not-found')} />
          )}
        </DetailScreen>
      )}
    </ConversationGate>
  );
}

export function DecisionEditScreen({ route: { params } }: ScreenProps<'DecisionEdit'>): ReactElement {
  const { t } = useTranslation();
  const updateDecision = useUpdateDecision();
  return (
    <DecisionGate decisionId={params.decisionId} title={t('decisions.edit')}>
      {(decision, conversation) => (
        <DetailScreen title={t('decisions.edit')}>
          <DecisionForm
            key={decision.id}
            conversation={conversation}
            baseValues={decision}
            times={decision}
            onSubmit={(_values, changes) => updateDecision({ ...params, changes })}
          />
        </DetailScreen>
      )}
    </DecisionGate>
  );
}
