// ─── obtainSsoProof ──────────────────────────────────────────────────────────
// Runs a sign-in at the identity provider, and returns its one-time code with the PKCE verifier.

import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { DomainError, isErrorCode } from '@domain/common/errors';
import { getSsoReturnUrl, type SsoProof, type SsoStart } from '@domain/sso/ssoReturn';
import { describeDevice } from '../auth/deviceDescription';
import { assertOnline } from '../common/connectivity';
import { reserveAuthWindow } from './authWindow';

function readReturnedCode(returnUrl: string): string {
  const { searchParams } = new URL(returnUrl);
  const code = searchParams.get('code');
  if (code !== null) return code;
  const error = searchParams.get('error');
  throw new DomainError(isErrorCode(error) ? error : 'sso-refused', `returnUrl has error ${error}`, {
    reason: searchParams.get('reason') ?? '',
  });
}

/** Call it directly from a press, before any request: in a browser it opens a popup. */
export async function obtainSsoProof(
  webUrl: string,
  startAttempt: (start: SsoStart) => Promise<{ authorizationUrl: string }>,
): Promise<SsoProof> {
  assertOnline();
  const authWindow = reserveAuthWindow();
  try {
    const { platform } = describeDevice();
    const codeVerifier = randomUUID() + randomUUID();
    const codeChallenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier);
    const [{ authorizationUrl }, { openAuthSessionAsync }] = await Promise.all([
      startAttempt({ codeChallenge, platform }),
      import('expo-web-browser'),
    ]);
    if (authWindow?.isClosed()) throw new DomainError('sso-cancelled');
    const result = await openAuthSessionAsync(authorizationUrl, getSsoReturnUrl(platform, webUrl), {
      windowName: authWindow?.name,
    });
    if (result.type !== 'success') throw new DomainError('sso-cancelled');
    return { code: readReturnedCode(result.url), codeVerifier };
  } finally {
    authWindow?.close();
  }
}
