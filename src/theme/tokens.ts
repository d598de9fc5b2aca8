// ─── tokens ──────────────────────────────────────────────────────────────────
// Sizes, type styles and the colours that are the same in light and dark.

import type { TextStyle } from 'react-native';

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, extraLarge: 24, screenEdge: 14 } as const;
export const radii = { small: 10, medium: 14, large: 18, extraLarge: 24, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
/** A tap within this interval and distance of the previous one is the second half of a double tap. */
export const SECOND_TAP_INTERVAL_MS = 500;
export const SECOND_TAP_RADIUS = 20;
export const SECOND_CLICK_RADIUS = 6;
export const MAX_CONTENT_WIDTH = 560;
export const WIDE_LAYOUT_MIN_WIDTH = 900;
/** Of the screen's shorter side. */
export const TABLET_MIN_SCREEN_SIZE = 600;
export const POINTER_ROW_HEIGHT = 30;
export const ATTACHMENT_WIDTH = 244;

/** Stops a browser from scrolling or zooming the page during a gesture. React Native's types lack the property. */
export const GESTURE_AREA_STYLE: object = { touchAction: 'none' };

export const DEFAULT_ICON_SIZE = 20;

export const typography = {
  display: { fontSize: 36, lineHeight: 44, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
  captionStrong: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export const brandColors = {
  /** Under icons only: white text on it is below 4.5:1. */
  iconGradient: ['#1E9CF0', '#0a72c4'],
  /** Under white text. */
  fillGradient: ['#0e78cf', '#085a9e'],
  accent: '#0a72c4',
  onAccent: '#ffffff',
  danger: '#c92a2a',
  online: '#22c55e',
  warning: '#f59e0b',
  avatarRim: 'rgba(255,255,255,0.6)',
  avatarFills: ['#0a72c4', '#7c3aed', '#0f766e', '#be185d', '#b45309', '#4338ca', '#15803d', '#9f1239'],
} as const;

export const mediaColors = {
  backdrop: '#08141a',
  /** Behind a transparent picture. Both black and white have a contrast of 3 or more on it. */
  matte: '#8a959d',
  paper: '#ffffff',
  placeholder: 'rgba(10,40,70,0.35)',
  scrim: 'rgba(0,0,0,0.65)',
} as const;

export const shadows = {
  glow: '0 4px 12px rgba(30,156,240,0.35)',
  toolbar: '0 2px 8px rgba(10,40,70,0.22)',
  overlay: '0 8px 28px rgba(10,40,70,0.3)',
} as const;
