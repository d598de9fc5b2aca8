// ─── ssoPolicy ───────────────────────────────────────────────────────────────
// What a workspace's SSO setting means for its members' passwords and sessions.

import { chunk, omitBy } from 'es-toolkit';
import { USERS_PATH } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import { getMembersPath, WORKSPACES_PATH, type Member, type Workspace } from '@domain/workspaces/workspace';
import { ensurePasswordUser } from '../auth/identities';
import { rebuildSessionGrants } from '../auth/sessions';
import type { CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { loadDocumentsById } from '../common/loadDocumentsById';

const MEMBER_BATCH_SIZE = 50;

async function loadUserWorkspaces({ firestore }: Dependencies, userId: string): Promise<Workspace[]> {
  const { workspaceIds } = requireData(await getCollection(firestore, USERS_PATH).doc(userId).get());
  return [...(await loadDocumentsById(firestore, WORKSPACES_PATH, workspaceIds)).values()];
}

/** Throws `sso-required` for a member of an SSO workspace, unless they continue to their other workspaces alone. */
export async function assertPasswordSignInAllowed(
  dependencies: Dependencies,
  userId: string,
  skipsSsoWorkspaces: boolean,
): Promise<void> {
  const workspaces = await loadUserWorkspaces(dependencies, userId);
  const domains = workspaces.flatMap(({ ssoConfig }) => ssoConfig?.domain ?? []);
  const [domain] = domains;
  const otherWorkspaceCount = workspaces.length - domains.length;
  if (domain === undefined || (skipsSsoWorkspaces && otherWorkspaceCount > 0)) return;
  throw new DomainError('sso-required', `The workspace of domain ${domain} requires SSO`, {
    domain,
    otherWorkspaceCount,
  });
}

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
