// ─── saveAttachment.web ──────────────────────────────────────────────────────
// Passes a file to the browser's download manager, which streams it to disk.

import { once } from 'es-toolkit';
import type { MessageAttachment } from '@domain/media/attachment';
import type { SaveDestination } from './saveAttachment';

/** A cross-origin download is a navigation. In a hidden frame, an error response cannot replace the app. */
const getDownloadFrame = once(() =>
  document.body.appendChild(Object.assign(document.createElement('iframe'), { name: 'downloads', hidden: true })),
);

export function saveAttachment({ name }: MessageAttachment, url: string): Promise<SaveDestination> {
  Object.assign(document.createElement('a'), { href: url, download: name, target: getDownloadFrame().name }).click();
  return Promise.resolve('system');
}
