import { range } from 'es-toolkit';
import { serverTimestamp } from 'firebase/firestore';
import { resolvePreferences } from '@domain/notifications/preferences';
import {
  listCollectionReaders,
  listCreators,
  listReaders,
  listUpdaters,
  listWriters,
  OWNER_PATH,
  WORKSPACE_PATH,
} from '../support/rules';

const PREFERENCES_PATH = `${WORKSPACE_PATH}/notificationPreferences`;
const { quietHours } = resolvePreferences();

test('the owner reads notifications and changes only `read`', async () => {
  const path = `${OWNER_PATH}/notifications/n1`;
  const stored = { type: 'mention', targetId: 'm1', read: false };
  expect(await listCollectionReaders(`${OWNER_PATH}/notifications`)).toEqual(['owner']);
  expect(await listUpdaters(path, stored, { read: true })).toEqual(['owner']);
  expect(await listWriters(path, stored, { read: 'yes', type: 'reply', targetId: 'm2' })).toEqual([]);
});

test('only the owner reads and writes preferences', async () => {
  const preferences = { quietHours, pausedUntil: 5, enabledTypes: { reply: false }, conversationLevels: { c1: 'all' } };
  expect(await listCreators(`${PREFERENCES_PATH}/owner`, preferences)).toEqual(['owner']);
  expect(await listUpdaters(`${PREFERENCES_PATH}/owner`, {}, { pausedUntil: 0 })).toEqual(['owner']);
  expect(await listReaders(`${PREFERENCES_PATH}/owner`)).toEqual(['owner']);
  expect(await listCollectionReaders(PREFERENCES_PATH)).toEqual([]);
});

test.each([
  { role: 'admin' },
  { pausedUntil: 'later' },
  { isEmailEnabled: 'yes' },
  { keywords: 'outage' },
  { keywords: 'a'.repeat(501), keywordsUpdatedAt: serverTimestamp() },
  { enabledTypes: null },
  { conversationLevels: { c1: 'unknown' } },
  { quietHours: { isEnabled: true } },
  { quietHours: { ...quietHours, endMinute: 1440 } },
  { quietHours: { ...quietHours, allDayWeekdays: 'Sun' } },
])('preferences %j are refused', async (preferences) => {
  expect(await listCreators(`${PREFERENCES_PATH}/owner`, preferences)).toEqual([]);
});

test('preferences hold a level for every channel, but no oversized keys', async () => {
  const listWritersOf = (preferences) => listCreators(`${PREFERENCES_PATH}/owner`, preferences);
  const buildLevels = (count, keyLength) =>
    Object.fromEntries(range(count).map((index) => [String(index).padStart(keyLength, 'c'), 'muted']));
  expect(await listWritersOf({ conversationLevels: buildLevels(3000, 25) })).toEqual(['owner']);
  expect(await listWritersOf({ conversationLevels: buildLevels(100, 1000) })).toEqual([]);
  expect(await listWritersOf({ enabledTypes: { ['t'.repeat(1000)]: true } })).toEqual([]);
});

test('only the owner sets keywords and the email switch', async () => {
  const changes = { keywords: 'outage', keywordsUpdatedAt: serverTimestamp(), isEmailEnabled: false };
  expect(await listCreators(`${PREFERENCES_PATH}/owner`, changes)).toEqual(['owner']);
  const stored = { keywords: 'outage', keywordsUpdatedAt: new Date(0) };
  expect(await listUpdaters(`${PREFERENCES_PATH}/owner`, stored, { pausedUntil: 0 })).toEqual(['owner']);
});

test('the owner reads unread pushes, and reports desk activity at the time of the server', async () => {
  expect(await listReaders(`${OWNER_PATH}/pushState/unread`)).toEqual(['owner']);
  expect(await listCreators(`${OWNER_PATH}/pushState/unread`, { updatedAt: serverTimestamp() })).toEqual([]);
  expect(await listCreators(`${OWNER_PATH}/pushState/desk`, { updatedAt: serverTimestamp() })).toEqual(['owner']);
  expect(await listCreators(`${OWNER_PATH}/pushState/desk`, { updatedAt: new Date(2100, 0) })).toEqual([]);
});

test.each([
  'pushTokens/active',
  `${WORKSPACE_PATH}/pendingPushes/p1`,
  `${OWNER_PATH}/pendingEmails/e1`,
  `${WORKSPACE_PATH}/notificationDeliveries/d1`,
])('no client accesses %s', async (path) => {
  expect(await listReaders(path)).toEqual([]);
  expect(await listWriters(path, { userId: 'owner' }, { userId: 'member' })).toEqual([]);
});
