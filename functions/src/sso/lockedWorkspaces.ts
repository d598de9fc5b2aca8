// ─── lockedWorkspaces ────────────────────────────────────────────────────────
// The operations on a user's workspace that the session cannot open: reading its name, and leaving it.

import { sortBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { USERS_PATH } from '@domain/auth/user';
import { isEmailInDomain } from '@domain/sso/ssoConnection';
import { getMembersPath, type MemberKey } from '@domain/workspaces/workspace';
import { getMemberReference, loadUserWorkspaces } from '../access/members';
import { getLockReason } from '../auth/sessions';
import { recordAuditEntry } from '../common/auditLog';
import type { CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { endMembership, isLastAdmin, listAdminIds } from '../workspaces/memberAdministration';

export const listAccountWorkspaces: CallableHandler<'listAccountWorkspaces'> = async (_request, context) => {
  const { userId, session } = context.caller;
  const user = requireData(await getCollection(context.firestore, USERS_PATH).doc(userId).get());
  return (await loadUserWorkspaces(context, userId)).map((workspace) => ({
    id: workspace.id,
    name: workspace.name,
    ssoDomain: workspace.ssoConfig?.domain ?? null,
    lockReason: getLockReason(session, user, workspace),
  }));
};

/** A user whom the provider may have disabled can neither list the members nor select one. */
function promoteSuccessor(
  dependencies: Dependencies,
  { workspaceId, userId }: MemberKey,
  domain: string,
): Promise<void> {
  const { firestore } = dependencies;
  return firestore.runTransaction(async (transaction) => {
    if (!isLastAdmin(await listAdminIds(dependencies, transaction, workspaceId), userId)) return;
    const members = await transaction.get(
      getCollection(firestore, getMembersPath(workspaceId)).where('status', '==', 'active'),
    );
    const [successor] = sortBy(
      members.docs.map((member) => member.data()).filter(({ role }) => role === 'member'),
      [({ email }) => !isEmailInDomain(email, domain), 'joinedAt'],
    );
    if (!successor) return;
    transaction.update(getMemberReference(firestore, successor), {
      role: 'admin',
      updatedAt: FieldValue.serverTimestamp(),
    });
    recordAuditEntry(dependencies, transaction, {
      workspaceId,
      action: 'roleChanged',
      actorId: null,
      targetId: successor.userId,
      value: 'admin',
    });
  });
}

export const leaveLockedWorkspace: CallableHandler<'leaveLockedWorkspace'> = async ({ workspaceId }, context) => {
  const { userId, session } = context.caller;
  const workspace = (await loadUserWorkspaces(context, userId)).find(({ id }) => id === workspaceId);
  if (!workspace) return;
  if (workspace.ssoConfig && !session.workspaceIds.includes(workspaceId)) {
    await promoteSuccessor(context, { workspaceId, userId }, workspace.ssoConfig.domain);
  }
  await endMembership(context, { workspaceId, userId });
};
