// ─── Touchable ───────────────────────────────────────────────────────────────
// A pressable with the button role, which dims while pressed or disabled and ignores the second half of a double tap.

import { use, useId, type ReactElement, type Ref } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { LongPressContext } from '@/context/LongPressContext';
import { getGuardedPressProps } from './secondTapGuard';
import { spaceKeyProps } from './spaceKeyProps';

const STATE_PROP_NAMES = ['aria-checked', 'aria-expanded', 'aria-pressed', 'aria-selected'];

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  /** Accepts quick taps in a row. By default, a control that shows its state does. */
  isRepeatable?: boolean;
  /** Accepts a quick tap after one on any control of the same group, such as the previous screen's Back button. */
  repeatGroup?: string;
  /** The element's `data-` attributes in a browser. */
  dataSet?: object;
}

export function Touchable({
  style,
  onPress,
  isRepeatable,
  repeatGroup,
  dataSet,
  ...props
}: TouchableProps): ReactElement {
  const controlId = useId();
  const acceptsRepeat = isRepeatable ?? STATE_PROP_NAMES.some((name) => name in props);
  const pressProps = getGuardedPressProps(onPress, repeatGroup ?? (acceptsRepeat ? controlId : undefined), dataSet);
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
