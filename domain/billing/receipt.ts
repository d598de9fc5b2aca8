// ─── receipt ─────────────────────────────────────────────────────────────────
// The proof of a purchase that a store gives to a device.

import * as z from '../common/zod';
import { productIdSchema } from './products';

const MAX_RECEIPT_TOKEN_LENGTH = 20_000;

export const storeNameSchema = z.enum(['appStore', 'googlePlay']);

export const receiptSchema = z.object({
  store: storeNameSchema,
  /** Selects the store's endpoint. The product that is granted is the one that the store reports. */
  productId: productIdSchema,
  /** An App Store signed transaction, or a Google Play purchase token. */
  token: z.string().min(1).max(MAX_RECEIPT_TOKEN_LENGTH),
});

export type StoreName = z.output<typeof storeNameSchema>;
export type Receipt = z.output<typeof receiptSchema>;
