// ─── ListSheet ───────────────────────────────────────────────────────────────
// A bottom sheet of fixed height with a title and a close button, for content that has its own virtualized list.

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { IconButton } from './IconButton';
import type { CloseSheet } from './BottomSheet';
import { LazyBottomSheet } from './LazyBottomSheet';
import { ThemedText } from './ThemedText';

const MAX_SHEET_HEIGHT = 440;
const MAX_WINDOW_FRACTION = 0.75;

interface ListSheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: (closeSheet: CloseSheet) => ReactNode;
}

export function ListSheet({ title, onClose, children }: ListSheetProps): ReactElement {
  const { t } = useTranslation();
  const height = Math.min(MAX_SHEET_HEIGHT, useWindowDimensions().height * MAX_WINDOW_FRACTION);
  return (
    <LazyBottomSheet label={title} isScrollable={false} onClose={onClose}>
      {(closeSheet) => (
        <View style={[styles.content, { height }]}>
          <View style={styles.header}>
            <ThemedText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </ThemedText>
            <IconButton variant="plain" icon="close" label={t('common.close')} onPress={() => closeSheet()} />
          </View>
          {children(closeSheet)}
        </View>
      )}
    </LazyBottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, gap: spacing.tiny, paddingTop: spacing.small, paddingHorizontal: spacing.medium },
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.small },
  title: { flex: 1 },
});
