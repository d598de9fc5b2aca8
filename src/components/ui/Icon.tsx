// ─── Icon ────────────────────────────────────────────────────────────────────
// A decorative Ionicon. The control around it carries the accessible name.

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { usePalette } from '@/context/PaletteContext';
import { DEFAULT_ICON_SIZE } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { getToneColor, type Tone } from './ThemedText';

export interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = DEFAULT_ICON_SIZE, tone = 'text' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={getToneColor(usePalette(), tone)} />;
}
