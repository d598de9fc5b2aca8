// ─── ContextPressable.web ────────────────────────────────────────────────────
// Opens a context menu on a long press or a right click. The caller provides the button for keyboards.

import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { LongPressContext } from '@/context/LongPressContext';
import { createContextMenuProps } from './contextMenuProps';
import type { ContextPressableProps } from './ContextPressable';

export function ContextPressable({ onOpenMenu, style, children }: ContextPressableProps): ReactElement {
  const menuProps = createContextMenuProps(onOpenMenu);
  return (
    <Pressable tabIndex={-1} {...menuProps} style={[style, styles.content]}>
      <LongPressContext value={menuProps.onLongPress}>{children}</LongPressContext>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { cursor: 'auto', outlineStyle: 'solid', outlineWidth: 0 },
});
