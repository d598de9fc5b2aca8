// ─── IconButton ──────────────────────────────────────────────────────────────
// A round icon button: 38 px of glass, or 44 px of accent, in a 44 px touch target.

import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { AccentSurface } from './AccentSurface';
import { GlassCard } from './GlassCard';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: 'glass' | 'opaque' | 'accent' | 'plain';
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  variant = 'glass',
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={label} style={[styles.circle, style]}>
      {variant === 'plain' && <Icon name={icon} size={22} />}
      {variant === 'accent' && (
        <AccentSurface style={styles.circle}>
          <Icon name={icon} tone="onAccent" />
        </AccentSurface>
      )}
      {(variant === 'glass' || variant === 'opaque') && (
        <GlassCard fill={variant === 'glass' ? 'card' : 'surface'} style={[styles.circle, styles.glass]}>
          <Icon name={icon} />
        </GlassCard>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glass: { width: 38, height: 38 },
});
