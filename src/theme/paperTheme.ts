// ─── paperTheme ──────────────────────────────────────────────────────────────
// Derives react-native-paper's theme from a palette.

import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Palette } from './palettes';

export function createPaperTheme(palette: Palette): MD3Theme {
  const base = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  const { surface } = palette;
  return {
    ...base,
    colors: {
      ...base.colors,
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
