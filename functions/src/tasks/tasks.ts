// ─── tasks ───────────────────────────────────────────────────────────────────
// Creates, edits and deletes tasks. The task trigger derives notifications and message chips from these writes.

import type { Transaction } from 'firebase-admin/firestore';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { parseInput } from '@domain/common/validation';
import type { Message, MessageKey } from '@domain/messages/message';
import { getTaskKey, MAX_TASKS_PER_MESSAGE, type Task } from '@domain/tasks/task';
import type { TaskFields } from '@domain/tasks/taskCallables';
import { taskTitleSchema } from '@domain/tasks/taskTitle';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { loadReadableConversation } from '../conversations/conversationStore';
import { loadUndeletedMessage } from '../messages/messageStore';
import { listMessageTasks } from './messageTasks';
import { getTaskReference, isActiveMember, loadEditableTask } from './taskAccess';
import { buildAssignmentFields, buildDueFields, buildReturnedTask, buildStatusFields } from './taskFields';

const ASSIGN_RATE_LIMIT: RateLimit = { name: 'assignTask', maxAttemptCount: 200, windowMs: 10 * MINUTE_MS };

async function writeTaskChanges(
  { firestore, clock, caller }: CallContext<MemberCaller>,
  transaction: Transaction,
  task: Task,
  { title = task.title, ownerId = task.ownerId, dueAt = task.dueAt, status = task.status }: Partial<TaskFields>,
): Promise<void> {
  const now = clock.getTime();
  const isReassigned = ownerId !== task.ownerId;
  const isOwnerActive = await isActiveMember(firestore, transaction, task.workspaceId, ownerId);
  if (isReassigned && !isOwnerActive) throw new DomainError('member-not-found', `ownerId ${ownerId} is not active`);
  const changedTask: Task = {
    ...task,
    title: parseInput(taskTitleSchema, title),
    ...(isReassigned && buildAssignmentFields({ creatorId: task.creatorId, ownerId, assignerId: caller.userId }, now)),
    ...((isReassigned || dueAt !== task.dueAt) && buildDueFields(dueAt)),
    ...(status !== task.status && buildStatusFields(status, caller.userId, now)),
  };
  transaction.set(
    getTaskReference(firestore, getTaskKey(task)),
    status === 'open' && !isOwnerActive ? buildReturnedTask(changedTask, now) : changedTask,
  );
}

/** Throws unless the caller can read the message and it can take another task. */
async function loadSourceMessage(
  context: CallContext<MemberCaller>,
  transaction: Transaction,
  key: MessageKey,
): Promise<Message> {
  await loadReadableConversation(context, key);
  const message = await loadUndeletedMessage(context.firestore, key);
  const tasks = await listMessageTasks(context.firestore, transaction, key);
  if (tasks.length >= MAX_TASKS_PER_MESSAGE)
    throw new DomainError('task-limit', `messageId ${key.messageId} has ${tasks.length} tasks`);
  return message;
}

export const createTask: CallableHandler<'createTask'> = async ({ fields, source, ...key }, context) => {
  const { firestore, clock, caller } = context;
  const { workspaceId, taskId } = key;
  const { ownerId, dueAt, status } = fields;
  const title = parseInput(taskTitleSchema, fields.title);
  await consumeRateLimit(context, ASSIGN_RATE_LIMIT, caller.userId);
  await firestore.runTransaction(async (transaction) => {
    const storedTask = await loadEditableTask(context, transaction, key);
    // The user can edit the form between a lost response and the retry.
    if (storedTask) return writeTaskChanges(context, transaction, storedTask, fields);
    if (!(await isActiveMember(firestore, transaction, workspaceId, ownerId)))
      throw new DomainError('member-not-found', `ownerId ${ownerId} is not active`);
    const message = source && (await loadSourceMessage(context, transaction, { ...source, workspaceId }));
    const creatorId = caller.userId;
    const now = clock.getTime();
    transaction.create(getTaskReference(firestore, key), {
      id: taskId,
      workspaceId,
      title,
      creatorId,
      createdAt: now,
      sourceConversationId: message?.conversationId ?? null,
      sourceParentId: message?.parentId ?? null,
      sourceMessageId: message?.id ?? null,
      ...buildAssignmentFields({ creatorId, ownerId, assignerId: creatorId }, now),
      ...buildDueFields(dueAt),
      ...buildStatusFields(status, creatorId, now),
    });
  });
};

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
