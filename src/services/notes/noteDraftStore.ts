// ─── noteDraftStore ──────────────────────────────────────────────────────────
// The user's own meeting notes. Every edit is stored on the device at once, and stays until the server has it.

import { debounce, limitAsync } from 'es-toolkit';
import * as z from '@domain/common/zod';
import { createStore } from 'zustand/vanilla';
import type { CallKey } from '@domain/calls/call';
import { callKeySchema } from '@domain/calls/callCallables';
import { SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { MAX_NOTE_LENGTH, type NoteSection } from '@domain/notes/meetingNotes';
import { isConnectionError, normalizeError } from '../common/normalizeError';
import type { UserStorage } from '../common/userStorage';
import type { SessionPart } from '../session/sessionPart';

const DRAFT_KEY_PREFIX = 'note:';
const SAVE_DELAY_MS = SECOND_MS;
const RETRY_DELAY_MS = 10 * SECOND_MS;

const draftSchema = z.object({
  // Lazy, so that a start without drafts does not evaluate the callables' schemas.
  key: z.lazy(() => callKeySchema),
  body: z.string(),
  /** The server's version that `body` derives from. */
  base: z.object({ body: z.string(), revision: z.int() }),
});

export type NoteVersion = Pick<NoteSection, 'body' | 'revision'>;
export type NoteDraft = z.output<typeof draftSchema> & { error?: DomainError };

export interface NoteWriter {
  mergeBodies: (baseBody: string, localBody: string, remoteBody: string) => string;
  /** Atomically replaces the stored body by the result of `getBody`, and resolves to the stored version. */
  updateSection: (key: CallKey, getBody: (storedBody: string) => string) => Promise<NoteVersion>;
}

export const EMPTY_NOTE_VERSION: NoteVersion = { body: '', revision: 0 };

export function hasUnsavedText({ body, base }: NoteDraft): boolean {
  return body !== base.body;
}

/** `draft` while it is unsaved or ahead of the listener's `stored` version, and otherwise a draft of that version. */
export function resolveDraft(key: CallKey, draft: NoteDraft | undefined, { body, revision }: NoteVersion): NoteDraft {
  return draft && (hasUnsavedText(draft) || draft.base.revision >= revision)
    ? draft
    : { key, body, base: { body, revision } };
}

export class NoteDraftStore implements SessionPart {
  /** By call id. */
  readonly store = createStore<Record<string, NoteDraft>>(() => ({}));
  private readonly abortController = new AbortController();
  private readonly scheduleSave = debounce(() => void this.saveDrafts(), SAVE_DELAY_MS, {
    signal: this.abortController.signal,
  });
  private readonly scheduleRetry = debounce(() => void this.saveDrafts(), RETRY_DELAY_MS, {
    signal: this.abortController.signal,
  });

  constructor(
    private readonly storage: UserStorage,
    private readonly loadWriter: () => Promise<NoteWriter>,
  ) {}

  async restoreState(): Promise<void> {
    const stored = await this.storage.listDurable(DRAFT_KEY_PREFIX, draftSchema);
    this.store.setState((current) => ({ ...stored, ...current }));
    await this.saveDrafts();
  }

  /** Rejects with `device-storage-full`; the text is still sent to the server. */
  editDraft(draft: NoteDraft): Promise<void> {
    this.scheduleSave();
    return this.storeDraft(draft);
  }

  /** Resolves once every unsaved draft has been tried. A failure is recorded in the draft's `error`. */
  readonly saveDrafts = limitAsync(async (): Promise<void> => {
    await Promise.all(this.listUnsavedDrafts().map((draft) => this.saveDraft(draft)));
  }, 1);

  /** As `saveDrafts`, but throws the failure of the draft of `callId`. */
  async flushDraft(callId: string): Promise<void> {
    await this.saveDrafts();
    const draft = this.store.getState()[callId];
    if (draft?.error && hasUnsavedText(draft)) throw draft.error;
  }

  resumeRequests(): Promise<void> {
    return this.saveDrafts();
  }

  listUnsentWorkspaceIds(): string[] {
    return this.listUnsavedDrafts().map(({ key }) => key.workspaceId);
  }

  async clearWorkspace(workspaceId: string): Promise<void> {
    for (const draft of this.listUnsavedDrafts())
      if (draft.key.workspaceId === workspaceId) await this.storeDraft({ ...draft, body: draft.base.body });
  }

  dispose(): void {
    this.abortController.abort();
  }

  private listUnsavedDrafts(): NoteDraft[] {
    return Object.values(this.store.getState()).filter(hasUnsavedText);
  }

  private storeDraft(draft: NoteDraft): Promise<void> {
    const { key, body, base } = draft;
    this.store.setState({ [key.callId]: draft });
    return hasUnsavedText(draft)
      ? this.storage.writeDurable(DRAFT_KEY_PREFIX + key.callId, { key, body, base })
      : this.storage.removeDurable(DRAFT_KEY_PREFIX + key.callId);
  }

  private async saveDraft(sentDraft: NoteDraft): Promise<void> {
    const { key } = sentDraft;
    const getCurrentDraft = (): NoteDraft => this.store.getState()[key.callId] ?? sentDraft;
    try {
      const { mergeBodies, updateSection } = await this.loadWriter();
      let mergedBody = sentDraft.body;
      const base = await updateSection(key, (storedBody) => {
        mergedBody = mergeBodies(sentDraft.base.body, sentDraft.body, storedBody);
        return mergedBody.length > MAX_NOTE_LENGTH ? storedBody : mergedBody;
      });
      // The user can have continued typing during the request.
      await this.storeDraft({ key, base, body: mergeBodies(sentDraft.body, getCurrentDraft().body, mergedBody) });
      if (base.body !== mergedBody) throw new DomainError('note-length', `body has length ${mergedBody.length}`);
    } catch (cause) {
      const error = normalizeError(cause);
      this.store.setState({ [key.callId]: { ...getCurrentDraft(), error } });
      if (isConnectionError(error)) this.scheduleRetry();
    }
  }
}
