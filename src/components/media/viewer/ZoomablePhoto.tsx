// ─── ZoomablePhoto ───────────────────────────────────────────────────────────
// A photo at full resolution, zoomed by pinch, double tap or buttons. Its thumbnail shows until it has loaded.

import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MessageAttachment } from '@domain/media/attachment';
import { useRenewableUrl } from '@/hooks/media/useRenewableUrl';
import { getFileKey } from '@/services/outbox/outboxEntry';
import { GESTURE_AREA_STYLE, spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { NoticeBanner } from '../../ui/NoticeBanner';
import { AttachmentThumbnail } from '../AttachmentThumbnail';

const MAX_ZOOM = 6;

export function ZoomablePhoto({ attachment }: { attachment: MessageAttachment }): ReactElement {
  const { t } = useTranslation();
  const { url, error, reportFailure, retryLoad } = useRenewableUrl(attachment.id);
  const [isLoaded, setIsLoaded] = useState(false);
  const zoomRef = useRef<ReactNativeZoomableView>(null);
  const changeZoom = (step: number, limit: number): void => {
    // `zoomBy` refuses a step beyond the limit instead of clamping it.
    if (!zoomRef.current?.zoomBy(step)) zoomRef.current?.zoomTo(limit);
  };

  return (
    <View style={[styles.container, GESTURE_AREA_STYLE]}>
      {error !== undefined && (
        <NoticeBanner icon="alert-circle-outline" text={formatError(error)} style={styles.notice}>
          <Button isCompact variant="text" label={t('common.retry')} onPress={retryLoad} />
        </NoticeBanner>
      )}
      <ReactNativeZoomableView
        ref={zoomRef}
        minZoom={1}
        maxZoom={MAX_ZOOM}
        zoomStep={1.5}
        visualTouchFeedbackEnabled={false}
      >
        <View style={[StyleSheet.absoluteFill, styles.images]}>
          {!isLoaded && <AttachmentThumbnail attachment={attachment} contentFit="contain" />}
          {url !== undefined && (
            <Image
              source={{ uri: url, cacheKey: getFileKey('original', attachment.id) }}
              accessibilityLabel={attachment.name}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={() => setIsLoaded(true)}
              onError={reportFailure}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </ReactNativeZoomableView>
      <View style={styles.buttons}>
        <IconButton
          variant="opaque"
          icon="add"
          label={t('attachments.zoomIn')}
          isRepeatable
          onPress={() => changeZoom(1, MAX_ZOOM)}
        />
        <IconButton
          variant="opaque"
          icon="remove"
          label={t('attachments.zoomOut')}
          isRepeatable
          onPress={() => changeZoom(-1, 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.small },
  notice: { marginHorizontal: spacing.screenEdge },
  // A browser would otherwise start dragging the image instead of panning it.
  images: { pointerEvents: 'none' },
  buttons: { position: 'absolute', end: spacing.screenEdge, bottom: spacing.small },
});
