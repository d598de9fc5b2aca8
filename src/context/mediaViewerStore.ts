// ─── mediaViewerStore ────────────────────────────────────────────────────────
// Opens the full-screen viewer from anywhere. MediaHost renders it.

import { createContext } from 'react';
import { createStore } from 'zustand/vanilla';
import type { MessageAttachment } from '@domain/media/attachment';
import type { AttachmentOwner } from '@/services/media/playbackSource';

interface MediaViewerState {
  attachments: MessageAttachment[];
  index: number;
  owner: AttachmentOwner | null;
}

/** The message of the attachments below it. */
export const AttachmentOwnerContext = createContext<AttachmentOwner | null>(null);

export const mediaViewerStore = createStore<MediaViewerState>(() => ({ attachments: [], index: 0, owner: null }));

export function showMediaViewer(attachments: MessageAttachment[], index: number, owner: AttachmentOwner | null): void {
  mediaViewerStore.setState({ attachments, index, owner });
}

/** Wraps around at both ends. */
export function stepMediaViewer(offset: number): void {
  mediaViewerStore.setState(({ attachments: { length }, index }) => ({ index: (index + offset + length) % length }));
}

export function hideMediaViewer(): void {
  showMediaViewer([], 0, null);
}
