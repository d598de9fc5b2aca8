import { serverTimestamp } from 'firebase/firestore';
import {
  listCollectionReaders,
  listCreators,
  listDeleters,
  listReaders,
  listUpdaters,
  listWriters,
  OWNER_PATH,
  WORKSPACE_MEMBERS,
  WORKSPACE_PATH,
} from '../support/rules';

const PRESENCE_PATH = `${WORKSPACE_PATH}/presence/owner`;
const FAVORITES_PATH = `${OWNER_PATH}/favoriteConversations`;
const presence = { isActive: true, timeZone: 'Asia/Seoul', updatedAt: serverTimestamp() };

test('members read one presence document at a time', async () => {
  expect(await listReaders(PRESENCE_PATH, { [PRESENCE_PATH]: presence })).toEqual(WORKSPACE_MEMBERS);
  expect(await listCollectionReaders(`${WORKSPACE_PATH}/presence`)).toEqual([]);
});

test('only its owner writes a presence document', async () => {
  expect(await listCreators(PRESENCE_PATH, presence)).toEqual(['owner']);
  expect(await listUpdaters(PRESENCE_PATH, presence, { ...presence, isActive: false })).toEqual(['owner']);
  expect(await listDeleters(PRESENCE_PATH, presence)).toEqual([]);
});

test.each([{ updatedAt: new Date(4e12) }, { isActive: 'yes' }, { timeZone: 'x'.repeat(65) }, { role: 'admin' }])(
  'a presence document with %j is refused',
  async (fields) => {
    expect(await listCreators(PRESENCE_PATH, { ...presence, ...fields })).toEqual([]);
  },
);

test.each([
  [true, true, []],
  [false, true, []],
  [false, false, []],
  [true, false, ['owner']],
])(
  'soon after a presence with isActive %s, one with %s is written by %j',
  async (wasActive, isActive, expectedWriters) => {
    const stored = { ...presence, isActive: wasActive, updatedAt: new Date(Date.now() + 3_600_000) };
    expect(await listUpdaters(PRESENCE_PATH, stored, { ...presence, isActive })).toEqual(expectedWriters);
    expect(await listUpdaters(PRESENCE_PATH, { ...stored, updatedAt: new Date(0) }, { ...presence, isActive })).toEqual(
      ['owner'],
    );
  },
);

test('only their owner reads and writes favourites', async () => {
  expect(await listCollectionReaders(FAVORITES_PATH)).toEqual(['owner']);
  expect(await listCreators(`${FAVORITES_PATH}/public`, {})).toEqual(['owner']);
  expect(await listDeleters(`${FAVORITES_PATH}/public`, {})).toEqual(['owner']);
});

test('a favourite has no fields and names a readable conversation', async () => {
  expect(await listCreators(`${FAVORITES_PATH}/public`, { note: 'x' })).toEqual([]);
  expect(await listCreators(`${FAVORITES_PATH}/missing`, {})).toEqual([]);
  expect(await listCreators(`${WORKSPACE_PATH}/members/member/favoriteConversations/private`, {})).toEqual([]);
});

test('no client writes a title or status to a member document', async () => {
  const changes = { jobTitle: 'CEO', customStatus: { emoji: '💬', text: 'Away', expiresAt: null } };
  expect(await listWriters(OWNER_PATH, { role: 'member', status: 'active' }, changes)).toEqual([]);
});
