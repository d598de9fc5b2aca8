// ─── useDraft ────────────────────────────────────────────────────────────────
// The unsent composer content of one timeline.

import { useStore } from 'zustand';
import type { TimelineKey } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';
import { getDraftKey, type Draft } from '@/services/messages/draftStore';

export function useDraft(timelineKey: TimelineKey): Draft | undefined {
  return useStore(useSession().drafts.store, (drafts) => drafts[getDraftKey(timelineKey)]);
}
