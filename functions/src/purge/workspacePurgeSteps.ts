// ─── workspacePurgeSteps ─────────────────────────────────────────────────────
// The steps that purge a workspace's data. A feature that stores a workspace's data outside
// `workspaces/{workspaceId}/…`, such as in the object store, adds a step before the last one.

import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { isAppId } from '@domain/apps/appId';
import { getExportsPath } from '@domain/exports/dataExport';
import { getImportsPath } from '@domain/imports/slackImport';
import { getAttachmentsPath } from '@domain/media/attachment';
import { getMembersPath, WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { IDENTITIES_PATH } from '../auth/identities';
import { rebuildSessionGrants } from '../auth/sessions';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { deleteExportObjects } from '../exports/exportStore';
import { deleteImport } from '../imports/importStore';
import { deleteObjects, type StoredAttachment } from '../media/attachmentStore';
import { SSO_CONNECTIONS_PATH } from '../sso/connectionStore';
import { releaseSsoAccounts } from '../sso/ssoPolicy';
import { INVITES_PATH } from '../workspaces/inviteStore';
import { createDeletionStep, deleteQueryPage, INCOMPLETE, PURGE_PAGE_SIZE, type PurgeStep } from './purgeStep';

/** The documents that admit new members. They are deleted with the last member, so that nobody joins before the purge. */
export async function listAdmissionReferences(
  { firestore }: Dependencies,
  transaction: Transaction,
  workspaceId: string,
): Promise<DocumentReference[]> {
  const invites = await transaction.get(firestore.collection(INVITES_PATH).where('workspaceId', '==', workspaceId));
  return [...invites.docs.map(({ ref }) => ref), firestore.collection(SSO_CONNECTIONS_PATH).doc(workspaceId)];
}

/** An app's picture belongs to the workspace, and a person's to their account. */
const deleteMembers: PurgeStep = (dependencies, workspaceId) =>
  deleteQueryPage(getCollection(dependencies.firestore, getMembersPath(workspaceId)), async ({ userId, avatarUrl }) => {
    if (!isAppId(userId)) await rebuildSessionGrants(dependencies, userId);
    else if (avatarUrl !== null) await dependencies.objectStore.deleteObject(avatarUrl);
  });

const deleteStoredFiles: PurgeStep = ({ firestore, objectStore }, workspaceId) =>
  deleteQueryPage(getCollection<StoredAttachment>(firestore, String(getAttachmentsPath(workspaceId))), ({ objects }) =>
    deleteObjects(objectStore, objects),
  );

const deleteExports: PurgeStep = (dependencies, workspaceId) =>
  deleteQueryPage(getCollection(dependencies.firestore, getExportsPath(workspaceId)), (dataExport) =>
    deleteExportObjects(dependencies, dataExport),
  );

const deleteImports: PurgeStep = (dependencies, workspaceId) =>
  deleteQueryPage(getCollection(dependencies.firestore, getImportsPath(workspaceId)), (slackImport) =>
    deleteImport(dependencies, slackImport),
  );

/** Deletes a page of the documents below `reference` or, if none is left, the document itself. */
async function deleteSubtreePage(reference: DocumentReference): Promise<unknown> {
  const { firestore } = reference;
  const [collection] = await reference.listCollections();
  if (!collection) return reference.delete();
  // Only a conversation can have an unbounded number of descendants.
  const isConversationCollection = collection.id === 'conversations';
  const { docs } = await collection
    .select()
    .limit(isConversationCollection ? 1 : PURGE_PAGE_SIZE)
    .get();
  // A listed collection without documents holds the descendants of deleted ones.
  if (docs.length === 0) await firestore.recursiveDelete(collection);
  await Promise.all(
    docs.map(({ ref }) => (isConversationCollection ? deleteSubtreePage(ref) : firestore.recursiveDelete(ref))),
  );
  return INCOMPLETE;
}

const deleteWorkspaceDocuments: PurgeStep = ({ firestore }, workspaceId) =>
  deleteSubtreePage(firestore.collection(WORKSPACES_PATH).doc(workspaceId));

export const workspacePurgeSteps: PurgeStep[] = [
  releaseSsoAccounts,
  createDeletionStep(IDENTITIES_PATH, 'workspaceId'),
  deleteMembers,
  deleteStoredFiles,
  deleteExports,
  deleteImports,
  deleteWorkspaceDocuments,
];
