// ─── meetingLines ────────────────────────────────────────────────────────────
// The lines of a call's notes and AI summary, with the ids by which tasks and decisions refer to them.

import { RECAP_SOURCE_ID, type MeetingNotes, type NoteSection } from '../notes/meetingNotes';
import { listSectionLines } from '../notes/noteLines';

export interface MeetingLine {
  /** The source id, a colon, and the line's id within that source. */
  id: string;
  /** Null for a line of the summary. */
  authorId: string | null;
  text: string;
}

export type SummaryListName = 'decisions' | 'actionItems';

export function getLineSourceId(lineId: string): string {
  return lineId.slice(0, lineId.indexOf(':'));
}

export function listWrittenLines(section: Pick<NoteSection, 'id' | 'body' | 'lineIds'>): MeetingLine[] {
  return listSectionLines(section).map((line) => ({ ...line, id: `${line.authorId}:${line.id}` }));
}

/** Each summary has its own ids, since a new one orders its lines differently. */
export function listSummaryLines({ summary, summaryCount }: MeetingNotes, listName: SummaryListName): MeetingLine[] {
  return (summary?.[listName] ?? []).map((text, index) => ({
    id: `${RECAP_SOURCE_ID}:${summaryCount}-${listName}-${index}`,
    authorId: null,
    text,
  }));
}
