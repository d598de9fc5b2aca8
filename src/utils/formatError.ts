// ─── formatError ─────────────────────────────────────────────────────────────
// The user text of any error.

import { t } from 'i18next';
import { normalizeError } from '@/services/common/normalizeError';

export function formatError(error: unknown): string {
  const { code, values } = normalizeError(error);
  return t(`errors.${code}`, { replace: values });
}
