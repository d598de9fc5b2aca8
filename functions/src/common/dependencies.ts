// ─── dependencies ────────────────────────────────────────────────────────────
// Everything outside the functions' own code. An entry point supplies it to createFunctions.

import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface Clock {
  /** Epoch milliseconds. */
  getTime: () => number;
}

export interface Dependencies {
  auth: Auth;
  clock: Clock;
  firestore: Firestore;
}
