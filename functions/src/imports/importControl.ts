// ─── importControl ───────────────────────────────────────────────────────────
// The transitions of an import that a user requests, from the app or from the operator's command.

import { uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import type { ImportPreview } from '@domain/imports/importCallables';
import {
  getImportKey,
  getImportsPath,
  hasRetryableFiles,
  IMPORT_LIFETIME_MS,
  RETRYABLE_SKIP_REASONS,
  type ImportKey,
  type SlackImport,
} from '@domain/imports/slackImport';
import { getMembersPath } from '@domain/workspaces/workspace';
import { recordAuditEntry } from '../common/auditLog';
import { requireData } from '../common/collections';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { storeJsonObject } from '../media/objectStreams';
import { ensureClaimJob } from './claimJob';
import { findVerifiedMembers, loadImportedPeople } from './importedPeople';
import { buildEnding, enqueueImportPhase } from './importJob';
import {
  deleteImport,
  getImportObjectKey,
  getImportReference,
  loadImportObject,
  type ImportServices,
  type StoredSelection,
} from './importStore';
import { buildPreview } from './scanArchive';

export function buildImport(
  { clock }: ImportServices,
  fields: Pick<SlackImport, 'id' | 'workspaceId' | 'creatorId' | 'fileName' | 'sizeBytes' | 'uploadId'>,
): SlackImport {
  const createdAt = clock.getTime();
  return {
    ...fields,
    status: 'uploading',
    errorCode: null,
    errorValues: {},
    processedCount: 0,
    totalCount: 0,
    addedMessageCount: 0,
    addedFileCount: 0,
    updatedMessageCount: 0,
    skipCounts: {},
    createdAt,
    expiresAt: createdAt + IMPORT_LIFETIME_MS,
  };
}

function changeImport(
  { firestore }: ImportServices,
  key: ImportKey,
  writeChanges: (slackImport: SlackImport, transaction: Transaction) => Promise<void> | void,
): Promise<void> {
  return firestore.runTransaction(async (transaction) =>
    writeChanges(requireData(await transaction.get(getImportReference(firestore, key))), transaction),
  );
}

function recordImportEvent(
  services: ImportServices,
  transaction: Transaction,
  { workspaceId, creatorId, fileName }: SlackImport,
  action: 'importStarted' | 'importCancelled',
): void {
  recordAuditEntry(services, transaction, { workspaceId, action, actorId: creatorId, subject: fileName });
}

/** The archive's object must be complete. */
export function startReading(services: ImportServices, key: ImportKey): Promise<void> {
  return changeImport(services, key, ({ status }, transaction) => {
    if (status !== 'uploading') return;
    transaction.update(getImportReference(services.firestore, key), { status: 'reading' });
    enqueueImportPhase(services, transaction, key, { name: 'catalog' });
  });
}

export async function loadPreview(services: ImportServices, key: ImportKey): Promise<ImportPreview> {
  const { firestore } = services;
  const preview = buildPreview(
    await loadImportObject(services, key, 'catalog'),
    await loadImportObject(services, key, 'scan'),
  );
  const records = await loadImportedPeople(firestore, key.workspaceId, preview.people);
  const userIdsByEmail = await findVerifiedMembers(firestore, key.workspaceId, preview.people);
  const people = preview.people.map((person) => ({
    ...person,
    userId: records.get(person.id)?.authorId ?? userIdsByEmail.get(person.email ?? '') ?? null,
  }));
  return { ...preview, people };
}

/** One import runs at a time in a workspace, since it also moves the DMs of people who join meanwhile. */
async function markRunning(
  services: ImportServices,
  transaction: Transaction,
  key: ImportKey,
  totalCount: number,
): Promise<void> {
  const { firestore, clock } = services;
  const runningImports = await transaction.get(
    firestore.collection(getImportsPath(key.workspaceId)).where('status', '==', 'running').limit(1),
  );
  if (!runningImports.empty) throw new DomainError('import-running');
  const expiresAt = new Date(clock.getTime() + IMPORT_LIFETIME_MS);
  transaction.update(getImportReference(firestore, key), {
    status: 'running',
    processedCount: 0,
    totalCount,
    expiresAt,
  });
}

/** Does nothing for an import that has been started. */
export async function startImport(
  services: ImportServices,
  slackImport: SlackImport,
  selection: StoredSelection,
): Promise<void> {
  if (slackImport.status !== 'ready') return;
  const key = getImportKey(slackImport);
  const userIds = uniq([...selection.matches, ...selection.grants].map(({ userId }) => userId));
  const members = await loadDocumentsById(services.firestore, getMembersPath(key.workspaceId), userIds);
  const unknownId = userIds.find((userId) => members.get(userId)?.status !== 'active');
  if (unknownId) throw new DomainError('member-not-found', `userId ${unknownId} is not an active member`);
  await storeJsonObject(services.objectStore, getImportObjectKey(key, 'selection'), selection);
  await changeImport(services, key, async ({ status }, transaction) => {
    if (status !== 'ready') return;
    await markRunning(services, transaction, key, 0);
    enqueueImportPhase(services, transaction, key, { name: 'people', personIndex: 0 });
    recordImportEvent(services, transaction, slackImport, 'importStarted');
  });
}

export function retryFiles(services: ImportServices, key: ImportKey): Promise<void> {
  return changeImport(services, key, async (slackImport, transaction) => {
    if (!hasRetryableFiles(slackImport)) return;
    const fileCount = RETRYABLE_SKIP_REASONS.reduce(
      (count, reason) => count + (slackImport.skipCounts[reason] ?? 0),
      0,
    );
    await markRunning(services, transaction, key, fileCount);
    enqueueImportPhase(services, transaction, key, { name: 'files', lastFileId: null });
  });
}

export async function cancelImport(services: ImportServices, slackImport: SlackImport): Promise<void> {
  if (slackImport.status === 'completed' || slackImport.status === 'cancelled') return;
  if (slackImport.status !== 'running') return deleteImport(services, slackImport);
  const key = getImportKey(slackImport);
  await changeImport(services, key, async (current, transaction) => {
    if (current.status !== 'running') return;
    await ensureClaimJob(services, transaction, key.workspaceId);
    transaction.update(getImportReference(services.firestore, key), await buildEnding(services, current, 'cancelled'));
    enqueueImportPhase(services, transaction, key, { name: 'cleanup' });
    recordImportEvent(services, transaction, current, 'importCancelled');
  });
}
