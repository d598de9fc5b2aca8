// ─── identityProviders ───────────────────────────────────────────────────────
// In-process OIDC and SAML providers that sign any claims that a test specifies. SAML messages come from samlify.

import { KeyObject, randomUUID, webcrypto } from 'node:crypto';
import { inflateRawSync } from 'node:zlib';
import { X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';
import { Constants, IdentityProvider, ServiceProvider } from 'samlify';
import { MINUTE_MS } from '@domain/common/durations';

export const PROVIDER_URLS = { oidc: 'https://provider.test', saml: 'https://provider.test/saml' };
export const OIDC_CLIENT = { clientId: 'halyard', clientSecret: 'clientsecret' };

const ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  publicExponent: new Uint8Array([1, 0, 1]),
  modulusLength: 2048,
};
const { binding: BINDINGS, format: NAME_FORMATS } = Constants.namespace;

async function createSigner() {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned(
    { name: 'CN=provider.test', keys, signingAlgorithm: ALGORITHM },
    webcrypto,
  );
  const privateKey = KeyObject.from(keys.privateKey);
  const endpoints = [{ Binding: BINDINGS.redirect, Location: `${PROVIDER_URLS.saml}/login` }];
  const samlProvider = IdentityProvider({
    entityID: PROVIDER_URLS.saml,
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    signingCert: certificate.toString('pem'),
    singleSignOnService: endpoints,
    singleLogoutService: endpoints,
  });
  return { privateKey, publicJwk: KeyObject.from(keys.publicKey).export({ format: 'jwk' }), samlProvider };
}

const signers = { published: createSigner(), unpublished: createSigner() };

export const GOOGLE_ISSUER = 'https://accounts.google.com';
export const OKTA_ISSUER = 'https://company.okta.test';
export const ENTRA_ORIGIN = 'https://login.microsoftonline.com';

/** The token endpoint's handling of refresh tokens. Each works once, and names its subject. */
export const refreshTokenState = {
  validTokens: new Set(),
  disabledSubjects: new Set(),
  requestedTokens: [],
  isUnavailable: false,
};

function issueRefreshToken(subject) {
  const token = `${subject} ${randomUUID()}`;
  refreshTokenState.validTokens.add(token);
  return token;
}

function redeemRefreshToken(token) {
  const { validTokens, disabledSubjects, requestedTokens, isUnavailable } = refreshTokenState;
  requestedTokens.push(token);
  if (isUnavailable) return new Response(null, { status: 503 });
  const [subject] = token.split(' ');
  return validTokens.delete(token) && !disabledSubjects.has(subject)
    ? Response.json({ token_type: 'bearer', access_token: 'unused', refresh_token: issueRefreshToken(subject) })
    : Response.json({ error: 'invalid_grant' }, { status: 400 });
}

function handleTokenRequest(body, headers) {
  if (headers.authorization !== `Basic ${btoa(`${OIDC_CLIENT.clientId}:${OIDC_CLIENT.clientSecret}`)}`) {
    return Response.json({ error: 'invalid_client' }, { status: 400 });
  }
  if (body.has('refresh_token')) return redeemRefreshToken(body.get('refresh_token'));
  const tokenResponse = JSON.parse(body.get('code'));
  return Response.json(tokenResponse, { status: tokenResponse.error ? 400 : 200 });
}

export const getEntraTenantId = (domain) => `tenant-${domain}`;

function createDiscoveryDocument({ origin, pathname }) {
  const [, tenant] = pathname.split('/');
  const tenantId = ['common', 'organizations'].includes(tenant) ? '{tenantid}' : getEntraTenantId(tenant);
  return {
    issuer: origin === ENTRA_ORIGIN ? `${origin}/${tenantId}/v2.0` : origin,
    authorization_endpoint: `${origin}/auth`,
    token_endpoint: `${origin}/token`,
    jwks_uri: `${origin}/jwks`,
    scopes_supported: ['openid', 'email', 'profile', ...(origin === GOOGLE_ISSUER ? [] : ['offline_access'])],
    ...(origin === OKTA_ISSUER && { userinfo_endpoint: `${origin}/userinfo` }),
  };
}

/** An OutboundFetch that opens no socket. A code is the token response, and an access token the UserInfo response. */
export async function fetchFromProvider(url, { body, headers } = {}) {
  const { publicJwk, samlProvider } = await signers.published;
  const routes = {
    'openid-configuration': () => Response.json(createDiscoveryDocument(new URL(url))),
    jwks: () => Response.json({ keys: [publicJwk] }),
    token: () => handleTokenRequest(body, headers),
    userinfo: () => Response.json(JSON.parse(atob(headers.authorization.replace('Bearer ', '')))),
    saml: () => new Response(samlProvider.getMetadata()),
  };
  const response = routes[new URL(url).pathname.split('/').at(-1)]?.() ?? new Response(null, { status: 404 });
  return Object.defineProperty(response, 'url', { value: url });
}

interface ResponseOptions {
  email: string;
  subject?: string;
  issuer?: string;
  audience?: string;
  /** The OIDC nonce or the SAML InResponseTo. */
  requestId?: string;
  lifetimeMs?: number;
  signer?: keyof typeof signers;
  /** Replaces `email` after signing. */
  modifiedEmail?: string;
  /** OIDC only. */
  isEmailVerified?: boolean;
  claims?: object;
  userInfo?: object;
  hasRefreshToken?: boolean;
  tokenResponse?: object;
  /** SAML only. */
  signedElement?: 'assertion' | 'response' | 'none';
  attributes?: Record<string, string>;
  nameFormat?: keyof typeof NAME_FORMATS;
}

function replaceEmail(encodedText, encoding, { email, modifiedEmail = email }: ResponseOptions) {
  return Buffer.from(Buffer.from(encodedText, encoding).toString().replaceAll(email, modifiedEmail));
}

async function createOidcResponse(request: URLSearchParams, options: ResponseOptions) {
  const token = await new SignJWT({
    iss: options.issuer ?? PROVIDER_URLS.oidc,
    aud: options.audience ?? OIDC_CLIENT.clientId,
    sub: options.subject,
    nonce: options.requestId ?? request.get('nonce'),
    email: options.email,
    email_verified: options.isEmailVerified ?? true,
    auth_time: Math.floor(Date.now() / 1000),
    name: 'Noor Haddad',
    ...options.claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .setIssuedAt()
    .setExpirationTime(new Date(Date.now() + options.lifetimeMs))
    .sign((await signers[options.signer]).privateKey);
  const [header, payload, signature] = token.split('.');
  const idToken = [header, replaceEmail(payload, 'base64url', options).toString('base64url'), signature].join('.');
  const code = JSON.stringify({
    token_type: 'bearer',
    access_token: btoa(JSON.stringify({ sub: options.subject, ...options.userInfo })),
    id_token: idToken,
    ...(options.hasRefreshToken && { refresh_token: issueRefreshToken(options.subject) }),
    ...options.tokenResponse,
  });
  return new URLSearchParams({ code, state: request.get('state') });
}

async function createSamlResponse(request: URLSearchParams, options: ResponseOptions) {
  const requestXml = inflateRawSync(Buffer.from(request.get('SAMLRequest'), 'base64')).toString();
  const callbackUrl = /AssertionConsumerServiceURL="(.+?)"/.exec(requestXml)[1];
  const issueTime = new Date(Date.now() + options.lifetimeMs - 5 * MINUTE_MS).toISOString();
  const expiryTime = new Date(Date.now() + options.lifetimeMs).toISOString();
  const attributes = Object.entries(
    options.attributes ?? { email: options.email, firstName: 'Noor', lastName: 'Haddad' },
  ).map(
    ([name, value]) =>
      `<saml:Attribute Name="${name}"><saml:AttributeValue>${value}</saml:AttributeValue></saml:Attribute>`,
  );
  const values = {
    ID: `_${randomUUID()}`,
    AssertionID: `_${randomUUID()}`,
    Destination: callbackUrl,
    SubjectRecipient: callbackUrl,
    Audience: options.audience ?? callbackUrl,
    Issuer: options.issuer ?? PROVIDER_URLS.saml,
    InResponseTo: options.requestId ?? / ID="(.+?)"/.exec(requestXml)[1],
    StatusCode: Constants.StatusCode.Success,
    IssueInstant: issueTime,
    ConditionsNotBefore: issueTime,
    ConditionsNotOnOrAfter: expiryTime,
    SubjectConfirmationDataNotOnOrAfter: expiryTime,
    NameIDFormat: NAME_FORMATS[options.nameFormat ?? 'persistent'],
    NameID: options.subject,
    AuthnStatement: options.sessionEndTime
      ? `<saml:AuthnStatement AuthnInstant="${new Date().toISOString()}" SessionNotOnOrAfter="${new Date(options.sessionEndTime).toISOString()}"><saml:AuthnContext/></saml:AuthnStatement>`
      : '',
    AttributeStatement: `<saml:AttributeStatement>${attributes.join('')}</saml:AttributeStatement>`,
  };
  const serviceProvider = ServiceProvider({
    entityID: callbackUrl,
    wantAssertionsSigned: options.signedElement !== 'response',
    assertionConsumerService: [{ Binding: BINDINGS.post, Location: callbackUrl }],
  });
  const { samlProvider } = await signers[options.signer];
  const { context } = await samlProvider.createLoginResponse(serviceProvider, {}, 'post', {}, (template) => ({
    id: values.ID,
    context: template.replace(/\{(\w+)\}/g, (_match, name) => values[name]),
  }));
  const signedXml = replaceEmail(context, 'base64', options).toString();
  const xml = options.signedElement === 'none' ? signedXml.replace(/<ds:Signature.*<\/ds:Signature>/s, '') : signedXml;
  return new URLSearchParams({ SAMLResponse: btoa(xml), RelayState: request.get('RelayState') });
}

/** The parameters that the provider of `authorizationUrl` sends to the callback. */
export function createProviderResponse(authorizationUrl: string, options: ResponseOptions) {
  const request = new URL(authorizationUrl).searchParams;
  const createResponse = request.has('SAMLRequest') ? createSamlResponse : createOidcResponse;
  return createResponse(request, {
    subject: options.email,
    lifetimeMs: 5 * MINUTE_MS,
    signer: 'published',
    ...options,
  });
}
