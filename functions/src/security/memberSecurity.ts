// ─── memberSecurity ─────────────────────────────────────────────────────────
// The members' sign-in status and the admin's operations on it. Both operations change the session grants.

import { mapValues, union, without } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import { isAppId } from '@domain/apps/appId';
import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import { USERS_PATH } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import { getPresencePath } from '@domain/people/presence';
import { getMembersPath, WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { assertActiveMembers } from '../access/members';
import { rebuildSessionGrants } from '../auth/sessions';
import { recordAuditEntry } from '../common/auditLog';
import type { CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { enqueueJob, type JobDefinition } from '../jobs/jobStore';

const MEMBER_PAGE_SIZE = 50;

export const listMemberSecurity: CallableHandler<'listMemberSecurity'> = async (
  { workspaceId, userIds },
  { firestore },
) => {
  const [users, presences] = await Promise.all([
    loadDocumentsById(firestore, USERS_PATH, userIds),
    loadDocumentsById(firestore, getPresencePath(workspaceId), userIds),
  ]);
  return [...users.values()]
    .filter(({ workspaceIds }) => workspaceIds.includes(workspaceId))
    .map(({ id, totpEnabled }) => ({
      userId: id,
      isTwoStepEnabled: totpEnabled,
      lastActiveAt: presences.get(id)?.updatedAt ?? null,
    }));
};

export const signOutMember: CallableHandler<'signOutMember'> = async ({ workspaceId, userId }, context) => {
  const { firestore, caller } = context;
  if (isAppId(userId)) throw new DomainError('member-not-found', `userId ${userId} is not a person's`);
  await firestore.runTransaction(async (transaction) => {
    await assertActiveMembers(context, transaction, workspaceId, [userId]);
    const snapshot = await transaction.get(getCollection(firestore, SESSION_GRANTS_PATH).doc(userId));
    const grants = snapshot.data();
    if (grants) {
      const sessions = mapValues(grants.sessions, (session) => ({
        ...session,
        workspaceIds: without(session.workspaceIds, workspaceId),
        signedOutWorkspaceIds: union(session.signedOutWorkspaceIds ?? [], [workspaceId]),
      }));
      transaction.set(snapshot.ref, { ...grants, sessions });
    }
    recordAuditEntry(context, transaction, {
      workspaceId,
      action: 'memberSignedOut',
      actorId: caller.userId,
      targetId: userId,
    });
  });
};

/** Applies a change of the workspace's sign-in requirements to the sessions that exist. */
export const grantRebuildJob: JobDefinition<{ workspaceId: string; lastUserId: string | null }> = {
  kind: 'grantRebuild',
  runStep: async (dependencies, { workspaceId, lastUserId }) => {
    const members = getCollection(dependencies.firestore, getMembersPath(workspaceId))
      .where('status', '==', 'active')
      .orderBy(FieldPath.documentId());
    const { docs } = await (lastUserId === null ? members : members.startAfter(lastUserId))
      .limit(MEMBER_PAGE_SIZE)
      .get();
    const userIds = docs.map(({ id }) => id);
    await Promise.all(userIds.filter((id) => !isAppId(id)).map((id) => rebuildSessionGrants(dependencies, id)));
    const nextUserId = userIds[MEMBER_PAGE_SIZE - 1];
    return {
      nextCursor: nextUserId === undefined ? null : { workspaceId, lastUserId: nextUserId },
      processedCount: userIds.length,
    };
  },
};

export const setTwoStepRequired: CallableHandler<'setTwoStepRequired'> = (
  { workspaceId, isTwoStepRequired },
  context,
) =>
  context.firestore.runTransaction(async (transaction) => {
    const { firestore, caller } = context;
    const reference = getCollection(firestore, WORKSPACES_PATH).doc(workspaceId);
    const workspace = requireData(await transaction.get(reference));
    const user = requireData(await transaction.get(getCollection(firestore, USERS_PATH).doc(caller.userId)));
    if ((workspace.isTwoStepRequired ?? false) === isTwoStepRequired) return;
    if (isTwoStepRequired && (!user.totpEnabled || user.hasUnsavedRecoveryCodes))
      throw new DomainError('two-step-admin-required', `userId ${user.id} would lose workspaceId ${workspaceId}`);
    transaction.update(reference, { isTwoStepRequired });
    enqueueJob(context, transaction, grantRebuildJob, workspaceId, { workspaceId, lastUserId: null });
    recordAuditEntry(context, transaction, {
      workspaceId,
      action: 'settingChanged',
      actorId: caller.userId,
      subject: 'isTwoStepRequired',
      value: isTwoStepRequired,
    });
  });
