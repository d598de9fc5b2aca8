// ─── conversationSources ─────────────────────────────────────────────────────
// Live data of conversations: their summaries, and the user's memberships.

import { query, where, type QueryConstraint } from 'firebase/firestore';
import {
  getConversationMembershipsPath,
  getConversationsPath,
  getSummariesPath,
  type Conversation,
  type ConversationKey,
  type ConversationMembership,
  type ConversationSummary,
} from '@domain/conversations/conversation';
import { getCollection, getDocumentReference, subscribeToDocument, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

function createSummariesSource(
  workspaceId: string,
  name: string,
  constraint: QueryConstraint,
): LiveSource<ConversationSummary[]> {
  return {
    key: [workspaceId, name],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToQuery(query(getCollection(firebase, getSummariesPath(workspaceId)), constraint), observer),
  };
}

export function createPublicSummariesSource(workspaceId: string): LiveSource<ConversationSummary[]> {
  return createSummariesSource(workspaceId, 'publicSummaries', where('isPublic', '==', true));
}

export function createPrivateSummariesSource(workspaceId: string, userId: string): LiveSource<ConversationSummary[]> {
  return createSummariesSource(workspaceId, 'privateSummaries', where('memberIds', 'array-contains', userId));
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
