// ─── secondTapGuard ──────────────────────────────────────────────────────────
// The props that make a control ignore the second half of a double tap.

import type { GestureResponderEvent } from 'react-native';
import { SECOND_TAP_INTERVAL_MS, SECOND_TAP_RADIUS } from '@/theme/tokens';

export type PressHandler = (event: GestureResponderEvent) => void;

let previousTap: { pageX: number; pageY: number; timestamp: number; repeatGroup: string | undefined } | undefined;

/** A second tap is accepted only if the controls of both taps have the same `repeatGroup`. */
export function getGuardedPressProps(
  onPress: PressHandler | null | undefined,
  repeatGroup?: string,
  _dataSet?: object,
): object {
  const handlePress: PressHandler = (event) => {
    // A press by a screen reader or a keyboard has no position.
    const { pageX = NaN, pageY = NaN, timestamp = NaN } = event?.nativeEvent ?? {};
    const isSuppressed =
      previousTap !== undefined &&
      timestamp - previousTap.timestamp < SECOND_TAP_INTERVAL_MS &&
      Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) <= SECOND_TAP_RADIUS &&
      (repeatGroup === undefined || repeatGroup !== previousTap.repeatGroup);
    if (isSuppressed) return;
    previousTap = { pageX, pageY, timestamp, repeatGroup };
    onPress?.(event);
  };
  return { onPress: handlePress };
}
