// ─── blocks ──────────────────────────────────────────────────────────────────
// Enforces members' blocks in callables and notifications. The rules enforce them for messages.

import type { Firestore } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import { BLOCKS_COLLECTION_ID, getBlocksPath } from '@domain/moderation/memberBlock';
import type { Member } from '@domain/workspaces/workspace';
import type { Actor, CallContext } from '../common/callable';
import { requireData } from '../common/collections';
import { getMemberReference } from './members';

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

/** Resolves to the first of `userIds` who has blocked the caller, or to null. */
export async function findBlocker(
  { firestore, caller }: CallContext<Actor>,
  userIds: string[],
): Promise<Member | null> {
  const { workspaceId } = caller.member;
  const [userId] = await listBlockerIds(firestore, workspaceId, caller.userId, userIds);
  return userId === undefined ? null : requireData(await getMemberReference(firestore, { workspaceId, userId }).get());
}

/** Throws `recipient-blocked` if one of `userIds` has blocked the caller. */
export async function assertNotBlocked(context: CallContext<Actor>, userIds: string[]): Promise<void> {
  const blocker = await findBlocker(context, userIds);
  if (!blocker) return;
  throw new DomainError('recipient-blocked', `userId ${blocker.userId} has blocked userId ${context.caller.userId}`, {
    name: blocker.displayName,
  });
}
