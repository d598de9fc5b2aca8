// ─── samlClient ──────────────────────────────────────────────────────────────
// SAML 2.0 sign-in that the app starts. The response or its assertion must be signed.

import type { Profile, SAML as ServiceProvider } from '@node-saml/node-saml';
import { z } from 'zod';
import { SECOND_MS } from '@domain/common/durations';
import type { Dependencies } from '../common/dependencies';
import { getCallbackUrl, type SsoConnection } from './connectionStore';
import {
  assertProviderUrl,
  CLOCK_TOLERANCE_SECONDS,
  selectDomainEmail,
  type AuthorizationRequest,
  type ProtocolClient,
  type SsoAssertion,
} from './protocolClient';
import { parseSamlMetadata } from './samlMetadata';

const TRANSIENT_NAME_FORMAT = 'urn:oasis:names:tc:SAML:2.0:nameid-format:transient';
const EMAIL_NAME_FORMAT = 'urn:oasis:names:tc:SAML:1.1:nameid-format:emailAddress';
const CLAIMS_NAMESPACE = 'http://schemas.xmlsoap.org/ws/2005/05/identity/claims';
const ATTRIBUTE_NAMES = {
  email: [
    'email',
    'mail',
    'User.email',
    `${CLAIMS_NAMESPACE}/emailaddress`,
    'urn:oid:0.9.2342.19200300.100.1.3',
    'urn:oid:1.2.840.113549.1.9.1',
  ],
  username: [`${CLAIMS_NAMESPACE}/upn`, `${CLAIMS_NAMESPACE}/name`],
  displayName: [
    'displayName',
    'name',
    'http://schemas.microsoft.com/identity/claims/displayname',
    'urn:oid:2.16.840.1.113730.3.1.241',
  ],
  givenName: ['firstName', 'givenName', `${CLAIMS_NAMESPACE}/givenname`, 'urn:oid:2.5.4.42'],
  surname: ['lastName', 'surname', `${CLAIMS_NAMESPACE}/surname`, 'urn:oid:2.5.4.4'],
};

const sessionLimitSchema = z.object({
  Assertion: z.object({
    AuthnStatement: z.tuple([z.object({ $: z.object({ SessionNotOnOrAfter: z.coerce.date() }) })], z.unknown()),
  }),
});

function readAssertion(profile: Profile, domain: string): SsoAssertion {
  const listValues = (attribute: keyof typeof ATTRIBUTE_NAMES): string[] =>
    ATTRIBUTE_NAMES[attribute].flatMap((name) => profile[name]).filter((value) => typeof value === 'string');
  const readAttribute = (attribute: keyof typeof ATTRIBUTE_NAMES): string => listValues(attribute)[0] ?? '';
  // SAML has no verification flag, so a value that the provider labels as an email counts as verified.
  const { email, isEmailVerified } = selectDomainEmail(
    [
      ...listValues('email').map((value) => ({ value, isVerified: true })),
      { value: profile.nameID, isVerified: profile.nameIDFormat === EMAIL_NAME_FORMAT },
      ...listValues('username').map((value) => ({ value, isVerified: false })),
    ],
    domain,
  );
  const subject = profile.nameIDFormat === TRANSIENT_NAME_FORMAT ? email : profile.nameID;
  if (!subject) throw new Error('The assertion has neither a stable NameID nor an email attribute');
  const [statement] = sessionLimitSchema.safeParse(profile.getAssertion?.()).data?.Assertion.AuthnStatement ?? [];
  return {
    ...(statement && { sessionEndTime: statement.$.SessionNotOnOrAfter.getTime() }),
    issuer: profile.issuer,
    subject,
    email,
    isEmailVerified,
    refreshToken: null,
    displayName: readAttribute('displayName') || `${readAttribute('givenName')} ${readAttribute('surname')}`,
  };
}

async function fetchMetadata(dependencies: Dependencies, metadataUrl: string): Promise<string> {
  assertProviderUrl(dependencies, metadataUrl);
  const response = await dependencies.fetchOutbound(metadataUrl);
  if (!response.ok) throw new Error(`The response status is ${response.status}, expected 200`);
  assertProviderUrl(dependencies, response.url);
  return response.text();
}

export async function createSamlClient(dependencies: Dependencies, connection: SsoConnection): Promise<ProtocolClient> {
  const { SAML, ValidateInResponseTo } = await import('@node-saml/node-saml');
  const callbackUrl = getCallbackUrl(dependencies, connection.workspaceId);
  const xml = connection.metadataFile?.xml ?? (await fetchMetadata(dependencies, connection.metadataUrl));
  const { entityId, signInUrl, certificates } = await parseSamlMetadata(xml);
  assertProviderUrl(dependencies, signInUrl);

  const createServiceProvider = ({ nonce, loginMode }: AuthorizationRequest): ServiceProvider => {
    // An XML id cannot start with a digit.
    const requestId = `_${nonce}`;
    const getRequestTime = (key: string): Promise<string | null> =>
      Promise.resolve(key === requestId ? new Date().toISOString() : null);
    return new SAML({
      callbackUrl,
      issuer: callbackUrl,
      audience: callbackUrl,
      entryPoint: signInUrl,
      idpIssuer: entityId,
      idpCert: certificates,
      // With both false, node-saml still requires a valid signature on one of the two.
      wantAuthnResponseSigned: false,
      wantAssertionsSigned: false,
      acceptedClockSkewMs: CLOCK_TOLERANCE_SECONDS * SECOND_MS,
      identifierFormat: null,
      disableRequestedAuthnContext: true,
      forceAuthn: loginMode !== 'reuse',
      generateUniqueId: () => requestId,
      validateInResponseTo: ValidateInResponseTo.always,
      // A signed InResponseTo must be `requestId`, and the attempt's document enforces its expiry and single use.
      rejectReplayedAssertions: false,
      cacheProvider: {
        saveAsync: (_key, value) => Promise.resolve({ value, createdAt: Date.now() }),
        getAsync: getRequestTime,
        consumeAsync: getRequestTime,
        removeAsync: (key) => Promise.resolve(key),
      },
    });
  };

  return {
    buildAuthorizationUrl: (request) => createServiceProvider(request).getAuthorizeUrlAsync(request.state, {}),
    verifyResponse: async (request, parameters) => {
      const { profile } = await createServiceProvider(request).validatePostResponseAsync({
        SAMLResponse: parameters.get('SAMLResponse') ?? '',
      });
      if (!profile) throw new Error('SAMLResponse has no assertion');
      return readAssertion(profile, connection.domain);
    },
  };
}
