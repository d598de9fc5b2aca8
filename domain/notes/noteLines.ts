// ─── noteLines ───────────────────────────────────────────────────────────────
// The lines of a note, each of which can become a task, and their ids.

import { compact, maxBy } from 'es-toolkit';
import type { NoteSection } from './meetingNotes';

const LIST_MARKER_PATTERN = /^(?:[-*•]|\d+[.)])\s+(?:\[[ x]\]\s+)?/i;
/** The fraction of the shorter line that an edit must preserve for the line to keep its id. */
const MIN_LINE_SIMILARITY = 0.5;

export interface SectionLine {
  /** Unique within the section. It is stable across edits and moves, and is never reused. */
  id: string;
  authorId: string;
  text: string;
}

export function listNoteLines(body: string): string[] {
  return compact(body.split('\n').map((line) => line.trim()));
}

/** The line that contains `index`, or the nearest earlier line that is not blank. */
export function findLineAtIndex(body: string, index: number): string | undefined {
  const lineEndIndex = body.indexOf('\n', index);
  return listNoteLines(lineEndIndex === -1 ? body : body.slice(0, lineEndIndex)).at(-1);
}

export function removeListMarker(line: string): string {
  return line.replace(LIST_MARKER_PATTERN, '');
}

export function listSectionLines({ id, body, lineIds }: Pick<NoteSection, 'id' | 'body' | 'lineIds'>): SectionLine[] {
  // The rules cannot check that a client wrote an id for each line.
  return listNoteLines(body).map((text, index) => ({ id: lineIds[index] ?? String(index), authorId: id, text }));
}

/** The length of the common prefix and suffix of two lines, or 0 if that is below MIN_LINE_SIMILARITY. */
function measureSharedLength(leftLine: string, rightLine: string): number {
  const [left, right] = [removeListMarker(leftLine), removeListMarker(rightLine)];
  const maxLength = Math.min(left.length, right.length);
  let length = 0;
  while (length < maxLength && left[length] === right[length]) length += 1;
  for (let offset = -1; length < maxLength && left.at(offset) === right.at(offset); offset -= 1) length += 1;
  return length >= maxLength * MIN_LINE_SIMILARITY ? length : 0;
}

/** The `lineIds` of `body` at `revision`. Unchanged lines take their ids first, and then edited ones. */
export function assignLineIds(previousLines: SectionLine[], body: string, revision: number): string[] {
  const unmatchedLines = [...previousLines];
  const takeLineId = (line: SectionLine | undefined): string | undefined => {
    if (line) unmatchedLines.splice(unmatchedLines.indexOf(line), 1);
    return line?.id;
  };
  const texts = listNoteLines(body);
  const unchangedIds = texts.map((text) => takeLineId(unmatchedLines.find((line) => line.text === text)));
  return texts.map((text, index) => {
    const getScore = (line: SectionLine): number => measureSharedLength(line.text, text);
    return (
      unchangedIds[index] ?? takeLineId(maxBy(unmatchedLines.filter(getScore), getScore)) ?? `${revision}-${index}`
    );
  });
}
