// ─── useSecondTapGuard ───────────────────────────────────────────────────────
// The props that make a control ignore the second half of a double tap.

import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { SECOND_TAP_INTERVAL_MS, SECOND_TAP_RADIUS } from '@/theme/tokens';

export type PressHandler = (event: GestureResponderEvent) => void;

let previousTap = { pageX: 0, pageY: 0, timestamp: -Infinity, controlId: '' };

export function useSecondTapGuard(onPress: PressHandler | null | undefined, isRepeatable: boolean): object {
  const controlId = useId();
  const handlePress: PressHandler = (event) => {
    // A press by a screen reader or a keyboard has no position.
    const { pageX = NaN, pageY = NaN, timestamp = NaN } = event?.nativeEvent ?? {};
    const isSecondTap =
      timestamp - previousTap.timestamp < SECOND_TAP_INTERVAL_MS &&
      Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) <= SECOND_TAP_RADIUS;
    if (isSecondTap && !(isRepeatable && previousTap.controlId === controlId)) return;
    previousTap = { pageX, pageY, timestamp, controlId };
    onPress?.(event);
  };
  return { onPress: handlePress };
}
