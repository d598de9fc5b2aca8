// ─── SwitchRow ───────────────────────────────────────────────────────────────
// A row with an on/off switch.

import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { usePalette } from '@/context/PaletteContext';
import { createPaperTheme } from '@/theme/paperTheme';
import { brandColors } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, isDisabled, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          theme={createPaperTheme(palette)}
          color={brandColors.iconGradient[0]}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
        />
      }
    />
  );
}
