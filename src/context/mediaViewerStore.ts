// ─── mediaViewerStore ────────────────────────────────────────────────────────
// Opens the full-screen viewer from anywhere. MediaHost renders it.

import { createStore } from 'zustand/vanilla';
import type { MessageAttachment } from '@domain/media/attachment';

export const mediaViewerStore = createStore<{ attachments: MessageAttachment[]; index: number }>(() => ({
  attachments: [],
  index: 0,
}));

export function showMediaViewer(attachments: MessageAttachment[], index: number): void {
  mediaViewerStore.setState({ attachments, index });
}

export function hideMediaViewer(): void {
  showMediaViewer([], 0);
}
