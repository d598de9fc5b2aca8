// ─── archiveUpload ───────────────────────────────────────────────────────────
// Lets an admin choose a Slack export, and uploads it. The upload continues when its screen closes.

import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { createStore } from 'zustand';
import { DomainError } from '@domain/common/errors';
import { MAX_ARCHIVE_SIZE_GB, type SlackImport } from '@domain/imports/slackImport';
import type { FirebaseClient } from '@/config/firebaseClient';
import { callFunction } from '../common/requests';
import {
  createLocalFile,
  deleteLocalFile,
  DOCUMENT_PICKER_OPTIONS,
  readFileRange,
  sendFileRange,
} from '../media/localFiles';
import { sendParts } from '../media/sendParts';

const ZIP_SIGNATURE = 'PK';

interface ArchiveUpload {
  importId: string;
  sentBytes: number;
  controller: AbortController;
}

/** The upload that this device is sending. */
export const archiveUploadStore = createStore<{ upload: ArchiveUpload | null }>(() => ({ upload: null }));

/** The same file resumes the upload of `unfinishedImport`, and another file replaces it. */
export async function uploadChosenArchive(
  firebase: FirebaseClient,
  workspaceId: string,
  unfinishedImport: SlackImport | undefined,
): Promise<void> {
  const asset = (await getDocumentAsync(DOCUMENT_PICKER_OPTIONS)).assets?.[0];
  if (!asset) return;
  const file = await createLocalFile(asset.file ?? asset.uri, { name: asset.name, mime: 'application/zip' });
  const { name: fileName, sizeBytes } = file;
  const isResumed =
    unfinishedImport?.status === 'uploading' &&
    unfinishedImport.fileName === fileName &&
    unfinishedImport.sizeBytes === sizeBytes;
  const key = { workspaceId, importId: isResumed ? unfinishedImport.id : randomUUID() };
  const controller = new AbortController();
  const setProgress = (sentBytes: number): void =>
    archiveUploadStore.setState({ upload: { importId: key.importId, sentBytes, controller } });
  try {
    if (sizeBytes > MAX_ARCHIVE_SIZE_GB * 1e9) throw new DomainError('import-too-large');
    if (
      sizeBytes < ZIP_SIGNATURE.length ||
      String.fromCharCode(...(await readFileRange(file, 0, ZIP_SIGNATURE.length))) !== ZIP_SIGNATURE
    )
      throw new DomainError('import-not-zip');
    setProgress(0);
    if (unfinishedImport && !isResumed)
      await callFunction(firebase, 'cancelImport', { workspaceId, importId: unfinishedImport.id });
    const { missingParts } = await callFunction(firebase, 'startImportUpload', { ...key, fileName, sizeBytes });
    await sendParts(
      { sendPart: sendFileRange },
      { original: file, thumbnail: null },
      missingParts,
      setProgress,
      controller.signal,
    );
    await callFunction(firebase, 'completeImportUpload', key);
  } catch (error) {
    if (!controller.signal.aborted) throw error;
  } finally {
    archiveUploadStore.setState({ upload: null });
    // The picker returns a copy.
    deleteLocalFile(file);
  }
}
