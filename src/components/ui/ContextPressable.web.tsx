// ─── ContextPressable.web ────────────────────────────────────────────────────
// Opens a context menu on a long press, on a right click, or from a button that hover or focus reveals.

import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { LongPressContext } from '@/context/LongPressContext';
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

  const handleLongPress = ({ nativeEvent }: GestureResponderEvent): void => {
    const type = 'type' in nativeEvent && nativeEvent.type;
    // A held mouse button is selecting text.
    if (type === 'mousedown' && window.getSelection()?.isCollapsed === false) return;
    // Lifting the finger would otherwise click the menu's backdrop and close it.
    if (type === 'touchstart') {
      const abortController = new AbortController();
      const options = { capture: true, once: true, signal: abortController.signal };
      window.addEventListener('touchend', (event) => event.cancelable && event.preventDefault(), options);
      window.addEventListener('touchstart', () => abortController.abort(), options);
    }
    onOpenMenu();
  };
  const mouseProps = {
    onContextMenu: (event: Event) => {
      event.preventDefault();
      onOpenMenu();
    },
  };

  return (
    <View {...mouseProps} onPointerEnter={showButton} onPointerLeave={hideButton} style={style}>
      <Pressable tabIndex={-1} delayLongPress={350} onLongPress={handleLongPress} style={styles.content}>
        <LongPressContext value={handleLongPress}>{children}</LongPressContext>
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
