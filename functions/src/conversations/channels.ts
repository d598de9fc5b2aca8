// ─── channels ────────────────────────────────────────────────────────────────
// Creates channels and changes their details and members.

import { union, without } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { canCreateChannels, canManageChannel } from '@domain/access/conversationAccess';
import { DomainError } from '@domain/common/errors';
import {
  GENERAL_CHANNEL_ID,
  getConversationsPath,
  MAX_CHANNEL_COUNT,
  type Conversation,
  type ConversationKey,
} from '@domain/conversations/conversation';
import { WORKSPACES_PATH, type Member } from '@domain/workspaces/workspace';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { assertNotBlocked } from '../access/blocks';
import { assertActiveMembers } from '../access/members';
import {
  assertCanPost,
  insertConversation,
  loadReadableConversation,
  updateConversation,
  type ConversationChanges,
} from './conversationStore';

async function assertNameAvailable(
  { firestore }: Dependencies,
  transaction: Transaction,
  workspaceId: string,
  name: string,
): Promise<void> {
  const matches = await transaction.get(
    getCollection(firestore, getConversationsPath(workspaceId)).where('name', '==', name).limit(1),
  );
  if (!matches.empty) throw new DomainError('channel-name-taken');
}

function assertCanManage(channel: Conversation, member: Member): void {
  if (channel.id === GENERAL_CHANNEL_ID) throw new DomainError('general-channel-protected');
  if (!canManageChannel(member, channel)) throw new DomainError('channel-manager-required');
}

function modifyChannel(
  context: CallContext<MemberCaller>,
  key: ConversationKey,
  computeChanges: (
    channel: Conversation,
    transaction: Transaction,
  ) => ConversationChanges | Promise<ConversationChanges>,
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const channel = await loadReadableConversation(context, key, transaction);
    if (channel.type !== 'channel')
      throw new DomainError('invalid-request', `conversationId ${channel.id} is not a channel`);
    updateConversation(context, transaction, channel, await computeChanges(channel, transaction));
  });
}

export const createChannel: CallableHandler<'createChannel'> = async (request, context) => {
  const { firestore, caller } = context;
  const { workspaceId } = request;
  const conversationId = getCollection(firestore, getConversationsPath(workspaceId)).doc().id;
  const workspaceReference = getCollection(firestore, WORKSPACES_PATH).doc(workspaceId);
  await firestore.runTransaction(async (transaction) => {
    const workspace = requireData(await transaction.get(workspaceReference));
    if (!canCreateChannels(caller.member, workspace)) throw new DomainError('channel-creation-restricted');
    if (workspace.channelCount >= MAX_CHANNEL_COUNT) throw new DomainError('channel-limit');
    await assertNameAvailable(context, transaction, workspaceId, request.name);
    transaction.update(workspaceReference, { channelCount: FieldValue.increment(1) });
    insertConversation(context, transaction, {
      ...request,
      id: conversationId,
      type: 'channel',
      memberIds: [caller.userId],
      creatorId: caller.userId,
    });
  });
  return { workspaceId, conversationId };
};

export const updateChannel: CallableHandler<'updateChannel'> = ({ workspaceId, conversationId, ...changes }, context) =>
  modifyChannel(context, { workspaceId, conversationId }, async (channel, transaction) => {
    await assertCanPost(context, channel);
    if (changes.name !== undefined && changes.name !== channel.name) {
      assertCanManage(channel, context.caller.member);
      await assertNameAvailable(context, transaction, workspaceId, changes.name);
    }
    return changes;
  });

export const setChannelArchived: CallableHandler<'setChannelArchived'> = (request, context) =>
  modifyChannel(context, request, (channel) => {
    assertCanManage(channel, context.caller.member);
    return { archivedAt: request.isArchived ? context.clock.getTime() : null };
  });

export const joinChannel: CallableHandler<'joinChannel'> = (request, context) =>
  modifyChannel(context, request, (channel) => {
    if (channel.archivedAt !== null) throw new DomainError('channel-archived');
    return { memberIds: union(channel.memberIds, [context.caller.userId]) };
  });

export const leaveChannel: CallableHandler<'leaveChannel'> = (request, context) =>
  modifyChannel(context, request, (channel) => {
    if (channel.id === GENERAL_CHANNEL_ID) throw new DomainError('general-channel-protected');
    return { memberIds: without(channel.memberIds, context.caller.userId) };
  });

export const addChannelMembers: CallableHandler<'addChannelMembers'> = (request, context) =>
  modifyChannel(context, request, async (channel, transaction) => {
    await assertCanPost(context, channel);
    await assertActiveMembers(context, transaction, request.workspaceId, request.userIds);
    await assertNotBlocked(context, request.userIds);
    return { memberIds: union(channel.memberIds, request.userIds) };
  });
