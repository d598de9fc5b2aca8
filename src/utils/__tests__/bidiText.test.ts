import '@/i18n';
import { t } from 'i18next';
import { getParagraphStyle, isolateText, joinTexts } from '../bidiText';

const wrapText = (text) => `\u200E\u2068${text}\u2069`;

test('interpolation isolates right-to-left values and changes no others', () => {
  expect(t('people.viewProfile', { name: 'نور حداد' })).toBe(`View profile of ${wrapText('نور حداد')}`);
  expect(t('people.viewProfile', { name: 'Zoë <O’Neil> & 李/🙂' })).toBe('View profile of Zoë <O’Neil> & 李/🙂');
  expect(t('common.unreadCount', { count: 3 })).toBe('3 unread');
});

test.each([
  ['a\u202Eb', 'a\u202Eb'],
  ['\u2069\u202Eb', '\u202Eb'],
  ['a\u2067b', 'a\u2067b\u2069'],
  [wrapText('נועה'), wrapText('נועה')],
])('control characters cannot escape the isolation of %j', (text, expectedContent) => {
  expect(isolateText(text)).toBe(wrapText(expectedContent));
});

test('joinTexts omits empty parts, and isolates only when there are several', () => {
  expect(joinTexts(['נועה', false, '', '12:30'])).toBe(`${wrapText('נועה')} · 12:30`);
  expect(joinTexts(['Ana', 'Ben'], ', ')).toBe('Ana, Ben');
  expect(joinTexts([null, 'נועה'])).toBe('נועה');
});

test.each([
  ['مرحبا Ana', 'right'],
  ['🙂 1. שלום', 'right'],
  ['Hello نور', undefined],
  ['你好 نور', undefined],
  ['', undefined],
])('the alignment of %j is %s', (text, expectedAlignment) => {
  expect(getParagraphStyle(text)?.textAlign).toBe(expectedAlignment);
});
