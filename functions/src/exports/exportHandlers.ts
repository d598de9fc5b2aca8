// ─── exportHandlers ──────────────────────────────────────────────────────────
// The callables of an export. An export's id contains its requester's, so nobody can name another person's.

import { randomUUID } from 'node:crypto';
import { getPermissionError } from '@domain/access/permissions';
import type { CallableRequest } from '@domain/callables';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import {
  EXPORT_LIFETIME_DAYS,
  EXPORT_PERMISSIONS,
  getExportId,
  type DataExport,
  type exportCallables,
  type ExportScope,
} from '@domain/exports/dataExport';
import { recordAuditEntry } from '../common/auditLog';
import type { CallableHandlers, CallContext, MemberCaller } from '../common/callable';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { enqueueJob } from '../jobs/jobStore';
import { verifyReauthentication } from '../security/reauthentication';
import { exportJob, FIRST_POSITION } from './exportJob';
import { deleteExport, getExportReference } from './exportStore';

const EXPORT_RATE_LIMIT: RateLimit = { name: 'export', maxAttemptCount: 10, windowMs: DAY_MS };
const URL_LIFETIME_MS = 5 * MINUTE_MS;

async function findOwnExport(
  { firestore, caller }: CallContext<MemberCaller>,
  scope: ExportScope,
): Promise<DataExport | undefined> {
  return (
    await getExportReference(firestore, caller.member.workspaceId, getExportId(scope, caller.userId)).get()
  ).data();
}

async function startExport(
  scope: ExportScope,
  { workspaceId, reauthentication }: CallableRequest<'startWorkspaceExport'>,
  context: CallContext<MemberCaller>,
): Promise<void> {
  const { firestore, objectStore, clock, caller } = context;
  await verifyReauthentication(context, reauthentication);
  const previousExport = await findOwnExport(context, scope);
  if (previousExport?.status === 'running') return;
  await consumeRateLimit(context, EXPORT_RATE_LIMIT, caller.userId);
  if (previousExport) await deleteExport(context, previousExport);
  const runId = randomUUID();
  const objectKey = `exports/${workspaceId}/${runId}`;
  const createdAt = clock.getTime();
  const dataExport: DataExport = {
    id: getExportId(scope, caller.userId),
    workspaceId,
    requesterId: caller.userId,
    scope,
    status: 'running',
    processedCount: 0,
    totalCount: 0,
    sizeBytes: 0,
    objectKey,
    uploadId: await objectStore.createUpload(objectKey),
    stepCount: 0,
    createdAt,
    expiresAt: createdAt + EXPORT_LIFETIME_DAYS * DAY_MS,
  };
  await firestore.runTransaction((transaction) => {
    transaction.set(getExportReference(firestore, workspaceId, dataExport.id), dataExport);
    recordAuditEntry(context, transaction, {
      workspaceId,
      action: 'exportStarted',
      actorId: caller.userId,
      value: scope,
    });
    enqueueJob(context, transaction, exportJob, runId, {
      dataExport,
      position: FIRST_POSITION,
      entryCount: 0,
      partEtags: [],
    });
    return Promise.resolve();
  });
}

export const exportHandlers: Pick<CallableHandlers, keyof typeof exportCallables> = {
  startWorkspaceExport: (request, context) => startExport('workspace', request, context),
  startPersonalExport: (request, context) => startExport('personal', request, context),
  signExportUrl: async ({ workspaceId, scope }, context) => {
    const errorCode = getPermissionError(context.caller.member, EXPORT_PERMISSIONS[scope]);
    if (errorCode) throw new DomainError(errorCode);
    const dataExport = await findOwnExport(context, scope);
    const signedAt = context.clock.getTime();
    if (dataExport?.status !== 'ready' || dataExport.expiresAt <= signedAt)
      throw new DomainError('not-found', `The caller has no downloadable export of scope ${scope}`);
    const fileName = `halyard-${scope}-export-${new Date(dataExport.createdAt).toISOString().slice(0, 10)}.zip`;
    const options = { fileName, mime: 'application/zip', signedAt, lifetimeMs: URL_LIFETIME_MS };
    const batch = context.firestore.batch();
    recordAuditEntry(context, batch, {
      workspaceId,
      action: 'exportDownloaded',
      actorId: context.caller.userId,
      value: scope,
    });
    await batch.commit();
    return { fileName, url: await context.objectStore.signDownloadUrl(dataExport.objectKey, options) };
  },
  deleteExport: async ({ scope }, context) => {
    const dataExport = await findOwnExport(context, scope);
    if (dataExport) await deleteExport(context, dataExport);
  },
};
