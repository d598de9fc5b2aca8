// ─── PaletteContext ──────────────────────────────────────────────────────────
// The current colours.

import { memoize } from 'es-toolkit';
import { createContext, use } from 'react';
import { lightPalette, type Palette } from '@/theme/palettes';

export const PaletteContext = createContext<Palette>(lightPalette);

export function usePalette(): Palette {
  return use(PaletteContext);
}

const getOverlayPalette = memoize((palette: Palette): Palette => {
  const { isDark, bevel, divider } = palette;
  return isDark ? palette : { ...palette, bevel: { ...bevel, borderTopColor: divider, borderLeftColor: divider } };
});

/** The colours for the content of a sheet, popover or dialog, on whose light surface a white edge is invisible. */
export function useOverlayPalette(): Palette {
  return getOverlayPalette(usePalette());
}
