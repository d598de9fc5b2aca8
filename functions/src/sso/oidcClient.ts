// ─── oidcClient ──────────────────────────────────────────────────────────────
// The OpenID Connect authorization code flow with PKCE, a nonce and a verified ID token signature.

import type { ClientAuth, Configuration, IDToken, TokenEndpointResponse } from 'openid-client';
import { DAY_MS, SECOND_MS } from '@domain/common/durations';
import type { Dependencies } from '../common/dependencies';
import type { OutboundRequest } from '../common/outboundHttp';
import { decryptSecret } from '../common/secretEncryption';
import { getCallbackUrl, type SsoConnection } from './connectionStore';
import {
  getOidcProfile,
  getTenantMetadataUrl,
  isMultiTenantIssuer,
  MAX_FRESH_LOGIN_AGE_SECONDS,
  type OidcProfile,
} from './oidcProfiles';
import {
  assertProviderUrl,
  CLOCK_TOLERANCE_SECONDS,
  createOutsideDomainError,
  selectDomainEmail,
  type ProtocolClient,
} from './protocolClient';

async function discoverProvider(
  dependencies: Dependencies,
  { workspaceId, clientId, encryptedClientSecret }: SsoConnection,
  metadataUrl: URL,
): Promise<Configuration> {
  const openid = await import('openid-client');
  const clientSecret = decryptSecret(dependencies, workspaceId, encryptedClientSecret ?? '');
  // Basic authentication is the protocol's default, but providers differ in its encoding.
  const authenticateClient: ClientAuth = (server, ...request) => {
    const supportsPost = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    return (supportsPost ? openid.ClientSecretPost : openid.ClientSecretBasic)(clientSecret)(server, ...request);
  };
  return openid.discovery(
    metadataUrl,
    clientId,
    { [openid.clockTolerance]: CLOCK_TOLERANCE_SECONDS },
    authenticateClient,
    {
      [openid.customFetch]: (url, { method, headers, body, redirect }) => {
        assertProviderUrl(dependencies, url);
        return dependencies.fetchOutbound(url, { method, headers, redirect, body: body as OutboundRequest['body'] });
      },
      execute: [
        openid.enableNonRepudiationChecks,
        ...(metadataUrl.protocol === 'http:' ? [openid.allowInsecureRequests] : []),
      ],
    },
  );
}

/** Replaces a multi-tenant issuer by that of the tenant that owns the connection's domain. */
async function discoverTenant(dependencies: Dependencies, connection: SsoConnection): Promise<Configuration> {
  const metadataUrl = new URL(connection.metadataUrl);
  for (const url of [metadataUrl, getTenantMetadataUrl(metadataUrl, connection.domain)]) {
    const configuration = await discoverProvider(dependencies, connection, url);
    if (!isMultiTenantIssuer(configuration.serverMetadata().issuer)) return configuration;
  }
  throw new Error(`metadataUrl has no single-tenant issuer for domain ${connection.domain}`);
}

function assertFreshLogin({ auth_time: authTime, iat }: IDToken, { authTimePolicy }: OidcProfile): void {
  if (authTimePolicy === 'ignored' || (authTimePolicy === 'optional' && authTime === undefined)) return;
  if (iat - (authTime ?? 0) > MAX_FRESH_LOGIN_AGE_SECONDS) {
    throw new Error(`auth_time is ${authTime}, expected at most ${MAX_FRESH_LOGIN_AGE_SECONDS} s before iat ${iat}`);
  }
}

/**
 * Without offline access, Keycloak's refresh token expires after minutes, which is indistinguishable from a revocation.
 */
function getDurableRefreshToken(tokens: TokenEndpointResponse): string | null {
  const lifetimeMs = Number(tokens.refresh_expires_in ?? 0) * SECOND_MS;
  return lifetimeMs === 0 || lifetimeMs >= DAY_MS ? (tokens.refresh_token ?? null) : null;
}

export async function createOidcClient(dependencies: Dependencies, connection: SsoConnection): Promise<ProtocolClient> {
  const openid = await import('openid-client');
  const { workspaceId, domain } = connection;
  const callbackUrl = getCallbackUrl(dependencies, workspaceId);
  const configuration = await discoverTenant(dependencies, connection);
  const profile = getOidcProfile(configuration.serverMetadata());
  return {
    buildAuthorizationUrl: async ({ state, nonce, providerCodeVerifier, ...options }) =>
      openid.buildAuthorizationUrl(configuration, {
        ...profile.getRequestParameters(options, domain),
        redirect_uri: callbackUrl,
        state,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(providerCodeVerifier),
        code_challenge_method: 'S256',
      }).href,

    verifyResponse: async ({ state, nonce, providerCodeVerifier, loginMode }, parameters) => {
      const responseUrl = new URL(`${callbackUrl}?${parameters.toString()}`);
      const tokens = await openid.authorizationCodeGrant(configuration, responseUrl, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: providerCodeVerifier,
      });
      const idToken = tokens.claims();
      if (!idToken) throw new Error('The token response has no id_token');
      if (!profile.isManagedAccount(idToken, domain)) throw createOutsideDomainError(domain);
      if (loginMode === 'fresh') assertFreshLogin(idToken, profile);
      const claims =
        profile.usesUserInfo && (idToken.email === undefined || idToken.email_verified === undefined)
          ? { ...idToken, ...(await openid.fetchUserInfo(configuration, tokens.access_token, idToken.sub)) }
          : idToken;
      return {
        ...selectDomainEmail(profile.listEmailCandidates(claims), domain),
        issuer: idToken.iss,
        subject: idToken.sub,
        displayName: typeof claims.name === 'string' ? claims.name : null,
        refreshToken: getDurableRefreshToken(tokens),
      };
    },

    redeemRefreshToken: (refreshToken) =>
      openid.refreshTokenGrant(configuration, refreshToken).then(
        (tokens) => tokens.refresh_token ?? refreshToken,
        (error: unknown) => {
          if (error instanceof openid.ResponseBodyError && error.error === 'invalid_grant') return null;
          throw error;
        },
      ),
  };
}
