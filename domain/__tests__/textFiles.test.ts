import { decodeTextFile, isTextFile } from '../media/textFiles';

const TEXT = 'Größe 12 €\nnext';

test.each([
  ['UTF-8', Buffer.from(TEXT), TEXT],
  ['UTF-8 with a byte order mark and CRLF', Buffer.from(`\ufeff${TEXT.replace('\n', '\r\n')}`), TEXT],
  ['UTF-8 that is cut inside a character', Buffer.from('ö€').subarray(0, 4), 'ö'],
  ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le'), TEXT],
  ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16(), TEXT],
  ['Latin-1', Buffer.from('Größe 12', 'latin1'), 'Größe 12'],
  ['colour codes', Buffer.from('\u001b[1;31mfailed\u001b[0m'), 'failed'],
  ['no bytes', Buffer.alloc(0), ''],
])('decodes %s', (_name, bytes, expected) => {
  expect(decodeTextFile(bytes)).toBe(expected);
});

test('binary data is refused', () => {
  expect(() => decodeTextFile(Buffer.from([0x47, 0, 0xb0]))).toThrow(
    expect.objectContaining({ code: 'media-unreadable' }),
  );
});

test.each([
  ['app.LOG.2', 'application/octet-stream', true],
  ['notes', 'text/plain', true],
  ['letter.rtf', 'text/rtf', false],
  ['catalog', 'application/zip', false],
])('%s of type %s is text: %s', (name, mime, expected) => {
  expect(isTextFile({ kind: 'file', name, mime })).toBe(expected);
});
