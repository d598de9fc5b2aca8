// ─── scanRefunds ─────────────────────────────────────────────────────────────
// Applies the Google Play refunds that did not revoke their purchase, for which Google sends no notification.

import { isActiveSubscription } from '@domain/billing/computeEntitlements';
import type { Purchase } from '@domain/billing/purchase';
import { DAY_MS } from '@domain/common/durations';
import { getCollectionGroup } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { recordTransaction } from './recordTransaction';

const STORE = 'googlePlay';
/** The order ids of a page are sent in one URL. */
const PAGE_SIZE = 100;
/** Google Play refunds no order that is older than 3 years. */
const MAX_REFUND_AGE_MS = 3 * 366 * DAY_MS;

function isRefundable(purchase: Purchase, time: number): boolean {
  if (purchase.refundedAt !== null) return false;
  return purchase.kind === 'consumable'
    ? time - purchase.purchasedAt < MAX_REFUND_AGE_MS
    : isActiveSubscription(purchase, time);
}

export async function scanRefunds(dependencies: Dependencies): Promise<void> {
  const { firestore, clock, receiptVerifiers } = dependencies;
  const { fetchRefunds } = receiptVerifiers[STORE];
  if (!fetchRefunds) return;
  let query = getCollectionGroup<Purchase>(firestore, 'purchases').where('store', '==', STORE).limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await query.get();
    const purchases = docs
      .map((document) => document.data())
      .filter((purchase) => isRefundable(purchase, clock.getTime()));
    for (const report of await fetchRefunds(purchases))
      await recordTransaction(dependencies, { store: STORE, report, submitter: null });
    if (docs.length < PAGE_SIZE) return;
    query = query.startAfter(docs.at(-1));
  }
}
