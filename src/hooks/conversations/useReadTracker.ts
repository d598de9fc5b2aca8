// ─── useReadTracker ─────────────────────────────────────────────────────────
// Connects an open timeline's ReadTracker to the stored read position.

import { throttle } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Message, TimelineKey } from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import { useSession } from '@/context/ServicesContext';
import { normalizeError } from '@/services/common/normalizeError';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { advanceReadPosition, resetReadPosition } from '@/services/conversations/readStates';
import { ReadTracker, type StoredReadState } from '@/services/conversations/readTracker';
import type { MessageTimeline } from '@/services/messages/messageTimeline';

const WRITE_INTERVAL_MS = 500;

export interface ReadTracking {
  tracker: ReadTracker;
  openingPosition: number | null;
  dividerPosition: number | null;
  markUnread: (message: Message) => Promise<void>;
}

/** `timelineKey` and `timeline` must not change while the component is mounted. */
export function useReadTracker(
  timelineKey: TimelineKey,
  timeline: MessageTimeline,
  { readPosition, isSynchronized }: StoredReadState,
): ReadTracking {
  const { firebase, userId } = useSession();
  const { blockedUserIds } = useMemberDirectory();
  const savePosition = useMemo(
    () =>
      throttle(
        // A refused write means that access has ended, which the grants listener handles.
        (position: number) => void advanceReadPosition(firebase, timelineKey, userId, position).catch(() => undefined),
        WRITE_INTERVAL_MS,
        { edges: ['trailing'] },
      ),
    [firebase, timelineKey, userId],
  );
  const [tracker] = useState(() => {
    const isCounted = (message: Message): boolean =>
      getMessagePolicy(message).canBeUnread &&
      message.authorId !== userId &&
      !blockedUserIds.includes(message.authorId);
    return new ReadTracker({ timeline, isCounted, savePosition }, { readPosition, isSynchronized });
  });
  useEffect(() => tracker.observeTimeline(), [tracker]);
  useEffect(() => tracker.setStoredState({ readPosition, isSynchronized }), [isSynchronized, readPosition, tracker]);
  useEffect(() => () => savePosition.flush(), [savePosition]);

  const markUnread = ({ createdAt }: Message): Promise<void> => {
    // Messages that are unread above it stay so.
    const position = Math.min(createdAt - 1, tracker.store.getState().readPosition);
    savePosition.cancel();
    tracker.markUnread(position);
    return resetReadPosition(firebase, timelineKey, userId, position).catch((error: unknown) => {
      if (normalizeError(error).code !== 'change-pending') tracker.restoreStoredPosition();
      throw error;
    });
  };
  const openingPosition = useStore(tracker.store, (state) => state.openingPosition);
  const dividerPosition = useStore(tracker.store, (state) => state.dividerPosition);
  return { tracker, openingPosition, dividerPosition, markUnread };
}
