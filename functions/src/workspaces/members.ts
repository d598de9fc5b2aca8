// ─── members ─────────────────────────────────────────────────────────────────
// Checks on the members that a request names.

import type { Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import { getMembersPath } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';

/** Throws `member-not-found` unless every id in the non-empty `userIds` is an active member. */
export async function assertActiveMembers(
  { firestore }: Dependencies,
  transaction: Transaction,
  workspaceId: string,
  userIds: string[],
): Promise<void> {
  const members = getCollection(firestore, getMembersPath(workspaceId));
  const snapshots = await transaction.getAll(...userIds.map((userId) => members.doc(userId)));
  const missing = snapshots.find((snapshot) => snapshot.data()?.status !== 'active');
  if (missing) throw new DomainError('member-not-found', `userId ${missing.id} is not an active member`);
}
