// ─── importStore ─────────────────────────────────────────────────────────────
// The documents and objects of an import: its archive, the scan results, and its report.

import { chunk } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { CollectionPath, Stored } from '@domain/common/documents';
import type { ImportSelection } from '@domain/imports/importCallables';
import {
  getImportKey,
  getImportsPath,
  getSkippedItemsPath,
  SKIP_REASONS,
  type ImportKey,
  type SkipCounts,
  type SlackImport,
} from '@domain/imports/slackImport';
import type { MemberKey } from '@domain/workspaces/workspace';
import { getCollection, getCollectionGroup } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { deleteObjects, type AttachmentObject } from '../media/attachmentStore';
import { loadJsonObject } from '../media/objectStreams';
import type { ArchiveCatalog } from './archiveCatalog';
import type { ArchiveFile, Skip } from './archiveMessages';
import type { ArchiveScan } from './scanArchive';
import { createZipSource, type ZipEntry, type ZipSource } from './zipReader';

const BATCH_SIZE = 500;
const CLEANUP_BATCH_SIZE = 20;

/** Only the operator's command sets `grants`: matches that also give the person's private conversations. */
export type StoredSelection = ImportSelection & { grants: ImportSelection['matches'] };

/** The JSON objects beside the archive, each of which can exceed a document. */
export interface ImportObjects {
  catalog: ArchiveCatalog;
  scan: ArchiveScan;
  selection: StoredSelection;
}

export type ImportServices = Pick<Dependencies, 'clock' | 'firestore' | 'objectStore'>;

/** A file that is not stored yet. No client reads it, since its `url` has a token. */
export interface QueuedFile extends ArchiveFile {
  /** The attachment's id. */
  id: string;
  /** The id of its `ImportedConversation`, since a DM's own id can change. */
  recordId: string;
  messageId: string;
  entry: ZipEntry | null;
  description: string;
}

export function getImportReference(
  firestore: Firestore,
  key: ImportKey,
): DocumentReference<SlackImport, Stored<SlackImport>> {
  return getCollection(firestore, getImportsPath(key.workspaceId)).doc(key.importId);
}

export function getQueuedFilesPath({ workspaceId, importId }: ImportKey): CollectionPath<QueuedFile> {
  return `${getImportsPath(workspaceId)}/${importId}/queuedFiles`;
}

export function getImportObjectKey(
  { workspaceId, importId }: ImportKey,
  name: keyof ImportObjects | 'archive',
): string {
  return `imports/${workspaceId}/${importId}/${name}`;
}

export function loadImportObject<Name extends keyof ImportObjects>(
  { objectStore }: ImportServices,
  key: ImportKey,
  name: Name,
): Promise<ImportObjects[Name]> {
  return loadJsonObject(objectStore, getImportObjectKey(key, name));
}

export function getArchiveObject(slackImport: SlackImport): AttachmentObject {
  const { sizeBytes, uploadId } = slackImport;
  return { variant: 'original', key: getImportObjectKey(getImportKey(slackImport), 'archive'), sizeBytes, uploadId };
}

export function openArchive({ objectStore }: ImportServices, slackImport: SlackImport): ZipSource {
  const { key, sizeBytes } = getArchiveObject(slackImport);
  return createZipSource(sizeBytes, (range) => objectStore.readObject(key, range));
}

/** A repeated skip is stored once. */
export async function recordSkips(
  firestore: Firestore,
  key: ImportKey,
  skips: (Skip & { id?: string })[],
): Promise<void> {
  for (const batchSkips of chunk(skips, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const { reason, description, id = hashText(`${reason}/${description}`) } of batchSkips)
      batch.set(getCollection(firestore, getSkippedItemsPath(key)).doc(id), { id, reason, description });
    await batch.commit();
  }
}

export async function countSkips(firestore: Firestore, key: ImportKey): Promise<SkipCounts> {
  const items = firestore.collection(getSkippedItemsPath(key));
  if ((await items.limit(1).get()).empty) return {};
  const counts = await Promise.all(
    SKIP_REASONS.map(
      async (reason) => [reason, (await items.where('reason', '==', reason).count().get()).data().count] as const,
    ),
  );
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

export async function deleteImportObjects({ objectStore }: ImportServices, slackImport: SlackImport): Promise<void> {
  await deleteObjects(objectStore, [getArchiveObject(slackImport)]);
  for (const name of ['catalog', 'scan', 'selection'] as const)
    await objectStore.deleteObject(getImportObjectKey(getImportKey(slackImport), name));
}

/** Its job ends at the next step. The imported data remains. */
export async function deleteImport(services: ImportServices, slackImport: SlackImport): Promise<void> {
  await deleteImportObjects(services, slackImport);
  await services.firestore.recursiveDelete(getImportReference(services.firestore, getImportKey(slackImport)));
}

export async function deleteMemberImports(services: ImportServices, { workspaceId, userId }: MemberKey): Promise<void> {
  const { docs } = await getCollection(services.firestore, getImportsPath(workspaceId))
    .where('creatorId', '==', userId)
    .get();
  for (const document of docs) await deleteImport(services, document.data());
}

export async function deleteExpiredImports(services: ImportServices): Promise<void> {
  const { docs } = await getCollectionGroup<SlackImport>(services.firestore, 'imports')
    .where('expiresAt', '<=', new Date(services.clock.getTime()))
    .limit(CLEANUP_BATCH_SIZE)
    .get();
  for (const document of docs) await deleteImport(services, document.data());
}
