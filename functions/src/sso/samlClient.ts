// ─── samlClient ──────────────────────────────────────────────────────────────
// SAML 2.0 sign-in that the app starts. The response or its assertion must be signed.

import type { Profile, SAML as ServiceProvider } from '@node-saml/node-saml';
import { emailSchema } from '@domain/auth/user';
import { SECOND_MS } from '@domain/common/durations';
import type { Dependencies } from '../common/dependencies';
import { getCallbackUrl, type SsoConnection } from './connectionStore';
import {
  assertProviderUrl,
  CLOCK_TOLERANCE_SECONDS,
  type AuthorizationRequest,
  type ProtocolClient,
  type SsoAssertion,
} from './protocolClient';
import { parseSamlMetadata } from './samlMetadata';

const TRANSIENT_NAME_FORMAT = 'urn:oasis:names:tc:SAML:2.0:nameid-format:transient';
const CLAIMS_NAMESPACE = 'http://schemas.xmlsoap.org/ws/2005/05/identity/claims';
const ATTRIBUTE_NAMES = {
  email: ['email', `${CLAIMS_NAMESPACE}/emailaddress`, 'nameID'],
  displayName: [
    'displayName',
    'name',
    'http://schemas.microsoft.com/identity/claims/displayname',
    'urn:oid:2.16.840.1.113730.3.1.241',
  ],
  givenName: ['firstName', 'givenName', `${CLAIMS_NAMESPACE}/givenname`, 'urn:oid:2.5.4.42'],
  surname: ['lastName', 'surname', `${CLAIMS_NAMESPACE}/surname`, 'urn:oid:2.5.4.4'],
};

function readAssertion(profile: Profile): SsoAssertion {
  const readAttribute = (attribute: keyof typeof ATTRIBUTE_NAMES): string =>
    ATTRIBUTE_NAMES[attribute].map((name) => profile[name]).find((value) => typeof value === 'string') ?? '';
  const email = emailSchema.safeParse(readAttribute('email')).data ?? null;
  const subject = profile.nameIDFormat === TRANSIENT_NAME_FORMAT ? email : profile.nameID;
  if (!subject) throw new Error('The assertion has neither a stable NameID nor an email attribute');
  return {
    issuer: profile.issuer,
    subject,
    email,
    displayName: readAttribute('displayName') || `${readAttribute('givenName')} ${readAttribute('surname')}`,
  };
}

export async function createSamlClient(dependencies: Dependencies, connection: SsoConnection): Promise<ProtocolClient> {
  const { SAML, ValidateInResponseTo } = await import('@node-saml/node-saml');
  const callbackUrl = getCallbackUrl(dependencies, connection.workspaceId);
  assertProviderUrl(dependencies, connection.metadataUrl);
  const response = await dependencies.fetchOutbound(connection.metadataUrl);
  if (!response.ok) throw new Error(`The response status is ${response.status}, expected 200`);
  assertProviderUrl(dependencies, response.url);
  const { entityId, signInUrl, certificates } = await parseSamlMetadata(await response.text());
  assertProviderUrl(dependencies, signInUrl);

  const createServiceProvider = ({ nonce, isLoginForced }: AuthorizationRequest): ServiceProvider => {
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
      forceAuthn: isLoginForced,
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
      return readAssertion(profile);
    },
  };
}
