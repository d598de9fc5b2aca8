// ─── BackgroundPicker ────────────────────────────────────────────────────────
// A grid of gradient swatches, shown in the current colour scheme.

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { BACKGROUND_NAMES, palettesByBackground, type BackgroundName } from '@/theme/backgrounds';
import { radii, spacing } from '@/theme/tokens';
import { FieldFrame } from '../ui/FieldFrame';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

interface BackgroundPickerProps {
  selectedName: BackgroundName;
  onSelect: (name: BackgroundName) => void;
}

export function BackgroundPicker({ selectedName, onSelect }: BackgroundPickerProps): ReactElement {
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

const styles = StyleSheet.create({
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
