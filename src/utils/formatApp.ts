// ─── formatApp ───────────────────────────────────────────────────────────────
// The user text of an app's last use and of its failures.

import { t } from 'i18next';
import type { AppDetails, AppFailure } from '@domain/apps/app';
import { formatDateTime } from './formatDate';

export function formatLastUse({ lastUsedAt }: Pick<AppDetails, 'lastUsedAt'>): string {
  return lastUsedAt === null ? t('apps.neverUsed') : t('apps.lastUsed', { time: formatDateTime(lastUsedAt) });
}

export function formatFailure({ errorName }: AppFailure): string {
  const texts: Record<string, string> = t('apps.failureTexts', { returnObjects: true });
  return texts[errorName] ?? t('apps.otherFailure');
}
