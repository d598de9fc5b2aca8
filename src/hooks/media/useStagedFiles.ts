// ─── useStagedFiles ──────────────────────────────────────────────────────────
// The files that wait above one timeline's composer.

import { useStore } from 'zustand';
import type { TimelineKey } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';
import type { StagedFile } from '@/services/media/uploads/stagedFiles';

export function useStagedFiles(timelineKey: TimelineKey): StagedFile[] {
  const { stagedFiles } = useSession();
  return useStore(stagedFiles.store, () => stagedFiles.listFiles(timelineKey));
}
