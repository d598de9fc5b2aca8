// ─── extractLinks ────────────────────────────────────────────────────────────
// The distinct links of a message's text, in reading order. Code contains none.

import { compact, uniq } from 'es-toolkit';
import { parseMessageText } from './parseMessageText';
import { listSpans } from './textBlocks';

export function extractLinks(text: string): { url: string }[] {
  const urls = listSpans(parseMessageText(text)).map(({ url }) => url);
  return uniq(compact(urls)).map((url) => ({ url }));
}
