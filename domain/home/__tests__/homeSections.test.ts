import { DEFAULT_HOME_LAYOUT, listOwnSectionIds } from '../homeLayout';
import { buildHomeSections } from '../homeSections';

const createItem = (id, fields = {}) => ({ id, type: 'channel', isFavorite: false, ...fields });
const listSections = (conversations, layout = {}) =>
  buildHomeSections(
    conversations,
    { ...DEFAULT_HOME_LAYOUT, ...layout },
    {
      getName: ({ id }) => id,
      hasCall: (item) => item.hasCall,
      isPrioritized: (item) => item.isUnread,
    },
  )
    .filter((section) => section.conversations.length > 0)
    .map((section) => `${section.id}: ${section.conversations.map(({ id }) => id).join(' ')}`);

test('names order a section whatever the activity, unless recent comes first', () => {
  const conversations = ['team-10', 'Zoo', 'été', 'team-2'].map((id) => createItem(id));
  expect(listSections(conversations)).toEqual(['channel: été team-2 team-10 Zoo']);
  expect(listSections([...conversations].reverse())).toEqual(listSections(conversations));
  expect(listSections(conversations, { isRecentFirst: true })).toEqual(['channel: team-10 Zoo été team-2']);
});

test('calls and then unread DMs come first, and each conversation appears once', () => {
  expect(
    listSections([
      createItem('cy', { type: 'dm', isUnread: true, isFavorite: true }),
      createItem('bo', { type: 'dm', isUnread: true, hasCall: true }),
      createItem('design', { hasCall: true }),
      createItem('ana', { type: 'dm' }),
    ]),
  ).toEqual(['priority: bo design cy', 'dm: ana']);
});

test('a favourite precedes an own section, and a deleted section releases its conversations', () => {
  const layout = { sectionNames: { s1: 'Work' }, conversationSections: { a: 's1', b: 's1', c: 'deleted' } };
  expect(listSections([createItem('a', { isFavorite: true }), createItem('b'), createItem('c')], layout)).toEqual([
    'favorite: a',
    's1: b',
    'channel: c',
  ]);
});

test('an order that a second device overwrote loses no section', () => {
  const layout = { ...DEFAULT_HOME_LAYOUT, sectionNames: { a: 'A', b: 'B' }, sectionOrder: ['deleted', 'b', 'b'] };
  expect(listOwnSectionIds(layout)).toEqual(['b', 'a']);
});
