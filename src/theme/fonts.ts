// ─── fonts ───────────────────────────────────────────────────────────────────
// Font families other than the system font.

import { Platform } from 'react-native';

export const MONOSPACE_FONT_FAMILY = Platform.select({
  ios: 'Menlo',
  web: 'ui-monospace, Menlo, Consolas, monospace',
  default: 'monospace',
});
