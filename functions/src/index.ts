// ─── index ───────────────────────────────────────────────────────────────────
// Production entry of the functions.

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from './createFunctions';

const app = initializeApp();

// Firebase discovers functions among the properties of a CommonJS module.
module.exports = createFunctions({
  auth: getAuth(app),
  clock: { getTime: Date.now },
  firestore: getFirestore(app),
});
