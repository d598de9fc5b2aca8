// ─── palettes ────────────────────────────────────────────────────────────────
// The colours that differ between light and dark.

import type { ViewStyle } from 'react-native';

export const COLOR_MODES = ['system', 'light', 'dark'] as const;

export type ColorMode = (typeof COLOR_MODES)[number];

export type SyntaxCategory = 'comment' | 'keyword' | 'string' | 'constant' | 'name';

export interface Palette {
  isDark: boolean;
  background: readonly [string, string, string];
  text: string;
  secondaryText: string;
  link: string;
  error: string;
  /** The mark of a decision. */
  decision: string;
  card: string;
  /** Inputs and received bubbles. */
  field: string;
  /** Opaque: sheets and dialogs. */
  surface: string;
  /** Opaque: popovers and the hover bar. */
  popover: string;
  /** Behind the row or menu item under the pointer. */
  hover: string;
  divider: string;
  highlight: string;
  /** Opaque: behind a search match. */
  mentionFill: string;
  /** A bubble that mentions the user. */
  mentionBubble: string;
  code: string;
  syntax: Record<SyntaxCategory, string>;
  bevel: ViewStyle;
}

function createBevel(
  borderTopColor: string,
  borderLeftColor: string,
  borderRightColor: string,
  borderBottomColor: string,
): ViewStyle {
  return { borderWidth: 1.5, borderTopColor, borderLeftColor, borderRightColor, borderBottomColor };
}

export const lightPalette: Palette = {
  isDark: false,
  background: ['#87CEEB', '#C5E8F7', '#E8F6FF'],
  text: '#1a2840',
  secondaryText: '#34506b',
  link: '#074f8c',
  error: '#9c1c1c',
  decision: '#14653a',
  card: 'rgba(255,255,255,0.22)',
  field: 'rgba(255,255,255,0.62)',
  surface: '#E8F6FF',
  popover: '#ffffff',
  hover: 'rgba(10,77,122,0.08)',
  divider: 'rgba(10,77,122,0.16)',
  highlight: 'rgba(255,214,102,0.55)',
  mentionFill: '#ffe7a3',
  mentionBubble: '#fff4d6',
  code: 'rgba(10,77,122,0.08)',
  syntax: { comment: '#465a6e', keyword: '#a3173a', string: '#14602f', constant: '#074f8c', name: '#6427b0' },
  bevel: createBevel(
    'rgba(255,255,255,0.85)',
    'rgba(255,255,255,0.55)',
    'rgba(10,77,122,0.22)',
    'rgba(10,77,122,0.35)',
  ),
};

export const darkPalette: Palette = {
  isDark: true,
  background: ['#0f2027', '#203a43', '#2c5364'],
  text: '#ffffff',
  secondaryText: '#c9dbe6',
  link: '#b3e0ff',
  error: '#ffcccc',
  decision: '#86efac',
  card: 'rgba(255,255,255,0.04)',
  field: 'rgba(255,255,255,0.08)',
  surface: '#203a43',
  popover: '#182f38',
  hover: 'rgba(255,255,255,0.08)',
  divider: 'rgba(179,224,255,0.16)',
  highlight: 'rgba(245,158,11,0.22)',
  mentionFill: '#7a5410',
  mentionBubble: 'rgba(245,158,11,0.2)',
  code: 'rgba(0,0,0,0.28)',
  syntax: { comment: '#b8c9d4', keyword: '#ffb3c1', string: '#9be9b4', constant: '#a5d8ff', name: '#dcc2ff' },
  bevel: createBevel(
    'rgba(255,255,255,0.45)',
    'rgba(255,255,255,0.3)',
    'rgba(255,255,255,0.2)',
    'rgba(255,255,255,0.16)',
  ),
};
