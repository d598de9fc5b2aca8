// ─── purchases ───────────────────────────────────────────────────────────────
// The callables before and after a store's payment sheet.

import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { PRODUCTS } from '@domain/billing/products';
import { HOUR_MS, MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { getCollection } from '../common/collections';
import { consumeRateLimit } from '../common/rateLimit';
import { PURCHASE_INTENTS_PATH } from './billingCollections';
import { loadEntitlements } from './entitlements';
import { recordTransaction } from './recordTransaction';

/** The duration for which one member's open payment sheet for Plus blocks those of other members. */
const PLUS_RESERVATION_MS = 5 * MINUTE_MS;
const START_RATE_LIMIT = { name: 'startPurchase', maxAttemptCount: 60, windowMs: HOUR_MS };

async function assertPlusPurchasable(
  context: CallContext<MemberCaller>,
  transaction: Transaction,
  workspaceId: string,
): Promise<void> {
  const { firestore, clock, caller } = context;
  const { plan } = await loadEntitlements(context, workspaceId, transaction);
  if (plan === 'plus') throw new DomainError('plus-already-active', `workspaceId ${workspaceId} has Plus`);
  const { docs } = await transaction.get(
    getCollection(firestore, PURCHASE_INTENTS_PATH)
      .where('workspaceId', '==', workspaceId)
      .where('reservesPlus', '==', true),
  );
  const isReserved = docs
    .map((document) => document.data())
    .some(({ userId, createdAt }) => userId !== caller.userId && createdAt + PLUS_RESERVATION_MS > clock.getTime());
  if (isReserved) throw new DomainError('plus-purchase-in-progress', `Plus is reserved in workspaceId ${workspaceId}`);
}

export const startPurchase: CallableHandler<'startPurchase'> = async ({ workspaceId, store, productId }, context) => {
  const { firestore, clock, caller, receiptVerifiers } = context;
  // No payment may start that this deployment cannot verify.
  receiptVerifiers[store].assertConfigured();
  await consumeRateLimit(context, START_RATE_LIMIT, caller.userId);
  const accountToken = randomUUID();
  const reservesPlus = PRODUCTS[productId].benefit === 'plus';
  await firestore.runTransaction(async (transaction) => {
    if (reservesPlus) await assertPlusPurchasable(context, transaction, workspaceId);
    transaction.create(getCollection(firestore, PURCHASE_INTENTS_PATH).doc(accountToken), {
      id: accountToken,
      workspaceId,
      userId: caller.userId,
      reservesPlus,
      createdAt: clock.getTime(),
    });
  });
  return { accountToken };
};

/** Keeps the intent, since a store can still deliver a payment that it reported as failed. */
export const cancelPurchase: CallableHandler<'cancelPurchase'> = async ({ accountToken }, { firestore, caller }) => {
  const intent = await getCollection(firestore, PURCHASE_INTENTS_PATH).doc(accountToken).get();
  if (intent.data()?.userId === caller.userId) await intent.ref.update({ reservesPlus: false });
};

export const verifyPurchase: CallableHandler<'verifyPurchase'> = async ({ workspaceId, receipt }, context) => {
  const { store } = receipt;
  const report = await context.receiptVerifiers[store].verifyReceipt(receipt);
  const result = await recordTransaction(context, {
    store,
    report,
    submitter: { workspaceId, userId: context.caller.userId },
  });
  if (result.workspaceId !== workspaceId) return { status: 'otherWorkspace' };
  return { status: result.isNew ? 'recorded' : 'alreadyRecorded' };
};
