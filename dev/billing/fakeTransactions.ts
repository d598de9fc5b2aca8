// ─── fakeTransactions ────────────────────────────────────────────────────────
// The fake store's transactions. A receipt is the transaction as unsigned JSON, which only the fake verifier accepts.

import { addMonths } from 'date-fns/addMonths';
import * as z from '@domain/common/zod';
import { productIdSchema, PRODUCTS, type ProductId } from '@domain/billing/products';
import type { Receipt } from '@domain/billing/receipt';

export const FAKE_STORE_NAME = 'appStore';

export const fakeTransactionSchema = z.object({
  purchaseKey: z.string(),
  transactionId: z.string(),
  accountToken: z.uuid().nullable(),
  productId: productIdSchema,
  quantity: z.int(),
  purchasedAt: z.number(),
  signedAt: z.number(),
  expiresAt: z.number().nullable(),
  refundedAt: z.number().nullable(),
  willRenew: z.boolean(),
});

export type FakeTransaction = z.output<typeof fakeTransactionSchema>;
export type FakeStoreEvent = 'renew' | 'expire' | 'refund';

function computePeriodEnd(productId: ProductId, startTime: number): number | null {
  const product = PRODUCTS[productId];
  return product.kind === 'subscription' ? addMonths(startTime, product.period === 'year' ? 12 : 1).getTime() : null;
}

export function createFakeTransaction(productId: ProductId, accountToken: string): FakeTransaction {
  const now = Date.now();
  return {
    purchaseKey: accountToken,
    transactionId: `fake-${now}`,
    accountToken,
    productId,
    quantity: 1,
    purchasedAt: now,
    signedAt: now,
    expiresAt: computePeriodEnd(productId, now),
    refundedAt: null,
    willRenew: PRODUCTS[productId].kind === 'subscription',
  };
}

export function applyStoreEvent(transaction: FakeTransaction, event: FakeStoreEvent): FakeTransaction {
  const now = Date.now();
  const changes = {
    renew: {
      transactionId: `fake-${now}`,
      purchasedAt: now,
      expiresAt: computePeriodEnd(transaction.productId, Math.max(now, transaction.expiresAt ?? 0)),
    },
    expire: { expiresAt: now },
    refund: { refundedAt: now },
  };
  return { ...transaction, ...changes[event], signedAt: now, willRenew: event === 'renew' };
}

export function encodeFakeReceipt(transaction: FakeTransaction): Receipt {
  return { store: FAKE_STORE_NAME, productId: transaction.productId, token: JSON.stringify(transaction) };
}
