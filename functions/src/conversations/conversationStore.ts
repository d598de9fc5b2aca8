// ─── conversationStore ───────────────────────────────────────────────────────
// Reads and writes a conversation. Every write keeps its summary and membership documents in step.

import { difference } from 'es-toolkit';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import {
  getConversationKey,
  getConversationMembershipsPath,
  getConversationsPath,
  getDirectPeerId,
  getSummariesPath,
  type Conversation,
  type ConversationKey,
  type ConversationSummary,
} from '@domain/conversations/conversation';
import { assertNotBlocked } from '../access/blocks';
import type { CallContext, MemberCaller } from '../common/callable';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';

export type ConversationChanges = Partial<
  Pick<Conversation, 'name' | 'topic' | 'memberIds' | 'archivedAt' | 'hasDepartedMember'>
>;

export function getConversationReference(
  firestore: Firestore,
  key: ConversationKey,
): DocumentReference<Conversation, Stored<Conversation>> {
  return getCollection(firestore, getConversationsPath(key.workspaceId)).doc(key.conversationId);
}

export function getSummaryReference(
  firestore: Firestore,
  key: ConversationKey,
): DocumentReference<ConversationSummary, Stored<ConversationSummary>> {
  return getCollection(firestore, getSummariesPath(key.workspaceId)).doc(key.conversationId);
}

/** `userId` must be an active member of the conversation's workspace. */
export function canReadConversation(conversation: Conversation, userId: string): boolean {
  return conversation.isPublic || conversation.memberIds.includes(userId);
}

/** Throws `not-found` for a missing conversation and for a private one of other people alike. */
export async function loadReadableConversation(
  { firestore, caller }: CallContext<MemberCaller>,
  key: ConversationKey,
  transaction?: Transaction,
): Promise<Conversation> {
  const reference = getConversationReference(firestore, key);
  const conversation = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (!conversation || !canReadConversation(conversation, caller.userId)) {
    throw new DomainError('not-found', `conversationId ${key.conversationId} is not readable`);
  }
  return conversation;
}

/** Throws unless `userId` has joined the conversation, and it is neither archived nor a DM with a former member. */
export function assertCanPost(conversation: Conversation, userId: string): void {
  if (!conversation.memberIds.includes(userId))
    throw new DomainError('access-denied', `userId ${userId} has not joined conversationId ${conversation.id}`);
  if (conversation.archivedAt !== null) throw new DomainError('channel-archived');
  if (conversation.hasDepartedMember)
    throw new DomainError('member-not-found', `conversationId ${conversation.id} has a departed member`);
}

/**
 * The counterpart of `canPost` in the rules. Throws unless the caller has joined the conversation, it is not
 * archived, and the other person of a one-to-one DM has not blocked the caller.
 */
export async function loadWritableConversation(
  context: CallContext<MemberCaller>,
  key: ConversationKey,
): Promise<Conversation> {
  const conversation = await loadReadableConversation(context, key);
  assertCanPost(conversation, context.caller.userId);
  const peerId = getDirectPeerId(conversation, context.caller.userId);
  if (peerId !== null) await assertNotBlocked(context, [peerId]);
  return conversation;
}

function writeConversation(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  previous: Conversation | null,
  next: Conversation,
): void {
  const key = getConversationKey(next);
  transaction.set(getConversationReference(firestore, key), next);
  transaction.set(
    getSummaryReference(firestore, key),
    {
      ...next,
      memberIds: next.isPublic ? [] : next.memberIds,
      memberCount: next.memberIds.length,
      ...(previous === null && { lastMessage: null, lastMessageAt: null, lastEditedAt: null }),
    },
    { merge: true },
  );

  const previousMemberIds = previous?.memberIds ?? [];
  for (const userId of difference(next.memberIds, previousMemberIds)) {
    const memberships = getCollection(firestore, getConversationMembershipsPath(next.workspaceId, userId));
    transaction.set(memberships.doc(next.id), { id: next.id, joinedAt: clock.getTime() });
  }
  for (const userId of difference(previousMemberIds, next.memberIds)) {
    transaction.delete(getCollection(firestore, getConversationMembershipsPath(next.workspaceId, userId)).doc(next.id));
  }
}

export function insertConversation(
  dependencies: Dependencies,
  transaction: Transaction,
  fields: Omit<Conversation, 'createdAt' | 'archivedAt'>,
): void {
  writeConversation(dependencies, transaction, null, {
    ...fields,
    createdAt: dependencies.clock.getTime(),
    archivedAt: null,
  });
}

export function updateConversation(
  dependencies: Dependencies,
  transaction: Transaction,
  conversation: Conversation,
  changes: ConversationChanges,
): void {
  writeConversation(dependencies, transaction, conversation, { ...conversation, ...changes });
}
