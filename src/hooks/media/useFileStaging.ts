// ─── useFileStaging ──────────────────────────────────────────────────────────
// Stages chosen, pasted or dropped files in a timeline's composer, and shows the error of each rejected one.

import type { TimelineKey } from '@domain/messages/message';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { deleteLocalFile } from '@/services/media/localFiles';
import { prepareFile } from '@/services/media/uploads/prepareFile';
import type { LocalFile } from '@/types/localFile';

export function useFileStaging(timelineKey: TimelineKey): (files: LocalFile[]) => void {
  const { outbox, stagedFiles } = useSession();
  // The picker's copy of a file that was rejected, removed or re-encoded.
  const deleteIfUnused = (file: LocalFile): void => {
    if (!Object.values(outbox.store.getState().localFiles).some(({ uri }) => uri === file.uri)) deleteLocalFile(file);
  };
  return (files) => {
    for (const file of files)
      stagedFiles
        .stageFile(timelineKey, file, prepareFile)
        .finally(() => deleteIfUnused(file))
        .catch(showErrorToast);
  };
}
