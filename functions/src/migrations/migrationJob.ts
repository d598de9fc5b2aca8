// ─── migrationJob ────────────────────────────────────────────────────────────
// The job that runs the pending migrations in order, and the status document that records their progress.

import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import {
  FORMAT_1_STATUS,
  FORMAT_VERSION,
  MINIMUM_CLIENT_VERSION,
  SERVER_STATUS_ID,
  SYSTEM_PATH,
  type ServerStatus,
} from '@domain/common/serverStatus';
import { USERS_PATH } from '@domain/auth/user';
import { getCollection } from '../common/collections';
import { getJobId, type JobDefinition } from '../jobs/jobStore';
import { LAST_MIGRATION_NUMBER, MIGRATIONS } from './migrations';

export interface MigrationCursor {
  migrationNumber: number;
  stepCursor: string | null;
}

export const CURRENT_STATUS: ServerStatus = {
  id: SERVER_STATUS_ID,
  formatVersion: FORMAT_VERSION,
  lastMigrationNumber: LAST_MIGRATION_NUMBER,
  minimumClientVersion: MINIMUM_CLIENT_VERSION,
};

/** A migrated database remains migrated, and needs no further read in this process. */
const migratedDatabases = new WeakSet<Firestore>();

function getStatusReference(firestore: Firestore): DocumentReference<ServerStatus, Stored<ServerStatus>> {
  return getCollection(firestore, SYSTEM_PATH).doc(SERVER_STATUS_ID);
}

/** A database without a status or any account is new, and is given the current status. */
export async function loadServerStatus(firestore: Firestore): Promise<ServerStatus> {
  const status = (await getStatusReference(firestore).get()).data();
  if (status) return status;
  if (!(await firestore.collection(USERS_PATH).limit(1).get()).empty) return FORMAT_1_STATUS;
  await getStatusReference(firestore).set(CURRENT_STATUS);
  return CURRENT_STATUS;
}

export async function isMigrated(firestore: Firestore): Promise<boolean> {
  if (
    !migratedDatabases.has(firestore) &&
    (await loadServerStatus(firestore)).lastMigrationNumber >= LAST_MIGRATION_NUMBER
  )
    migratedDatabases.add(firestore);
  return migratedDatabases.has(firestore);
}

export async function assertMigrated(firestore: Firestore): Promise<void> {
  if (!(await isMigrated(firestore)))
    throw new DomainError('server-updating', `Migrations up to number ${LAST_MIGRATION_NUMBER} are pending`);
}

export const migrationJob: JobDefinition<MigrationCursor> = {
  kind: 'migration',
  runStep: async (dependencies, { migrationNumber, stepCursor }) => {
    const statusReference = getStatusReference(dependencies.firestore);
    const runMigrationStep = MIGRATIONS[migrationNumber - 1];
    if (!runMigrationStep)
      return { nextCursor: null, writeChanges: (transaction) => void transaction.set(statusReference, CURRENT_STATUS) };
    const step = await runMigrationStep(dependencies, stepCursor);
    if (step.nextCursor !== null) return { ...step, nextCursor: { migrationNumber, stepCursor: step.nextCursor } };
    return {
      ...step,
      nextCursor: { migrationNumber: migrationNumber + 1, stepCursor: null },
      writeChanges: async (transaction) => {
        const status = (await transaction.get(statusReference)).data() ?? FORMAT_1_STATUS;
        await step.writeChanges?.(transaction);
        transaction.set(statusReference, {
          ...status,
          lastMigrationNumber: migrationNumber,
          minimumClientVersion: MINIMUM_CLIENT_VERSION,
        });
      },
    };
  },
};

export const MIGRATION_SUBJECT_ID = 'database';
export const MIGRATION_JOB_ID = getJobId(migrationJob, MIGRATION_SUBJECT_ID);
