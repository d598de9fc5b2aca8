// ─── ContextPressable ────────────────────────────────────────────────────────
// Opens a context menu on a long press.

import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { LongPressContext } from '@/context/LongPressContext';
import { createContextMenuProps } from './contextMenuProps';

export interface ContextPressableProps {
  /** The accessible name of the action that opens the menu. */
  menuLabel: string;
  onOpenMenu: () => void;
  /** The side of a phone's screen reader button. */
  buttonSide: 'start' | 'end';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ContextPressable({
  menuLabel,
  onOpenMenu,
  buttonSide,
  style,
  children,
}: ContextPressableProps): ReactElement {
  const menuProps = createContextMenuProps(onOpenMenu);
  return (
    // An accessible container would hide the links and buttons inside it from screen readers.
    <Pressable accessible={false} {...menuProps} style={style}>
      <LongPressContext value={menuProps.onLongPress}>{children}</LongPressContext>
      <Pressable
        role="button"
        aria-label={menuLabel}
        onPress={onOpenMenu}
        style={[styles.menuButton, { [buttonSide]: 0 }]}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // Invisible, inside the content's padding: it exists for screen readers.
  menuButton: { position: 'absolute', bottom: 0, width: 8, height: 8 },
});
