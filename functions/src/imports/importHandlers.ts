// ─── importHandlers ──────────────────────────────────────────────────────────
// The callables of an import. Each acts only on the caller's own import.

import { DAY_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { importCallables } from '@domain/imports/importCallables';
import type { ImportKey, SlackImport } from '@domain/imports/slackImport';
import type { CallableHandlers, CallContext, MemberCaller } from '../common/callable';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { joinParts, signMissingParts } from '../media/multipartUploads';
import { buildImport, cancelImport, loadPreview, retryFiles, startImport, startReading } from './importControl';
import { getArchiveObject, getImportObjectKey, getImportReference } from './importStore';

/** Archives do not count towards the storage quota. */
const UPLOAD_RATE_LIMIT: RateLimit = { name: 'importUpload', maxAttemptCount: 20, windowMs: DAY_MS };

async function findOwnImport(
  { firestore, caller }: CallContext<MemberCaller>,
  key: ImportKey,
): Promise<SlackImport | undefined> {
  const slackImport = (await getImportReference(firestore, key).get()).data();
  if (slackImport && slackImport.creatorId !== caller.userId)
    throw new DomainError('not-found', `importId ${key.importId} has another creator`);
  return slackImport;
}

async function loadOwnImport(context: CallContext<MemberCaller>, key: ImportKey): Promise<SlackImport> {
  const slackImport = await findOwnImport(context, key);
  if (!slackImport) throw new DomainError('not-found', `importId ${key.importId} does not exist`);
  return slackImport;
}

export const importHandlers: Pick<CallableHandlers, keyof typeof importCallables> = {
  startImportUpload: async ({ fileName, sizeBytes, ...key }, context) => {
    const { firestore, objectStore, caller } = context;
    let slackImport = await findOwnImport(context, key);
    if (!slackImport) {
      const { workspaceId, importId: id } = key;
      await consumeRateLimit(context, UPLOAD_RATE_LIMIT, workspaceId);
      const uploadId = await objectStore.createUpload(getImportObjectKey(key, 'archive'));
      slackImport = buildImport(context, { id, workspaceId, creatorId: caller.userId, fileName, sizeBytes, uploadId });
      await getImportReference(firestore, key).create(slackImport);
    }
    if (slackImport.sizeBytes !== sizeBytes)
      throw new DomainError('invalid-request', `importId ${key.importId} has sizeBytes ${slackImport.sizeBytes}`);
    return { missingParts: await signMissingParts(objectStore, getArchiveObject(slackImport)) };
  },
  completeImportUpload: async (key, context) => {
    const slackImport = await loadOwnImport(context, key);
    if (slackImport.status !== 'uploading') return;
    if (!(await joinParts(context.objectStore, getArchiveObject(slackImport))))
      throw new DomainError('upload-failed', `The archive of importId ${key.importId} has another size`);
    await startReading(context, key);
  },
  getImportPreview: async (key, context) => {
    const { status } = await loadOwnImport(context, key);
    if (status !== 'ready') throw new DomainError('not-found', `importId ${key.importId} has status ${status}`);
    return loadPreview(context, key);
  },
  startImport: async ({ selection, ...key }, context) =>
    startImport(context, await loadOwnImport(context, key), { ...selection, grants: [] }),
  cancelImport: async (key, context) => {
    const slackImport = await findOwnImport(context, key);
    if (slackImport) await cancelImport(context, slackImport);
  },
  retryImportFiles: async (key, context) => {
    await loadOwnImport(context, key);
    await retryFiles(context, key);
  },
};
