import textCases from '../../../tests/fixtures/textCases.json';
import { buildExcerpt } from '../buildExcerpt';
import { matchesQuery } from '../matchesQuery';

test.each(textCases.search)('query $query in $text matches: $expectedMatch', ({ text, query, expectedMatch }) => {
  expect(matchesQuery(text, query)).toBe(expectedMatch);
});

test.each([
  ['明日の会議は3時です', '会議', true],
  ['明日の会議は3時です', '議は3時', true],
  ['新しいiPhoneを買った', 'iphone', true],
  ['ｶﾞｲﾄﾞを読む', 'ガイド', true],
  ['ガイド', 'カイト', false],
  ['晚上,海边见', '上海', false],
  ['我家在上海东边。', '"海"', true],
  ['พรุ่งนี้มีประชุมตอนเช้า', 'ประชุม', true],
  ['주간회의록'.normalize('NFD'), '회의', true],
  ['Straße in Łódź, Søren', 'strasse lodz soren', true],
  ['İSTANBUL ılık', 'istanbul ILIK', true],
  ['ΚΟΣΜΟΣ', 'κοσ', true],
  ['κόσμος', 'ΚΟΣ', true],
  ['مُحَمَّد', 'محمد', true],
  ['Q3_budget-final.xlsx', 'budget xlsx', true],
  ['example of a company', 'example.com', false],
  ['relationship', 'ship', false],
  ['we ship online', '"ship on"', false],
  ['we ship online', '"ship on', true],
  ['we ship\non Friday', 'fri “ship on”', true],
  ['we ship on Friday', '“on ship”', false],
  ['we ship on Friday', 'friday,ship', true],
  ['I don’t know', "don't", true],
  ['plan B', 'b', true],
  ['done ❤️🎉', '🎉 ❤', true],
  ['really???', '???', false],
  ['anything', ' ', true],
])('%j matches query %j: %j', (text, query, expectedMatch) => {
  expect(matchesQuery(text, query)).toBe(expectedMatch);
});

test.each([
  ['Un menu VARIÉ', 'varie men', 'Un [men]u [VARIÉ]'],
  ['Große Straße 🎉', 'strasse 🎉', 'Große [Straße] [🎉]'],
  ['我家在上海东边。', '上海', '我家在[上海]东边。'],
  ['we ship\n\non time, ship it', '"ship on"', 'we [ship on] time, ship it'],
  ['shipping', 'shipp sh', '[shipp]ing'],
  [`${'filler '.repeat(100)}target end`, 'target', '…filler filler filler filler [target] end'],
  ['no match', '', 'no match'],
])('excerpt %# marks the matches in the original text', (text, query, expectedExcerpt) => {
  const segments = buildExcerpt(text, query).map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text));
  expect(segments.join('')).toBe(expectedExcerpt);
});
