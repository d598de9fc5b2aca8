import { buildMemberNameIndex, buildNameKeys, getFilterKey, getFirstWordKey } from '../nameIndex';

test.each([
  ['Zoë Ångström', ''],
  ['Zoë Ångström', '  ZOE '],
  ['Zoë Ångström', '@angs z'],
  ['Zoë Ångström', 'zoe.work@example.test'],
  ['Hubert Wolfeschlegelsteinhausen', 'wolfeschlegelstein'],
  ["Seán O'Brien-Day", 'o’bri'],
  ['田中太郎', '太郎'],
  ['田中太郎', '中太郎'],
])('the member %s has the key of the filter "%s"', (displayName, filter) => {
  const { nameKeys } = buildMemberNameIndex({ displayName, email: 'zoe.work@example.test' });
  expect(nameKeys).toContain(getFilterKey(filter));
});

test('a filter of punctuation has no key, so it does not read every name', () => {
  expect(getFilterKey('?!')).toBeNull();
});

test('an email domain is not indexed', () => {
  expect(buildMemberNameIndex({ displayName: 'Ana', email: 'ana@example.test' }).nameKeys).not.toContain('example');
});

test.each([
  ['Bo Kim', 'bo, hello', true],
  ['Bo Kim', 'Bob', false],
  ['Bob Ray', 'Bo', false],
  ["O'Neil", 'o’neil?', true],
  ['田中太郎', '田中太郎さん', true],
])('the first word of %s matches the typed text "%s": %s', (displayName, text, expected) => {
  expect(buildMemberNameIndex({ displayName, email: '' }).nameKeys.includes(getFirstWordKey(text))).toBe(expected);
});

test.each(['#launch', 'plan', 'launch-pl', 'Launch Plan'])('a channel has the key of the filter "%s"', (filter) => {
  expect(buildNameKeys('launch-plan')).toContain(getFilterKey(filter));
});
