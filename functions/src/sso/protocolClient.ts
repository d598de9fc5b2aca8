// ─── protocolClient ──────────────────────────────────────────────────────────
// The types and helpers that the OIDC and SAML clients share.

import { emailSchema } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import { isEmailInDomain } from '@domain/sso/ssoConnection';
import type { Dependencies } from '../common/dependencies';

export interface AuthorizationOptions {
  /** With a session at the provider: `reuse` it, let the person `choose` an account, or prove a `fresh` login. */
  loginMode: 'reuse' | 'choose' | 'fresh';
  requestsRefreshToken: boolean;
}

/** The values that bind a provider's response to one request. */
export interface AuthorizationRequest extends AuthorizationOptions {
  state: string;
  /** The OIDC nonce, and the id of the SAML request. */
  nonce: string;
  /** For PKCE between the functions and an OIDC provider. */
  providerCodeVerifier: string;
}

/** A claim or attribute that can hold the person's address. A username is never verified. */
export interface EmailCandidate {
  value: unknown;
  isVerified: boolean;
}

/** The user's claims from a provider's verified response. */
export interface SsoAssertion {
  issuer: string;
  subject: string;
  /** Null unless the response has an address in the connection's domain. */
  email: string | null;
  isEmailVerified: boolean;
  displayName: string | null;
  refreshToken: string | null;
  /** Epoch milliseconds. Present if the provider limits the session. */
  sessionEndTime?: number;
}

export interface ProtocolClient {
  buildAuthorizationUrl: (request: AuthorizationRequest) => Promise<string>;
  /** Rejects unless `parameters` are the provider's valid response to `request`. */
  verifyResponse: (request: AuthorizationRequest, parameters: URLSearchParams) => Promise<SsoAssertion>;
  /** Resolves to the token for the next call, or to null if the provider has revoked `refreshToken`. OIDC only. */
  redeemRefreshToken?: (refreshToken: string) => Promise<string | null>;
}

export const CLOCK_TOLERANCE_SECONDS = 60;

/** A provider's URL needs HTTPS, or else the scheme of the callback URL itself. */
export function assertProviderUrl({ getSsoSettings }: Dependencies, url: string): void {
  const { protocol } = new URL(url);
  if (protocol !== 'https:' && protocol !== new URL(getSsoSettings().SSO_CALLBACK_URL).protocol) {
    throw new Error(`The protocol of a provider URL is ${protocol}, expected https:`);
  }
}

/** The first of `candidates` that is an address in `domain`. */
export function selectDomainEmail(
  candidates: EmailCandidate[],
  domain: string,
): Pick<SsoAssertion, 'email' | 'isEmailVerified'> {
  for (const { value, isVerified } of candidates) {
    const email = emailSchema.safeParse(value).data;
    if (email !== undefined && isEmailInDomain(email, domain)) return { email, isEmailVerified: isVerified };
  }
  return { email: null, isEmailVerified: false };
}

export function createOutsideDomainError(domain: string): DomainError {
  return new DomainError('sso-email-outside-domain', `The asserted account is not in domain ${domain}`, { domain });
}
