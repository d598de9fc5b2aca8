// ─── passwordResets ──────────────────────────────────────────────────────────
// Ends the sessions from before a password reset. Firebase has no trigger for one, so the app's reset page reports it,
// and a scheduled scan of the password users finds those that were completed outside the app.

import { pickBy } from 'es-toolkit';
import type { UserRecord } from 'firebase-admin/auth';
import { SESSION_GRANTS_PATH, type SessionGrant } from '@domain/auth/sessionGrants';
import type { CollectionPath } from '@domain/common/documents';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { findPasswordAccountId, getPasswordChangeTime } from './identities';
import { verifyPasswordToken } from './passwordSignIn';
import { getAuthenticationTime, rebuildSessionGrants } from './sessions';

/** The maximum page size of the Auth API. */
const USER_PAGE_SIZE = 1000;
/** Allows for a difference between the clocks of Auth and of this function. */
const SCAN_OVERLAP_MS = MINUTE_MS;
const SCAN_CHECKPOINTS_PATH: CollectionPath<{ id: string; startedAt: number }> = 'scanCheckpoints';

async function revokeOlderSessions(dependencies: Dependencies, uid: string, cutoffTime: number): Promise<void> {
  const userId = await findPasswordAccountId(dependencies, uid);
  if (userId === null) return;
  const isValid = (session: SessionGrant): boolean => getAuthenticationTime(session) >= cutoffTime;
  const grants = await getCollection(dependencies.firestore, SESSION_GRANTS_PATH).doc(userId).get();
  if (Object.values(grants.data()?.sessions ?? {}).every(isValid)) return;
  await rebuildSessionGrants(
    dependencies,
    userId,
    (sessions) => pickBy(sessions, isValid) as typeof sessions,
    () => 'passwordChanged',
  );
}

/** Creating a user sets the change time too, also for a user that has no password. */
function hasChangedPassword(user: UserRecord, startTime: number): boolean {
  const changeTime = getPasswordChangeTime(user);
  return (
    changeTime >= startTime &&
    changeTime > Date.parse(user.metadata.creationTime) &&
    user.providerData.some(({ providerId }) => providerId === 'password')
  );
}

export const reportPasswordReset: CallableHandler<'reportPasswordReset'> = async ({ passwordToken }, context) => {
  const passwordUser = await verifyPasswordToken(context, passwordToken);
  // The change time is rounded down to a second, and a sign-in with the old password can fall within it.
  await revokeOlderSessions(context, passwordUser.uid, getPasswordChangeTime(passwordUser) + SECOND_MS);
};

export async function scanPasswordResets(dependencies: Dependencies): Promise<void> {
  const { auth, clock, firestore } = dependencies;
  const checkpoint = getCollection(firestore, SCAN_CHECKPOINTS_PATH).doc('passwordResets');
  const startedAt = clock.getTime();
  const startTime = Math.min((await checkpoint.get()).data()?.startedAt ?? 0, startedAt) - SCAN_OVERLAP_MS;
  let pageToken: string | undefined;
  do {
    const page = await auth.listUsers(USER_PAGE_SIZE, pageToken);
    await Promise.all(
      page.users
        .filter((user) => hasChangedPassword(user, startTime))
        .map((user) => revokeOlderSessions(dependencies, user.uid, getPasswordChangeTime(user))),
    );
    ({ pageToken } = page);
  } while (pageToken);
  await checkpoint.set({ id: checkpoint.id, startedAt });
}
