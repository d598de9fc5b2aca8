// ─── identityProvider ────────────────────────────────────────────────────────
// A real OpenID Connect provider for a local stack. Any email signs in with TEST_PASSWORD.

import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { startCase } from 'es-toolkit';
import type { Configuration, default as OidcProvider } from 'oidc-provider';
import { TEST_PASSWORD } from '../testLogins';
import { createProviderAdapter } from './providerAdapter';
import { getLocalIssuer, getLocalSsoSettings, LOCAL_OIDC_CLIENT } from './ssoSettings';

const LIFETIME_SECONDS = 30 * 24 * 3600;
const EXPIRING_MODELS = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'RefreshToken', 'Session'];

/** The library's own pages load a font from the internet. */
function renderLoginPage(isRetry: boolean): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Test identity provider</title>
<style>
  body { max-width: 20rem; margin: 3rem auto; padding: 0 1rem; font: 1rem system-ui; }
  input, button { display: block; box-sizing: border-box; width: 100%; margin: .25rem 0 1rem; padding: .7rem; font: inherit; }
</style>
<h1>Test identity provider</h1>
${isRetry ? '<p role="alert">The password is incorrect.</p>' : ''}
<form method="post">
  <label>Email <input name="email" type="email" required autofocus></label>
  <label>Password <input name="password" type="password" required></label>
  <button>Sign in</button>
</form>`;
}

async function handleLogin(provider: OidcProvider, request: IncomingMessage, response: ServerResponse): Promise<void> {
  const form = new URLSearchParams(await text(request));
  const accountId = form.get('email')?.toLowerCase();
  if (!accountId || form.get('password') !== TEST_PASSWORD) {
    response.setHeader('Content-Type', 'text/html; charset=utf-8').end(renderLoginPage(request.method === 'POST'));
    return;
  }
  const grant = new provider.Grant({ accountId, clientId: LOCAL_OIDC_CLIENT.clientId });
  grant.addOIDCScope('openid email profile');
  const consent = { grantId: await grant.save() };
  await provider.interactionFinished(request, response, { login: { accountId }, consent });
}

function createConfiguration(): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    adapter: createProviderAdapter,
    clients: [
      {
        client_id: LOCAL_OIDC_CLIENT.clientId,
        client_secret: LOCAL_OIDC_CLIENT.clientSecret,
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: [getLocalSsoSettings().SSO_CALLBACK_URL],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    cookies: { keys: [randomUUID()] },
    expiresWithSession: () => false,
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: true, name: startCase(email.replace(/@.*/, '')) }),
    }),
    issueRefreshToken: () => true,
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    renderError: (context, details) => {
      context.body = details;
    },
    ttl: Object.fromEntries(EXPIRING_MODELS.map((model) => [model, LIFETIME_SECONDS])),
  };
}

export async function createIdentityProvider(): Promise<RequestListener> {
  const { default: Provider } = await import('oidc-provider');
  const provider = new Provider(getLocalIssuer(), createConfiguration());
  // The library's recipe for wildcard redirect URIs: one client serves the callback URL of every workspace.
  provider.Client.prototype.redirectUriAllowed = (uri) => uri.startsWith(`${getLocalSsoSettings().SSO_CALLBACK_URL}/`);
  const handleProtocolRequest = provider.callback();
  return (request, response) => {
    // As hosted providers do. It disconnects a popup from the window that opened it.
    response.setHeader('Cross-Origin-Opener-Policy', 'same-origin');
    const completion = request.url?.startsWith('/interaction/')
      ? handleLogin(provider, request, response)
      : handleProtocolRequest(request, response);
    completion.catch((error: unknown) => response.writeHead(400, { 'Content-Type': 'text/plain' }).end(String(error)));
  };
}
