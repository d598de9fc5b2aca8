// ─── useTimeline ─────────────────────────────────────────────────────────────
// Opens a timeline at a target and keeps it current while the component is mounted.

import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';
import type { ConversationSummary } from '@domain/conversations/conversation';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { getKnownServerTime, type TimelineTarget } from '@/services/messages/messageRange';
import type { MessageTimeline, TimelineState } from '@/services/messages/messageTimeline';

export interface OpenTimeline {
  timeline: MessageTimeline;
  state: TimelineState;
}

/** Moves to `target` again whenever its identity changes. */
export function useTimeline(
  conversation: ConversationSummary,
  parentId: string | null,
  target: TimelineTarget,
): OpenTimeline {
  const { histories } = useSession();
  const { workspaceId, id: conversationId } = conversation;
  const history = useMemo(
    () => histories.getHistory({ workspaceId, conversationId }),
    [conversationId, histories, workspaceId],
  );
  const timeline = history.getTimeline(parentId);
  const staleRevision = useMemo(() => timeline.store.getState().anchor.revision, [timeline]);

  const openTimeline = useEffectEvent(async () => {
    await history.restoration;
    const error = await timeline.moveToTarget(target, getKnownServerTime(conversation));
    if (!error || target.type === 'newest') return;
    if (target.type === 'message') showErrorToast(error);
    await timeline.moveToTarget({ type: 'newest' });
  });
  useEffect(() => history.retainListener(), [history]);
  useEffect(() => void openTimeline(), [target, timeline]);

  const state = useStore(timeline.store);
  // The timeline outlives the screen, and its previous position must not flash before this one applies.
  return { timeline, state: state.anchor.revision === staleRevision ? { ...state, messages: null } : state };
}
