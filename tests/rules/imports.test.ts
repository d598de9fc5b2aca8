import { listCollectionReaders, listReaders, listWriters, WORKSPACE_PATH, writeDocuments } from '../support/rules';

const IMPORT_PATH = `${WORKSPACE_PATH}/imports/i1`;
const ITEM_PATH = `${IMPORT_PATH}/skippedItems/s1`;

test.each([
  ['admin', ['admin']],
  ['owner', []],
  [null, []],
])('an import by %s and its report are read by %j', async (creatorId, expectedReaders) => {
  await writeDocuments({ [IMPORT_PATH]: { creatorId }, [ITEM_PATH]: { reason: 'notice' } });
  expect([await listReaders(IMPORT_PATH), await listReaders(ITEM_PATH)]).toEqual([expectedReaders, expectedReaders]);
});

test('only its requester reads an export', async () => {
  const path = `${WORKSPACE_PATH}/exports/personal:owner`;
  expect(await listReaders(path, { [path]: { requesterId: 'owner' } })).toEqual(['owner']);
  expect(await listCollectionReaders(`${WORKSPACE_PATH}/exports`)).toEqual([]);
});

test.each([IMPORT_PATH, ITEM_PATH, `${WORKSPACE_PATH}/exports/workspace:admin`])(
  'no client writes %s',
  async (path) => {
    expect(await listWriters(path, { creatorId: 'admin', requesterId: 'admin' }, { status: 'ready' })).toEqual([]);
  },
);

test.each([
  `${IMPORT_PATH}/queuedFiles/f1`,
  `${WORKSPACE_PATH}/importedPeople/U1`,
  `${WORKSPACE_PATH}/importedConversations/c1`,
])('no client reads or writes %s', async (path) => {
  expect(await listReaders(path, { [IMPORT_PATH]: { creatorId: 'admin' }, [path]: { email: null } })).toEqual([]);
  expect(await listWriters(path, { email: null }, { email: 'admin@example.test' })).toEqual([]);
});
