// ─── threadSources ──────────────────────────────────────────────────────────
// Live data of threads: those that the user follows, their read positions, and a single thread.

import type { ReadState } from '@domain/conversations/conversation';
import {
  getThreadId,
  getThreadReadStatesPath,
  getThreadsPath,
  type Thread,
  type ThreadKey,
} from '@domain/threads/thread';
import { limit, orderBy, query, where } from '@/config/firebaseSdk';
import { getCollection, getDocumentReference, subscribeToDocument, subscribeToQuery } from '../common/collections';
import { createQueryOverlay } from '../common/documentWrites';
import type { LiveSource } from '../common/liveQueries';

export const INITIAL_THREAD_LIMIT = 50;
/** Exceeds the list, since threads that the user has unfollowed keep their read states. */
export const INITIAL_READ_STATE_LIMIT = 4 * INITIAL_THREAD_LIMIT;

/** Latest reply first. */
export function createFollowedThreadsSource(
  workspaceId: string,
  userId: string,
  threadLimit: number,
): LiveSource<Thread[]> {
  return {
    key: [workspaceId, 'followedThreads', String(threadLimit)],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToQuery(
        query(
          getCollection(firebase, getThreadsPath(workspaceId)),
          where('followerIds', 'array-contains', userId),
          orderBy('lastReplyAt', 'desc'),
          limit(threadLimit),
        ),
        observer,
      ),
  };
}

export function createThreadReadStatesSource(
  workspaceId: string,
  userId: string,
  stateLimit: number,
): LiveSource<ReadState[]> {
  return {
    key: [workspaceId, 'threadReadStates', String(stateLimit)],
    isPersistent: true,
    overlay: createQueryOverlay(getThreadReadStatesPath(workspaceId, userId)),
    subscribe: (firebase, observer) => {
      const readStates = getCollection(firebase, getThreadReadStatesPath(workspaceId, userId));
      return subscribeToQuery(query(readStates, orderBy('readPosition', 'desc'), limit(stateLimit)), observer);
    },
  };
}

/** Null until the parent has a reply or a follower by choice. */
export function createThreadSource(key: ThreadKey): LiveSource<Thread | null> {
  const threadId = getThreadId(key);
  return {
    key: [key.workspaceId, 'thread', threadId],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getThreadsPath(key.workspaceId), threadId), observer),
  };
}
