// ─── useReadTracker ─────────────────────────────────────────────────────────
// Connects an open timeline's ReadTracker to the stored read position.

import { noop, throttle } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Message, TimelineKey } from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import {
  buildMarkUnreadOperation,
  buildReadingOperation,
  createReadStatesSource,
} from '@/services/conversations/readStates';
import { ReadTracker, type StoredReadState } from '@/services/conversations/readTracker';
import type { MessageTimeline } from '@/services/messages/messageTimeline';
import { useLiveQuery } from '../common/useLiveQuery';
import { useSubmitOperation } from '../outbox/useSubmitOperation';

const WRITE_INTERVAL_MS = 500;

export interface ReadTracking {
  tracker: ReadTracker;
  openingPosition: number | null;
  dividerPosition: number | null;
  /** Confirms with a toast. */
  markUnread: (message: Message) => Promise<void>;
}

/** `timelineKey` and `timeline` must not change while the component is mounted. */
export function useReadTracker(
  timelineKey: TimelineKey,
  timeline: MessageTimeline,
  { readPosition, isSynchronized }: StoredReadState,
): ReadTracking {
  const { t } = useTranslation();
  const { outbox, userId } = useSession();
  const submitOperation = useSubmitOperation();
  const { blockedUserIds } = useMemberDirectory();
  const savePosition = useMemo(
    () =>
      throttle(
        // If the device cannot store the position, the messages stay unread.
        (position: number) =>
          void outbox.enqueueOperation(buildReadingOperation(timelineKey, userId, position)).catch(noop),
        WRITE_INTERVAL_MS,
        { edges: ['trailing'] },
      ),
    [outbox, timelineKey, userId],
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

  const markUnread = async ({ createdAt }: Message): Promise<void> => {
    // Messages that are unread above it remain unread.
    const position = Math.min(createdAt - 1, tracker.store.getState().readPosition);
    savePosition.cancel();
    tracker.markUnread(position);
    const operation = buildMarkUnreadOperation(timelineKey, userId, position);
    await submitOperation(operation, { text: t('messageActions.markedUnread') }).catch((error: unknown) => {
      tracker.restoreStoredPosition();
      throw error;
    });
  };
  const openingPosition = useStore(tracker.store, (state) => state.openingPosition);
  const dividerPosition = useStore(tracker.store, (state) => state.dividerPosition);
  return { tracker, openingPosition, dividerPosition, markUnread };
}

export function useStoredReadPosition(conversation: ConversationListItem): {
  readPosition: number;
  isSynchronized: boolean;
} {
  const { userId } = useSession();
  const { data, isSynchronized = false } = useLiveQuery(createReadStatesSource(conversation.workspaceId, userId));
  // `conversation` changes one render after `isSynchronized`, when its cached position would pass for the server's.
  const { readPosition } = data?.find(({ id }) => id === conversation.id) ?? conversation;
  return { readPosition, isSynchronized };
}
