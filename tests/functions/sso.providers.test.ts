import { getMembersPath } from '@domain/workspaces/workspace';
import { processSsoResponse } from '@functions/sso/ssoCallback';
import { fetchPasswordToken, getOutcome, readDocument } from '../support/functions';
import {
  createProviderResponse,
  ENTRA_ORIGIN,
  fetchFromProvider,
  getEntraTenantId,
  GOOGLE_ISSUER,
  OKTA_ISSUER,
  PROVIDER_URLS,
} from '../support/identityProviders';
import {
  callFunction,
  createCompany,
  exchangeCode,
  obtainProof,
  obtainReauthenticationProof,
  requestDeletion,
  runTestSignIn,
  saveConnection,
  setUpSso,
  signInWithSso,
  SSO_START,
  ssoBackend,
  startSignIn,
  submitResponse,
} from '../support/sso';

jest.mock('firebase-functions/logger');

const UNKNOWN_LOGIN_TIME = { auth_time: undefined };
const OLD_LOGIN_TIME = { auth_time: 1000 };
let company;

beforeEach(async () => {
  company = await createCompany();
});

async function enableProvider(protocol, connection, adminResponse) {
  const { admin, workspaceId } = company;
  await saveConnection(company, protocol, connection);
  await callFunction(admin, 'verifySsoDomain', { workspaceId });
  await runTestSignIn(company, adminResponse);
  await callFunction(admin, 'enableSso', { workspaceId });
}

async function getRequestParameters(choosesAccount) {
  const { authorizationUrl } = await callFunction(null, 'startSso', {
    ...SSO_START,
    domain: company.domain,
    choosesAccount,
  });
  return Object.fromEntries(new URL(authorizationUrl).searchParams);
}

/** `createResponse` asserts an address that is not verified. */
async function expectJoinAndPasswordLink(createResponse) {
  const { member, domain, workspaceId } = company;
  const newUserSignIn = await signInWithSso(company, createResponse(`noor@${domain}`));
  expect(await readDocument(getMembersPath(workspaceId), newUserSignIn.userId)).toMatchObject({
    email: `noor@${domain}`,
  });

  const proof = await obtainProof(company, createResponse(member.email));
  expect(await getOutcome(exchangeCode(proof))).toBe('sso-password-required');
  await exchangeCode({ ...proof, passwordToken: await fetchPasswordToken(member.email) });
  expect((await signInWithSso(company, createResponse(member.email))).userId).toBe(member.userId);
}

describe('Google', () => {
  const createResponse = (email, claims = {}) => ({
    email,
    issuer: GOOGLE_ISSUER,
    claims: { hd: company.domain, ...UNKNOWN_LOGIN_TIME, ...claims },
  });
  beforeEach(() => enableProvider('oidc', { metadataUrl: GOOGLE_ISSUER }, createResponse(`ana@${company.domain}`)));

  test('a token needs the domain in hd, also for an identity that is linked', async () => {
    const { email, userId } = company.member;
    expect((await signInWithSso(company, createResponse(email))).userId).toBe(userId);
    for (const hd of [undefined, 'other.test']) {
      for (const address of [email, `outsider@${company.domain}`]) {
        expect(await getOutcome(signInWithSso(company, createResponse(address, { hd })))).toBe(
          'sso-email-outside-domain',
        );
      }
    }
  });

  test('the request has only parameters that Google supports, and a user deletes their account', async () => {
    expect(await getRequestParameters(true)).toMatchObject({
      scope: 'openid email profile',
      prompt: 'select_account consent',
      access_type: 'offline',
      hd: company.domain,
    });
    const response = createResponse(`noor@${company.domain}`);
    const session = await signInWithSso(company, response);
    const proof = await obtainReauthenticationProof(session, company, response);
    expect(await getOutcome(requestDeletion(session, proof))).toBe('ok');
  });
});

describe.each(['organizations/v2.0', 'common/v2.0/.well-known/openid-configuration'])('Entra at /%s', (path) => {
  const createResponse = (email, claims = {}, tid = getEntraTenantId(company.domain)) => ({
    email,
    issuer: `${ENTRA_ORIGIN}/${tid}/v2.0`,
    claims: {
      tid,
      email: undefined,
      email_verified: undefined,
      preferred_username: email,
      ...UNKNOWN_LOGIN_TIME,
      ...claims,
    },
  });
  beforeEach(() =>
    enableProvider('oidc', { metadataUrl: `${ENTRA_ORIGIN}/${path}` }, createResponse(`ana@${company.domain}`)),
  );

  test('another tenant and a guest are refused, and only xms_edov verifies an email', async () => {
    const { email, userId } = company.member;
    const signIn = (claims, tid) => signInWithSso(company, createResponse(email, { email, ...claims }, tid));
    expect(await getOutcome(signIn({ xms_edov: true }, 'other-tenant'))).toBe('sso-refused');
    expect(await getOutcome(signIn({ idp: 'https://sts.windows.net/other-tenant/' }))).toBe('sso-email-outside-domain');
    expect(await getOutcome(signIn({}))).toBe('sso-password-required');
    const session = await signIn({ xms_edov: true });
    expect(session.userId).toBe(userId);
    expect(await getOutcome(obtainReauthenticationProof(session, company, createResponse(email)))).toBe('ok');
    expect(await getRequestParameters(true)).toMatchObject({ prompt: 'select_account' });
  });

  test('a token without email joins by its username, and links after the password', () =>
    expectJoinAndPasswordLink(createResponse));
});

test('Okta’s directory user joins with email_verified false, and links after the password', async () => {
  const createResponse = (email, isVerified = false) => ({
    email,
    issuer: OKTA_ISSUER,
    claims: { email_verified: undefined },
    userInfo: { email, email_verified: isVerified },
  });
  await enableProvider('oidc', { metadataUrl: OKTA_ISSUER }, createResponse(`ana@${company.domain}`));
  await expectJoinAndPasswordLink(createResponse);
  const verifiedResponse = { ...createResponse(company.member.email, true), subject: 'recreated' };
  expect((await signInWithSso(company, verifiedResponse)).userId).toBe(company.member.userId);
});

test('a standard provider can be asked for another account, and must prove a fresh login', async () => {
  await setUpSso(company);
  expect(await getRequestParameters(false)).not.toHaveProperty('prompt');
  expect(await getRequestParameters(true)).toMatchObject({ prompt: 'login' });
  const { email } = company.member;
  const session = await signInWithSso(company, { email, claims: OLD_LOGIN_TIME });
  for (const claims of [OLD_LOGIN_TIME, UNKNOWN_LOGIN_TIME]) {
    expect(await getOutcome(obtainReauthenticationProof(session, company, { email, claims }))).toBe('sso-refused');
  }
});

test('a sign-in continues without offline_access when Keycloak refuses that scope', async () => {
  const { workspaceId, member } = await setUpSso(company);
  const firstUrl = (await startSignIn(company)).authorizationUrl;
  expect(new URL(firstUrl).searchParams.get('scope')).toBe('openid email profile offline_access');
  const refusal = await createProviderResponse(firstUrl, {
    email: member.email,
    tokenResponse: { error: 'not_allowed' },
  });
  const secondUrl = await processSsoResponse(ssoBackend.dependencies, workspaceId, refusal);
  expect(new URL(secondUrl).searchParams.get('scope')).toBe('openid email profile');
  const proof = await submitResponse(workspaceId, await createProviderResponse(secondUrl, { email: member.email }));
  expect((await exchangeCode(proof)).userId).toBe(member.userId);
});

describe('SAML', () => {
  test('each provider’s email attribute, or an email NameID, identifies a member', async () => {
    const { email, userId } = (await setUpSso(company, 'saml')).member;
    const attributeNames = [
      'urn:oid:1.2.840.113549.1.9.1',
      'urn:oid:0.9.2342.19200300.100.1.3',
      'http://schemas.xmlsoap.org/ws/2005/05/identity/claims/emailaddress',
    ];
    const responses = [
      ...attributeNames.map((name) => ({ subject: name, attributes: { [name]: email } })),
      { nameFormat: 'emailAddress', attributes: { firstName: 'Bo' } },
    ];
    for (const response of responses)
      expect((await signInWithSso(company, { email, ...response })).userId).toBe(userId);
  });

  test('a NameID that is a username joins, and links after the password', async () => {
    await setUpSso(company, 'saml');
    await expectJoinAndPasswordLink((email) => ({ email, nameFormat: 'unspecified', attributes: { firstName: 'Bo' } }));
  });

  test('metadata can be a file, also with a byte order mark and in an EntitiesDescriptor', async () => {
    const metadata = await (await fetchFromProvider(PROVIDER_URLS.saml)).text();
    const createConnection = (xml) => ({ metadataUrl: '', metadataFile: xml ? { name: 'metadata.xml', xml } : null });
    const saveFile = (xml) => getOutcome(saveConnection(company, 'saml', createConnection(xml)));
    expect(await saveFile(null)).toBe('sso-url-invalid');
    expect(await saveFile('-----BEGIN CERTIFICATE-----')).toBe('sso-metadata-file-invalid');
    expect(await saveFile(`<EntitiesDescriptor Name="urn:keycloak">${metadata}</EntitiesDescriptor>`)).toBe('ok');
    await enableProvider('saml', createConnection(`\uFEFF<?xml version="1.0" encoding="UTF-8"?>\r\n${metadata}\r\n`));
    expect((await signInWithSso(company, { email: company.member.email })).userId).toBe(company.member.userId);
  });
});
