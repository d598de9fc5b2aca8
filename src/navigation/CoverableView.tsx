// ─── CoverableView ───────────────────────────────────────────────────────────
// Hides a screen but keeps its layout. Under `display: none` its lists would measure 0 and lose their position.

import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

const coveredStyle = Platform.select<object>({
  // `visibility` also removes the screen from the tab order and the browser's text search.
  web: { visibility: 'hidden' },
  default: { opacity: 0, pointerEvents: 'none' },
});

export function CoverableView({ isCovered, style, ...props }: ViewProps & { isCovered: boolean }): ReactElement {
  return <View {...props} collapsable={false} aria-hidden={isCovered} style={[style, isCovered && coveredStyle]} />;
}
