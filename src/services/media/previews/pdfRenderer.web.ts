// ─── pdfRenderer.web ─────────────────────────────────────────────────────────
// Draws PDF pages with pdf.js. For a thumbnail it reads only the byte ranges that the first page needs.

import { attempt } from 'es-toolkit';
import { Asset } from 'expo-asset';
import {
  getDocument,
  PDFDataRangeTransport,
  PDFWorker,
  VerbosityLevel,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import jbig2AssetId from 'pdfjs-dist/wasm/jbig2.wasm';
import openJpegAssetId from 'pdfjs-dist/wasm/openjpeg.wasm';
import { DomainError } from '@domain/common/errors';
import { PDF_THUMBNAIL_MAX_LENGTH } from './filePreview';

/** The decoders of the image formats that scanners write: JBIG2, CCITT and JPEG 2000. */
const ASSET_IDS_BY_FILE_NAME: Partial<Record<string, number>> = {
  'jbig2.wasm': jbig2AssetId,
  'openjpeg.wasm': openJpegAssetId,
};

/** The bundler hashes an asset's name, so `wasmUrl` cannot name their directory. */
class BundledDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const assetId = ASSET_IDS_BY_FILE_NAME[filename];
    if (assetId === undefined) throw new Error(`filename ${filename} is not bundled`);
    return new Uint8Array(await (await fetch(Asset.fromModule(assetId).uri)).arrayBuffer());
  }
}

export const PDF_DOCUMENT_OPTIONS = { BinaryDataFactory: BundledDataFactory, verbosity: VerbosityLevel.ERRORS };

class BlobRangeTransport extends PDFDataRangeTransport {
  constructor(private readonly blob: Blob) {
    super(blob.size, null);
  }

  override requestDataRange(startOffset: number, end: number): void {
    void this.blob
      .slice(startOffset, end)
      .arrayBuffer()
      .then((buffer) => this.onDataRange(startOffset, new Uint8Array(buffer)));
  }
}

export async function startPdfWorker(signal: AbortSignal): Promise<PDFWorker> {
  signal.throwIfAborted();
  const [, port] = attempt(() => new Worker(new URL('./pdfWorker.web', window.location.href)));
  if (!port) {
    // Metro emits no worker bundle while bundle splitting is off. pdf.js then runs this module on the main thread.
    await import('pdfjs-dist/legacy/build/pdf.worker.mjs');
    return PDFWorker.create({ verbosity: VerbosityLevel.ERRORS });
  }
  signal.addEventListener('abort', () => port.terminate());
  // The worker's first message reports that it is ready. A failed download is a plain Event, and an exception an
  // ErrorEvent.
  await new Promise((resolve, reject) => {
    port.addEventListener('message', resolve, { once: true });
    port.addEventListener('error', (event: Event) =>
      reject(new DomainError(event instanceof ErrorEvent ? 'internal' : 'unreachable', 'The PDF worker did not start')),
    );
  });
  return PDFWorker.create({ port, verbosity: VerbosityLevel.ERRORS });
}

/** `pixelLength` is that of the canvas's longer side. */
export async function drawPage(page: PDFPageProxy, pixelLength: number): Promise<HTMLCanvasElement> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: pixelLength / Math.max(width, height) });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  // The `display` intent waits for animation frames, which a background tab does not get.
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  return canvas;
}

export async function renderFirstPage(
  worker: PDFWorker,
  blob: Blob,
): Promise<{ canvas: HTMLCanvasElement; pageCount: number }> {
  const loadingTask = getDocument({
    worker,
    range: new BlobRangeTransport(blob),
    disableAutoFetch: true,
    disableStream: true,
    ...PDF_DOCUMENT_OPTIONS,
  });
  try {
    const pdf = await loadingTask.promise;
    return { canvas: await drawPage(await pdf.getPage(1), PDF_THUMBNAIL_MAX_LENGTH), pageCount: pdf.numPages };
  } finally {
    await loadingTask.destroy();
  }
}
