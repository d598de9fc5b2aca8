// ─── userTrigger ─────────────────────────────────────────────────────────────
// Propagates a change of an account to its memberships and session grants.

import { isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { getPublicProfile, USERS_PATH } from '@domain/auth/user';
import { buildMemberNameIndex } from '@domain/search/nameIndex';
import { getMembersPath } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { rebuildSessionGrants } from './sessions';

function copyProfileToMemberships({ firestore }: Dependencies, userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(getCollection(firestore, USERS_PATH).doc(userId))).data();
    if (user?.deletedAt !== null) return;
    const profile = getPublicProfile(user);
    const snapshots = await Promise.all(
      user.workspaceIds.map((id) => transaction.get(getCollection(firestore, getMembersPath(id)).doc(userId))),
    );
    for (const snapshot of snapshots) {
      const member = snapshot.data();
      if (member && !isEqual(getPublicProfile(member), profile)) {
        transaction.update(snapshot.ref, {
          ...profile,
          ...buildMemberNameIndex(profile),
          updatedAt: FieldValue.serverTimestamp(),
        });
      }
    }
  });
}

export async function handleUserUpdate(dependencies: Dependencies, userId: string): Promise<void> {
  await copyProfileToMemberships(dependencies, userId);
  // Completes a membership change whose callable stopped before it rebuilt the grants.
  await rebuildSessionGrants(dependencies, userId);
}
