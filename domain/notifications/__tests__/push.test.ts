import { formatMessagePush } from '../push';

test('a right-to-left author does not reorder the title of a push', () => {
  const { title } = formatMessagePush({ name: 'launch' }, 'נועה', { text: 'Ready' });
  expect(title).toBe('\u200E\u2068נועה\u2069 · #launch');
});
