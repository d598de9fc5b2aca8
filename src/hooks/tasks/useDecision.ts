// ─── useDecision ─────────────────────────────────────────────────────────────
// Live decisions, the tasks that belong to one, and the requests that change one.

import { sortBy } from 'es-toolkit';
import type { ConversationKey } from '@domain/conversations/conversation';
import { isDecisionBlocked, type Decision } from '@domain/decisions/decision';
import type { Task } from '@domain/tasks/task';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { createConversationDecisionsSource, createDecisionSource } from '@/services/tasks/decisionSources';
import { createSourceTasksSource } from '@/services/tasks/taskStore';
import { useRequest, type RequestFunction } from '../common/useAction';
import { useLiveQuery, usePagedLiveQuery, type PagedLiveResult } from '../common/useLiveQuery';
import { useRecordPages, type RecordPages } from './useRecordPages';

const INITIAL_DECISION_LIMIT = 40;

/** Latest first. */
export function useConversationDecisions(
  key: ConversationKey,
  isListed?: (decision: Decision) => boolean,
): PagedLiveResult<Decision> {
  return usePagedLiveQuery(
    (decisionLimit) => createConversationDecisionsSource(key, decisionLimit),
    INITIAL_DECISION_LIMIT,
    isListed,
  );
}

export function useWorkspaceDecisions(): RecordPages<Decision> {
  return useRecordPages('listDecisions', {});
}

/** `decision` is null for one that is missing or unreadable, and undefined while it loads or without an id. */
export function useDecision(decisionId: string | null): { decision: Decision | null | undefined; error?: Error } {
  const workspaceId = useWorkspace().id;
  const { data, error } = useLiveQuery(decisionId === null ? null : createDecisionSource({ workspaceId, decisionId }));
  return { decision: error?.code === 'access-denied' ? null : data, error };
}

/** The returned function gives a decision's statement, or a placeholder if it is by a blocked person. */
export function useStatementFormatter(): (decision: Decision) => string {
  const { t } = useTranslation();
  const { blockedUserIds } = useMemberDirectory();
  return (decision) => (isDecisionBlocked(decision, blockedUserIds) ? t('decisions.blocked') : decision.statement);
}

/** The shared tasks that were made from the decision's message or line, oldest first. */
export function useDecisionTasks(decision: Decision): Task[] {
  const { workspaceId, sourceConversationId: conversationId, sourceMessageId, sourceCallId, sourceLineId } = decision;
  const field = sourceMessageId === null ? 'sourceCallId' : 'sourceMessageId';
  const source = createSourceTasksSource({ workspaceId, conversationId }, field, sourceMessageId ?? sourceCallId ?? '');
  const tasks = useLiveQuery(source).data ?? [];
  return sortBy(
    tasks.filter((task) => task.sourceLineId === sourceLineId),
    ['createdAt'],
  );
}

export function useCreateDecision(): RequestFunction<'createDecision'> {
  return useRequest('createDecision');
}

export function useUpdateDecision(): RequestFunction<'updateDecision'> {
  return useRequest('updateDecision');
}

export function useDeleteDecision(): RequestFunction<'deleteDecision'> {
  return useRequest('deleteDecision');
}
