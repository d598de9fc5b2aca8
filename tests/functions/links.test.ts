import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import { getLinkImagesPath } from '@domain/messages/linkPreview';
import { createTeam } from '@dev/seed/team';
import { createOutboundFetch } from '@functions/common/outboundHttp';
import { updateLinkPreviews } from '@functions/links/linkPreviews';
import { advanceClock, backend, getOutcome, listDocuments } from '../support/functions';
import { resolveToLoopback, startLoopbackServer } from '../support/loopbackServer';
import { writeCreation, writeDeletion, writeEdit } from '../support/messageChanges';

const COVER_IMAGE = readFileSync('dev/links/cover.png');
const WINDOWS_1251_TITLE = '<title>\xcf\xf0\xe8\xe2\xe5\xf2</title>';
const RESPONSES = {
  '/header-charset': ['text/html; charset=windows-1251', Buffer.from(WINDOWS_1251_TITLE, 'latin1')],
  '/meta-charset': ['text/html', Buffer.from(`<meta charset="windows-1251">${WINDOWS_1251_TITLE}`, 'latin1')],
  '/posts/one': [
    'text/html',
    '<title>Site</title><meta property="og:title" content="Café\n &amp; <b>"><meta name="description" content="About"><meta property="og:image" content="cover.png">',
  ],
  '/posts/cover.png': ['image/png', COVER_IMAGE],
  '/custom-image': ['text/html', '<title>Custom</title><meta property="og:image" content="/custom.png">'],
  '/missing-image': ['text/html', '<title>Plain</title><meta property="og:image" content="/gone.png">'],
  '/long': ['text/html', `<title>Long</title><!--${'a'.repeat(3e6)}`],
  '/file': ['application/zip', '<title>Archive</title>'],
  '/untitled': ['text/html', '<p>Text'],
  '/nested': ['text/html', `<title>Nested</title>${'<div>'.repeat(200_000)}`],
};

let team, site, origin, dependencies, beforeResponse, customImage;

beforeAll(async () => {
  team = await createTeam(backend);
});

beforeEach(async () => {
  beforeResponse = undefined;
  site = await startLoopbackServer(async ({ url }, response) => {
    await beforeResponse?.();
    const [contentType, body] = url === '/custom.png' ? ['image/png', customImage] : (RESPONSES[url] ?? []);
    if (url === '/short') response.writeHead(301, { Location: '/posts/one' }).end();
    else if (body) response.writeHead(200, { 'Content-Type': contentType }).end(body);
    else response.writeHead(404, { 'Content-Type': 'text/html' }).end('<title>Not found</title>');
  });
  origin = `http://site.test:${site.port}`;
  const fetchOutbound = createOutboundFetch({
    resolveHostname: resolveToLoopback,
    isAllowedDestination: ({ port }) => port === site.port,
  });
  dependencies = { ...backend.dependencies, fetchOutbound };
});

const postMessage = (text) => writeCreation(backend, team.general, { authorId: team.ana.userId, text });

const listImages = ({ id }) => listDocuments(getLinkImagesPath(team.general, id));
const createImage = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

async function runTrigger(...changes) {
  for (const change of changes) await updateLinkPreviews(dependencies, change);
  return backend.readMessage(team.general, changes[0].after.id);
}

test('a relative image is resolved against the page after a redirect', async () => {
  expect((await runTrigger(await postMessage(`See ${origin}/short`))).linkPreviews).toEqual([
    {
      url: `${origin}/short`,
      title: 'Café & <b>',
      description: 'About',
      imageId: expect.any(String),
      fetchedAt: expect.any(Number),
    },
  ]);
});

test.each(['/custom-image', '/custom.png'])('%s stores a card-sized copy of an incompressible image', async (path) => {
  const rawImageOptions = { width: 800, height: 600, channels: 4 };
  customImage = await sharp(randomBytes(rawImageOptions.width * rawImageOptions.height * rawImageOptions.channels), {
    raw: rawImageOptions,
  })
    .png()
    .toBuffer();
  const message = await runTrigger(await postMessage(origin + path));
  const images = await listImages(message);
  expect(images).toEqual([
    { id: message.linkPreviews[0].imageId, dataUrl: expect.stringMatching(/^data:image\/webp;/) },
  ]);
  const copy = sharp(Buffer.from(images[0].dataUrl.split(',')[1], 'base64'));
  expect(await copy.metadata()).toMatchObject({ format: 'webp', width: 640, height: 335 });
});

test.each([
  ['is an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['is a TIFF', () => createImage(9, 9).tiff().toBuffer()],
  ['is truncated', () => COVER_IMAGE.subarray(0, 2000)],
  ['exceeds 5 MiB', () => Buffer.concat([COVER_IMAGE], 5 * 1024 * 1024 + 1)],
  ['exceeds 16 megapixels', () => createImage(4001, 4000).png().toBuffer()],
])('a page whose image %s gets a preview without it', async (_description, createBody) => {
  customImage = await createBody();
  const message = await runTrigger(await postMessage(`${origin}/custom-image`));
  expect(message.linkPreviews).toMatchObject([{ title: 'Custom', imageId: null }]);
  expect(await listImages(message)).toEqual([]);
});

test('an image that two previews share is deleted with the last of them', async () => {
  const creationChange = await postMessage(`${origin}/short ${origin}/posts/one`);
  const countImages = async (...changes) => (await listImages(await runTrigger(...changes))).length;
  expect(await countImages(creationChange)).toBe(1);
  expect(await countImages(await writeEdit(backend, creationChange, { text: `${origin}/short` }))).toBe(1);
  expect(await countImages(await writeDeletion(backend, creationChange), creationChange)).toBe(0);
});

test('a second message gets the image from the cache', async () => {
  await runTrigger(await postMessage(`${origin}/posts/one`));
  expect(await listImages(await runTrigger(await postMessage(`${origin}/posts/one`)))).toHaveLength(1);
  expect(site.requestedPaths).toEqual(['/posts/one', '/posts/cover.png']);
});

test.each([
  ['/header-charset', 'Привет'],
  ['/meta-charset', 'Привет'],
  ['/missing-image', 'Plain'],
  ['/long', 'Long'],
])('%s gives the title %s and no image', async (path, title) => {
  expect((await runTrigger(await postMessage(origin + path))).linkPreviews).toMatchObject([{ title, imageId: null }]);
});

test.each(['/gone', '/file', '/untitled', '/nested'])('%s leaves the message as it is', async (path) => {
  const creationChange = await postMessage(origin + path);
  expect(await runTrigger(creationChange, creationChange)).toEqual(creationChange.after);
  expect(site.requestedPaths).toEqual([path]);
});

test('a page is fetched once in 24 hours, also for simultaneous messages', async () => {
  const postSimultaneously = async () => {
    const changes = await Promise.all(['', '#a', '#b'].map((hash) => postMessage(`${origin}/meta-charset${hash}`)));
    for (const message of await Promise.all(changes.map((change) => runTrigger(change))))
      expect(message.linkPreviews).toHaveLength(1);
    return site.requestedPaths.length;
  };
  expect(await postSimultaneously()).toBe(1);
  advanceClock(DAY_MS - MINUTE_MS);
  expect(await postSimultaneously()).toBe(1);
  advanceClock(2 * MINUTE_MS);
  expect(await postSimultaneously()).toBe(2);
});

test.each([[[0, 1]], [[1, 0]]])('edits and a deletion keep no stale preview in the order %j', async (order) => {
  const creationChange = await postMessage(`${origin}/meta-charset`);
  const changes = [creationChange, await writeEdit(backend, creationChange, { text: `${origin}/missing-image` })];
  const editedMessage = await runTrigger(...order.map((index) => changes[index]));
  expect(editedMessage.linkPreviews).toMatchObject([{ title: 'Plain' }]);
  expect(await runTrigger(...changes)).toEqual(editedMessage);
  expect(await runTrigger(await writeDeletion(backend, creationChange), ...changes)).not.toHaveProperty('linkPreviews');
});

test('a message that is deleted during the fetch gets no preview', async () => {
  const creationChange = await postMessage(`${origin}/meta-charset`);
  beforeResponse = async () => runTrigger(await writeDeletion(backend, creationChange));
  expect(await runTrigger(creationChange)).not.toHaveProperty('linkPreviews');
});

test('only the author removes a card, and it stays removed', async () => {
  const url = `${origin}/meta-charset`;
  const creationChange = await postMessage(url);
  await runTrigger(creationChange);
  const removeCard = (caller) =>
    getOutcome(
      backend.callFunction(caller, 'removeLinkCard', { ...team.general, messageId: creationChange.after.id, url }),
    );
  expect([await removeCard(team.bo), await removeCard(team.ana)]).toEqual(['access-denied', 'ok']);
  const edit = await writeEdit(backend, creationChange, { text: `Read ${url}` });
  expect(await runTrigger(edit, creationChange)).toMatchObject({ linkPreviews: [], removedCardUrls: [url] });
  expect(JSON.stringify(await runTrigger(await writeDeletion(backend, creationChange)))).not.toContain(origin);
});
