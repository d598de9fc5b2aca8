// ─── useOutboxEntries ────────────────────────────────────────────────────────
// Views of the outbox. Each renders again only when its own entries change.

import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { SECOND_MS } from '@domain/common/durations';
import { buildMessage, type Message, type TimelineKey } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';
import type { DocumentWrite } from '@/services/common/documentWrites';
import type { ListedMessage } from '@/services/messages/timelineRows';
import {
  getChangeId,
  isAwaitingSchedule,
  isUnsentEntry,
  listTimelineMessages,
  type OutboxEntry,
  type UnsentEntry,
} from '@/services/outbox/outboxEntry';

const PENDING_DISPLAY_DELAY_MS = 2 * SECOND_MS;

export function useOutboxEntries<Entry>(selectEntries: (entries: OutboxEntry[]) => Entry[]): Entry[] {
  return useStore(
    useSession().outbox.store,
    useShallow(({ entries }) => selectEntries(entries)),
  );
}

export function useAllUnsentEntries(isIncluded: (entry: UnsentEntry) => boolean): UnsentEntry[] {
  return useOutboxEntries((entries) => entries.filter(isUnsentEntry).filter(isIncluded));
}

/** Omits an entry for its first PENDING_DISPLAY_DELAY_MS, so that Home does not flicker at each sent message. */
export function useUnsentEntries(isIncluded: (entry: UnsentEntry) => boolean): UnsentEntry[] {
  const { store } = useSession().outbox;
  const [maxQueuedAt, setMaxQueuedAt] = useState(Date.now);
  // The delay runs outside React, so that a message that is sent within it causes no render.
  useEffect(() => {
    let lastQueuedAt: number | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartDelay = (): void => {
      const queuedAt = store.getState().entries.findLast(isUnsentEntry)?.queuedAt;
      if (queuedAt === lastQueuedAt) return;
      lastQueuedAt = queuedAt;
      clearTimeout(timer);
      if (queuedAt !== undefined) timer = setTimeout(() => setMaxQueuedAt(queuedAt), PENDING_DISPLAY_DELAY_MS);
    };
    restartDelay();
    const unsubscribe = store.subscribe(restartDelay);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);
  return useAllUnsentEntries(
    (entry) => isIncluded(entry) && (entry.status !== 'pending' || entry.queuedAt <= maxQueuedAt),
  );
}

export function useQueuedMessages(timelineKey: TimelineKey): ListedMessage[] {
  const entries = useOutboxEntries((allEntries) => listTimelineMessages(allEntries, timelineKey));
  return useMemo(
    () =>
      entries.flatMap((entry) =>
        entry.status === 'draft' || isAwaitingSchedule(entry)
          ? []
          : { message: buildMessage(entry, entry.queuedAt), status: entry.status },
      ),
    [entries],
  );
}

/** The entry that sends, edits or deletes a message. */
export function useMessageEntry({ message, status }: ListedMessage): UnsentEntry | undefined {
  const entryId = status === 'sent' ? getChangeId(message.id) : message.id;
  return useStore(useSession().outbox.store, ({ entries }) =>
    entries.filter(isUnsentEntry).find(({ id }) => id === entryId),
  );
}

/** `message` with the text of its queued edit, if it has one. */
export function useEditedMessage<Value extends Message | null>(message: Value): Value {
  const content = useStore(useSession().outbox.store, ({ entries, lastDeliveredEntry }) => {
    if (message?.deletedAt !== null) return undefined;
    const queuedEntry = entries.find(({ id }) => id === getChangeId(message.id));
    const edit = queuedEntry ?? lastDeliveredEntry;
    if (edit?.kind !== 'edit' || edit.messageId !== message.id) return undefined;
    // The acknowledgement of an edit arrives before the listener's copy of it.
    return queuedEntry || edit.previousEditedAt === message.editedAt ? edit.content : undefined;
  });
  return useMemo(() => (message && content ? { ...message, ...content } : message), [content, message]);
}

/**
 * In sending order. Omits the entries of another browser tab: they leave the outbox before this tab's listeners have
 * the change, which would show the old value again.
 */
export function useQueuedWrites(paths: string[]): DocumentWrite[] {
  return useStore(
    useSession().outbox.store,
    useShallow(({ entries, heldIds }) =>
      (paths.length === 0 ? [] : entries).flatMap((entry) =>
        entry.kind === 'write' && entry.status === 'pending' && heldIds.includes(entry.id)
          ? entry.writes.filter(({ path }) => paths.includes(path))
          : [],
      ),
    ),
  );
}
