import { listCardRows, splitAppText } from '@domain/messages/appCards';
import { readSlackContent } from '../readSlackContent';

test('adjacent short fields share a row, and any other text has its own', () => {
  const fields = [
    { title: 'A', value: '1\n2', short: true },
    { title: 'B', value: '3', short: true },
    { title: 'C', value: '4' },
    { title: 'D', value: null, short: true },
  ];
  const [{ text, cards }] = readSlackContent({}, { text: 'Intro', attachments: [{ title: 'T', fields, footer: 'F' }] });
  expect(splitAppText(text, cards).cardTexts.map(listCardRows)).toEqual([
    [['**T**'], ['**A**\n1\n2', '**B**\n3'], ['**C**\n4'], ['**D**'], ['F']],
  ]);
});
