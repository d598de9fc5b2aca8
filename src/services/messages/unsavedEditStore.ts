// ─── unsavedEditStore ────────────────────────────────────────────────────────
// The edit in progress of each timeline. It outlives its composer, and survives a restart.

import { isPlainObject, omit } from 'es-toolkit';
import * as z from '@domain/common/zod';
import { createStore } from 'zustand/vanilla';
import type { Message } from '@domain/messages/message';
import type { UserStorage } from '../common/userStorage';
import type { SessionPart } from '../session/sessionPart';

const EDIT_KEY_PREFIX = 'unsavedEdit:';

const unsavedEditSchema = z.object({
  message: z.custom<Message>(isPlainObject),
  text: z.string(),
  pickedMentionIds: z.array(z.string()),
});

type UnsavedEdit = z.output<typeof unsavedEditSchema>;

export class UnsavedEditStore implements SessionPart {
  /** By draft key. */
  readonly store = createStore<Record<string, UnsavedEdit>>(() => ({}));

  constructor(private readonly storage: UserStorage) {}

  async restoreState(): Promise<void> {
    const stored = await this.storage.listDurable(EDIT_KEY_PREFIX, unsavedEditSchema);
    this.store.setState((current) => ({ ...stored, ...current }));
  }

  listUnsentWorkspaceIds(): string[] {
    return Object.keys(this.store.getState()).flatMap((draftKey) => draftKey.split(':', 1));
  }

  async clearWorkspace(workspaceId: string): Promise<void> {
    for (const draftKey of Object.keys(this.store.getState()))
      if (draftKey.startsWith(`${workspaceId}:`)) await this.removeEdit(draftKey);
  }

  getEdit(draftKey: string): UnsavedEdit | undefined {
    return this.store.getState()[draftKey];
  }

  saveEdit(draftKey: string, edit: UnsavedEdit): Promise<void> {
    this.store.setState({ [draftKey]: edit });
    return this.storage.writeDurable(EDIT_KEY_PREFIX + draftKey, edit);
  }

  removeEdit(draftKey: string): Promise<void> {
    this.store.setState((edits) => omit(edits, [draftKey]), true);
    return this.storage.removeDurable(EDIT_KEY_PREFIX + draftKey);
  }
}
