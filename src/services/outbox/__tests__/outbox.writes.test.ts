import AsyncStorage from '@react-native-async-storage/async-storage';
import { DomainError } from '@domain/common/errors';
import { TEST_CONVERSATION } from '../../../../tests/support/memoryMessageServer';
import { createOutboxDevice, listStatuses } from '../../../../tests/support/memoryOutbox';
import { LiveQueryRegistry } from '../../common/liveQueries';
import { UserStorage } from '../../common/userStorage';
import {
  buildMarkUnreadOperation,
  buildReadingOperation,
  createReadStatesSource,
} from '../../conversations/readStates';
import { buildScheduleDeletionOperation } from '../../saved/scheduledMessageStore';
import { isUnsentEntry } from '../outboxEntry';

jest.useFakeTimers();
jest.mock('expo-network', () => ({}));

const timelineKey = { ...TEST_CONVERSATION, parentId: null };
const source = createReadStatesSource('w1', 'u1');
const buildReading = (position) => buildReadingOperation(timelineKey, 'u1', position);
const buildMarkUnread = (position) => buildMarkUnreadOperation(timelineKey, 'u1', position);

let device, outbox;
const listSentWrites = () => device.server.commitWrite.mock.calls.map(([write]) => write);

async function restartApp() {
  outbox.dispose();
  outbox = await device.startOutbox();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  device = createOutboxDevice({ isOnline: false });
  outbox = await device.startOutbox();
});

test.each([
  ['reading', [buildReading(25), buildReading(30)], 30],
  ['reading behind another device', [buildReading(10)], 20],
  ['reading, then Mark unread', [buildReading(30), buildMarkUnread(5)], 5],
  ['Mark unread between two readings', [buildReading(30), buildMarkUnread(5), buildReading(8)], 8],
  ['reading between two Mark unread', [buildMarkUnread(5), buildReading(8), buildMarkUnread(7)], 7],
])('offline %s moves the stored position from 20 after a restart', async (_name, operations, expectedPosition) => {
  for (const operation of operations) expect(await outbox.submitOperation(operation)).toBe(false);
  await restartApp();
  expect(listSentWrites()).toEqual([]);
  await device.reconnectOutbox(outbox);
  expect(source.overlay.applyWrites([{ id: 'c1', readPosition: 20 }], listSentWrites())).toEqual([
    { id: 'c1', readPosition: expectedPosition },
  ]);
  expect(await device.listStoredKeys()).toEqual([]);
});

test('scrolling offline stores one entry for a timeline, which is not listed as unsent', async () => {
  for (const position of [1, 2, 3]) await outbox.enqueueOperation(buildReading(position));
  expect(outbox.store.getState().entries.map(isUnsentEntry)).toEqual([false]);
});

test('a write that the SDK held during an outage is repeated after a restart', async () => {
  device.network.isOnline = true;
  const resumeWrites = device.server.stallWrites();
  const operation = buildMarkUnread(5);
  const [isApplied] = await Promise.all([outbox.submitOperation(operation), jest.advanceTimersByTimeAsync(60_000)]);
  expect([isApplied, listStatuses(outbox)]).toEqual([false, [`${operation.id} pending`]]);
  await restartApp();
  expect(listSentWrites()).toEqual([...operation.writes, ...operation.writes]);
  resumeWrites();
  await outbox.resumeRequests();
  expect(listStatuses(outbox)).toEqual([]);
});

test('a late refusal keeps a change of the user for review, and drops a background write', async () => {
  const operation = buildMarkUnread(5);
  await outbox.enqueueOperation(buildReading(30));
  await outbox.enqueueOperation(operation);
  device.server.commitWrite.mockRejectedValue(new DomainError('access-denied'));
  await device.reconnectOutbox(outbox);
  expect(listStatuses(outbox)).toEqual([`${operation.id} rejected access-denied`]);
});

test('the queued deletion of a scheduled message frees its files', async () => {
  device.server.reservedIds.add('a1');
  const message = { ...TEST_CONVERSATION, id: 'm1', authorId: 'u1', text: '', attachmentIds: ['a1'] };
  await outbox.enqueueOperation(buildScheduleDeletionOperation(message));
  await restartApp();
  await device.reconnectOutbox(outbox);
  expect([listSentWrites(), device.server.reservedIds.size]).toMatchObject([[{ type: 'delete', id: 'm1' }], 0]);
});

test("a committed write changes cached data, but not a listener's", async () => {
  const storage = new UserStorage('u1');
  const registry = new LiveQueryRegistry({}, storage);
  const subscribe = jest.fn(() => jest.fn());
  const getPosition = () => registry.results.getResult(source.key).data[0].readPosition;
  await storage.writeCache(source.key.join(':'), [{ id: 'c1', readPosition: 20 }]);
  registry.retainSource({ ...source, subscribe });
  await jest.advanceTimersByTimeAsync(0);
  registry.applyCommittedWrite(buildReading(30).writes[0]);
  expect(getPosition()).toBe(30);

  subscribe.mock.lastCall[1].onData([{ id: 'c1', readPosition: 40 }]);
  registry.applyCommittedWrite(buildMarkUnread(5).writes[0]);
  expect(getPosition()).toBe(40);
});
