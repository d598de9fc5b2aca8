import AsyncStorage from '@react-native-async-storage/async-storage';
import { DomainError } from '@domain/common/errors';
import { createOutgoingMessage, TEST_CONVERSATION } from '../../../../tests/support/memoryMessageServer';
import { createOutboxDevice, listStatuses } from '../../../../tests/support/memoryOutbox';
import { WRITE_TIMEOUT_MS } from '../outboxScheduler';

jest.useFakeTimers();

let device, server, network, outbox;
const getLocation = (messageId) => ({ ...TEST_CONVERSATION, parentId: null, messageId });
const editMessage = (messageId, text) => outbox.editMessage(getLocation(messageId), { text, mentions: [] }, null);

async function sendMessages(...messageIds) {
  for (const id of messageIds) await outbox.enqueueMessage(createOutgoingMessage(id));
  await jest.advanceTimersByTimeAsync(0);
}

async function restartApp(userId) {
  outbox.dispose();
  outbox = await device.startOutbox(userId);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  device = createOutboxDevice();
  ({ server, network } = device);
  outbox = await device.startOutbox();
});
afterEach(() => outbox.dispose());

describe('a new message', () => {
  test('counts no failure offline, and keeps its order across a restart', async () => {
    network.isOnline = false;
    await sendMessages('c', 'a', 'b');
    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS * 10);
    expect(listStatuses(outbox)).toEqual(['c pending', 'a pending', 'b pending']);
    expect(server.writer.writeMessage).not.toHaveBeenCalled();

    network.isOnline = true;
    await restartApp();
    expect([server.listTexts(), await device.listStoredKeys()]).toEqual([['c', 'a', 'b'], []]);
  });

  test('counts no refusal that arrives once the server is known to be updating', async () => {
    const resumeWrites = server.stallWrites();
    server.refusedIds.add('a');
    await sendMessages('a');
    network.isOnline = false;
    resumeWrites();
    await jest.runAllTimersAsync();
    expect(listStatuses(outbox)).toEqual(['a pending']);

    server.refusedIds.clear();
    await device.reconnectOutbox(outbox);
    expect(server.listTexts()).toEqual(['a']);
  });

  test('is stored once, without a failure, after a lost acknowledgement', async () => {
    await server.writer.writeMessage(createOutgoingMessage('a'));
    await server.writer.editMessage(getLocation('a'), { text: 'Edited on another device' });
    await sendMessages('a');
    expect([listStatuses(outbox), server.listTexts()]).toEqual([[], ['Edited on another device']]);
  });

  test('is rejected after three refusals, and does not block later ones', async () => {
    server.refusedIds.add('a');
    await sendMessages('a', 'b');
    await jest.runAllTimersAsync();
    expect(server.writer.writeMessage.mock.calls.map(([{ id }]) => id)).toEqual(['a', 'a', 'a', 'b']);
    await restartApp();
    expect(listStatuses(outbox)).toEqual(['a rejected access-denied']);

    server.refusedIds.clear();
    await outbox.retryEntry('a');
    await outbox.resumeRequests();
    expect(server.listTexts()).toEqual(['b', 'a']);
  });

  test('fails after three timeouts, is written once, and is still delivered', async () => {
    const resumeWrites = server.stallWrites();
    await sendMessages('a', 'b');
    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS * 3.5);
    expect(listStatuses(outbox)).toEqual(['a failed', 'b pending']);
    expect(server.writer.writeMessage).toHaveBeenCalledTimes(1);
    expect(server.writer.restartConnection).toHaveBeenCalledTimes(3);

    resumeWrites();
    await outbox.resumeRequests();
    expect([listStatuses(outbox), server.listTexts()]).toEqual([[], ['a', 'b']]);
  });

  test('does not wait for a stalled conversation', async () => {
    server.writer.writeMessage.mockImplementationOnce(() => new Promise(() => undefined));
    await sendMessages('a');
    await outbox.enqueueMessage(createOutgoingMessage('b', { conversationId: 'c2' }));
    await jest.advanceTimersByTimeAsync(0);
    expect(server.listTexts()).toEqual(['b']);
  });

  test('is neither seen nor sent by another user of the device', async () => {
    network.isOnline = false;
    await sendMessages('a');
    network.isOnline = true;
    await restartApp('u2');
    expect([listStatuses(outbox), server.listTexts()]).toEqual([[], []]);
  });

  test('sends neither a message that was cancelled offline nor a replaced text', async () => {
    network.isOnline = false;
    await sendMessages('a', 'b', 'c');
    await editMessage('a', 'Corrected');
    await outbox.deleteMessage(getLocation('b'));
    await device.reconnectOutbox(outbox);
    expect([server.listTexts(), await device.listStoredKeys()]).toEqual([['Corrected', 'c'], []]);
    expect(server.writer.editMessage).not.toHaveBeenCalled();
  });

  test.each([
    ['cancelled', () => outbox.deleteMessage(getLocation('a')), 'deleted'],
    ['corrected', () => editMessage('a', 'Corrected'), 'Corrected'],
  ])('is %s on the server if the SDK already held it', async (_action, changeMessage, expectedText) => {
    const resumeWrites = server.stallWrites();
    await sendMessages('a', 'b');
    await changeMessage();
    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS * 4);
    resumeWrites();
    await outbox.resumeRequests();
    expect([server.listTexts(), listStatuses(outbox)]).toEqual([[expectedText, 'b'], []]);
  });
});

describe('a change of a sent message', () => {
  beforeEach(() => sendMessages('a'));

  test.each([
    ['An edit', () => editMessage('a', 'Edited'), 'Edited'],
    ['A deletion', () => outbox.deleteMessage(getLocation('a')), 'deleted'],
  ])('%s stays pending while it may apply, also across a restart', async (_kind, changeMessage, expectedText) => {
    server.stallWrites();
    await changeMessage();
    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS * 10);
    await outbox.discardEntry('change:a');
    expect(listStatuses(outbox)).toEqual(['change:a pending']);

    server.connection = Promise.resolve();
    await restartApp();
    expect([server.listTexts(), listStatuses(outbox)]).toEqual([[expectedText], []]);
  });

  test('the later of two edits is applied', async () => {
    const resumeWrites = server.stallWrites();
    await editMessage('a', 'First');
    await jest.advanceTimersByTimeAsync(0);
    await editMessage('a', 'Second');
    resumeWrites();
    await outbox.resumeRequests();
    expect([server.listTexts(), listStatuses(outbox)]).toEqual([['Second'], []]);
  });

  test('a refused edit keeps its text until it is discarded', async () => {
    server.refusedIds.add('a');
    await editMessage('a', 'Edited');
    await jest.runAllTimersAsync();
    expect(outbox.store.getState().entries).toMatchObject([{ status: 'rejected', content: { text: 'Edited' } }]);
    await outbox.discardEntry('change:a');
    expect([server.listTexts(), listStatuses(outbox)]).toEqual([['a'], []]);
  });

  test('a repeated deletion does not fail', async () => {
    await server.writer.deleteMessage(getLocation('a'));
    await outbox.deleteMessage(getLocation('a'));
    await jest.runAllTimersAsync();
    expect(listStatuses(outbox)).toEqual([]);
  });
});

describe('a reminder', () => {
  const operation = { kind: 'savedMessage', id: 's', workspaceId: 'w1', saved: { remindAt: 1 }, isRemoved: false };
  const submitReminder = async () =>
    (await Promise.all([outbox.submitOperation(operation), jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS * 5)]))[0];

  test('is reported as applied only once the server has it', async () => {
    expect(await submitReminder()).toBe(true);
    server.stallWrites();
    expect([await submitReminder(), listStatuses(outbox)]).toEqual([false, ['s pending']]);
  });

  test('that is refused at once throws, and is not kept', async () => {
    server.writeSavedMessage.mockRejectedValue(new DomainError('time-in-past'));
    await expect(submitReminder()).rejects.toMatchObject({ code: 'time-in-past' });
    expect(listStatuses(outbox)).toEqual([]);
  });
});

test('a payment is retried after any error until the server responds', async () => {
  const receipt = { store: 'appStore', productId: 'plus_monthly', token: 'token' };
  server.submitReceipt.mockRejectedValue(new DomainError('store-unavailable'));
  await outbox.enqueueOperation({ kind: 'payment', id: 'p', workspaceId: 'w1', receipt });
  await jest.advanceTimersByTimeAsync(600_000);
  expect(listStatuses(outbox)).toEqual(['p pending']);

  server.submitReceipt.mockResolvedValue('recorded');
  await jest.runAllTimersAsync();
  expect([listStatuses(outbox), server.submitReceipt.mock.lastCall]).toEqual([[], ['w1', receipt]]);
});
