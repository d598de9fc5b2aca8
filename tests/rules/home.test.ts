import { range } from 'es-toolkit';
import { MAX_SECTION_COUNT, MAX_SECTION_NAME_LENGTH } from '@domain/home/homeLayout';
import { listCreators, listReaders, listUpdaters, OWNER_PATH } from '../support/rules';

const LAYOUT_PATH = `${OWNER_PATH}/settings/homeLayout`;
const buildNames = (count, name) => Object.fromEntries(range(count).map((index) => [`s${index}`, name]));
const layout = {
  sectionNames: { ...buildNames(MAX_SECTION_COUNT, 'x'.repeat(MAX_SECTION_NAME_LENGTH)), s0: 'Projets d’été 🚀' },
  sectionOrder: ['s1', 's0'],
  conversationSections: { public: 's1' },
  collapsedSections: { channel: true },
  isRecentFirst: true,
};

test('only its owner reads and writes the layout of Home', async () => {
  expect(await listReaders(LAYOUT_PATH, { [LAYOUT_PATH]: layout })).toEqual(['owner']);
  expect(await listCreators(LAYOUT_PATH, layout)).toEqual(['owner']);
  expect(await listUpdaters(LAYOUT_PATH, layout, { sectionNames: {} })).toEqual(['owner']);
  expect(await listCreators(`${OWNER_PATH}/settings/other`, layout)).toEqual([]);
});

test.each([
  { role: 'admin' },
  { sectionNames: { s1: '' } },
  { sectionNames: { s1: 7 } },
  { sectionNames: { s1: 'x'.repeat(MAX_SECTION_NAME_LENGTH + 1) } },
  { sectionNames: buildNames(MAX_SECTION_COUNT + 1, 'x') },
  { sectionOrder: 's1' },
  { conversationSections: { public: { id: 's1' } } },
  { collapsedSections: { channel: 'yes' } },
  { isRecentFirst: 1 },
])('invalid layout %# is denied', async (fields) => {
  expect(await listCreators(LAYOUT_PATH, fields)).toEqual([]);
});

test('only its owner reads and writes how far they have seen the decisions', async () => {
  const path = `${OWNER_PATH}/settings/catchUp`;
  const state = { decisionPosition: 1 };
  expect(await listReaders(path, { [path]: state })).toEqual(['owner']);
  expect(await listCreators(path, state)).toEqual(['owner']);
  expect(await listUpdaters(path, state, { decisionPosition: 2 })).toEqual(['owner']);
  for (const invalidState of [{ decisionPosition: 'now' }, { ...state, text: 'Hi' }])
    expect(await listCreators(path, invalidState)).toEqual([]);
});
