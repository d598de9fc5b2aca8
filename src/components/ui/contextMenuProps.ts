// ─── contextMenuProps ───────────────────────────────────────────────────────
// The props that make a pressable open a context menu on a long press.

import type { GestureResponderEvent } from 'react-native';

export interface ContextMenuProps {
  delayLongPress: number;
  onLongPress: (event: GestureResponderEvent) => void;
  /** Only in a browser. */
  onContextMenu?: (event: Event) => void;
}

export function createContextMenuProps(onOpenMenu: () => void): ContextMenuProps {
  return { delayLongPress: 350, onLongPress: onOpenMenu };
}
