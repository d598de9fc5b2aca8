// ─── paperTheme ──────────────────────────────────────────────────────────────
// Derives react-native-paper's theme from a palette. Each Paper component takes it as a prop,
// since PaperProvider would add Paper and its icon table to the start script.

// Paper's Babel plugin has no mapping for MD3LightTheme and MD3DarkTheme, which would bundle all of Paper.
import { DefaultTheme } from 'react-native-paper';
import type { Palette } from './palettes';

export function createPaperTheme(palette: Palette): typeof DefaultTheme {
  const { surface } = palette;
  return {
    ...DefaultTheme,
    dark: palette.isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: palette.link,
      surface,
      surfaceVariant: palette.divider,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondaryText,
      inverseSurface: surface,
      inverseOnSurface: palette.text,
      inversePrimary: palette.link,
      error: palette.error,
      backdrop: 'rgba(8,24,40,0.5)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
