// ─── CopyableValue ───────────────────────────────────────────────────────────
// A labelled value that an admin pastes into another system.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { copyToClipboard } from '@/hooks/common/copyToClipboard';
import { radii, spacing } from '@/theme/tokens';
import { FieldFrame } from '../ui/FieldFrame';
import { GlassCard } from '../ui/GlassCard';
import { IconButton } from '../ui/IconButton';
import { ThemedText } from '../ui/ThemedText';

export function CopyableValue({ label, value, hint }: { label: string; value: string; hint?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame label={label} hint={hint}>
      <GlassCard style={styles.box}>
        <ThemedText selectable variant="secondary" style={styles.value}>
          {value}
        </ThemedText>
        <IconButton
          variant="plain"
          icon="copy-outline"
          label={t('sso.copyValue', { label })}
          onPress={() => copyToClipboard(value)}
        />
      </GlassCard>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.medium, borderRadius: radii.medium },
  value: { flex: 1, minWidth: 0, paddingVertical: spacing.small },
});
