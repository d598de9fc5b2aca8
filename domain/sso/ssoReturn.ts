// ─── ssoReturn ───────────────────────────────────────────────────────────────
// The return of a browser sign-in's result to the app: a link with a one-time code that PKCE binds to the device.

import * as z from '../common/zod';
import { deviceSchema } from '../auth/sessionGrants';
import { idSchema } from '../common/validation';
import { APP_URL_SCHEME } from '../messages/linkUrls';

export const SSO_RETURN_PATH = 'sso-return';
export const PHONE_SSO_RETURN_URL = `${APP_URL_SCHEME}://${SSO_RETURN_PATH}`;

export const ssoStartSchema = z.object({
  /** The SHA-256 of `codeVerifier` in hexadecimal. */
  codeChallenge: z.string().regex(/^[\da-f]{64}$/),
  platform: deviceSchema.shape.platform,
  /** Makes the provider prompt for an account although it has a session. */
  choosesAccount: z.boolean().default(false),
});

export const ssoProofSchema = z.object({ code: idSchema, codeVerifier: z.string().min(43).max(128) });

export type SsoStart = z.output<typeof ssoStartSchema>;
export type SsoProof = z.output<typeof ssoProofSchema>;

export function getSsoReturnUrl(platform: SsoStart['platform'], webUrl: string): string {
  return platform === 'web' ? new URL(`/${SSO_RETURN_PATH}`, webUrl).href : PHONE_SSO_RETURN_URL;
}
