// ─── PaletteContext ──────────────────────────────────────────────────────────
// The current colours.

import { createContext, use } from 'react';
import { lightPalette, type Palette } from '@/theme/palettes';

export const PaletteContext = createContext<Palette>(lightPalette);

export function usePalette(): Palette {
  return use(PaletteContext);
}
