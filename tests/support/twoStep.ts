// ─── twoStep ─────────────────────────────────────────────────────────────────
// Simulates the authenticator app in tests of two-step verification.

import { TOTP } from 'otpauth';
import type { LocalBackend, SeededAccount } from '@dev/seed/localBackend';
import { createPasswordReauthentication } from './authEmulator';

export const TOTP_STEP_MS = 30_000;

export function generateTotpCode(secret: string, timestamp = Date.now()) {
  return new TOTP({ secret }).generate({ timestamp });
}

/** Consumes the current time step, so the next accepted code is that of a later one. */
export async function enableTwoStep(backend: LocalBackend, account: SeededAccount, reauthentication?) {
  const { secret } = await backend.callFunction(account, 'startTwoStepSetup', {
    reauthentication: reauthentication ?? (await createPasswordReauthentication(account)),
  });
  const setupCode = generateTotpCode(secret);
  const { recoveryCodes } = await backend.callFunction(account, 'enableTwoStep', { code: setupCode });
  await backend.callFunction(account, 'confirmRecoveryCodesSaved', {});
  return { secret, setupCode, recoveryCodes };
}
