// ─── authEmulator ────────────────────────────────────────────────────────────
// The operations of a password user on the Auth emulator, outside the app.

import { DEMO_PROJECT_ID } from '@dev/stackAddresses';
import { TEST_PASSWORD } from '@dev/testLogins';

/** Signs in to the Auth emulator and returns the password user's ID token. */
export async function fetchPasswordToken(email: string, password = TEST_PASSWORD): Promise<string> {
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo-api-key`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, password, returnSecureToken: true }),
    },
  );
  return (await response.json()).idToken;
}

export async function findEmailLink(email: string, requestType: string): Promise<string> {
  const { oobCodes } = await (
    await fetch(`http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${DEMO_PROJECT_ID}/oobCodes`)
  ).json();
  return oobCodes.findLast((code) => code.email === email && code.requestType === requestType).oobLink;
}

export async function createPasswordReauthentication(
  { email }: { email: string },
  secondStepCode: string | null = null,
) {
  return { proof: { kind: 'password' as const, passwordToken: await fetchPasswordToken(email) }, secondStepCode };
}
