// ─── billingCollections ──────────────────────────────────────────────────────
// The billing documents that no client reads or writes.

import type { BalanceName } from '@domain/billing/products';
import type { CollectionPath } from '@domain/common/documents';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';

/** The user and the workspace of a started purchase. Its id is the account token that the store embeds in receipts. */
export interface PurchaseIntent {
  id: string;
  workspaceId: string;
  userId: string | null;
  /** Whether the payment sheet for Plus may still be open. */
  reservesPlus: boolean;
  createdAt: number;
}

/** Binds a purchase to one workspace. It has the id of the Purchase. */
export interface PurchaseClaim {
  id: string;
  workspaceId: string;
}

export interface BalanceCharge {
  id: string;
  balanceName: BalanceName;
  amount: number;
  createdAt: number;
}

export const PURCHASE_INTENTS_PATH: CollectionPath<PurchaseIntent> = 'purchaseIntents';
export const PURCHASE_CLAIMS_PATH: CollectionPath<PurchaseClaim> = 'purchaseClaims';

/** Refunds that a store reported before any workspace was known for the purchase. */
export const UNCLAIMED_REFUNDS_PATH: CollectionPath<{ id: string; refundedAt: number }> = 'unclaimedRefunds';

export function getBalanceChargesPath(workspaceId: string): CollectionPath<BalanceCharge> {
  return `${WORKSPACES_PATH}/${workspaceId}/balanceCharges`;
}
