import AsyncStorage from '@react-native-async-storage/async-storage';
import { range } from 'es-toolkit';
import { buildMemberNameIndex } from '@domain/search/nameIndex';
import { UserStorage } from '../../common/userStorage';
import { createLookupSelector, MAX_CACHED_MEMBER_COUNT, MAX_LISTENER_COUNT, MemberStore } from '../memberStore';

jest.mock('expo-network', () => ({}));

const HOUR_MS = 3_600_000;

function createServer() {
  const members = range(5000).map((index) => ({
    id: `u${index}`,
    userId: `u${index}`,
    displayName: `Name${index} ${'語'.repeat(50)}`,
    email: `user${index}@example.test`,
    status: 'active',
    updatedAt: (index + 1) * HOUR_MS,
  }));
  const server = { isOnline: true, readCount: 0, time: 6000 * HOUR_MS, listeners: new Set() };
  const readMembers = (matches) => {
    if (!server.isOnline) throw new Error('offline');
    server.readCount += Math.max(1, matches.length);
    return matches;
  };
  const source = {
    fetchMembers: async (userIds) => readMembers(members.filter(({ id }) => userIds.includes(id))),
    searchMembers: async ({ nameKey, pageSize }) =>
      readMembers(
        members
          .filter(({ displayName }) => nameKey === '' || displayName.toLowerCase().startsWith(nameKey.slice(1)))
          .filter((member) => nameKey === '' || buildMemberNameIndex(member).nameKeys.includes(nameKey))
          .slice(0, pageSize),
      ),
    subscribeToChanges: (userIds, since, { onData }) => {
      const listener = { userIds, onData };
      server.listeners.add(listener);
      const matches = members.filter(({ id, updatedAt }) => updatedAt >= since && userIds.includes(id));
      if (server.isOnline) setTimeout(() => onData(readMembers(matches)));
      return () => server.listeners.delete(listener);
    },
  };
  const renameMember = (index, displayName) => {
    members[index] = { ...members[index], displayName, updatedAt: (server.time += HOUR_MS) };
    for (const { userIds, onData } of server.listeners) if (userIds.includes(`u${index}`)) onData([members[index]]);
  };
  return Object.assign(server, { source, renameMember });
}

const runTimers = () => jest.advanceTimersByTimeAsync(2000);

async function startStore(server, userIds = []) {
  const store = new MemberStore('w1', server.source, new UserStorage('u0'));
  const stopStore = store.start();
  await runTimers();
  for (const userId of userIds) store.requestMember(userId);
  await runTimers();
  return { store, stopStore };
}

beforeEach(() => {
  jest.useFakeTimers();
  return AsyncStorage.clear();
});

test('a guest’s store drops a person who is out of sight, and loads one who comes into it', async () => {
  const server = createServer();
  const { store } = await startStore(server);
  store.reconcileVisibility(['u0', 'u900']);
  await runTimers();
  expect(store.listKnownMembers().map(({ id }) => id)).toEqual(['u0', 'u900']);
});

test('a lookup changes only with a member that was read through it', async () => {
  const server = createServer();
  const { store } = await startStore(server, ['u200']);
  const getLookup = createLookupSelector(store);
  const initialLookup = getLookup();
  expect(initialLookup.get('u100')).toBeUndefined();
  await runTimers();
  const loadedLookup = getLookup();
  expect(loadedLookup).not.toBe(initialLookup);
  server.renameMember(200, 'Other');
  expect(getLookup()).toBe(loadedLookup);
  server.renameMember(100, 'Renamed');
  expect(getLookup()).not.toBe(loadedLookup);
  expect(getLookup().get('u100').displayName).toBe('Renamed');
});

test('a restart reads only the requested members that changed', async () => {
  const server = createServer();
  const userIds = range(100, 130).map((index) => `u${index}`);
  (await startStore(server, userIds)).stopStore();
  server.renameMember(105, 'Renamed');
  server.renameMember(4000, 'Unrelated');
  server.readCount = 0;
  const { store } = await startStore(server, userIds);
  expect(store.getCachedMember('u105').displayName).toBe('Renamed');
  // The other read is the latest member of the cursor's overlap.
  expect(server.readCount).toBe(2);
});

test('a restart reads no member again once the server’s time has passed the last change', async () => {
  const server = createServer();
  const userIds = ['u100', 'u101', 'u102'];
  for (const index of [100, 101, 102]) {
    server.renameMember(index, 'Imported');
    server.time -= HOUR_MS;
  }
  const { store, stopStore } = await startStore(server);
  store.recordServerTime((server.time += 2 * HOUR_MS));
  for (const userId of userIds) store.requestMember(userId);
  await runTimers();
  stopStore();
  server.readCount = 0;
  (await startStore(server, userIds)).stopStore();
  // An empty result counts as one read.
  expect(server.readCount).toBe(1);

  server.renameMember(101, 'Renamed');
  expect((await startStore(server, userIds)).store.getCachedMember('u101').displayName).toBe('Renamed');
});

test('after 5,000 members were seen, listeners are bounded and the latest are available offline', async () => {
  const server = createServer();
  const { stopStore } = await startStore(
    server,
    range(5000).map((index) => `u${index}`),
  );
  expect(server.listeners.size).toBe(MAX_LISTENER_COUNT);
  stopStore();
  expect(server.listeners.size).toBe(0);
  server.isOnline = false;
  const { store } = await startStore(server);
  expect(store.listKnownMembers()).toHaveLength(MAX_CACHED_MEMBER_COUNT);
  expect(store.getCachedMember('u4999')).toBeDefined();
});

test('a member that was requested offline is loaded on reconnection, and a missing one is read once', async () => {
  const server = createServer();
  server.isOnline = false;
  const { store } = await startStore(server, ['u100', 'missing']);
  server.isOnline = true;
  store.resumeRequests();
  await jest.advanceTimersByTimeAsync(10);
  expect(store.getCachedMember('u100')).toBeDefined();
  server.readCount = 0;
  store.requestMember('missing');
  await runTimers();
  expect(server.readCount).toBe(0);
});

test('a typed mention loads its candidates, unless it was picked', async () => {
  const server = createServer();
  const { store } = await startStore(server);
  const candidates = await store.loadMentionCandidates('Ask @name4321, not a@name4000', []);
  expect(candidates.map(({ id }) => id).slice(50)).toEqual(['u4321']);
  server.readCount = 0;
  await store.loadMentionCandidates(`@channel @${store.getCachedMember('u4321').displayName} hello`, ['u4321']);
  expect(server.readCount).toBe(0);
});
