import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { readStoredSession } from '../../auth/storedSession';
import { UserStorage } from '../../common/userStorage';
import { migrateDeviceStorage } from '../deviceMigrations';

const session = { userId: 'u1', sessionId: 's1', workspaceIds: ['w1'], selectedWorkspaceId: null };
const reportError = jest.fn();
const listDurableValues = () => new UserStorage('u1').listDurable('', z.unknown());

beforeEach(async () => {
  reportError.mockClear();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet([
    ['halyard:v1:session', JSON.stringify(session)],
    ['halyard:v1:u1:durable:draft:w1:c1:', '{"text":"Draft"}'],
    ['halyard:v1:u1:cache:w1:members', '{"savedAt":1,"value":[]}'],
    ['firebase:authUser', 'token'],
  ]);
});

test('the sign-in and durable values are converted, and only obsolete caches are dropped', async () => {
  await AsyncStorage.setItem('halyard:v2:u1:cache:0:w1:members', '{"savedAt":1,"value":[]}');
  await new UserStorage('u1').writeCache('w1:workspace', 'current');
  await migrateDeviceStorage(reportError);
  await migrateDeviceStorage(reportError);

  expect(await readStoredSession()).toMatchObject(session);
  expect(await listDurableValues()).toEqual({ 'draft:w1:c1:': { text: 'Draft' } });
  expect(await new UserStorage('u1').readCache('w1:workspace')).toBe('current');
  expect(await AsyncStorage.getItem('firebase:authUser')).toBe('token');
  expect(await AsyncStorage.getAllKeys()).toHaveLength(4);
  expect(reportError).not.toHaveBeenCalled();
});

test('a value that cannot be converted is reported and kept for the next start', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
  await migrateDeviceStorage(reportError);
  expect(reportError).toHaveBeenCalledTimes(1);
  expect(Object.keys(await listDurableValues())).toEqual(['draft:w1:c1:']);

  await migrateDeviceStorage(reportError);
  expect(await readStoredSession()).toMatchObject(session);
});

test('a value that a tab with the previous release writes later is converted at the next start', async () => {
  await migrateDeviceStorage(reportError);
  await AsyncStorage.setItem('halyard:v1:u1:durable:draft:w1:c2:', '{"text":"Later"}');
  await migrateDeviceStorage(reportError);
  expect(Object.values(await listDurableValues())).toEqual([{ text: 'Draft' }, { text: 'Later' }]);
});

test('a mention in a queued message gets its token', async () => {
  const members = [
    { userId: 'bo', displayName: 'Bo Kim' },
    { userId: 'cy', displayName: 'Cy Lee' },
  ];
  await AsyncStorage.multiSet([
    ['halyard:v1:u1:cache:w1:members', JSON.stringify({ savedAt: 1, value: members })],
    ['halyard:v1:u1:durable:queue:m1', JSON.stringify({ content: { text: '@Bo Kim, not @Cy Lee', mentions: ['bo'] } })],
  ]);
  await migrateDeviceStorage(reportError);
  expect((await listDurableValues())['outbox:m1'].content).toEqual({ text: '<@bo>, not @Cy Lee', mentions: ['bo'] });
});
