// ─── blockStore ──────────────────────────────────────────────────────────────
// Firestore reads and writes of blocks.

import { deleteDoc, setDoc } from 'firebase/firestore';
import { getBlocksPath, type MemberBlock } from '@domain/moderation/memberBlock';
import type { MemberKey } from '@domain/workspaces/workspace';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getCollection, getDocumentReference, subscribeToDocument, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { runWrite } from '../common/requests';

export function createOwnBlocksSource({ workspaceId, userId }: MemberKey): LiveSource<MemberBlock[]> {
  return {
    key: [workspaceId, 'memberBlocks'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToQuery(getCollection(firebase, getBlocksPath(workspaceId, userId)), observer),
  };
}

/** Emits null unless `blockerId` has blocked the member. */
export function createIncomingBlockSource(
  { workspaceId, userId }: MemberKey,
  blockerId: string,
): LiveSource<MemberBlock | null> {
  return {
    key: [workspaceId, 'incomingBlock', blockerId],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getBlocksPath(workspaceId, blockerId), userId), observer),
  };
}

export function saveBlock(
  firebase: FirebaseClient,
  { workspaceId, userId }: MemberKey,
  blockedUserId: string,
  isBlocked: boolean,
): Promise<void> {
  const reference = getDocumentReference(firebase, getBlocksPath(workspaceId, userId), blockedUserId);
  const block = { id: blockedUserId, blockedUserId, createdAt: Date.now() };
  return runWrite(() => (isBlocked ? setDoc(reference, block) : deleteDoc(reference)));
}
