// ─── passwordAuth ────────────────────────────────────────────────────────────
// Operations on the Firebase password user, who stays signed in only for the length of one operation.

import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  type User as FirebaseUser,
} from 'firebase/auth';
import type { CallableResponse } from '@domain/callables';
import type { FirebaseClient } from '@/config/firebaseClient';
import { normalizeError } from '../common/normalizeError';
import { callFunction, runRequest } from '../common/requests';
import { describeDevice } from './deviceDescription';

export interface PasswordCredentials {
  email: string;
  password: string;
}

async function runAsPasswordUser<Result>(
  { passwordAuth }: FirebaseClient,
  { email, password }: PasswordCredentials,
  operation: (user: FirebaseUser) => Promise<Result>,
  authenticate: typeof signInWithEmailAndPassword = signInWithEmailAndPassword,
): Promise<Result> {
  try {
    return await runRequest(async () => operation((await authenticate(passwordAuth, email, password)).user));
  } finally {
    await signOut(passwordAuth);
  }
}

function exchangePasswordToken(
  firebase: FirebaseClient,
  passwordToken: string,
  skipsSsoWorkspaces: boolean = false,
): Promise<CallableResponse<'exchangePasswordToken'>> {
  return callFunction(firebase, 'exchangePasswordToken', {
    passwordToken,
    device: describeDevice(),
    skipsSsoWorkspaces,
  });
}

export function fetchPasswordToken(firebase: FirebaseClient, credentials: PasswordCredentials): Promise<string> {
  return runAsPasswordUser(firebase, credentials, (user) => user.getIdToken());
}

export async function signInWithPassword(
  firebase: FirebaseClient,
  credentials: PasswordCredentials,
  skipsSsoWorkspaces?: boolean,
): Promise<CallableResponse<'exchangePasswordToken'>> {
  return exchangePasswordToken(firebase, await fetchPasswordToken(firebase, credentials), skipsSsoWorkspaces);
}

export async function signUpWithPassword(
  firebase: FirebaseClient,
  { displayName, ...credentials }: PasswordCredentials & { displayName: string },
): Promise<CallableResponse<'exchangePasswordToken'>> {
  const initializeUser = async (user: FirebaseUser): Promise<string> => {
    await updateProfile(user, { displayName });
    // Verification does not block first use, and Settings can send the email again.
    await sendEmailVerification(user).catch(() => undefined);
    return user.getIdToken();
  };
  return exchangePasswordToken(
    firebase,
    await runAsPasswordUser(firebase, credentials, initializeUser, createUserWithEmailAndPassword),
  );
}

export function resendVerificationEmail(firebase: FirebaseClient, credentials: PasswordCredentials): Promise<void> {
  return runAsPasswordUser(firebase, credentials, sendEmailVerification);
}

/** Succeeds for an unknown `email` too, so that the result does not reveal who has an account. */
export async function requestPasswordReset({ passwordAuth }: FirebaseClient, email: string): Promise<void> {
  await runRequest(() => sendPasswordResetEmail(passwordAuth, email)).catch((error: unknown) => {
    if (normalizeError(error).code !== 'credentials-invalid') throw error;
  });
}
