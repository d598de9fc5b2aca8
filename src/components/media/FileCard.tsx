// ─── FileCard ────────────────────────────────────────────────────────────────
// A file's thumbnail or icon, name, type and size. A press opens a photo or video, and downloads anything else.

import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { MessageAttachment } from '@domain/media/attachment';
import { isVisual } from '@domain/media/attachmentGroups';
import { formatDuration, formatFileSize } from '@domain/media/formatMedia';
import { showMediaViewer } from '@/context/mediaViewerStore';
import { showErrorToast } from '@/context/overlayStore';
import { useSaveAttachment } from '@/hooks/media/useSaveAttachment';
import { mediaColors, MIN_TOUCH_SIZE, radii } from '@/theme/tokens';
import { useBubbleColors } from '../messages/useBubbleColors';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { ICONS_BY_KIND } from './attachmentIcons';
import { AttachmentThumbnail } from './AttachmentThumbnail';

export interface AttachmentViewProps {
  attachment: MessageAttachment;
  /** Whether it stands on the accent fill of the user's own bubble. */
  isOnAccent: boolean;
}

function formatContentSummary(attachment: MessageAttachment): string {
  const { name, kind, pageCount, durationSec } = attachment;
  if (pageCount !== null) return t('attachments.pageCount', { count: pageCount });
  if (kind === 'video' && durationSec !== null) return formatDuration(durationSec);
  return /.\.(\w{1,8})$/.exec(name)?.[1]?.toUpperCase() ?? t('attachments.genericType');
}

export function FileCard({ attachment, isOnAccent }: AttachmentViewProps): ReactElement {
  const colors = useBubbleColors(isOnAccent);
  const save = useSaveAttachment(attachment, showErrorToast);
  const { name, kind, sizeBytes } = attachment;
  const isViewable = isVisual(attachment);
  return (
    <Touchable
      aria-label={t(isViewable ? 'attachments.open' : 'attachments.download', { name })}
      disabled={save.isPending}
      onPress={() => (isViewable ? showMediaViewer([attachment], 0) : save.mutate())}
      style={styles.card}
    >
      <View style={[styles.tile, { backgroundColor: colors.inset }, kind === 'pdf' && styles.page]}>
        <Icon name={ICONS_BY_KIND[kind]} size={22} tone={colors.linkTone} />
        <AttachmentThumbnail attachment={attachment} />
      </View>
      <View style={styles.texts}>
        <ThemedText variant="bodyStrong" tone={colors.textTone} numberOfLines={2}>
          {name}
        </ThemedText>
        <ThemedText variant="secondary" tone={colors.secondaryTone}>
          {formatContentSummary(attachment)} · {formatFileSize(sizeBytes)}
        </ThemedText>
      </View>
      {save.isPending && <ActivityIndicator aria-hidden color={colors.link} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, marginVertical: 2, borderRadius: radii.small },
  tile: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
  },
  page: { height: 62, borderRadius: 6, boxShadow: `0 1px 3px ${mediaColors.placeholder}` },
  texts: { flexShrink: 1, minWidth: 0 },
});
