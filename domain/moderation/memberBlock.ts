// ─── memberBlock ─────────────────────────────────────────────────────────────
// One member's block of another, stored under the member who made it.

import type { CollectionPath } from '../common/documents';
import { getMembersPath } from '../workspaces/workspace';

export const BLOCKS_COLLECTION_ID = 'memberBlocks';

export interface MemberBlock {
  /** Equal to `blockedUserId`. */
  id: string;
  blockedUserId: string;
  createdAt: number;
}

export function getBlocksPath(workspaceId: string, blockerId: string): CollectionPath<MemberBlock> {
  return `${getMembersPath(workspaceId)}/${blockerId}/${BLOCKS_COLLECTION_ID}`;
}
