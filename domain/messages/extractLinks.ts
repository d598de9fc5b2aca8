// ─── extractLinks ────────────────────────────────────────────────────────────
// The distinct links of a message's text, in reading order. Code contains none.

import { parseMessageText } from './parseMessageText';
import { listUrls } from './textBlocks';

export function extractLinks(text: string): { url: string }[] {
  return listUrls(parseMessageText(text)).map((url) => ({ url }));
}
