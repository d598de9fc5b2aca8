// ─── LinkPreviewImage ────────────────────────────────────────────────────────
// The image of a link's card or of an app's message. It has its full height while loading, so rows do not move when it arrives.

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LINK_IMAGE_ASPECT_RATIO } from '@domain/messages/linkPreview';
import type { Message } from '@domain/messages/message';
import { useLinkImage } from '@/hooks/messages/useLinkCard';

interface LinkPreviewImageProps {
  message: Message;
  imageId: string;
  altText?: string;
  contentFit?: 'cover' | 'contain';
}

export function LinkPreviewImage({
  message,
  imageId,
  altText = '',
  contentFit,
}: LinkPreviewImageProps): ReactElement | null {
  const { data: dataUrl, isPending } = useLinkImage(message, imageId);
  if (dataUrl)
    return (
      <Image
        accessibilityLabel={altText}
        contentFit={contentFit}
        source={{ uri: dataUrl }}
        cachePolicy="memory"
        style={styles.image}
      />
    );
  return isPending ? <View style={styles.image} /> : null;
}

const styles = StyleSheet.create({
  image: { aspectRatio: LINK_IMAGE_ASPECT_RATIO },
});
