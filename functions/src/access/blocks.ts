// ─── blocks ──────────────────────────────────────────────────────────────────
// Enforces members' blocks in callables and notifications. The rules enforce them for messages.

import type { Firestore } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import { BLOCKS_COLLECTION_ID, getBlocksPath } from '@domain/moderation/memberBlock';
import { getMembersPath } from '@domain/workspaces/workspace';
import type { CallContext, MemberCaller } from '../common/callable';
import { getCollection, requireData } from '../common/collections';

/** Returns those of `userIds` who have blocked `actorId`. One query serves any number of `userIds`. */
export async function listBlockerIds(
  firestore: Firestore,
  workspaceId: string,
  actorId: string | null,
  userIds: string[],
): Promise<string[]> {
  if (actorId === null || userIds.length === 0) return [];
  const { docs } = await firestore
    .collectionGroup(BLOCKS_COLLECTION_ID)
    .where('blockedUserId', '==', actorId)
    .select()
    .get();
  const blocksPaths = new Set(docs.map(({ ref }) => ref.parent.path));
  return userIds.filter((userId) => blocksPaths.has(getBlocksPath(workspaceId, userId)));
}

/** Throws `recipient-blocked` if one of `userIds` has blocked the caller. */
export async function assertNotBlocked(
  { firestore, caller }: CallContext<MemberCaller>,
  userIds: string[],
): Promise<void> {
  const { workspaceId, userId } = caller.member;
  const [blockerId] = await listBlockerIds(firestore, workspaceId, userId, userIds);
  if (blockerId === undefined) return;
  const blocker = requireData(await getCollection(firestore, getMembersPath(workspaceId)).doc(blockerId).get());
  throw new DomainError('recipient-blocked', `userId ${blockerId} has blocked userId ${userId}`, {
    name: blocker.displayName,
  });
}
