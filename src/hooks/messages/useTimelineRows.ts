// ─── useTimelineRows ─────────────────────────────────────────────────────────
// The rows of a timeline, followed by the user's queued messages for it.

import { unionBy } from 'es-toolkit';
import { useMemo } from 'react';
import { isAttendedCallCard } from '@domain/calls/callSummaries';
import { useStore } from 'zustand';
import { buildMessage, type Message, type TimelineKey } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';
import type { TimelineState } from '@/services/messages/messageTimeline';
import { getDeliveryStatus } from '@/services/messages/sendQueue';
import { buildTimelineRows, type TimelineRow } from '@/services/messages/timelineRows';

/** The unread divider stands before the first message of another person after `dividerPosition`. */
export function useTimelineRows(
  { workspaceId, conversationId, parentId }: TimelineKey,
  { messages, hasOlder, hasNewer }: TimelineState,
  dividerPosition: number | null,
  threadParent: Message | null | undefined,
): TimelineRow[] {
  const { sendQueue, uploadQueue, userId } = useSession();
  const { entries, failureCounts } = useStore(sendQueue.store);
  const uploads = useStore(uploadQueue.store, (state) => state.entries);
  const uploadErrors = useStore(uploadQueue.store, (state) => state.errors);
  return useMemo(() => {
    const uploadEntries = uploads.map((entry) => ({ ...entry, isRejected: false }));
    const queuedMessages = unionBy(entries, uploadEntries, ({ id }) => id)
      .filter(
        (entry) =>
          !hasNewer &&
          entry.workspaceId === workspaceId &&
          entry.conversationId === conversationId &&
          entry.parentId === parentId,
      )
      .map((entry) => ({
        message: buildMessage(entry, entry.queuedAt),
        status: uploadErrors[entry.id] ? ('uploadFailed' as const) : getDeliveryStatus(entry, failureCounts),
      }));
    const firstUnread =
      dividerPosition === null
        ? undefined
        : messages?.find(
            (message) =>
              message.createdAt > dividerPosition &&
              message.authorId !== userId &&
              !isAttendedCallCard(message, userId),
          );
    const leadingMessages = threadParent && !hasOlder ? [threadParent] : [];
    return buildTimelineRows([...leadingMessages, ...(messages ?? [])], queuedMessages, firstUnread?.id, parentId);
  }, [
    conversationId,
    dividerPosition,
    entries,
    failureCounts,
    hasNewer,
    hasOlder,
    messages,
    parentId,
    threadParent,
    uploadErrors,
    uploads,
    userId,
    workspaceId,
  ]);
}
