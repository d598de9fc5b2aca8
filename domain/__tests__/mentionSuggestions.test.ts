import textCases from '../../tests/fixtures/textCases.json';
import { extractMentionIds } from '../messages/extractMentionIds';
import { filterMentionTargets, findSuggestionQuery, insertSuggestion } from '../messages/mentionSuggestions';

test.each([
  ['hi @', ['u1', 'u2', 'u3', 'u4', 'u5']],
  ['@JUR', ['u3']],
  ['(@ana l', ['u2']],
  ['@oka', ['u5']],
  ['@B review', []],
  ['meet @ 5', []],
  ['bo@ana', []],
  ['`@ana', []],
  ['https://example.com/@ana', []],
])('%j suggests %j', (text, expectedIds) => {
  const query = findSuggestionQuery(text, text.length);
  const targets = query ? filterMentionTargets(textCases.members, query.namePrefix) : [];
  expect(targets.map(({ userId }) => userId)).toEqual(expectedIds);
});

test.each(['Ana Lee', 'O’Neil (ops)', '__root__', '*Star* `x`', 'jo_do', '田中', '🦊', 'Sam Jr.', 'sam@example.com'])(
  'a pick of %j in the middle of a text is a mention',
  (displayName) => {
    const { text, caretIndex } = insertSuggestion(
      'ask @x now',
      findSuggestionQuery('ask @x now', 6),
      `@${displayName}`,
    );
    expect(text.slice(caretIndex)).toBe('now');
    expect(extractMentionIds(text, [{ userId: 'u1', displayName }])).toEqual(['u1']);
  },
);
