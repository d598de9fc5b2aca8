// ─── conversationStore ───────────────────────────────────────────────────────
// Reads and writes a conversation. Every write keeps its summary and membership documents consistent.

import { compact, difference, without } from 'es-toolkit';
import { FieldValue, type DocumentReference, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { canPostTopLevel, canReadConversation, getPostingError } from '@domain/access/conversationAccess';
import { isAppId, listPersonIds } from '@domain/apps/appId';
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
  type ConversationMembership,
  type ConversationSummary,
} from '@domain/conversations/conversation';
import { buildNameKeys } from '@domain/search/nameIndex';
import { WORKSPACES_PATH, type Workspace } from '@domain/workspaces/workspace';
import { findBlocker } from '../access/blocks';
import type { Actor, CallContext } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { invalidatePrivateChannelIds } from './privateChannelCache';

export type ConversationChanges = Partial<
  Omit<Conversation, 'id' | 'workspaceId' | 'type' | 'creatorId' | 'createdAt'>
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

export function getMembershipReference(
  firestore: Firestore,
  { workspaceId, conversationId }: ConversationKey,
  userId: string,
): DocumentReference<ConversationMembership, Stored<ConversationMembership>> {
  return getCollection(firestore, getConversationMembershipsPath(workspaceId, userId)).doc(conversationId);
}

/** Throws `not-found` for a missing conversation and for a private one that the caller is not in. */
export async function loadReadableConversation(
  { firestore, caller }: CallContext<Actor>,
  key: ConversationKey,
  transaction?: Transaction,
): Promise<Conversation> {
  const reference = getConversationReference(firestore, key);
  const conversation = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (!conversation || !canReadConversation(caller.member, conversation)) {
    throw new DomainError('not-found', `conversationId ${key.conversationId} is not readable`);
  }
  return conversation;
}

/** Throws the error of `getPostingError`, if any. */
export async function assertCanPost(context: CallContext<Actor>, conversation: Conversation): Promise<void> {
  const { userId, member } = context.caller;
  const blocker = await findBlocker(context, compact([getDirectPeerId(conversation, userId)]));
  const errorCode = getPostingError(member, conversation, blocker !== null);
  if (!errorCode) return;
  const message = `userId ${userId} cannot post in conversationId ${conversation.id}`;
  throw new DomainError(errorCode, message, blocker ? { name: blocker.displayName } : {});
}

export function assertCanPostTopLevel({ member }: Actor, conversation: Conversation): void {
  if (!canPostTopLevel(member, conversation))
    throw new DomainError('poster-required', `userId ${member.userId} is not in posterIds of ${conversation.id}`);
}

export async function loadWritableConversation(
  context: CallContext<Actor>,
  key: ConversationKey,
  transaction?: Transaction,
): Promise<Conversation> {
  const conversation = await loadReadableConversation(context, key, transaction);
  await assertCanPost(context, conversation);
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
      memberIds: next.isPublic ? next.memberIds.filter(isAppId) : next.memberIds,
      memberCount: listPersonIds(next.memberIds).length,
      ...(next.isPublic && { nameKeys: buildNameKeys(next.name ?? '') }),
      ...(previous === null && { lastMessage: null, lastMessageAt: null, lastEditedAt: null }),
    },
    { merge: true },
  );

  const addedIds = difference(next.memberIds, previous?.memberIds ?? []);
  const removedIds = difference(previous?.memberIds ?? [], next.memberIds);
  for (const userId of addedIds)
    transaction.set(getMembershipReference(firestore, key, userId), { id: next.id, joinedAt: clock.getTime() });
  for (const userId of removedIds) transaction.delete(getMembershipReference(firestore, key, userId));
  if (next.type === 'channel' && !next.isPublic)
    invalidatePrivateChannelIds(firestore, transaction, next.workspaceId, [
      ...(previous?.isPublic ? next.memberIds : addedIds),
      ...removedIds,
    ]);
}

/**
 * Returns the workspace. A channel becomes private in a transaction that writes this document, so a channel that is
 * read afterwards keeps its visibility until `transaction` commits.
 */
export async function lockChannelVisibility(
  firestore: Firestore,
  transaction: Transaction,
  workspaceId: string,
): Promise<Workspace> {
  return requireData(await transaction.get(getCollection(firestore, WORKSPACES_PATH).doc(workspaceId)));
}

/**
 * Adds `userId` to `channel`, which was read after `lockChannelVisibility`. The transforms commute, so the transaction
 * need not lock the channel, and simultaneous joins do not abort each other.
 */
export function appendChannelMember(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  channel: Conversation,
  userId: string,
): void {
  const key = getConversationKey(channel);
  transaction.set(getMembershipReference(firestore, key, userId), { id: channel.id, joinedAt: clock.getTime() });
  // A person can rejoin the workspace before their removal from its channels.
  if (channel.memberIds.includes(userId)) return;
  const memberIds = FieldValue.arrayUnion(userId);
  transaction.update(getConversationReference(firestore, key), { memberIds });
  transaction.update(getSummaryReference(firestore, key), {
    memberCount: FieldValue.increment(1),
    ...(!channel.isPublic && { memberIds }),
  });
  if (!channel.isPublic) invalidatePrivateChannelIds(firestore, transaction, channel.workspaceId, [userId]);
}

export function insertConversation(
  dependencies: Dependencies,
  transaction: Transaction,
  fields: Omit<Conversation, 'createdAt' | 'archivedAt'> & Partial<Pick<Conversation, 'archivedAt'>>,
): void {
  writeConversation(dependencies, transaction, null, {
    ...fields,
    createdAt: dependencies.clock.getTime(),
    archivedAt: fields.archivedAt ?? null,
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

/**
 * The changes that remove `userId` from `channel`. A private channel is archived, and loses its apps, when its last
 * person leaves.
 */
export function computeRemovalChanges(
  { clock }: Dependencies,
  channel: Conversation,
  userId: string,
): ConversationChanges {
  const memberIds = without(channel.memberIds, userId);
  const isLastMember = listPersonIds(memberIds).length === 0 && listPersonIds(channel.memberIds).length > 0;
  return isLastMember && !channel.isPublic
    ? { memberIds: [], archivedAt: channel.archivedAt ?? clock.getTime(), lastMemberId: userId }
    : { memberIds };
}
