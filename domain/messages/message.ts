// ─── message ─────────────────────────────────────────────────────────────────
// A message, the part of it that its author supplies, and the order of messages.

import { z } from 'zod';
import type { CallOutcome } from '../calls/callSummaries';
import type { CollectionPath } from '../common/documents';
import { trimBlankLines } from '../common/text';
import { getConversationsPath, type ConversationKey } from '../conversations/conversation';
import type { MessageAttachment } from '../media/attachment';
import type { TaskSummary } from '../tasks/taskSummary';
import type { LinkPreview } from './linkPreview';

export const MAX_MESSAGE_LENGTH = 4000;

/** What an author writes, and what a deletion erases. */
export interface MessageContent {
  text: string;
  quotedId: string | null;
  mentions: string[];
  attachmentIds: string[];
  /** The display metadata of `attachmentIds`, in the same order. */
  attachments: MessageAttachment[];
}

export interface MessagePosition {
  id: string;
  createdAt: number;
}

export interface Message extends MessageContent, MessagePosition {
  conversationId: string;
  authorId: string;
  parentId: string | null;
  reactions: Record<string, string[]>;
  /** Written by a function once the message has a thread. Deleted replies do not count. */
  replyCount?: number;
  /** Written by a function on the card of a finished call, which has no text. */
  call?: CallOutcome;
  /** Written by a function on a forwarded copy: the author of the original. */
  forwardedAuthorId?: string;
  /** Written by a function on the card of a call's notes, whose `text` is an excerpt of them. */
  notesCallId?: string;
  /** Written by a function, together with `pinnedAt`, while the message is pinned. */
  pinnedById?: string;
  pinnedAt?: number;
  /** Written by functions, together with `removedCardUrls`, once a link has a preview or its card is removed. */
  linkPreviews?: LinkPreview[];
  removedCardUrls?: string[];
  /** Written by a function: the tasks that were made from the message, oldest first. */
  tasks?: TaskSummary[];
  /** Server time of the latest write by anyone. Clients synchronize by it, so every write must set it. */
  updatedAt: number;
  editedAt: number | null;
  deletedAt: number | null;
}

/** Identifies a message list: a conversation's top level when `parentId` is null, otherwise one thread. */
export interface TimelineKey extends ConversationKey {
  parentId: string | null;
}

export interface MessageKey extends ConversationKey {
  messageId: string;
}

/** Everything that is needed to open a message in its timeline. */
export interface MessageLocation extends MessageKey, TimelineKey {}

export interface OutgoingMessage extends TimelineKey {
  id: string;
  authorId: string;
  content: MessageContent;
}

export const EMPTY_MESSAGE_CONTENT: MessageContent = {
  text: '',
  quotedId: null,
  mentions: [],
  attachmentIds: [],
  attachments: [],
};

export function getMessagesPath({ workspaceId, conversationId }: ConversationKey): CollectionPath<Message> {
  return `${getConversationsPath(workspaceId)}/${conversationId}/messages`;
}

export function getMessageLocation(workspaceId: string, { conversationId, parentId, id }: Message): MessageLocation {
  return { workspaceId, conversationId, parentId, messageId: id };
}

/** False for the messages whose content a function wrote: a forwarded copy, and the card of a call or its notes. */
export function hasEditableText({ call, forwardedAuthorId, notesCallId }: Message): boolean {
  return call === undefined && forwardedAuthorId === undefined && notesCallId === undefined;
}

/** The text of a message with files, which may be empty. */
export const captionSchema = z.string().overwrite(trimBlankLines).max(MAX_MESSAGE_LENGTH, 'message-length');
export const messageTextSchema = captionSchema.regex(/[^\s\p{Cf}]/u, 'message-blank');

/** Builds the document of a new message. `time` is epoch milliseconds or an SDK's server timestamp. */
export function buildMessage<Time>(
  { id, conversationId, authorId, parentId, content }: OutgoingMessage,
  time: Time,
): Omit<Message, 'createdAt' | 'updatedAt'> & { createdAt: Time; updatedAt: Time } {
  return {
    ...content,
    id,
    conversationId,
    authorId,
    parentId,
    reactions: {},
    createdAt: time,
    updatedAt: time,
    editedAt: null,
    deletedAt: null,
  };
}

/** Orders as Firestore does for `orderBy(createdAt), orderBy(documentId())`. */
export function compareMessagePositions(left: MessagePosition, right: MessagePosition): number {
  return left.createdAt - right.createdAt || Number(left.id > right.id) - Number(left.id < right.id);
}
