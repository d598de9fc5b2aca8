import { omit } from 'es-toolkit';
import { serverTimestamp } from 'firebase/firestore';
import { HOUR_MS } from '@domain/common/durations';
import { buildMessage, EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import {
  listCollectionReaders,
  listCreators,
  listUpdaters,
  listWriters,
  OWNER_PATH,
  PUBLIC_CHANNEL_PATH,
  WORKSPACE_PATH,
  writeDocuments,
} from '../support/rules';

const SAVED_PATH = `${OWNER_PATH}/savedMessages/public:m1`;
const savedMessage = {
  workspaceId: 'w1',
  userId: 'owner',
  conversationId: 'public',
  messageId: 'm1',
  savedAt: new Date(),
  remindAt: null,
};

beforeEach(() =>
  writeDocuments({
    [`${PUBLIC_CHANNEL_PATH}/messages/m1`]: {},
    [`${WORKSPACE_PATH}/conversations/private/messages/m1`]: {},
  }),
);

test('a missing message cannot be saved', async () => {
  expect(
    await listCreators(`${OWNER_PATH}/savedMessages/public:missing`, { ...savedMessage, messageId: 'missing' }),
  ).toEqual([]);
});

test('only the owner reads and writes a saved message and its reminder', async () => {
  const reminder = { remindAt: new Date(Date.now() + HOUR_MS) };
  expect(await listCollectionReaders(`${OWNER_PATH}/savedMessages`)).toEqual(['owner']);
  expect(await listWriters(SAVED_PATH, savedMessage, reminder)).toEqual(['owner']);
  expect(await listCreators(SAVED_PATH, { ...savedMessage, ...reminder })).toEqual(['owner']);
});

test.each([
  { remindAt: new Date(0) },
  { remindAt: Date.now() + HOUR_MS },
  { userId: 'member' },
  { workspaceId: 'w2' },
  { messageId: 'm2' },
  { text: 'A copy' },
])('a saved message with %j is denied', async (changes) => {
  expect(await listCreators(SAVED_PATH, { ...savedMessage, ...changes })).toEqual([]);
});

test('a message of an unreadable conversation cannot be saved', async () => {
  const path = `${WORKSPACE_PATH}/members/member/savedMessages/private:m1`;
  expect(await listCreators(path, { ...savedMessage, userId: 'member', conversationId: 'private' })).toEqual([]);
});

test('no client writes a pin', async () => {
  const path = `${PUBLIC_CHANNEL_PATH}/messages/m1`;
  const outgoing = {
    conversationId: 'public',
    authorId: 'owner',
    parentId: null,
    content: { ...EMPTY_MESSAGE_CONTENT, text: 'Plan' },
  };
  const message = omit(buildMessage(outgoing, serverTimestamp()), ['id']);
  const pin = { pinnedById: 'owner', pinnedAt: serverTimestamp(), updatedAt: serverTimestamp() };
  expect(await listCreators(path, { ...message, ...pin })).toEqual([]);
  expect(await listUpdaters(path, message, { ...pin, editedAt: serverTimestamp() })).toEqual([]);
});
