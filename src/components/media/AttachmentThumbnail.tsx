// ─── AttachmentThumbnail ─────────────────────────────────────────────────────
// An attachment's thumbnail, filling its parent. The control around it carries the accessible name.

import { Image } from 'expo-image';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MessageAttachment } from '@domain/media/attachment';
import { useMediaSource } from '@/hooks/media/useMediaSource';

interface AttachmentThumbnailProps {
  attachment: MessageAttachment;
  contentFit?: 'cover' | 'contain';
}

export function AttachmentThumbnail({
  attachment,
  contentFit = 'cover',
}: AttachmentThumbnailProps): ReactElement | null {
  const { id, kind, hasThumbnail } = attachment;
  const { source, reload } = useMediaSource('thumbnail', hasThumbnail ? id : null);
  const failedIdRef = useRef<string>(null);
  const renewUrlOnce = (): void => {
    if (failedIdRef.current !== id) reload();
    failedIdRef.current = id;
  };
  if (!source) return null;
  return (
    <Image
      testID="attachment-thumbnail"
      source={source}
      recyclingKey={id}
      accessibilityLabel=""
      contentFit={contentFit}
      contentPosition={kind === 'pdf' ? 'top' : 'center'}
      draggable={false}
      onLoad={() => (failedIdRef.current = null)}
      onError={renewUrlOnce}
      style={StyleSheet.absoluteFill}
    />
  );
}
