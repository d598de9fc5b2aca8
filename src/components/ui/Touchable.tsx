// ─── Touchable ───────────────────────────────────────────────────────────────
// A pressable with the button role, which dims while pressed or disabled.

import { use, type ReactElement, type Ref } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { LongPressContext } from '@/context/LongPressContext';
import { spaceKeyProps } from './spaceKeyProps';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      onLongPress={use(LongPressContext)}
      {...spaceKeyProps}
      {...props}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.6 },
});
