// ─── ContextPressable.web ────────────────────────────────────────────────────
// Opens a context menu on a long press, on a right click, or from a button that hover or focus reveals.

import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { LongPressContext } from '@/context/LongPressContext';
import { createContextMenuProps } from './contextMenuProps';
import type { ContextPressableProps } from './ContextPressable';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 32;

export function ContextPressable({
  menuLabel,
  onOpenMenu,
  buttonSide,
  style,
  children,
}: ContextPressableProps): ReactElement {
  const [isButtonShown, setIsButtonShown] = useState(false);
  const showButton = (): void => setIsButtonShown(true);
  const hideButton = (): void => setIsButtonShown(false);

  const menuProps = createContextMenuProps(onOpenMenu);
  return (
    <View onPointerEnter={showButton} onPointerLeave={hideButton} style={style}>
      <Pressable tabIndex={-1} {...menuProps} style={styles.content}>
        <LongPressContext value={menuProps.onLongPress}>{children}</LongPressContext>
      </Pressable>
      <Touchable
        aria-label={menuLabel}
        onPress={onOpenMenu}
        onFocus={showButton}
        onBlur={hideButton}
        style={[styles.button, styles[buttonSide]]}
      >
        {isButtonShown && <Icon name="ellipsis-horizontal" size={18} tone="secondaryText" />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { cursor: 'auto', outlineStyle: 'solid', outlineWidth: 0 },
  button: {
    position: 'absolute',
    top: 2,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: { start: -BUTTON_SIZE },
  end: { end: -BUTTON_SIZE },
});
