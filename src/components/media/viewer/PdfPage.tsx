// ─── PdfPage ─────────────────────────────────────────────────────────────────
// One page of the PDF reader. It keeps its image while a sharper one is rendered.

import { Image } from 'expo-image';
import { noop } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { DomainError } from '@domain/common/errors';
import type { OpenPdf } from '@/hooks/media/usePdfDocument';
import { mediaColors } from '@/theme/tokens';
import type { PdfPageImage } from '@/types/pdfDocument';
import { ErrorState } from '../../ui/StateViews';
import { fitInside, type Size } from './viewerGeometry';

/** Keeps a square page within Safari's largest canvas. */
const MAX_PIXEL_LENGTH = 3000;

interface PdfPageProps {
  pdf: OpenPdf;
  pageIndex: number;
  /** A page of another shape than the first is centred in it. */
  slotSize: Size;
}

export function PdfPage({ pdf, pageIndex, slotSize }: PdfPageProps): ReactElement {
  const { t } = useTranslation();
  const [image, setImage] = useState<PdfPageImage | 'failed'>();
  const textRef = useRef<View & HTMLElement>(null);
  const pixelLength = Math.min(
    MAX_PIXEL_LENGTH,
    PixelRatio.getPixelSizeForLayoutSize(Math.max(slotSize.width, slotSize.height)),
  );
  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    pdf.renderPage(pageIndex, pixelLength, signal).then(
      (renderedImage) => signal.aborted || setImage(renderedImage),
      () => signal.aborted || setImage('failed'),
    );
    return () => abortController.abort();
  }, [pageIndex, pdf, pixelLength]);

  const page = image === 'failed' ? undefined : image;
  const size = page ? fitInside(page.aspectRatio, slotSize) : slotSize;
  // Without its text, the page is still readable.
  useEffect(() => {
    if (textRef.current) page?.renderText?.(textRef.current, size.width).catch(noop);
  }, [page, size.width]);
  return (
    <View testID="pdf-page" style={[styles.slot, slotSize]}>
      {image === 'failed' ? (
        <ErrorState error={new DomainError('media-unreadable')} />
      ) : (
        <View style={[styles.paper, size]}>
          {page && (
            <Image
              accessible
              accessibilityLabel={t('attachments.page', { position: pageIndex + 1, total: pdf.pageCount })}
              source={{ uri: page.uri }}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          )}
          <View ref={textRef} style={StyleSheet.absoluteFill} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  paper: { overflow: 'hidden', borderRadius: 2, backgroundColor: mediaColors.paper },
});
