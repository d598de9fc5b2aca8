// ─── MediaGrid ───────────────────────────────────────────────────────────────
// A message's photos and videos. Sizes come from the metadata, so nothing moves when a thumbnail loads.

import { clamp } from 'es-toolkit';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MessageAttachment } from '@domain/media/attachment';
import { formatDuration } from '@domain/media/formatMedia';
import { AttachmentOwnerContext, showMediaViewer } from '@/context/mediaViewerStore';
import { useTranslation } from '@/context/TranslationContext';
import { usePlaybackSource } from '@/hooks/media/usePlaybackSource';
import { mediaColors, radii, spacing } from '@/theme/tokens';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { AttachmentThumbnail } from './AttachmentThumbnail';

const MAX_WIDTH = 480;
const MIN_WIDTH = 120;
const MAX_TILE_HEIGHT = 360;
const GRID_TILE_RATIO = 4 / 3;

interface MediaTileProps {
  attachment: MessageAttachment;
  aspectRatio: number;
  onPress: () => void;
}

/** Panoramas and long screenshots are cropped. A narrower bubble scales the tile down. */
function getSingleTileSize({ width, height }: MessageAttachment): { width: number; aspectRatio: number } {
  const aspectRatio = width && height ? clamp(width / height, 0.5, 2.5) : 1;
  const tileWidth = Math.min(width ?? MAX_WIDTH, MAX_TILE_HEIGHT * aspectRatio);
  return { width: Math.round(clamp(tileWidth, MIN_WIDTH, MAX_WIDTH)), aspectRatio };
}

function MediaTile({ attachment, aspectRatio, onPress }: MediaTileProps): ReactElement {
  const { t } = useTranslation();
  const { id, kind, name, durationSec } = attachment;
  // Requests the URL that the viewer will need.
  usePlaybackSource(id);
  return (
    <Touchable
      aria-label={t(kind === 'video' ? 'attachments.play' : 'attachments.open', { name })}
      onPress={onPress}
      style={[styles.tile, { aspectRatio }]}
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
  const isSingle = attachments.length === 1;
  const { width, aspectRatio } = isSingle
    ? getSingleTileSize(firstAttachment)
    : { width: MAX_WIDTH, aspectRatio: GRID_TILE_RATIO };
  // The last tile of an odd number fills its row.
  const wideTileIndex = !isSingle && attachments.length % 2 === 1 ? attachments.length - 1 : -1;
  return (
    <View style={[styles.grid, { width }]}>
      {attachments.map((attachment, index) => (
        <MediaTile
          key={attachment.id}
          attachment={attachment}
          aspectRatio={index === wideTileIndex ? 2 * aspectRatio : aspectRatio}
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
