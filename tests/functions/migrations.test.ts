import { isEqual, pick, union, uniq } from 'es-toolkit';
import { HOUR_MS } from '@domain/common/durations';
import { FORMAT_VERSION, MINIMUM_CLIENT_VERSION } from '@domain/common/serverStatus';
import { runTrigger } from '@functions/common/trigger';
import { jobDefinitions } from '@functions/jobDefinitions';
import { JOB_LEASE_MS, runJob } from '@functions/jobs/runJob';
import { deliverEvent } from '@functions/migrations/deferredEvents';
import { migrateFields } from '@functions/migrations/migration';
import { isMigrated, loadServerStatus } from '@functions/migrations/migrationJob';
import { LAST_MIGRATION_NUMBER } from '@functions/migrations/migrations';
import { enqueueMigrations } from '@functions/migrations/runMigrations';
import { triggers } from '@functions/triggers';
import { dumpDocuments } from '../support/databaseScan';
import { FORMAT_1, loadFormat1, loadMigratedFormat1, migrateDatabase } from '../support/format1';

/**
 * The data that migrations may change or remove: `collectionId.fieldName`, or `collectionId` for whole documents.
 * Additions need no entry. Each entry needs a test of the new value beside its area's other tests.
 */
const REWRITTEN_VALUES = [
  // Format 2
  'purgeJobs',
  'meetingNotes.messageId',
  'searchEntries',
  'searchEntries.terms',
  'loginCodes',
  'sessionGrants.sessions',
  'sessionGrants.signedOutSessionIds',
  'ssoConnections.active',
  'ssoConnections.draft',
  'messages.text',
  'messages.tasks',
  'messages.forwardedAuthorId',
  'messages.pinnedAt',
  'messages.pinnedById',
  'messages.reactions',
  'threads.parentPreview',
  'conversationSummaries.lastMessage',
  'threads.lastReply',
  'notifications.preview',
  'workspaces.storageUsedBytes',
  'workspaces.aiCredits',
  'workspaces.transcriptionSeconds',
];

const getCollectionId = (path) => path.split('/').at(-2);

function matchDocumentPattern(pattern, path) {
  return new RegExp(`^${pattern.replaceAll(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(path)?.groups;
}

test('migrateFields passes each converter the changes of those before it', async () => {
  const { backend, firestore } = await loadFormat1();
  await firestore.doc('samples/first').set({ count: 1, name: 'first' });
  const migration = migrateFields('samples', [
    ({ count }) => ({ count: count + 1 }),
    () => null,
    async ({ count }) => ({ total: count * 10 }),
  ]);
  const { writeChanges } = await migration(backend.dependencies, null);
  await firestore.runTransaction(writeChanges);
  expect((await firestore.doc('samples/first').get()).data()).toEqual({ count: 2, total: 20, name: 'first' });
});

test('every document and field of format 1 is kept, except those that a migration rewrites', async () => {
  const documents = await dumpDocuments((await loadMigratedFormat1()).projectId);
  const rewrittenValues = Object.entries(FORMAT_1.documents).flatMap(([path, fields]) => {
    if (!documents[path]) return getCollectionId(path);
    return Object.keys(fields)
      .filter((name) => !isEqual(fields[name], documents[path][name]))
      .map((name) => `${getCollectionId(path)}.${name}`);
  });
  expect(uniq(rewrittenValues).sort()).toEqual(uniq(REWRITTEN_VALUES).sort());
});

test('usage counters keep their values, and members and channels are found by name', async () => {
  const { projectId, firestore } = await loadMigratedFormat1();
  const workspacePath = `workspaces/${FORMAT_1.workspaceId}`;
  expect((await dumpDocuments(projectId))[`${workspacePath}/usage/current`]).toEqual(
    pick(FORMAT_1.documents[workspacePath], ['storageUsedBytes', 'aiCredits', 'transcriptionSeconds']),
  );
  const listMatches = async (collectionId, nameKey, field) => {
    const query = firestore.collection(`${workspacePath}/${collectionId}`).where('nameKeys', 'array-contains', nameKey);
    return (await query.get()).docs.map((document) => document.get(field));
  };
  expect(await listMatches('members', 'le', 'sortName')).toEqual(['ana lee']);
  expect(await listMatches('conversationSummaries', 'gen', 'name')).toEqual(['general']);
});

test('accounts, sessions, search and files work after the migration', async () => {
  const { backend, firestore } = await loadMigratedFormat1();
  const { auth, objectStore } = backend.dependencies;
  const { accounts, workspaceId } = FORMAT_1;
  expect(await loadServerStatus(firestore)).toMatchObject({
    formatVersion: FORMAT_VERSION,
    lastMigrationNumber: LAST_MIGRATION_NUMBER,
    minimumClientVersion: MINIMUM_CLIENT_VERSION,
  });
  for (const [uid, { email, passwordHash }] of Object.entries(FORMAT_1.users))
    expect(await auth.getUser(uid)).toMatchObject({ email, passwordHash });
  for (const [key, content] of Object.entries(FORMAT_1.objects))
    expect(await objectStore.getObjectSize(key)).toBe(Buffer.byteLength(content, 'base64'));
  const { results } = await backend.callFunction(accounts.bo, 'searchMessages', {
    workspaceId,
    query: 'budgets',
    filters: {},
    cursor: null,
  });
  expect(results.map(({ messageId }) => messageId)).toEqual(['plain']);
});

test('the triggers of the migration’s writes notify nobody, and a second migration changes nothing', async () => {
  const { backend, firestore, projectId, sendPush } = await loadFormat1();
  const { dependencies } = backend;
  const readSnapshots = async (database, paths) => database.getAll(...paths.map((path) => database.doc(path)));
  expect(await isMigrated(firestore)).toBe(false);
  await migrateDatabase(backend);
  expect(await isMigrated(firestore)).toBe(true);
  // These records expire, and would otherwise hide a repeated notification.
  for (const { ref } of (await firestore.collectionGroup('notificationDeliveries').get()).docs) await ref.delete();
  const migratedDocuments = await dumpDocuments(projectId);

  const changedPaths = union(Object.keys(FORMAT_1.documents), Object.keys(migratedDocuments)).filter(
    (path) => getCollectionId(path) !== 'jobs' && !isEqual(FORMAT_1.documents[path], migratedDocuments[path]),
  );
  const previousSnapshots = await readSnapshots((await loadFormat1()).firestore, changedPaths);
  for (const [index, after] of (await readSnapshots(firestore, changedPaths)).entries()) {
    for (const trigger of Object.values(triggers)) {
      const params = matchDocumentPattern(trigger.document, after.ref.path);
      if (!params || (trigger.eventType === 'delete' && after.exists)) continue;
      await runTrigger(dependencies, trigger, { params, before: previousSnapshots[index], after }, FORMAT_1.writtenAt);
    }
  }
  expect(await dumpDocuments(projectId)).toEqual(migratedDocuments);

  expect(await enqueueMigrations(dependencies)).toBe(false);
  await firestore.doc('system/status').delete();
  await migrateDatabase(backend);
  expect(await dumpDocuments(projectId)).toEqual(migratedDocuments);
  expect(sendPush).not.toHaveBeenCalled();
});

test('an event that would expire during a migration is stored, and handled after it', async () => {
  const { backend, firestore, advanceClock } = await loadFormat1();
  const { dependencies } = backend;
  const path = Object.keys(FORMAT_1.documents).find((documentPath) => getCollectionId(documentPath) === 'tasks');
  const trigger = triggers.processTaskWrite;
  const [before, after] = await firestore.getAll(firestore.doc(`${path}-missing`), firestore.doc(path));
  const change = { params: { ...matchDocumentPattern(trigger.document, path) }, before, after };
  const event = { id: 'event-1', time: FORMAT_1.writtenAt, triggerName: 'processTaskWrite', change };
  const handlerSpy = jest.spyOn(trigger, 'handleChange');
  await expect(deliverEvent(dependencies, trigger, event)).rejects.toMatchObject({ code: 'server-updating' });
  advanceClock(19.5 * HOUR_MS);
  await Promise.all([deliverEvent(dependencies, trigger, event), deliverEvent(dependencies, trigger, event)]);
  const listJobs = async () => (await firestore.collection('jobs').where('kind', '==', 'deferredEvent').get()).docs;
  const jobs = await listJobs();
  expect(jobs).toHaveLength(1);
  const runStoredJob = () => triggers.processJobWrite.handleChange(dependencies, { params: { jobId: jobs[0].id } });
  await runStoredJob();
  expect(handlerSpy).not.toHaveBeenCalled();

  advanceClock(48 * HOUR_MS);
  await migrateDatabase(backend);
  await runStoredJob();
  expect(handlerSpy).toHaveBeenCalledTimes(1);
  const [, storedChange] = handlerSpy.mock.calls[0];
  handlerSpy.mockRestore();
  expect([storedChange.params, storedChange.before.exists, storedChange.after.data()]).toEqual([
    change.params,
    false,
    after.data(),
  ]);
  expect(storedChange.after.get('title')).toBe(after.get('title'));
  expect(await listJobs()).toEqual([]);
});

test('the migration and the pending purges end with the same data when their runner is killed in every step', async () => {
  const fixtureText = JSON.stringify(FORMAT_1.documents);
  let killCount = 0;

  async function runAllJobs(shouldKill) {
    const { backend, firestore, projectId, advanceClock } = await loadFormat1();
    let stepCount = 0;
    let reportKill;
    const definitions = jobDefinitions.map(({ kind, runStep }) => ({
      kind,
      runStep: async (...parameters) => {
        const result = await runStep(...parameters);
        if (!shouldKill || ++stepCount % 2 === 0) return result;
        killCount++;
        return new Promise(reportKill);
      },
    }));
    await enqueueMigrations(backend.dependencies);
    for (;;) {
      const [job] = (await firestore.collection('jobs').limit(1).get()).docs;
      if (!job) break;
      await new Promise((resolve, reject) => {
        reportKill = () => resolve(undefined);
        runJob(backend.dependencies, definitions, job.id).then(resolve, reject);
      });
      advanceClock(JOB_LEASE_MS);
    }
    // The times of the jobs' own writes differ between runs.
    return JSON.parse(JSON.stringify(await dumpDocuments(projectId)), (key, value) =>
      key === 'timestampValue' && !fixtureText.includes(value) ? 'later' : value,
    );
  }

  const [expectedDocuments, documents] = await Promise.all([runAllJobs(false), runAllJobs(true)]);
  expect(killCount).toBeGreaterThan(20);
  expect(documents).toEqual(expectedDocuments);
  expect(Object.keys(documents).filter((path) => path.includes(FORMAT_1.deletedWorkspaceId))).toEqual([]);
  expect(documents[`users/${FORMAT_1.accounts.deleted.userId}`]).toBeUndefined();
});
