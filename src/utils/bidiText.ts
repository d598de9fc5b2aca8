// ─── bidiText ────────────────────────────────────────────────────────────────
// Joins and aligns text that users wrote, which can be in either direction.

import { compact } from 'es-toolkit';
import type { TextStyle } from 'react-native';
import { isolateText, RIGHT_TO_LEFT_PATTERN } from '@domain/common/isolateText';

export { isolateInRightToLeft, isolateText } from '@domain/common/isolateText';

const LEFT_TO_RIGHT_PATTERN = /[A-Za-z\u00C0-\u02B8\u0370-\u0589\u0904-\u1FFC\u200E\u3041-\uD7FB]/;
const RIGHT_TO_LEFT_STYLE: TextStyle = { textAlign: 'right', writingDirection: 'rtl' };

/** Joins the non-empty `parts` so that they are displayed from left to right, each in its own direction. */
export function joinTexts(parts: readonly (string | false | null | undefined)[], separator: string = ' · '): string {
  const texts = compact(parts);
  return (texts.length > 1 ? texts.map(isolateText) : texts).join(separator);
}

/** Right-aligns a body of user text whose first strong character is right-to-left. */
export function getParagraphStyle(text: string): TextStyle | undefined {
  const index = text.search(RIGHT_TO_LEFT_PATTERN);
  return index === -1 || LEFT_TO_RIGHT_PATTERN.test(text.slice(0, index)) ? undefined : RIGHT_TO_LEFT_STYLE;
}
