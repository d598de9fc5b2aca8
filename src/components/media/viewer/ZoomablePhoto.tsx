// ─── ZoomablePhoto ───────────────────────────────────────────────────────────
// A photo, zoomed by pinch, double tap or buttons, and swiped to its neighbour. Its thumbnail shows until it has loaded.

import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View, type PanResponderGestureState } from 'react-native';
import type { MessageAttachment } from '@domain/media/attachment';
import { useTranslation } from '@/context/TranslationContext';
import { useRenewableUrl } from '@/hooks/media/useRenewableUrl';
import { getFileKey } from '@/services/outbox/outboxEntry';
import { GESTURE_AREA_STYLE, mediaColors, spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { Button } from '../../ui/Button';
import { NoticeBanner } from '../../ui/NoticeBanner';
import { AttachmentThumbnail } from '../AttachmentThumbnail';
import { fitInside, limitDecodedSize, type Size } from './viewerGeometry';
import { ZoomButtons } from './ZoomButtons';

const MAX_ZOOM = 6;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  attachment: MessageAttachment;
  /** 1 requests the next photo, and -1 for the previous one. */
  onSwipe: (offset: number) => void;
}

export function ZoomablePhoto({ attachment, onSwipe }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const { url, error, reportFailure, retryLoad } = useRenewableUrl(attachment.id);
  const [isLoaded, setIsLoaded] = useState(false);
  const [bounds, setBounds] = useState<Size>({ width: 1, height: 1 });
  const zoomRef = useRef<ReactNativeZoomableView>(null);
  const changeZoom = (step: number): void => {
    // `zoomBy` rejects a step beyond the limit instead of clamping it.
    if (!zoomRef.current?.zoomBy(step)) zoomRef.current?.zoomTo(step > 0 ? MAX_ZOOM : 1);
  };
  const handleDragEnd = ({ dx, dy }: PanResponderGestureState, zoomLevel: number): boolean => {
    if (zoomLevel === 1 && Math.abs(dx) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(dy))) onSwipe(-Math.sign(dx));
    return false;
  };

  const originalSize = { width: attachment.width ?? bounds.width, height: attachment.height ?? bounds.height };
  const shownSize = fitInside(originalSize.width / originalSize.height, bounds);
  // expo-image decodes at its view's size, so the view has the size that zooming needs and is scaled down.
  const scale = Math.min(1, (shownSize.width * PixelRatio.get()) / limitDecodedSize(originalSize).width);
  const imageStyle = { width: shownSize.width / scale, height: shownSize.height / scale, transform: [{ scale }] };
  return (
    <View style={styles.container}>
      {error !== undefined && (
        <NoticeBanner icon="alert-circle-outline" text={formatError(error)} style={styles.notice}>
          <Button isCompact variant="text" label={t('common.retry')} onPress={retryLoad} />
        </NoticeBanner>
      )}
      <View
        testID="photo-area"
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setBounds(layout)}
        style={[styles.container, GESTURE_AREA_STYLE]}
      >
        <ReactNativeZoomableView
          ref={zoomRef}
          minZoom={1}
          maxZoom={MAX_ZOOM}
          zoomStep={1.5}
          visualTouchFeedbackEnabled={false}
          onShiftingEnd={(_event, gesture, { zoomLevel }) => handleDragEnd(gesture, zoomLevel)}
        >
          <View style={[styles.frame, shownSize, isLoaded && attachment.mime !== 'image/jpeg' && styles.matte]}>
            {!isLoaded && <AttachmentThumbnail attachment={attachment} contentFit="contain" />}
            {url !== undefined && bounds.width > 1 && (
              <Image
                source={{ uri: url, cacheKey: getFileKey('original', attachment.id) }}
                accessibilityLabel={attachment.name}
                contentFit="contain"
                onLoad={() => setIsLoaded(true)}
                onError={reportFailure}
                style={imageStyle}
              />
            )}
          </View>
        </ReactNativeZoomableView>
      </View>
      <ZoomButtons onZoom={changeZoom} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.small },
  notice: { marginHorizontal: spacing.screenEdge },
  // Without `pointerEvents`, a browser starts dragging the image instead of panning it.
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  matte: { backgroundColor: mediaColors.matte },
});
