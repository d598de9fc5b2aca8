import { collection, getDocs, query, serverTimestamp, where } from 'firebase/firestore';
import {
  listAllowedActors,
  listCollectionReaders,
  listReaders,
  listUpdaters,
  listWriters,
  PUBLIC_CHANNEL_PATH,
  WORKSPACE_MEMBERS,
  WORKSPACE_PATH,
} from '../support/rules';

const TASKS_PATH = `${WORKSPACE_PATH}/tasks`;
const TASK_PATH = `${TASKS_PATH}/t1`;
const reopenChanges = { status: 'open', completedAt: null, completerId: null };
const completion = { status: 'done', completedAt: serverTimestamp(), completerId: 'owner' };
const task = {
  title: 'Review',
  ownerId: 'owner',
  creatorId: 'member',
  readerIds: ['member', 'owner'],
  ...reopenChanges,
};

test('only its owner and its creator read a private task', async () => {
  const listOwnerTasks = (firestore) =>
    getDocs(query(collection(firestore, TASKS_PATH), where('readerIds', 'array-contains', 'owner')));
  expect(await listReaders(TASK_PATH, { [TASK_PATH]: task })).toEqual(['owner', 'member']);
  expect(await listAllowedActors(listOwnerTasks)).toEqual(['owner']);
  expect(await listCollectionReaders(TASKS_PATH)).toEqual([]);
  expect(await listReaders(`${TASKS_PATH}/missing`)).toEqual(WORKSPACE_MEMBERS);
});

test.each([
  ['public', false, WORKSPACE_MEMBERS],
  ['private', false, ['owner', 'admin']],
  ['public', true, ['admin']],
])('a task in the %s channel with isPrivate %s is read by %j', async (sourceConversationId, isPrivate, readers) => {
  const stored = { ...task, readerIds: ['admin'], sourceConversationId, isPrivate };
  expect(await listReaders(TASK_PATH, { [TASK_PATH]: stored })).toEqual(readers);
});

test('a query that can return private tasks of a conversation is refused', async () => {
  const listChannelTasks = (firestore) =>
    getDocs(query(collection(firestore, TASKS_PATH), where('sourceConversationId', '==', 'public')));
  expect(await listAllowedActors(listChannelTasks)).toEqual([]);
});

test('the readers of its conversation read a decision, and no client writes one', async () => {
  const path = `${WORKSPACE_PATH}/decisions/d1`;
  const decision = { statement: 'We ship', creatorId: 'owner', sourceConversationId: 'private' };
  expect(await listReaders(path, { [path]: decision })).toEqual(['owner']);
  expect(await listReaders(path, { [path]: { ...decision, sourceConversationId: 'public' } })).toEqual(
    WORKSPACE_MEMBERS,
  );
  expect(await listCollectionReaders(`${WORKSPACE_PATH}/decisions`)).toEqual([]);
  expect(await listWriters(path, decision, { statement: 'Changed' })).toEqual([]);
});

test('only its owner completes and reopens a task', async () => {
  expect(await listUpdaters(TASK_PATH, task, completion)).toEqual(['owner']);
  expect(await listUpdaters(TASK_PATH, { ...task, ...completion }, reopenChanges)).toEqual(['owner']);
});

test.each([
  { completedAt: null },
  { completedAt: new Date(0) },
  { completerId: 'member' },
  { status: 'open' },
  { status: 'archived' },
  { title: 'Changed' },
])('a completion with %j is refused', async (fields) => {
  expect(await listUpdaters(TASK_PATH, task, { ...completion, ...fields })).toEqual([]);
});

test('no client creates, deletes, reassigns or edits a task', async () => {
  const changes = {
    ownerId: 'admin',
    isPrivate: false,
    creatorId: 'owner',
    readerIds: ['owner', 'admin'],
    dueAt: new Date(0),
    dueNotifiedAt: new Date(0),
  };
  expect(await listWriters(TASK_PATH, task, changes)).toEqual([]);
});

test('no client writes the tasks of a message', async () => {
  const path = `${PUBLIC_CHANNEL_PATH}/messages/m1`;
  const message = {
    kind: 'text',
    origin: 'user',
    authorId: 'owner',
    text: 'Hello',
    quotedId: null,
    mentions: [],
    attachmentIds: [],
    attachments: [],
    deletedAt: null,
    tasks: [{ id: 't1' }],
  };
  const edit = { text: 'Edited', editedAt: serverTimestamp(), updatedAt: serverTimestamp() };
  expect(await listUpdaters(path, message, edit)).toEqual(['owner']);
  expect(await listUpdaters(path, message, { ...edit, tasks: [] })).toEqual([]);
});
