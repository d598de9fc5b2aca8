// ─── useReadTracker ──────────────────────────────────────────────────────────
// Advances the read position to the newest message that the user has seen.

import { throttle } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '@/context/ServicesContext';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { advanceReadPosition } from '@/services/conversations/readStates';
import { useIsScreenVisible } from '../common/useLayout';

const WRITE_INTERVAL_MS = 500;

/** Returns the function that takes the `createdAt` of the newest message in the viewport. */
export function useReadTracker({
  workspaceId,
  id: conversationId,
  isJoined,
  readPosition,
}: ConversationListItem): (createdAt: number) => void {
  const { firebase, userId } = useSession();
  const isVisible = useIsScreenVisible();
  const [viewedPosition, setViewedPosition] = useState(0);
  const writePosition = useMemo(
    () =>
      throttle(
        // A refused write means that access has ended, which the grants listener handles.
        (position: number) =>
          void advanceReadPosition(firebase, { workspaceId, conversationId }, userId, position).catch(() => undefined),
        WRITE_INTERVAL_MS,
        { edges: ['trailing'] },
      ),
    [conversationId, firebase, userId, workspaceId],
  );

  const hasUnsavedPosition = isVisible && isJoined && viewedPosition > readPosition;
  useEffect(() => {
    if (hasUnsavedPosition) writePosition(viewedPosition);
  }, [hasUnsavedPosition, viewedPosition, writePosition]);
  useEffect(() => () => writePosition.flush(), [writePosition]);
  return setViewedPosition;
}
