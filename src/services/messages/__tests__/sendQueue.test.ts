import AsyncStorage from '@react-native-async-storage/async-storage';
import { createOutgoingMessage } from '../../../../tests/support/memoryMessageServer';
import { UserStorage } from '../../common/userStorage';
import { getDeliveryStatus, SendQueue, WRITE_TIMEOUT_MS } from '../sendQueue';

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.clearAllTimers());

/** Refuses a second write of an id, as the rules do. */
function createServer() {
  const server = { storedIds: [], refusedIds: [], isOnline: true };
  server.writer = {
    writeMessage: jest.fn(async ({ id }) => {
      if ([...server.storedIds, ...server.refusedIds].includes(id)) throw new Error('permission-denied');
      server.storedIds.push(id);
    }),
    fetchStoredMessage: async ({ id }) => (server.storedIds.includes(id) ? { id } : null),
    restartConnection: jest.fn(async () => undefined),
  };
  return server;
}

async function startQueue(server, messageIds = [], userId = 'u1') {
  const queue = new SendQueue({
    storage: new UserStorage(userId),
    writer: server.writer,
    isOnline: () => server.isOnline,
    onAcknowledged: jest.fn(),
  });
  await queue.reloadEntries();
  for (const id of messageIds) await queue.enqueueMessage(createOutgoingMessage(id));
  await jest.advanceTimersByTimeAsync(0);
  return queue;
}

function listStatuses(queue) {
  const { entries, failureCounts } = queue.store.getState();
  return entries.map((entry) => `${entry.id} ${getDeliveryStatus(entry, failureCounts)}`);
}

test('time offline is no failure, and messages keep their order across a restart', async () => {
  const server = Object.assign(createServer(), { isOnline: false });
  const queue = await startQueue(server, ['c', 'a', 'b']);
  await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS * 10);
  expect(listStatuses(queue)).toEqual(['c pending', 'a pending', 'b pending']);
  expect(server.writer.writeMessage).not.toHaveBeenCalled();
  queue.dispose();

  server.isOnline = true;
  expect(listStatuses(await startQueue(server))).toEqual([]);
  expect(server.storedIds).toEqual(['c', 'a', 'b']);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a lost acknowledgement gives one message and no failure', async () => {
  const server = createServer();
  server.storedIds.push('a');
  expect(listStatuses(await startQueue(server, ['a']))).toEqual([]);
  expect(server.storedIds).toEqual(['a']);
});

test('a message is rejected after three refusals, and does not block later ones', async () => {
  const server = createServer();
  server.refusedIds.push('a');
  const queue = await startQueue(server, ['a', 'b']);
  await jest.runAllTimersAsync();
  expect(server.writer.writeMessage.mock.calls.map(([{ id }]) => id)).toEqual(['a', 'a', 'a', 'b']);
  expect(listStatuses(await startQueue(server))).toEqual(['a rejected']);

  server.refusedIds.pop();
  await queue.retryMessage('a');
  await queue.flushEntries();
  expect(server.storedIds).toEqual(['b', 'a']);
});

test('a stalled write fails after three timeouts, is handed over once, and cannot be discarded', async () => {
  const server = createServer();
  let acknowledgeWrite;
  server.writer.writeMessage.mockImplementationOnce(() => new Promise((resolve) => (acknowledgeWrite = resolve)));
  const queue = await startQueue(server, ['a', 'b']);
  await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS * 3.5);
  await queue.discardMessage('a');
  expect(listStatuses(queue)).toEqual(['a failed', 'b pending']);
  expect(server.writer.writeMessage).toHaveBeenCalledTimes(1);
  expect(server.writer.restartConnection).toHaveBeenCalledTimes(3);

  acknowledgeWrite();
  await queue.flushEntries();
  expect(listStatuses(queue)).toEqual([]);
});

test('a stalled conversation does not hold up another', async () => {
  const server = createServer();
  server.writer.writeMessage.mockImplementationOnce(() => new Promise(() => undefined));
  const queue = await startQueue(server, ['a']);
  await queue.enqueueMessage(createOutgoingMessage('b', { conversationId: 'c2' }));
  expect(server.storedIds).toEqual(['b']);
});

test('another user of the device neither sees nor sends the queue', async () => {
  const server = Object.assign(createServer(), { isOnline: false });
  (await startQueue(server, ['a'])).dispose();
  server.isOnline = true;
  expect(listStatuses(await startQueue(server, [], 'u2'))).toEqual([]);
  expect(server.storedIds).toEqual([]);
});
