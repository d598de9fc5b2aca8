// ─── useTimelineRows ─────────────────────────────────────────────────────────
// The rows of a timeline, followed by the user's queued messages for it.

import { useMemo } from 'react';
import { isAttendedCallCard } from '@domain/calls/callSummaries';
import type { Message, TimelineKey } from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import { useSession } from '@/context/ServicesContext';
import type { TimelineState } from '@/services/messages/messageTimeline';
import { buildTimelineRows, type TimelineRow } from '@/services/messages/timelineRows';
import { useQueuedMessages } from '../outbox/useOutboxEntries';

/** The unread divider precedes the first message of another person after `dividerPosition`. */
export function useTimelineRows(
  { workspaceId, conversationId, parentId }: TimelineKey,
  { messages, hasOlder, hasNewer }: TimelineState,
  dividerPosition: number | null,
  threadParent: Message | null | undefined,
): TimelineRow[] {
  const { userId } = useSession();
  const queuedMessages = useQueuedMessages({ workspaceId, conversationId, parentId });
  return useMemo(() => {
    const firstUnread =
      dividerPosition === null
        ? undefined
        : messages?.find(
            (message) =>
              message.createdAt > dividerPosition &&
              message.authorId !== userId &&
              getMessagePolicy(message).canBeUnread &&
              !isAttendedCallCard(message, userId),
          );
    const leadingMessages = threadParent && !hasOlder ? [threadParent] : [];
    return buildTimelineRows(
      [...leadingMessages, ...(messages ?? [])],
      hasNewer ? [] : queuedMessages,
      firstUnread?.id,
      parentId,
    );
  }, [dividerPosition, hasNewer, hasOlder, messages, parentId, queuedMessages, threadParent, userId]);
}
