// ─── SidebarRow ──────────────────────────────────────────────────────────────
// One line of the sidebar: 30 px high with a pointer, and a touch target otherwise.

import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { useHasFinePointer } from '@/hooks/common/useLayout';
import { MIN_TOUCH_SIZE, POINTER_ROW_HEIGHT, radii, spacing } from '@/theme/tokens';
import { AccentSurface } from '../ui/AccentSurface';
import { ThemedText, type Tone } from '../ui/ThemedText';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { navigableRowProps } from './rowNavigationProps';

export const SIDEBAR_ICON_SIZE = 20;

interface SidebarRowProps extends Omit<TouchableProps, 'children'> {
  icon: ReactNode;
  name: string;
  /** Follows the name. */
  suffix?: ReactNode;
  tone: Tone;
  isSelected: boolean;
  isUnread: boolean;
  /** Rendered at the row's end. */
  children?: ReactNode;
}

export function useSidebarRowHeight(): number {
  return useHasFinePointer() ? POINTER_ROW_HEIGHT : MIN_TOUCH_SIZE;
}

export function SidebarRow({
  icon,
  name,
  suffix,
  tone,
  isSelected,
  isUnread,
  style,
  children,
  ...props
}: SidebarRowProps): ReactElement {
  const { hover } = usePalette();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Touchable
      repeatGroup="sidebar"
      aria-current={isSelected ? 'page' : undefined}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      {...navigableRowProps}
      {...props}
      style={[styles.row, { minHeight: useSidebarRowHeight() }, isHovered && { backgroundColor: hover }, style]}
    >
      {isSelected && <AccentSurface style={[StyleSheet.absoluteFill, styles.selection]} />}
      {icon}
      <View style={styles.names}>
        <ThemedText tone={tone} numberOfLines={1} style={[styles.name, isUnread && styles.unreadName]}>
          {name}
        </ThemedText>
        {suffix}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.small,
    borderRadius: radii.small,
  },
  selection: { borderRadius: radii.small },
  names: { flex: 1, minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  name: { flexShrink: 1, fontSize: 14 },
  unreadName: { fontWeight: '700' },
});
