import { omit } from 'es-toolkit';
import { collection, getDocs, query, serverTimestamp, where } from 'firebase/firestore';
import { buildMessage } from '@domain/messages/message';
import { createOutgoingMessage } from '../support/memoryMessageServer';
import {
  listAllowedActors,
  listCollectionReaders,
  listCreators,
  listReaders,
  listUpdaters,
  listWriters,
  OWNER_PATH,
  PUBLIC_CHANNEL_PATH,
  WORKSPACE_MEMBERS,
  WORKSPACE_PATH,
  writeDocuments,
} from '../support/rules';

const MESSAGES_PATH = `${PUBLIC_CHANNEL_PATH}/messages`;
const THREADS_PATH = `${WORKSPACE_PATH}/threads`;
const outgoing = createOutgoingMessage('m1', { conversationId: 'public', authorId: 'owner' });
const message = omit(buildMessage(outgoing, serverTimestamp()), ['id']);
const edit = { text: 'Edited', editedAt: serverTimestamp(), updatedAt: serverTimestamp() };

test('a reply needs a top-level parent, which may be deleted', async () => {
  await writeDocuments({
    [`${MESSAGES_PATH}/parent`]: { ...message, text: '', deletedAt: new Date(1) },
    [`${MESSAGES_PATH}/reply`]: { ...message, parentId: 'parent' },
  });
  expect(await listCreators(`${MESSAGES_PATH}/m1`, { ...message, parentId: 'parent' })).toEqual(['owner']);
  expect(await listCreators(`${MESSAGES_PATH}/m1`, { ...message, parentId: 'reply' })).toEqual([]);
});

test.each([{ replyCount: 3 }, { replySummary: { lastReplyAt: 1, authorIds: [] } }, { forwardedAuthorId: 'admin' }])(
  'an author cannot write %j',
  async (fields) => {
    expect(await listCreators(`${MESSAGES_PATH}/m1`, { ...message, ...fields })).toEqual([]);
    expect(await listUpdaters(`${MESSAGES_PATH}/m1`, message, { ...edit, ...fields })).toEqual([]);
  },
);

test('a parent can be edited', async () => {
  expect(await listUpdaters(`${MESSAGES_PATH}/m1`, { ...message, replyCount: 3 }, edit)).toEqual(['owner']);
});

test('a thread is read as its conversation is, listed by its followers, and written by no client', async () => {
  expect(await listReaders(`${THREADS_PATH}/public:m1`)).toEqual(WORKSPACE_MEMBERS);
  expect(await listReaders(`${THREADS_PATH}/private:m1`)).toEqual(['owner']);
  expect(await listCollectionReaders(THREADS_PATH)).toEqual([]);
  expect(
    await listAllowedActors((firestore) =>
      getDocs(query(collection(firestore, THREADS_PATH), where('followerIds', 'array-contains', 'owner'))),
    ),
  ).toEqual(['owner']);
  expect(await listWriters(`${THREADS_PATH}/public:m1`, { followerIds: ['owner'] }, { followerIds: [] })).toEqual([]);
});

test('only its owner reads and writes a thread’s read position', async () => {
  const path = `${OWNER_PATH}/threadReadStates/public:m1`;
  await writeDocuments({ [`${WORKSPACE_PATH}/conversations/public/messages/m1`]: { parentId: null } });
  expect(await listCreators(path, { readPosition: 1 })).toEqual(['owner']);
  for (const threadId of ['public:missing', 'missing:m1', 'public:m1:1', 'public'])
    expect(await listCreators(`${OWNER_PATH}/threadReadStates/${threadId}`, { readPosition: 1 })).toEqual([]);
  expect(await listCollectionReaders(`${OWNER_PATH}/threadReadStates`)).toEqual(['owner']);
  expect(await listWriters(path, { readPosition: 2 }, { readPosition: 1 })).toEqual(['owner']);
  expect(await listCreators(path, { readPosition: 'latest' })).toEqual([]);
});
