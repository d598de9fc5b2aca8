import { range } from 'es-toolkit';
import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import { USERS_PATH } from '@domain/auth/user';
import { MINUTE_MS } from '@domain/common/durations';
import { getPresencePath } from '@domain/people/presence';
import { getMembersPath } from '@domain/workspaces/workspace';
import { handleUserUpdate } from '@functions/auth/userTrigger';
import { advanceClock, backend, fetchPasswordToken, getOutcome, readDocument } from '../support/functions';
import { enableTwoStep } from '../support/twoStep';

const { auth, firestore } = backend.dependencies;
const exchangeToken = (passwordToken) =>
  backend.callFunction(null, 'exchangePasswordToken', { passwordToken, device: { name: 'iPhone', platform: 'ios' } });

test('a password token gives a session of an account whose id is not the password user’s', async () => {
  const account = await backend.createAccount('Ana');
  const workspaceId = await backend.createWorkspace('Northwind', account);
  const { userId, sessionId } = await exchangeToken(await fetchPasswordToken(account.email));
  expect(userId).toBe(account.userId);
  expect(userId).not.toBe((await auth.getUserByEmail(account.email)).uid);
  expect((await readDocument(SESSION_GRANTS_PATH, userId)).sessions[sessionId]).toMatchObject({
    method: 'password',
    workspaceIds: [workspaceId],
  });
});

test('an invalid or old password token is refused', async () => {
  const passwordToken = await fetchPasswordToken((await backend.createAccount('Ana')).email);
  expect(await getOutcome(exchangeToken('not-a-token'))).toBe('recent-sign-in-required');
  advanceClock(6 * MINUTE_MS);
  expect(await getOutcome(exchangeToken(passwordToken))).toBe('recent-sign-in-required');
});

test('the first sign-in after a password change revokes the older sessions', async () => {
  advanceClock(-MINUTE_MS);
  const account = await backend.createAccount('Ana');
  advanceClock(MINUTE_MS);
  await auth.updateUser((await auth.getUserByEmail(account.email)).uid, { password: 'a new password' });
  const { sessionId } = await exchangeToken(await fetchPasswordToken(account.email, 'a new password'));
  expect(Object.keys((await readDocument(SESSION_GRANTS_PATH, account.userId)).sessions)).toEqual([sessionId]);
});

test('a callable refuses a signed-out caller, a password-only token and a revoked session', async () => {
  const account = await backend.createAccount('Ana');
  await backend.callFunction(account, 'revokeSession', { sessionId: account.sessionId });
  for (const caller of [null, { userId: account.userId }, account]) {
    expect(await getOutcome(backend.callFunction(caller, 'createWorkspace', { name: 'Northwind' }))).toBe(
      'session-expired',
    );
  }
});

test('a profile change reaches the membership, and a repeated trigger writes nothing', async () => {
  const account = await backend.createAccount('Ana');
  const membersPath = getMembersPath(await backend.createWorkspace('Northwind', account));
  await firestore.collection(USERS_PATH).doc(account.userId).update({ displayName: 'Ana Lee' });
  await handleUserUpdate(backend.dependencies, account.userId);
  const member = await readDocument(membersPath, account.userId);
  await handleUserUpdate(backend.dependencies, account.userId);
  expect(member.displayName).toBe('Ana Lee');
  expect(await readDocument(membersPath, account.userId)).toEqual(member);
});

test('a device erases its unsent data after a sign-out from another device, and keeps it when its session ends otherwise', async () => {
  const account = await backend.createAccount('Ana');
  const [signedOutSession, switchedSession, expiredSession] = await Promise.all(
    range(3).map(() => backend.createSession(account.userId)),
  );
  await backend.callFunction(account, 'revokeAccountSessions', { sessionIds: [signedOutSession.sessionId] });
  await backend.callFunction(switchedSession, 'revokeSession', { sessionId: switchedSession.sessionId });
  await enableTwoStep(backend, account);

  const responses = await Promise.all(
    [signedOutSession, switchedSession, expiredSession, account].map(({ userId, sessionId }) =>
      backend.callFunction(null, 'checkDeviceErasure', { userId, sessionId }),
    ),
  );
  expect(responses.map(({ isErasureRequired }) => isErasureRequired)).toEqual([true, false, false, false]);
  expect(responses.map(({ endReason }) => endReason)).toEqual(['signedOutRemotely', null, 'twoStepEnabled', null]);
});

test('a pending erasure outlasts any number of sessions that end for another reason', async () => {
  const account = await backend.createAccount('Ana');
  const { userId, sessionId } = await backend.createSession(account.userId);
  await backend.callFunction(account, 'revokeAccountSessions', { sessionIds: [sessionId] });
  const reference = backend.dependencies.firestore.doc(`sessionGrants/${userId}`);
  const expiredSessions = range(150).map((index) => ({ sessionId: `expired-${index}`, reason: 'ssoExpired' }));
  await reference.update({ endedSessions: [...(await reference.get()).get('endedSessions'), ...expiredSessions] });
  await backend.createSession(userId);
  expect((await backend.callFunction(null, 'checkDeviceErasure', { userId, sessionId })).isErasureRequired).toBe(true);
  expect((await reference.get()).get('endedSessions')).toHaveLength(101);
});

test('a revocation token ends its own session, with its push token, and no other', async () => {
  const account = await backend.createAccount('Ana');
  const phone = await backend.createSession(account.userId);
  await backend.callFunction(phone, 'registerPushToken', { platform: 'ios', token: phone.sessionId });
  const revocation = await backend.callFunction(phone, 'getRevocationToken', {});
  expect(revocation.revocationToken).toBe(phone.revocationToken);
  const revokeByToken = (request) => getOutcome(backend.callFunction(null, 'revokeSessionByToken', request));

  expect(await revokeByToken({ ...revocation, sessionId: account.sessionId })).toBe('access-denied');
  expect([await revokeByToken(revocation), await revokeByToken(revocation)]).toEqual(['ok', 'ok']);
  expect(Object.keys((await readDocument(SESSION_GRANTS_PATH, account.userId)).sessions)).toEqual([account.sessionId]);
  expect(await readDocument('pushTokens', phone.sessionId)).toBeUndefined();
});

test('a sign-out ends the person’s presence', async () => {
  const account = await backend.createAccount('Ana');
  const presencePath = getPresencePath(await backend.createWorkspace('Northwind', account));
  await firestore.collection(presencePath).doc(account.userId).set({ isActive: true });
  await backend.callFunction(account, 'revokeSession', { sessionId: account.sessionId });
  expect(await readDocument(presencePath, account.userId)).toMatchObject({ isActive: false });
});

test('the tenth change of name in an hour locks the name', async () => {
  const account = await backend.createAccount('Ana');
  await backend.createWorkspace('Northwind', account);
  const lockStates = [];
  for (const index of range(10)) {
    await firestore
      .collection(USERS_PATH)
      .doc(account.userId)
      .update({ displayName: `Ana ${index}` });
    await handleUserUpdate(backend.dependencies, account.userId);
    lockStates.push('renameLockEndsAt' in (await readDocument(USERS_PATH, account.userId)));
  }
  expect(lockStates).toEqual([...Array(9).fill(false), true]);
});
