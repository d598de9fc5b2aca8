// ─── usePdfDocument ──────────────────────────────────────────────────────────
// Holds an attached PDF open while its reader is mounted, and renders its pages one at a time.

import { limitAsync, noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { DomainError } from '@domain/common/errors';
import type { MessageAttachment } from '@domain/media/attachment';
import type { PdfDocument, PdfPageImage } from '@/types/pdfDocument';
import { usePlaybackSource } from './usePlaybackSource';

/** Both platforms hold the whole file in memory. */
const MAX_PDF_SIZE_BYTES = 100e6;

export interface OpenPdf extends Pick<PdfDocument, 'pageCount'> {
  /** Rejects without rendering if `signal` aborts while the page is queued. */
  renderPage: (pageIndex: number, pixelLength: number, signal: AbortSignal) => Promise<PdfPageImage>;
}

async function loadPdf(
  attachment: MessageAttachment,
  fetchUrl: () => Promise<string>,
  signal: AbortSignal,
): Promise<OpenPdf> {
  if (attachment.sizeBytes > MAX_PDF_SIZE_BYTES) throw new DomainError('file-too-large-to-view');
  const [{ openPdf }, url] = await Promise.all([import('@/services/media/openPdf'), fetchUrl()]);
  const { pageCount, renderPage, closeDocument } = await openPdf(attachment, url, signal);
  let pendingRender: Promise<unknown> = Promise.resolve();
  const closeAfterRender = (): void => void pendingRender.then(closeDocument, closeDocument).catch(noop);
  if (signal.aborted) closeAfterRender();
  else signal.addEventListener('abort', closeAfterRender);
  return {
    pageCount,
    renderPage: limitAsync((pageIndex: number, pixelLength: number, pageSignal: AbortSignal) => {
      if (signal.aborted || pageSignal.aborted) return Promise.reject(new Error(`pageIndex ${pageIndex} was aborted`));
      const render = renderPage(pageIndex, pixelLength);
      pendingRender = render;
      return render;
    }, 1),
  };
}

/** The component must be remounted when `attachment` changes. */
export function usePdfDocument(attachment: MessageAttachment): {
  pdf?: OpenPdf;
  error?: unknown;
  retryLoad: () => void;
} {
  const { fetchUrl } = usePlaybackSource(attachment.id);
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<{ pdf?: OpenPdf; error?: unknown }>({});
  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    loadPdf(attachment, fetchUrl, signal).then(
      (pdf) => signal.aborted || setState({ pdf }),
      (error: unknown) => signal.aborted || setState({ error }),
    );
    return () => abortController.abort();
  }, [attachment, attemptCount, fetchUrl]);
  const retryLoad = (): void => {
    setState({});
    setAttemptCount(attemptCount + 1);
  };
  return { ...state, retryLoad };
}
