// ─── purchase ────────────────────────────────────────────────────────────────
// A verified purchase for a workspace. Only functions write it.

import type { CollectionPath } from '../common/documents';
import { WORKSPACES_PATH } from '../workspaces/workspace';
import type { Product, ProductId } from './products';

/** A subscription has one document, whose `expiresAt` moves with each renewal. */
export interface Purchase {
  id: string;
  workspaceId: string;
  userId: string;
  productId: ProductId;
  kind: Product['kind'];
  transactionId: string;
  /** Null for a consumable. */
  expiresAt: number | null;
  createdAt: number;
}

export function getPurchasesPath(workspaceId: string): CollectionPath<Purchase> {
  return `${WORKSPACES_PATH}/${workspaceId}/purchases`;
}
