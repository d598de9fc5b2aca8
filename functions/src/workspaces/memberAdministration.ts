// ─── memberAdministration ────────────────────────────────────────────────────
// Changes roles and ends memberships. Each transaction reads the admins, so a workspace always keeps one.

import { without } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { isAppId } from '@domain/apps/appId';
import { USERS_PATH } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import { buildMemberNameIndex } from '@domain/search/nameIndex';
import { getMembersPath, type Member, type MemberKey } from '@domain/workspaces/workspace';
import { rebuildSessionGrants } from '../auth/sessions';
import { recordAuditEntry } from '../common/auditLog';
import type { CallableHandler, CallContext, SessionCaller } from '../common/callable';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { updateConversation } from '../conversations/conversationStore';
import { assertActiveMembers, getMemberReference } from '../access/members';
import { loadGeneralChannel } from './membership';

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

/** Replaces the whole document, so that no profile field survives unless it is listed here. */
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

    const general = await loadGeneralChannel(context, transaction, workspaceId);
    updateConversation(context, transaction, general, { memberIds: without(general.memberIds, userId) });
    writeFormerMember(context, transaction, member, 'removed');
    transaction.update(getCollection(firestore, USERS_PATH).doc(userId), {
      workspaceIds: FieldValue.arrayRemove(workspaceId),
    });
    const action = userId === caller.userId ? 'memberLeft' : 'memberRemoved';
    recordAuditEntry(context, transaction, { workspaceId, action, actorId: caller.userId, targetId: userId });
  });
  await rebuildSessionGrants(context, userId);
}

export const removeWorkspaceMember: CallableHandler<'removeWorkspaceMember'> = (key, context) =>
  endMembership(context, key);

export const leaveWorkspace: CallableHandler<'leaveWorkspace'> = ({ workspaceId }, context) =>
  endMembership(context, { workspaceId, userId: context.caller.userId });

export const setMemberRole: CallableHandler<'setMemberRole'> = ({ role, ...key }, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const adminIds = await listAdminIds(context, transaction, key.workspaceId);
    // The caller can have been demoted since the access check.
    if (!adminIds.includes(context.caller.userId)) throw new DomainError('admin-required');
    if (role !== 'admin' && isLastAdmin(adminIds, key.userId)) throw new DomainError('last-admin');
    if (isAppId(key.userId)) throw new DomainError('member-not-found', `userId ${key.userId} is not a person's`);
    await assertActiveMembers(context, transaction, key.workspaceId, [key.userId]);
    transaction.update(getMemberReference(context.firestore, key), { role, updatedAt: FieldValue.serverTimestamp() });
  });
