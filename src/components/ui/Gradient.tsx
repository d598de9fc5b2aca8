// ─── Gradient ────────────────────────────────────────────────────────────────
// A view with a vertical gradient as its background.

import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

export type GradientProps = ViewProps & Pick<LinearGradientProps, 'colors'>;

export const Gradient: ComponentType<GradientProps> = LinearGradient;
