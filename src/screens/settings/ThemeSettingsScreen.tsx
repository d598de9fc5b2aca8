// ─── ThemeSettingsScreen ─────────────────────────────────────────────────────
// Chooses the colour mode and the background, with a preview. A choice applies at once.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { BackgroundPicker } from '@/components/settings/BackgroundPicker';
import { AccentSurface } from '@/components/ui/AccentSurface';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { GlassCard } from '@/components/ui/GlassCard';
import { GradientBackground } from '@/components/ui/GradientBackground';
import { RadioPills } from '@/components/ui/RadioPills';
import { ThemedText } from '@/components/ui/ThemedText';
import { showErrorToast } from '@/context/overlayStore';
import { appearanceStore, saveAppearance } from '@/services/settings/appearanceStore';
import { COLOR_MODES } from '@/theme/palettes';
import { radii, spacing } from '@/theme/tokens';

function ThemePreview(): ReactElement {
  const { t } = useTranslation();
  return (
    <GlassCard accessible role="img" aria-label={t('appearance.preview')} style={styles.previewFrame}>
      <GradientBackground style={styles.preview}>
        <GlassCard fill="field" style={[styles.bubble, styles.received]}>
          <ThemedText>{t('appearance.previewReceived')}</ThemedText>
        </GlassCard>
        <AccentSurface style={[styles.bubble, styles.own]}>
          <ThemedText tone="onAccent">{t('appearance.previewOwn')}</ThemedText>
        </AccentSurface>
      </GradientBackground>
    </GlassCard>
  );
}

export function ThemeSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useStore(appearanceStore);
  return (
    <DetailScreen title={t('appearance.title')}>
      <ThemePreview />
      <GlassCard style={styles.card}>
        <RadioPills
          label={t('appearance.colorMode')}
          values={COLOR_MODES}
          selectedValue={settings.colorMode}
          getLabel={(colorMode) => t(`appearance.colorModes.${colorMode}`)}
          onSelect={(colorMode) => void saveAppearance({ colorMode }).catch(showErrorToast)}
        />
        <BackgroundPicker
          selectedName={settings.background}
          onSelect={(background) => void saveAppearance({ background }).catch(showErrorToast)}
        />
        <ThemedText variant="secondary" tone="secondaryText">
          {t('appearance.deviceNote')}
        </ThemedText>
      </GlassCard>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  previewFrame: { borderRadius: radii.extraLarge, overflow: 'hidden' },
  preview: {
    flexBasis: 'auto',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.extraLarge,
  },
  bubble: { paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
  received: { alignSelf: 'flex-start', borderTopStartRadius: 4 },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: 4 },
  card: { gap: spacing.large, padding: spacing.large, borderRadius: radii.extraLarge },
});
