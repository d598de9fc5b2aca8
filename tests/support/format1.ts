// ─── format1 ─────────────────────────────────────────────────────────────────
// Loads the server data that format 1 wrote into an emulator project of its own, and migrates it.

import { randomUUID } from 'node:crypto';
import { once } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { createDevelopmentDependencies } from '@dev/functions/developmentDependencies';
import { LocalBackend } from '@dev/seed/localBackend';
import { jobDefinitions } from '@functions/jobDefinitions';
import { runJob } from '@functions/jobs/runJob';
import { MIGRATION_JOB_ID } from '@functions/migrations/migrationJob';
import { enqueueMigrations } from '@functions/migrations/runMigrations';
import documents from '../fixtures/format1/server/documents.json';
import manifest from '../fixtures/format1/server/manifest.json';
import objects from '../fixtures/format1/server/objects.json';
import users from '../fixtures/format1/server/users.json';
import { getDocumentsRoot, postToEmulator } from './databaseScan';

/** `accounts` are callers for `backend.callFunction`. The messages of `conversations.cases` have descriptive ids. */
export const FORMAT_1 = { ...manifest, documents, objects, users };

const apps = [];

afterAll(() => Promise.all(apps.map(deleteApp)));

/** The clock of the result starts at the time when the fixture was written. */
export async function loadFormat1() {
  const projectId = `demo-format1-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  apps.push(app);
  let time = manifest.writtenAt;
  const sendPush = jest.fn(() => 'sent');
  const backend = new LocalBackend({
    ...createDevelopmentDependencies(app),
    clock: { getTime: () => time },
    pushSender: { isConfigured: () => true, sendPushes: async (deliveries) => deliveries.map(sendPush) },
  });
  const root = getDocumentsRoot(projectId);
  await Promise.all([
    postToEmulator(`http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:commit`, {
      writes: Object.entries(documents).map(([path, fields]) => ({ update: { name: `${root}/${path}`, fields } })),
    }),
    postToEmulator(
      `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/projects/${projectId}/accounts:batchCreate`,
      { users: Object.values(users) },
    ),
    ...Object.entries(objects).map(([key, content]) =>
      backend.dependencies.objectStore.putObject(key, Buffer.from(content, 'base64')),
    ),
  ]);
  const advanceClock = (durationMs: number) => (time += durationMs);
  return { backend, firestore: backend.dependencies.firestore, projectId, sendPush, advanceClock };
}

export async function migrateDatabase({ dependencies }: LocalBackend) {
  await enqueueMigrations(dependencies);
  await runJob(dependencies, jobDefinitions, MIGRATION_JOB_ID);
}

/** The migrated fixture, which the tests of one file share. */
export const loadMigratedFormat1 = once(async () => {
  const fixture = await loadFormat1();
  await migrateDatabase(fixture.backend);
  return fixture;
});
