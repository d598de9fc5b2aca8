// ─── ListSheet ───────────────────────────────────────────────────────────────
// A sheet or popover of fixed height with a title and a close button, for content that has its own virtualized list.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { spacing } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { OverlayPanel, type ClosePanel } from './OverlayPanel';
import { ThemedText } from './ThemedText';

const MAX_SHEET_HEIGHT = 440;
const POPOVER_WIDTH = 380;
const MAX_WINDOW_FRACTION = 0.75;

interface ListSheetProps {
  title: string;
  /** Takes only the height of the content, which must then have a height of its own. */
  isCompact?: boolean;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: (closeSheet: ClosePanel) => ReactNode;
}

export function ListSheet({ title, isCompact = false, onClose, children }: ListSheetProps): ReactElement {
  const { t } = useTranslation();
  const height = Math.min(MAX_SHEET_HEIGHT, useWindowDimensions().height * MAX_WINDOW_FRACTION);
  return (
    <OverlayPanel label={title} popoverWidth={POPOVER_WIDTH} isScrollable={false} onClose={onClose}>
      {(closeSheet, isPopover) => (
        <View
          style={[styles.content, isCompact ? { maxHeight: height } : { height }, isPopover && styles.popoverContent]}
        >
          <View style={styles.header}>
            <ThemedText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </ThemedText>
            <IconButton variant="plain" icon="close" label={t('common.close')} onPress={() => closeSheet()} />
          </View>
          {children(closeSheet)}
        </View>
      )}
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, gap: spacing.tiny, paddingTop: spacing.small, paddingHorizontal: spacing.medium },
  popoverContent: { paddingTop: 0, paddingBottom: spacing.small },
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.small },
  title: { flex: 1, paddingVertical: spacing.small },
});
