// ─── useReviewItems ──────────────────────────────────────────────────────────
// The initial items of a meeting's review, which are read once so that they do not move while they are edited.

import { useQuery } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import { getCallKey, type Call } from '@domain/calls/call';
import { buildStatement } from '@domain/decisions/decision';
import { MAX_REVIEW_ITEM_COUNT } from '@domain/meetings/meetingCallables';
import { listReviewSuggestions, type ReviewSuggestion, type SuggestionKind } from '@domain/meetings/reviewSuggestions';
import { removeListMarker } from '@domain/notes/noteLines';
import { buildTaskTitle } from '@domain/tasks/taskTitle';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory, useMemberStore } from '@/context/WorkspaceContext';
import { fetchNoteSections } from '@/services/notes/notesSources';
import { suggestTaskFields } from '@/services/tasks/suggestTaskFields';
import { useMeetingNotes } from '../notes/useNotes';
import { useMeetingOutcomes } from './useMeetingOutcomes';

export interface ReviewItem {
  kind: SuggestionKind;
  lineId: string;
  /** The line as it was written. */
  lineText: string;
  isSelected: boolean;
  text: string;
  /** Empty until one is chosen. */
  ownerId: string;
  dueAt: number | null;
}

export function useReviewItems(call: Call): { items?: ReviewItem[]; error?: Error | null; retryLoad: () => void } {
  const { firebase, noteDrafts } = useSession();
  const { blockedUserIds } = useMemberDirectory();
  const members = useMemberStore();
  const key = getCallKey(call);
  const outcomes = useMeetingOutcomes(key);
  const notes = useMeetingNotes(key).data;

  const buildItem = async ({ kind, line, text, isExplicit }: ReviewSuggestion): Promise<ReviewItem> => {
    const item = { kind, lineId: line.id, lineText: removeListMarker(line.text), isSelected: true };
    if (kind === 'decision') return { ...item, text: buildStatement(text), ownerId: '', dueAt: null };
    const context = { referenceTime: call.startedAt, authorId: line.authorId, preferredIds: call.participantIds };
    const { title, ownerId, dueAt } = await suggestTaskFields(members, text, context);
    return {
      ...item,
      isSelected: isExplicit || ownerId !== null,
      text: buildTaskTitle(title),
      ownerId: ownerId ?? '',
      dueAt,
    };
  };
  const loadItems = async (): Promise<ReviewItem[]> => {
    await noteDrafts.flushDraft(call.id);
    const sections = (await fetchNoteSections(firebase, key)).filter(({ id }) => !blockedUserIds.includes(id));
    const suggestions = listReviewSuggestions(sections, notes ?? null, outcomes).slice(0, MAX_REVIEW_ITEM_COUNT);
    return Promise.all(
      partition(suggestions, ({ kind }) => kind === 'decision')
        .flat()
        .map(buildItem),
    );
  };
  const { data, error, refetch } = useQuery({
    queryKey: [call.workspaceId, 'reviewItems', call.id],
    queryFn: loadItems,
    enabled: outcomes.isLoaded && notes !== undefined,
    staleTime: Infinity,
    gcTime: 0,
  });
  return { items: data, error: error ?? outcomes.error, retryLoad: () => void refetch() };
}
