// ─── messageRange ────────────────────────────────────────────────────────────
// A contiguous part of a timeline, and the loading of one around a target.

import { DomainError } from '@domain/common/errors';
import type { ConversationSummary } from '@domain/conversations/conversation';
import { compareMessagePositions, type Message, type MessagePosition } from '@domain/messages/message';
import type { MessageReplica } from './messageReplica';
import type { PageDirection, PageRequest } from './messageTransport';

export const PAGE_SIZE = 30;
const READ_CONTEXT_SIZE = 10;
const JUMP_CONTEXT_SIZE = 20;

/** The inclusive bound in each direction. Null means that the range reaches that end of the timeline. */
export type MessageRange = Record<PageDirection, MessagePosition | null>;

export type TimelineTarget =
  { type: 'newest' } | { type: 'unread'; readPosition: number } | { type: 'message'; messageId: string };

export interface RangeSource {
  replica: MessageReplica;
  parentId: string | null;
  knownServerTime: number;
}

/** The latest server time that a conversation's summary proves to have passed. */
export function getKnownServerTime({ lastMessageAt, lastEditedAt }: ConversationSummary): number {
  return Math.max(lastMessageAt ?? 0, lastEditedAt ?? 0);
}

/** The first message after `dividerPosition`, or the newest without one. */
export function getDefaultTarget(dividerPosition: number | null): TimelineTarget {
  return dividerPosition === null ? { type: 'newest' } : { type: 'unread', readPosition: dividerPosition };
}

export function getMessagePosition({ id, createdAt }: MessagePosition): MessagePosition {
  return { id, createdAt };
}

export function isInRange(message: Message, { older, newer }: MessageRange): boolean {
  return (
    (older === null || compareMessagePositions(message, older) >= 0) &&
    (newer === null || compareMessagePositions(message, newer) <= 0)
  );
}

/** Loads one page into the replica and returns the range's new bound in that direction. */
export async function loadBound(
  { replica, parentId, knownServerTime }: RangeSource,
  direction: PageDirection,
  from: PageRequest['from'],
  count: number,
): Promise<MessagePosition | null> {
  // The extra row tells a last page from a full one. It also covers one row lost to this device's unacknowledged write.
  const page = await replica.fetchPage({ parentId, direction, from, count: count + 1 }, knownServerTime);
  const last = page.at(-1);
  return last && page.length >= count ? getMessagePosition(last) : null;
}

export async function loadRange(source: RangeSource, target: TimelineTarget): Promise<MessageRange> {
  if (target.type === 'newest') return { older: await loadBound(source, 'older', null, PAGE_SIZE), newer: null };
  if (target.type === 'unread') {
    const [older, newer] = await Promise.all([
      loadBound(source, 'older', { createdAt: target.readPosition + 1 }, READ_CONTEXT_SIZE),
      loadBound(source, 'newer', { createdAt: target.readPosition }, PAGE_SIZE),
    ]);
    return { older, newer };
  }
  // A thread's parent stands above its first reply.
  if (target.messageId === source.parentId)
    return { older: null, newer: await loadBound(source, 'newer', null, PAGE_SIZE) };
  const message = await source.replica.fetchMessage(target.messageId, source.knownServerTime);
  if (message?.parentId !== source.parentId)
    throw new DomainError('not-found', `messageId ${target.messageId} is not in this timeline`);
  const [older, newer] = await Promise.all([
    loadBound(source, 'older', message, JUMP_CONTEXT_SIZE),
    loadBound(source, 'newer', message, JUMP_CONTEXT_SIZE),
  ]);
  return { older, newer };
}
