import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { UserStorage } from '../userStorage';

beforeEach(() => AsyncStorage.clear());

test('the least recently used cache entry is evicted, and durable values are not', async () => {
  jest.useFakeTimers();
  const storage = new UserStorage('u1');
  await storage.writeDurable('draft', 'unsent');
  for (const key of ['a', 'b', 'c', 'd']) {
    await storage.writeCache(key, 'x'.repeat(800_000));
    jest.advanceTimersByTime(1);
    await storage.readCache('a');
  }
  const values = await Promise.all(['a', 'b', 'c', 'd'].map((key) => storage.readCache(key)));
  expect(values.map(Boolean)).toEqual([true, false, true, true]);
  expect(await storage.listDurable('', z.string())).toEqual({ draft: 'unsent' });
});

test('a retained entry outlasts eviction and full storage', async () => {
  const storage = new UserStorage('u1');
  storage.retainCacheKey('workspace');
  await storage.writeCache('workspace', 'x'.repeat(200_000));
  for (const key of ['a', 'b', 'c', 'd']) await storage.writeCache(key, 'x'.repeat(800_000));
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('QuotaExceededError'));
  await storage.writeDurable('draft', 'unsent');
  expect(await storage.listCacheKeys()).toEqual(['workspace']);
});

test('cache sizes are counted in bytes', async () => {
  const storage = new UserStorage('u1');
  await storage.writeCache('oversized', '語'.repeat(700_000));
  for (const key of ['a', 'b', 'c']) await storage.writeCache(key, '語'.repeat(400_000));
  expect(await storage.listCacheKeys()).toEqual(['b', 'c']);
});

test('full storage costs the cache, not the durable value', async () => {
  const storage = new UserStorage('u1');
  await storage.writeCache('page', 'cached');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('QuotaExceededError'));
  await storage.writeDurable('draft', 'unsent');
  expect(await storage.readCache('page')).toBeUndefined();
  expect(await storage.listDurable('', z.string())).toEqual({ draft: 'unsent' });
});

test('a durable value that cannot be stored is reported', async () => {
  for (let attempt = 0; attempt < 3; attempt++) AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
  await expect(new UserStorage('u1').writeDurable('draft', 'unsent')).rejects.toMatchObject({
    code: 'device-storage-full',
  });
});

test('a closed storage refuses to write or remove a durable value', async () => {
  const storage = new UserStorage('u1');
  await storage.writeDurable('draft', 'unsent');
  storage.close();
  await expect(storage.writeDurable('message', 'sent')).rejects.toMatchObject({ code: 'session-expired' });
  await expect(storage.removeDurable('draft')).rejects.toMatchObject({ code: 'session-expired' });
  expect(await storage.listDurable('', z.string())).toEqual({ draft: 'unsent' });
});

test('a corrupt value leaves the others intact, and is reported if it is durable', async () => {
  const reportError = jest.fn();
  const storage = new UserStorage('u1', reportError);
  await storage.writeCache('page', 'cached');
  await storage.writeDurable('corrupt', 'unsent');
  await AsyncStorage.multiSet((await AsyncStorage.getAllKeys()).map((key) => [key, '"uns']));
  await storage.writeDurable('valid', 'unsent');
  expect(await storage.readCache('page')).toBeUndefined();
  expect(await storage.listDurable('', z.string())).toEqual({ valid: 'unsent' });
  expect(reportError.mock.calls).toEqual([[expect.objectContaining({ message: expect.stringContaining('corrupt') })]]);
});
