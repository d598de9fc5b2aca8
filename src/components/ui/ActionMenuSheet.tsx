// ─── ActionMenuSheet ─────────────────────────────────────────────────────────
// The bottom sheet of actions that `showActionMenu` opens.

import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { hideActionMenu, showErrorToast, type ActionMenuOptions, type MenuAction } from '@/context/overlayStore';
import { usePalette } from '@/context/PaletteContext';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/theme/tokens';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';
import { useSheetBehavior } from './useSheetBehavior';

export function ActionMenuSheet({ title, header, actions }: ActionMenuOptions): ReactElement {
  const palette = usePalette();
  const sheetRef = useRef<ActionSheetRef>(null);
  const chosenActionRef = useRef<MenuAction | null>(null);
  const contentRef = useSheetBehavior(title);
  useEffect(() => sheetRef.current?.show(), []);

  const chooseAction = (action: MenuAction): void => {
    chosenActionRef.current = action;
    sheetRef.current?.hide();
  };
  // The action runs after the sheet has closed: iOS cannot present a picker or move focus under a closing modal.
  const handleClose = (): void => {
    hideActionMenu();
    setTimeout(() => void Promise.resolve().then(chosenActionRef.current?.onPress).catch(showErrorToast));
  };

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      onClose={handleClose}
      containerStyle={{ ...styles.sheet, backgroundColor: palette.surface }}
      indicatorStyle={{ ...styles.indicator, backgroundColor: palette.divider }}
    >
      <ScrollView>
        <View ref={contentRef} style={styles.content}>
          {header ?? (
            <ThemedText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
              {title}
            </ThemedText>
          )}
          <View role="menu" aria-label={title}>
            {actions.map((action, index) => (
              <Touchable
                key={index}
                role="menuitem"
                aria-label={action.label}
                onPress={() => chooseAction(action)}
                style={styles.action}
              >
                <Icon name={action.icon} size={22} tone={action.isDestructive ? 'error' : 'link'} />
                <ThemedText
                  variant="bodyStrong"
                  tone={action.isDestructive ? 'error' : 'text'}
                  numberOfLines={2}
                  style={styles.label}
                >
                  {action.label}
                </ThemedText>
                {action.isSelected && <Icon name="checkmark" tone="link" />}
              </Touchable>
            ))}
          </View>
        </View>
      </ScrollView>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { maxWidth: MAX_CONTENT_WIDTH, borderTopLeftRadius: radii.extraLarge, borderTopRightRadius: radii.extraLarge },
  indicator: { width: 44, height: 5, marginTop: spacing.small },
  content: { paddingHorizontal: spacing.medium, paddingBottom: spacing.large },
  title: { padding: spacing.medium },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.screenEdge,
    minHeight: 46,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.medium,
  },
  label: { flex: 1 },
});
