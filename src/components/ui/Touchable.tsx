// ─── Touchable ───────────────────────────────────────────────────────────────
// A pressable with the button role, which dims while pressed or disabled and ignores the second half of a double tap.

import { use, type ReactElement, type Ref } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { LongPressContext } from '@/context/LongPressContext';
import { spaceKeyProps } from './spaceKeyProps';
import { useSecondTapGuard } from './useSecondTapGuard';

const STATE_PROP_NAMES = ['aria-checked', 'aria-expanded', 'aria-pressed', 'aria-selected'];

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  /** Accepts quick taps in a row. By default, a control that shows its state does. */
  isRepeatable?: boolean;
}

export function Touchable({ style, onPress, isRepeatable, ...props }: TouchableProps): ReactElement {
  const pressProps = useSecondTapGuard(onPress, isRepeatable ?? STATE_PROP_NAMES.some((name) => name in props));
  return (
    <Pressable
      role="button"
      onLongPress={use(LongPressContext)}
      {...spaceKeyProps}
      {...props}
      {...pressProps}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.6 },
});
