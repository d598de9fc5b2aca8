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
  /** The payer. Null once that account is deleted, and for an operator's grant. */
  userId: string | null;
  kind: Product['kind'];
  store: StoreName | 'operator';
  /** The store's id of the latest payment. */
  transactionId: string;
  quantity: number;
  willRenew: boolean;
  /** The payment time of `transactionId`. With `signedAt`, it orders reports that arrive out of order. */
  purchasedAt: number;
  /** The time at which the store reported this state. */
  signedAt: number;
  refundedAt: number | null;
  /** The units of a pack that partial refunds have returned. */
  refundedQuantity?: number;
  /** The units that refunds could not subtract from the balance, because it was spent. A reversal does not add it. */
  unrecoveredAmount?: number;
  /** Whether the store reversed a refund, after which only a report with a later `signedAt` refunds the pack. */
  isRefundReversed?: boolean;
  /** Whether a later subscription replaced it, after which no report changes it. */
  isReplaced?: boolean;
  createdAt: number;
}

export function getPurchasesPath(workspaceId: string): CollectionPath<Purchase> {
  return `${WORKSPACES_PATH}/${workspaceId}/purchases`;
}
