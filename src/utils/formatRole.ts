// ─── formatRole ──────────────────────────────────────────────────────────────
// The label of a guest's role, with their end date.

import { t } from 'i18next';
import { formatDate } from './formatDate';

export function formatGuestTerm(accessEndsAt: number | null | undefined): string {
  return accessEndsAt ? t('guests.until', { date: formatDate(accessEndsAt) }) : t('invitations.roles.guest');
}
