// ─── googlePlayResources ─────────────────────────────────────────────────────
// Converts Google Play's SubscriptionPurchaseV2 and ProductPurchaseV2 resources to one form.

import { maxBy } from 'es-toolkit';
import { z } from 'zod';
import { productIdSchema } from '@domain/billing/products';
import { DomainError } from '@domain/common/errors';
import { parseStoreData, type StoreTransaction } from '../ports/receiptVerifier';

/** A cancelled subscription stays entitled until its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const timeSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));
const accountTokenSchema = z.uuid().nullable().catch(null);

const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: accountTokenSchema }).nullish();

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  startTime: timeSchema.optional(),
  linkedPurchaseToken: z.string().nullish(),
  testPurchase: z.object({}).nullish(),
  externalAccountIdentifiers: accountIdentifiersSchema,
  /** Names the expired subscription of someone who resubscribes in the Play Store. */
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountIdentifiersSchema, expiredPurchaseToken: z.string().nullish() })
    .nullish(),
  lineItems: z
    .array(
      z.object({
        productId: productIdSchema,
        expiryTime: timeSchema.optional(),
        latestSuccessfulOrderId: z.string().default(''),
        autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).nullish(),
      }),
    )
    .min(1),
});

const productSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.string() }),
  purchaseCompletionTime: timeSchema.optional(),
  orderId: z.string().default(''),
  obfuscatedExternalAccountId: accountTokenSchema,
  testPurchaseContext: z.object({}).nullish(),
  productLineItem: z.tuple([
    z.object({
      productId: productIdSchema,
      productOfferDetails: z.object({
        quantity: z.int().positive().default(1),
        refundableQuantity: z.int().nonnegative().optional(),
        consumptionState: z.string(),
      }),
    }),
  ]),
});

export interface PlayPurchase extends Omit<StoreTransaction, 'purchaseKey' | 'signedAt' | 'acknowledgePurchase'> {
  isTest: boolean;
  needsAcknowledgement: boolean;
}

export function parseSubscriptionPurchase(resource: unknown, time: number): PlayPurchase {
  const { startTime, subscriptionState, lineItems, ...subscription } = parseStoreData(subscriptionSchema, resource);
  // A deferred plan change has two items. The new one has no `expiryTime` until it is paid.
  const paidItem = maxBy(lineItems, (item) => item.expiryTime ?? 0);
  if (startTime === undefined || paidItem?.expiryTime === undefined)
    throw new DomainError('payment-pending', `subscriptionState ${subscriptionState} has no payment`);
  const { productId, expiryTime, latestSuccessfulOrderId } = paidItem;
  const { externalAccountIdentifiers, outOfAppPurchaseContext: resubscription } = subscription;
  const isEntitled = ENTITLED_STATES.includes(subscriptionState);
  return {
    replacedPurchaseKey: subscription.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken ?? undefined,
    accountToken:
      externalAccountIdentifiers?.obfuscatedExternalAccountId ??
      resubscription?.expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId ??
      null,
    transactionId: latestSuccessfulOrderId,
    productId,
    quantity: 1,
    purchasedAt: startTime,
    expiresAt: isEntitled ? expiryTime : Math.min(expiryTime, time),
    refundedAt: null,
    willRenew: lineItems.some((item) => item.autoRenewingPlan?.autoRenewEnabled),
    isTest: Boolean(subscription.testPurchase),
    needsAcknowledgement: isEntitled && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

export function parseProductPurchase(resource: unknown, time: number): PlayPurchase {
  const { purchaseCompletionTime, productLineItem, ...purchase } = parseStoreData(productSchema, resource);
  const [{ productId, productOfferDetails }] = productLineItem;
  const { purchaseState } = purchase.purchaseStateContext;
  if (purchaseCompletionTime === undefined || purchaseState === 'PENDING')
    throw new DomainError('payment-pending', `purchaseState ${purchaseState} has no payment`);
  const { quantity, refundableQuantity = quantity } = productOfferDetails;
  const isPaid = purchaseState === 'PURCHASED';
  return {
    accountToken: purchase.obfuscatedExternalAccountId,
    transactionId: purchase.orderId,
    productId,
    quantity,
    refundedQuantity: quantity - refundableQuantity,
    purchasedAt: purchaseCompletionTime,
    expiresAt: null,
    refundedAt: isPaid ? null : time,
    willRenew: false,
    isTest: Boolean(purchase.testPurchaseContext),
    needsAcknowledgement: isPaid && productOfferDetails.consumptionState !== 'CONSUMPTION_STATE_CONSUMED',
  };
}
