import { collection, getDocs, query, serverTimestamp, where } from 'firebase/firestore';
import {
  listAllowedActors,
  listCollectionReaders,
  listCreators,
  listReaders,
  listUpdaters,
  listWriters,
  OWNER_PATH,
  PRIVATE_CHANNEL_PATH,
  PUBLIC_CHANNEL_PATH,
  WORKSPACE_MEMBERS,
  WORKSPACE_PATH,
} from '../support/rules';

const SUMMARIES_PATH = `${WORKSPACE_PATH}/conversationSummaries`;
const listSummaryReaders = (constraint) =>
  listAllowedActors((firestore) => getDocs(query(collection(firestore, SUMMARIES_PATH), constraint)));

test('the workspace reads a public channel, and only its members a private one', async () => {
  expect(await listReaders(PUBLIC_CHANNEL_PATH)).toEqual(WORKSPACE_MEMBERS);
  expect(await listReaders(PRIVATE_CHANNEL_PATH)).toEqual(['owner']);
});

test('a summary query must be limited to public channels or to the caller’s own', async () => {
  expect(await listSummaryReaders(where('isPublic', '==', true))).toEqual(WORKSPACE_MEMBERS);
  expect(await listSummaryReaders(where('memberIds', 'array-contains', 'owner'))).toEqual(['owner']);
  expect(await listCollectionReaders(SUMMARIES_PATH)).toEqual([]);
});

test.each([PRIVATE_CHANNEL_PATH, `${SUMMARIES_PATH}/private`])('no client writes %s', async (path) => {
  const changes = {
    name: 'x',
    topic: 'x',
    isPublic: true,
    memberIds: ['owner', 'member'],
    archivedAt: new Date(),
    lastMessage: { text: 'x' },
    lastMessageAt: new Date(),
  };
  expect(await listWriters(path, { isPublic: false, memberIds: ['owner'], creatorId: 'owner' }, changes)).toEqual([]);
});

test.each([
  ['conversationMemberships', { joinedAt: new Date() }, []],
  ['readStates', { readPosition: 5 }, ['owner']],
])('%s are private to their owner', async (collectionName, data, expectedWriters) => {
  expect(await listCollectionReaders(`${OWNER_PATH}/${collectionName}`)).toEqual(['owner']);
  expect(await listWriters(`${OWNER_PATH}/${collectionName}/public`, data, data)).toEqual(expectedWriters);
});

test.each([
  { readPosition: '5' },
  { readPosition: NaN },
  { readPosition: Infinity },
  { readPosition: 5, extra: 1 },
  {},
])('the read state %j is refused', async (data) => {
  expect(await listCreators(`${OWNER_PATH}/readStates/public`, data)).toEqual([]);
});

test('a read state needs its conversation', async () => {
  expect(await listCreators(`${OWNER_PATH}/readStates/missing`, { readPosition: 5 })).toEqual([]);
});

test('a typing signal is not refreshed before its interval has passed', async () => {
  const listRefreshers = (offsetMs) =>
    listUpdaters(
      `${PUBLIC_CHANNEL_PATH}/typingSignals/owner`,
      { parentId: null, updatedAt: new Date(Date.now() + offsetMs) },
      { updatedAt: serverTimestamp() },
    );
  expect(await listRefreshers(-1000)).toEqual(['owner']);
  expect(await listRefreshers(600_000)).toEqual([]);
});

test('a typing signal is written by its owner with server time, and read as its conversation is', async () => {
  const path = `${PUBLIC_CHANNEL_PATH}/typingSignals/owner`;
  expect(await listCreators(path, { parentId: null, updatedAt: serverTimestamp() })).toEqual(['owner']);
  expect(await listCreators(path, { parentId: null, updatedAt: new Date(0) })).toEqual([]);
  expect(await listCollectionReaders(`${PRIVATE_CHANNEL_PATH}/typingSignals`)).toEqual(['owner']);
});
