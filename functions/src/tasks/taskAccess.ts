// ─── taskAccess ──────────────────────────────────────────────────────────────
// Locates a task, and checks the permissions to edit, share or own it.

import { union } from 'es-toolkit';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import { canEditTask, getTasksPath, type Task, type TaskKey } from '@domain/tasks/task';
import { getMembersPath } from '@domain/workspaces/workspace';
import type { Actor, CallContext } from '../common/callable';
import { getCollection } from '../common/collections';
import { listAudienceIds } from '../conversations/audiences';
import { assertCanPost, loadReadableConversation } from '../conversations/conversationStore';

export function getTaskReference(firestore: Firestore, key: TaskKey): DocumentReference<Task, Stored<Task>> {
  return getCollection(firestore, getTasksPath(key.workspaceId)).doc(key.taskId);
}

/** Returns undefined for a missing task. Throws `not-found` for one that the caller cannot read, or `task-read-only`. */
export async function loadEditableTask(
  context: CallContext<Actor>,
  transaction: Transaction,
  key: TaskKey,
): Promise<Task | undefined> {
  const { userId, member } = context.caller;
  const task = (await transaction.get(getTaskReference(context.firestore, key))).data();
  if (!task || task.readerIds.includes(userId)) return task;
  if (task.isPrivate || task.sourceConversationId === null)
    throw new DomainError('not-found', `taskId ${key.taskId} is not readable`);
  await loadReadableConversation(context, { ...key, conversationId: task.sourceConversationId });
  if (!canEditTask(member, task)) throw new DomainError('task-read-only', `userId ${userId} cannot edit ${key.taskId}`);
  return task;
}

/** A null `conversationId` yields a private task. Sharing has the checks of posting a message, but needs no join. */
export async function loadVisibilityFields(
  context: CallContext<Actor>,
  conversationId: string | null,
): Promise<Pick<Task, 'isPrivate' | 'audienceIds'>> {
  if (conversationId === null) return { isPrivate: true, audienceIds: [] };
  const { workspaceId, userId } = context.caller.member;
  const conversation = await loadReadableConversation(context, { workspaceId, conversationId });
  await assertCanPost(context, { ...conversation, memberIds: union(conversation.memberIds, [userId]) });
  return { isPrivate: false, audienceIds: listAudienceIds(conversation) };
}

/** Reads through `transaction`, so that an assignment cannot commit after the member's removal. */
export async function isActiveMember(
  firestore: Firestore,
  transaction: Transaction,
  workspaceId: string,
  userId: string,
): Promise<boolean> {
  const snapshot = await transaction.get(getCollection(firestore, getMembersPath(workspaceId)).doc(userId));
  return snapshot.data()?.status === 'active';
}
