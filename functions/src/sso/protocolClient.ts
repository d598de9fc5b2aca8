// ─── protocolClient ──────────────────────────────────────────────────────────
// What the OIDC and SAML clients have in common.

import type { Dependencies } from '../common/dependencies';

/** The values that tie a provider's response to one request. */
export interface AuthorizationRequest {
  state: string;
  /** The OIDC nonce, and the id of the SAML request. */
  nonce: string;
  /** For PKCE between the functions and an OIDC provider. */
  providerCodeVerifier: string;
  /** Whether the provider must ask for credentials although it has a session. */
  isLoginForced: boolean;
}

/** What a provider's verified response says about the person. */
export interface SsoAssertion {
  issuer: string;
  subject: string;
  email: string | null;
  displayName: string | null;
}

export interface ProtocolClient {
  buildAuthorizationUrl: (request: AuthorizationRequest) => Promise<string>;
  /** Rejects unless `parameters` are the provider's valid response to `request`. */
  verifyResponse: (request: AuthorizationRequest, parameters: URLSearchParams) => Promise<SsoAssertion>;
}

export const CLOCK_TOLERANCE_SECONDS = 60;

/** A provider's URL needs HTTPS, or else the scheme of the callback URL itself. */
export function assertProviderUrl({ getSsoSettings }: Dependencies, url: string): void {
  const { protocol } = new URL(url);
  if (protocol !== 'https:' && protocol !== new URL(getSsoSettings().SSO_CALLBACK_URL).protocol) {
    throw new Error(`The protocol of a provider URL is ${protocol}, expected https:`);
  }
}
