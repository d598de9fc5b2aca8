// ─── oidcProfiles ────────────────────────────────────────────────────────────
// The request parameters and identity claims of standard OpenID Connect, and where Google and Microsoft Entra differ.

import type { ServerMetadata } from 'openid-client';
import type { AuthorizationOptions, EmailCandidate } from './protocolClient';

type Claims = Record<string, unknown>;

export interface OidcProfile {
  getRequestParameters: (options: AuthorizationOptions, domain: string) => Record<string, string>;
  /** The check of the `auth_time` of a `fresh` login. */
  authTimePolicy: 'required' | 'optional' | 'ignored';
  /** Whether the UserInfo endpoint can have email claims that the ID token lacks. */
  usesUserInfo: boolean;
  /** False for an account that the issuer signs for, but that the owner of `domain` does not manage. */
  isManagedAccount: (claims: Claims, domain: string) => boolean;
  listEmailCandidates: (claims: Claims) => EmailCandidate[];
}

export const MAX_FRESH_LOGIN_AGE_SECONDS = 300;

const BASE_SCOPE = 'openid email profile';
const GOOGLE_ISSUER = 'https://accounts.google.com';
const ENTRA_HOSTNAMES = [
  'login.microsoftonline.com',
  'login.microsoftonline.us',
  'login.partner.microsoftonline.cn',
  'login.windows.net',
  'sts.windows.net',
];
/** The placeholder of `/common` and `/organizations`, and the tenant of all personal Microsoft accounts. */
const SHARED_TENANT_PATTERN = /\{tenantid\}|9188040d-6c67-4c5b-b112-36a304b66dad/i;

/** Some providers send a boolean claim as a string. */
function isClaimTrue(value: unknown): boolean {
  return value === true || value === 'true' || value === '1';
}

function listAddressClaims(claims: Claims, verificationClaim: string): EmailCandidate[] {
  return [
    { value: claims.email, isVerified: isClaimTrue(claims[verificationClaim]) },
    { value: claims.preferred_username, isVerified: false },
    { value: claims.upn, isVerified: false },
  ];
}

function createStandardProfile(server: ServerMetadata): OidcProfile {
  const supportsOfflineAccess = server.scopes_supported?.includes('offline_access') === true;
  return {
    getRequestParameters: ({ loginMode, requestsRefreshToken }) => ({
      scope: requestsRefreshToken && supportsOfflineAccess ? `${BASE_SCOPE} offline_access` : BASE_SCOPE,
      // Many providers reject or ignore `select_account`.
      ...(loginMode !== 'reuse' && { prompt: 'login' }),
      ...(loginMode === 'fresh' && { max_age: String(MAX_FRESH_LOGIN_AGE_SECONDS) }),
    }),
    authTimePolicy: server.claims_supported?.includes('auth_time') === false ? 'optional' : 'required',
    usesUserInfo: server.userinfo_endpoint !== undefined,
    isManagedAccount: () => true,
    listEmailCandidates: (claims) => listAddressClaims(claims, 'email_verified'),
  };
}

/** Google cannot force a login, and issues a refresh token only after its consent screen. */
function createGoogleProfile(standard: OidcProfile): OidcProfile {
  return {
    ...standard,
    getRequestParameters: ({ requestsRefreshToken }, domain) => ({
      scope: BASE_SCOPE,
      hd: domain,
      prompt: 'select_account consent',
      access_type: requestsRefreshToken ? 'offline' : 'online',
    }),
    authTimePolicy: 'ignored',
    // Anyone can register a personal Google account under a work address. Such an account has no `hd`.
    isManagedAccount: ({ hd }, domain) => hd === domain,
  };
}

function createEntraProfile(standard: OidcProfile): OidcProfile {
  const isGuest = ({ acct, idp, tid }: Claims): boolean =>
    acct === 1 || (typeof idp === 'string' && !idp.includes(String(tid)));
  return {
    ...standard,
    getRequestParameters: (options, domain) => ({
      ...standard.getRequestParameters(options, domain),
      ...(options.loginMode === 'choose' && { prompt: 'select_account' }),
    }),
    // `auth_time` and `xms_edov` are optional claims of an app registration.
    authTimePolicy: 'optional',
    usesUserInfo: false,
    // A guest's addresses come from another directory.
    listEmailCandidates: (claims) => (isGuest(claims) ? [] : listAddressClaims(claims, 'xms_edov')),
  };
}

export function getOidcProfile(server: ServerMetadata): OidcProfile {
  const standard = createStandardProfile(server);
  if (server.issuer === GOOGLE_ISSUER) return createGoogleProfile(standard);
  return ENTRA_HOSTNAMES.includes(new URL(server.issuer).hostname) ? createEntraProfile(standard) : standard;
}

/** Whether `issuer` signs for accounts of any organization. */
export function isMultiTenantIssuer(issuer: string): boolean {
  return SHARED_TENANT_PATTERN.test(issuer);
}

/** Entra resolves a domain in the tenant segment to the one tenant that has verified that domain. */
export function getTenantMetadataUrl(metadataUrl: URL, domain: string): URL {
  const version = metadataUrl.pathname.includes('/v2.0') ? '/v2.0' : '';
  return new URL(`/${domain}${version}/.well-known/openid-configuration${metadataUrl.search}`, metadataUrl);
}
