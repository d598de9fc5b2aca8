// ─── pdfDocument ─────────────────────────────────────────────────────────────
// An open PDF, with the same interface on every platform.

import type { MessageAttachment } from '@domain/media/attachment';

export interface PdfPageImage {
  uri: string;
  /** Width divided by height. */
  aspectRatio: number;
  /** Only in a browser: fills `container`, which covers the image, with the page's text for selecting and finding. */
  renderText?: (container: HTMLElement, width: number) => Promise<void>;
}

export interface PdfDocument {
  pageCount: number;
  /** `pixelLength` is that of the image's longer side. Calls must not overlap. */
  renderPage: (pageIndex: number, pixelLength: number) => Promise<PdfPageImage>;
  /** Deletes the download and the images. */
  closeDocument: () => Promise<void>;
}

export type PdfOpener = (attachment: MessageAttachment, url: string, signal: AbortSignal) => Promise<PdfDocument>;
