// ─── conversationSources ─────────────────────────────────────────────────────
// Live data of conversations: their summaries, and the user's memberships.

import { chunk, difference, noop, omit, partition } from 'es-toolkit';
import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import { idSchema } from '@domain/common/validation';
import {
  compareByRecency,
  getConversationMembershipsPath,
  getConversationsPath,
  getSummariesPath,
  type Conversation,
  type ConversationKey,
  type ConversationMembership,
  type ConversationSummary,
} from '@domain/conversations/conversation';
import type { FirebaseClient } from '@/config/firebaseClient';
import {
  getCollection,
  getDocumentReference,
  MAX_IN_FILTER_SIZE,
  subscribeToDocument,
  subscribeToQuery,
  type Observer,
  type Unsubscribe,
} from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { normalizeError } from '../common/normalizeError';
import { runRequest } from '../common/requests';

/** Keeps an entry below the cache's limit at the longest names, topics and previews. */
const MAX_CACHED_SUMMARY_COUNT = 500;

interface SummaryListener {
  conversationIds: string[];
  /** Undefined until the server has answered. */
  summaries?: ConversationSummary[];
  unsubscribe: Unsubscribe;
}

function selectRecentSummaries(summaries: ConversationSummary[]): ConversationSummary[] {
  return [...summaries].sort(compareByRecency).slice(0, MAX_CACHED_SUMMARY_COUNT);
}

/** The rules allow a query only if it has this filter, or one on `memberIds`. */
function queryPublicSummaries(firebase: FirebaseClient, workspaceId: string): Query<ConversationSummary> {
  return query(getCollection(firebase, getSummariesPath(workspaceId)), where('isPublic', '==', true));
}

function subscribeToPublicSummaries(
  firebase: FirebaseClient,
  workspaceId: string,
  conversationIds: string[],
  { onData, onError }: Observer<ConversationSummary[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(queryPublicSummaries(firebase, workspaceId), where(documentId(), 'in', conversationIds)),
    {
      onData: (summaries) => onData(summaries.map((summary) => omit(summary, ['nameKeys']))),
      onError,
    },
  );
}

/** Follows the user's memberships, and listens to no other channel. */
export function createJoinedPublicSummariesSource(
  workspaceId: string,
  userId: string,
): LiveSource<ConversationSummary[]> {
  return {
    key: [workspaceId, 'publicSummaries'],
    isPersistent: true,
    selectCachedData: selectRecentSummaries,
    subscribe: (firebase, { onData, onError }) => {
      let listeners: SummaryListener[] = [];
      const emitSummaries = (): void => {
        if (listeners.every(({ summaries }) => summaries)) onData(listeners.flatMap(({ summaries = [] }) => summaries));
      };
      const openListener = (conversationIds: string[]): SummaryListener => {
        const listener: SummaryListener = {
          conversationIds,
          unsubscribe: subscribeToPublicSummaries(firebase, workspaceId, conversationIds, {
            onData: (summaries) => {
              listener.summaries = summaries;
              emitSummaries();
            },
            onError,
          }),
        };
        return listener;
      };
      const followMemberships = (memberships: ConversationMembership[]): void => {
        const joinedIds = memberships.map(({ id }) => id);
        const [keptListeners, outdatedListeners] = partition(
          listeners,
          ({ conversationIds }) => difference(conversationIds, joinedIds).length === 0,
        );
        const addedIds = difference(
          joinedIds,
          keptListeners.flatMap(({ conversationIds }) => conversationIds),
        );
        listeners = [...keptListeners, ...chunk(addedIds, MAX_IN_FILTER_SIZE).map(openListener)];
        for (const { unsubscribe } of outdatedListeners) unsubscribe();
        emitSummaries();
      };
      // The SDK serves equal queries from one listener, so the memberships are read once.
      const unsubscribeFromMemberships = createConversationMembershipsSource(workspaceId, userId).subscribe(
        firebase,
        { onData: followMemberships, onError },
        undefined,
      );
      return () => {
        unsubscribeFromMemberships();
        for (const { unsubscribe } of listeners) unsubscribe();
      };
    },
  };
}

export function createPrivateSummariesSource(workspaceId: string, userId: string): LiveSource<ConversationSummary[]> {
  return {
    key: [workspaceId, 'privateSummaries'],
    isPersistent: true,
    selectCachedData: selectRecentSummaries,
    subscribe: (firebase, observer) =>
      subscribeToQuery(
        query(getCollection(firebase, getSummariesPath(workspaceId)), where('memberIds', 'array-contains', userId)),
        observer,
      ),
  };
}

/** Emits null unless the conversation is a public channel. Without `isLive`, it emits once. */
export function createPublicSummarySource(
  { workspaceId, conversationId }: ConversationKey,
  isLive: boolean,
): LiveSource<ConversationSummary | null> {
  return {
    key: [workspaceId, isLive ? 'liveSummary' : 'summary', conversationId],
    isPersistent: true,
    // Nothing would remove the text of a deleted message from this copy.
    selectCachedData: (summary) => summary && { ...summary, lastMessage: null },
    subscribe: (firebase, { onData, onError }) => {
      if (!idSchema.safeParse(conversationId).success) {
        onData(null);
        return noop;
      }
      const unsubscribe = subscribeToPublicSummaries(firebase, workspaceId, [conversationId], {
        onData: ([summary = null]) => {
          if (!isLive) unsubscribe();
          onData(summary);
        },
        onError: (error) => (normalizeError(error).code === 'access-denied' ? onData(null) : onError(error)),
      });
      return unsubscribe;
    },
  };
}

/** A page of the public channels that have `nameKey`, ordered by name. */
export async function searchPublicChannels(
  firebase: FirebaseClient,
  workspaceId: string,
  nameKey: string,
  pageSize: number,
  after: ConversationSummary | null,
): Promise<ConversationSummary[]> {
  const pageQuery = query(
    queryPublicSummaries(firebase, workspaceId),
    where('nameKeys', 'array-contains', nameKey),
    orderBy('name'),
    ...(after ? [startAfter(after.name)] : []),
    limit(pageSize),
  );
  return (await runRequest(() => getDocsFromServer(pageQuery))).docs.map((document) => document.data());
}

export function createConversationMembershipsSource(
  workspaceId: string,
  userId: string,
): LiveSource<ConversationMembership[]> {
  return {
    key: [workspaceId, 'conversationMemberships'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToQuery(getCollection(firebase, getConversationMembershipsPath(workspaceId, userId)), observer),
  };
}

/** The full conversation, whose `memberIds` is complete for a public channel too. */
export function createConversationSource({
  workspaceId,
  conversationId,
}: ConversationKey): LiveSource<Conversation | null> {
  return {
    key: [workspaceId, 'conversation', conversationId],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getConversationsPath(workspaceId), conversationId), observer),
  };
}
