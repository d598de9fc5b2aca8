// ─── isolateText ─────────────────────────────────────────────────────────────
// Prevents right-to-left text that users wrote from reordering the left-to-right text around it. Browsers, iOS and
// Android all take a paragraph's direction from its first strong character.

const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';

/** The high surrogates are those of the right-to-left blocks in the supplementary plane, such as Adlam. */
export const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\u200F\uD802\uD803\uD83A\uD83B\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const CONTROL_PATTERN = /[\u202A-\u202E\u2066-\u2069]/;
const ISOLATE_PATTERN = /[\u2066-\u2069]/g;

/**
 * Prepares `text` to be part of a left-to-right line. Text without right-to-left or control characters is unchanged.
 * The leading mark fixes the line's direction, because HTML's `dir="auto"` does not skip isolates.
 */
export function isolateText(text: string): string {
  if (!RIGHT_TO_LEFT_PATTERN.test(text) && !CONTROL_PATTERN.test(text)) return text;
  // An unmatched isolate character in `text` would end the isolation early or extend it.
  let openCount = 0;
  const balancedText = text.replace(ISOLATE_PATTERN, (character) => {
    if (character === POP_ISOLATE && openCount === 0) return '';
    openCount += character === POP_ISOLATE ? -1 : 1;
    return character;
  });
  return LEFT_TO_RIGHT_MARK + FIRST_STRONG_ISOLATE + balancedText + POP_ISOLATE.repeat(openCount + 1);
}

/** Prepares `text`, of either direction, to be part of a right-to-left paragraph. */
export function isolateInRightToLeft(text: string): string {
  return FIRST_STRONG_ISOLATE + text + POP_ISOLATE;
}
