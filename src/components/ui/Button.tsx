// ─── Button ──────────────────────────────────────────────────────────────────
// A labelled button: filled, glass, red, or plain text.

import { useEffect, useRef, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { brandColors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { restoreLostFocus } from '@/utils/restoreLostFocus';
import { AccentSurface } from './AccentSurface';
import { GlassCard } from './GlassCard';
import { Icon } from './Icon';
import { getToneColor, ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { Surface: AccentSurface, tone: 'onAccent' },
  secondary: { Surface: GlassCard, tone: 'text' },
  destructive: { Surface: View, tone: 'onAccent' },
  text: { Surface: View, tone: 'link' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** The accessible name, where `label` alone is ambiguous. */
  accessibleLabel?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibleLabel,
  icon,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { Surface, tone } = VARIANTS[variant];
  const buttonRef = useRef<View>(null);
  const wasPressedRef = useRef(false);
  useEffect(() => {
    if (isLoading) return;
    if (wasPressedRef.current) restoreLostFocus(buttonRef.current);
    wasPressedRef.current = false;
  }, [isLoading]);
  return (
    <Touchable
      ref={buttonRef}
      aria-label={accessibleLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => {
        wasPressedRef.current = true;
        onPress();
      }}
      style={[styles.target, style]}
    >
      <Surface
        style={[
          styles.surface,
          isCompact && styles.compact,
          variant === 'destructive' && styles.destructive,
          variant === 'text' && styles.text,
        ]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={getToneColor(palette, tone)} />
        ) : (
          icon && <Icon name={icon} tone={tone} size={isCompact ? 16 : 20} />
        )}
        <ThemedText variant={isCompact ? 'secondaryStrong' : 'bodyStrong'} tone={tone} style={styles.label}>
          {label}
        </ThemedText>
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: radii.medium },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minHeight: 50,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.tiny,
    borderRadius: radii.medium,
  },
  compact: { minHeight: 34, gap: spacing.tiny, paddingHorizontal: spacing.medium, borderRadius: radii.full },
  destructive: { backgroundColor: brandColors.danger },
  text: { minHeight: 0, paddingHorizontal: spacing.tiny },
  label: { flexShrink: 1, textAlign: 'center' },
});
