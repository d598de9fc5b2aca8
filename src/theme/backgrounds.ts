// ─── backgrounds ─────────────────────────────────────────────────────────────
// The background gradients that a user can choose, each as a light and a dark palette.

import { darkPalette, lightPalette, type Palette } from './palettes';

export const BACKGROUND_NAMES = ['sky', 'lavender', 'mint', 'peach', 'rose', 'slate'] as const;

export type BackgroundName = (typeof BACKGROUND_NAMES)[number];

type PalettePair = Record<'light' | 'dark', Palette>;

function createPalettes(lightGradient: Palette['background'], darkGradient: Palette['background']): PalettePair {
  return {
    light: { ...lightPalette, background: lightGradient, surface: lightGradient[2] },
    dark: { ...darkPalette, background: darkGradient, surface: darkGradient[1] },
  };
}

export const palettesByBackground: Record<BackgroundName, PalettePair> = {
  sky: { light: lightPalette, dark: darkPalette },
  lavender: createPalettes(['#CFC0F7', '#DDDDFB', '#F1F0FF'], ['#0f0c29', '#26224f', '#3a3470']),
  mint: createPalettes(['#93DCC6', '#C6EFE0', '#EBFAF3'], ['#0b211c', '#163a31', '#1f5043']),
  peach: createPalettes(['#FBBF9F', '#FCE0BD', '#FFF5E8'], ['#26150e', '#42271a', '#5c3823']),
  rose: createPalettes(['#F8B9D4', '#FBD9E6', '#FFF0F5'], ['#260e1b', '#451b33', '#5f2846']),
  slate: createPalettes(['#C3CCD8', '#DDE3EA', '#F4F6F9'], ['#111418', '#1f252d', '#303945']),
};
