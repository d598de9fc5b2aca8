// ─── useNoteDraft ────────────────────────────────────────────────────────────
// The user's own section of a call's notes, as the editor shows and changes it.

import { useStore } from 'zustand';
import type { CallKey } from '@domain/calls/call';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { EMPTY_NOTE_VERSION, resolveDraft, type NoteDraft, type NoteVersion } from '@/services/notes/noteDraftStore';

export function useNoteDraft(
  key: CallKey,
  stored: NoteVersion = EMPTY_NOTE_VERSION,
): { draft: NoteDraft; setBody: (body: string) => void } {
  const { noteDrafts } = useSession();
  const localDraft = useStore(noteDrafts.store, (drafts) => drafts[key.callId]);
  const draft = resolveDraft(key, localDraft, stored);
  return { draft, setBody: (body) => void noteDrafts.editDraft({ ...draft, body }).catch(showErrorToast) };
}
