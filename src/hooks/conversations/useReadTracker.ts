// ─── useReadTracker ─────────────────────────────────────────────────────────
// Advances a timeline's read position to the newest message that the user has seen, unless they mark one unread.

import { throttle } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Message, TimelineKey } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';
import { advanceReadPosition, resetReadPosition } from '@/services/conversations/readStates';
import { useIsScreenVisible } from '../common/useLayout';

const WRITE_INTERVAL_MS = 500;

interface ReadTracker {
  /** Takes the `createdAt` of the newest message in the viewport. */
  onViewPosition: (createdAt: number) => void;
  /** The position that `markUnread` has set. Tracking is paused until `resumeTracking` clears it. */
  markedPosition: number | null;
  markUnread: (message: Message) => Promise<void>;
  resumeTracking: () => void;
}

/** `timelineKey` must keep its identity between renders. A null `readPosition` turns tracking off. */
export function useReadTracker(timelineKey: TimelineKey, readPosition: number | null): ReadTracker {
  const { firebase, userId } = useSession();
  const [viewedPosition, setViewedPosition] = useState(0);
  const [markedPosition, setMarkedPosition] = useState<number | null>(null);
  const isTracking = useIsScreenVisible() && readPosition !== null && markedPosition === null;
  const writePosition = useMemo(
    () =>
      throttle(
        // A refused write means that access has ended, which the grants listener handles.
        (position: number) => void advanceReadPosition(firebase, timelineKey, userId, position).catch(() => undefined),
        WRITE_INTERVAL_MS,
        { edges: ['trailing'] },
      ),
    [firebase, timelineKey, userId],
  );

  // A change of `readPosition` alone causes no write, which would undo "Mark unread" from another device.
  const saveViewedPosition = useEffectEvent(() => {
    if (viewedPosition > (readPosition ?? 0)) writePosition(viewedPosition);
  });
  useEffect(() => {
    if (isTracking) saveViewedPosition();
  }, [isTracking, viewedPosition]);
  useEffect(() => () => writePosition.flush(), [writePosition]);

  const resumeTracking = (): void => setMarkedPosition(null);
  const markUnread = async ({ createdAt }: Message): Promise<void> => {
    writePosition.cancel();
    setMarkedPosition(createdAt - 1);
    try {
      await resetReadPosition(firebase, timelineKey, userId, createdAt - 1);
    } catch (error) {
      resumeTracking();
      throw error;
    }
  };
  return { onViewPosition: setViewedPosition, markedPosition, markUnread, resumeTracking };
}
