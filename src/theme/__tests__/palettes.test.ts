import { computeContrast, flattenColors } from '../../../tests/support/contrast';
import { darkPalette, lightPalette } from '../palettes';
import { brandColors } from '../tokens';

test.each([lightPalette, darkPalette])('text has a contrast of 4.5 on every fill (isDark: $isDark)', (palette) => {
  const fills = palette.background.flatMap((background) => [
    background,
    flattenColors(palette.card, background),
    flattenColors(palette.field, background),
  ]);
  for (const fill of [...fills, palette.surface]) {
    for (const tone of ['text', 'secondaryText', 'link', 'error'])
      expect(computeContrast(palette[tone], fill)).toBeGreaterThanOrEqual(4.5);
  }
});

test.each([...brandColors.fillGradient, ...brandColors.avatarFills, brandColors.danger])(
  'white text has a contrast of 4.5 on %s',
  (fill) => {
    expect(computeContrast(brandColors.onAccent, fill)).toBeGreaterThanOrEqual(4.5);
  },
);
