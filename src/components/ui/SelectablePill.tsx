// ─── SelectablePill ──────────────────────────────────────────────────────────
// A glass pill that turns to the accent gradient while selected.

import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { AccentSurface } from './AccentSurface';
import { GlassCard } from './GlassCard';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

interface SelectablePillProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  isSelected: boolean;
  surfaceStyle?: StyleProp<ViewStyle>;
}

export function SelectablePill({ label, isSelected, surfaceStyle, ...props }: SelectablePillProps): ReactElement {
  const Surface = isSelected ? AccentSurface : GlassCard;
  return (
    <Touchable {...props} style={styles.target}>
      <Surface style={[styles.pill, surfaceStyle]}>
        <ThemedText variant="secondaryStrong" tone={isSelected ? 'onAccent' : 'text'} numberOfLines={1}>
          {label}
        </ThemedText>
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: radii.full },
  pill: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.screenEdge,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: 'none',
  },
});
