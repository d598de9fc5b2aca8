// ─── Icon.web ────────────────────────────────────────────────────────────────
// An Ionicon as one text element. The library's component renders each icon twice, before and after its font has loaded,
// although a browser itself hides text until then.

import Ionicons from '@expo/vector-icons/Ionicons';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { createStyleCache, getColorStyle } from '@/theme/cachedStyles';
import { DEFAULT_ICON_SIZE } from '@/theme/tokens';
import type { IconProps } from './Icon';
import { getToneColor } from './ThemedText';

// It rejects after 12 seconds, but the browser goes on loading the font.
Ionicons.loadFont().catch(noop);

const getGlyphStyle = createStyleCache((fontSize: number) => ({
  fontSize,
  fontFamily: Ionicons.getFontFamily(),
  fontWeight: 'normal',
  fontStyle: 'normal',
  userSelect: 'none',
}));

export function Icon({ name, size = DEFAULT_ICON_SIZE, tone = 'text' }: IconProps): ReactElement {
  return (
    <Text aria-hidden style={[getGlyphStyle(size), getColorStyle(getToneColor(usePalette(), tone))]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}
