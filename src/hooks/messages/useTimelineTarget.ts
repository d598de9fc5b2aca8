// ─── useTimelineTarget ──────────────────────────────────────────────────────
// Where a screen's timeline stands: at the linked message, else at the first unread one, else at the newest.

import { useMemo, useState } from 'react';
import { getDefaultTarget, type TimelineTarget } from '@/services/messages/messageRange';

/** Each navigation with a `messageId` yields a new target, even for the same message. Other navigations keep it. */
export function useTimelineTarget(params: { messageId?: string }, dividerPosition: number | null): TimelineTarget {
  const [linkParams, setLinkParams] = useState(params);
  if (params !== linkParams && params.messageId !== undefined) setLinkParams(params);
  return useMemo((): TimelineTarget => {
    if (linkParams.messageId !== undefined) return { type: 'message', messageId: linkParams.messageId };
    return getDefaultTarget(dividerPosition);
  }, [dividerPosition, linkParams]);
}
