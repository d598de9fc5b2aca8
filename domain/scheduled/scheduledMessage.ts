// ─── scheduledMessage ────────────────────────────────────────────────────────
// A message that the server sends later. Its author owns the document, whose id becomes the id of the message.

import type { CollectionPath } from '../common/documents';
import { DAY_MS, HOUR_MS } from '../common/durations';
import { DomainError, type ErrorCode } from '../common/errors';
import { getWallClockTime } from '../common/timeZones';
import type { MessageContent, OutgoingMessage, TimelineKey } from '../messages/message';
import { MORNING_HOUR } from '../saved/reminderTime';
import { getMembersPath } from '../workspaces/workspace';

export const SCHEDULED_MESSAGES_COLLECTION_ID = 'scheduledMessages';
/** firestore.rules allows one more day, for a device whose clock is ahead. */
export const MAX_SCHEDULE_DAY_COUNT = 120;

export interface ScheduledMessage extends TimelineKey, MessageContent {
  id: string;
  authorId: string;
  isBroadcast: boolean;
  /** Null once the server has returned the message to its author. */
  sendAt: number | null;
  /** The reason that the server returned the message. */
  failureCode: ErrorCode | null;
}

export function getScheduledMessagesPath(workspaceId: string, userId: string): CollectionPath<ScheduledMessage> {
  return `${getMembersPath(workspaceId)}/${userId}/${SCHEDULED_MESSAGES_COLLECTION_ID}`;
}

export function buildScheduledMessage(
  { id, workspaceId, conversationId, parentId, authorId, content, isBroadcast = false }: OutgoingMessage,
  sendAt: number,
): ScheduledMessage {
  return { ...content, id, workspaceId, conversationId, parentId, authorId, isBroadcast, sendAt, failureCode: null };
}

export function assertSendTime(sendAt: number, serverTime: number): void {
  if (sendAt <= serverTime) throw new DomainError('time-in-past');
  if (sendAt > serverTime + MAX_SCHEDULE_DAY_COUNT * DAY_MS) throw new DomainError('schedule-too-far');
}

/** The next MORNING_HOUR in `timeZone`, by the offset that the zone has then. */
export function getNextMorning(time: number, timeZone: string): number {
  const wallTime = getWallClockTime(time, timeZone).getTime();
  const wallMorning = wallTime - (wallTime % DAY_MS) + MORNING_HOUR * HOUR_MS;
  const wallTarget = wallMorning > wallTime ? wallMorning : wallMorning + DAY_MS;
  const correctEstimate = (estimate: number): number =>
    estimate + wallTarget - getWallClockTime(estimate, timeZone).getTime();
  return correctEstimate(correctEstimate(wallTarget));
}
