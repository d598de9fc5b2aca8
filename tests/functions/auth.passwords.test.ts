import { setTimeout as delay } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { ensurePasswordUser, insertUser } from '@functions/auth/identities';
import { scanPasswordResets } from '@functions/auth/passwordResets';
import { createPasswordReauthentication, fetchPasswordToken } from '../support/authEmulator';
import { advanceClock, backend, getOutcome } from '../support/functions';

const NEW_PASSWORD = 'a new password';
const { auth, firestore } = backend.dependencies;

const checkAccess = (session) => getOutcome(backend.callFunction(session, 'getRevocationToken', {}));
const getEndReason = async ({ userId, sessionId }) =>
  (await backend.callFunction(null, 'checkDeviceErasure', { userId, sessionId })).endReason;

/** Auth rounds its times down to seconds. */
const waitForNextSecond = () => delay(SECOND_MS - (Date.now() % SECOND_MS) + 1);

async function resetPassword({ email }) {
  await auth.updateUser((await auth.getUserByEmail(email)).uid, { password: NEW_PASSWORD });
}

test('the report of a reset ends the older sessions at once, and needs the new password', async () => {
  const account = await backend.createAccount('Ana');
  await resetPassword(account);
  const reportReset = (passwordToken) =>
    getOutcome(backend.callFunction(null, 'reportPasswordReset', { passwordToken }));
  expect(await reportReset('not-a-token')).toBe('recent-sign-in-required');
  expect(await reportReset(await fetchPasswordToken(account.email, NEW_PASSWORD))).toBe('ok');
  expect([await checkAccess(account), await getEndReason(account)]).toEqual(['session-expired', 'passwordChanged']);
});

test('the scan ends the sessions from before an unreported reset, and no others', async () => {
  advanceClock(-MINUTE_MS);
  const [account, unchangedAccount] = await Promise.all([backend.createAccount('Ana'), backend.createAccount('Bo')]);
  const ssoUser = await firestore.runTransaction(async (transaction) =>
    insertUser(backend.dependencies, transaction, { email: `sso-${account.email}`, emailVerified: true }),
  );
  const ssoSession = await backend.createSession(ssoUser.id);
  advanceClock(MINUTE_MS);
  await waitForNextSecond();
  await resetPassword(account);
  await ensurePasswordUser(backend.dependencies, ssoUser.id, ssoUser.email);
  const laterSession = await backend.createSession(account.userId);

  await scanPasswordResets(backend.dependencies);
  expect([await checkAccess(account), await getEndReason(account)]).toEqual(['session-expired', 'passwordChanged']);
  expect(await Promise.all([laterSession, unchangedAccount, ssoSession].map(checkAccess))).toEqual(['ok', 'ok', 'ok']);
});

test('a change to a common password is refused', async () => {
  const account = await backend.createAccount('Ana');
  const request = { reauthentication: await createPasswordReauthentication(account), newPassword: 'password' };
  expect(await getOutcome(backend.callFunction(account, 'changePassword', request))).toBe('password-common');
});
