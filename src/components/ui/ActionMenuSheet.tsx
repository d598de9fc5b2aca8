// ─── ActionMenuSheet ─────────────────────────────────────────────────────────
// The bottom sheet of actions that `showActionMenu` opens.

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { hideActionMenu, type ActionMenuOptions } from '@/context/overlayStore';
import { radii, spacing } from '@/theme/tokens';
import { EmojiButton } from './EmojiButton';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LazyBottomSheet } from './LazyBottomSheet';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** Above this font scale, half of a phone's width truncates the labels. */
const MAX_GRID_FONT_SCALE = 1.3;

export function ActionMenuSheet({
  title,
  header,
  quickActions,
  hasTwoColumns,
  actions,
}: ActionMenuOptions): ReactElement {
  const isGrid = useWindowDimensions().fontScale <= MAX_GRID_FONT_SCALE && hasTwoColumns;
  return (
    <LazyBottomSheet label={title} onClose={hideActionMenu}>
      {(closeSheet) => (
        <View style={styles.content}>
          {header ??
            (!quickActions && (
              <ThemedText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
                {title}
              </ThemedText>
            ))}
          {quickActions && (
            <View style={styles.quickActions}>
              {quickActions.map((action) =>
                'emoji' in action ? (
                  <EmojiButton
                    key={action.label}
                    {...action}
                    onPress={() => {
                      action.onPress();
                      closeSheet();
                    }}
                  />
                ) : (
                  <IconButton key={action.label} {...action} onPress={() => closeSheet(action.onPress)} />
                ),
              )}
            </View>
          )}
          <View role="menu" aria-label={title} style={isGrid && styles.grid}>
            {actions.map((action, index) => (
              <Touchable
                key={index}
                role="menuitem"
                aria-label={action.label}
                onPress={() => closeSheet(action.onPress)}
                style={[styles.action, isGrid && styles.cell]}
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
      )}
    </LazyBottomSheet>
  );
}

const styles = StyleSheet.create({
  quickActions: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.small },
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
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', gap: spacing.small, paddingStart: spacing.small, paddingEnd: 0 },
  label: { flex: 1 },
});
