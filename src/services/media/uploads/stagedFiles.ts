// ─── stagedFiles ─────────────────────────────────────────────────────────────
// The files that wait above each timeline's composer to be sent.

import { createStore } from 'zustand/vanilla';
import { DomainError } from '@domain/common/errors';
import { MAX_ATTACHMENT_COUNT, MAX_FILE_SIZE_BYTES } from '@domain/media/attachment';
import type { TimelineKey } from '@domain/messages/message';
import type { LocalFile } from '@/types/localFile';
import { getDraftKey } from '../../messages/draftStore';
import type { PreparedFile } from './uploadEntry';

export interface StagedFile {
  /** As the user chose it. Its `uri` identifies the staged file. */
  file: LocalFile;
  preparation: Promise<PreparedFile>;
  /** Set once `preparation` has resolved. */
  prepared?: PreparedFile;
}

const NO_FILES: StagedFile[] = [];

export class StagedFileStore {
  readonly store = createStore<Record<string, StagedFile[]>>(() => ({}));

  listFiles(key: TimelineKey): StagedFile[] {
    return this.store.getState()[getDraftKey(key)] ?? NO_FILES;
  }

  /** Lists `file` at once. Rejects, and removes it again, if it cannot be sent. */
  async stageFile(
    key: TimelineKey,
    file: LocalFile,
    prepareFile: (file: LocalFile) => Promise<PreparedFile>,
  ): Promise<void> {
    const previousFiles = this.listFiles(key);
    if (file.sizeBytes > MAX_FILE_SIZE_BYTES) throw new DomainError('file-too-large');
    if (previousFiles.length >= MAX_ATTACHMENT_COUNT) throw new DomainError('attachment-limit');
    // In sequence, since decoding several photos at once can exhaust a phone's memory.
    const preparation = Promise.allSettled(previousFiles.map((staged) => staged.preparation)).then(() =>
      prepareFile(file),
    );
    this.setFiles(key, [...previousFiles, { file, preparation }]);
    try {
      const prepared = await preparation;
      this.setFiles(
        key,
        this.listFiles(key).map((staged) => (staged.file === file ? { ...staged, prepared } : staged)),
      );
    } catch (error) {
      this.removeFile(key, file);
      throw error;
    }
  }

  /** Rejects if a file cannot be prepared, so that a message is never sent without it unnoticed. */
  async waitForPreparedFiles(key: TimelineKey): Promise<PreparedFile[]> {
    const waitForListedFiles = (): Promise<PreparedFile[]> =>
      Promise.all(this.listFiles(key).map(({ preparation }) => preparation));
    await waitForListedFiles();
    // The user may have added or removed a file in the meantime.
    return waitForListedFiles();
  }

  removeFile(key: TimelineKey, file: LocalFile): void {
    this.setFiles(
      key,
      this.listFiles(key).filter((staged) => staged.file !== file),
    );
  }

  removeSentFiles(key: TimelineKey, sentFiles: PreparedFile[]): void {
    if (sentFiles.length > 0)
      this.setFiles(
        key,
        this.listFiles(key).filter(({ prepared }) => !prepared || !sentFiles.includes(prepared)),
      );
  }

  private setFiles(key: TimelineKey, files: StagedFile[]): void {
    this.store.setState({ [getDraftKey(key)]: files });
  }
}
