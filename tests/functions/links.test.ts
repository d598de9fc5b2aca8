import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import { createTeam } from '@dev/seed/team';
import { createOutboundFetch } from '@functions/common/outboundHttp';
import { updateLinkPreviews } from '@functions/links/linkPreviews';
import { advanceClock, backend, getOutcome } from '../support/functions';
import { resolveToLoopback, startLoopbackServer } from '../support/loopbackServer';
import { writeCreation, writeDeletion, writeEdit } from '../support/messageChanges';

const WINDOWS_1251_TITLE = '<title>\xcf\xf0\xe8\xe2\xe5\xf2</title>';
const RESPONSES = {
  '/header-charset': ['text/html; charset=windows-1251', Buffer.from(WINDOWS_1251_TITLE, 'latin1')],
  '/meta-charset': ['text/html', Buffer.from(`<meta charset="windows-1251">${WINDOWS_1251_TITLE}`, 'latin1')],
  '/posts/one': [
    'text/html',
    '<title>Site</title><meta property="og:title" content="Café\n &amp; <b>"><meta name="description" content="About"><meta property="og:image" content="cover.png">',
  ],
  '/posts/cover.png': ['image/png', 'png'],
  '/missing-image': ['text/html', '<title>Plain</title><meta property="og:image" content="/gone.png">'],
  '/long': ['text/html', `<title>Long</title><!--${'a'.repeat(3e6)}`],
  '/file': ['application/zip', '<title>Archive</title>'],
  '/untitled': ['text/html', '<p>Text'],
  '/nested': ['text/html', `<title>Nested</title>${'<div>'.repeat(200_000)}`],
};

let team, site, origin, dependencies, beforeResponse;

beforeAll(async () => {
  team = await createTeam(backend);
});

beforeEach(async () => {
  beforeResponse = undefined;
  site = await startLoopbackServer(async ({ url }, response) => {
    await beforeResponse?.();
    const [contentType, body] = RESPONSES[url] ?? [];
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
      imageUrl: `${origin}/posts/cover.png`,
      fetchedAt: expect.any(Number),
    },
  ]);
});

test.each([
  ['/header-charset', 'Привет'],
  ['/meta-charset', 'Привет'],
  ['/missing-image', 'Plain'],
  ['/long', 'Long'],
])('%s gives the title %s and no image', async (path, title) => {
  expect((await runTrigger(await postMessage(origin + path))).linkPreviews).toMatchObject([{ title, imageUrl: null }]);
});

test.each(['/gone', '/file', '/untitled', '/nested'])('%s leaves the message as it is', async (path) => {
  const creation = await postMessage(origin + path);
  expect(await runTrigger(creation, creation)).toEqual(creation.after);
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
  const creation = await postMessage(`${origin}/meta-charset`);
  const changes = [creation, await writeEdit(backend, creation, { text: `${origin}/missing-image` })];
  const edited = await runTrigger(...order.map((index) => changes[index]));
  expect(edited.linkPreviews).toMatchObject([{ title: 'Plain' }]);
  expect(await runTrigger(...changes)).toEqual(edited);
  expect((await runTrigger(await writeDeletion(backend, creation), ...changes)).linkPreviews).toEqual([]);
});

test('a message that is deleted during the fetch gets no preview', async () => {
  const creation = await postMessage(`${origin}/meta-charset`);
  beforeResponse = async () => runTrigger(await writeDeletion(backend, creation));
  expect(await runTrigger(creation)).not.toHaveProperty('linkPreviews');
});

test('only the author removes a card, and it stays removed', async () => {
  const url = `${origin}/meta-charset`;
  const creation = await postMessage(url);
  await runTrigger(creation);
  const removeCard = (caller) =>
    getOutcome(backend.callFunction(caller, 'removeLinkCard', { ...team.general, messageId: creation.after.id, url }));
  expect([await removeCard(team.bo), await removeCard(team.ana)]).toEqual(['access-denied', 'ok']);
  const edit = await writeEdit(backend, creation, { text: `Read ${url}` });
  expect(await runTrigger(edit, creation)).toMatchObject({ linkPreviews: [], removedCardUrls: [url] });
  expect(JSON.stringify(await runTrigger(await writeDeletion(backend, creation)))).not.toContain(origin);
});
