// ─── noteLines ───────────────────────────────────────────────────────────────
// The lines of a note, each of which can become a task.

import { compact } from 'es-toolkit';

const LIST_MARKER_PATTERN = /^(?:[-*•]|\d+[.)])\s+(?:\[[ x]\]\s+)?/i;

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
