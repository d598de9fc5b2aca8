import { listCollectionReaders, listReaders, listUpdaters, listWriters } from '../support/rules';

const ACCOUNT_SESSIONS = ['owner', 'otherWorkspaceSession'];
const user = { displayName: 'Owner', workspaceIds: ['w1'] };

test.each(['users', 'sessionGrants'])(
  'a document in %s is read only by its owner’s active sessions',
  async (collectionName) => {
    expect(await listReaders(`${collectionName}/owner`)).toEqual(ACCOUNT_SESSIONS);
    expect(await listCollectionReaders(collectionName)).toEqual([]);
  },
);

test('the owner changes their display name, from an SSO session only if the account has no other workspace', async () => {
  const listNameUpdaters = (workspaceIds) =>
    listUpdaters('users/owner', { ...user, workspaceIds }, { displayName: 'Ana van der Nuñez 語 🎉' });
  expect(await listNameUpdaters(['w1', 'w2'])).toEqual(['owner']);
  expect(await listNameUpdaters(['w2'])).toEqual(ACCOUNT_SESSIONS);
});

test('the display name is not changed while it is locked', async () => {
  const listNameUpdaters = (renameLockEndsAt) =>
    listUpdaters('users/owner', { ...user, renameLockEndsAt }, { displayName: 'Ana' });
  expect(await listNameUpdaters(new Date(Date.now() + 3_600_000))).toEqual([]);
  expect(await listNameUpdaters(new Date(0))).toEqual(['owner']);
});

test.each([' ', 'a'.repeat(61), 7, 'Ana\nSilva', 'Ana\rSilva', 'Ana\u0085Silva', 'Ana\u2028Silva'])(
  'the display name %j is refused',
  async (displayName) => {
    expect(await listUpdaters('users/owner', user, { displayName })).toEqual([]);
  },
);

test('no client writes the server’s fields of a user', async () => {
  const changes = {
    email: 'a@example.com',
    emailVerified: true,
    totpEnabled: false,
    avatarUrl: 'x',
    workspaceIds: ['w9'],
    createdAt: new Date(),
    deletedAt: new Date(),
  };
  expect(await listWriters('users/owner', user, changes)).toEqual([]);
});

test('no client writes session grants', async () => {
  expect(
    await listWriters(
      'sessionGrants/owner',
      { sessions: { active: { workspaceIds: ['w1'] } } },
      { 'sessions.active.workspaceIds': ['w9'] },
    ),
  ).toEqual([]);
});

test.each([
  'identities',
  'invites',
  'jobs',
  'loginCodes',
  'rateLimits',
  'signInChallenges',
  'ssoAttempts',
  'ssoCodes',
  'ssoConnections',
  'twoStepSecrets',
  'unknownCollection',
  'workspaces/w1/members/owner/ssoConfirmations',
  'workspaces/w1/removalRecords',
  'workspaces/w1/seatReservations',
])('no client reads or writes %s', async (collectionName) => {
  const path = `${collectionName}/owner`;
  expect(await listWriters(path, { userId: 'owner', workspaceId: 'w1' }, { userId: 'member' })).toEqual([]);
  expect([...(await listReaders(path)), ...(await listCollectionReaders(collectionName))]).toEqual([]);
});
