// ─── taskAccess ──────────────────────────────────────────────────────────────
// Locates a task, and checks who may edit or own it.

import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import { getTasksPath, type Task, type TaskKey } from '@domain/tasks/task';
import { getMembersPath } from '@domain/workspaces/workspace';
import type { CallContext, MemberCaller } from '../common/callable';
import { getCollection } from '../common/collections';

export function getTaskReference(firestore: Firestore, key: TaskKey): DocumentReference<Task, Stored<Task>> {
  return getCollection(firestore, getTasksPath(key.workspaceId)).doc(key.taskId);
}

/** Returns undefined for a missing task, and throws `not-found` for a task of other people. */
export async function loadEditableTask(
  { firestore, caller }: CallContext<MemberCaller>,
  transaction: Transaction,
  key: TaskKey,
): Promise<Task | undefined> {
  const task = (await transaction.get(getTaskReference(firestore, key))).data();
  if (task && !task.readerIds.includes(caller.userId))
    throw new DomainError('not-found', `taskId ${key.taskId} is not readable`);
  return task;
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
