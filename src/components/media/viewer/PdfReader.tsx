// ─── PdfReader ───────────────────────────────────────────────────────────────
// All pages of a PDF in one list, zoomed by pinch or buttons. Only the pages near the screen are rendered.

import { clamp, noop, range } from 'es-toolkit';
import { Image } from 'expo-image';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, PixelRatio, ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { DomainError } from '@domain/common/errors';
import type { MessageAttachment } from '@domain/media/attachment';
import { useTranslation } from '@/context/TranslationContext';
import { usePdfDocument, type OpenPdf } from '@/hooks/media/usePdfDocument';
import { mediaColors, radii, spacing } from '@/theme/tokens';
import type { PdfPageImage } from '@/types/pdfDocument';
import { ErrorState, Spinner } from '../../ui/StateViews';
import { ThemedText } from '../../ui/ThemedText';
import { fitInside, type Size } from './viewerGeometry';
import { ZoomButtons } from './ZoomButtons';

const MAX_UNZOOMED_PAGE_WIDTH = 860;
const PAGE_GAP = spacing.small;
const MAX_ZOOM = 4;
const ZOOM_FACTOR = 1.5;
const A4_ASPECT_RATIO = Math.SQRT1_2;

interface PageListProps {
  pdf: OpenPdf;
  /** Of the first page. */
  aspectRatio: number;
  bounds: Size;
}

/** Keeps a square page within Safari's largest canvas. */
const MAX_PIXEL_LENGTH = 3000;

interface PdfPageProps {
  pdf: OpenPdf;
  pageIndex: number;
  /** A page of another shape than the first is centred in it. */
  slotSize: Size;
}

/** One page of the PDF reader. It keeps its image while a sharper one is rendered. */
function PdfPage({ pdf, pageIndex, slotSize }: PdfPageProps): ReactElement {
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

function PageList({ pdf, aspectRatio, bounds }: PageListProps): ReactElement {
  const { t } = useTranslation();
  const [zoom, setZoom] = useState(1);
  const [pinchScale, setPinchScale] = useState(1);
  const [currentIndex, setCurrentIndex] = useState(0);
  const listRef = useRef<FlatList<number>>(null);
  const horizontalScrollRef = useRef<ScrollView>(null);
  /** The scroll offset in pages, which a zoom or a rotation keeps. */
  const pageOffsetRef = useRef(0);
  const pageIndexes = useMemo(() => range(pdf.pageCount), [pdf.pageCount]);
  const width = Math.round(Math.min(bounds.width - 2 * PAGE_GAP, MAX_UNZOOMED_PAGE_WIDTH) * zoom);
  const slotSize = { width, height: Math.round(width / aspectRatio) };
  const rowHeight = slotSize.height + PAGE_GAP;
  const listWidth = Math.max(bounds.width, width + 2 * PAGE_GAP);

  useEffect(() => {
    const offset = pageOffsetRef.current * rowHeight;
    // A phone lays out the resized content after the commit.
    const frameId = requestAnimationFrame(() => {
      listRef.current?.scrollToOffset({ offset, animated: false });
      horizontalScrollRef.current?.scrollTo({ x: (listWidth - bounds.width) / 2, animated: false });
    });
    return () => cancelAnimationFrame(frameId);
  }, [bounds.width, listWidth, rowHeight]);

  const multiplyZoom = (factor: number): void => setZoom(clamp(zoom * factor, 1, MAX_ZOOM));
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate(({ scale }) => setPinchScale(clamp(scale, 1 / zoom, MAX_ZOOM / zoom)))
    .onEnd(({ scale }) => multiplyZoom(scale))
    .onFinalize(() => setPinchScale(1));
  const handleScroll = ({ contentOffset: { y } }: NativeScrollEvent): void => {
    pageOffsetRef.current = y / rowHeight;
    // The offset that selects the current page moves down the viewport with the scroll progress, so that the first and
    // last page both reach it.
    const progress = y / Math.max(1, pdf.pageCount * rowHeight - bounds.height);
    setCurrentIndex(clamp(Math.floor(progress * pdf.pageCount), 0, pdf.pageCount - 1));
  };
  return (
    <>
      <GestureDetector gesture={pinchGesture} touchAction="manipulation" userSelect="text" enableContextMenu>
        <View collapsable={false} style={[styles.container, { transform: [{ scale: pinchScale }] }]}>
          <ScrollView ref={horizontalScrollRef} horizontal bounces={false}>
            <FlatList
              ref={listRef}
              testID="document-scroller"
              tabIndex={0}
              data={pageIndexes}
              extraData={width}
              initialNumToRender={2}
              windowSize={5}
              getItemLayout={(_data, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
              onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
              scrollEventThrottle={50}
              renderItem={({ item }) => (
                <View style={{ height: rowHeight }}>
                  <PdfPage pdf={pdf} pageIndex={item} slotSize={slotSize} />
                </View>
              )}
              style={{ width: listWidth, height: bounds.height }}
            />
          </ScrollView>
        </View>
      </GestureDetector>
      <View style={styles.pageNumber}>
        <ThemedText variant="secondaryStrong">
          {t('attachments.page', { position: currentIndex + 1, total: pdf.pageCount })}
        </ThemedText>
      </View>
      <ZoomButtons onZoom={(direction) => multiplyZoom(ZOOM_FACTOR ** direction)} />
    </>
  );
}

export function PdfReader({ attachment }: { attachment: MessageAttachment }): ReactElement {
  const { pdf, error, retryLoad } = usePdfDocument(attachment);
  const [bounds, setBounds] = useState<Size>();
  const { width, height } = attachment;
  return (
    // On Android, a modal is outside the app's gesture root.
    <GestureHandlerRootView style={styles.container}>
      <View testID="pdf-area" onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)} style={styles.container}>
        {pdf && bounds ? (
          <PageList pdf={pdf} aspectRatio={width && height ? width / height : A4_ASPECT_RATIO} bounds={bounds} />
        ) : error === undefined ? (
          <Spinner />
        ) : (
          <ErrorState error={error} onRetry={retryLoad} />
        )}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  slot: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  paper: { overflow: 'hidden', borderRadius: 2, backgroundColor: mediaColors.paper },
  container: { flex: 1, overflow: 'hidden' },
  pageNumber: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: spacing.medium,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: radii.full,
    backgroundColor: mediaColors.backdrop,
    pointerEvents: 'none',
  },
});
