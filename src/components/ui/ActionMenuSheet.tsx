// ─── ActionMenuSheet ─────────────────────────────────────────────────────────
// The bottom sheet of actions that `showActionMenu` opens.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hideActionMenu, type ActionMenuOptions } from '@/context/overlayStore';
import { radii, spacing } from '@/theme/tokens';
import { EmojiButton } from './EmojiButton';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LazyBottomSheet } from './LazyBottomSheet';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export function ActionMenuSheet({
  title,
  header,
  quickActions,
  hasTwoColumns,
  actions,
}: ActionMenuOptions): ReactElement {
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
          <View role="menu" aria-label={title} style={hasTwoColumns && styles.grid}>
            {actions.map((action, index) => (
              <Touchable
                key={index}
                role="menuitem"
                aria-label={action.label}
                onPress={() => closeSheet(action.onPress)}
                style={[styles.action, hasTwoColumns && styles.cell]}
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
