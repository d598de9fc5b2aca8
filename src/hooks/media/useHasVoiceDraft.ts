// ─── useHasVoiceDraft ────────────────────────────────────────────────────────
// Whether a timeline has a recording that the user has not sent.

import { useStore } from 'zustand';
import type { TimelineKey } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';

export function useHasVoiceDraft(timelineKey: TimelineKey): boolean {
  const { drafts } = useSession().uploadQueue;
  return useStore(drafts.store, () => drafts.findDraft(timelineKey) !== undefined);
}
