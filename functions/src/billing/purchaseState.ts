// ─── purchaseState ───────────────────────────────────────────────────────────
// Derives a Purchase's fields from a store's report. Reports can repeat and arrive in any order.

import { pick } from 'es-toolkit';
import { PRODUCTS } from '@domain/billing/products';
import type { Purchase } from '@domain/billing/purchase';
import type { StoreTransaction } from '../ports/receiptVerifier';

type PurchaseState = Omit<Purchase, 'id' | 'workspaceId' | 'userId' | 'store' | 'createdAt'>;

/** The units of a pack that no refund has returned. */
export function getPaidQuantity({
  quantity,
  refundedAt,
  refundedQuantity = 0,
}: Pick<Purchase, 'quantity' | 'refundedAt' | 'refundedQuantity'>): number {
  return refundedAt === null ? quantity - refundedQuantity : 0;
}

/** Only the store's reversal of a refund restores a pack's units, so a repeated receipt cannot. */
function isNewerPackReport(report: StoreTransaction, stored: Purchase): boolean {
  const isLater = report.signedAt > stored.signedAt;
  if (report.isRefundReversed) return isLater;
  return getPaidQuantity(report) < getPaidQuantity(stored) && (isLater || !stored.isRefundReversed);
}

export function isNewerReport(report: StoreTransaction, stored: Purchase): boolean {
  if (stored.isReplaced) return false;
  if (stored.kind === 'consumable') return isNewerPackReport(report, stored);
  if (report.purchasedAt !== stored.purchasedAt) return report.purchasedAt > stored.purchasedAt;
  // Google Play reports a subscription's refund once, and then describes the refunded order as paid again.
  if (stored.store === 'googlePlay' && stored.refundedAt !== null && report.transactionId === stored.transactionId)
    return false;
  // A device's receipt has no renewal status or grace period, so it can change only `refundedAt` of a known payment.
  const hasNewState = report.willRenew !== null || report.refundedAt !== stored.refundedAt;
  return hasNewState && report.signedAt > stored.signedAt;
}

export function buildPurchaseState(report: StoreTransaction): PurchaseState {
  const { expiresAt, refundedAt } = report;
  const { kind } = PRODUCTS[report.productId];
  return {
    ...pick(report, ['transactionId', 'productId', 'quantity', 'purchasedAt', 'signedAt', 'refundedAt']),
    ...(report.refundedQuantity ? { refundedQuantity: report.refundedQuantity } : {}),
    ...(report.isRefundReversed && { isRefundReversed: true }),
    kind,
    expiresAt: expiresAt === null ? null : Math.min(expiresAt, refundedAt ?? Infinity),
    willRenew: kind === 'subscription' && refundedAt === null && report.willRenew !== false,
  };
}
