// ─── useStagedFiles ──────────────────────────────────────────────────────────
// The files that are staged in one timeline's composer.

import { unionBy } from 'es-toolkit';
import { useStore } from 'zustand';
import type { AttachmentKind } from '@domain/media/attachment';
import type { TimelineKey } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';
import { getFileKey } from '@/services/outbox/outboxEntry';

export interface StagedFile {
  id: string;
  name: string;
  sizeBytes: number;
  /** Undefined while the file is being prepared. */
  kind?: AttachmentKind;
  thumbnailUri?: string;
}

export function useStagedFiles(timelineKey: TimelineKey): StagedFile[] {
  const { outbox, stagedFiles } = useSession();
  const preparingFiles = useStore(stagedFiles.store, () => stagedFiles.listPreparingFiles(timelineKey));
  const draft = useStore(outbox.store, () => stagedFiles.findDraft(timelineKey));
  const localFiles = useStore(outbox.store, (state) => state.localFiles);
  return unionBy<StagedFile, string>(
    (draft?.content.attachments ?? []).map((attachment) => ({
      ...attachment,
      thumbnailUri: localFiles[getFileKey('thumbnail', attachment.id)]?.uri,
    })),
    preparingFiles.map(({ id, file }) => ({ ...file, id })),
    ({ id }) => id,
  );
}
