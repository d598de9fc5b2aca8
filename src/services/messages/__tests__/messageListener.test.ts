import AsyncStorage from '@react-native-async-storage/async-storage';
import { TEST_CONVERSATION } from '../../../../tests/support/memoryMessageServer';
import { createRegistry, createServer, openTimeline } from '../../../../tests/support/timelineHarness';
import { CHANGE_LIMIT } from '../messageReplica';

jest.useFakeTimers();

beforeEach(() => AsyncStorage.clear());

test('a failed listener is reported until it has restarted and caught up', async () => {
  const server = createServer(3);
  const { getState, listIds } = await openTimeline(server);
  server.failListeners(new Error('Injected listener error'));
  server.addMessages(1);
  expect(getState().listenerError).not.toBeNull();
  await jest.runAllTimersAsync();
  expect(getState().listenerError).toBeNull();
  expect(listIds().at(-1)).toBe('m3');
});

describe.each([3, 2 * CHANGE_LIMIT])('a listener that has delivered %i changes', (changeCount) => {
  const summary = { workspaceId: 'w1', id: 'c1', lastEditedAt: null };
  let server, registry, history, timeline;
  const getLastText = () => timeline.store.getState().messages.at(-1).text;

  beforeEach(async () => {
    server = createServer(1);
    registry = createRegistry(server);
    history = registry.getHistory(TEST_CONVERSATION);
    history.retainListener();
    timeline = history.getTimeline(null);
    await timeline.moveToTarget({ type: 'newest' });
    await jest.advanceTimersByTimeAsync(0);
    for (let index = 0; index < changeCount; index += 1) server.addMessages(1);
  });

  test('is checked once, and not restarted', async () => {
    await jest.runAllTimersAsync();
    expect(history.replica.listenerRepairCount).toBe(0);
  });

  test.each([
    ['a message', () => server.addMessages(1)],
    ['an edit', () => server.updateMessage(changeCount, { text: 'edit' })],
  ])('and missed %s is repaired soon after its start', async (_description, runWrite) => {
    server.writeWithoutSnapshots(runWrite);
    await jest.runAllTimersAsync();
    expect(timeline.store.getState().messages.slice(-2)).toEqual(server.messages.slice(-2));
  });

  test.each([
    ['a reconnection', () => registry.resumeRequests()],
    ['a newer summary', () => registry.reconcileSummaries('w1', [{ ...summary, lastMessageAt: server.time }])],
  ])('and missed a later message is repaired after %s', async (_description, reportEvidence) => {
    await jest.runAllTimersAsync();
    server.writeWithoutSnapshots(() => server.addMessages(1));
    await reportEvidence();
    await jest.runAllTimersAsync();
    expect(getLastText()).toBe(server.messages.at(-1).text);
  });
});

test('a listener without a first snapshot is restarted', async () => {
  const server = createServer(3);
  jest.spyOn(server.reader, 'subscribeToChanges').mockReturnValueOnce(jest.fn());
  expect((await openTimeline(server)).getState().isSynchronized).toBe(true);
});
