// ─── FilterValuePill ─────────────────────────────────────────────────────────
// The pill that opens a filter's sheet. It shows the filter's value, or its label while the filter is not set.

import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from '@/context/TranslationContext';
import { SelectablePill } from '../ui/SelectablePill';

interface FilterValuePillProps extends Pick<
  ComponentProps<typeof SelectablePill>,
  'label' | 'surfaceStyle' | 'onPress'
> {
  value: string | null;
}

export function FilterValuePill({ label, value, ...pillProps }: FilterValuePillProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectablePill
      label={value ?? label}
      aria-label={value === null ? label : t('search.filterValue', { label, value })}
      isSelected={value !== null}
      {...pillProps}
    />
  );
}
