// ─── privateChannelCache ─────────────────────────────────────────────────────
// The ids of a member's private channels in one document, so that listing them costs one read at any number.

import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { CollectionPath, Stored } from '@domain/common/documents';
import { getSummariesPath } from '@domain/conversations/conversation';
import { getMembersPath, type MemberKey } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';

interface CacheEntry {
  id: string;
  conversationIds: string[];
}

function getCacheReference(
  firestore: Firestore,
  { workspaceId, userId }: MemberKey,
): DocumentReference<CacheEntry, Stored<CacheEntry>> {
  const path: CollectionPath<CacheEntry> = `${getMembersPath(workspaceId)}/${userId}/memberCaches`;
  return getCollection(firestore, path).doc('privateChannels');
}

/** `transaction` must be the one that changes a private channel's membership of `userIds`. */
export function invalidatePrivateChannelIds(
  firestore: Firestore,
  transaction: Transaction,
  workspaceId: string,
  userIds: string[],
): void {
  for (const userId of userIds) transaction.delete(getCacheReference(firestore, { workspaceId, userId }));
}

export async function listPrivateChannelIds(firestore: Firestore, key: MemberKey): Promise<string[]> {
  const reference = getCacheReference(firestore, key);
  const cachedEntry = (await reference.get()).data();
  if (cachedEntry) return cachedEntry.conversationIds;
  // The entry's lock orders this refill with an invalidation. The query runs outside the transaction, since messages
  // write summaries.
  return firestore.runTransaction(async (transaction) => {
    await transaction.get(reference);
    const { docs } = await firestore
      .collection(getSummariesPath(key.workspaceId))
      .where('memberIds', 'array-contains', key.userId)
      .where('type', '==', 'channel')
      .select()
      .get();
    const conversationIds = docs.map(({ id }) => id);
    transaction.set(reference, { id: reference.id, conversationIds });
    return conversationIds;
  });
}
