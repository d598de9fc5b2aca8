import { omit } from 'es-toolkit';
import { DAY_MS } from '@domain/common/durations';
import { rebuildSessionGrants } from '@functions/auth/sessions';
import { checkSsoConfirmations } from '@functions/sso/ssoConfirmations';
import { FORMAT_1, loadFormat1, migrateDatabase } from '../support/format1';

const { accounts, workspaceId, ssoWorkspaceId } = FORMAT_1;
/** The fixture has no account that SSO created and no remote sign-out, so they are added as format 1 wrote them. */
const createdAccount = { userId: 'createdBySso', sessionId: accounts.ssoAdmin.sessionId };

let fixture;

const readDocument = async (path) => (await fixture.firestore.doc(path).get()).data();
const readSession = async ({ userId, sessionId }) =>
  (await readDocument(`sessionGrants/${userId}`)).sessions[sessionId];

beforeAll(async () => {
  fixture = await loadFormat1();
  const { firestore, backend } = fixture;
  for (const path of ['users', 'sessionGrants']) {
    await firestore
      .doc(`${path}/${createdAccount.userId}`)
      .set(await readDocument(`${path}/${accounts.ssoAdmin.userId}`));
  }
  for (const { userId } of [createdAccount, accounts.ssoAdmin]) {
    await firestore
      .doc(`identities/sso-${userId}`)
      .set({ userId, provider: 'sso', subject: userId, workspaceId: ssoWorkspaceId });
  }
  await firestore.doc(`sessionGrants/${accounts.bo.userId}`).update({ signedOutSessionIds: ['lostPhone'] });
  await migrateDatabase(backend);
});

test('every session keeps its workspaces, also when its grants are rebuilt', async () => {
  const expectedIds = { ssoAdmin: [ssoWorkspaceId], ssoMember: [] };
  for (const [name, account] of Object.entries(omit(accounts, ['deleted']))) {
    const session = await readSession(account);
    expect(session.workspaceIds).toEqual(expectedIds[name] ?? [workspaceId]);
    expect(session.hasPasswordProof).toBe(name !== 'ssoAdmin');
    await rebuildSessionGrants(fixture.backend.dependencies, account.userId);
    expect(await readSession(account)).toEqual(session);
  }
});

test('a provider gives account access only to an account that it created', async () => {
  expect((await readDocument(`users/${createdAccount.userId}`)).primarySsoWorkspaceId).toBe(ssoWorkspaceId);
  expect((await readSession(createdAccount)).hasAccountAccess).toBe(true);
  expect(await readDocument(`users/${accounts.ssoAdmin.userId}`)).not.toHaveProperty('primarySsoWorkspaceId');
  expect((await readSession(accounts.ssoAdmin)).hasAccountAccess).toBe(false);
});

test('a device that was signed out remotely must still erase its data', async () => {
  const request = { userId: accounts.bo.userId, sessionId: 'lostPhone' };
  expect(await fixture.backend.callFunction(null, 'checkDeviceErasure', request)).toEqual({
    endReason: 'signedOutRemotely',
    isErasureRequired: true,
  });
});

test('the connection stays active, and no sign-in in progress remains', async () => {
  const { draft, active } = await readDocument(`ssoConnections/${ssoWorkspaceId}`);
  expect(active).toEqual(draft);
  expect(active).toMatchObject({
    domain: 'tidewater.test',
    metadataFile: null,
    encryptedClientSecret: expect.any(String),
  });
  expect((await fixture.firestore.collection('loginCodes').get()).size).toBe(0);
});

test('an SSO session needs SSO again 7 days after the migration', async () => {
  const { backend, advanceClock } = await loadFormat1();
  await migrateDatabase(backend);
  const getEndReasonAfter = async (durationMs) => {
    advanceClock(durationMs);
    await checkSsoConfirmations(backend.dependencies);
    return (await backend.callFunction(null, 'checkDeviceErasure', omit(accounts.ssoAdmin, ['email']))).endReason;
  };
  expect(await getEndReasonAfter(7 * DAY_MS - 1)).toBeNull();
  expect(await getEndReasonAfter(1)).toBe('ssoExpired');
});
