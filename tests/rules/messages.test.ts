import { omit } from 'es-toolkit';
import { deleteField, serverTimestamp } from 'firebase/firestore';
import { buildDeletionChanges, buildMessage, EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import {
  ARCHIVED_CHANNEL_PATH,
  listCollectionReaders,
  listCreators,
  listDeleters,
  listUpdaters,
  PRIVATE_CHANNEL_PATH,
  PUBLIC_CHANNEL_PATH,
  WORKSPACE_MEMBERS,
  WORKSPACE_PATH,
  writeDocuments,
} from '../support/rules';

const MESSAGE_PATH = `${PUBLIC_CHANNEL_PATH}/messages/m1`;
const outgoing = {
  conversationId: 'public',
  authorId: 'owner',
  parentId: null,
  content: { ...EMPTY_MESSAGE_CONTENT, text: 'Hello' },
};
const message = omit(buildMessage(outgoing, serverTimestamp()), ['id']);
const storedMessage = omit(buildMessage(outgoing, new Date(0)), ['id']);
const edit = { text: 'Edited', editedAt: serverTimestamp(), updatedAt: serverTimestamp() };
const deletion = buildDeletionChanges(serverTimestamp(), deleteField());

test('messages are read as their conversation is', async () => {
  expect(await listCollectionReaders(`${PUBLIC_CHANNEL_PATH}/messages`)).toEqual(WORKSPACE_MEMBERS);
  expect(await listCollectionReaders(`${PRIVATE_CHANNEL_PATH}/messages`)).toEqual(['owner']);
});

test('only the author creates, edits and deletes a message, and nobody removes its document', async () => {
  expect(await listCreators(MESSAGE_PATH, message)).toEqual(['owner']);
  expect(await listUpdaters(MESSAGE_PATH, storedMessage, edit)).toEqual(['owner']);
  expect(await listUpdaters(MESSAGE_PATH, storedMessage, deletion)).toEqual(['owner']);
  expect(await listDeleters(MESSAGE_PATH, storedMessage)).toEqual([]);
});

test.each([
  [true, []],
  [false, ['owner']],
])(
  'a DM with hasDepartedMember %s accepts messages from %j, and deletions',
  async (hasDepartedMember, expectedAuthors) => {
    const directPath = `${WORKSPACE_PATH}/conversations/dm`;
    await writeDocuments({
      [directPath]: {
        type: 'dm',
        isPublic: false,
        memberIds: ['member', 'owner'],
        archivedAt: null,
        hasDepartedMember,
      },
    });
    expect(await listCreators(`${directPath}/messages/m1`, { ...message, conversationId: 'dm' })).toEqual(
      expectedAuthors,
    );
    expect(await listUpdaters(`${directPath}/messages/m1`, storedMessage, deletion)).toEqual(['owner']);
  },
);

test.each([
  ['a', 4000],
  ['語', 4000],
  ['🎉', 2000],
])('%s repeated %i times is accepted, as the composer accepts it', async (character, count) => {
  expect(await listCreators(MESSAGE_PATH, { ...message, text: character.repeat(count) })).toEqual(['owner']);
});

test('a message mentions user ids and the channel', async () => {
  const mentions = ['member', '@channel'];
  expect(await listCreators(MESSAGE_PATH, { ...message, mentions })).toEqual(['owner']);
  expect(await listUpdaters(MESSAGE_PATH, storedMessage, { ...edit, mentions })).toEqual(['owner']);
});

test('the token of a mention does not count towards the length', async () => {
  const buildText = (length) => `${'a'.repeat(length)}<@${'u'.repeat(28)}>`;
  expect(await listCreators(MESSAGE_PATH, { ...message, text: buildText(3998) })).toEqual(['owner']);
  expect(await listCreators(MESSAGE_PATH, { ...message, text: buildText(4000) })).toEqual([]);
});

test('posting needs a joined channel that is not archived', async () => {
  expect(await listCreators(MESSAGE_PATH, { ...message, authorId: 'admin' })).toEqual([]);
  expect(
    await listCreators(`${ARCHIVED_CHANNEL_PATH}/messages/m1`, { ...message, conversationId: 'archived' }),
  ).toEqual([]);
});

test.each([
  ['text', ' \n'],
  ['text', 'a'.repeat(4001)],
  ['text', 7],
  ['conversationId', 'private'],
  ['parentId', 'missing'],
  ['reactions', { '👍': ['member'] }],
  ['attachmentIds', ['missing']],
  ['mentions', 'member'],
  ['mentions', [7]],
  ['mentions', ['a/b']],
  ['mentions', Array(51).fill('member')],
  ['linkPreviews', []],
  ['removedCardUrls', []],
  ['createdAt', new Date(1)],
  ['updatedAt', new Date(1)],
  ['editedAt', new Date(1)],
  ['deletedAt', new Date(1)],
  ['unknownField', 1],
])('an invalid %s is refused in a new message and in an edit (case %#)', async (field, value) => {
  expect(await listCreators(MESSAGE_PATH, { ...message, [field]: value })).toEqual([]);
  expect(await listUpdaters(MESSAGE_PATH, storedMessage, { ...edit, [field]: value })).toEqual([]);
});

test('a repeated send cannot overwrite the stored message', async () => {
  expect(await listUpdaters(MESSAGE_PATH, storedMessage, message)).toEqual([]);
});

test('a deletion erases the text and is final', async () => {
  expect(await listUpdaters(MESSAGE_PATH, storedMessage, { ...deletion, text: 'Hello' })).toEqual([]);
  expect(
    await listUpdaters(MESSAGE_PATH, { ...storedMessage, kind: 'deleted', text: '', deletedAt: new Date(1) }, edit),
  ).toEqual([]);
});
