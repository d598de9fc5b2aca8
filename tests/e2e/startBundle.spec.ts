import { gzipSync } from 'node:zlib';
import { getContextOptions } from '../support/browser';
import { expect, test } from '../support/fixtures';

test('no large library is shared by lazy chunks, which would load it at start', async () => {
  const fetchText = async (path) => (await fetch(getContextOptions().baseURL + path)).text();
  const [sharedChunkPath] = /\/_expo[^"]*__common[^"]*/.exec(await fetchText('/'));
  expect(gzipSync(await fetchText(sharedChunkPath)).length).toBeLessThan(80_000);
});
