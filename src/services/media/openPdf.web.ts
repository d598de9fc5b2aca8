// ─── openPdf.web ─────────────────────────────────────────────────────────────
// Opens a PDF with pdf.js. The file is downloaded whole, so it stays readable after its signed URL expires.

import { getDocument, TextLayer } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { DomainError } from '@domain/common/errors';
import type { PdfOpener } from '@/types/pdfDocument';
import { fetchFileStart } from './fetchFile';
import { drawPage, PDF_DOCUMENT_OPTIONS, startPdfWorker } from './previews/pdfRenderer.web';

// The web export moves a module that two lazy chunks share into the start bundle, so pdf.js loads only through this one.
export { renderFirstPage, startPdfWorker } from './previews/pdfRenderer.web';

/** Positions the spans that TextLayer creates, from the custom properties that it sets on them. */
const TEXT_SPAN_STYLE = `position: absolute; white-space: pre; color: transparent; cursor: text; line-height: 1;
  transform-origin: 0 0; font-size: calc(var(--total-scale-factor) * var(--min-font-size) * var(--font-height, 0));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size)));`;

export const openPdf: PdfOpener = async ({ sizeBytes }, url, signal) => {
  const [data, worker] = await Promise.all([fetchFileStart(url, sizeBytes, signal), startPdfWorker(signal)]);
  const pdf = await getDocument({ worker, data, ...PDF_DOCUMENT_OPTIONS }).promise.catch((error: Error) => {
    const code = error.name === 'PasswordException' ? 'pdf-password-required' : 'media-unreadable';
    throw new DomainError(code, String(error));
  });
  const imageUrls: string[] = [];
  // The signal terminates the worker, after which no call to `pdf` settles.
  signal.addEventListener('abort', () => imageUrls.forEach((imageUrl) => URL.revokeObjectURL(imageUrl)));
  return {
    pageCount: pdf.numPages,
    renderPage: async (pageIndex, pixelLength) => {
      const page = await pdf.getPage(pageIndex + 1);
      const canvas = await drawPage(page, pixelLength);
      page.cleanup();
      const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.92));
      if (!blob) throw new Error(`The canvas of pageIndex ${pageIndex} could not be encoded`);
      const uri = URL.createObjectURL(blob);
      imageUrls.push(uri);
      const renderText = async (container: HTMLElement, width: number): Promise<void> => {
        const scale = width / page.getViewport({ scale: 1 }).width;
        const viewport = page.getViewport({ scale });
        const layer = document.createElement('div');
        const textLayer = new TextLayer({ container: layer, viewport, textContentSource: page.streamTextContent() });
        await textLayer.render();
        for (const span of textLayer.textDivs) span.style.cssText += TEXT_SPAN_STYLE;
        // The spans are laid out for the unrotated page.
        const dimensions = viewport.rotation % 180 === 0 ? [width, viewport.height] : [viewport.height, width];
        layer.style.cssText += `--total-scale-factor: ${scale}; position: absolute; left: 50%; top: 50%; font-size: 0;
          width: ${dimensions[0]}px; height: ${dimensions[1]}px; transform: translate(-50%, -50%) rotate(${viewport.rotation}deg);`;
        container.replaceChildren(layer);
      };
      return { uri, aspectRatio: canvas.width / canvas.height, renderText };
    },
    closeDocument: () => pdf.destroy(),
  };
};
