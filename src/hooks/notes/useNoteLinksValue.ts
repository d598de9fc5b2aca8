// ─── useNoteLinksValue ───────────────────────────────────────────────────────
// The value of NoteLinksContext for a call.

import { useMemo } from 'react';
import type { CallKey } from '@domain/calls/call';
import { DomainError } from '@domain/common/errors';
import { listWrittenLines } from '@domain/meetings/meetingLines';
import type { SuggestionKind } from '@domain/meetings/reviewSuggestions';
import { removeListMarker } from '@domain/notes/noteLines';
import type { LinkableLine, NoteLinks } from '@/context/NoteLinksContext';
import { useSession } from '@/context/ServicesContext';
import { fetchNoteSections } from '@/services/notes/notesSources';
import { useAction } from '../common/useAction';
import { useStableCallback } from '../common/useStableCallback';
import { useCanPost } from '../conversations/useConversation';
import type { MeetingOutcomes } from '../meetings/useMeetingOutcomes';
import { useDecisionNavigation } from '../tasks/useDecisionNavigation';
import { useTaskNavigation } from '../tasks/useTaskNavigation';

export function useNoteLinksValue(
  key: CallKey,
  { tasks, decisions }: MeetingOutcomes,
  highlightedLineId: string | undefined,
): NoteLinks {
  const { firebase, noteDrafts, userId } = useSession();
  const { openNewTask } = useTaskNavigation();
  const { openNewDecision } = useDecisionNavigation();
  const { conversationId, callId } = key;
  const canMarkDecisions = useCanPost(conversationId);

  /** A line gets its id when it is saved. */
  const saveOwnLine = async (text: string): Promise<string> => {
    await noteDrafts.flushDraft(callId);
    const section = (await fetchNoteSections(firebase, key)).find(({ id }) => id === userId);
    const line = section && listWrittenLines(section).find((writtenLine) => writtenLine.text === text);
    if (!line) throw new DomainError('note-line-missing', `The line is not in the section of userId ${userId}`);
    return line.id;
  };
  const openFormMutation = useAction(async ({ kind, line }: { kind: SuggestionKind; line: LinkableLine }) => {
    const source = { conversationId, callId, lineId: line.id ?? (await saveOwnLine(line.text)) };
    const title = removeListMarker(line.text);
    if (kind === 'task') openNewTask({ ...source, title });
    else openNewDecision(source, title);
  });
  const openForm = useStableCallback((kind: SuggestionKind, line: LinkableLine) => {
    if (!openFormMutation.isPending) openFormMutation.mutate({ kind, line });
  });
  return useMemo(
    () => ({ tasks, decisions, highlightedLineId, canMarkDecisions, openForm }),
    [canMarkDecisions, decisions, highlightedLineId, openForm, tasks],
  );
}
