// ─── appStoreVerifier ────────────────────────────────────────────────────────
// The ReceiptVerifier for App Store signed transactions and App Store Server Notifications V2.

import { z } from 'zod';
import { productIdSchema, PRODUCTS } from '@domain/billing/products';
import type { Settings } from '../settings';
import { parseStoreData, type ReceiptVerifier, type StoreTransaction } from '../ports/receiptVerifier';

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: productIdSchema,
  appAccountToken: z.guid().toLowerCase().optional(),
  // Family Sharing would give each relative a transaction of their own for one payment.
  inAppOwnershipType: z.literal('PURCHASED'),
  quantity: z.int().positive().default(1),
  purchaseDate: z.number(),
  signedDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});
const renewalSchema = z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().default(0) });
const notificationBodySchema = z.object({ signedPayload: z.string() });
const notificationSchema = z.object({
  notificationType: z.string().optional(),
  data: z.object({ signedTransactionInfo: z.string(), signedRenewalInfo: z.string() }).partial().optional(),
});

export function createAppStoreVerifier(getSettings: () => Settings<'appStore'>): ReceiptVerifier {
  const decodePayload = async <Schema extends z.ZodType>(schema: Schema, jws: string): Promise<z.output<Schema>> => {
    const { verifySignedPayload } = await import('./appStoreSignature');
    return parseStoreData(schema, await verifySignedPayload(jws, getSettings().APP_STORE_ROOT_CERTIFICATE));
  };

  const verifyTransaction = async (jws: string): Promise<StoreTransaction> => {
    const { IOS_BUNDLE_ID, APP_STORE_ENVIRONMENTS } = getSettings();
    const payload = await decodePayload(
      transactionSchema.extend({ bundleId: z.literal(IOS_BUNDLE_ID), environment: z.enum(APP_STORE_ENVIRONMENTS) }),
      jws,
    );
    const { transactionId, productId, quantity, appAccountToken: accountToken = null } = payload;
    return {
      // A later subscription of one store account keeps `originalTransactionId`, but can be for another workspace.
      purchaseKey:
        PRODUCTS[productId].kind === 'subscription'
          ? `${payload.originalTransactionId}:${accountToken}`
          : transactionId,
      accountToken,
      transactionId,
      productId,
      quantity,
      purchasedAt: Math.floor(payload.purchaseDate),
      signedAt: Math.floor(payload.signedDate),
      expiresAt: payload.expiresDate ?? null,
      refundedAt: payload.revocationDate ?? null,
      willRenew: null,
    };
  };

  return {
    assertConfigured: () => void getSettings(),
    verifyReceipt: ({ token }) => verifyTransaction(token),
    verifyNotification: async ({ body }) => {
      const { data, notificationType } = await decodePayload(
        notificationSchema,
        parseStoreData(notificationBodySchema, body).signedPayload,
      );
      if (data?.signedTransactionInfo === undefined) return null;
      const transaction = await verifyTransaction(data.signedTransactionInfo);
      if (notificationType === 'REFUND_REVERSED' && transaction.expiresAt === null)
        return { ...transaction, refundedAt: null, isRefundReversed: true };
      if (data.signedRenewalInfo === undefined || transaction.expiresAt === null) return transaction;
      const renewal = await decodePayload(renewalSchema, data.signedRenewalInfo);
      return {
        ...transaction,
        willRenew: renewal.autoRenewStatus === 1,
        expiresAt: Math.max(transaction.expiresAt, renewal.gracePeriodExpiresDate),
      };
    },
  };
}
