// ─── message ─────────────────────────────────────────────────────────────────
// A message, the part of it that its author supplies, and the order of messages.

import * as z from '../common/zod';
import type { CollectionPath } from '../common/documents';
import { trimBlankLines } from '../common/text';
import { getConversationsPath, type ConversationKey } from '../conversations/conversation';
import type { MessageAttachment, MissingFile } from '../media/attachment';
import type { TaskSummary } from '../tasks/taskSummary';
import type { LinkPreview } from './linkPreview';
import type { MessageKind, MessageKindFields, MessageOrigin } from './messageKinds';

export const MAX_MESSAGE_LENGTH = 4000;

/** The fields that an author writes and a deletion erases. */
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

export interface ReplySummary {
  lastReplyAt: number;
  /** The authors of the latest replies, the latest first. */
  authorIds: string[];
}

/** What the latest archive said about an imported message. A later import applies only what differs from it. */
export interface ImportBase {
  /** The time of that archive's last message, by which an older archive is recognized. */
  archiveTime: number;
  editTime: number | null;
  /** The number of messages that its text and files need. */
  partCount: number;
  pinTime: number | null;
  reactions: Record<string, string[]>;
}

/** The fields of every kind, and the only ones that a deleted message has. */
interface CommonMessageFields extends MessageContent, MessagePosition {
  conversationId: string;
  authorId: string;
  origin: MessageOrigin;
  parentId: string | null;
  reactions: Record<string, string[]>;
  /** Written by a function once the message has a thread. Deleted replies do not count. */
  replyCount?: number;
  /** Written by a function while the thread has replies. */
  replySummary?: ReplySummary;
  /** Written by a function: the shared tasks that were made from the message, oldest first. */
  tasks?: TaskSummary[];
  /** Server time of the latest write by anyone. Clients synchronize by it, so every write must set it. */
  updatedAt: number;
  editedAt: number | null;
  deletedAt: number | null;
}

/** The fields that only an undeleted message can have. Functions write all but the first. */
interface MessageAnnotations {
  /** Set by its author on a reply that also appears at the top level. */
  isBroadcast?: true;
  /** Present while the message is marked as a decision. */
  decision?: { id: string; isReplaced: boolean };
  /** Present, together with `pinnedAt`, while the message is pinned. */
  pinnedById?: string;
  pinnedAt?: number;
  /** Present, together with `removedCardUrls`, once a link has a preview or its card is removed. */
  linkPreviews?: LinkPreview[];
  removedCardUrls?: string[];
  /** The files of an imported message whose bytes are not stored. */
  missingFiles?: MissingFile[];
  /** The placeholders that an imported message names anywhere, by which a claim finds it. */
  placeholderIds?: string[];
  /** Absent while an imported message has one part and no edit, pin or reaction from Slack. */
  importBase?: ImportBase;
}

export type Message<Kind extends MessageKind = MessageKind> = CommonMessageFields &
  MessageAnnotations &
  Extract<MessageKindFields, { kind: Kind }>;

type FieldName<Fields> = Fields extends unknown ? keyof Fields : never;
type ErasedFieldName = Exclude<FieldName<MessageKindFields | MessageAnnotations>, 'kind'>;

type DeletionChanges<Sentinel> = Pick<Message<'deleted'>, keyof MessageContent | 'kind' | 'reactions'> &
  Record<ErasedFieldName | 'deletedAt' | 'updatedAt', Sentinel>;

/** Identifies a message list: a conversation's top level when `parentId` is null, otherwise one thread. */
export interface TimelineKey extends ConversationKey {
  parentId: string | null;
}

export interface MessageKey extends ConversationKey {
  messageId: string;
}

/** The ids that are needed to open a message in its timeline. */
export interface MessageLocation extends MessageKey, TimelineKey {}

export interface OutgoingMessage extends TimelineKey {
  id: string;
  authorId: string;
  content: MessageContent;
  isBroadcast?: boolean;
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

/** The text of a message with files, which may be empty. */
export const captionSchema = z.string().overwrite(trimBlankLines).max(MAX_MESSAGE_LENGTH, 'message-length');
export const messageTextSchema = captionSchema.regex(/[^\s\p{Cf}]/u, 'message-blank');

/** Builds the document of a user's new message. `time` is epoch milliseconds or an SDK's server timestamp. */
export function buildMessage<Time>(
  { id, conversationId, authorId, parentId, content, isBroadcast }: OutgoingMessage,
  time: Time,
): Omit<Message<'text'>, 'createdAt' | 'updatedAt'> & { createdAt: Time; updatedAt: Time } {
  // Node.js 20 takes 15 times as long for a literal that starts with a spread and then adds properties.
  return {
    id,
    ...content,
    ...(isBroadcast && { isBroadcast }),
    kind: 'text',
    origin: 'user',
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

/** The update that leaves only the common fields. The parameters are an SDK's `FieldValue` sentinels. */
export function buildDeletionChanges<Sentinel>(
  serverTime: Sentinel,
  fieldDeletion: Sentinel,
): DeletionChanges<Sentinel> {
  return {
    ...EMPTY_MESSAGE_CONTENT,
    kind: 'deleted',
    reactions: {},
    deletedAt: serverTime,
    updatedAt: serverTime,
    forwardedAuthorId: fieldDeletion,
    call: fieldDeletion,
    decision: fieldDeletion,
    notesCallId: fieldDeletion,
    poll: fieldDeletion,
    votes: fieldDeletion,
    broadcastSource: fieldDeletion,
    isBroadcast: fieldDeletion,
    pinnedById: fieldDeletion,
    pinnedAt: fieldDeletion,
    linkPreviews: fieldDeletion,
    removedCardUrls: fieldDeletion,
    senderName: fieldDeletion,
    cards: fieldDeletion,
    images: fieldDeletion,
    missingFiles: fieldDeletion,
    placeholderIds: fieldDeletion,
    importBase: fieldDeletion,
  };
}

/** Orders as Firestore does for `orderBy(createdAt), orderBy(documentId())`. */
export function compareMessagePositions(left: MessagePosition, right: MessagePosition): number {
  return left.createdAt - right.createdAt || Number(left.id > right.id) - Number(left.id < right.id);
}
