// ─── purchase ────────────────────────────────────────────────────────────────
// A verified purchase for a workspace. Only functions write it.

import type { CollectionPath } from '../common/documents';
import { WORKSPACES_PATH } from '../workspaces/workspace';
import type { Product, PurchaseTerm } from './products';
import type { StoreName } from './receipt';

/** A subscription has one document, whose `expiresAt` moves with each renewal. */
export interface Purchase extends PurchaseTerm {
  id: string;
  workspaceId: string;
  /** The payer. Null once that account is deleted. */
  userId: string | null;
  kind: Product['kind'];
  store: StoreName;
  /** The store's id of the latest payment. */
  transactionId: string;
  quantity: number;
  willRenew: boolean;
  /** When `transactionId` was paid. With `signedAt`, it orders reports that arrive out of order. */
  purchasedAt: number;
  /** When the store reported this state. */
  signedAt: number;
  refundedAt: number | null;
  /** Whether a later subscription replaced it, after which no report changes it. */
  isReplaced?: boolean;
  createdAt: number;
}

export function getPurchasesPath(workspaceId: string): CollectionPath<Purchase> {
  return `${WORKSPACES_PATH}/${workspaceId}/purchases`;
}
