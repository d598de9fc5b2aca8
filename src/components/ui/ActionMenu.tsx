// ─── ActionMenu ──────────────────────────────────────────────────────────────
// The menu that `showActionMenu` opens: compact rows in a popover, and touch targets in a sheet.

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { hideActionMenu, type ActionMenuOptions, type MenuAction, type QuickAction } from '@/context/overlayStore';
import { radii, spacing } from '@/theme/tokens';
import { getParagraphStyle } from '@/utils/bidiText';
import { EmojiButton } from './EmojiButton';
import { GlassCard } from './GlassCard';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { OverlayPanel, type ClosePanel } from './OverlayPanel';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** Above this font scale, half of a phone's width truncates the labels. */
const MAX_GRID_FONT_SCALE = 1.3;
/** Fits six quick actions. */
const POPOVER_WIDTH = 276;
/** Below this window height, a long sheet leaves room for one line of the preview. */
const TALL_WINDOW_HEIGHT = 700;

interface MenuItemProps {
  action: MenuAction;
  layout: 'row' | 'cell' | 'compactRow';
  closePanel: ClosePanel;
}

function MenuItem({ action, layout, closePanel }: MenuItemProps): ReactElement {
  const isCompact = layout === 'compactRow';
  return (
    <Touchable
      role="menuitem"
      aria-label={action.label}
      onPress={() => closePanel(action.onPress)}
      style={[styles.row, styles[layout]]}
    >
      <Icon name={action.icon} size={isCompact ? 18 : 22} tone={action.isDestructive ? 'error' : 'link'} />
      <ThemedText
        variant={isCompact ? 'body' : 'bodyStrong'}
        tone={action.isDestructive ? 'error' : 'text'}
        numberOfLines={2}
        style={styles.label}
      >
        {action.label}
      </ThemedText>
      {action.isSelected && <Icon name="checkmark" tone="link" />}
    </Touchable>
  );
}

function QuickActionButton({ action, closePanel }: { action: QuickAction; closePanel: ClosePanel }): ReactElement {
  if ('icon' in action) return <IconButton {...action} onPress={() => closePanel(action.onPress)} />;
  const handlePress = (): void => {
    action.onPress();
    closePanel();
  };
  return <EmojiButton {...action} onPress={handlePress} />;
}

export function ActionMenu({
  title,
  header,
  preview,
  quickActions,
  hasTwoColumns,
  actions,
}: ActionMenuOptions): ReactElement {
  const { fontScale, height } = useWindowDimensions();
  const sheetLayout = fontScale <= MAX_GRID_FONT_SCALE && hasTwoColumns ? 'cell' : 'row';
  const previewCard = preview && (
    <GlassCard testID="menu-preview" fill="surface" style={styles.preview}>
      <ThemedText variant="secondaryStrong" numberOfLines={1}>
        {preview.title}
      </ThemedText>
      <ThemedText numberOfLines={height < TALL_WINDOW_HEIGHT ? 1 : 5} style={getParagraphStyle(preview.text)}>
        {preview.text}
      </ThemedText>
    </GlassCard>
  );
  return (
    <OverlayPanel label={title} popoverWidth={POPOVER_WIDTH} preview={previewCard} onClose={hideActionMenu}>
      {(closePanel, isPopover) => {
        const layout = isPopover ? 'compactRow' : sheetLayout;
        return (
          <View style={isPopover ? styles.popoverContent : styles.sheetContent}>
            {header ??
              (!quickActions && !isPopover && (
                <ThemedText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
                  {title}
                </ThemedText>
              ))}
            {quickActions && (
              <View role="toolbar" style={[styles.quickActions, !isPopover && styles.sheetQuickActions]}>
                {quickActions.map((action) => (
                  <QuickActionButton key={action.label} action={action} closePanel={closePanel} />
                ))}
              </View>
            )}
            <View role="menu" aria-label={title} style={layout === 'cell' && styles.grid}>
              {actions.map((action, index) => (
                <MenuItem key={index} action={action} layout={layout} closePanel={closePanel} />
              ))}
            </View>
          </View>
        );
      }}
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
  quickActions: { flexDirection: 'row', justifyContent: 'space-between' },
  sheetQuickActions: { padding: spacing.small },
  sheetContent: { paddingHorizontal: spacing.medium, paddingBottom: spacing.large },
  popoverContent: { padding: spacing.tiny },
  title: { padding: spacing.medium },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.screenEdge,
    minHeight: 46,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.medium,
  },
  compactRow: { gap: 10, minHeight: 30, paddingHorizontal: 10, borderRadius: radii.small },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', gap: spacing.small, paddingStart: spacing.small, paddingEnd: 0 },
  label: { flex: 1 },
});
