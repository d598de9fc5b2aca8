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
const MAX_PAGE_ATTEMPT_COUNT = 3;

/** The inclusive bound in each direction. Null means that the range reaches that end of the timeline. */
export type MessageRange = Record<PageDirection, MessagePosition | null>;

export type TimelineTarget =
  { type: 'newest' } | { type: 'unread'; readPosition: number } | { type: 'message'; messageId: string };

/** `reload` is `count` messages from `start` on, or from the first message if `start` is null. */
export type RangeTarget = TimelineTarget | { type: 'reload'; start: MessagePosition | null; count: number };

export interface RangeSource {
  replica: MessageReplica;
  parentId: string | null;
  knownServerTime: number;
}

/** The latest server time that a conversation's summary proves to have passed. */
export function getKnownServerTime({ lastMessageAt, lastEditedAt }: ConversationSummary): number {
  return Math.max(lastMessageAt ?? 0, lastEditedAt ?? 0);
}

/** The first message after `readPosition`, or the newest where the user keeps no position. */
export function getDefaultTarget(readPosition: number | null): TimelineTarget {
  return readPosition === null ? { type: 'newest' } : { type: 'unread', readPosition };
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

/** Whether no message after `time` precedes the range. */
export function startsBefore({ older }: MessageRange, time: number): boolean {
  return older === null || older.createdAt <= time;
}

/**
 * Loads one page into the replica and returns the range's new bound in that direction. A short page is the timeline's
 * end only if the server's count confirms it.
 */
export async function loadBound(
  { replica, parentId, knownServerTime }: RangeSource,
  direction: PageDirection,
  from: PageRequest['from'],
  count: number,
): Promise<MessagePosition | null> {
  const request = { parentId, direction, from, count };
  for (let attemptIndex = 0; attemptIndex < MAX_PAGE_ATTEMPT_COUNT; attemptIndex += 1) {
    const serverCount = replica.reader.countPage(request).catch(() => Infinity);
    const { messages, isFull } = await replica.fetchPage(request, knownServerTime);
    const lastMessage = messages.at(-1);
    if (isFull && lastMessage) return getMessagePosition(lastMessage);
    if (messages.length >= (await serverCount)) return null;
  }
  throw new DomainError('unreachable', `The server's count did not confirm the page ${JSON.stringify(request)}`);
}

export async function loadRange(source: RangeSource, target: RangeTarget): Promise<MessageRange> {
  if (target.type === 'newest') return { older: await loadBound(source, 'older', null, PAGE_SIZE), newer: null };
  if (target.type === 'reload') {
    const { start, count } = target;
    const [older, newer] = await Promise.all([
      start && loadBound(source, 'older', start, 1),
      loadBound(source, 'newer', start && { createdAt: start.createdAt - 1 }, count),
    ]);
    return { older, newer };
  }
  if (target.type === 'unread') {
    // The summary may be stale, so only the newest page determines the unread count.
    const newestRange = await loadRange(source, { type: 'newest' });
    if (startsBefore(newestRange, target.readPosition)) return newestRange;
    const [older, newer] = await Promise.all([
      loadBound(source, 'older', { createdAt: target.readPosition + 1 }, READ_CONTEXT_SIZE),
      loadBound(source, 'newer', { createdAt: target.readPosition }, PAGE_SIZE),
    ]);
    return { older, newer };
  }
  // A thread's parent precedes its first reply.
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
