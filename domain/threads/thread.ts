// ─── thread ─────────────────────────────────────────────────────────────────
// A thread's followers and what lists show of it. Its replies are messages with a `parentId`.

import type { CollectionPath } from '../common/documents';
import type { ConversationKey, MessagePreview } from '../conversations/conversation';
import { WORKSPACES_PATH } from '../workspaces/workspace';

export interface ThreadKey extends ConversationKey {
  parentId: string;
}

export interface Thread extends ThreadKey {
  id: string;
  /** Null once the parent is deleted. */
  parentPreview: MessagePreview | null;
  lastReply: MessagePreview | null;
  lastReplyAt: number | null;
  replyCount: number;
  /** The parent's author and everyone who has replied up to `lastReplyAt`. */
  participantIds: string[];
  /** Each user's explicit choice to follow or unfollow, which overrides participation. */
  followOverrides: Record<string, boolean>;
  /** The followers who could read the conversation at the latest write. Only they read this document. */
  followerIds: string[];
}

export function getThreadsPath(workspaceId: string): CollectionPath<Thread> {
  return `${WORKSPACES_PATH}/${workspaceId}/threads`;
}

/** A message id is unique only within its conversation. */
export function getThreadId({ conversationId, parentId }: ThreadKey): string {
  return `${conversationId}:${parentId}`;
}
