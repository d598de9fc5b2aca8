// ─── useFileStaging ──────────────────────────────────────────────────────────
// Puts chosen, pasted or dropped files above a timeline's composer, and explains each one that is refused.

import type { TimelineKey } from '@domain/messages/message';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { prepareFile } from '@/services/media/uploads/prepareFile';
import type { LocalFile } from '@/types/localFile';

export function useFileStaging(timelineKey: TimelineKey): (files: LocalFile[]) => void {
  const { stagedFiles } = useSession();
  return (files) => {
    for (const file of files) stagedFiles.stageFile(timelineKey, file, prepareFile).catch(showErrorToast);
  };
}
