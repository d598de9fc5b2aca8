// ─── ContextPressable ────────────────────────────────────────────────────────
// Opens a context menu on a long press.

import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { LongPressContext } from '@/context/LongPressContext';
import { createContextMenuProps } from './contextMenuProps';

export interface ContextPressableProps {
  /** The accessible name of the action that opens the menu. */
  menuLabel: string;
  onOpenMenu: () => void;
  /** The side on which a browser shows the menu button. */
  buttonSide: 'start' | 'end';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ContextPressable({ menuLabel, onOpenMenu, style, children }: ContextPressableProps): ReactElement {
  const menuProps = createContextMenuProps(onOpenMenu);
  return (
    <Pressable
      accessibilityActions={[{ name: 'longpress', label: menuLabel }]}
      onAccessibilityAction={onOpenMenu}
      {...menuProps}
      style={style}
    >
      <LongPressContext value={menuProps.onLongPress}>{children}</LongPressContext>
    </Pressable>
  );
}
