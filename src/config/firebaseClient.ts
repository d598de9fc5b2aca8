// ─── firebaseClient ──────────────────────────────────────────────────────────
// Initializes the Firebase SDKs for one project.

import { identity } from 'es-toolkit';
import type { FirebaseOptions } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import { getFirebaseSdk, getFunctions, initializeApp, initializeAuth, initializeFirestore } from './firebaseSdk';
import { getAuthPersistence } from './authPersistence';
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

function initializeFirebase(options: FirebaseOptions): FirebaseClient {
  const app = initializeApp(options);
  const createMemoryAuth = (appName: string): Auth =>
    initializeAuth(initializeApp(options, appName), { persistence: getFirebaseSdk().inMemoryPersistence });
  return {
    auth: initializeAuth(app, { persistence: getAuthPersistence() }),
    passwordAuth: createMemoryAuth('password'),
    probeAuth: createMemoryAuth('probe'),
    firestore: initializeFirestore(app, createFirestoreSettings()),
    functions: getFunctions(app),
  };
}

/** Initializes the SDKs at the first use of a member. `configure` can first point them to other servers. */
export function createFirebaseClient(
  options: FirebaseOptions,
  configure: (client: FirebaseClient) => FirebaseClient = identity,
): FirebaseClient {
  let client: FirebaseClient | undefined;
  const getClient = (): FirebaseClient => (client ??= configure(initializeFirebase(options)));
  return {
    get auth() {
      return getClient().auth;
    },
    get passwordAuth() {
      return getClient().passwordAuth;
    },
    get probeAuth() {
      return getClient().probeAuth;
    },
    get firestore() {
      return getClient().firestore;
    },
    get functions() {
      return getClient().functions;
    },
  };
}
