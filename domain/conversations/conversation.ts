// ─── conversation ────────────────────────────────────────────────────────────
// Channels and DMs, their list summaries, and each member's membership and read position.

import * as z from '../common/zod';
import type { OngoingCall } from '../calls/callSummaries';
import type { CollectionPath } from '../common/documents';
import { createLineSchema } from '../common/validation';
import type { FileSummary } from '../media/fileSummary';
import type { MessageOrigin, PreviewKindFields } from '../messages/messageKinds';
import { getMembersPath, WORKSPACES_PATH } from '../workspaces/workspace';

export const GENERAL_CHANNEL_ID = 'general';
export const MAX_CHANNEL_NAME_LENGTH = 80;
export const MAX_CHANNEL_TOPIC_LENGTH = 250;
export const MAX_CHANNEL_COUNT = 2000;
export const MAX_DM_MEMBER_COUNT = 9;
export const MAX_ADDED_MEMBER_COUNT = 200;
export const MAX_POSTER_COUNT = 50;
export const MAX_UNREAD_COUNT = 100;

export interface ConversationKey {
  workspaceId: string;
  conversationId: string;
}

export interface Conversation {
  id: string;
  workspaceId: string;
  type: 'channel' | 'dm';
  name: string | null;
  topic: string;
  isPublic: boolean;
  memberIds: string[];
  creatorId: string;
  createdAt: number;
  archivedAt: number | null;
  /** True for a one-to-one DM while one of its people is not an active member of the workspace. */
  hasDepartedMember?: boolean;
  /** The last member to leave a private channel. Only they can restore it, and only while it has no members. */
  lastMemberId?: string;
  /** In an announcement channel, the only people who post outside threads. */
  posterIds?: string[] | null;
  /** Whether `@channel` and `@here` are limited to the channel's managers and posters. */
  isMentionRestricted?: boolean;
}

export type MessagePreview = {
  authorId: string;
  origin: MessageOrigin;
  text: string;
  files?: FileSummary;
} & PreviewKindFields;

/**
 * The conversation fields that lists display. For a public channel, whose member list can be long, `memberIds` has only
 * the apps.
 */
export interface ConversationSummary extends Conversation {
  memberCount: number;
  /** Stored for a public channel. See domain/search/nameIndex.ts. */
  nameKeys?: string[];
  lastMessage: MessagePreview | null;
  lastMessageAt: number | null;
  /** The time of the latest edit or deletion, by which clients detect that their cached copy is stale. */
  lastEditedAt: number | null;
  /** `createdAt` of the newest imported message. */
  lastImportedAt?: number;
  /** Retention has deleted the messages from before this time without tombstones, so devices drop their copies. */
  expiredBeforeAt?: number;
  ongoingCall?: OngoingCall;
  /** `createdAt` of the latest call's card. */
  lastCallAt?: number;
}

export interface ConversationMembership {
  /** The conversation id. */
  id: string;
  /** Messages from before this time do not count as unread. */
  joinedAt: number;
}

export interface ReadState {
  /** The conversation id. */
  id: string;
  /** `createdAt` of the newest message read. A plain number, so that the `maximum` transform applies. */
  readPosition: number;
}

export function getConversationsPath(workspaceId: string): CollectionPath<Conversation> {
  return `${WORKSPACES_PATH}/${workspaceId}/conversations`;
}

export function getSummariesPath(workspaceId: string): CollectionPath<ConversationSummary> {
  return `${WORKSPACES_PATH}/${workspaceId}/conversationSummaries`;
}

export function getConversationMembershipsPath(
  workspaceId: string,
  userId: string,
): CollectionPath<ConversationMembership> {
  return `${getMembersPath(workspaceId)}/${userId}/conversationMemberships`;
}

export function getReadStatesPath(workspaceId: string, userId: string): CollectionPath<ReadState> {
  return `${getMembersPath(workspaceId)}/${userId}/readStates`;
}

export function getConversationKey({ workspaceId, id }: Conversation): ConversationKey {
  return { workspaceId, conversationId: id };
}

export function compareByRecency(left: ConversationSummary, right: ConversationSummary): number {
  return (right.lastMessageAt ?? right.createdAt) - (left.lastMessageAt ?? left.createdAt);
}

/** The other person of a one-to-one DM, or `userId` in the DM with oneself. Null for a channel or a group. */
export function getDirectPeerId({ type, memberIds }: Conversation, userId: string): string | null {
  return type === 'dm' && memberIds.length <= 2 ? (memberIds.find((memberId) => memberId !== userId) ?? userId) : null;
}

/** "# Launch Plan" and "launch-plan" are the same channel name. */
export const channelNameSchema = z
  .string()
  .overwrite((name) =>
    name
      .normalize('NFKC')
      .replace(/^[\s#]+/, '')
      .trim()
      .toLowerCase()
      .replace(/[\s-]+/g, '-'),
  )
  .min(1, 'channel-name-length')
  .max(MAX_CHANNEL_NAME_LENGTH, { error: 'channel-name-length', abort: true })
  .regex(/^[\p{L}\p{M}\p{N}._-]*$/u, 'channel-name-characters');

export const channelTopicSchema = createLineSchema(0, MAX_CHANNEL_TOPIC_LENGTH, 'channel-topic-length');
