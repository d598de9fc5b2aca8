// ─── googlePlayClient ────────────────────────────────────────────────────────
// Requests to the purchases and orders resources of the Google Play Developer API, as a service account.

import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { Settings } from '../settings';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
/** A malformed or unknown token or order id, and a token that expired over 60 days ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

interface AccessToken {
  value: string;
  expiresAt: number;
}

/** `path` is relative to `applications/{packageName}/`. */
export type GooglePlayClient = (method: 'GET' | 'POST', path: string) => Promise<Response>;

async function sendRequest(url: string | URL, options: RequestInit): Promise<Response> {
  try {
    return await fetch(url, { ...options, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  } catch (error) {
    throw new DomainError('store-unavailable', `Request to ${new URL(url).host} failed: ${String(error)}`);
  }
}

async function fetchAccessToken(settings: Settings<'googlePlay'>): Promise<AccessToken> {
  const { SignJWT } = await import('jose');
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(settings.GOOGLE_PLAY_CLIENT_EMAIL)
    .setAudience(settings.GOOGLE_PLAY_TOKEN_URL)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(createPrivateKey(settings.GOOGLE_PLAY_PRIVATE_KEY));
  const response = await sendRequest(settings.GOOGLE_PLAY_TOKEN_URL, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
  });
  if (!response.ok)
    throw new DomainError('store-unavailable', `GOOGLE_PLAY_TOKEN_URL returned status ${response.status}`);
  const token = tokenResponseSchema.parse(await response.json());
  return { value: token.access_token, expiresAt: Date.now() + token.expires_in * SECOND_MS };
}

export function createGooglePlayClient(getSettings: () => Settings<'googlePlay'>): GooglePlayClient {
  let accessToken: AccessToken | undefined;
  return async (method, path) => {
    const settings = getSettings();
    if (!accessToken || accessToken.expiresAt < Date.now() + MINUTE_MS) accessToken = await fetchAccessToken(settings);
    const response = await sendRequest(
      new URL(
        `/androidpublisher/v3/applications/${settings.ANDROID_PACKAGE_NAME}/${path}`,
        settings.GOOGLE_PLAY_API_URL,
      ),
      { method, headers: { Authorization: `Bearer ${accessToken.value}` } },
    );
    if (response.ok) return response;
    const isTokenInvalid = method === 'GET' && INVALID_TOKEN_STATUSES.includes(response.status);
    throw new DomainError(
      isTokenInvalid ? 'receipt-invalid' : 'store-unavailable',
      `${method} to GOOGLE_PLAY_API_URL returned status ${response.status}`,
    );
  };
}
