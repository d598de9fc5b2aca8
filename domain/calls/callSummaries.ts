// ─── callSummaries ───────────────────────────────────────────────────────────
// The call fields that a conversation's summary and a message store.

export const CALL_KINDS = ['voice', 'video'] as const;

export type CallKind = (typeof CALL_KINDS)[number];

/** One invitation of a user to a call. */
export interface CallInvitation {
  callerId: string;
  startTime: number;
}

/** A call in progress. It is part of the conversation's summary, so ringing and Home need no listener of their own. */
export interface OngoingCall {
  callId: string;
  kind: CallKind;
  callerId: string;
  connectedUserIds: string[];
  ringingUserIds: string[];
  /** By user id, the latest invitation after the call's start. Absent until there is one. */
  invitations?: Record<string, CallInvitation>;
}

/** The details that participants add to a call, during or after it. */
export interface MeetingDetails {
  /** Absent or empty for a call without one. */
  title?: string;
  /** Whether a participant has finished the review of its notes. */
  isReviewed?: boolean;
}

/** A finished call. The id of its message is the call's id. */
export interface CallOutcome extends MeetingDetails {
  kind: CallKind;
  /** Null when nobody answered. */
  durationSec: number | null;
  participantIds: string[];
  /** Absent if nobody declined. */
  declinedUserIds?: string[];
}

export type CallResult = 'answered' | 'declined' | 'unanswered' | 'missed';

/** The call's outcome for `userId`. The only participant of a call that nobody answered is its caller. */
export function getCallResult(
  { durationSec, participantIds, declinedUserIds = [] }: CallOutcome,
  userId: string,
): CallResult {
  if (durationSec !== null) return 'answered';
  if (declinedUserIds.includes(userId)) return 'declined';
  return participantIds.includes(userId) ? 'unanswered' : 'missed';
}

/** Whether `message`, or its preview, is the card of a call that `userId` joined. Such a card is never unread. */
export function isAttendedCallCard(message: { kind: string; call?: CallOutcome }, userId: string): boolean {
  return message.kind === 'call' && message.call?.participantIds.includes(userId) === true;
}
