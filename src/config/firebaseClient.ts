// ─── firebaseClient ──────────────────────────────────────────────────────────
// Initializes the Firebase SDKs for one project.

import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, inMemoryPersistence, type Auth } from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { authPersistence } from './authPersistence';
import { createFirestoreSettings } from './firestoreSettings';

export interface FirebaseClient {
  /** Holds the session's custom-token user, which Firestore and callables see. */
  auth: Auth;
  /** Holds the password user, in memory only. Its token is proof of a password and opens nothing. */
  passwordAuth: Auth;
  /** Makes a copy of the session's user for a connection check. */
  probeAuth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(options: FirebaseOptions): FirebaseClient {
  const app = initializeApp(options);
  const createMemoryAuth = (appName: string): Auth =>
    initializeAuth(initializeApp(options, appName), { persistence: inMemoryPersistence });
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    passwordAuth: createMemoryAuth('password'),
    probeAuth: createMemoryAuth('probe'),
    firestore: initializeFirestore(app, createFirestoreSettings()),
    functions: getFunctions(app),
  };
}
