// ─── applyPlatformTheme ──────────────────────────────────────────────────────
// Makes the system's pickers, share sheet and root view follow the app's appearance.

import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { ColorMode, Palette } from './palettes';

export function applyPlatformTheme(palette: Palette, colorMode: ColorMode): void {
  Appearance.setColorScheme(colorMode === 'system' ? 'unspecified' : colorMode);
  void setBackgroundColorAsync(palette.background[0]);
}
