// ─── ThemeSettingsScreen ─────────────────────────────────────────────────────
// Chooses the colour mode and the background, with a preview. A choice applies at once.

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AccentSurface } from '@/components/ui/AccentSurface';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { GlassCard } from '@/components/ui/GlassCard';
import { GradientBackground } from '@/components/ui/GradientBackground';
import { Icon } from '@/components/ui/Icon';
import { RadioPills } from '@/components/ui/RadioPills';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { showErrorToast } from '@/context/overlayStore';
import { usePalette } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import { appearanceStore, saveAppearance } from '@/services/settings/appearanceStore';
import { BACKGROUND_NAMES, palettesByBackground, type BackgroundName } from '@/theme/backgrounds';
import { COLOR_MODES } from '@/theme/palettes';
import { radii, spacing } from '@/theme/tokens';

interface BackgroundPickerProps {
  selectedName: BackgroundName;
  onSelect: (name: BackgroundName) => void;
}

/** A grid of gradient swatches, shown in the current colour scheme. */
function BackgroundPicker({ selectedName, onSelect }: BackgroundPickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark, divider } = usePalette();
  return (
    <FieldFrame label={t('appearance.background')}>
      <View role="radiogroup" aria-label={t('appearance.background')} style={styles.grid}>
        {BACKGROUND_NAMES.map((name) => {
          const isSelected = name === selectedName;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(name)}
              style={styles.target}
            >
              <LinearGradient
                colors={palettesByBackground[name][isDark ? 'dark' : 'light'].background}
                style={[styles.swatch, { outlineColor: divider }]}
              >
                {isSelected && <Icon name="checkmark-circle" size={24} tone="link" />}
                <ThemedText variant="secondaryStrong">{t(`appearance.backgrounds.${name}`)}</ThemedText>
              </LinearGradient>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium, marginTop: spacing.tiny },
  target: { flexBasis: '28%', flexGrow: 1, borderRadius: radii.medium },
  swatch: {
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.tiny,
    paddingVertical: spacing.small,
    borderRadius: radii.medium,
    outlineStyle: 'solid',
    outlineWidth: 1.5,
  },
});
