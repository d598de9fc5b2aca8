// ─── memberAdministration ────────────────────────────────────────────────────
// Changes roles and ends memberships. Each transaction reads the admins, so a workspace always keeps one.

import { without } from 'es-toolkit';
import { FieldValue, type Firestore, type Query, type Transaction } from 'firebase-admin/firestore';
import { isAppId } from '@domain/apps/appId';
import { USERS_PATH } from '@domain/auth/user';
import type { CallableRequest } from '@domain/callables';
import type { Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import { GENERAL_CHANNEL_ID, getConversationsPath, type Conversation } from '@domain/conversations/conversation';
import { buildMemberNameIndex } from '@domain/search/nameIndex';
import { getMembersPath, type Member, type MemberKey } from '@domain/workspaces/workspace';
import { rebuildSessionGrants } from '../auth/sessions';
import type { CallableHandler, CallContext, MemberCaller, SessionCaller } from '../common/callable';
import { getCollection, getCollectionGroup } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { lockChannelVisibility, updateConversation } from '../conversations/conversationStore';
import { getMemberReference } from '../access/members';
import { recordAuditEntry, type AuditEvent } from '../common/auditLog';
import { loadAssignableChannels } from './channelAssignment';
import { loadGeneralChannel } from './membership';

/** Per run of the schedule. */
const MAX_EXPIRED_GUEST_COUNT = 100;

export async function listAdminIds(
  { firestore }: Dependencies,
  transaction: Transaction,
  workspaceId: string,
): Promise<string[]> {
  const admins = getCollection(firestore, getMembersPath(workspaceId)).where('role', '==', 'admin');
  return (await transaction.get(admins)).docs.map(({ id }) => id);
}

export function isLastAdmin(adminIds: string[], userId: string): boolean {
  return adminIds.length === 1 && adminIds[0] === userId;
}

/** Replaces the whole document, so that no profile field remains unless it is listed here. */
export function writeFormerMember(
  { firestore }: Dependencies,
  transaction: Transaction,
  member: Member,
  status: Exclude<Member['status'], 'active' | 'restricted'>,
): void {
  const { id, userId, workspaceId, joinedAt, displayName, email } = member;
  const profile = status === 'removed' ? { displayName, email } : { displayName: '', email: '' };
  transaction.set(getMemberReference(firestore, member), {
    ...profile,
    ...buildMemberNameIndex(profile),
    id,
    userId,
    workspaceId,
    joinedAt,
    status,
    avatarUrl: null,
    role: 'member',
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** `member` must be active and read through `transaction`. The caller rebuilds their session grants afterwards. */
async function writeRemoval(
  dependencies: Dependencies,
  transaction: Transaction,
  member: Member,
  event: Pick<AuditEvent, 'action' | 'actorId'>,
): Promise<void> {
  const { workspaceId, userId } = member;
  const general = await loadGeneralChannel(dependencies, transaction, workspaceId);
  updateConversation(dependencies, transaction, general, { memberIds: without(general.memberIds, userId) });
  writeFormerMember(dependencies, transaction, member, 'removed');
  transaction.update(getCollection(dependencies.firestore, USERS_PATH).doc(userId), {
    workspaceIds: FieldValue.arrayRemove(workspaceId),
  });
  recordAuditEntry(dependencies, transaction, { ...event, workspaceId, targetId: userId });
}

export async function endMembership(context: CallContext<SessionCaller>, key: MemberKey): Promise<void> {
  const { firestore, caller } = context;
  const { workspaceId, userId } = key;
  await firestore.runTransaction(async (transaction) => {
    const adminIds = await listAdminIds(context, transaction, workspaceId);
    if (userId !== caller.userId && !adminIds.includes(caller.userId)) throw new DomainError('admin-required');
    if (isLastAdmin(adminIds, userId)) throw new DomainError('last-admin');
    const member = (await transaction.get(getMemberReference(firestore, key))).data();
    if (!member || isAppId(userId)) throw new DomainError('member-not-found', `userId ${userId} is not a person's`);
    if (member.status !== 'active') return;
    const action = userId === caller.userId ? 'memberLeft' : 'memberRemoved';
    await writeRemoval(context, transaction, member, { action, actorId: caller.userId });
  });
  await rebuildSessionGrants(context, userId);
}

export const removeWorkspaceMember: CallableHandler<'removeWorkspaceMember'> = (key, context) =>
  endMembership(context, key);

export const leaveWorkspace: CallableHandler<'leaveWorkspace'> = ({ workspaceId }, context) =>
  endMembership(context, { workspaceId, userId: context.caller.userId });

export async function removeExpiredGuests(dependencies: Dependencies): Promise<void> {
  const { firestore, clock } = dependencies;
  const { docs } = await getCollectionGroup<Member>(firestore, 'members')
    .where('accessEndsAt', '<=', new Date(clock.getTime()))
    .limit(MAX_EXPIRED_GUEST_COUNT)
    .get();
  for (const { ref, id } of docs) {
    await firestore.runTransaction(async (transaction) => {
      const member = (await transaction.get(ref)).data();
      if (member && (member.accessEndsAt ?? Infinity) <= clock.getTime())
        await writeRemoval(dependencies, transaction, member, { action: 'guestExpired', actorId: null });
    });
    await rebuildSessionGrants(dependencies, id);
  }
}

function getJoinedPublicChannelsQuery(
  firestore: Firestore,
  { workspaceId, userId }: MemberKey,
): Query<Conversation, Stored<Conversation>> {
  return getCollection(firestore, getConversationsPath(workspaceId))
    .where('memberIds', 'array-contains', userId)
    .where('isPublic', '==', true);
}

export const listMemberChannels: CallableHandler<'listMemberChannels'> = async (key, { firestore }) => {
  const { docs } = await getJoinedPublicChannelsQuery(firestore, key).select().get();
  return docs.map(({ id }) => id).filter((id) => id !== GENERAL_CHANNEL_ID);
};

/** A guest keeps only the public channels in `channelIds`, and a former guest joins those of a new member. */
async function writeRoleChannels(
  context: CallContext<MemberCaller>,
  transaction: Transaction,
  member: Member,
  { role, channelIds }: CallableRequest<'setMemberRole'>,
): Promise<void> {
  const { firestore } = context;
  const { workspaceId, userId } = member;
  if (role !== 'guest' && member.role !== 'guest') return;
  if (role === member.role && channelIds === undefined) return;
  const { defaultChannelIds = [] } = await lockChannelVisibility(firestore, transaction, workspaceId);
  const assignedIds = role === 'guest' ? (channelIds ?? []) : [GENERAL_CHANNEL_ID, ...defaultChannelIds];
  const assignedChannels = await loadAssignableChannels(context, assignedIds, role, transaction);
  const joinedChannels =
    role === 'guest' ? (await transaction.get(getJoinedPublicChannelsQuery(firestore, member))).docs : [];
  for (const channel of assignedChannels.filter(({ memberIds }) => !memberIds.includes(userId)))
    updateConversation(context, transaction, channel, { memberIds: [...channel.memberIds, userId] });
  for (const channel of joinedChannels.map((document) => document.data()).filter(({ id }) => !assignedIds.includes(id)))
    updateConversation(context, transaction, channel, { memberIds: without(channel.memberIds, userId) });
}

export const setMemberRole: CallableHandler<'setMemberRole'> = (request, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { firestore, clock, caller } = context;
    const { workspaceId, userId, role } = request;
    const requestedEndsAt = role === 'guest' ? request.accessEndsAt : null;
    if (typeof requestedEndsAt === 'number' && requestedEndsAt <= clock.getTime())
      throw new DomainError('time-in-past');
    const adminIds = await listAdminIds(context, transaction, workspaceId);
    // The caller can have been demoted since the access check.
    if (!adminIds.includes(caller.userId)) throw new DomainError('admin-required');
    if (role !== 'admin' && isLastAdmin(adminIds, userId)) throw new DomainError('last-admin');
    const reference = getMemberReference(firestore, request);
    const member = (await transaction.get(reference)).data();
    if (member?.status !== 'active' || isAppId(userId))
      throw new DomainError('member-not-found', `userId ${userId} is not an active person's`);

    const accessEndsAt = requestedEndsAt === undefined ? (member.accessEndsAt ?? null) : requestedEndsAt;
    await writeRoleChannels(context, transaction, member, request);
    transaction.update(reference, {
      role,
      accessEndsAt: accessEndsAt === null ? FieldValue.delete() : new Date(accessEndsAt),
      updatedAt: FieldValue.serverTimestamp(),
    });
    const event = { workspaceId, actorId: caller.userId, targetId: userId };
    if (role !== member.role) recordAuditEntry(context, transaction, { ...event, action: 'roleChanged', value: role });
    if (role === 'guest' && accessEndsAt !== (member.accessEndsAt ?? null))
      recordAuditEntry(context, transaction, { ...event, action: 'guestEndDateChanged', value: accessEndsAt });
  });
