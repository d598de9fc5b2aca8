// ─── Icon ────────────────────────────────────────────────────────────────────
// A decorative Ionicon. The control around it carries the accessible name.

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { usePalette } from '@/context/PaletteContext';
import type { IconName } from '@/types/icons';
import { getToneColor, type Tone } from './ThemedText';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={getToneColor(usePalette(), tone)} />;
}
