// ─── openPdf ─────────────────────────────────────────────────────────────────
// Opens a PDF with the phone's own renderer: PDFKit or Android's PdfRenderer.

import { PdfPageImage } from '@dariyd/react-native-pdf-page-image';
import { randomUUID } from 'expo-crypto';
import { DomainError } from '@domain/common/errors';
import type { PdfOpener } from '@/types/pdfDocument';
import { isRemoteUrl } from './playbackSource';
import { downloadToCache } from './saveAttachment';

/** The library's maximum, so that `maxDimension` decides the size. */
const MAX_SCALE = 10;

export const openPdf: PdfOpener = async (attachment, url) => {
  // On Android the library does not decode percent escapes. A closing reader must not delete the next one's file.
  const download = isRemoteUrl(url) ? await downloadToCache({ ...attachment, name: `${randomUUID()}.pdf` }, url) : null;
  const uri = download?.uri ?? url;
  const closeDocument = async (): Promise<void> => {
    await PdfPageImage.close(uri);
    if (download?.exists) download.delete();
  };
  const { pageCount } = await PdfPageImage.open(uri).catch(async (error: unknown) => {
    await closeDocument();
    throw new DomainError(
      /password/i.test(String(error)) ? 'pdf-password-required' : 'media-unreadable',
      String(error),
    );
  });
  return {
    pageCount,
    renderPage: async (pageIndex, pixelLength) => {
      const page = await PdfPageImage.generate(uri, pageIndex, MAX_SCALE, { maxDimension: pixelLength, quality: 90 });
      return { uri: page.uri, aspectRatio: page.width / page.height };
    },
    closeDocument,
  };
};
