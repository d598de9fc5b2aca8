// ─── claimJob ────────────────────────────────────────────────────────────────
// A member with a verified email claims the imported people who have that email.

import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { USERS_PATH } from '@domain/auth/user';
import { SECOND_MS } from '@domain/common/durations';
import { getImportsPath } from '@domain/imports/slackImport';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { enqueueJob, getJobId, getJobReference, type JobDefinition } from '../jobs/jobStore';
import { getImportedPeoplePath } from './importedPeople';
import { runTransferStep } from './transferPerson';

const IMPORT_POLL_INTERVAL_MS = 30 * SECOND_MS;

export const claimJob: JobDefinition<{ workspaceId: string }> = {
  kind: 'importClaim',
  runStep: async (dependencies, cursor) => {
    const { firestore } = dependencies;
    const { workspaceId } = cursor;
    // A running import does the transfers between its own steps, so that it never writes to a DM that is moving.
    const imports = await firestore
      .collection(getImportsPath(workspaceId))
      .where('status', '==', 'running')
      .limit(1)
      .get();
    if (!imports.empty) return { nextCursor: cursor, delayMs: IMPORT_POLL_INTERVAL_MS };
    if (await runTransferStep(dependencies, workspaceId)) return { nextCursor: cursor, processedCount: 1 };
    const pendingPeople = firestore
      .collection(getImportedPeoplePath(workspaceId))
      .where('isTransferPending', '==', true);
    return {
      nextCursor: null,
      // A claim that found this job already queued relies on it. The failure makes the job run again.
      writeChanges: async (transaction) => {
        if (!(await transaction.get(pendingPeople.limit(1))).empty)
          throw new Error(`workspaceId ${workspaceId} has a new claim`);
      },
    };
  },
};

export async function hasClaimJob(firestore: Firestore, workspaceId: string): Promise<boolean> {
  return (await getJobReference(firestore, getJobId(claimJob, workspaceId)).get()).exists;
}

/** Reads and then writes. It does not replace a running job, since two runners would move the same DM. */
export async function ensureClaimJob(
  dependencies: Pick<Dependencies, 'clock' | 'firestore'>,
  transaction: Transaction,
  workspaceId: string,
): Promise<void> {
  const job = (await transaction.get(getJobReference(dependencies.firestore, getJobId(claimJob, workspaceId)))).data();
  if (!job?.leaseId) enqueueJob(dependencies, transaction, claimJob, workspaceId, { workspaceId });
}

export async function claimImportedPeople(dependencies: Dependencies, userId: string): Promise<void> {
  const { firestore } = dependencies;
  const user = (await getCollection(firestore, USERS_PATH).doc(userId).get()).data();
  if (!user?.emailVerified || user.deletedAt !== null) return;
  for (const workspaceId of user.workspaceIds) {
    const query = getCollection(firestore, getImportedPeoplePath(workspaceId)).where('email', '==', user.email);
    if ((await query.get()).docs.every((person) => person.data().accessUserId !== null)) continue;
    await firestore.runTransaction(async (transaction) => {
      const people = (await transaction.get(query)).docs.filter((person) => person.data().accessUserId === null);
      await ensureClaimJob(dependencies, transaction, workspaceId);
      for (const person of people)
        transaction.update(person.ref, {
          accessUserId: userId,
          authorId: person.data().authorId ?? userId,
          isTransferPending: true,
        });
    });
  }
}
