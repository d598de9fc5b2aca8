// ─── attachmentIcons ─────────────────────────────────────────────────────────
// The icon that represents a file without a thumbnail.

import type { AttachmentKind } from '@domain/media/attachment';
import type { IconName } from '@/types/icons';

export const ICONS_BY_KIND: Record<AttachmentKind, IconName> = {
  image: 'image-outline',
  video: 'videocam-outline',
  audio: 'musical-notes-outline',
  voice: 'mic-outline',
  pdf: 'document-outline',
  file: 'document-outline',
};
