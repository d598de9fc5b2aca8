// ─── draftStore ──────────────────────────────────────────────────────────────
// Unsent composer text per timeline. It persists across restarts, and all browser tabs show the same.

import { omit } from 'es-toolkit';
import * as z from '@domain/common/zod';
import { createStore } from 'zustand/vanilla';
import type { TimelineKey } from '@domain/messages/message';
import type { UserStorage } from '../common/userStorage';
import type { SessionPart } from '../session/sessionPart';

const DRAFT_KEY_PREFIX = 'draft:';

const draftSchema = z.object({
  text: z.string(),
  pickedMentionIds: z.array(z.string()).optional(),
  quotedId: z.string().optional(),
});

export type Draft = z.output<typeof draftSchema>;

export function getDraftKey({ workspaceId, conversationId, parentId }: TimelineKey): string {
  return `${workspaceId}:${conversationId}:${parentId ?? ''}`;
}

export class DraftStore implements SessionPart {
  readonly store = createStore<Record<string, Draft>>(() => ({}));

  constructor(private readonly storage: UserStorage) {}

  async restoreState(): Promise<void> {
    this.storage.subscribeToDurable(DRAFT_KEY_PREFIX, async (draftKey) =>
      this.setDraft(draftKey, await this.storage.readDurable(DRAFT_KEY_PREFIX + draftKey, draftSchema)),
    );
    const storedDrafts = await this.storage.listDurable(DRAFT_KEY_PREFIX, draftSchema);
    this.store.setState((current) => ({ ...storedDrafts, ...current }));
  }

  listUnsentWorkspaceIds(): string[] {
    return this.listKeys().map(({ workspaceId }) => workspaceId);
  }

  async clearWorkspace(workspaceId: string): Promise<void> {
    for (const key of this.listKeys()) if (key.workspaceId === workspaceId) await this.saveDraft(key, null);
  }

  /** Merges `changes` into the draft, and removes a draft that has become empty. */
  updateDraft(key: TimelineKey, changes: Partial<Draft>): Promise<void> {
    const draft = { text: '', ...this.store.getState()[getDraftKey(key)], ...changes };
    return this.saveDraft(key, draft.text === '' && draft.quotedId === undefined ? null : draft);
  }

  listKeys(): TimelineKey[] {
    return Object.keys(this.store.getState()).map((draftKey) => {
      const [workspaceId = '', conversationId = '', parentId = ''] = draftKey.split(':');
      return { workspaceId, conversationId, parentId: parentId || null };
    });
  }

  getText(key: TimelineKey): string {
    return this.store.getState()[getDraftKey(key)]?.text ?? '';
  }

  /** Queueing a message is asynchronous, so any text typed meanwhile becomes the next draft. */
  removeSentText(key: TimelineKey, sentText: string): Promise<void> {
    const currentText = this.getText(key);
    const text = currentText.startsWith(sentText) ? currentText.slice(sentText.length) : currentText;
    return this.saveDraft(key, text === '' ? null : { text });
  }

  /** Null removes the draft. */
  saveDraft(key: TimelineKey, draft: Draft | null): Promise<void> {
    const draftKey = getDraftKey(key);
    this.setDraft(draftKey, draft);
    return draft
      ? this.storage.writeDurable(DRAFT_KEY_PREFIX + draftKey, draft)
      : this.storage.removeDurable(DRAFT_KEY_PREFIX + draftKey);
  }

  private setDraft(draftKey: string, draft: Draft | null | undefined): void {
    this.store.setState((drafts) => (draft ? { ...drafts, [draftKey]: draft } : omit(drafts, [draftKey])), true);
  }
}
