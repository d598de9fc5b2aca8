// ─── oidcClient ──────────────────────────────────────────────────────────────
// The OpenID Connect authorization code flow with PKCE, a nonce and a verified ID token signature.

import type { ClientAuth, Configuration } from 'openid-client';
import { emailSchema } from '@domain/auth/user';
import type { Dependencies } from '../common/dependencies';
import type { OutboundRequest } from '../common/outboundHttp';
import { decryptSecret } from '../common/secretEncryption';
import { getCallbackUrl, type SsoConnection } from './connectionStore';
import { assertProviderUrl, CLOCK_TOLERANCE_SECONDS, type ProtocolClient } from './protocolClient';

const MAX_FORCED_LOGIN_AGE_SECONDS = 300;

async function discoverProvider(dependencies: Dependencies, connection: SsoConnection): Promise<Configuration> {
  const openid = await import('openid-client');
  const { workspaceId, clientId, encryptedClientSecret } = connection;
  const metadataUrl = new URL(connection.metadataUrl);
  const clientSecret = decryptSecret(dependencies, workspaceId, encryptedClientSecret ?? '');
  // Basic authentication is the protocol's default, but providers disagree on its encoding.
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

export async function createOidcClient(dependencies: Dependencies, connection: SsoConnection): Promise<ProtocolClient> {
  const openid = await import('openid-client');
  const callbackUrl = getCallbackUrl(dependencies, connection.workspaceId);
  const configuration = await discoverProvider(dependencies, connection);
  return {
    buildAuthorizationUrl: async ({ state, nonce, providerCodeVerifier, isLoginForced }) =>
      openid.buildAuthorizationUrl(configuration, {
        redirect_uri: callbackUrl,
        scope: 'openid email profile',
        state,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(providerCodeVerifier),
        code_challenge_method: 'S256',
        ...(isLoginForced && { prompt: 'login', max_age: String(MAX_FORCED_LOGIN_AGE_SECONDS) }),
      }).href,

    verifyResponse: async ({ state, nonce, providerCodeVerifier, isLoginForced }, parameters) => {
      const responseUrl = new URL(`${callbackUrl}?${parameters.toString()}`);
      const tokens = await openid.authorizationCodeGrant(configuration, responseUrl, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: providerCodeVerifier,
        maxAge: isLoginForced ? MAX_FORCED_LOGIN_AGE_SECONDS : undefined,
      });
      const claims = tokens.claims();
      if (!claims) throw new Error('The token response has no id_token');
      const profile =
        claims.email === undefined && configuration.serverMetadata().userinfo_endpoint
          ? await openid.fetchUserInfo(configuration, tokens.access_token, claims.sub)
          : claims;
      // Some providers omit `email_verified`, and some send it as a string.
      const isEmailUnverified = profile.email_verified === false || profile.email_verified === 'false';
      return {
        issuer: claims.iss,
        subject: claims.sub,
        email: isEmailUnverified ? null : (emailSchema.safeParse(profile.email).data ?? null),
        displayName: typeof profile.name === 'string' ? profile.name : null,
      };
    },
  };
}
