// ─── blocks ──────────────────────────────────────────────────────────────────
// Writes a block as its owner would.

import { getBlocksPath } from '@domain/moderation/memberBlock';

export function insertBlock(backend, workspaceId, blocker, { userId: blockedUserId }) {
  return backend.dependencies.firestore
    .doc(`${getBlocksPath(workspaceId, blocker.userId)}/${blockedUserId}`)
    .set({ blockedUserId, createdAt: new Date() });
}
