import { computeContrast, flattenColors } from '../../../tests/support/contrast';
import { palettesByBackground } from '../backgrounds';
import { brandColors } from '../tokens';

const palettes = Object.entries(palettesByBackground).flatMap(([name, pair]) =>
  Object.values(pair).map((palette) => ({ name, ...palette })),
);

test.each(palettes)('text has a contrast of 4.5 on every fill of $name (isDark: $isDark)', (palette) => {
  const fills = palette.background.flatMap((background) => [
    background,
    flattenColors(palette.card, background),
    flattenColors(palette.field, background),
    flattenColors(palette.mentionBubble, background),
  ]);
  for (const fill of [...fills, palette.surface, palette.popover]) {
    for (const tone of ['text', 'secondaryText', 'link', 'error'])
      expect(computeContrast(palette[tone], fill)).toBeGreaterThanOrEqual(4.5);
  }
});

test.each(palettes)('highlighted code has a contrast of 4.5 in every bubble of $name (isDark: $isDark)', (palette) => {
  const fills = palette.background.flatMap((background) =>
    [palette.field, palette.mentionBubble].map((bubble) =>
      flattenColors(palette.code, flattenColors(bubble, background)),
    ),
  );
  for (const fill of [...fills, palette.surface]) {
    for (const color of Object.values(palette.syntax)) expect(computeContrast(color, fill)).toBeGreaterThanOrEqual(4.5);
  }
});

test.each([...brandColors.fillGradient, ...brandColors.avatarFills, brandColors.danger])(
  'white text has a contrast of 4.5 on %s',
  (fill) => {
    expect(computeContrast(brandColors.onAccent, fill)).toBeGreaterThanOrEqual(4.5);
  },
);
