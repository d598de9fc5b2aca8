import {
  listCollectionReaders,
  listReaders,
  listWriters,
  PRIVATE_CHANNEL_PATH,
  PUBLIC_CHANNEL_PATH,
  WORKSPACE_MEMBERS,
  WORKSPACE_PATH,
} from '../support/rules';

test('no client reads or writes the preview cache', async () => {
  const cachePath = `${WORKSPACE_PATH}/linkPreviews`;
  expect(await listCollectionReaders(cachePath)).toEqual([]);
  expect(await listWriters(`${cachePath}/hash`, { metadata: null }, { metadata: { title: 'Forged' } })).toEqual([]);
});

test.each([
  [PUBLIC_CHANNEL_PATH, WORKSPACE_MEMBERS],
  [PRIVATE_CHANNEL_PATH, ['owner']],
])('only the readers of %s get its link images, and no client writes one', async (channelPath, expectedReaders) => {
  const path = `${channelPath}/messages/m1/linkImages/hash`;
  const image = { dataUrl: 'data:image/webp;base64,' };
  expect(await listReaders(path, { [path]: image })).toEqual(expectedReaders);
  expect(await listWriters(path, image, { dataUrl: 'https://site.test/pixel.png' })).toEqual([]);
});
