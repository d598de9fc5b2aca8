import { range } from 'es-toolkit';
import { MAX_SESSION_COUNT, SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import { MINUTE_MS } from '@domain/common/durations';
import { rebuildSessionGrants } from '@functions/auth/sessions';
import { advanceClock, backend, fetchPasswordToken, getOutcome, readDocument } from '../support/functions';
import { createCompany, setUpSso, signInWithSso } from '../support/sso';

const { auth, firestore } = backend.dependencies;
const device = { name: 'iPhone', platform: 'ios' };
const createCode = (issuer) => backend.callFunction(issuer, 'createLoginCode', {});
const exchangeCode = ({ code }) => backend.callFunction(null, 'exchangeLoginCode', { code, device });
const readSessions = async ({ userId }) => (await readDocument(SESSION_GRANTS_PATH, userId)).sessions;

test('a code gives one session, also under a race', async () => {
  const account = await backend.createAccount('Ana');
  const loginCode = await createCode(account);
  const outcomes = await Promise.all(range(2).map(() => getOutcome(exchangeCode(loginCode))));
  expect(outcomes.sort()).toEqual(['login-code-expired', 'ok']);
  expect(Object.values(await readSessions(account)).filter(({ method }) => method === 'qr')).toMatchObject([
    { device, issuerSessionId: account.sessionId },
  ]);
});

test.each([
  ['60 seconds have passed', () => advanceClock(MINUTE_MS)],
  [
    'its issuer has signed out',
    (account) => backend.callFunction(account, 'revokeSession', { sessionId: account.sessionId }),
  ],
  ['its issuer is deleted', ({ userId }) => firestore.doc(`users/${userId}`).update({ deletedAt: new Date() })],
])('a code is refused once %s', async (_description, invalidateCode) => {
  const account = await backend.createAccount('Ana');
  const loginCode = await createCode(account);
  await invalidateCode(account);
  expect(await getOutcome(exchangeCode(loginCode))).toBe('login-code-expired');
});

test('a password reset also revokes a session that an older one issued after it', async () => {
  advanceClock(-MINUTE_MS);
  const account = await backend.createAccount('Ana');
  advanceClock(MINUTE_MS);
  await auth.updateUser((await auth.getUserByEmail(account.email)).uid, { password: 'a new password' });
  await exchangeCode(await createCode(account));
  const passwordToken = await fetchPasswordToken(account.email, 'a new password');
  const { sessionId } = await backend.callFunction(null, 'exchangePasswordToken', { passwordToken, device });
  expect(Object.keys(await readSessions(account))).toEqual([sessionId]);
});

test('an SSO session and its QR session manage the account only while it has no other workspace', async () => {
  const company = await setUpSso(await createCompany());
  const { member: account, workspaceId } = company;
  const ssoSession = await signInWithSso(company, { email: account.email });
  const qrSession = await exchangeCode(await createCode(ssoSession));
  expect(await getOutcome(backend.callFunction(qrSession, 'getTwoStepSetup', {}))).toBe('ok');
  expect(await getOutcome(backend.callFunction(qrSession, 'createWorkspace', { name: 'Other' }))).toBe(
    'sso-session-restricted',
  );

  const otherWorkspaceId = await backend.createWorkspace('Other', account);
  expect((await readSessions(account))[qrSession.sessionId].workspaceIds).toEqual([workspaceId]);
  const requests = {
    createWorkspace: { name: 'Third' },
    joinWorkspace: await backend.callFunction(account, 'createInvite', {
      workspaceId: otherWorkspaceId,
      lifetimeDays: 1,
    }),
    revokeAccountSessions: { sessionIds: [account.sessionId] },
    setProfilePhoto: { jpegBase64: null },
    startTwoStepSetup: {},
  };
  for (const caller of [ssoSession, qrSession]) {
    for (const [name, request] of Object.entries(requests)) {
      expect([name, await getOutcome(backend.callFunction(caller, name, request))]).toEqual([
        name,
        'sso-session-restricted',
      ]);
    }
  }
  const revokeSession = ({ sessionId }) => getOutcome(backend.callFunction(ssoSession, 'revokeSession', { sessionId }));
  expect([await revokeSession(account), await revokeSession(qrSession)]).toEqual(['access-denied', 'ok']);
});

test('SSO sessions at the session limit do not evict an older password session', async () => {
  const company = await setUpSso(await createCompany());
  const account = company.member;
  const { sessionId } = await signInWithSso(company, { email: account.email });
  await rebuildSessionGrants(backend.dependencies, account.userId, (sessions) => ({
    ...sessions,
    ...Object.fromEntries(range(MAX_SESSION_COUNT - 2).map((index) => [`copy${index}`, sessions[sessionId]])),
  }));
  await signInWithSso(company, { email: account.email });
  const sessionIds = Object.keys(await readSessions(account));
  expect(sessionIds).toHaveLength(MAX_SESSION_COUNT);
  expect(sessionIds).toContain(account.sessionId);
});
