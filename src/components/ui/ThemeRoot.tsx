// ─── ThemeRoot ───────────────────────────────────────────────────────────────
// Supplies the palette to the app's components, react-native-paper and the status bar.

import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ComponentProps, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { PaletteContext } from '@/context/PaletteContext';
import { appearanceStore } from '@/services/settings/appearanceStore';
import { applyPlatformTheme } from '@/theme/applyPlatformTheme';
import { palettesByBackground } from '@/theme/backgrounds';
import { createPaperTheme } from '@/theme/paperTheme';
import type { IconName } from '@/types/icons';

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Ionicons name={name as IconName} size={size} color={color} />,
};

export function ThemeRoot({ children }: PropsWithChildren): ReactElement {
  const { colorMode, background } = useStore(appearanceStore);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = palettesByBackground[background][colorMode === 'system' ? systemScheme : colorMode];
  useEffect(() => applyPlatformTheme(palette, colorMode), [colorMode, palette]);
  const paperTheme = useMemo(() => createPaperTheme(palette), [palette]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        {children}
      </PaperProvider>
    </PaletteContext>
  );
}
