import AsyncStorage from '@react-native-async-storage/async-storage';
import { TEST_CONVERSATION } from '../../../../tests/support/memoryMessageServer';
import { createRegistry, createServer, openTimeline, readAllStorage } from '../../../../tests/support/timelineHarness';
import { LiveResultStore } from '../../common/liveResultStore';
import { UserStorage } from '../../common/userStorage';
import { expireCachedText } from '../expireCachedText';

jest.mock('../../auth/clearMediaCache', () => ({}));
jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

const { workspaceId, conversationId } = TEST_CONVERSATION;

test('an offline device drops what is before the cutoff, and keeps the rest and its drafts', async () => {
  const server = createServer(10);
  for (const index of [0, 5]) server.updateMessage(index, { text: 'Expired' });
  await (await openTimeline(server)).closeTimeline();
  server.isReachable = false;
  const cutoffTime = server.messages[6].createdAt;
  const storage = new UserStorage('u1');
  const createLists = (id, time, text) => ({
    publicSummaries: { id, lastMessageAt: time, lastMessage: { text } },
    'notifications:all::': { conversationId: id, messageCreatedAt: time, preview: { text } },
    'followedThreads:30': { conversationId: id, parentPreview: { text } },
  });
  const [expiredLists, retainedLists] = [
    createLists(conversationId, cutoffTime - 1, 'Expired'),
    createLists('exempt', 1, 'Kept'),
  ];
  for (const key of Object.keys(retainedLists))
    await storage.writeCache(`${workspaceId}:${key}`, [expiredLists[key], retainedLists[key]]);
  await storage.writeDurable('draft', 'Unsent');

  const results = new LiveResultStore();
  const threadsKey = [workspaceId, 'followedThreads', '30'];
  results.setResult(threadsKey, { data: [expiredLists['followedThreads:30'], retainedLists['followedThreads:30']] });

  const session = { histories: createRegistry(server), liveQueries: { results }, storage };
  await expireCachedText(session, workspaceId, (id) => (id === conversationId ? cutoffTime : -Infinity));
  expect(results.getResult(threadsKey).data).toEqual([retainedLists['followedThreads:30']]);
  const storedText = await readAllStorage();
  expect(storedText).not.toContain('Expired');
  expect(storedText.match(/Kept|Unsent/g)).toHaveLength(4);
  const { listIds, getState } = await openTimeline(server);
  expect(listIds()).toEqual(['m6', 'm7', 'm8', 'm9']);
  // The server can still have older messages, as it does when this device's clock is ahead.
  expect(getState().hasOlder).toBe(true);
});
