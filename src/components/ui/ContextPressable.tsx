// ─── ContextPressable ────────────────────────────────────────────────────────
// Opens a context menu on a long press.

import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { LongPressContext } from '@/context/LongPressContext';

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
  return (
    <Pressable
      accessibilityActions={[{ name: 'longpress', label: menuLabel }]}
      onAccessibilityAction={onOpenMenu}
      delayLongPress={350}
      onLongPress={onOpenMenu}
      style={style}
    >
      <LongPressContext value={onOpenMenu}>{children}</LongPressContext>
    </Pressable>
  );
}
