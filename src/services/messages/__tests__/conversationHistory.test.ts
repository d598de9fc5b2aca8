import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { TEST_CONVERSATION } from '../../../../tests/support/memoryMessageServer';
import { createRegistry, createServer, openTimeline, readAllStorage } from '../../../../tests/support/timelineHarness';
import { UserStorage } from '../../common/userStorage';
import { getHistoryCacheKey } from '../conversationHistory';
import { HistoryRegistry } from '../historyRegistry';
import { CHANGE_LIMIT } from '../messageReplica';
import { MAX_WINDOW_SIZE } from '../messageTimeline';

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

test('opening reads one page whatever the size of the history', async () => {
  const server = createServer(5000);
  const { listIds, getState } = await openTimeline(server);
  expect(listIds().at(-1)).toBe('m4999');
  expect(getState()).toMatchObject({ hasOlder: true, hasNewer: false });
  // The page, its count, and the counts that verify the window and the listener.
  expect(server.readCount).toBe(33);
});

test('concurrent moves to one target share its page', async () => {
  const server = createServer(100);
  const timeline = createRegistry(server).getHistory(TEST_CONVERSATION).getTimeline(null);
  await Promise.all([timeline.moveToTarget({ type: 'newest' }), timeline.moveToTarget({ type: 'newest' })]);
  expect(timeline.store.getState().messages.at(-1).id).toBe('m99');
  expect(server.readCount).toBe(31);
});

test('an empty conversation receives its first message', async () => {
  const server = createServer(0);
  const { listIds } = await openTimeline(server);
  server.addMessages(1);
  expect(listIds()).toEqual(['m0']);
});

test('a cached conversation opens without the server', async () => {
  const server = createServer(10);
  await (await openTimeline(server)).closeTimeline();
  server.isReachable = false;
  expect((await openTimeline(server)).listIds()).toHaveLength(10);
});

test('a jump loads only the messages around its target', async () => {
  const server = createServer(5000);
  const { listIds, getState } = await openTimeline(server, { type: 'message', messageId: 'm500' });
  expect(listIds()).toContain('m500');
  expect(getState()).toMatchObject({ hasOlder: true, hasNewer: true });
  expect(server.readCount).toBeLessThan(50);
});

test.each([5, CHANGE_LIMIT * 4])(
  'a cached conversation with %i new messages opens at the first unread one',
  async (unreadCount) => {
    const server = createServer(40);
    await (await openTimeline(server)).closeTimeline();
    const target = { type: 'unread', readPosition: server.time };
    server.addMessages(unreadCount);
    const { listIds, getState } = await openTimeline(server, target);
    expect(getState().anchor.target).toEqual(target);
    expect(listIds()).toEqual(expect.arrayContaining(['m39', 'm40']));
  },
);

test('the window stays bounded while paging, and each page changes its length', async () => {
  const { timeline, getState, listIds } = await openTimeline(createServer(1000));
  while (getState().hasOlder) {
    const previousLength = listIds().length;
    await timeline.loadPage('older');
    expect(listIds().length).not.toBe(previousLength);
    expect(listIds().length).toBeLessThanOrEqual(MAX_WINDOW_SIZE);
  }
  expect(listIds()[0]).toBe('m0');
});

test('deleted text leaves the cache of a conversation that is not open', async () => {
  const server = createServer(3);
  server.updateMessage(1, { text: 'confidential' });
  await (await openTimeline(server)).closeTimeline();
  expect(await readAllStorage()).toContain('confidential');

  server.updateMessage(1, { text: '', deletedAt: server.time });
  await createRegistry(server).reconcileSummaries('w1', [{ workspaceId: 'w1', id: 'c1', lastEditedAt: server.time }]);
  await jest.runAllTimersAsync();
  expect(await readAllStorage()).toContain('m2');
  expect(await readAllStorage()).not.toContain('confidential');
});

test('replies of unopened threads, and pages that the window has left, are dropped', async () => {
  const server = createServer(1000);
  const { history, timeline } = await openTimeline(server, { type: 'message', messageId: 'm100' });
  await timeline.moveToTarget({ type: 'newest' });
  for (let batchIndex = 0; batchIndex < 20; batchIndex += 1) server.addMessages(20, { parentId: 'm999' });
  await jest.runAllTimersAsync();
  expect(history.replica.listMessages('m999')).toEqual([]);
  expect(history.replica.listMessages(null)).toHaveLength(30);
});

test('only the most recently opened threads keep their replies', async () => {
  const server = createServer(10);
  const { history } = await openTimeline(server);
  const parentIds = server.messages.map(({ id }) => id);
  for (const parentId of parentIds) {
    server.addMessages(1, { parentId });
    await history.getTimeline(parentId).moveToTarget({ type: 'newest' });
  }
  await jest.runAllTimersAsync();
  expect(parentIds.filter((parentId) => history.replica.listMessages(parentId).length > 0)).toEqual(parentIds.slice(4));
});

test('a quoted original is cached with its quote until it is deleted', async () => {
  const server = createServer(500);
  server.updateMessage(3, { text: 'confidential' });
  server.updateMessage(499, { quotedId: 'm3' });
  const onlineView = await openTimeline(server);
  await onlineView.history.replica.fetchMessage('m3', 0);
  await onlineView.closeTimeline();

  server.isReachable = false;
  const { history } = await openTimeline(server);
  expect(history.replica.getMessage('m3').text).toBe('confidential');
  server.isReachable = true;
  server.updateMessage(3, { text: '', deletedAt: server.time });
  await jest.runAllTimersAsync();
  expect(await readAllStorage()).not.toContain('confidential');
});

test('offline, a failed jump is not repeated later, and the newest messages stay reachable', async () => {
  const server = createServer(500);
  const { timeline, listIds } = await openTimeline(server);
  await timeline.jumpToMessage('m100');
  await jest.runAllTimersAsync();
  server.isReachable = false;
  await timeline.moveToTarget({ type: 'newest' });
  await expect(timeline.jumpToMessage('m200')).rejects.toMatchObject({ code: 'offline' });
  server.isReachable = true;
  await timeline.retryLoad();
  expect(listIds().at(-1)).toBe('m499');
});

test('a jump to a thread’s parent loads its first replies', async () => {
  const server = createServer(1);
  server.addMessages(100, { parentId: 'm0' });
  const thread = (await openTimeline(server)).history.getTimeline('m0');
  await thread.moveToTarget({ type: 'newest' });
  await thread.jumpToMessage('m0');
  expect(thread.store.getState()).toMatchObject({ hasOlder: false, hasNewer: true });
  expect(thread.store.getState().messages[0].id).toBe('m1');
});

test('the cache of an unreadable conversation is removed', async () => {
  const server = createServer(3);
  await (await openTimeline(server)).closeTimeline();
  await createRegistry(server).reconcileSummaries('w1', []);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('storage is scanned only when the set of readable conversations changes', async () => {
  const storage = new UserStorage('u1');
  const clearCache = jest.spyOn(storage, 'clearCache');
  const registry = new HistoryRegistry(() => createServer(0).reader, storage);
  const [first, second] = ['c1', 'c2'].map((id) => ({ workspaceId: 'w1', id, lastEditedAt: null }));
  await registry.reconcileSummaries('w1', [first, second]);
  await registry.reconcileSummaries('w1', [second, first]);
  expect(clearCache).toHaveBeenCalledTimes(1);
  await registry.reconcileSummaries('w1', [second]);
  expect(clearCache).toHaveBeenCalledTimes(2);
});

test('a short page that the server’s count contradicts is not the start of history', async () => {
  const server = createServer(100);
  const { timeline, getState, listIds } = await openTimeline(server);
  const fetchPage = jest.spyOn(server.reader, 'fetchPage').mockResolvedValue({ messages: [], isFull: false });
  await timeline.loadPage('older');
  expect(getState()).toMatchObject({ hasOlder: true, error: { code: 'unreachable' } });
  fetchPage.mockRestore();
  await timeline.retryLoad();
  expect(listIds()).toHaveLength(60);
});

test.each([
  ['a gap', (cachedConversation) => cachedConversation.messages.splice(10, 5)],
  ['a wrong start of history', (cachedConversation) => (cachedConversation.older = null)],
])('a cache with %s is repaired when its conversation opens', async (_description, corruptTimeline) => {
  const server = createServer(100);
  await (await openTimeline(server)).closeTimeline();
  const [storage, cacheKey] = [new UserStorage('u1'), getHistoryCacheKey(TEST_CONVERSATION)];
  const cachedConversation = await storage.readCache(cacheKey);
  corruptTimeline(cachedConversation.timelines[0]);
  await storage.writeCache(cacheKey, cachedConversation);

  const { getState } = await openTimeline(server);
  expect(getState()).toMatchObject({ messages: server.messages.slice(69), hasOlder: true, hasNewer: false });
});

test.each([
  ['while the conversation is open', 5, false],
  ['behind more changes than a snapshot holds', 2 * CHANGE_LIMIT, false],
  ['while the app is closed', 5, true],
  ['behind more changes than a snapshot holds, while the app is closed', 2 * CHANGE_LIMIT, true],
])('an edit that commits 20 seconds after its timestamp arrives %s', async (_description, laterCount, isRestarted) => {
  const server = createServer(10);
  server.time += 60_000;
  let view = await openTimeline(server);
  server.intervalMs = 19_000 / laterCount;
  for (let index = 0; index < laterCount; index += 1) server.addMessages(1, { parentId: 'm0' });
  if (isRestarted) view.releaseListener();
  server.commitLateUpdate(9, { text: 'late edit' }, 20_000);
  if (isRestarted) view = await openTimeline(server);
  await jest.runAllTimersAsync();
  expect(view.getState().messages.at(-1).text).toBe('late edit');
});

test('messages whose changes are not verified yet are shown after an offline start', async () => {
  const server = createServer(10);
  const { closeTimeline } = await openTimeline(server);
  server.intervalMs = 10;
  for (let index = 0; index < 2 * CHANGE_LIMIT; index += 1) server.addMessages(1);
  await closeTimeline();
  server.isReachable = false;
  expect((await openTimeline(server)).listIds().at(-1)).toBe(server.messages.at(-1).id);
});

test('after any operations the window is a current, contiguous slice of the server', async () => {
  const operation = fc.record({
    type: fc.constantFrom('add', 'reply', 'edit', 'older', 'newer', 'jump', 'newest', 'restart'),
    value: fc.nat(150),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(operation, { minLength: 10, maxLength: 40 }), async (operations) => {
      await AsyncStorage.clear();
      const server = createServer(200);
      let view = await openTimeline(server);
      for (const { type, value } of operations) {
        if (type === 'add') server.addMessages(value);
        if (type === 'reply') server.addMessages(value, { parentId: 'm1' });
        if (type === 'edit') server.updateMessage(server.messages.length - 1 - value, { text: `edit ${server.time}` });
        if (type === 'older' || type === 'newer') await view.timeline.loadPage(type);
        if (type === 'jump') await view.timeline.moveToTarget({ type: 'message', messageId: `m${value}` });
        if (type === 'newest') await view.timeline.moveToTarget({ type });
        if (type === 'restart') {
          await view.closeTimeline();
          server.updateMessage(server.messages.length - 1, { text: `missed edit ${server.time}` });
          server.addMessages(value);
          view = await openTimeline(server);
        }
        await jest.runAllTimersAsync();

        const { messages, hasOlder, hasNewer } = view.getState();
        const expected = server.messages.filter(({ parentId }) => parentId === null);
        const startIndex = hasOlder ? expected.findIndex(({ id }) => id === messages[0].id) : 0;
        expect(messages.map(({ text }) => text)).toEqual(
          expected.slice(startIndex, hasNewer ? startIndex + messages.length : undefined).map(({ text }) => text),
        );
      }
      await view.closeTimeline();
    }),
    { seed: 2027, numRuns: 40 },
  );
});

test('a displayed timeline repeats a load that failed while the device was online', async () => {
  const server = createServer(10);
  const timeline = createRegistry(server).getHistory(TEST_CONVERSATION).getTimeline(null);
  timeline.retainView();
  server.isReachable = false;
  await timeline.moveToTarget({ type: 'newest' });
  server.isReachable = true;
  await jest.runAllTimersAsync();
  expect(timeline.store.getState()).toMatchObject({ error: null, messages: { length: 10 } });
});
