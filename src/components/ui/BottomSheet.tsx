// ─── BottomSheet ────────────────────────────────────────────────────────────
// A sheet that opens when mounted.

import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { usePalette } from '@/context/PaletteContext';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/theme/tokens';
import { useSheetBehavior } from './useSheetBehavior';

interface BottomSheetProps {
  /** The accessible name. */
  label: string;
  isOpen: boolean;
  isScrollable: boolean;
  preview?: ReactNode;
  /** Called once the sheet has slid out. Must unmount it. */
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheet({
  label,
  isOpen,
  isScrollable,
  preview,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const palette = usePalette();
  const sheetRef = useRef<ActionSheetRef>(null);
  const contentRef = useSheetBehavior(label);
  useEffect(() => (isOpen ? sheetRef.current?.show() : sheetRef.current?.hide()), [isOpen]);

  const content = (
    <View ref={contentRef} style={styles.content}>
      {children}
    </View>
  );
  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled={isScrollable}
      onClose={onClose}
      containerStyle={{ ...styles.sheet, backgroundColor: palette.surface }}
      indicatorStyle={{ ...styles.indicator, backgroundColor: palette.divider }}
    >
      {preview !== undefined && <View style={styles.preview}>{preview}</View>}
      {isScrollable ? <ScrollView>{content}</ScrollView> : content}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { maxWidth: MAX_CONTENT_WIDTH, borderTopLeftRadius: radii.extraLarge, borderTopRightRadius: radii.extraLarge },
  indicator: { width: 44, height: 5, marginTop: spacing.small },
  content: { flexShrink: 1 },
  preview: { position: 'absolute', bottom: '100%', start: 0, end: 0, padding: spacing.medium, pointerEvents: 'none' },
});
