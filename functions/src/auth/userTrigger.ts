// ─── userTrigger ─────────────────────────────────────────────────────────────
// Propagates a change of an account to its memberships and session grants.

import { isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { getPublicProfile, USERS_PATH } from '@domain/auth/user';
import { HOUR_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { buildMemberNameIndex } from '@domain/search/nameIndex';
import { getMembersPath } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { rebuildSessionGrants } from './sessions';

/** The change that exceeds it has been applied, and starts the lock. */
const RENAME_RATE_LIMIT: RateLimit = { name: 'renameUser', maxAttemptCount: 9, windowMs: HOUR_MS };

/** Resolves to whether the name has changed. */
function copyProfileToMemberships({ firestore }: Dependencies, userId: string): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(getCollection(firestore, USERS_PATH).doc(userId))).data();
    if (user?.deletedAt !== null) return false;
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
    return snapshots.some((snapshot) => snapshot.exists && snapshot.data()?.displayName !== profile.displayName);
  });
}

/** A new name reaches every member's device, and rebuilds the search entries that mention it. */
async function countRename(dependencies: Dependencies, userId: string): Promise<void> {
  const { firestore, clock } = dependencies;
  await consumeRateLimit(dependencies, RENAME_RATE_LIMIT, userId).catch(async (error: unknown) => {
    if (!(error instanceof DomainError)) throw error;
    const renameLockEndsAt = new Date(clock.getTime() + RENAME_RATE_LIMIT.windowMs);
    await getCollection(firestore, USERS_PATH).doc(userId).update({ renameLockEndsAt });
  });
}

export async function handleUserUpdate(dependencies: Dependencies, userId: string): Promise<void> {
  if (await copyProfileToMemberships(dependencies, userId)) await countRename(dependencies, userId);
  // Completes a membership change whose callable stopped before it rebuilt the grants.
  await rebuildSessionGrants(dependencies, userId);
}
