import { MINUTE_MS } from '@domain/common/durations';
import { getMembersPath } from '@domain/workspaces/workspace';
import { advanceClock, getOutcome, readDocument } from '../support/functions';
import { createProviderResponse } from '../support/identityProviders';
import {
  createCompany,
  listGrantedWorkspaces,
  obtainProof,
  runTestSignIn,
  setUpSso,
  signInWithSso,
  startSignIn,
  submitResponse,
} from '../support/sso';

jest.mock('firebase-functions/logger');

const INVALID_RESPONSES = [
  ['modified', { modifiedEmail: 'other@example.test' }, { oidc: /signature/, saml: /signature/ }],
  ['signed with another key', { signer: 'unpublished' }, { oidc: /signature/, saml: /signature/ }],
  ['unsigned', { signedElement: 'none' }, { saml: /signature/ }],
  ['expired', { lifetimeMs: -2 * MINUTE_MS }, { oidc: /"exp"/, saml: /No valid subject confirmation/ }],
  ['for another audience', { audience: 'https://other.test' }, { oidc: /"aud"/, saml: /audience/ }],
  ['from another issuer', { issuer: 'https://other.test' }, { oidc: /"iss"/, saml: /issuer/i }],
  ['for another request', { requestId: '_other' }, { oidc: /"nonce"/, saml: /InResponseTo/ }],
];

describe.each(['oidc', 'saml'])('%s', (protocol) => {
  let company;
  let email;
  beforeAll(async () => {
    company = await setUpSso(await createCompany(), protocol);
    email = company.member.email;
  });

  test('a first sign-in creates a member, whom the subject identifies after an email change', async () => {
    const session = await signInWithSso(company, { email: `Noor@${company.domain}`, subject: 'noor' });
    expect(await listGrantedWorkspaces(session)).toEqual([company.workspaceId]);
    expect(await readDocument(getMembersPath(company.workspaceId), session.userId)).toMatchObject({
      displayName: 'Noor Haddad',
      email: `noor@${company.domain}`,
      role: 'member',
    });
    const laterResponse = { email: 'noor@other.test', subject: 'noor', signedElement: 'response' };
    expect((await signInWithSso(company, laterResponse)).userId).toBe(session.userId);
  });

  test.each(INVALID_RESPONSES.filter(([, , reasons]) => reasons[protocol]))(
    'a response that is %s is refused',
    async (_name, options, reasons) => {
      expect(await getOutcome(obtainProof(company, { email, ...options }))).toBe('sso-refused');
      await expect(runTestSignIn(company, options)).rejects.toThrow(reasons[protocol]);
    },
  );

  test('a replayed response is refused, also with the state of a new attempt', async () => {
    const createResponse = async () => createProviderResponse((await startSignIn(company)).authorizationUrl, { email });
    const parameters = await createResponse();
    await submitResponse(company.workspaceId, parameters);
    expect(await getOutcome(submitResponse(company.workspaceId, parameters))).toBe('not-found');
    const stateName = protocol === 'oidc' ? 'state' : 'RelayState';
    parameters.set(stateName, (await createResponse()).get(stateName));
    expect(await getOutcome(submitResponse(company.workspaceId, parameters))).toBe('sso-refused');
  });

  test('a response is refused at another workspace’s callback, and after the attempt has expired', async () => {
    const attempts = await Promise.all([startSignIn(company), startSignIn(company)]);
    const [first, second] = await Promise.all(
      attempts.map(({ authorizationUrl }) => createProviderResponse(authorizationUrl, { email })),
    );
    expect(await getOutcome(submitResponse('otherWorkspace', first))).toBe('not-found');
    advanceClock(11 * MINUTE_MS);
    expect(await getOutcome(submitResponse(company.workspaceId, second))).toBe('sso-expired');
  });
});
