// ─── products ────────────────────────────────────────────────────────────────
// The app stores' products by product id, and the entitlements that each grants to a workspace.

import * as z from '../common/zod';

export const HOUR_SEC = 3600;

export const PLUS_STORAGE_QUOTA_BYTES = 100e9;
export const STORAGE_ADD_ON_BYTES = 100e9;

/** The fields of a workspace that consumables increment. */
export type BalanceName = 'aiCredits' | 'transcriptionSeconds';

export type Product =
  | { kind: 'subscription'; benefit: 'plus' | 'storage'; period: 'month' | 'year' }
  | { kind: 'consumable'; benefit: BalanceName; amount: number };

export const PRODUCTS = {
  plus_monthly: { kind: 'subscription', benefit: 'plus', period: 'month' },
  plus_yearly: { kind: 'subscription', benefit: 'plus', period: 'year' },
  storage_100gb_monthly: { kind: 'subscription', benefit: 'storage', period: 'month' },
  ai_credits_50: { kind: 'consumable', benefit: 'aiCredits', amount: 50 },
  ai_credits_200: { kind: 'consumable', benefit: 'aiCredits', amount: 200 },
  transcription_hours_5: { kind: 'consumable', benefit: 'transcriptionSeconds', amount: 5 * HOUR_SEC },
  transcription_hours_20: { kind: 'consumable', benefit: 'transcriptionSeconds', amount: 20 * HOUR_SEC },
} as const satisfies Record<string, Product>;

export type ProductId = keyof typeof PRODUCTS;

export const PRODUCT_IDS = Object.keys(PRODUCTS) as ProductId[];

export const productIdSchema = z.enum(PRODUCT_IDS);

/** The part of a purchase that entitlements depend on. */
export interface PurchaseTerm {
  productId: ProductId;
  /** Null for a consumable. A refund moves it to the time of the refund. */
  expiresAt: number | null;
}
