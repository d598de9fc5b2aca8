// ─── StagedFileTray ──────────────────────────────────────────────────────────
// The previews of the files that the composer will send, each with a button that removes it.

import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { formatFileSize } from '@domain/media/formatMedia';
import type { TimelineKey } from '@domain/messages/message';
import { showErrorToast } from '@/context/overlayStore';
import { usePalette } from '@/context/PaletteContext';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useStagedFiles, type StagedFile } from '@/hooks/media/useStagedFiles';
import { radii, spacing } from '@/theme/tokens';
import { GlassCard } from '../../ui/GlassCard';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ThemedText } from '../../ui/ThemedText';
import { ICONS_BY_KIND } from '../attachmentIcons';

function StagedThumbnail({ kind, thumbnailUri }: StagedFile): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!kind)
    return <ActivityIndicator aria-label={t('media.preparing')} color={palette.link} style={styles.thumbnail} />;
  if (thumbnailUri) return <Image accessibilityLabel="" source={thumbnailUri} style={styles.thumbnail} />;
  return <IconTile icon={ICONS_BY_KIND[kind]} />;
}

export const StagedFileTray = memo(function StagedFileTray({
  timelineKey,
}: {
  timelineKey: TimelineKey;
}): ReactElement | null {
  const { t } = useTranslation();
  const { stagedFiles } = useSession();
  const files = useStagedFiles(timelineKey);
  if (files.length === 0) return null;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.tray}>
      {files.map((file) => (
        <GlassCard key={file.id} testID="staged-file" fill="field" style={styles.card}>
          <StagedThumbnail {...file} />
          <View style={styles.texts}>
            <ThemedText variant="secondaryStrong" numberOfLines={1} ellipsizeMode="middle">
              {file.name}
            </ThemedText>
            <ThemedText variant="caption" tone="secondaryText">
              {formatFileSize(file.sizeBytes)}
            </ThemedText>
          </View>
          <IconButton
            variant="plain"
            icon="close"
            label={t('media.removeFile', { name: file.name })}
            onPress={() => void stagedFiles.removeFile(timelineKey, file.id).catch(showErrorToast)}
          />
        </GlassCard>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  tray: { gap: spacing.small, paddingTop: spacing.tiny },
  card: { flexDirection: 'row', alignItems: 'center', minHeight: 70, paddingStart: 6 },
  thumbnail: { width: 56, height: 56, borderRadius: radii.medium },
  texts: { maxWidth: 130, marginStart: spacing.small },
});
