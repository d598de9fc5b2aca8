// ─── textParser ──────────────────────────────────────────────────────────────
// Everything in the app that needs the Markdown library. Load it through useTextParser, never by a static import.

import { memoize } from 'es-toolkit';
import QuickLRU from 'quick-lru';
import { convertToPlainText } from '@domain/messages/convertToPlainText';
import { encodeMentions } from '@domain/messages/encodeMentions';
import { extractLinks } from '@domain/messages/extractLinks';
import { parseMessageText } from '@domain/messages/parseMessageText';
import { convertShortcodes, encodeChannelReferences } from '@domain/messages/proseReplacements';
import type { TextBlock } from '@domain/messages/textBlocks';

const MAX_CACHED_TEXT_COUNT = 500;

/** Parses a text once, regardless of how often a list recycles its row. */
const getTextBlocks: (text: string) => TextBlock[] = memoize(parseMessageText, {
  cache: new QuickLRU<string, TextBlock[]>({ maxSize: MAX_CACHED_TEXT_COUNT }),
});

export const textParser = {
  convertShortcodes,
  convertToPlainText,
  encodeChannelReferences,
  encodeMentions,
  extractLinks,
  getTextBlocks,
};
