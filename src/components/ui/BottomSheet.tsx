// ─── BottomSheet ────────────────────────────────────────────────────────────
// A sheet that opens when mounted.

import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { showErrorToast } from '@/context/overlayStore';
import { usePalette } from '@/context/PaletteContext';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/theme/tokens';
import { useSheetBehavior } from './useSheetBehavior';

/** Closes the sheet and then runs `action`, whose rejection is shown as a toast. */
export type CloseSheet = (action?: () => unknown) => void;

interface BottomSheetProps {
  /** The accessible name. */
  label: string;
  /** False when the content has its own virtualized list. The sheet then cannot be dragged either. */
  isScrollable?: boolean;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: (closeSheet: CloseSheet) => ReactNode;
}

export function BottomSheet({ label, isScrollable = true, onClose, children }: BottomSheetProps): ReactElement {
  const palette = usePalette();
  const sheetRef = useRef<ActionSheetRef>(null);
  const actionRef = useRef<() => unknown>(undefined);
  const contentRef = useSheetBehavior(label);
  useEffect(() => sheetRef.current?.show(), []);

  const closeSheet: CloseSheet = (action) => {
    actionRef.current = action;
    sheetRef.current?.hide();
  };
  // The action runs after the unmount: a closing modal takes the focus back, and iOS presents no picker under it.
  useEffect(
    () => () => void setTimeout(() => void Promise.resolve().then(actionRef.current).catch(showErrorToast)),
    [],
  );

  const content = (
    <View ref={contentRef} style={styles.content}>
      {children(closeSheet)}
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
      {isScrollable ? <ScrollView>{content}</ScrollView> : content}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { maxWidth: MAX_CONTENT_WIDTH, borderTopLeftRadius: radii.extraLarge, borderTopRightRadius: radii.extraLarge },
  indicator: { width: 44, height: 5, marginTop: spacing.small },
  content: { flexShrink: 1 },
});
