// ─── uploadDrafts ────────────────────────────────────────────────────────────
// Messages with a file that are stored on the device, but that the user has not sent. Sending one rewrites its stored
// entry, so a restart finds either the draft or the queued message, never both.

import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { OutgoingMessage, TimelineKey } from '@domain/messages/message';
import { getDraftKey } from '../../messages/draftStore';
import { buildPreview } from '../previews/filePreview';
import { buildUploadEntry, getFileKey, type PreparedFile, type UploadEntry } from './uploadEntry';
import type { UploadEntryStore } from './uploadEntryStore';

export interface UploadDraft extends PreparedFile {
  /** Its `attachmentIds` has the id of `file`. */
  message: OutgoingMessage;
}

export class UploadDraftStore {
  readonly store = createStore<{ drafts: UploadDraft[] }>(() => ({ drafts: [] }));

  constructor(private readonly entryStore: UploadEntryStore) {}

  /** Several browser tabs can each leave a draft in one timeline. This is the first. */
  findDraft(key: TimelineKey): UploadDraft | undefined {
    return this.store.getState().drafts.find(({ message }) => getDraftKey(message) === getDraftKey(key));
  }

  /** Replaces the draft with the same message id. */
  async saveDraft(draft: UploadDraft): Promise<void> {
    this.store.setState({ drafts: [draft, ...this.listOtherDrafts(draft.message.id)] });
    await this.entryStore.saveEntry({ ...buildUploadEntry(draft.message, [draft]), isDraft: true });
  }

  discardDraft(messageId: string): Promise<void> {
    this.unlistDraft(messageId);
    return this.entryStore.removeEntry(messageId);
  }

  /** Keeps the stored entry, for a draft that has been queued. */
  unlistDraft(messageId: string): void {
    this.store.setState({ drafts: this.listOtherDrafts(messageId) });
  }

  restoreDraft(entry: UploadEntry, files: UploadEntry['files']): void {
    const [attachment] = entry.content.attachments;
    const file = attachment && files[getFileKey('original', attachment.id)];
    if (!file) return void this.entryStore.removeEntry(entry.id).catch(noop);
    const preview = { ...buildPreview(attachment), isIncomplete: entry.incompleteIds.length > 0 };
    this.store.setState(({ drafts }) => ({ drafts: [...drafts, { message: entry, file, preview }] }));
  }

  private listOtherDrafts(messageId: string): UploadDraft[] {
    return this.store.getState().drafts.filter(({ message }) => message.id !== messageId);
  }
}
