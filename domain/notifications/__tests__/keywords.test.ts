import { createKeywordMatcher, parseKeywords } from '../keywords';

test.each([
  ['outage', 'An OUTAGE!', true],
  ['outage', 'No outages', false],
  [' pricing  page ;x', 'the pricing page is live', true],
  ['pricing page', 'page about pricing', false],
  ['café', 'Cafe at 5', true],
  ['障害、launch', '本番で障害が発生', true],
  [' , ;', 'Anything', false],
])('keywords %j in %j match: %s', (keywords, text, isMatch) => {
  expect(createKeywordMatcher(text)(parseKeywords(keywords))).toBe(isMatch);
});
