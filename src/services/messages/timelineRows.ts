// ─── timelineRows ────────────────────────────────────────────────────────────
// Turns messages and queued entries into list rows with date pills, the unread divider and grouping.

import { endOfDay } from 'date-fns/endOfDay';
import { shallow } from 'zustand/vanilla/shallow';
import { MINUTE_MS } from '@domain/common/durations';
import type { Message } from '@domain/messages/message';
import type { DeliveryStatus } from '../outbox/outboxEntry';

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export interface ListedMessage {
  message: Message;
  status: DeliveryStatus | 'sent';
}

export interface TimelineRow extends ListedMessage {
  isDayStart: boolean;
  isFirstUnread: boolean;
  isGroupStart: boolean;
  /** Whether the message is the parent of the thread that the rows list. */
  isThreadParent: boolean;
}

const previousRows = new WeakMap<Message, TimelineRow>();

/** An unchanged row keeps its identity, so that the list does not render its cell again. */
function reuseRow(row: TimelineRow): TimelineRow {
  const previousRow = previousRows.get(row.message);
  if (previousRow && shallow(previousRow, row)) return previousRow;
  previousRows.set(row.message, row);
  return row;
}

/** A queued message whose server copy has arrived appears once, as sent. */
export function buildTimelineRows(
  messages: Message[],
  queuedMessages: ListedMessage[],
  firstUnreadId: string | undefined,
  parentId: string | null,
): TimelineRow[] {
  const sentIds = new Set(messages.map(({ id }) => id));
  const listedMessages: ListedMessage[] = [
    ...messages.map((message) => ({ message, status: 'sent' as const })),
    ...queuedMessages.filter(({ message }) => !sentIds.has(message.id)),
  ];
  return listedMessages.map(({ message, status }, index) => {
    const previousMessage = listedMessages[index - 1]?.message;
    const isDayStart = !previousMessage || message.createdAt > endOfDay(previousMessage.createdAt).getTime();
    const isFirstUnread = message.id === firstUnreadId;
    const isGroupStart =
      isDayStart ||
      isFirstUnread ||
      previousMessage.id === parentId ||
      previousMessage.authorId !== message.authorId ||
      message.createdAt - previousMessage.createdAt > GROUP_INTERVAL_MS;
    const isThreadParent = message.id === parentId;
    return reuseRow({ message, status, isDayStart, isFirstUnread, isGroupStart, isThreadParent });
  });
}
