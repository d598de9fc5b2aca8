// ─── Gradient.web ────────────────────────────────────────────────────────────
// A CSS gradient. expo-linear-gradient measures each view and renders it again, which a vertical one does not need.

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleCache } from '@/theme/cachedStyles';
import type { GradientProps } from './Gradient';

const getGradientStyle = createStyleCache((colorList: string): object => ({
  backgroundImage: `linear-gradient(${colorList})`,
}));

export function Gradient({ colors, style, ...props }: GradientProps): ReactElement {
  return <View {...props} style={[style, getGradientStyle(colors.join())]} />;
}
