// ─── LinkPreviewImage ────────────────────────────────────────────────────────
// The image of a link's card or of an app's message. It has its full height while loading, so rows do not move when it arrives.

import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LINK_IMAGE_ASPECT_RATIO } from '@domain/messages/linkPreview';
import { getMessageLocation, type Message } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { fetchLinkImage } from '@/services/media/fetchLinkImage';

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
  const { firebase } = useSession();
  const workspaceId = useWorkspace().id;
  const { data: dataUrl, isPending } = useQuery({
    queryKey: [workspaceId, 'linkImage', message.id, imageId],
    queryFn: () => fetchLinkImage(firebase, getMessageLocation(workspaceId, message), imageId),
    staleTime: Infinity,
  });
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
