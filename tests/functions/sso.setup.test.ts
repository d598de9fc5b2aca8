import { TEST_PASSWORD } from '@dev/testLogins';
import { applySsoPolicy } from '@functions/sso/ssoPolicy';
import { backend, fetchPasswordToken, getOutcome } from '../support/functions';
import { OIDC_CLIENT, PROVIDER_URLS } from '../support/identityProviders';
import {
  callFunction,
  createCompany,
  device,
  exchangeCode,
  listGrantedWorkspaces,
  obtainProof,
  runTestSignIn,
  saveConnection,
  setUpSso,
  signInWithSso,
  ssoBackend,
  startSignIn,
} from '../support/sso';
import { startLoopbackServer } from '../support/loopbackServer';

jest.mock('firebase-functions/logger');

const { auth, firestore } = ssoBackend.dependencies;

test('SSO takes effect only after the DNS proof and a test of the saved connection', async () => {
  const company = await createCompany();
  const { admin, member, workspaceId, domain } = company;
  const runStep = (name) => getOutcome(callFunction(admin, name, { workspaceId }));
  expect(await getOutcome(saveConnection({ ...company, admin: member }))).toBe('admin-required');
  expect(await getOutcome(saveConnection(company, 'saml', { metadataUrl: `${PROVIDER_URLS.oidc}/jwks` }))).toBe(
    'sso-metadata-invalid',
  );
  await saveConnection(company, 'oidc', { domain: 'unowned.example' });
  expect(await runStep('verifySsoDomain')).toBe('sso-record-missing');
  expect(await getOutcome(runTestSignIn(company))).toBe('sso-setup-incomplete');

  await saveConnection(company);
  expect(await runStep('verifySsoDomain')).toBe('ok');
  expect(await getOutcome(runTestSignIn(company, { email: member.email }))).toBe('sso-account-mismatch');
  await runTestSignIn(company);
  await saveConnection(company, 'oidc', { clientSecret: '' });
  expect(await runStep('enableSso')).toBe('sso-setup-incomplete');
  expect(await getOutcome(startSignIn(company))).toBe('sso-domain-unknown');
  expect(await listGrantedWorkspaces(member)).toEqual([workspaceId]);

  await runTestSignIn(company);
  expect(await runStep('enableSso')).toBe('ok');
  expect(await listGrantedWorkspaces(admin)).toEqual([workspaceId]);
  for (const input of [` Bo@${domain.toUpperCase()} `, `https://www.${domain}:443/about?a=b@c`, `${domain}.`]) {
    expect(await getOutcome(startSignIn({ domain: input }))).toBe('ok');
  }
  expect(await getOutcome(startSignIn({ domain: 'my company' }))).toBe('sso-domain-invalid');
  expect(await getOutcome(setUpSso(await createCompany(domain)))).toBe('sso-domain-taken');
});

test('an incorrect edit leaves the active connection working, and the secret stays on the server', async () => {
  const company = await setUpSso(await createCompany());
  const { admin, member, workspaceId } = company;
  const stored = (await firestore.doc(`ssoConnections/${workspaceId}`).get()).data();
  expect(JSON.stringify(stored)).not.toContain(OIDC_CLIENT.clientSecret);
  expect(JSON.stringify(await callFunction(admin, 'getSsoSetup', { workspaceId }))).not.toMatch(/secret/i);
  expect(
    await getOutcome(saveConnection(company, 'oidc', { clientSecret: '', metadataUrl: 'https://other.test' })),
  ).toBe('sso-client-secret-required');

  await saveConnection(company, 'oidc', { clientSecret: 'incorrect' });
  await expect(runTestSignIn(company)).rejects.toThrow('invalid_client');
  expect((await signInWithSso(company, { email: member.email })).userId).toBe(member.userId);
});

test('metadata is requested through the guarded HTTP client', async () => {
  const { admin, workspaceId, domain } = await createCompany();
  const { port, requestedPaths } = await startLoopbackServer((_request, response) => response.end());
  for (const protocol of ['oidc', 'saml']) {
    const connection = { protocol, domain, metadataUrl: `http://127.0.0.1:${port}`, ...OIDC_CLIENT };
    expect(await getOutcome(backend.callFunction(admin, 'saveSsoConnection', { workspaceId, connection }))).toBe(
      'sso-metadata-invalid',
    );
  }
  expect(requestedPaths).toEqual([]);
});

test('turning SSO off ends its sessions, and a member that it created can set a password', async () => {
  const company = await setUpSso(await createCompany());
  const { admin, member, workspaceId, domain } = company;
  const email = `noor@${domain}`;
  const session = await signInWithSso(company, { email });
  const proof = await obtainProof(company, { email });
  await callFunction(admin, 'disableSso', { workspaceId });
  await applySsoPolicy(ssoBackend.dependencies, workspaceId);
  expect(await listGrantedWorkspaces(session)).toBeUndefined();
  expect(await getOutcome(exchangeCode(proof))).toBe('sso-expired');
  expect(await listGrantedWorkspaces(member)).toEqual([workspaceId]);

  await auth.updateUser((await auth.getUserByEmail(email)).uid, { password: TEST_PASSWORD });
  const passwordToken = await fetchPasswordToken(email);
  expect((await callFunction(null, 'exchangePasswordToken', { passwordToken, device })).userId).toBe(session.userId);
});
