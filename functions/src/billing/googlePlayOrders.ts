// ─── googlePlayOrders ────────────────────────────────────────────────────────
// Reads the state of Google Play orders. It is the only record of a refund that did not revoke the purchase.

import { warn } from 'firebase-functions/logger';
import { z } from 'zod';
import { DomainError } from '@domain/common/errors';
import type { GooglePlayClient } from './googlePlayClient';

const orderSchema = z.object({ orderId: z.string(), purchaseToken: z.string().default(''), state: z.string() });
const ordersResponseSchema = z.object({ orders: z.array(orderSchema).default([]) });

function isReceiptInvalid(error: unknown): error is DomainError {
  return error instanceof DomainError && error.code === 'receipt-invalid';
}

/** Logs a `receipt-invalid` error, which a retry cannot fix, and rethrows any other. */
export function skipInvalidOrder(orderId: string, error: unknown): [] {
  if (!isReceiptInvalid(error)) throw error;
  warn(`Google Play orderId ${orderId} was skipped: ${error.message}`);
  return [];
}

/** `orderIds` must be distinct. One unknown id fails a whole request, so a failed batch is bisected. */
export async function fetchOrders(
  requestResource: GooglePlayClient,
  orderIds: string[],
): Promise<z.output<typeof orderSchema>[]> {
  if (orderIds.length === 0) return [];
  const query = new URLSearchParams(orderIds.map((orderId): [string, string] => ['orderIds', orderId]));
  try {
    const response = await requestResource('GET', `orders:batchGet?${query.toString()}`);
    return ordersResponseSchema.parse(await response.json()).orders;
  } catch (error) {
    if (orderIds.length === 1 || !isReceiptInvalid(error)) return skipInvalidOrder(orderIds.join(), error);
    const middleIndex = Math.ceil(orderIds.length / 2);
    return [
      ...(await fetchOrders(requestResource, orderIds.slice(0, middleIndex))),
      ...(await fetchOrders(requestResource, orderIds.slice(middleIndex))),
    ];
  }
}
