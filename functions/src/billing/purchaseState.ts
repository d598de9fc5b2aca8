// ─── purchaseState ───────────────────────────────────────────────────────────
// Derives a Purchase's fields from a store's report. Reports can repeat and arrive in any order.

import { pick } from 'es-toolkit';
import { PRODUCTS } from '@domain/billing/products';
import type { Purchase } from '@domain/billing/purchase';
import type { StoreTransaction } from '../ports/receiptVerifier';

type PurchaseState = Omit<Purchase, 'id' | 'workspaceId' | 'userId' | 'store' | 'createdAt'>;

export function isNewerReport(report: StoreTransaction, stored: Purchase): boolean {
  if (stored.isReplaced) return false;
  // A consumable changes only once, at its refund, so no report can refill it.
  if (stored.kind === 'consumable') return stored.refundedAt === null && report.refundedAt !== null;
  if (report.purchasedAt !== stored.purchasedAt) return report.purchasedAt > stored.purchasedAt;
  // A device's receipt has no renewal status or grace period, so it can change only `refundedAt` of a known payment.
  const hasNewState = report.willRenew !== null || report.refundedAt !== stored.refundedAt;
  return hasNewState && report.signedAt > stored.signedAt;
}

export function buildPurchaseState(report: StoreTransaction): PurchaseState {
  const { expiresAt, refundedAt } = report;
  const { kind } = PRODUCTS[report.productId];
  return {
    ...pick(report, ['transactionId', 'productId', 'quantity', 'purchasedAt', 'signedAt', 'refundedAt']),
    kind,
    expiresAt: expiresAt === null ? null : Math.min(expiresAt, refundedAt ?? Infinity),
    willRenew: kind === 'subscription' && refundedAt === null && report.willRenew !== false,
  };
}
