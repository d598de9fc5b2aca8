// ─── conversationSources ─────────────────────────────────────────────────────
// Live data of conversations: their summaries, and the user's memberships.

import { compact, difference, isEqual, noop, omit } from 'es-toolkit';
import type { Query } from 'firebase/firestore';
import type { Identified } from '@domain/common/documents';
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
import { getDocsFromServer, limit, orderBy, query, startAfter, where, withFirebaseSdk } from '@/config/firebaseSdk';
import {
  getCollection,
  getDocumentReference,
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

/** Covers the public channels of a small workspace, and bounds the reads that a large one wastes. */
const MAX_PREFETCHED_SUMMARY_COUNT = 30;

interface SummaryListener {
  /** Undefined until the server has responded. */
  summary?: ConversationSummary | null;
  unsubscribe: Unsubscribe;
}

function selectRecentSummaries(summaries: ConversationSummary[]): ConversationSummary[] {
  return [...summaries].sort(compareByRecency).slice(0, MAX_CACHED_SUMMARY_COUNT);
}

function createPublicSummariesQuery(firebase: FirebaseClient, workspaceId: string): Query<ConversationSummary> {
  return query(getCollection(firebase, getSummariesPath(workspaceId)), where('isPublic', '==', true));
}

/**
 * Emits null unless the conversation is a public channel. A query on several document ids cannot replace these
 * listeners: the rules run for each of its documents, and exceed their limit of reads for one request.
 */
function subscribeToPublicSummary(
  firebase: FirebaseClient,
  { workspaceId, conversationId }: ConversationKey,
  { onData, onError }: Observer<ConversationSummary | null>,
): Unsubscribe {
  return subscribeToDocument(getDocumentReference(firebase, getSummariesPath(workspaceId), conversationId), {
    onData: (summary) => onData(summary?.isPublic ? omit(summary, ['nameKeys']) : null),
    onError: (error) => (normalizeError(error).code === 'access-denied' ? onData(null) : onError(error)),
  });
}

/**
 * Follows the user's memberships, and listens to no other channel. Those listeners start a round trip after the
 * memberships, so a device without data first lists some public channels, which the rules refuse to a guest.
 */
export function createJoinedPublicSummariesSource(
  workspaceId: string,
  userId: string,
): LiveSource<ConversationSummary[]> {
  return {
    key: [workspaceId, 'publicSummaries'],
    isPersistent: true,
    selectCachedData: selectRecentSummaries,
    subscribe: (firebase, { onData, onError }, previousData) => {
      const listeners = new Map<string, SummaryListener>();
      const listedIds: { joined?: string[]; private?: string[] } = {};
      let prefetchedSummaries: ConversationSummary[] = [];
      const emitSummaries = (): void => {
        if (!listedIds.joined || !listedIds.private) return;
        const summaries = [...listeners].map(([conversationId, { summary }]) =>
          summary === undefined ? prefetchedSummaries.find(({ id }) => id === conversationId) : summary,
        );
        if (!summaries.includes(undefined)) onData(compact(summaries));
        if ([...listeners.values()].some(({ summary }) => summary === undefined)) return;
        stopPrefetch();
        prefetchedSummaries = [];
      };
      const stopPrefetch = previousData
        ? noop
        : subscribeToQuery(
            query(createPublicSummariesQuery(firebase, workspaceId), limit(MAX_PREFETCHED_SUMMARY_COUNT)),
            {
              onData: (summaries) => {
                prefetchedSummaries = summaries.map((summary) => omit(summary, ['nameKeys']));
                emitSummaries();
              },
              onError: noop,
            },
          );
      const openListener = (conversationId: string): void => {
        const listener: SummaryListener = {
          unsubscribe: subscribeToPublicSummary(
            firebase,
            { workspaceId, conversationId },
            {
              onData: (summary) => {
                listener.summary = summary;
                emitSummaries();
              },
              onError,
            },
          ),
        };
        listeners.set(conversationId, listener);
      };
      const createObserver = (listName: keyof typeof listedIds): Observer<Identified[]> => ({
        onData: (documents) => {
          const previousIds = listedIds[listName];
          listedIds[listName] = documents.map(({ id }) => id);
          if (!listedIds.joined || !listedIds.private || isEqual(previousIds, listedIds[listName])) return;
          const publicIds = difference(listedIds.joined, listedIds.private);
          for (const conversationId of difference([...listeners.keys()], publicIds)) {
            listeners.get(conversationId)?.unsubscribe();
            listeners.delete(conversationId);
          }
          for (const conversationId of difference(publicIds, [...listeners.keys()])) openListener(conversationId);
          emitSummaries();
        },
        onError,
      });
      // The SDK serves equal queries from one listener, so these two are not read twice.
      const unsubscribers = [
        stopPrefetch,
        createConversationMembershipsSource(workspaceId, userId).subscribe(
          firebase,
          createObserver('joined'),
          undefined,
        ),
        createPrivateSummariesSource(workspaceId, userId).subscribe(firebase, createObserver('private'), undefined),
      ];
      return () => {
        for (const unsubscribe of unsubscribers) unsubscribe();
        for (const { unsubscribe } of listeners.values()) unsubscribe();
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
      const unsubscribe = subscribeToPublicSummary(
        firebase,
        { workspaceId, conversationId },
        {
          onData: (summary) => {
            if (!isLive) unsubscribe();
            onData(summary);
          },
          onError,
        },
      );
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
  const pageQuery = await withFirebaseSdk(() =>
    query(
      createPublicSummariesQuery(firebase, workspaceId),
      where('nameKeys', 'array-contains', nameKey),
      orderBy('name'),
      ...(after ? [startAfter(after.name)] : []),
      limit(pageSize),
    ),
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

export async function fetchPublicChannelsByName(
  firebase: FirebaseClient,
  workspaceId: string,
  names: string[],
): Promise<ConversationSummary[]> {
  if (names.length === 0) return [];
  const nameQuery = query(createPublicSummariesQuery(firebase, workspaceId), where('name', 'in', names));
  return (await runRequest(() => getDocsFromServer(nameQuery))).docs.map((document) => document.data());
}
