// ─── googlePlayVerifier ──────────────────────────────────────────────────────
// The ReceiptVerifier for Google Play purchase tokens and real-time developer notifications.

import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { PRODUCTS, type Product } from '@domain/billing/products';
import { DomainError } from '@domain/common/errors';
import { hashText } from '../common/crypto';
import type { Settings } from '../settings';
import { createGooglePlayClient } from './googlePlayClient';
import { fetchOrders, skipInvalidOrder } from './googlePlayOrders';
import { parseProductPurchase, parseSubscriptionPurchase, type PlayPurchase } from './googlePlayResources';
import { parseStoreData, type ReceiptVerifier, type StoreTransaction } from '../ports/receiptVerifier';

const VOIDED_SUBSCRIPTION_TYPE = 1;
const FULL_REFUND_TYPE = 1;

/** Consuming a product also acknowledges it, and lets the store sell it again. */
const ENDPOINTS = {
  subscription: {
    resource: 'subscriptions',
    acknowledgeMethod: 'acknowledge',
    parseResource: parseSubscriptionPurchase,
  },
  consumable: { resource: 'products', acknowledgeMethod: 'consume', parseResource: parseProductPurchase },
};

const purchaseTokenSchema = z.string().regex(/^[\w-][\w.-]*$/);
const purchaseTokenObjectSchema = z.object({ purchaseToken: z.string() });
const pushBodySchema = z.object({ message: z.object({ data: z.base64() }) });
const notificationSchema = z.object({
  subscriptionNotification: purchaseTokenObjectSchema.optional(),
  oneTimeProductNotification: purchaseTokenObjectSchema.optional(),
  voidedPurchaseNotification: purchaseTokenObjectSchema
    .extend({ orderId: z.string().optional(), productType: z.number(), refundType: z.number() })
    .optional(),
});

function decodeNotification(body: unknown): z.output<typeof notificationSchema> {
  const text = Buffer.from(parseStoreData(pushBodySchema, body).message.data, 'base64').toString();
  return parseStoreData(notificationSchema, attempt((): unknown => JSON.parse(text))[1]);
}

export function createGooglePlayVerifier(getSettings: () => Settings<'googlePlay'>): ReceiptVerifier {
  const requestResource = createGooglePlayClient(getSettings);

  const fetchPurchase = async (kind: Product['kind'], token: string): Promise<PlayPurchase> => {
    const { resource, parseResource } = ENDPOINTS[kind];
    const response = await requestResource(
      'GET',
      `purchases/${resource}v2/tokens/${parseStoreData(purchaseTokenSchema, token)}`,
    );
    return parseResource(await response.json(), Date.now());
  };

  const verifyToken = async (kind: Product['kind'], token: string): Promise<StoreTransaction> => {
    const signedAt = Date.now();
    const { isTest, needsAcknowledgement, ...purchase } = await fetchPurchase(kind, token);
    if (isTest && !getSettings().GOOGLE_PLAY_ACCEPT_TEST_PURCHASES)
      throw new DomainError('receipt-invalid', 'A test purchase needs GOOGLE_PLAY_ACCEPT_TEST_PURCHASES');
    const acknowledgePurchase = async (): Promise<void> => {
      const { resource, acknowledgeMethod } = ENDPOINTS[kind];
      try {
        await requestResource(
          'POST',
          `purchases/${resource}/${purchase.productId}/tokens/${token}:${acknowledgeMethod}`,
        );
      } catch (error) {
        // The app's submission and the store's notification can acknowledge concurrently.
        if ((await fetchPurchase(kind, token)).needsAcknowledgement) throw error;
      }
    };
    return { ...purchase, purchaseKey: token, signedAt, ...(needsAcknowledgement && { acknowledgePurchase }) };
  };

  const verifyRefundedOrder = async (
    kind: Product['kind'],
    token: string,
    orderId: string | undefined,
  ): Promise<StoreTransaction> => {
    const transaction = await verifyToken(kind, token);
    // Each period of a subscription is an order, and its resource stays active after a refund or chargeback.
    if (kind === 'subscription' && orderId !== transaction.transactionId) return transaction;
    return { ...transaction, refundedAt: transaction.signedAt, acknowledgePurchase: undefined };
  };

  return {
    assertConfigured: () => void getSettings(),
    verifyReceipt: ({ productId, token }) => verifyToken(PRODUCTS[productId].kind, token),
    verifyNotification: async ({ body, query }) => {
      // Hashes are compared, so that the duration of the comparison reveals nothing about the token.
      if (typeof query.token !== 'string' || hashText(query.token) !== hashText(getSettings().GOOGLE_PLAY_PUSH_TOKEN))
        throw new DomainError('access-denied', 'Query parameter token is not GOOGLE_PLAY_PUSH_TOKEN');
      const {
        subscriptionNotification,
        oneTimeProductNotification,
        voidedPurchaseNotification: voidedPurchase,
      } = decodeNotification(body);
      if (subscriptionNotification) return verifyToken('subscription', subscriptionNotification.purchaseToken);
      if (oneTimeProductNotification) return verifyToken('consumable', oneTimeProductNotification.purchaseToken);
      if (!voidedPurchase) return null;
      const { productType, refundType, purchaseToken, orderId } = voidedPurchase;
      const kind = productType === VOIDED_SUBSCRIPTION_TYPE ? 'subscription' : 'consumable';
      return refundType === FULL_REFUND_TYPE
        ? verifyRefundedOrder(kind, purchaseToken, orderId)
        : verifyToken(kind, purchaseToken);
    },
    fetchRefunds: async (purchases) => {
      // A purchase without a payment, such as a redeemed code, can have no order.
      const kindsByOrderId = new Map(
        purchases
          .filter(({ transactionId }) => transactionId !== '')
          .map(({ transactionId, kind }) => [transactionId, kind]),
      );
      const orders = await fetchOrders(requestResource, [...kindsByOrderId.keys()]);
      const reports = await Promise.all(
        orders.map(async ({ orderId, purchaseToken, state }) => {
          const kind = kindsByOrderId.get(orderId);
          if (kind === undefined || state !== 'REFUNDED') return [];
          return verifyRefundedOrder(kind, purchaseToken, orderId).catch((error: unknown) =>
            skipInvalidOrder(orderId, error),
          );
        }),
      );
      return reports.flat();
    },
  };
}
