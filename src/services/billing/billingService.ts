// ─── billingService ──────────────────────────────────────────────────────────
// Buys and restores products for one workspace. A transaction is finished only after the server has recorded it, so the
// store itself keeps an interrupted purchase. The outbox repeats a receipt that the server has not acknowledged.

import { noop, uniqBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import type { VerificationStatus } from '@domain/billing/billingCallables';
import type { Entitlements } from '@domain/billing/computeEntitlements';
import { PRODUCT_IDS, type ProductId } from '@domain/billing/products';
import type { Receipt } from '@domain/billing/receipt';
import { DomainError } from '@domain/common/errors';
import type { FirebaseClient } from '@/config/firebaseClient';
import { normalizeError } from '../common/normalizeError';
import { callFunction, runRequest } from '../common/requests';
import type { Outbox } from '../outbox/outbox';
import { isPaymentRefusal, listPayments } from '../outbox/outboxEntry';
import { fetchEntitlements } from './billingSources';
import type { StoreBinding, StoreProduct } from './storeBinding';

/** Without a store, all but `currentEntitlements` reject with `store-unavailable`. */
export interface BillingService {
  isStoreAvailable: boolean;
  listProducts: () => Promise<StoreProduct[]>;
  purchase: (productId: ProductId) => Promise<VerificationStatus | 'cancelled'>;
  /** Resolves to one status per receipt of the store account. */
  restore: () => Promise<VerificationStatus[]>;
  currentEntitlements: () => Promise<Entitlements>;
  completeInterruptedPurchases: () => Promise<VerificationStatus[]>;
}

export async function verifyReceipt(
  firebase: FirebaseClient,
  storeBinding: StoreBinding | null,
  workspaceId: string,
  receipt: Receipt,
): Promise<VerificationStatus> {
  const { status } = await callFunction(firebase, 'verifyPurchase', { workspaceId, receipt });
  await storeBinding?.finishTransaction(receipt);
  return status;
}

export function createBillingService(
  firebase: FirebaseClient,
  storeBinding: StoreBinding | null,
  outbox: Outbox,
  workspaceId: string,
): BillingService {
  const requireStore = (): StoreBinding => {
    if (!storeBinding) throw new DomainError('store-unavailable', 'storeBinding is null');
    return storeBinding;
  };

  const listQueuedPayments = (): ReturnType<typeof listPayments> =>
    listPayments(outbox.store.getState().entries, workspaceId);

  const submitReceipt = async (receipt: Receipt): Promise<VerificationStatus> => {
    try {
      return await verifyReceipt(firebase, storeBinding, workspaceId, receipt);
    } catch (cause) {
      const error = normalizeError(cause);
      if (isPaymentRefusal(error)) throw error;
      if (listQueuedPayments().every((queuedPayment) => queuedPayment.receipt.token !== receipt.token))
        await outbox.enqueueOperation({ kind: 'payment', id: randomUUID(), workspaceId, receipt });
      throw new DomainError('purchase-unconfirmed', error.message);
    }
  };

  const submitReceipts = (receipts: Receipt[]): Promise<VerificationStatus[]> =>
    Promise.all(uniqBy(receipts, ({ token }) => token).map(submitReceipt));

  const requestPayment = async (productId: ProductId): Promise<Receipt | null> => {
    const binding = requireStore();
    if (listQueuedPayments().some(({ status }) => status === 'pending')) throw new DomainError('purchase-unconfirmed');
    const { accountToken } = await callFunction(firebase, 'startPurchase', {
      workspaceId,
      store: binding.store,
      productId,
    });
    // If this fails, the reservation expires automatically.
    const releaseReservation = (): Promise<void> =>
      callFunction(firebase, 'cancelPurchase', { workspaceId, accountToken }).catch(noop);
    try {
      const receipt = await binding.requestPayment(productId, accountToken);
      if (!receipt) await releaseReservation();
      return receipt;
    } catch (error) {
      if (normalizeError(error).code !== 'payment-pending') await releaseReservation();
      throw error;
    }
  };

  return {
    isStoreAvailable: storeBinding !== null,
    listProducts: () => runRequest(() => requireStore().fetchProducts(PRODUCT_IDS)),
    purchase: async (productId) => {
      const receipt = await requestPayment(productId);
      return receipt ? submitReceipt(receipt) : 'cancelled';
    },
    restore: async () => {
      const binding = requireStore();
      return submitReceipts([
        ...(await binding.listSubscriptionReceipts()),
        ...(await binding.listUnfinishedReceipts()),
      ]);
    },
    currentEntitlements: () => fetchEntitlements(firebase, workspaceId),
    completeInterruptedPurchases: async () => submitReceipts(await requireStore().listUnfinishedReceipts()),
  };
}
