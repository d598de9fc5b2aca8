import { range } from 'es-toolkit';
import { countUnreadMessages } from '@/services/conversations/readStates';
import { listAllowedActors, PRIVATE_CHANNEL_PATH } from '../support/rules';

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
