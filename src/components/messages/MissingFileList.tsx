// ─── MissingFileList ─────────────────────────────────────────────────────────
// Names the files of an imported message whose bytes the import does not have.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MissingFile } from '@domain/media/attachment';
import { useTranslation } from '@/context/TranslationContext';
import { radii, spacing } from '@/theme/tokens';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { useBubbleColors } from './useBubbleColors';

export function MissingFileList({ files, isOnAccent }: { files: MissingFile[]; isOnAccent: boolean }): ReactElement {
  const { t } = useTranslation();
  const { inset, textTone, secondaryTone } = useBubbleColors(isOnAccent);
  return (
    <>
      {files.map(({ id, name }) => (
        <View key={id} style={[styles.row, { backgroundColor: inset }]}>
          <Icon name="document-outline" size={20} tone={secondaryTone} />
          <View style={styles.texts}>
            <ThemedText variant="secondaryStrong" tone={textTone} numberOfLines={2}>
              {name}
            </ThemedText>
            <ThemedText variant="caption" tone={secondaryTone}>
              {t('messages.fileNotImported')}
            </ThemedText>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginVertical: 2,
    padding: spacing.small,
    borderRadius: radii.small,
  },
  texts: { flexShrink: 1 },
});
