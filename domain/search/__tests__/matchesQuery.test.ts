import textCases from '../../../tests/fixtures/textCases.json';
import { buildExcerpt } from '../buildExcerpt';
import { createQueryMatcher, matchesQuery } from '../matchesQuery';
import { buildTokenText } from '../tokens';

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
  ['relationship', 'ship', true],
  ['relationship', '"ship"', false],
  ['two ships', '"ship"', false],
  ['getUserById', 'id', true],
  ['getInvoiceById', 'invoices', true],
  ['قرأت الكتاب', 'كتاب', true],
  ["voici l'agenda", '"agenda"', true],
  ['three companies', 'company', true],
  ['one company', 'companies', true],
  ['the cache', 'caches', true],
  ['one person', 'people', true],
  ['review my PR', 'PRs', true],
  ['it works', 'its', false],
  ['the stand-up’s notes', 'standup', true],
  ['Standup at ten', 'stand-up', true],
  ['stand up at ten', 'stand‑up', true],
  ['daily-stand-up', '"stand-up"', true],
  ['dont ship', 'don’t', true],
  ['C# and C', 'c++', false],
  ['C++17', 'C++', true],
  ['we use C#.', 'c#', true],
  ['we use C++', 'c', false],
  ['ship the drafts', 'ship -draft', false],
  ['ship the redraft', 'ship -draft', true],
  ['ship on Friday', '-"on friday"', false],
  ['use --force', '--force', true],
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
  ['we ship', 'ship', 'whole'],
  ['two ships', 'ship', 'whole'],
  ['Stand-up', 'standup', 'whole'],
  ['relationship', 'ship', 'partial'],
  ['ship the INV4821', 'ship 4821', 'partial'],
])('%j matches query %j as %s', (text, query, expectedKind) => {
  expect(createQueryMatcher(query)(buildTokenText(text))).toBe(expectedKind);
});

test.each([
  ['Don’t skip the stand-up', 'dont standup -skip', '[Don’t] skip the [stand-up]'],
  ['Two invoices, INV4821', 'invoice 4821', 'Two [invoices], INV[4821]'],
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
