// ─── ssoPolicy ───────────────────────────────────────────────────────────────
// What a workspace's SSO setting means for its members' passwords and sessions.

import { chunk, omitBy } from 'es-toolkit';
import { getMembersPath, WORKSPACES_PATH, type Member } from '@domain/workspaces/workspace';
import { loadUserWorkspaces } from '../access/members';
import { ensurePasswordUser } from '../auth/identities';
import { rebuildSessionGrants } from '../auth/sessions';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';

const MEMBER_BATCH_SIZE = 50;

export const listSsoWorkspaces: CallableHandler<'listSsoWorkspaces'> = async (_request, context) =>
  (await loadUserWorkspaces(context, context.caller.userId)).flatMap(({ name, ssoConfig }) =>
    ssoConfig ? { name, domain: ssoConfig.domain } : [],
  );

/**
 * With SSO on, password sessions lose the workspace. With SSO off, its SSO sessions end, and members without a password
 * become able to set one by email. It is idempotent: a trigger repeats it, in case the callable stopped early.
 */
export async function applySsoPolicy(dependencies: Dependencies, workspaceId: string): Promise<void> {
  const { firestore } = dependencies;
  const applyToMember = async ({ userId, email, status }: Member, isSsoEnabled: boolean): Promise<void> => {
    await rebuildSessionGrants(
      dependencies,
      userId,
      (sessions) =>
        omitBy(sessions, ({ ssoWorkspaceId }) => !isSsoEnabled && ssoWorkspaceId === workspaceId) as typeof sessions,
    );
    if (!isSsoEnabled && status === 'active') await ensurePasswordUser(dependencies, userId, email);
  };
  const members = await getCollection(firestore, getMembersPath(workspaceId)).get();
  for (const batch of chunk(members.docs, MEMBER_BATCH_SIZE)) {
    const workspace = (await getCollection(firestore, WORKSPACES_PATH).doc(workspaceId).get()).data();
    if (!workspace) return;
    await Promise.all(batch.map((member) => applyToMember(member.data(), workspace.ssoConfig !== null)));
  }
}
