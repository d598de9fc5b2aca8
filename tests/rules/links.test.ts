import { listCollectionReaders, listWriters, WORKSPACE_PATH } from '../support/rules';

test('no client reads or writes the preview cache', async () => {
  const cachePath = `${WORKSPACE_PATH}/linkPreviews`;
  expect(await listCollectionReaders(cachePath)).toEqual([]);
  expect(await listWriters(`${cachePath}/hash`, { metadata: null }, { metadata: { title: 'Forged' } })).toEqual([]);
});
