// ─── catchUpSources ──────────────────────────────────────────────────────────
// Live data of Catch up: a conversation's newest unread messages, and the user's read position in the decisions.

import { CATCH_UP_STATE_ID, getCatchUpStatePath, type CatchUpState } from '@domain/catchUp/catchUp';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getMessagesPath, type Message } from '@domain/messages/message';
import type { MemberKey } from '@domain/workspaces/workspace';
import { limit, orderBy, query, where } from '@/config/firebaseSdk';
import { getCollection, getDocumentReference, subscribeToDocument, subscribeToQuery } from '../common/collections';
import { buildMaximumTransform, createDocumentOverlay } from '../common/documentWrites';
import type { LiveSource } from '../common/liveQueries';
import { buildWriteOperation, type WriteOperation } from '../outbox/outboxEntry';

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
    overlay: createDocumentOverlay(getCatchUpStatePath(owner), CATCH_UP_STATE_ID),
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getCatchUpStatePath(owner), CATCH_UP_STATE_ID), observer),
  };
}

/** Never decreases the position, regardless of the order of the devices' writes. */
export function buildDecisionPositionOperation(owner: MemberKey, position: number): WriteOperation {
  const fields = { decisionPosition: buildMaximumTransform(position) };
  const write = { type: 'merge', path: getCatchUpStatePath(owner), id: CATCH_UP_STATE_ID, fields } as const;
  return buildWriteOperation({ workspaceId: owner.workspaceId, subject: null, writes: [write] });
}
