// ─── GlassCard ───────────────────────────────────────────────────────────────
// A translucent surface with the bevelled border.

import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { createStyleCache } from '@/theme/cachedStyles';
import { radii } from '@/theme/tokens';

interface GlassCardProps extends ViewProps {
  fill?: 'card' | 'field' | 'surface' | 'mentionBubble';
}

const getBorderStyle = createStyleCache((bevel: ViewStyle) => ({ ...bevel, borderRadius: radii.large }));
const getFillStyle = createStyleCache((backgroundColor: string) => ({ backgroundColor }));

export function GlassCard({ fill = 'card', style, ...props }: GlassCardProps): ReactElement {
  const palette = usePalette();
  return <View {...props} style={[getBorderStyle(palette.bevel), getFillStyle(palette[fill]), style]} />;
}
