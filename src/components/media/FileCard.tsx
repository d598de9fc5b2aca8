// ─── FileCard ────────────────────────────────────────────────────────────────
// A file's thumbnail or icon, name, type and size. A press opens it in the viewer, or else downloads it.

import { range } from 'es-toolkit';
import { t } from 'i18next';
import { use, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { MessageAttachment } from '@domain/media/attachment';
import { isVisual } from '@domain/media/attachmentGroups';
import { formatDuration, formatFileSize } from '@domain/media/formatMedia';
import { isTextFile } from '@domain/media/textFiles';
import { AttachmentOwnerContext, showMediaViewer } from '@/context/mediaViewerStore';
import { showToast } from '@/context/overlayStore';
import { useFileText, useSaveAttachment } from '@/hooks/media/useAttachmentContent';
import { MONOSPACE_FONT_FAMILY } from '@/theme/fonts';
import { ATTACHMENT_WIDTH, mediaColors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { useBubbleColors } from '../messages/useBubbleColors';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { ICONS_BY_KIND } from './attachmentIcons';
import { AttachmentThumbnail } from './AttachmentThumbnail';

const EXCERPT_SIZE_BYTES = 2000;
const EXCERPT_LINE_COUNT = 4;

export interface AttachmentViewProps {
  attachment: MessageAttachment;
  /** Whether it is rendered on the accent fill of the user's own bubble. */
  isOnAccent: boolean;
}

function formatContentSummary(attachment: MessageAttachment): string {
  const { name, kind, pageCount, durationSec } = attachment;
  if (pageCount !== null) return t('attachments.pageCount', { count: pageCount });
  if (kind === 'video' && durationSec !== null) return formatDuration(durationSec);
  return /.\.(\w{1,8})$/.exec(name)?.[1]?.toUpperCase() ?? t('attachments.genericType');
}

/** Has the same number of lines in every state, so the row does not move when it loads. */
function TextExcerpt({ attachment, isOnAccent }: AttachmentViewProps): ReactElement {
  const { inset, textTone } = useBubbleColors(isOnAccent);
  const { data: text = '', isError } = useFileText(attachment.id, EXCERPT_SIZE_BYTES, false);
  const lines = isError ? [t('attachments.previewUnavailable')] : text.split('\n');
  return (
    <View testID="text-excerpt" style={[styles.excerpt, { backgroundColor: inset }]}>
      {range(EXCERPT_LINE_COUNT).map((index) => (
        <ThemedText key={index} variant="caption" tone={textTone} numberOfLines={1} style={styles.excerptLine}>
          {lines[index]?.trim() ? lines[index] : '\u00a0'}
        </ThemedText>
      ))}
    </View>
  );
}

export function FileCard({ attachment, isOnAccent }: AttachmentViewProps): ReactElement {
  const colors = useBubbleColors(isOnAccent);
  const save = useSaveAttachment(attachment, (error) =>
    showToast({ text: formatError(error), action: { label: t('common.retry'), onPress: () => save.mutate() } }),
  );
  const owner = use(AttachmentOwnerContext);
  const { name, kind, sizeBytes } = attachment;
  const isViewable = isVisual(attachment) || kind === 'pdf' || isTextFile(attachment);
  return (
    <Touchable
      aria-label={t(isViewable ? 'attachments.open' : 'attachments.download', { name })}
      disabled={save.isPending}
      onPress={() => (isViewable ? showMediaViewer([attachment], 0, owner) : save.mutate())}
      style={styles.card}
    >
      <View style={styles.row}>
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
      </View>
      {isTextFile(attachment) && sizeBytes > 0 && <TextExcerpt attachment={attachment} isOnAccent={isOnAccent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, marginVertical: 2, borderRadius: radii.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  excerpt: { width: 1.5 * ATTACHMENT_WIDTH, maxWidth: '100%', padding: spacing.small, borderRadius: radii.small },
  excerptLine: { fontFamily: MONOSPACE_FONT_FAMILY },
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
