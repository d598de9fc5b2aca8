import AsyncStorage from '@react-native-async-storage/async-storage';
import { SimpleFaker } from '@faker-js/faker';
import { delay, isEqual, range, unionBy } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import { createTeam } from '@dev/seed/team';
import { waitUntil } from '@dev/stack/processSupervisor';
import { backend, getOutcome } from '../support/functions';
import { startFaultProxy } from './faultProxy';
import { startClient } from './soakClient';

jest.mock('expo-network', () => ({}));
setLogLevel('silent');

const { SOAK_SEED = '2027', SOAK_CLIENT_COUNT = '4', SOAK_MESSAGE_COUNT = '120' } = process.env;
const TEAM_SIZE = 4;
const MESSAGE_COUNT_PER_CLIENT = Number(SOAK_MESSAGE_COUNT) / Number(SOAK_CLIENT_COUNT);
const MAX_QUEUE_LENGTH = 8;
/** Only a limit for a loaded machine: `waitUntil` reports a client that makes no progress much earlier. */
const SOAK_TIMEOUT_MS = 3_600_000;

/** For these users a write fails as long as they have a cache entry. */
const fullStorageUserIds = new Set();
const listCacheKeys = async (userId) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(`:${userId}:cache:`));
AsyncStorage.setItem.mockImplementation(async (key, value) => {
  const userId = key.split(':')[2];
  if (fullStorageUserIds.has(userId) && (key.includes(':cache:') || (await listCacheKeys(userId)).length > 0))
    throw new Error('QuotaExceededError');
  await AsyncStorage.multiSet([[key, value]]);
});

async function runDevice(device, random) {
  const { account, key, proxy, sentIds } = device;
  const pendingRequests = [];
  const startRequest = (runRequest) => {
    if (sentIds.length === 0) return;
    // A write that is pending when its client stops never settles.
    const outcome = getOutcome(runRequest(random.helpers.arrayElement(sentIds)));
    pendingRequests.push(Promise.race([outcome, device.client.termination]));
  };
  const enqueueMessage = async () => {
    const id = `${account.userId}-${random.string.alphanumeric(12)}`;
    await device.client.outbox.enqueueMessage({
      ...key,
      id,
      parentId: null,
      authorId: account.userId,
      content: { ...EMPTY_MESSAGE_CONTENT, text: id },
    });
    sentIds.push(id);
  };
  const restartClient = async (corruptStorage = async () => undefined) => {
    await device.client.stop();
    await corruptStorage();
    device.client = await startClient(device);
  };
  const operations = [
    { weight: 60, value: enqueueMessage },
    {
      weight: 6,
      value: () =>
        startRequest((id) =>
          device.client.writer.editMessage({ ...key, messageId: id }, { text: `${id} edited`, mentions: [] }),
        ),
    },
    { weight: 3, value: () => startRequest((id) => device.client.writer.deleteMessage({ ...key, messageId: id })) },
    {
      weight: 4,
      value: () =>
        startRequest((messageId) =>
          backend.callFunction(account, 'setReaction', { ...key, messageId, emoji: '👍', isActive: true }),
        ),
    },
    { weight: 1, value: proxy.dropConnections },
    {
      weight: 1,
      value: async () => {
        proxy.discardResponses();
        await enqueueMessage();
        await delay(200);
        proxy.dropConnections();
      },
    },
    { weight: 2, value: () => restartClient() },
    {
      weight: 1,
      value: () =>
        restartClient(async () =>
          AsyncStorage.multiSet(
            (await listCacheKeys(account.userId)).map((cacheKey) => [cacheKey, '{"savedAt":1,"val']),
          ),
        ),
    },
    { weight: 2, value: () => fullStorageUserIds.delete(account.userId) || fullStorageUserIds.add(account.userId) },
  ];

  const waitForQueueLength = (maxLength) =>
    waitUntil('the outbox', async () => device.client.outbox.store.getState().entries.length <= maxLength);
  device.client = await startClient(device);
  while (sentIds.length < MESSAGE_COUNT_PER_CLIENT) {
    await random.helpers.weightedArrayElement(operations)();
    await delay(random.number.int(60));
    await waitForQueueLength(MAX_QUEUE_LENGTH);
  }
  await waitForQueueLength(0);
  return Promise.all(pendingRequests);
}

/** Pages from the newest message to the first, and returns every message that the timeline showed. */
async function readWholeTimeline({ replica, timeline, retryFailedLoads }, newestUpdateTime) {
  await waitUntil('the listener', async () => {
    retryFailedLoads();
    await timeline.moveToTarget({ type: 'newest' });
    return timeline.range?.newer === null && replica.isSynchronized && replica.cursor >= newestUpdateTime;
  });
  let messages = timeline.store.getState().messages;
  await waitUntil('the first message', async () => {
    await timeline.loadPage('older');
    messages = unionBy(timeline.store.getState().messages, messages, ({ id }) => id);
    return !timeline.store.getState().hasOlder;
  });
  return messages;
}

/** A timeline may differ from the server only until its replica has verified the latest changes and its listener. */
async function expectTimeline(client, expected) {
  const newestUpdateTime = Math.max(...expected.map(({ updatedAt }) => updatedAt));
  const { replica } = client;
  const countRepairs = () => replica.invalidationCount + replica.listenerRepairCount;
  const repairCount = countRepairs();
  let messages = await readWholeTimeline(client, newestUpdateTime);
  if (!isEqual(messages, expected)) {
    await waitUntil(
      'the verification of changes',
      async () => !replica.isAwaitingVerification && !replica.isAwaitingListenerCheck,
    );
    if (countRepairs() > repairCount) messages = await readWholeTimeline(client, newestUpdateTime);
  }
  expect(messages).toEqual(expected);
}

/** Unlike `Promise.all`, it rejects only when no device is running, since a running one keeps Jest from exiting. */
async function runOnDevices(runTask) {
  const tasks = devices.map(runTask);
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}

const devices = [];

afterAll(() => Promise.all(devices.map(({ client, proxy }) => client.stop().then(proxy.close))));

test(
  `${SOAK_CLIENT_COUNT} clients exchange ${SOAK_MESSAGE_COUNT} messages under faults (seed ${SOAK_SEED})`,
  async () => {
    for (const _index of range(Number(SOAK_CLIENT_COUNT) / TEAM_SIZE)) {
      const { ana, bo, cy, dee, general } = await createTeam(backend);
      for (const account of [ana, bo, cy, dee])
        devices.push({ account, key: general, proxy: await startFaultProxy(), sentIds: [] });
    }
    const outcomes = await runOnDevices((device, index) =>
      runDevice(device, new SimpleFaker({ seed: Number(SOAK_SEED) + index })),
    );
    expect(outcomes.flat()).toContain('ok');
    expect(outcomes.flat()).not.toContain('invalid-request');

    await runOnDevices(async ({ account, key, client, sentIds }) => {
      const expected = await backend.listMessages(key);
      expect(expected.filter(({ authorId }) => authorId === account.userId).map(({ id }) => id)).toEqual(sentIds);
      await expectTimeline(client, expected);
    });
  },
  SOAK_TIMEOUT_MS,
);
