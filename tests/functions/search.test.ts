import { range } from 'es-toolkit';
import { createTeam } from '@dev/seed/team';
import { handleMessageChange } from '@functions/derivedData/messageTrigger';
import { MAX_SCANNED_ENTRY_COUNT } from '@functions/search/entryScanner';
import { getSearchEntriesPath } from '@functions/search/searchEntry';
import { replaceSearchEntries, updateSearchEntries } from '@functions/search/searchIndex';
import { backend, getOutcome, listDocuments } from '../support/functions';
import { writeCreation, writeDeletion, writeEdit } from '../support/messageChanges';
import { createFileContent, indexConversation } from '../support/searchIndex';
import { listSearchPages } from '../support/searchRequests';

let team;
beforeEach(async () => {
  team = await createTeam(backend);
});

const listEntries = async () =>
  (
    await Promise.all(['message', 'task'].map((type) => listDocuments(getSearchEntriesPath(team.workspaceId, type))))
  ).flat();
const listPages = (query, filters = {}, caller = team.ana) =>
  listSearchPages(caller, { workspaceId: team.workspaceId, query, ...filters });
const listTexts = async (...args) => (await listPages(...args)).flat().map(({ text }) => text);

async function writeIndexedMessage(key, seed) {
  const change = await writeCreation(backend, key, { authorId: team.bo.userId, ...seed });
  await updateSearchEntries(backend.dependencies, change);
  return change;
}

test.each([
  ['in order', [0, 1, 2, 3]],
  ['in reverse', [3, 2, 1, 0]],
  ['repeatedly', [1, 3, 0, 2, 3, 1, 1, 0]],
])('the index holds only current text when triggers run %s', async (_description, order) => {
  const first = await writeIndexedMessage(team.general, { text: 'Draft' });
  const second = await writeIndexedMessage(team.general, { text: 'Confidential' });
  const changes = [
    first,
    second,
    await writeEdit(backend, first, { text: 'OK' }),
    await writeDeletion(backend, second),
  ];
  for (const index of order) await handleMessageChange(backend.dependencies, changes[index]);
  expect((await listEntries()).map(({ text, terms }) => ({ text, terms }))).toEqual([
    { text: 'OK', terms: { '=ok': true, ok: true } },
  ]);
});

test('edited and deleted text is not returned while the trigger is pending', async () => {
  await writeEdit(backend, await writeIndexedMessage(team.general, { text: 'Code alpha' }), { text: 'Code beta' });
  await writeDeletion(backend, await writeIndexedMessage(team.general, { text: 'Code gamma' }));
  expect(await listTexts('alpha')).toEqual([]);
  expect(await listTexts('code')).toEqual(['Code beta']);
});

test('finds replies, file names and the addresses of labelled links', async () => {
  const parent = await writeIndexedMessage(team.general, { text: '**See** [this](https://example.com/Q3%20roadmap)' });
  await writeIndexedMessage(team.general, {
    text: '',
    parentId: parent.after.id,
    ...createFileContent('Q3_budget.xlsx'),
  });
  expect(await listTexts('roadmap')).toEqual(['See this\nhttps://example.com/Q3 roadmap']);
  expect(await listPages('budget')).toMatchObject([[{ parentId: parent.after.id, fileNames: ['Q3_budget.xlsx'] }]]);
});

test('whole words come first across pages, and quotation marks ask for them alone', async () => {
  const texts = [
    ...range(20).map((index) => `Two ships ${index}`),
    'We ship',
    'A relationship',
    'Shipping example.com',
  ];
  await backend.insertMessages(
    team.general,
    texts.map((text, index) => ({ authorId: team.bo.userId, text, createdAt: index + 1 })),
  );
  await indexConversation(backend, team.general);
  expect(await listTexts('ship')).toEqual([...texts.slice(0, 21).reverse(), 'Shipping example.com', 'A relationship']);
  expect(await listTexts('"ship"')).toEqual(['We ship']);
  expect(await listTexts('ship -two -we', { hasLink: true })).toEqual(['Shipping example.com']);
});

test('the longest message stays within Firestore’s index entries for a document', async () => {
  const text = range(4000)
    .map((index) => String.fromCodePoint(0x4e00 + index))
    .join('');
  await writeIndexedMessage(team.general, { text });
  expect(Object.keys((await listEntries())[0].terms)).toHaveLength(2 * text.length - 1);
});

test('a search by filters alone omits a message without text or files', async () => {
  for (const text of ['Agenda', '']) await writeIndexedMessage(team.general, { text });
  expect(await listTexts('', team.general)).toEqual(['Agenda']);
});

test('returns only what the caller can read now, and refuses invalid requests', async () => {
  const { ana, bo, cy, workspaceId } = team;
  const privateKey = await backend.createChannel(workspaceId, 'hiring', ana, [bo], { isPublic: false });
  await writeIndexedMessage(privateKey, { text: 'Offer private' });
  await writeIndexedMessage(await backend.createChannel(workspaceId, 'unjoined', ana, [bo]), { text: 'Offer public' });
  expect(await listTexts('offer')).toEqual(['Offer public', 'Offer private']);
  await backend.callFunction(ana, 'leaveChannel', privateKey);
  for (const caller of [ana, cy]) {
    expect(await listTexts('offer', {}, caller)).toEqual(['Offer public']);
    expect(await getOutcome(listTexts('offer', privateKey, caller))).toBe('not-found');
  }
  expect(await getOutcome(listTexts('offer', {}, await backend.createAccount('Eve')))).toBe('access-denied');
  expect(await getOutcome(listTexts('a'.repeat(201)))).toBe('search-query-length');
  expect(await getOutcome(backend.callFunction(ana, 'searchMessages', { workspaceId, query: '', cursor: 'a/b' }))).toBe(
    'invalid-request',
  );
});

test('finds a DM only for its members, and filters by conversation', async () => {
  const { ana, bo, cy, dee, workspaceId } = team;
  const userIds = [bo.userId, cy.userId];
  const directKey = await backend.callFunction(ana, 'openDirectConversation', { workspaceId, userIds });
  await writeIndexedMessage(directKey, { text: 'Salary direct' });
  await writeIndexedMessage(team.general, { text: 'Salary public' });
  for (const caller of [ana, bo, cy])
    expect(await listTexts('salary', {}, caller)).toEqual(['Salary public', 'Salary direct']);
  expect(await listTexts('salary', directKey)).toEqual(['Salary direct']);
  expect(await listTexts('salary', team.general)).toEqual(['Salary public']);
  expect(await listTexts('salary', {}, dee)).toEqual(['Salary public']);
  expect(await getOutcome(listTexts('salary', directKey, dee))).toBe('not-found');
});

test('pages newest first across more conversations than one query can name', async () => {
  for (const index of range(31)) {
    const key = await backend.createChannel(team.workspaceId, `private-${index}`, team.ana, [], { isPublic: false });
    await backend.insertMessages(
      key,
      [index, 61 - index].map((time) => ({ authorId: team.ana.userId, text: `Report ${time}`, createdAt: time + 1 })),
    );
    await indexConversation(backend, key);
  }
  const pages = await listPages('report');
  expect(pages.map(({ length }) => length)).toEqual([20, 20, 20, 2]);
  expect(pages.flat().map(({ text }) => text)).toEqual(range(61, -1, -1).map((time) => `Report ${time}`));
});

test('a page that reaches the scan limit carries a cursor', async () => {
  const texts = ['ship on', ...range(MAX_SCANNED_ENTRY_COUNT).map(() => 'on ship')];
  await backend.insertMessages(
    team.general,
    texts.map((text, index) => ({ authorId: team.bo.userId, text, createdAt: index + 1 })),
  );
  await indexConversation(backend, team.general);
  expect(await listPages('"ship on"')).toMatchObject([[], [{ text: 'ship on' }], []]);
});

test('a long source has one entry per 4,000 characters, which its message’s deletion removes', async () => {
  const card = await writeIndexedMessage(team.general, { text: 'Card' });
  const source = { ...team.general, messageId: card.after.id, sourceType: 'meetingNote' };
  const replaceText = (text) => replaceSearchEntries(backend.dependencies, source, () => [{ text, fileNames: [] }]);
  await replaceText(`${'item '.repeat(799)}boundary ${'item '.repeat(900)}conclusion`);
  expect(await listEntries()).toHaveLength(4);
  for (const query of ['boundary', 'conclusion'])
    expect(await listPages(query)).toMatchObject([[{ sourceType: 'meetingNote', messageId: card.after.id }]]);
  await replaceText('Shortened');
  expect(await listTexts('')).toEqual(['Shortened', 'Card']);
  await updateSearchEntries(backend.dependencies, await writeDeletion(backend, card));
  await replaceText('Late');
  expect(await listEntries()).toEqual([]);
});
