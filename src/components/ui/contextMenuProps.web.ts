// ─── contextMenuProps.web ───────────────────────────────────────────────────
// The props that make a pressable open a context menu on a long press or a right click.

import type { GestureResponderEvent } from 'react-native';
import type { ContextMenuProps } from './contextMenuProps';

export function createContextMenuProps(onOpenMenu: () => void): ContextMenuProps {
  const handleLongPress = ({ nativeEvent }: GestureResponderEvent): void => {
    const type = 'type' in nativeEvent && nativeEvent.type;
    // A held mouse button is selecting text.
    if (type === 'mousedown' && window.getSelection()?.isCollapsed === false) return;
    // The end of the touch would otherwise click the menu's backdrop and close it.
    if (type === 'touchstart') {
      const abortController = new AbortController();
      const options = { capture: true, once: true, signal: abortController.signal };
      window.addEventListener('touchend', (event) => event.cancelable && event.preventDefault(), options);
      window.addEventListener('touchstart', () => abortController.abort(), options);
    }
    onOpenMenu();
  };
  const handleContextMenu = (event: Event): void => {
    // An inner pressable has handled it, or it belongs to a long press.
    if (event.defaultPrevented) return;
    event.preventDefault();
    onOpenMenu();
  };
  return { delayLongPress: 350, onLongPress: handleLongPress, onContextMenu: handleContextMenu };
}
