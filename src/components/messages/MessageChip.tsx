// ─── MessageChip ────────────────────────────────────────────────────────────
// A small pill below a bubble, inside a full-size touch target.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { AccentSurface } from '../ui/AccentSurface';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { ThemedText, type Tone } from '../ui/ThemedText';
import { Touchable, type TouchableProps } from '../ui/Touchable';

const CHIP_HEIGHT = 28;

interface MessageChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  text?: string;
  icon?: IconName;
  tone?: Tone;
  isSelected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function MessageChip({
  text,
  icon,
  tone = 'text',
  isSelected,
  leading,
  trailing,
  ...props
}: MessageChipProps): ReactElement {
  const Surface = isSelected ? AccentSurface : GlassCard;
  const contentTone = isSelected ? 'onAccent' : tone;
  return (
    <Touchable {...props} style={styles.target}>
      <Surface style={styles.chip}>
        {leading}
        {icon && <Icon name={icon} size={16} tone={contentTone} />}
        {text !== undefined && (
          <ThemedText
            variant="secondaryStrong"
            tone={contentTone}
            numberOfLines={1}
            selectable={false}
            style={styles.text}
          >
            {text}
          </ThemedText>
        )}
        {trailing}
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the touch target from spacing the rows apart.
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2,
    marginTop: spacing.tiny - (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2,
    marginBottom: -(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2,
    borderRadius: radii.full,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.small,
    borderRadius: radii.full,
    boxShadow: 'none',
  },
  text: { flexShrink: 1 },
});
