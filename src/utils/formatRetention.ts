// ─── formatRetention ────────────────────────────────────────────────────────
// The user text of a retention period.

import { t } from 'i18next';
import type { RetentionPeriod } from '@domain/retention/retentionPolicy';

const DAYS_PER_YEAR = 365;

export function formatRetentionPeriod(period: RetentionPeriod): string {
  if (period === 'forever') return t('retention.forever');
  return period % DAYS_PER_YEAR === 0
    ? t('retention.years', { count: period / DAYS_PER_YEAR })
    : t('retention.days', { count: period });
}
