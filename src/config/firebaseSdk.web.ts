// ─── firebaseSdk.web ─────────────────────────────────────────────────────────
// Keeps the Firebase SDK out of the start script, since a start from the cache needs none of it for its first screen.

import { once } from 'es-toolkit';
import { loadDeferredScript } from '@/utils/deferredScripts';
import type * as firebaseExports from './firebaseExports';

type FirebaseSdk = typeof firebaseExports;

let sdk: FirebaseSdk | undefined;

const loadSdk = once(async (): Promise<void> => {
  sdk = await loadDeferredScript(() => import('./firebaseExports'));
});

export function getFirebaseSdk(): FirebaseSdk {
  if (!sdk) throw new Error('The Firebase SDK has not loaded. Call it inside withFirebaseSdk or runRequest');
  return sdk;
}

export async function withFirebaseSdk<Result>(run: () => Result | Promise<Result>): Promise<Result> {
  if (!sdk) await loadSdk();
  return run();
}

/** Each forwards its call to the loaded SDK's function of the same name. */
export const {
  applyActionCode,
  collection,
  confirmPasswordReset,
  connectAuthEmulator,
  connectFirestoreEmulator,
  createUserWithEmailAndPassword,
  deleteDoc,
  deleteField,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  endAt,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  getFunctions,
  httpsCallable,
  increment,
  initializeApp,
  initializeAuth,
  initializeFirestore,
  limit,
  limitToLast,
  maximum,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  onAuthStateChanged,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  sendEmailVerification,
  sendPasswordResetEmail,
  serverTimestamp,
  setDoc,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  startAfter,
  terminate,
  updateDoc,
  updateProfile,
  verifyPasswordResetCode,
  where,
  writeBatch,
} = new Proxy({} as FirebaseSdk, {
  get:
    (_target, name: keyof FirebaseSdk) =>
    (...args: unknown[]): unknown =>
      (getFirebaseSdk()[name] as (...args: unknown[]) => unknown)(...args),
});
