// ─── obtainSsoProof ──────────────────────────────────────────────────────────
// Runs a sign-in at the identity provider, and returns its one-time code with the PKCE verifier.

import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { DomainError, isErrorCode } from '@domain/common/errors';
import type { SsoProof, SsoStart } from '@domain/sso/ssoReturn';
import { describeDevice } from '../auth/deviceDescription';
import { assertOnline } from '../common/connectivity';
import { reserveAuthWindow } from './authWindow';

export type SsoAttemptStarter = (start: Omit<SsoStart, 'choosesAccount'>) => Promise<{ authorizationUrl: string }>;

function readReturnedCode(returnUrl: string): string {
  const { searchParams } = new URL(returnUrl);
  const code = searchParams.get('code');
  if (code !== null) return code;
  const error = searchParams.get('error');
  throw new DomainError(isErrorCode(error) ? error : 'sso-refused', `returnUrl has error ${error}`, {
    reason: searchParams.get('reason') ?? '',
    domain: searchParams.get('domain') ?? '',
  });
}

/** Call it directly from a press, before any request: in a browser it opens a popup. */
export async function obtainSsoProof(
  startAttempt: SsoAttemptStarter,
  confirmReopening: () => Promise<boolean>,
): Promise<SsoProof> {
  assertOnline();
  const authWindow = reserveAuthWindow();
  try {
    const { platform } = describeDevice();
    const codeVerifier = randomUUID() + randomUUID();
    const codeChallenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier);
    const { authorizationUrl } = await startAttempt({ codeChallenge, platform });
    const returnUrl = await authWindow.waitForReturnUrl({ authorizationUrl, codeChallenge, confirmReopening });
    if (returnUrl === null) throw new DomainError('sso-cancelled');
    return { code: readReturnedCode(returnUrl), codeVerifier };
  } finally {
    authWindow.close();
  }
}
