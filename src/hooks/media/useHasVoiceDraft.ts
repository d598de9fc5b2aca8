// ─── useHasVoiceDraft ────────────────────────────────────────────────────────
// Whether a timeline has a recording that the user has not sent.

import { useStore } from 'zustand';
import type { TimelineKey } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';

export function useHasVoiceDraft(timelineKey: TimelineKey): boolean {
  const { outbox } = useSession();
  return useStore(outbox.store, () => outbox.findVoiceDraft(timelineKey) !== undefined);
}
