// ─── catchUpSources ──────────────────────────────────────────────────────────
// Live data of Catch up: a conversation's newest unread messages, and how far the user has seen the decisions.

import { limit, maximum, orderBy, query, setDoc, where } from 'firebase/firestore';
import { CATCH_UP_STATE_ID, getCatchUpStatePath, type CatchUpState } from '@domain/catchUp/catchUp';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getMessagesPath, type Message } from '@domain/messages/message';
import type { MemberKey } from '@domain/workspaces/workspace';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getCollection, getDocumentReference, subscribeToDocument, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

/** Newest first. Not persistent, since nothing would remove a deleted message's text from that copy. */
export function createUnreadMessagesSource(
  key: ConversationKey,
  readPosition: number,
  messageLimit: number,
): LiveSource<Message[]> {
  return {
    key: [key.workspaceId, 'unreadMessages', key.conversationId, String(readPosition), String(messageLimit)],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToQuery(
        query(
          getCollection(firebase, getMessagesPath(key)),
          where('parentId', '==', null),
          where('createdAt', '>', new Date(readPosition)),
          orderBy('createdAt', 'desc'),
          limit(messageLimit),
        ),
        observer,
      ),
  };
}

export function createCatchUpStateSource(owner: MemberKey): LiveSource<CatchUpState | null> {
  return {
    key: [owner.workspaceId, CATCH_UP_STATE_ID],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getCatchUpStatePath(owner), CATCH_UP_STATE_ID), observer),
  };
}

/** Never moves the position back, whichever device writes last. */
export function advanceDecisionPosition(firebase: FirebaseClient, owner: MemberKey, position: number): Promise<void> {
  const reference = getDocumentReference(firebase, getCatchUpStatePath(owner), CATCH_UP_STATE_ID);
  return setDoc(reference, { decisionPosition: maximum(position) }, { merge: true });
}
