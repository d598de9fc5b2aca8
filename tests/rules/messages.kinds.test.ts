import { omit } from 'es-toolkit';
import { deleteField, serverTimestamp } from 'firebase/firestore';
import { buildDeletionChanges, buildMessage, EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import { getMessagePolicy, MESSAGE_KIND_POLICIES, MESSAGE_ORIGIN_RESTRICTIONS } from '@domain/messages/messageKinds';
import { commitWrite, isAllowed, PUBLIC_CHANNEL_PATH, writeDocuments } from '../support/rules';

const MESSAGE_PATH = `${PUBLIC_CHANNEL_PATH}/messages/m1`;
const FIELDS_BY_KIND = {
  text: {},
  forward: { forwardedAuthorId: 'admin' },
  call: { call: { kind: 'voice', durationSec: 5, participantIds: ['owner'] } },
  notes: { notesCallId: 'call1' },
  app: { senderName: 'Deploys', cards: [{ lineIndex: 0, color: null }] },
  recap: { notesCallId: 'call1' },
  poll: { poll: { options: ['A', 'B'], isMultipleChoice: false, isClosed: false }, votes: { admin: [0] } },
  broadcast: { broadcastSource: { parentId: 'm0', messageId: 'm2' } },
  deleted: { deletedAt: new Date(1) },
};
const ORIGINS = ['user', 'app', 'import', 'system'];
const UNKNOWN_VALUE = 'constructor';
const ANNOTATIONS = {
  isBroadcast: true,
  pinnedById: 'admin',
  pinnedAt: new Date(1),
  linkPreviews: [{}],
  removedCardUrls: ['url'],
  missingFiles: [{}],
  placeholderIds: ['p1'],
  importBase: { partCount: 1 },
};

const EXPECTED_CREATABLE = ['text/user'];
const EXPECTED_EDITABLE = ['text/user', 'text/import'];

const outgoing = {
  conversationId: 'public',
  authorId: 'owner',
  parentId: null,
  content: { ...EMPTY_MESSAGE_CONTENT, text: 'Hello' },
};
const message = omit(buildMessage(outgoing, serverTimestamp()), ['id']);
const edit = { text: 'Edited', editedAt: serverTimestamp(), updatedAt: serverTimestamp() };
const deletion = buildDeletionChanges(serverTimestamp(), deleteField());

async function canCreate(fields) {
  await writeDocuments({ [MESSAGE_PATH]: null });
  return isAllowed('owner', (firestore) => commitWrite(firestore, 'set', MESSAGE_PATH, { ...message, ...fields }));
}

async function canUpdate(storedFields, changes) {
  await writeDocuments({ [MESSAGE_PATH]: { ...message, ...storedFields } });
  return isAllowed('owner', (firestore) => commitWrite(firestore, 'update', MESSAGE_PATH, changes));
}

test('the tables cover every kind and origin', () => {
  expect(Object.keys(FIELDS_BY_KIND).sort()).toEqual(Object.keys(MESSAGE_KIND_POLICIES).sort());
  expect(ORIGINS).toEqual(Object.keys(MESSAGE_ORIGIN_RESTRICTIONS));
});

describe.each([...Object.entries(FIELDS_BY_KIND), [UNKNOWN_VALUE, {}]])('kind %s', (kind, kindFields) => {
  test.each([...ORIGINS, UNKNOWN_VALUE])('with origin %s has the same policy in code and rules', async (origin) => {
    const storedFields = { ...kindFields, kind, origin };
    const isEditable = EXPECTED_EDITABLE.includes(`${kind}/${origin}`);
    expect(getMessagePolicy(storedFields).isEditable).toBe(isEditable);
    expect(await canUpdate(storedFields, edit)).toBe(isEditable);
    expect(await canUpdate(storedFields, deletion)).toBe(kind !== 'deleted');
    expect(await canCreate({ kind, origin })).toBe(EXPECTED_CREATABLE.includes(`${kind}/${origin}`));
  });
});

test('an edit changes neither the kind nor the origin', async () => {
  expect(await canUpdate({ kind: 'notes' }, { ...edit, kind: 'text' })).toBe(false);
  expect(await canUpdate({}, { ...edit, origin: 'import' })).toBe(false);
});

test('a deletion must erase every field that is not common', async () => {
  const { forward, call, notes, app, poll, broadcast } = FIELDS_BY_KIND;
  const storedFields = {
    ...forward,
    ...call,
    ...notes,
    ...app,
    ...poll,
    ...broadcast,
    ...ANNOTATIONS,
    kind: 'call',
    reactions: { '👍': ['admin'] },
  };
  expect(await canUpdate(storedFields, deletion)).toBe(true);
  for (const fieldName of Object.keys(storedFields))
    expect([fieldName, await canUpdate(storedFields, omit(deletion, [fieldName]))]).toEqual([fieldName, false]);
});

test.each([
  ['origin', 'system'],
  ['conversationId', 'private'],
  ['authorId', 'admin'],
  ['parentId', 'm2'],
  ['createdAt', new Date(1)],
  ['editedAt', new Date(1)],
  ['replyCount', 0],
  ['tasks', []],
])('a deletion must keep %s', async (fieldName, value) => {
  const storedFields = { replyCount: 2, replySummary: { lastReplyAt: 1, authorIds: ['admin'] }, tasks: [{ id: 't1' }] };
  expect(await canUpdate(storedFields, deletion)).toBe(true);
  expect(await canUpdate(storedFields, { ...deletion, [fieldName]: value })).toBe(false);
  expect(await canUpdate(storedFields, { ...deletion, [fieldName]: deleteField() })).toBe(false);
});
