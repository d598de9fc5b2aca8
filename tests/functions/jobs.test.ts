import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { createTeam } from '@dev/seed/team';
import { enqueueJob, getJobId, JOBS_PATH, requeueDueJobs } from '@functions/jobs/jobStore';
import { JOB_LEASE_MS, MAX_JOB_RUN_DURATION_MS, runJob } from '@functions/jobs/runJob';
import { migrateDocuments } from '@functions/migrations/migration';
import { enqueuePurgeJob, FINAL_PASS_DELAY_MS, purgeJob } from '@functions/purge/purgeJob';
import { runDueHandlers, scheduledHandlers, scheduledJob } from '@functions/scheduledHandlers';
import { findDocumentPaths } from '../support/databaseScan';
import { advanceClock, backend, readDocument } from '../support/functions';

const { dependencies } = backend;
const { firestore } = dependencies;

async function createJob(runStep, cursor) {
  const definition = { kind: 'test', runStep };
  const subjectId = randomUUID();
  const jobId = getJobId(definition, subjectId);
  await firestore.runTransaction(async (transaction) =>
    enqueueJob(dependencies, transaction, definition, subjectId, cursor),
  );
  return {
    jobId,
    startRunner: () => runJob(dependencies, [definition], jobId),
    readJob: () => readDocument(JOBS_PATH, jobId),
  };
}

/** A job of three steps. Each awaits `onStep`, and increments a counter in its transaction. */
async function createCountingJob() {
  const counter = firestore.collection('testCounters').doc();
  const onStep = jest.fn();
  const job = await createJob(
    async (_dependencies, { index }) => {
      await onStep(index);
      return {
        nextCursor: index < 2 ? { index: index + 1 } : null,
        processedCount: 1,
        writeChanges: (transaction) => transaction.set(counter, { count: FieldValue.increment(1) }, { merge: true }),
      };
    },
    { index: 0 },
  );
  return { ...job, onStep, readCount: async () => (await counter.get()).get('count') };
}

afterEach(() => jest.restoreAllMocks());

test('a lease excludes other runners until it expires, and the runner that lost it commits nothing', async () => {
  const { onStep, startRunner, readJob, readCount } = await createCountingJob();
  const otherJob = await createCountingJob();
  onStep.mockResolvedValueOnce(undefined).mockImplementationOnce(async () => {
    await Promise.all([startRunner(), otherJob.startRunner()]);
    expect([await readCount(), await otherJob.readCount()]).toEqual([1, 3]);
    advanceClock(JOB_LEASE_MS);
    await startRunner();
  });
  await startRunner();
  expect(onStep.mock.calls.flat()).toEqual([0, 1, 1, 2]);
  expect([await readCount(), await readJob()]).toEqual([3, undefined]);
});

test('a failed step is queued again after a delay that doubles', async () => {
  const { onStep, startRunner, readJob, readCount } = await createCountingJob();
  const error = new Error('Store is down');
  onStep.mockResolvedValueOnce(undefined).mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  for (const attemptCount of [1, 2]) {
    await expect(startRunner()).rejects.toThrow('Store is down');
    const failedJob = await readJob();
    expect(failedJob).toMatchObject({ attemptCount, cursor: { index: 1 }, progress: 1, lastError: String(error) });
    expect(failedJob.nextAttemptAt - failedJob.queuedAt).toBe(attemptCount * 30 * SECOND_MS);
    await requeueDueJobs(dependencies);
    expect(await readJob()).toEqual(failedJob);
    advanceClock(MINUTE_MS);
    await requeueDueJobs(dependencies);
    expect((await readJob()).queuedAt).toBeGreaterThan(failedJob.queuedAt);
  }
  await startRunner();
  expect(await readCount()).toBe(3);
});

test('a job that outlasts its invocation is due again at once', async () => {
  const { onStep, startRunner, readJob, readCount } = await createCountingJob();
  const { queuedAt } = await readJob();
  onStep.mockImplementationOnce(() => advanceClock(MAX_JOB_RUN_DURATION_MS));
  await startRunner();
  expect(await readCount()).toBe(1);
  expect((await readJob()).queuedAt).toBeGreaterThan(queuedAt);
  await startRunner();
  expect(await readCount()).toBe(3);
});

test('deleting a job cancels it', async () => {
  const { jobId, onStep, startRunner, readJob, readCount } = await createCountingJob();
  onStep.mockImplementation((index) => index === 1 && firestore.collection(JOBS_PATH).doc(jobId).delete());
  await startRunner();
  expect([await readCount(), await readJob()]).toEqual([1, undefined]);
});

test('a migration changes each document of a collection group once, across pages and parents', async () => {
  const batch = firestore.batch();
  for (const index of range(200))
    batch.set(firestore.doc(`testParents/p${index % 3}/testItems/i${index}`), { count: 0 });
  await batch.commit();
  const runMigrationStep = migrateDocuments('testItems', ({ count }) => ({ count: count + 1 }));
  const { startRunner } = await createJob(
    async (_dependencies, { path }) => {
      const step = await runMigrationStep(dependencies, path);
      return { ...step, nextCursor: step.nextCursor && { path: step.nextCursor } };
    },
    { path: null },
  );
  await startRunner();
  const { docs } = await firestore.collectionGroup('testItems').get();
  expect(docs.map((document) => document.get('count'))).toEqual(Array(200).fill(1));
});

test('a purge removes a workspace of several pages at once, and later what was written meanwhile', async () => {
  const { ana, general, workspaceId } = await createTeam(backend);
  const seeds = range(120).map((index) => ({ authorId: ana.userId, text: `Message ${index}` }));
  await backend.insertMessages(general, seeds);
  await firestore.runTransaction(async (transaction) =>
    enqueuePurgeJob(dependencies, transaction, 'workspace', workspaceId),
  );
  const startRunner = () => runJob(dependencies, [purgeJob], getJobId(purgeJob, workspaceId));
  await startRunner();
  expect(await findDocumentPaths(`workspaces/${workspaceId}`)).toEqual([]);

  await backend.insertMessage(general, seeds[0]);
  advanceClock(FINAL_PASS_DELAY_MS);
  await startRunner();
  expect(await findDocumentPaths(`workspaces/${workspaceId}`, `purge-${workspaceId}`)).toEqual([]);
});

test('the schedule runs the handlers that are due, the infrequent ones as jobs', async () => {
  for (const handler of Object.values(scheduledHandlers)) jest.spyOn(handler, 'runHandler').mockResolvedValue();
  const countRuns = () =>
    ['sendDueReminders', 'announceDueTasks', 'releaseAbandonedUploads'].map(
      (name) => scheduledHandlers[name].runHandler.mock.calls.length,
    );
  await runDueHandlers(dependencies, Date.parse('2027-01-08T10:15:02Z'));
  expect(countRuns()).toEqual([1, 0, 0]);
  for (const name of Object.keys(scheduledHandlers))
    await runJob(dependencies, [scheduledJob], getJobId(scheduledJob, name));
  expect(countRuns()).toEqual([1, 1, 0]);
});
