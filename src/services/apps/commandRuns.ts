// ─── commandRuns ─────────────────────────────────────────────────────────────
// The latest app command that the user ran in each timeline, and its private replies. They are not persisted.

import { createStore } from 'zustand/vanilla';
import { getCommandRunsPath, type CommandRun } from '@domain/apps/app';
import type { TimelineKey } from '@domain/messages/message';
import type { MemberKey } from '@domain/workspaces/workspace';
import { getDocumentReference, subscribeToDocument } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

interface ShownRun {
  runId: string;
  /** The JSON of the replies that the user has dismissed. A later reply shows the run again. */
  dismissedReplies?: string;
}

/** By the result of `getRunKey`. */
export const shownRunStore = createStore<Record<string, ShownRun | undefined>>(() => ({}));

export function getRunKey(userId: string, { workspaceId, conversationId, parentId }: TimelineKey): string {
  return [userId, workspaceId, conversationId, parentId].join(':');
}

export function createCommandRunSource(owner: MemberKey, runId: string): LiveSource<CommandRun | null> {
  return {
    key: [owner.workspaceId, 'commandRun', runId],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getCommandRunsPath(owner), runId), observer),
  };
}
