// ─── call ────────────────────────────────────────────────────────────────────
// A voice or video call, and the copies of it that lists and messages show. Only functions write them.

import type { CollectionPath } from '../common/documents';
import { getConversationsPath, type ConversationKey } from '../conversations/conversation';
import type { CallInvitation, CallKind, CallOutcome, MeetingDetails, OngoingCall } from './callSummaries';

export interface CallKey extends ConversationKey {
  callId: string;
}

/** One device's presence in a call. A user has at most one: joining again replaces it. */
export interface CallConnection {
  userId: string;
  connectionId: string;
}

export interface Call
  extends ConversationKey, MeetingDetails, Pick<OngoingCall, 'invitations'>, Pick<CallOutcome, 'declinedUserIds'> {
  id: string;
  /** Random, since a media server's room is addressed by it. */
  roomName: string;
  kind: CallKind;
  /** Set in a DM of two people, whose call ends when either leaves. */
  isOneToOne?: true;
  status: 'ringing' | 'active' | 'ended' | 'missed';
  callerId: string;
  startedAt: number;
  /** The time at which the call became active, from which its duration counts. */
  answeredAt: number | null;
  /** The time at which the plan's duration limit ends the call. */
  expiresAt: number | null;
  endedAt: number | null;
  /** The ids of all users who have joined the call. */
  participantIds: string[];
  /** The current participants, in join order. */
  connections: CallConnection[];
  ringingUserIds: string[];
  missedUserIds: string[];
}

export function getCallsPath({ workspaceId, conversationId }: ConversationKey): CollectionPath<Call> {
  return `${getConversationsPath(workspaceId)}/${conversationId}/calls`;
}

export function getCallKey({ workspaceId, conversationId, id }: Call): CallKey {
  return { workspaceId, conversationId, callId: id };
}

export function isUserInCall({ connections }: Call, userId: string): boolean {
  return connections.some((connection) => connection.userId === userId);
}

/** The caller and the time of the latest invitation of `userId`. */
export function getInvitation({ invitations, callerId, startedAt }: Call, userId: string): CallInvitation {
  return invitations?.[userId] ?? { callerId, startTime: startedAt };
}
