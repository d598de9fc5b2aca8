// ─── index ───────────────────────────────────────────────────────────────────
// Production entry of the functions.

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { createFunctions } from './createFunctions';
import { SECRET_NAME } from './settings';

const app = initializeApp();
setGlobalOptions({ secrets: [SECRET_NAME] });

// Firebase discovers functions among the properties of a CommonJS module.
module.exports = createFunctions({
  auth: getAuth(app),
  clock: { getTime: Date.now },
  firestore: getFirestore(app),
});
