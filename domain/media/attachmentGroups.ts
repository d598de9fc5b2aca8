// ─── attachmentGroups ────────────────────────────────────────────────────────
// The kinds of attachment that are rendered the same way, and listed under one filter.

import type { AttachmentKind, MediaMetadata } from './attachment';

export type AttachmentGroup = 'visual' | 'documents' | 'audio';

export const KINDS_BY_GROUP: Record<AttachmentGroup, AttachmentKind[]> = {
  visual: ['image', 'video'],
  documents: ['pdf', 'file'],
  audio: ['audio', 'voice'],
};

export function isVisual({ kind }: MediaMetadata): boolean {
  return KINDS_BY_GROUP.visual.includes(kind);
}

export function isAudible({ kind }: MediaMetadata): boolean {
  return KINDS_BY_GROUP.audio.includes(kind);
}
