// ─── recordSource ────────────────────────────────────────────────────────────
// The source of a task or a decision: a message, a call or a line of its notes, or only a conversation.

import * as z from '../common/zod';
import type { CallKey } from '../calls/call';
import { idSchema } from '../common/validation';
import type { MessageLocation } from '../messages/message';
import type { ThreadKey } from '../threads/thread';

/** See `MeetingLine`. */
export const meetingLineIdSchema = z.string().regex(/^[\w-]{1,128}:[\w-]{1,40}$/);

/** `messageId` takes precedence over `callId`, and `lineId` needs `callId`. */
export const recordSourceSchema = z.object({
  conversationId: idSchema,
  messageId: idSchema.optional(),
  callId: idSchema.optional(),
  lineId: meetingLineIdSchema.optional(),
});

export type RecordSource = z.output<typeof recordSourceSchema>;

/** Only ids, so that a record holds no text of a source that its reader cannot open. */
export interface SourceFields {
  sourceConversationId: string | null;
  sourceParentId: string | null;
  sourceMessageId: string | null;
  /** Also set when the message is a card of the call. */
  sourceCallId: string | null;
  sourceLineId: string | null;
}

export type SourcedRecord = SourceFields & { workspaceId: string };

export const EMPTY_SOURCE_FIELDS: SourceFields = {
  sourceConversationId: null,
  sourceParentId: null,
  sourceMessageId: null,
  sourceCallId: null,
  sourceLineId: null,
};

export function getRecordSource(record: SourceFields): RecordSource | null {
  const { sourceConversationId: conversationId, sourceMessageId: messageId } = record;
  const { sourceCallId: callId, sourceLineId: lineId } = record;
  if (conversationId === null) return null;
  if (messageId !== null) return { conversationId, messageId };
  return { conversationId, ...(callId !== null && { callId }), ...(lineId !== null && { lineId }) };
}

export function getSourceLocation(record: SourcedRecord): MessageLocation | null {
  const {
    workspaceId,
    sourceConversationId: conversationId,
    sourceParentId: parentId,
    sourceMessageId: messageId,
  } = record;
  return conversationId === null || messageId === null ? null : { workspaceId, conversationId, parentId, messageId };
}

export function getSourceCallKey(record: SourcedRecord): CallKey | null {
  const { workspaceId, sourceConversationId: conversationId, sourceCallId: callId } = record;
  return conversationId === null || callId === null ? null : { workspaceId, conversationId, callId };
}

/** The thread of the source message, or of the call's card, which exists once the call has ended. */
export function getDiscussionKey(record: SourcedRecord): ThreadKey | null {
  const { workspaceId, sourceConversationId: conversationId } = record;
  const parentId = record.sourceParentId ?? record.sourceMessageId ?? record.sourceCallId;
  return conversationId === null || parentId === null ? null : { workspaceId, conversationId, parentId };
}
