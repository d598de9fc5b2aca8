// ─── returnOpenTasks ─────────────────────────────────────────────────────────
// Returns the open tasks of a member who has left the workspace to their creators.

import { chunk } from 'es-toolkit';
import { getTasksPath, type TaskKey } from '@domain/tasks/task';
import { getMembersPath, type Member } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getTaskReference, isActiveMember } from './taskAccess';
import { buildReturnedTask } from './taskFields';

const MAX_CONCURRENT_TRANSACTION_COUNT = 25;

async function returnTask(
  { firestore, clock }: Dependencies,
  { workspaceId, taskId }: TaskKey,
  userId: string,
): Promise<void> {
  const reference = getTaskReference(firestore, { workspaceId, taskId });
  await firestore.runTransaction(async (transaction) => {
    const task = (await transaction.get(reference)).data();
    if (task?.ownerId !== userId || task.status !== 'open') return;
    if (await isActiveMember(firestore, transaction, workspaceId, task.creatorId))
      transaction.set(reference, buildReturnedTask(task, clock.getTime()));
  });
}

/**
 * Idempotent, and without effect while the member's `status` is `active`. A task whose creator has left too keeps
 * its owner, who may rejoin. For a deleted account, the tasks that nobody else can read are deleted.
 */
export async function returnOpenTasks(
  dependencies: Dependencies,
  { workspaceId, userId }: Pick<Member, 'workspaceId' | 'userId'>,
): Promise<void> {
  const { firestore } = dependencies;
  const member = (await getCollection(firestore, getMembersPath(workspaceId)).doc(userId).get()).data();
  if (!member || member.status === 'active') return;
  const { docs } = await getCollection(firestore, getTasksPath(workspaceId)).where('ownerId', '==', userId).get();
  for (const snapshots of chunk(docs, MAX_CONCURRENT_TRANSACTION_COUNT)) {
    await Promise.all(
      snapshots.map(async (snapshot) => {
        const { id: taskId, creatorId, status, isPrivate } = snapshot.data();
        if (creatorId === userId && isPrivate && member.status === 'deleted') await snapshot.ref.delete();
        if (creatorId !== userId && status === 'open') await returnTask(dependencies, { workspaceId, taskId }, userId);
      }),
    );
  }
}
