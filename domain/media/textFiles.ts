// ─── textFiles ───────────────────────────────────────────────────────────────
// Selects the attachments that are displayed as text, and decodes their bytes.

import { chunk } from 'es-toolkit';
import { DomainError } from '../common/errors';
import type { MessageAttachment } from './attachment';

const TEXT_MIME_PATTERN = /^text\/(?!rtf$)|^application\/(json|xml|yaml|x-yaml|toml|sql|x-sh|x-ndjson)$/;
/** Pickers report no MIME type for most of these, and a video type for `.ts`. */
const TEXT_NAME_PATTERN =
  /\.(txt|log(\.\d+)?|md|csv|tsv|jsonl?|ya?ml|toml|ini|conf|env|xml|sql|sh|diff|patch|css|[jt]sx?|py|rb|go|rs|java|kt|swift|c|h|cpp|cs|php)$/i;
// eslint-disable-next-line no-control-regex -- A terminal's colour codes start with ESC.
const ANSI_COLOR_PATTERN = /\u001b\[[\d;]*m/g;
const MAX_ARGUMENT_COUNT = 4096;

export function isTextFile({ kind, mime, name }: MessageAttachment): boolean {
  return kind === 'file' && (TEXT_MIME_PATTERN.test(mime) || TEXT_NAME_PATTERN.test(name));
}

function joinCodeUnits(codeUnits: number[]): string {
  return chunk(codeUnits, MAX_ARGUMENT_COUNT)
    .map((part) => String.fromCharCode(...part))
    .join('');
}

/** A phone's TextDecoder supports only UTF-8. */
function decodeBytes(bytes: Uint8Array): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const byteOrderMark = bytes.length < 2 ? 0 : view.getUint16(0);
  if (byteOrderMark === 0xfeff || byteOrderMark === 0xfffe) {
    const readCodeUnit = (_value: unknown, index: number): number =>
      view.getUint16(2 * (index + 1), byteOrderMark === 0xfffe);
    return joinCodeUnits(Array.from({ length: Math.floor(bytes.length / 2) - 1 }, readCodeUnit));
  }
  try {
    // `stream` drops a character that is truncated at the end of `bytes`.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return joinCodeUnits([...bytes]);
  }
}

/** Reads UTF-8, UTF-16 with a byte order mark, and otherwise Latin-1. Throws `media-unreadable` for binary data. */
export function decodeTextFile(bytes: Uint8Array): string {
  const text = decodeBytes(bytes);
  if (text.includes('\0')) throw new DomainError('media-unreadable', 'The text contains a NUL character');
  return text.replace(ANSI_COLOR_PATTERN, '').replace(/\r\n?/g, '\n');
}
