// ─── thread ─────────────────────────────────────────────────────────────────
// A thread's followers and the fields that lists display. Its replies are messages with a `parentId`.

import type { CollectionPath } from '../common/documents';
import type { Conversation, ConversationKey, MessagePreview, ReadState } from '../conversations/conversation';
import type { ReplySummary } from '../messages/message';
import { getMembersPath, WORKSPACES_PATH } from '../workspaces/workspace';

const SUMMARY_AUTHOR_COUNT = 3;

export interface ThreadKey extends ConversationKey {
  parentId: string;
}

export interface Thread extends ThreadKey {
  id: string;
  /** Null once the parent is deleted. */
  parentPreview: MessagePreview | null;
  lastReply: MessagePreview | null;
  lastReplyAt: number | null;
  /** No imported reply has a later `createdAt`. */
  lastImportedAt?: number;
  /** By author id: the time of that author's latest reply, for the authors of the most recent replies. */
  recentReplyTimes: Record<string, number>;
  replyCount: number;
  /** The parent's author and all reply authors up to `lastReplyAt`. */
  participantIds: string[];
  /** Each user's explicit choice to follow or unfollow, which overrides participation. */
  followOverrides: Record<string, boolean>;
  /** The followers who could read the conversation at the latest write. Only they can list this document. */
  followerIds: string[];
}

export function getThreadsPath(workspaceId: string): CollectionPath<Thread> {
  return `${WORKSPACES_PATH}/${workspaceId}/threads`;
}

/** A read state has the id of its thread. */
export function getThreadReadStatesPath(workspaceId: string, userId: string): CollectionPath<ReadState> {
  return `${getMembersPath(workspaceId)}/${userId}/threadReadStates`;
}

/** A message id is unique only within its conversation. */
export function getThreadId({ conversationId, parentId }: ThreadKey): string {
  return `${conversationId}:${parentId}`;
}

/** The users who follow each thread of `conversation` without having posted in it. A DM addresses all its members. */
export function listDefaultFollowerIds({ type, memberIds }: Conversation): string[] {
  return type === 'dm' ? memberIds : [];
}

/** Undefined for a thread without replies. */
export function buildReplySummary({
  lastReplyAt,
  recentReplyTimes,
}: Pick<Thread, 'lastReplyAt' | 'recentReplyTimes'>): ReplySummary | undefined {
  const authorIds = Object.entries(recentReplyTimes)
    .sort(([, leftTime], [, rightTime]) => rightTime - leftTime)
    .map(([authorId]) => authorId);
  return lastReplyAt === null ? undefined : { lastReplyAt, authorIds: authorIds.slice(0, SUMMARY_AUTHOR_COUNT) };
}

export function hasUnreadReplies(thread: Thread, ignoredAuthorIds: readonly string[], readPosition: number): boolean {
  return Object.entries(thread.recentReplyTimes).some(
    ([authorId, replyTime]) => replyTime > readPosition && !ignoredAuthorIds.includes(authorId),
  );
}
