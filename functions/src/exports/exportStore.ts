// ─── exportStore ─────────────────────────────────────────────────────────────
// An export's document and objects, and their deletion.

import { range } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Stored } from '@domain/common/documents';
import { getExportsPath, type DataExport } from '@domain/exports/dataExport';
import type { MemberKey } from '@domain/workspaces/workspace';
import { getCollection, getCollectionGroup } from '../common/collections';
import type { Dependencies } from '../common/dependencies';

const CLEANUP_BATCH_SIZE = 50;

export function getExportReference(
  firestore: Firestore,
  workspaceId: string,
  exportId: string,
): DocumentReference<DataExport, Stored<DataExport>> {
  return getCollection(firestore, getExportsPath(workspaceId)).doc(exportId);
}

/** A step stores its directory headers, and the bytes that do not fill a part. The first one stores the conversations. */
export function getIntermediateKey(
  { objectKey }: DataExport,
  name: 'directory' | 'tail' | 'conversations',
  stepIndex = 0,
): string {
  return `${objectKey}-${name}-${stepIndex}`;
}

export async function deleteIntermediateObjects({ objectStore }: Dependencies, dataExport: DataExport): Promise<void> {
  // A step that was not committed may have stored its objects.
  const stepIndexes = range(dataExport.stepCount + 1);
  for (const stepIndex of stepIndexes)
    await objectStore.deleteObject(getIntermediateKey(dataExport, 'directory', stepIndex));
  for (const stepIndex of stepIndexes.slice(-3))
    await objectStore.deleteObject(getIntermediateKey(dataExport, 'tail', stepIndex));
  await objectStore.deleteObject(getIntermediateKey(dataExport, 'conversations'));
}

export async function deleteExportObjects(dependencies: Dependencies, dataExport: DataExport): Promise<void> {
  const { objectKey: key, uploadId } = dataExport;
  await dependencies.objectStore.abortUpload({ key, uploadId });
  await dependencies.objectStore.deleteObject(key);
  await deleteIntermediateObjects(dependencies, dataExport);
}

/** Its job ends at the next step. */
export async function deleteExport(dependencies: Dependencies, dataExport: DataExport): Promise<void> {
  await deleteExportObjects(dependencies, dataExport);
  const reference = getExportReference(dependencies.firestore, dataExport.workspaceId, dataExport.id);
  await dependencies.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).data()?.objectKey === dataExport.objectKey) transaction.delete(reference);
  });
}

export async function deleteMemberExports(
  dependencies: Dependencies,
  { workspaceId, userId }: MemberKey,
): Promise<void> {
  const { docs } = await getCollection(dependencies.firestore, getExportsPath(workspaceId))
    .where('requesterId', '==', userId)
    .get();
  for (const document of docs) await deleteExport(dependencies, document.data());
}

export async function deleteExpiredExports(dependencies: Dependencies): Promise<void> {
  const { docs } = await getCollectionGroup<DataExport>(dependencies.firestore, 'exports')
    .where('expiresAt', '<=', new Date(dependencies.clock.getTime()))
    .limit(CLEANUP_BATCH_SIZE)
    .get();
  for (const document of docs) await deleteExport(dependencies, document.data());
}
