import { omit } from 'es-toolkit';
import { collection, getDocs, query, serverTimestamp, where } from 'firebase/firestore';
import { buildMessage, EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import {
  listAllowedActors,
  listCollectionReaders,
  listCreators,
  listReaders,
  listUpdaters,
  listWriters,
  OWNER_PATH,
  WORKSPACE_PATH,
  writeDocuments,
} from '../support/rules';

const DM_PATH = `${WORKSPACE_PATH}/conversations/dm`;
const createBlock = (blockedUserId) => ({ blockedUserId, createdAt: new Date() });

test('only the blocker lists and writes blocks, and the blocked person gets the one that names them', async () => {
  const path = `${OWNER_PATH}/memberBlocks/admin`;
  expect(await listCreators(path, createBlock('admin'))).toEqual(['owner']);
  expect(await listWriters(path, createBlock('admin'), { createdAt: new Date(0) })).toEqual(['owner']);
  expect(await listCollectionReaders(`${OWNER_PATH}/memberBlocks`)).toEqual(['owner']);
  expect(await listReaders(path)).toEqual(['owner', 'admin']);
});

test.each([
  ['owner', createBlock('owner')],
  ['nonMember', createBlock('nonMember')],
  ['admin', createBlock('member')],
  ['admin', { ...createBlock('admin'), note: 'Rude' }],
])('an invalid block of %s is denied', async (id, block) => {
  expect(await listCreators(`${OWNER_PATH}/memberBlocks/${id}`, block)).toEqual([]);
});

test('a block denies messages, edits and typing signals in the DM, and still allows deletions', async () => {
  const messagePath = `${DM_PATH}/messages/m1`;
  const blockPath = `${WORKSPACE_PATH}/members/member/memberBlocks/owner`;
  const updatedAt = serverTimestamp();
  const content = { ...EMPTY_MESSAGE_CONTENT, text: 'Hello' };
  const message = omit(buildMessage({ conversationId: 'dm', authorId: 'owner', parentId: null, content }, updatedAt), [
    'id',
  ]);
  const listWritersByOperation = async () => [
    await listCreators(messagePath, message),
    await listUpdaters(messagePath, message, { text: 'Edited', editedAt: updatedAt, updatedAt }),
    await listCreators(`${DM_PATH}/typingSignals/owner`, { parentId: null, updatedAt }),
    await listUpdaters(messagePath, message, {
      ...EMPTY_MESSAGE_CONTENT,
      kind: 'deleted',
      deletedAt: updatedAt,
      updatedAt,
    }),
  ];

  await writeDocuments({
    [DM_PATH]: { type: 'dm', isPublic: false, memberIds: ['member', 'owner'], archivedAt: null },
    [blockPath]: createBlock('owner'),
  });
  expect(await listWritersByOperation()).toEqual([[], [], [], ['owner']]);
  await writeDocuments({ [blockPath]: null });
  expect(await listWritersByOperation()).toEqual([['owner'], ['owner'], ['owner'], ['owner']]);
});

test('only admins read reports, none about themselves, and no client writes one', async () => {
  const path = `${WORKSPACE_PATH}/reports`;
  expect(await listReaders(`${path}/r1`, { [`${path}/r1`]: { reportedUserId: 'member' } })).toEqual(['admin']);
  expect(await listReaders(`${path}/r1`, { [`${path}/r1`]: { reportedUserId: 'admin' } })).toEqual([]);
  expect(await listCollectionReaders(path)).toEqual([]);
  expect(
    await listAllowedActors((firestore) =>
      getDocs(query(collection(firestore, path), where('reportedUserId', '!=', 'admin'))),
    ),
  ).toEqual(['admin']);
  expect(
    await listWriters(`${WORKSPACE_PATH}/reports/r1`, { reporterId: 'owner', outcome: null }, { outcome: 'dismissed' }),
  ).toEqual([]);
});
