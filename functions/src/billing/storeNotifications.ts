// ─── storeNotifications ──────────────────────────────────────────────────────
// The endpoints to which the stores report renewals, cancellations and refunds.

import { warn } from 'firebase-functions/logger';
import type { StoreName } from '@domain/billing/receipt';
import { DomainError } from '@domain/common/errors';
import type { Dependencies, HttpHandler } from '../common/dependencies';
import type { StoreNotification } from '../ports/receiptVerifier';
import { recordTransaction } from './recordTransaction';

/** Resolves to the HTTP status. A store sends the notification again unless it is 200. */
export async function handleStoreNotification(
  dependencies: Dependencies,
  store: StoreName,
  notification: StoreNotification,
): Promise<number> {
  try {
    const report = await dependencies.receiptVerifiers[store].verifyNotification(notification);
    if (report) await recordTransaction(dependencies, { store, report, submitter: null });
    return 200;
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    // The store notifies again when a pending payment completes.
    if (error.code === 'payment-pending') return 200;
    warn(`Notification from ${store} was refused: ${error.message}`);
    if (error.code === 'access-denied') return 400;
    if (error.code !== 'receipt-invalid') return 503;
    // Pub/Sub repeats a message after any error status, and throttles the whole subscription meanwhile.
    return store === 'googlePlay' ? 200 : 400;
  }
}

export function createNotificationHandler(store: StoreName): HttpHandler {
  return async (dependencies, request, response) => {
    response.sendStatus(request.method === 'POST' ? await handleStoreNotification(dependencies, store, request) : 405);
  };
}
