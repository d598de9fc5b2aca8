// ─── useBubbleColors ─────────────────────────────────────────────────────────
// The colours of content inside a bubble, which is rendered either on glass or on the accent fill.

import { usePalette } from '@/context/PaletteContext';
import { brandColors } from '@/theme/tokens';
import type { Tone } from '../ui/ThemedText';

export interface BubbleColors {
  textTone: Tone;
  secondaryTone: Tone;
  linkTone: Tone;
  link: string;
  /** The fill of code and of cards. */
  inset: string;
}

const ACCENT_COLORS: BubbleColors = {
  textTone: 'onAccent',
  secondaryTone: 'onAccent',
  linkTone: 'onAccent',
  link: brandColors.onAccent,
  inset: 'rgba(0,0,0,0.2)',
};

export function useBubbleColors(isOnAccent: boolean): BubbleColors {
  const { link, isDark } = usePalette();
  if (isOnAccent) return ACCENT_COLORS;
  const inset = isDark ? ACCENT_COLORS.inset : 'rgba(10,77,122,0.09)';
  return { textTone: 'text', secondaryTone: 'secondaryText', linkTone: 'link', link, inset };
}
