// ─── storeBinding ────────────────────────────────────────────────────────────
// The interface to a device's app store. docs/operating/purchases.md maps it to StoreKit and Play Billing.

import type { ProductId } from '@domain/billing/products';
import type { Receipt, StoreName } from '@domain/billing/receipt';

export interface StoreProduct {
  productId: ProductId;
  /** Formatted by the store, in the buyer's currency and locale. */
  localizedPrice: string;
}

/** Every method can reject with the DomainError `store-unavailable`. */
export interface StoreBinding {
  store: StoreName;
  /** Omits the products that the store does not sell. */
  fetchProducts: (productIds: ProductId[]) => Promise<StoreProduct[]>;
  /**
   * Shows the payment sheet, and resolves to null if the user cancels it. The receipt must carry `accountToken`.
   * Rejects with `payment-declined`, `payment-not-allowed`, `payment-pending` or `product-already-owned`.
   */
  requestPayment: (productId: ProductId, accountToken: string) => Promise<Receipt | null>;
  /** Paid transactions without a `finishTransaction`, also from earlier runs. It must show no sign-in prompt. */
  listUnfinishedReceipts: () => Promise<Receipt[]>;
  /** The store account's active subscriptions. */
  listSubscriptionReceipts: () => Promise<Receipt[]>;
  /** Idempotent. */
  finishTransaction: (receipt: Receipt) => Promise<void>;
}
