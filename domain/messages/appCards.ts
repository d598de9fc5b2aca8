// ─── appCards ────────────────────────────────────────────────────────────────
// The cards of an app's message. They are ranges of its text, so previews, pushes, search and mentions include them.

export interface AppCard {
  /** The card holds the lines from this one up to the next card's. */
  lineIndex: number;
  /** `#rrggbb`. */
  color: string | null;
  /** The short fields, which are displayed in columns. Absent without any. */
  fields?: { lineIndex: number; lineCount: number }[];
}

export interface AppImage {
  url: string;
  altText: string;
  /** The line that links to `url`. */
  lineIndex: number;
  /** The id of one of the message's `LinkImage` documents, once the server has copied the image. */
  imageId: string | null;
}

interface AppText {
  leadingText: string;
  cardTexts: (AppCard & { text: string })[];
}

export function splitAppText(text: string, cards: AppCard[]): AppText {
  const lines = text.split('\n');
  const joinLines = (startIndex: number, nextCard?: AppCard): string =>
    lines.slice(startIndex, nextCard?.lineIndex).join('\n').trimEnd();
  return {
    leadingText: joinLines(0, cards[0]),
    cardTexts: cards.map((card, index) => ({ ...card, text: joinLines(card.lineIndex, cards[index + 1]) })),
  };
}

/** Each row is one text, or the texts of adjacent short fields. */
export function listCardRows({ lineIndex, text, fields = [] }: AppText['cardTexts'][number]): string[][] {
  const lines = text.split('\n');
  const rows: string[][] = [];
  let endIndex = 0;
  for (const field of fields) {
    const startIndex = field.lineIndex - lineIndex;
    if (startIndex > endIndex) rows.push([lines.slice(endIndex, startIndex).join('\n')]);
    if (startIndex > endIndex || rows.length === 0) rows.push([]);
    endIndex = startIndex + field.lineCount;
    rows.at(-1)?.push(lines.slice(startIndex, endIndex).join('\n'));
  }
  return [...rows, [lines.slice(endIndex).join('\n')]].filter((row) => row.join('').trim() !== '');
}
