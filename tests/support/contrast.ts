// ─── contrast ────────────────────────────────────────────────────────────────
// WCAG contrast, which axe cannot compute over a gradient.

import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export function computeContrast(foreground: string, background: string): number {
  return colord(foreground).contrast(background);
}

/** The opaque colour of `overlay` on `background`. */
export function flattenColors(overlay: string, background: string): string {
  const [top, bottom] = [colord(overlay).toRgb(), colord(background).toRgb()];
  const blendChannel = (channel: 'r' | 'g' | 'b') => top[channel] * top.a + bottom[channel] * (1 - top.a);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}
