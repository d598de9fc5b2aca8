// ─── passwordAuth ────────────────────────────────────────────────────────────
// Operations on the Firebase password user, who stays signed in only for the length of one operation.

import type { User as FirebaseUser } from 'firebase/auth';
import { assertUncommonPassword } from '@domain/auth/commonPasswords';
import type { CallableResponse } from '@domain/callables';
import { DomainError } from '@domain/common/errors';
import type { FirebaseClient } from '@/config/firebaseClient';
import {
  applyActionCode,
  confirmPasswordReset,
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  verifyPasswordResetCode,
} from '@/config/firebaseSdk';
import { isConnectionError, normalizeError } from '../common/normalizeError';
import { callFunction, runRequest } from '../common/requests';
import { describeDevice } from './deviceDescription';
import { runWithProof } from './runWithProof';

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

/** A repeat after a lost response sends the same token, so it creates no second session. */
function exchangePasswordToken(
  firebase: FirebaseClient,
  credentials: PasswordCredentials,
  fetchToken: () => Promise<string>,
  skipsSsoWorkspaces: boolean = false,
): Promise<CallableResponse<'exchangePasswordToken'>> {
  return runWithProof(JSON.stringify(credentials), fetchToken, (passwordToken) =>
    callFunction(firebase, 'exchangePasswordToken', { passwordToken, device: describeDevice(), skipsSsoWorkspaces }),
  );
}

export function fetchPasswordToken(firebase: FirebaseClient, credentials: PasswordCredentials): Promise<string> {
  return runAsPasswordUser(firebase, credentials, (user) => user.getIdToken());
}

export async function signInWithPassword(
  firebase: FirebaseClient,
  credentials: PasswordCredentials,
  skipsSsoWorkspaces?: boolean,
): Promise<CallableResponse<'exchangePasswordToken'>> {
  return exchangePasswordToken(
    firebase,
    credentials,
    () => fetchPasswordToken(firebase, credentials),
    skipsSsoWorkspaces,
  );
}

/** An earlier attempt whose response was lost has already created the user, with the same password. */
const createOrSignInUser: typeof signInWithEmailAndPassword = (...parameters) =>
  createUserWithEmailAndPassword(...parameters).catch((error: unknown) => {
    if (normalizeError(error).code !== 'email-in-use') throw error;
    return signInWithEmailAndPassword(...parameters).catch((signInError: unknown) => {
      throw isConnectionError(signInError) ? signInError : error;
    });
  });

export async function signUpWithPassword(
  firebase: FirebaseClient,
  { displayName, ...credentials }: PasswordCredentials & { displayName: string },
): Promise<CallableResponse<'exchangePasswordToken'>> {
  await runRequest(() => assertUncommonPassword(credentials.password));
  const initializeUser = async (user: FirebaseUser): Promise<string> => {
    if (!user.displayName) await updateProfile(user, { displayName });
    // Verification does not block first use, and Settings can send the email again.
    if (!user.emailVerified) await sendEmailVerification(user).catch(() => undefined);
    return user.getIdToken();
  };
  return exchangePasswordToken(firebase, credentials, () =>
    runAsPasswordUser(firebase, credentials, initializeUser, createOrSignInUser),
  );
}

export function resendVerificationEmail(firebase: FirebaseClient, credentials: PasswordCredentials): Promise<void> {
  return runAsPasswordUser(firebase, credentials, sendEmailVerification);
}

/** Succeeds for an unknown `email` too, so that the result does not reveal which accounts exist. */
export async function requestPasswordReset({ passwordAuth }: FirebaseClient, email: string): Promise<void> {
  await runRequest(() => sendPasswordResetEmail(passwordAuth, email)).catch((error: unknown) => {
    if (normalizeError(error).code !== 'credentials-invalid') throw error;
  });
}

/** Sets the password with the code of a reset link, and signs out every device of the account. */
export async function completePasswordReset(
  firebase: FirebaseClient,
  linkCode: string,
  credentials: PasswordCredentials,
): Promise<void> {
  await runRequest(() => assertUncommonPassword(credentials.password));
  // An earlier attempt whose response was lost has used the code, which the sign-in below then shows.
  await runRequest(() => confirmPasswordReset(firebase.passwordAuth, linkCode, credentials.password)).catch(
    (error: unknown) => {
      if (normalizeError(error).code !== 'email-link-invalid') throw error;
    },
  );
  const passwordToken = await fetchPasswordToken(firebase, credentials).catch((error: unknown) => {
    throw normalizeError(error).code === 'credentials-invalid' ? new DomainError('email-link-invalid') : error;
  });
  await callFunction(firebase, 'reportPasswordReset', { passwordToken });
}

/** Resolves to the email whose password the code of a reset link can set. */
export function fetchResetLinkEmail({ passwordAuth }: FirebaseClient, linkCode: string): Promise<string> {
  return runRequest(() => verifyPasswordResetCode(passwordAuth, linkCode));
}

/** Applies the code of a link that verifies or restores an email. */
export function confirmEmailLink({ passwordAuth }: FirebaseClient, linkCode: string): Promise<void> {
  return runRequest(() => applyActionCode(passwordAuth, linkCode));
}
