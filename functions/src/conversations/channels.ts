// ─── channels ────────────────────────────────────────────────────────────────
// Creates channels and changes their details and members.

import { difference, intersection, isEqual, isUndefined, omitBy, union, uniq } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { canCreateChannels, canManageChannel } from '@domain/access/conversationAccess';
import { hasPermission } from '@domain/access/permissions';
import { isAppId } from '@domain/apps/appId';
import { HOUR_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import {
  GENERAL_CHANNEL_ID,
  getConversationsPath,
  MAX_CHANNEL_COUNT,
  MAX_CHANNEL_NAME_LENGTH,
  type Conversation,
  type ConversationKey,
} from '@domain/conversations/conversation';
import { WORKSPACES_PATH, type Member } from '@domain/workspaces/workspace';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { runContendedTransaction } from '../common/optimisticWrites';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { assertNotBlocked } from '../access/blocks';
import { loadActiveMembers } from '../access/members';
import { getChannelSubject, recordAuditEntry } from '../common/auditLog';
import {
  appendChannelMember,
  assertCanPost,
  assertCanPostTopLevel,
  computeRemovalChanges,
  getConversationReference,
  getMembershipReference,
  insertConversation,
  loadReadableConversation,
  lockChannelVisibility,
  updateConversation,
  type ConversationChanges,
} from './conversationStore';

const CREATE_RATE_LIMIT: RateLimit = { name: 'createChannel', maxAttemptCount: 50, windowMs: HOUR_MS };

/** A private channel without members does not reserve its name. */
async function isNameTaken(
  { firestore }: Dependencies,
  transaction: Transaction,
  workspaceId: string,
  name: string,
): Promise<boolean> {
  const { docs } = await transaction.get(
    getCollection(firestore, getConversationsPath(workspaceId)).where('name', '==', name),
  );
  return docs.map((document) => document.data()).some(({ isPublic, memberIds }) => isPublic || memberIds.length > 0);
}

async function assertNameAvailable(...parameters: Parameters<typeof isNameTaken>): Promise<void> {
  if (await isNameTaken(...parameters)) throw new DomainError('channel-name-taken');
}

function assertCanManage(channel: Conversation, member: Member): void {
  if (channel.id === GENERAL_CHANNEL_ID) throw new DomainError('general-channel-protected');
  if (!canManageChannel(member, channel)) throw new DomainError('channel-manager-required');
}

export async function loadChannel(...parameters: Parameters<typeof loadReadableConversation>): Promise<Conversation> {
  const channel = await loadReadableConversation(...parameters);
  if (channel.type !== 'channel')
    throw new DomainError('invalid-request', `conversationId ${channel.id} is not a channel`);
  return channel;
}

function modifyChannel(
  context: CallContext<MemberCaller>,
  key: ConversationKey,
  computeChanges: (
    channel: Conversation,
    transaction: Transaction,
  ) => ConversationChanges | Promise<ConversationChanges>,
): Promise<void> {
  return runContendedTransaction(context.firestore, async (transaction) => {
    const channel = await loadChannel(context, key, transaction);
    updateConversation(context, transaction, channel, await computeChanges(channel, transaction));
  });
}

export const createChannel: CallableHandler<'createChannel'> = async (request, context) => {
  const { firestore, caller } = context;
  const { workspaceId } = request;
  if (!hasPermission(caller.member, 'manageChannels'))
    await consumeRateLimit(context, CREATE_RATE_LIMIT, caller.userId);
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
    if (!canManageChannel(context.caller.member, channel)) assertCanPostTopLevel(context.caller, channel);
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

export const setChannelPolicy: CallableHandler<'setChannelPolicy'> = (request, context) =>
  modifyChannel(context, request, (channel, transaction) => {
    const { workspaceId, posterIds, isMentionRestricted } = request;
    if (!canManageChannel(context.caller.member, channel)) throw new DomainError('channel-manager-required');
    const changes = omitBy(
      { posterIds: posterIds && intersection(uniq(posterIds), channel.memberIds), isMentionRestricted },
      isUndefined,
    );
    const nextChannel = { ...channel, ...changes };
    if (isEqual(nextChannel, channel)) return {};
    const postersLabel = nextChannel.posterIds ? `${nextChannel.posterIds.length} chosen` : 'everyone';
    recordAuditEntry(context, transaction, {
      workspaceId,
      action: 'channelPolicyChanged',
      actorId: context.caller.userId,
      subject: getChannelSubject(channel),
      value: `posting: ${postersLabel}; @channel: ${nextChannel.isMentionRestricted ? 'managers' : 'members'}`,
    });
    return changes;
  });

export const joinChannel: CallableHandler<'joinChannel'> = (key, context) =>
  runContendedTransaction(context.firestore, async (transaction) => {
    const { firestore, caller } = context;
    // The membership's lock orders two joins by one user.
    await Promise.all([
      lockChannelVisibility(firestore, transaction, key.workspaceId),
      transaction.get(getMembershipReference(firestore, key, caller.userId)),
    ]);
    const channel = await loadChannel(context, key);
    if (channel.archivedAt !== null) throw new DomainError('channel-archived');
    // Only its members can read a private channel, so nobody is added to one.
    if (!channel.memberIds.includes(caller.userId)) appendChannelMember(context, transaction, channel, caller.userId);
  });

export const leaveChannel: CallableHandler<'leaveChannel'> = (request, context) =>
  modifyChannel(context, request, (channel) => {
    if (channel.id === GENERAL_CHANNEL_ID) throw new DomainError('general-channel-protected');
    return computeRemovalChanges(context, channel, context.caller.userId);
  });

export const addChannelMembers: CallableHandler<'addChannelMembers'> = (request, context) =>
  modifyChannel(context, request, async (channel, transaction) => {
    await assertCanPost(context, channel);
    if (request.userIds.some(isAppId)) throw new DomainError('admin-required', 'userIds includes an app');
    const members = await loadActiveMembers(context, transaction, request.workspaceId, request.userIds);
    const guestIds = members.filter(({ role }) => role === 'guest').map(({ id }) => id);
    if (difference(guestIds, channel.memberIds).length > 0) {
      if (channel.id === GENERAL_CHANNEL_ID) throw new DomainError('guest-general-channel');
      if (!canManageChannel(context.caller.member, channel)) throw new DomainError('guest-manager-required');
    }
    await assertNotBlocked(context, request.userIds);
    return { memberIds: union(channel.memberIds, request.userIds) };
  });

export const removeChannelMember: CallableHandler<'removeChannelMember'> = (request, context) =>
  modifyChannel(context, request, (channel) => {
    assertCanManage(channel, context.caller.member);
    return computeRemovalChanges(context, channel, request.userId);
  });

export const listRestorableChannels: CallableHandler<'listRestorableChannels'> = async (
  { workspaceId },
  { firestore, caller },
) => {
  const { docs } = await getCollection(firestore, getConversationsPath(workspaceId))
    .where('lastMemberId', '==', caller.userId)
    .get();
  return docs
    .map((document) => document.data())
    .filter(({ memberIds }) => memberIds.length === 0)
    .map(({ id, name }) => ({ conversationId: id, name: name ?? '' }));
};

export const restoreChannel: CallableHandler<'restoreChannel'> = (key, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { workspaceId, conversationId } = key;
    const { userId } = context.caller;
    const channel = (await transaction.get(getConversationReference(context.firestore, key))).data();
    if (channel?.name && channel.memberIds.includes(userId)) return { conversationId, name: channel.name };
    if (!channel?.name || channel.lastMemberId !== userId || channel.memberIds.length > 0)
      throw new DomainError('not-found', `userId ${userId} cannot restore conversationId ${conversationId}`);

    let { name } = channel;
    for (let suffixNumber = 2; await isNameTaken(context, transaction, workspaceId, name); suffixNumber++) {
      const suffix = `-${suffixNumber}`;
      name = channel.name.slice(0, MAX_CHANNEL_NAME_LENGTH - suffix.length).replace(/\p{Surrogate}$/u, '') + suffix;
    }
    updateConversation(context, transaction, channel, { name, memberIds: [userId], archivedAt: null });
    return { conversationId, name };
  });
