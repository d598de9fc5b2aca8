// ─── tasks ───────────────────────────────────────────────────────────────────
// Creates, edits, deletes and lists tasks. The task trigger derives notifications, chips and occurrences from the writes.

import type { Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from '@domain/callables';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { Page } from '@domain/common/pages';
import { parseInput } from '@domain/common/validation';
import { EMPTY_SOURCE_FIELDS, type RecordSource, type SourceFields } from '@domain/tasks/recordSource';
import { getTaskKey, getTasksPath, MAX_TASKS_PER_MESSAGE, type Task } from '@domain/tasks/task';
import type { TaskFields } from '@domain/tasks/taskCallables';
import { taskTitleSchema } from '@domain/tasks/taskTitle';
import { assertMembersVisible } from '../access/visibleMembers';
import type { Actor, CallableHandler, CallContext } from '../common/callable';
import { getCollection } from '../common/collections';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { loadReadableConversation } from '../conversations/conversationStore';
import { loadRecordPage } from './loadRecordPage';
import { loadSource } from './loadSource';
import { listMessageTasks } from './messageTasks';
import { getTaskReference, isActiveMember, loadEditableTask, loadVisibilityFields } from './taskAccess';
import {
  buildAssignmentFields,
  buildDueFields,
  buildRecurrenceFields,
  buildReturnedTask,
  buildStatusFields,
  DEFAULT_TASK_FIELDS,
} from './taskFields';

const ASSIGN_RATE_LIMIT: RateLimit = { name: 'assignTask', maxAttemptCount: 200, windowMs: 10 * MINUTE_MS };

async function writeTaskChanges(
  context: CallContext<Actor>,
  transaction: Transaction,
  task: Task,
  changes: Partial<TaskFields>,
): Promise<void> {
  const { firestore, clock, caller } = context;
  const { title = task.title, ownerId = task.ownerId, dueAt = task.dueAt, status = task.status } = changes;
  const { description = task.description, recurrence = task.recurrence, isPrivate = task.isPrivate } = changes;
  const now = clock.getTime();
  const isReassigned = ownerId !== task.ownerId;
  const isReopened = status === 'open' && task.status === 'done';
  if (isReassigned) await assertMembersVisible(context, [ownerId]);
  const isOwnerActive = await isActiveMember(firestore, transaction, task.workspaceId, ownerId);
  if (isReassigned && !isOwnerActive) throw new DomainError('member-not-found', `ownerId ${ownerId} is not active`);
  if (isReassigned) await assertMembersVisible(context, [ownerId]);
  const changedTask: Task = {
    ...task,
    title: parseInput(taskTitleSchema, title),
    description,
    ...(isPrivate !== task.isPrivate &&
      (await loadVisibilityFields(context, isPrivate ? null : task.sourceConversationId))),
    ...(isReassigned && buildAssignmentFields({ creatorId: task.creatorId, ownerId, assignerId: caller.userId }, now)),
    ...((isReassigned || dueAt !== task.dueAt) && buildDueFields(dueAt)),
    ...((recurrence !== task.recurrence || dueAt !== task.dueAt) && buildRecurrenceFields(recurrence, dueAt)),
    ...(status !== task.status && buildStatusFields(status, caller.userId, now)),
    ...(isReopened && { reopenedAt: now, reopenerId: caller.userId }),
    // A new owner is notified of the assignment instead.
    ...((isReassigned || !isOwnerActive || status === 'done') && { reopenedAt: null, reopenerId: null }),
  };
  transaction.set(
    getTaskReference(firestore, getTaskKey(task)),
    status === 'open' && !isOwnerActive ? buildReturnedTask(changedTask, now) : changedTask,
  );
}

/** Throws unless the caller can read `source` and it can take another task. */
async function loadSourceFields(
  context: CallContext<Actor>,
  transaction: Transaction,
  source: RecordSource,
): Promise<SourceFields> {
  const { firestore, caller } = context;
  const { conversationId, messageId } = source;
  const key = { workspaceId: caller.member.workspaceId, conversationId };
  await loadReadableConversation(context, key);
  const { fields } = await loadSource(firestore, transaction, key.workspaceId, source);
  const tasks = messageId === undefined ? [] : await listMessageTasks(firestore, transaction, { ...key, messageId });
  if (tasks.length >= MAX_TASKS_PER_MESSAGE)
    throw new DomainError('task-limit', `messageId ${messageId} has ${tasks.length} tasks`);
  return fields;
}

/** A stored task with the same id takes `fields`, unless `shouldKeepStoredTask`. */
export async function createTask(
  { fields, source, ...key }: CallableRequest<'createTask'>,
  context: CallContext<Actor>,
  { shouldKeepStoredTask = false } = {},
): Promise<void> {
  const { firestore, clock, caller } = context;
  const { workspaceId, taskId } = key;
  const { ownerId, dueAt, status, description = '', recurrence = null, isPrivate = false } = fields;
  const title = parseInput(taskTitleSchema, fields.title);
  await consumeRateLimit(context, ASSIGN_RATE_LIMIT, caller.userId);
  await assertMembersVisible(context, [ownerId]);
  await firestore.runTransaction(async (transaction) => {
    if (shouldKeepStoredTask && (await transaction.get(getTaskReference(firestore, key))).exists) return;
    const storedTask = await loadEditableTask(context, transaction, key);
    // The user can edit the form between a lost response and the retry.
    if (storedTask) return writeTaskChanges(context, transaction, storedTask, fields);
    await assertMembersVisible(context, [ownerId]);
    if (!(await isActiveMember(firestore, transaction, workspaceId, ownerId)))
      throw new DomainError('member-not-found', `ownerId ${ownerId} is not active`);
    const sourceFields = source ? await loadSourceFields(context, transaction, source) : EMPTY_SOURCE_FIELDS;
    const creatorId = caller.userId;
    const now = clock.getTime();
    transaction.create(getTaskReference(firestore, key), {
      ...DEFAULT_TASK_FIELDS,
      id: taskId,
      workspaceId,
      title,
      description,
      creatorId,
      createdAt: now,
      ...sourceFields,
      ...(await loadVisibilityFields(context, isPrivate ? null : sourceFields.sourceConversationId)),
      ...buildAssignmentFields({ creatorId, ownerId, assignerId: creatorId }, now),
      ...buildDueFields(dueAt),
      ...buildRecurrenceFields(recurrence, dueAt),
      ...buildStatusFields(status, creatorId, now),
    });
  });
}

export const updateTask: CallableHandler<'updateTask'> = async ({ changes, ...key }, context) => {
  if (changes.ownerId !== undefined) await consumeRateLimit(context, ASSIGN_RATE_LIMIT, context.caller.userId);
  await context.firestore.runTransaction(async (transaction) => {
    const task = await loadEditableTask(context, transaction, key);
    if (!task) throw new DomainError('not-found', `taskId ${key.taskId} does not exist`);
    await writeTaskChanges(context, transaction, task, changes);
  });
};

export const deleteTask: CallableHandler<'deleteTask'> = (key, context) =>
  context.firestore.runTransaction(async (transaction) => {
    if (await loadEditableTask(context, transaction, key)) transaction.delete(getTaskReference(context.firestore, key));
  });

export function listTasks(
  { workspaceId, ownerId, status, ...page }: CallableRequest<'listTasks'>,
  context: CallContext<Actor>,
): Promise<Page<Task>> {
  const query = getCollection(context.firestore, getTasksPath(workspaceId)).where('status', '==', status);
  return loadRecordPage(context, ownerId === null ? query : query.where('ownerId', '==', ownerId), {
    ...page,
    orderFields: ownerId === null ? ['ownerId', 'dueOrder'] : ['dueOrder'],
    direction: 'asc',
  });
}
