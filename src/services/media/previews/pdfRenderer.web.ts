// ─── pdfRenderer.web ─────────────────────────────────────────────────────────
// Draws the first page of a PDF with pdf.js, which reads only the byte ranges that the page needs.

import { getDocument, PDFDataRangeTransport, PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { PDF_THUMBNAIL_MAX_LENGTH } from './filePreview';

class BlobRangeTransport extends PDFDataRangeTransport {
  constructor(private readonly blob: Blob) {
    super(blob.size, null);
  }

  override requestDataRange(begin: number, end: number): void {
    void this.blob
      .slice(begin, end)
      .arrayBuffer()
      .then((buffer) => this.onDataRange(begin, new Uint8Array(buffer)));
  }
}

async function startWorker(signal: AbortSignal): Promise<PDFWorker> {
  try {
    const port = new Worker(new URL('./pdfWorker.web', window.location.href));
    signal.addEventListener('abort', () => port.terminate());
    return PDFWorker.create({ port, verbosity: VerbosityLevel.ERRORS });
  } catch {
    // Metro emits no worker bundle while bundle splitting is off. pdf.js then runs this module on the main thread.
    await import('pdfjs-dist/legacy/build/pdf.worker.mjs');
    return PDFWorker.create({ verbosity: VerbosityLevel.ERRORS });
  }
}

export async function renderFirstPage(
  blob: Blob,
  signal: AbortSignal,
): Promise<{ canvas: HTMLCanvasElement; pageCount: number }> {
  signal.throwIfAborted();
  const loadingTask = getDocument({
    worker: await startWorker(signal),
    range: new BlobRangeTransport(blob),
    disableAutoFetch: true,
    disableStream: true,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loadingTask.promise;
    const page = await pdf.getPage(1);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: PDF_THUMBNAIL_MAX_LENGTH / Math.max(width, height) });
    const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
    // The `display` intent waits for animation frames, which a background tab does not get.
    await page.render({ canvas, viewport, intent: 'print' }).promise;
    return { canvas, pageCount: pdf.numPages };
  } finally {
    await loadingTask.destroy();
  }
}
