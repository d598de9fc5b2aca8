// ─── slackArchive ────────────────────────────────────────────────────────────
// Generates Slack exports and imports them, for the seed, the tests and the benchmark.

import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';
import type { ImportSelection } from '@domain/imports/importCallables';
import type { ImportKey, SlackImport } from '@domain/imports/slackImport';
import type { TokenClaims } from '@functions/common/callable';
import { requireData } from '@functions/common/collections';
import { getImportReference } from '@functions/imports/importStore';
import { jobDefinitions } from '@functions/jobDefinitions';
import { getJobReference } from '@functions/jobs/jobStore';
import { runJob } from '@functions/jobs/runJob';
import { waitUntil } from '../stack/processSupervisor';
import type { LocalBackend } from './localBackend';

const JOB_TIMEOUT_MS = 120_000;

export const FULL_SELECTION: ImportSelection = { excludedChannelIds: [], includesDirectMessages: true, matches: [] };

/** A value that is neither text nor bytes is written as JSON. */
export function createZip(entries: Record<string, unknown>): Promise<Buffer> {
  const zipFile = new ZipFile();
  for (const [path, value] of Object.entries(entries))
    zipFile.addBuffer(
      Buffer.isBuffer(value) ? value : Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)),
      path,
    );
  zipFile.end();
  return buffer(zipFile.outputStream);
}

/** Runs the import's job in this process, unless its trigger has the lease. */
export async function finishImportJob({ dependencies }: LocalBackend, key: ImportKey): Promise<SlackImport> {
  const jobId = `import-${key.workspaceId}-${key.importId}`;
  const isFinished = async (): Promise<boolean> => !(await getJobReference(dependencies.firestore, jobId).get()).exists;
  do {
    await runJob(dependencies, jobDefinitions, jobId);
    await waitUntil(
      'the import job',
      async () => !(await getJobReference(dependencies.firestore, jobId).get()).data()?.leaseId,
      JOB_TIMEOUT_MS,
    );
  } while (!(await isFinished()));
  return requireData(await getImportReference(dependencies.firestore, key).get());
}

/** Resolves when the archive has been read. */
export async function uploadArchive(
  backend: LocalBackend,
  admin: TokenClaims,
  workspaceId: string,
  zip: Buffer,
): Promise<ImportKey> {
  const key = { workspaceId, importId: randomUUID() };
  const { missingParts } = await backend.callFunction(admin, 'startImportUpload', {
    ...key,
    fileName: 'Slack export.zip',
    sizeBytes: zip.length,
  });
  for (const { url, offset, sizeBytes } of missingParts)
    await fetch(url, { method: 'PUT', body: new Uint8Array(zip.subarray(offset, offset + sizeBytes)) });
  await backend.callFunction(admin, 'completeImportUpload', key);
  await finishImportJob(backend, key);
  return key;
}

export async function importArchive(
  backend: LocalBackend,
  admin: TokenClaims,
  workspaceId: string,
  zip: Buffer,
  selection: Partial<ImportSelection> = {},
): Promise<SlackImport> {
  const key = await uploadArchive(backend, admin, workspaceId, zip);
  await backend.callFunction(admin, 'startImport', { ...key, selection: { ...FULL_SELECTION, ...selection } });
  return finishImportJob(backend, key);
}
