// ─── BlockedContent ──────────────────────────────────────────────────────────
// Hides the content of a blocked person's message until the user reveals it.

import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

export function BlockedContent({ label, children }: PropsWithChildren<{ label?: string }>): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <>
      <Touchable aria-expanded={isRevealed} onPress={() => setIsRevealed(!isRevealed)} style={styles.toggle}>
        <Icon name="ban-outline" size={16} tone="secondaryText" />
        <ThemedText variant="secondary" tone="secondaryText" style={styles.label}>
          {label ?? t('messages.blocked')}
        </ThemedText>
        <ThemedText variant="secondaryStrong" tone="link">
          {t(isRevealed ? 'messages.hideBlocked' : 'messages.showBlocked')}
        </ThemedText>
      </Touchable>
      {isRevealed && children}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from enlarging the bubble.
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.small,
    borderRadius: radii.small,
  },
  label: { flexShrink: 1, fontStyle: 'italic' },
});
