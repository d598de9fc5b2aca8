// ─── lockedWorkspaces ────────────────────────────────────────────────────────
// What a user may do about a workspace of theirs that the session cannot open: see its name, and leave it.

import { sortBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { isEmailInDomain } from '@domain/sso/ssoConnection';
import { getMembersPath, type MemberKey } from '@domain/workspaces/workspace';
import { getMemberReference, loadUserWorkspaces } from '../access/members';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { endMembership, isLastAdmin, listAdminIds } from '../workspaces/memberAdministration';

export const listAccountWorkspaces: CallableHandler<'listAccountWorkspaces'> = async (_request, context) =>
  (await loadUserWorkspaces(context, context.caller.userId)).map(({ id, name, ssoConfig }) => ({
    id,
    name,
    ssoDomain: ssoConfig?.domain ?? null,
  }));

/** Someone whom the provider may have disabled neither sees the members nor chooses among them. */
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
