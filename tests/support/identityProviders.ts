// ─── identityProviders ───────────────────────────────────────────────────────
// In-process OIDC and SAML providers that sign whatever a test specifies. SAML messages come from samlify.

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

/** An OutboundFetch that opens no socket. The authorization code is the ID token itself. */
export async function fetchFromProvider(url, { body, headers } = {}) {
  const { publicJwk, samlProvider } = await signers.published;
  const issuer = PROVIDER_URLS.oidc;
  const routes = {
    '/.well-known/openid-configuration': () =>
      Response.json({
        issuer,
        authorization_endpoint: `${issuer}/auth`,
        token_endpoint: `${issuer}/token`,
        jwks_uri: `${issuer}/jwks`,
      }),
    '/jwks': () => Response.json({ keys: [publicJwk] }),
    '/token': () =>
      headers.authorization === `Basic ${btoa(`${OIDC_CLIENT.clientId}:${OIDC_CLIENT.clientSecret}`)}`
        ? Response.json({ token_type: 'bearer', access_token: 'unused', id_token: body.get('code') })
        : Response.json({ error: 'invalid_client' }, { status: 400 }),
    '/saml': () => new Response(samlProvider.getMetadata()),
  };
  const response = routes[new URL(url).pathname]?.() ?? new Response(null, { status: 404 });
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
  /** SAML only. */
  signedElement?: 'assertion' | 'response' | 'none';
}

function replaceEmail(encoded, encoding, { email, modifiedEmail = email }: ResponseOptions) {
  return Buffer.from(Buffer.from(encoded, encoding).toString().replaceAll(email, modifiedEmail));
}

async function createOidcResponse(request: URLSearchParams, options: ResponseOptions) {
  const token = await new SignJWT({
    iss: options.issuer ?? PROVIDER_URLS.oidc,
    aud: options.audience ?? OIDC_CLIENT.clientId,
    sub: options.subject,
    nonce: options.requestId ?? request.get('nonce'),
    email: options.email,
    email_verified: options.isEmailVerified,
    auth_time: Math.floor(Date.now() / 1000),
    name: 'Noor Haddad',
  })
    .setProtectedHeader({ alg: 'RS256' })
    .setIssuedAt()
    .setExpirationTime(new Date(Date.now() + options.lifetimeMs))
    .sign((await signers[options.signer]).privateKey);
  const [header, payload, signature] = token.split('.');
  const code = [header, replaceEmail(payload, 'base64url', options).toString('base64url'), signature].join('.');
  return new URLSearchParams({ code, state: request.get('state') });
}

async function createSamlResponse(request: URLSearchParams, options: ResponseOptions) {
  const requestXml = inflateRawSync(Buffer.from(request.get('SAMLRequest'), 'base64')).toString();
  const callbackUrl = /AssertionConsumerServiceURL="(.+?)"/.exec(requestXml)[1];
  const issueTime = new Date(Date.now() + options.lifetimeMs - 5 * MINUTE_MS).toISOString();
  const expiryTime = new Date(Date.now() + options.lifetimeMs).toISOString();
  const attributes = Object.entries({ email: options.email, firstName: 'Noor', lastName: 'Haddad' }).map(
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
    NameIDFormat: NAME_FORMATS.persistent,
    NameID: options.subject,
    AuthnStatement: '',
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
