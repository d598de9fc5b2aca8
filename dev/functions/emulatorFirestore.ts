// ─── emulatorFirestore ───────────────────────────────────────────────────────
// The Admin SDK's client for the emulator. The SDK retries a transaction that hosted Firestore reports as expired, and
// recognizes that error by its text. The emulator's text differs, so this client retries it.

import { memoize } from 'es-toolkit';
import type { App } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

export const getEmulatorFirestore = memoize((app: App): Firestore => {
  const firestore = getFirestore(app);
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (...parameters) =>
    runTransaction(...parameters).catch((error: unknown) => {
      if (!String(error).includes(CLOSED_TRANSACTION_MESSAGE)) throw error;
      return runTransaction(...parameters);
    });
  return firestore;
});
