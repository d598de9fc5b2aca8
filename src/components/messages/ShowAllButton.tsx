// ─── ShowAllButton ───────────────────────────────────────────────────────────
// Expands a collapsed text or code block, and preserves the list's scroll position.

import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RowExpansionContext } from '@/context/TimelineContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { ThemedText, type Tone } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

interface ShowAllButtonProps {
  label: string;
  tone: Tone;
  onPress: () => void;
}

export function ShowAllButton({ label, tone, onPress }: ShowAllButtonProps): ReactElement {
  const notifyExpansion = use(RowExpansionContext);
  const handlePress = (): void => {
    notifyExpansion?.();
    onPress();
  };
  return (
    <Touchable onPress={handlePress} style={styles.button}>
      <ThemedText variant="secondaryStrong" tone={tone} selectable={false}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the touch target from adding space.
  button: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.small,
    marginStart: -spacing.small,
    paddingHorizontal: spacing.small,
    borderRadius: radii.small,
  },
});
