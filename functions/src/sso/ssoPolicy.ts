// ─── ssoPolicy ───────────────────────────────────────────────────────────────
// Applies a workspace's SSO setting to its members' passwords and sessions.

import { chunk } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { USERS_PATH } from '@domain/auth/user';
import { getMembersPath, WORKSPACES_PATH, type Member } from '@domain/workspaces/workspace';
import { ensurePasswordUser } from '../auth/identities';
import { rebuildSessionGrants } from '../auth/sessions';
import { getSsoConfirmations } from '../auth/ssoConfirmationStore';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';

const MEMBER_BATCH_SIZE = 50;

/** Lets the owners of the accounts that the workspace's provider created set a password by email. It is idempotent. */
export async function releaseSsoAccounts(dependencies: Dependencies, workspaceId: string): Promise<void> {
  const users = getCollection(dependencies.firestore, USERS_PATH).where('primarySsoWorkspaceId', '==', workspaceId);
  for (const batch of chunk((await users.get()).docs, MEMBER_BATCH_SIZE)) {
    await Promise.all(
      batch.map(async (document) => {
        const { id, email, deletedAt } = document.data();
        if (deletedAt !== null || !(await ensurePasswordUser(dependencies, id, email))) return;
        await document.ref.update({ primarySsoWorkspaceId: FieldValue.delete() });
      }),
    );
  }
}

/**
 * With SSO on, a session without the provider's confirmation loses the workspace. With SSO off, all confirmations end.
 * It is idempotent: a trigger repeats it, in case the callable stopped early.
 */
export async function applySsoPolicy(dependencies: Dependencies, workspaceId: string): Promise<void> {
  const { firestore } = dependencies;
  const isSsoDisabled = async (): Promise<boolean> =>
    (await getCollection(firestore, WORKSPACES_PATH).doc(workspaceId).get()).data()?.ssoConfig === null;
  const applyToMember = async (member: Member, endsConfirmations: boolean): Promise<void> => {
    const confirmations = endsConfirmations ? (await getSsoConfirmations(dependencies, member).get()).docs : [];
    await Promise.all(confirmations.map(({ ref }) => ref.delete()));
    await rebuildSessionGrants(dependencies, member.userId);
  };
  if (await isSsoDisabled()) await releaseSsoAccounts(dependencies, workspaceId);
  const members = await getCollection(firestore, getMembersPath(workspaceId)).get();
  for (const batch of chunk(members.docs, MEMBER_BATCH_SIZE)) {
    const endsConfirmations = await isSsoDisabled();
    await Promise.all(batch.map((member) => applyToMember(member.data(), endsConfirmations)));
  }
}
