import { range } from 'es-toolkit';
import { countUnreadMessages } from '@/services/conversations/readStates';
import { isAllowed, listAllowedActors, PRIVATE_CHANNEL_PATH, writeDocuments } from '../support/rules';

jest.mock('@/services/common/requests', () => ({ runRequest: (startRequest) => startRequest() }));

const TIMELINE_KEY = { workspaceId: 'w1', conversationId: 'private', parentId: null };
const AUTHOR_IDS = range(13).map((index) => `u${index}`);
const MESSAGES_BY_PATH = Object.fromEntries(
  AUTHOR_IDS.map((authorId) => [
    `${PRIVATE_CHANNEL_PATH}/messages/${authorId}`,
    { authorId, parentId: null, deletedAt: null, createdAt: new Date(1000) },
  ]),
);

test.each([1, 10, 11])('only a reader counts unread messages, without those of %i authors', async (ignoredCount) => {
  const counts = [];
  const actors = await listAllowedActors(async (firestore) => {
    counts.push(await countUnreadMessages({ firestore }, TIMELINE_KEY, AUTHOR_IDS.slice(0, ignoredCount), 0));
  }, MESSAGES_BY_PATH);
  expect(actors).toEqual(['owner']);
  expect(counts).toEqual([AUTHOR_IDS.length - ignoredCount]);
});

test('imported messages are not counted, and do not hide the unread ones after them', async () => {
  const origins = ['user', ...Array(150).fill('import'), 'app', 'system', 'import'];
  await writeDocuments(
    Object.fromEntries(
      origins.map((origin, index) => [
        `${PRIVATE_CHANNEL_PATH}/messages/reply${index}`,
        { origin, authorId: 'member', parentId: 'parent', deletedAt: null, createdAt: new Date(index + 1) },
      ]),
    ),
  );
  const threadKey = { ...TIMELINE_KEY, parentId: 'parent' };
  let unreadCount;
  await isAllowed('owner', async (firestore) => {
    unreadCount = await countUnreadMessages({ firestore }, threadKey, ['owner'], 0, origins.length);
  });
  expect(unreadCount).toBe(3);
});
