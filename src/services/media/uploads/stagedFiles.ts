// ─── stagedFiles ─────────────────────────────────────────────────────────────
// The files that are staged in each timeline's composer to be sent. Once prepared, they are a draft in the outbox.

import { limitAsync } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { DomainError } from '@domain/common/errors';
import { MAX_ATTACHMENT_COUNT, MAX_FILE_SIZE_BYTES } from '@domain/media/attachment';
import { EMPTY_MESSAGE_CONTENT, type TimelineKey } from '@domain/messages/message';
import type { LocalFile } from '@/types/localFile';
import { getDraftKey } from '../../messages/draftStore';
import type { Outbox } from '../../outbox/outbox';
import { isVoiceDraft, listTimelineMessages, type MessageEntry, type MessageWithFiles } from '../../outbox/outboxEntry';
import { attachFile, detachFile, type PreparedFile } from './messageFiles';

interface PreparingFile {
  /** The id of its future attachment. */
  id: string;
  file: LocalFile;
  completion: Promise<void>;
}

const NO_FILES: PreparingFile[] = [];

export class StagedFileStore {
  /** By draft key: the files that are not in the outbox yet. */
  readonly store = createStore<Record<string, PreparingFile[]>>(() => ({}));
  /** Decoding several photos at once can exhaust a phone's memory. */
  private readonly runInSequence = limitAsync((runStep: () => Promise<void>) => runStep(), 1);

  constructor(
    private readonly outbox: Outbox,
    private readonly authorId: string,
  ) {}

  listPreparingFiles(key: TimelineKey): PreparingFile[] {
    return this.store.getState()[getDraftKey(key)] ?? NO_FILES;
  }

  findDraft(key: TimelineKey): MessageEntry | undefined {
    const entries = listTimelineMessages(this.outbox.store.getState().entries, key);
    return entries.find((entry) => entry.status === 'draft' && !isVoiceDraft(entry));
  }

  /** The next message of a timeline, with its staged files and without text. */
  getNextMessage(key: TimelineKey): MessageWithFiles {
    return this.findDraft(key) ?? { ...key, id: randomUUID(), authorId: this.authorId, content: EMPTY_MESSAGE_CONTENT };
  }

  /** Lists `file` at once. Rejects, and removes it again, if it cannot be sent. */
  async stageFile(
    key: TimelineKey,
    file: LocalFile,
    prepareFile: (file: LocalFile) => Promise<PreparedFile>,
  ): Promise<void> {
    const fileCount = this.listPreparingFiles(key).length + (this.findDraft(key)?.content.attachments.length ?? 0);
    if (file.sizeBytes > MAX_FILE_SIZE_BYTES) throw new DomainError('file-too-large');
    if (fileCount >= MAX_ATTACHMENT_COUNT) throw new DomainError('attachment-limit');
    const id = randomUUID();
    const completion = this.runInSequence(async () => {
      const preparedFile = await prepareFile(file);
      if (!this.listPreparingFiles(key).some((preparingFile) => preparingFile.id === id)) return;
      const message = this.getNextMessage(key);
      const emptyMessage = { ...key, id: message.id, authorId: this.authorId, content: EMPTY_MESSAGE_CONTENT };
      await this.outbox.updateDraft(message.id, (stored) => attachFile(stored ?? emptyMessage, id, preparedFile));
    }).finally(() => this.unlistFile(key, id));
    this.store.setState({ [getDraftKey(key)]: [...this.listPreparingFiles(key), { id, file, completion }] });
    await completion;
  }

  /** Rejects if a file cannot be prepared, so that a message is never silently sent without it. */
  async waitForPreparation(key: TimelineKey): Promise<void> {
    while (this.listPreparingFiles(key).length > 0)
      await Promise.all(this.listPreparingFiles(key).map(({ completion }) => completion));
  }

  async removeFile(key: TimelineKey, attachmentId: string): Promise<void> {
    this.unlistFile(key, attachmentId);
    const draft = this.findDraft(key);
    if (draft) await this.outbox.updateDraft(draft.id, (stored) => stored && detachFile(stored, attachmentId));
  }

  private unlistFile(key: TimelineKey, attachmentId: string): void {
    this.store.setState({ [getDraftKey(key)]: this.listPreparingFiles(key).filter(({ id }) => id !== attachmentId) });
  }
}
