// ─── textParser ──────────────────────────────────────────────────────────────
// Everything in the app that needs the Markdown library. Load it through useTextParser, never by a static import.

import { memoize } from 'es-toolkit';
import { convertToPlainText } from '@domain/messages/convertToPlainText';
import { encodeMentions } from '@domain/messages/encodeMentions';
import { extractLinks } from '@domain/messages/extractLinks';
import { parseMessageText } from '@domain/messages/parseMessageText';
import type { TextBlock } from '@domain/messages/textBlocks';

const MAX_CACHED_TEXT_COUNT = 500;

const parseCachedText = memoize(parseMessageText);

/** Parses a text once, however often a list recycles its row. */
function getTextBlocks(text: string): TextBlock[] {
  if (parseCachedText.cache.size >= MAX_CACHED_TEXT_COUNT) parseCachedText.cache.clear();
  return parseCachedText(text);
}

export const textParser = { convertToPlainText, encodeMentions, extractLinks, getTextBlocks };
