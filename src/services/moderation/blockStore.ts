// ─── blockStore ──────────────────────────────────────────────────────────────
// Firestore reads and writes of blocks.

import { getBlocksPath, type MemberBlock } from '@domain/moderation/memberBlock';
import type { MemberKey } from '@domain/workspaces/workspace';
import { getCollection, getDocumentReference, subscribeToDocument, subscribeToQuery } from '../common/collections';
import { createQueryOverlay } from '../common/documentWrites';
import type { LiveSource } from '../common/liveQueries';
import { buildWriteOperation, type WriteOperation } from '../outbox/outboxEntry';

export function createOwnBlocksSource({ workspaceId, userId }: MemberKey): LiveSource<MemberBlock[]> {
  return {
    key: [workspaceId, 'memberBlocks'],
    isPersistent: true,
    overlay: createQueryOverlay(getBlocksPath(workspaceId, userId)),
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

export function buildBlockOperation(
  { workspaceId, userId }: MemberKey,
  blockedUserId: string,
  isBlocked: boolean,
): WriteOperation {
  const path = getBlocksPath(workspaceId, userId);
  const fields = { blockedUserId, createdAt: Date.now() } satisfies Partial<MemberBlock>;
  return buildWriteOperation(
    {
      workspaceId,
      subject: 'block',
      writes: [{ type: isBlocked ? 'set' : 'delete', path, id: blockedUserId, fields }],
    },
    `block:${blockedUserId}`,
  );
}
