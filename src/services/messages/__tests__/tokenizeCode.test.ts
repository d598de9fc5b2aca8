import { tokenizeCode } from '../tokenizeCode';

test('tokens keep every character and have categories', () => {
  const code = 'const tag = "<b>"; // note\n';
  const tokens = tokenizeCode(code, 'ts');
  expect(tokens.map(({ text }) => text).join('')).toBe(code);
  expect(tokens.filter(({ category }) => category !== null)).toEqual([
    { text: 'const', category: 'keyword' },
    { text: '"<b>"', category: 'string' },
    { text: '// note', category: 'comment' },
  ]);
});

test('a language without a grammar has no tokens', () => expect(tokenizeCode('a', 'mermaid')).toBeNull());
