// ─── callSource ──────────────────────────────────────────────────────────────
// The live document of one call, in progress or finished, and a conversation's past calls.

import { getCallsPath, type Call, type CallKey } from '@domain/calls/call';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getMessagesPath, type Message } from '@domain/messages/message';
import { limit, orderBy, query, where } from '@/config/firebaseSdk';
import { getCollection, getDocumentReference, subscribeToDocument, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

export function createCallSource(key: CallKey): LiveSource<Call | null> {
  return {
    key: [key.workspaceId, 'call', key.conversationId, key.callId],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getCallsPath(key), key.callId), observer),
  };
}

/** The cards of a conversation's finished calls, latest first. */
export function createCallCardsSource(key: ConversationKey, cardLimit: number): LiveSource<Message[]> {
  return {
    key: [key.workspaceId, 'callCards', key.conversationId, String(cardLimit)],
    isPersistent: false,
    subscribe: (firebase, observer) => {
      const messages = getCollection(firebase, getMessagesPath(key));
      return subscribeToQuery(
        query(messages, where('kind', '==', 'call'), orderBy('createdAt', 'desc'), limit(cardLimit)),
        observer,
      );
    },
  };
}
