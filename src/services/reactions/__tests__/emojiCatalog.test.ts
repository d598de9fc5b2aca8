import createEmojiPattern from 'emoji-regex';
import { range } from 'es-toolkit';
import { EMOJI_CATEGORIES, listCategoryEmojis, searchEmojis } from '../emojiCatalog';

test.each([
  ['rocket', '🚀'],
  ['Thumbs up', '👍'],
  [':tada:', '🎉'],
  ['+1', '👍'],
  ['heart', '❤️'],
  ['🦊', '🦊'],
])('the first result for %s is %s', (query, expectedEmoji) => {
  expect(searchEmojis(query, 0)[0].emoji).toBe(expectedEmoji);
});

test('the pattern that the server validates with matches every emoji of the picker', () => {
  const options = range(6).flatMap((toneIndex) =>
    EMOJI_CATEGORIES.flatMap((category) => listCategoryEmojis(category, toneIndex)),
  );
  const pattern = createEmojiPattern();
  expect(options.filter(({ emoji }) => emoji.match(pattern)?.[0] !== emoji)).toEqual([]);
});
