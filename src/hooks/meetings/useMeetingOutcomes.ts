// ─── useMeetingOutcomes ──────────────────────────────────────────────────────
// A call's decisions and shared tasks, and the lines of its notes that can become further ones.

import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { CallKey } from '@domain/calls/call';
import type { Decision } from '@domain/decisions/decision';
import { listReviewSuggestions, type ReviewSuggestion } from '@domain/meetings/reviewSuggestions';
import type { Task } from '@domain/tasks/task';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { createNoteSectionsSource } from '@/services/notes/notesSources';
import { createCallDecisionsSource } from '@/services/tasks/decisionSources';
import { createSourceTasksSource } from '@/services/tasks/taskStore';
import { useLiveQuery } from '../common/useLiveQuery';
import { useMeetingNotes } from '../notes/useNotes';

export interface MeetingOutcomes {
  decisions: Decision[];
  tasks: Task[];
  isLoaded: boolean;
  error?: Error;
}

/** Oldest first. */
export function useMeetingOutcomes(key: CallKey): MeetingOutcomes {
  const { data: decisions, error: decisionError } = useLiveQuery(createCallDecisionsSource(key));
  const { data: tasks, error = decisionError } = useLiveQuery(createSourceTasksSource(key, 'sourceCallId', key.callId));
  return useMemo(
    () => ({
      decisions: sortBy(decisions ?? [], ['createdAt']),
      tasks: sortBy(tasks ?? [], ['createdAt']),
      isLoaded: decisions !== undefined && tasks !== undefined,
      error,
    }),
    [decisions, error, tasks],
  );
}

/** Undefined while loading. The lines of blocked people are omitted. */
export function useReviewSuggestions(key: CallKey): ReviewSuggestion[] | undefined {
  const { blockedUserIds } = useMemberDirectory();
  const outcomes = useMeetingOutcomes(key);
  const sections = useLiveQuery(createNoteSectionsSource(key)).data;
  const notes = useMeetingNotes(key).data;
  if (!sections || notes === undefined || !outcomes.isLoaded) return undefined;
  return listReviewSuggestions(
    sections.filter(({ id }) => !blockedUserIds.includes(id)),
    notes,
    outcomes,
  );
}
