// ─── fakeReceiptVerifier ─────────────────────────────────────────────────────
// Accepts the fake store's unsigned receipts. The body of a notification is such a receipt too.

import { attempt, noop } from 'es-toolkit';
import { parseStoreData, type ReceiptVerifier, type StoreTransaction } from '@functions/ports/receiptVerifier';
import { fakeTransactionSchema } from './fakeTransactions';

function decodeToken(token: string): Promise<StoreTransaction> {
  return Promise.resolve(parseStoreData(fakeTransactionSchema, attempt((): unknown => JSON.parse(token))[1]));
}

export const fakeReceiptVerifier: ReceiptVerifier = {
  assertConfigured: noop,
  verifyReceipt: ({ token }) => decodeToken(token),
  verifyNotification: ({ body }) => decodeToken(String(body)),
};
