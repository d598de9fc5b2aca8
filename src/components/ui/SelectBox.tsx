// ─── SelectBox ───────────────────────────────────────────────────────────────
// A form field that shows its value and opens a list of choices.

import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { InputSurface } from './InputSurface';
import { rowStyles } from './ListRow';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface SelectBoxProps extends FieldFrameProps {
  text: string;
  /** The label with the value. */
  accessibleLabel: string;
  isEmpty?: boolean;
  leading?: ReactNode;
  onPress: () => void;
}

export function SelectBox({
  text,
  accessibleLabel,
  isEmpty,
  leading,
  onPress,
  ...frame
}: SelectBoxProps): ReactElement {
  const openChoices = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <FieldFrame {...frame}>
      <Touchable aria-label={accessibleLabel} onPress={openChoices} style={styles.target}>
        <InputSurface isFocused={false} style={styles.box}>
          {leading}
          <ThemedText tone={isEmpty ? 'secondaryText' : 'text'} numberOfLines={1} style={rowStyles.texts}>
            {text}
          </ThemedText>
          <Icon name="chevron-down" tone="link" />
        </InputSurface>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radii.medium },
  box: { gap: spacing.small, minHeight: MIN_TOUCH_SIZE + 2, paddingHorizontal: spacing.screenEdge },
});
