// ─── MediaGrid ───────────────────────────────────────────────────────────────
// A message's photos and videos. Sizes come from the metadata, so nothing moves when a thumbnail loads.

import { clamp } from 'es-toolkit';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MessageAttachment } from '@domain/media/attachment';
import { formatDuration } from '@domain/media/formatMedia';
import { AttachmentOwnerContext, showMediaViewer } from '@/context/mediaViewerStore';
import { usePlaybackSource } from '@/hooks/media/usePlaybackSource';
import { ATTACHMENT_WIDTH, mediaColors, radii, spacing } from '@/theme/tokens';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { AttachmentThumbnail } from './AttachmentThumbnail';

const MAX_TILE_HEIGHT = 280;
const GRID_SIZE = { width: ATTACHMENT_WIDTH, height: 120 };

interface MediaTileProps {
  attachment: MessageAttachment;
  height: number;
  onPress: () => void;
}

/** Panoramas and long screenshots are cropped. */
function getSingleTileSize({ width, height }: MessageAttachment): { width: number; height: number } {
  const aspectRatio = width && height ? clamp(width / height, 0.5, 2.5) : 1;
  const tileHeight = Math.min(MAX_TILE_HEIGHT, ATTACHMENT_WIDTH / aspectRatio);
  return { width: Math.round(tileHeight * aspectRatio), height: Math.round(tileHeight) };
}

function MediaTile({ attachment, height, onPress }: MediaTileProps): ReactElement {
  const { t } = useTranslation();
  const { id, kind, name, durationSec } = attachment;
  // Requests the URL that the viewer will need.
  usePlaybackSource(id);
  return (
    <Touchable
      aria-label={t(kind === 'video' ? 'attachments.play' : 'attachments.open', { name })}
      onPress={onPress}
      style={[styles.tile, { height }]}
    >
      {kind === 'image' && <Icon name="image-outline" size={28} tone="onAccent" />}
      <AttachmentThumbnail attachment={attachment} />
      {kind === 'video' && (
        <View style={styles.playBadge}>
          <Icon name="play" tone="onAccent" />
        </View>
      )}
      {durationSec !== null && (
        <View style={styles.durationBadge}>
          <ThemedText variant="captionStrong" tone="onAccent">
            {formatDuration(durationSec)}
          </ThemedText>
        </View>
      )}
    </Touchable>
  );
}

export function MediaGrid({ attachments }: { attachments: MessageAttachment[] }): ReactElement | null {
  const owner = use(AttachmentOwnerContext);
  const [firstAttachment] = attachments;
  if (!firstAttachment) return null;
  const { width, height } = attachments.length === 1 ? getSingleTileSize(firstAttachment) : GRID_SIZE;
  return (
    <View style={[styles.grid, { width }]}>
      {attachments.map((attachment, index) => (
        <MediaTile
          key={attachment.id}
          attachment={attachment}
          height={height}
          onPress={() => showMediaViewer(attachments, index, owner)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny, maxWidth: '100%', marginVertical: 2 },
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: mediaColors.placeholder,
  },
  playBadge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    // Centres the triangle optically.
    paddingStart: 3,
    borderRadius: radii.full,
    backgroundColor: mediaColors.scrim,
  },
  durationBadge: {
    position: 'absolute',
    end: 6,
    bottom: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: mediaColors.scrim,
  },
});
