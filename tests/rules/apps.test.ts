import { listCollectionReaders, listReaders, listWriters, OWNER_PATH, WORKSPACE_PATH } from '../support/rules';

test.each(['apps', 'appEventReceipts'])('no client reads or writes %s', async (collectionId) => {
  const path = `${WORKSPACE_PATH}/${collectionId}`;
  expect(await listCollectionReaders(path)).toEqual([]);
  expect(await listReaders(`${path}/a1`, { [`${path}/a1`]: { tokenHash: 'hash' } })).toEqual([]);
  expect(await listWriters(`${path}/a1`, { tokenHash: null }, { tokenHash: 'forged' })).toEqual([]);
});

test('only the member who ran a command reads its private replies, and no client writes them', async () => {
  const path = `${OWNER_PATH}/commandRuns/r1`;
  const run = { privateReplies: [] };
  expect(await listReaders(path, { [path]: run })).toEqual(['owner']);
  expect(await listWriters(path, run, { responseCount: 0 })).toEqual([]);
});
