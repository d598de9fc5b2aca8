// ─── useTimeline ─────────────────────────────────────────────────────────────
// Opens a timeline at the linked message, else at the first unread one, and keeps it current and tracked.

import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { ConversationSummary } from '@domain/conversations/conversation';
import type { TimelineKey } from '@domain/messages/message';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import type { StoredReadState } from '@/services/conversations/readTracker';
import { getKnownServerTime } from '@/services/messages/messageRange';
import type { MessageTimeline, TimelineState } from '@/services/messages/messageTimeline';
import { useReadTracker, type ReadTracking } from '../conversations/useReadTracker';

export interface TimelineOptions {
  conversation: ConversationSummary;
  /** The screen's parameters. Each navigation with a `messageId` moves the list, even to the same message. */
  params: { messageId?: string };
  readState: StoredReadState;
}

interface OpenTimeline extends ReadTracking {
  timeline: MessageTimeline;
  state: TimelineState;
}

/** `timelineKey` must not change while the component is mounted. */
export function useTimeline(
  timelineKey: TimelineKey,
  { conversation, params, readState }: TimelineOptions,
): OpenTimeline {
  const { histories } = useSession();
  const history = useMemo(() => histories.getHistory(timelineKey), [histories, timelineKey]);
  const timeline = history.getTimeline(timelineKey.parentId);
  const staleRevision = useMemo(() => timeline.store.getState().anchor.revision, [timeline]);
  const readTracking = useReadTracker(timelineKey, timeline, readState);
  const [linkParams, setLinkParams] = useState(params);
  if (params !== linkParams && params.messageId !== undefined) setLinkParams(params);
  const { messageId } = linkParams;

  const openTimeline = useEffectEvent(async () => {
    const knownServerTime = getKnownServerTime(conversation);
    await history.restoration;
    if (messageId !== undefined) {
      const error = await timeline.moveToTarget({ type: 'message', messageId }, knownServerTime);
      if (!error) return;
      showErrorToast(error);
    }
    await timeline.moveToReadPosition(readTracking.openingPosition, knownServerTime);
  });
  const targetKey = messageId === undefined ? readTracking.openingPosition : linkParams;
  useEffect(() => history.retainListener(), [history]);
  useEffect(() => timeline.retainView(), [timeline]);
  useEffect(() => void openTimeline(), [targetKey, timeline]);

  const state = useStore(timeline.store);
  // The timeline outlives the screen, and its previous position must not flash before this one applies.
  return {
    ...readTracking,
    timeline,
    state: state.anchor.revision === staleRevision ? { ...state, messages: null } : state,
  };
}
