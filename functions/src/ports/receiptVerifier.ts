// ─── receiptVerifier ─────────────────────────────────────────────────────────
// The interface to an app store: the verified state of a purchase, from a receipt or a notification.

import type { z } from 'zod';
import type { Purchase } from '@domain/billing/purchase';
import type { Receipt } from '@domain/billing/receipt';
import { DomainError } from '@domain/common/errors';

export interface StoreTransaction extends Pick<
  Purchase,
  | 'transactionId'
  | 'productId'
  | 'quantity'
  | 'purchasedAt'
  | 'signedAt'
  | 'expiresAt'
  | 'refundedAt'
  | 'refundedQuantity'
  | 'isRefundReversed'
> {
  /** Identifies the purchase within its store. All renewals of a subscription share it. */
  purchaseKey: string;
  /** The subscription that this one replaces. */
  replacedPurchaseKey?: string;
  /** From `startPurchase`. Null for a purchase outside the app, such as a redeemed code. */
  accountToken: string | null;
  /** Null when the report has no renewal information. */
  willRenew: boolean | null;
  /** Present while the store waits for confirmation that the purchase was granted. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface StoreNotification {
  body: unknown;
  query: Record<string, unknown>;
}

/** Each method throws `not-configured` without settings, and `receipt-invalid` for input that is not the store's. */
export interface ReceiptVerifier {
  assertConfigured: () => void;
  verifyReceipt: (receipt: Receipt) => Promise<StoreTransaction>;
  /** Resolves to null for a notification that concerns no purchase. */
  verifyNotification: (notification: StoreNotification) => Promise<StoreTransaction | null>;
  /** A report for each of `purchases` whose payment was refunded. Only for a store that does not notify of all refunds. */
  fetchRefunds?: (purchases: Purchase[]) => Promise<StoreTransaction[]>;
}

export function parseStoreData<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const paths = result.error.issues.map(({ path }) => path.join('.')).join(', ');
  throw new DomainError('receipt-invalid', `Store data has missing or invalid fields: ${paths}`);
}
