// ─── ThemeRoot ───────────────────────────────────────────────────────────────
// Supplies the palette to the app's components and the status bar.

import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { PaletteContext } from '@/context/PaletteContext';
import { appearanceStore } from '@/services/settings/appearanceStore';
import { applyPlatformTheme } from '@/theme/applyPlatformTheme';
import { palettesByBackground } from '@/theme/backgrounds';

export function ThemeRoot({ children }: PropsWithChildren): ReactElement {
  const { colorMode, background } = useStore(appearanceStore);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = palettesByBackground[background][colorMode === 'system' ? systemScheme : colorMode];
  useEffect(() => applyPlatformTheme(palette, colorMode), [colorMode, palette]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
