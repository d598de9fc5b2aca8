// ─── reviewSuggestions ───────────────────────────────────────────────────────
// Finds the lines of a call's notes and AI summary that match the patterns of decisions or actions. It needs no model.

import { uniqBy } from 'es-toolkit';
import { foldText } from '../common/text';
import type { Decision } from '../decisions/decision';
import type { MeetingNotes, NoteSection } from '../notes/meetingNotes';
import { removeListMarker } from '../notes/noteLines';
import { findOwnerReference } from '../tasks/ownerReference';
import type { Task } from '../tasks/task';
import { listSummaryLines, listWrittenLines, type MeetingLine } from './meetingLines';

const DECISION_LABEL_PATTERN =
  /^(?:(?:decision|decided|agreed|resolved)(?:\s*[:–—]|\s+-)|(?:we )?(?:decided|agreed)(?: that| on| to)?(?=\s))\s*/i;
const TASK_LABEL_PATTERN =
  /^(?:(?:to[ -]?do|action(?: item)?|task|next step|follow[ -]?up)(?:\s*[:–—]|\s+-)|todo\s|\[ ?\])\s*/i;
const OPEN_CHECKBOX_PATTERN = /^[-*•]\s+\[ \]/;
const CHECKED_BOX_PATTERN = /^(?:[-*•]\s+)?\[x\]/i;
const DECISION_HEADING_PATTERN = /^[#*\s]*(?:decisions?|decided|agreed)[:*\s]*$/i;
const TASK_HEADING_PATTERN =
  /^[#*\s]*(?:to[ -]?dos?|actions?|action items?|tasks?|next steps|follow[ -]?ups?)[:*\s]*$/i;
const OTHER_HEADING_PATTERN = /^#|:$/;

export type SuggestionKind = 'task' | 'decision';

export interface ReviewSuggestion {
  kind: SuggestionKind;
  line: MeetingLine;
  /** The line without its list marker and label. */
  text: string;
  /** False for a line such as "Prices will rise", which is a task only if its subject is a person. */
  isExplicit: boolean;
}

/** "Decided: we ship on Friday" yields "We ship on Friday". */
export function removeDecisionLabel(text: string): string {
  const statement = text.replace(DECISION_LABEL_PATTERN, '');
  return statement === text ? text : statement.charAt(0).toUpperCase() + statement.slice(1);
}

function listSectionSuggestions(section: NoteSection): ReviewSuggestion[] {
  let headingKind: SuggestionKind | null = null;
  let isInList = false;
  return listWrittenLines(section).flatMap((line): ReviewSuggestion | [] => {
    const text = removeListMarker(line.text);
    const isListItem = text !== line.text;
    const isDecisionHeading = DECISION_HEADING_PATTERN.test(text);
    const isTaskHeading = TASK_HEADING_PATTERN.test(text);
    if (isDecisionHeading || isTaskHeading || OTHER_HEADING_PATTERN.test(text)) {
      headingKind = isDecisionHeading ? 'decision' : isTaskHeading ? 'task' : null;
      isInList = false;
      return [];
    }
    // A heading applies up to the end of its list.
    if (isInList && !isListItem) headingKind = null;
    isInList = isListItem;
    if (CHECKED_BOX_PATTERN.test(line.text)) return [];
    const hasTaskMark = TASK_LABEL_PATTERN.test(text) || OPEN_CHECKBOX_PATTERN.test(line.text);
    if (DECISION_LABEL_PATTERN.test(text) || (headingKind === 'decision' && !hasTaskMark))
      return { kind: 'decision', line, text: removeDecisionLabel(text), isExplicit: true };
    const isExplicit = hasTaskMark || headingKind === 'task' || text.startsWith('@');
    if (!isExplicit && !findOwnerReference(text)) return [];
    return { kind: 'task', line, text: text.replace(TASK_LABEL_PATTERN, ''), isExplicit };
  });
}

/** Omits the lines that have their task or decision, and a later line that repeats an earlier one. */
export function listReviewSuggestions(
  sections: NoteSection[],
  notes: MeetingNotes | null,
  { tasks, decisions }: { tasks: Task[]; decisions: Decision[] },
): ReviewSuggestion[] {
  const listFromSummary = (kind: SuggestionKind): ReviewSuggestion[] =>
    (notes ? listSummaryLines(notes, kind === 'task' ? 'actionItems' : 'decisions') : []).map((line) => ({
      kind,
      line,
      text: kind === 'task' ? line.text : removeDecisionLabel(line.text),
      isExplicit: true,
    }));
  const getTextKey = ({ kind, text }: ReviewSuggestion): string => `${kind}:${foldText(text).replace(/\p{P}+$/u, '')}`;
  const suggestions = [
    ...sections.flatMap(listSectionSuggestions),
    ...listFromSummary('decision'),
    ...listFromSummary('task'),
  ];
  const linkedKeys = suggestions
    .filter(({ kind, line }) =>
      (kind === 'task' ? tasks : decisions).some(({ sourceLineId }) => sourceLineId === line.id),
    )
    .map(getTextKey);
  return uniqBy(suggestions, getTextKey).filter(
    (entry) => entry.text !== '' && !linkedKeys.includes(getTextKey(entry)),
  );
}
