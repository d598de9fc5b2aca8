// ─── NoteLinksContext ────────────────────────────────────────────────────────
// The data and actions with which each line of a call's notes shows and creates its tasks and its decision.

import type { Decision } from '@domain/decisions/decision';
import type { SuggestionKind } from '@domain/meetings/reviewSuggestions';
import type { Task } from '@domain/tasks/task';
import { createRequiredContext } from './createRequiredContext';

/** A line that the editor has not saved yet has no id. */
export interface LinkableLine {
  id: string | undefined;
  text: string;
}

export interface NoteLinks {
  tasks: Task[];
  decisions: Decision[];
  highlightedLineId: string | undefined;
  canMarkDecisions: boolean;
  openForm: (kind: SuggestionKind, line: LinkableLine) => void;
}

export const [NoteLinksContext, useNoteLinks] = createRequiredContext<NoteLinks>('NoteLinksContext');
