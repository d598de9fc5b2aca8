// ─── formatAvailability ──────────────────────────────────────────────────────
// Formats a member's presence, status and local time for display.

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { attempt } from 'es-toolkit';
import { t } from 'i18next';
import type { CustomStatus } from '@domain/people/memberProfile';
import { formatDateTime, formatTime } from './formatDate';

/** Omits the date if it is today's. */
function formatNearTime(time: number): string {
  return differenceInCalendarDays(time, Date.now()) === 0 ? formatTime(time) : formatDateTime(time);
}

export function formatPresence({ isOnline, updatedAt }: { isOnline: boolean; updatedAt: number }): string {
  return isOnline ? t('people.online') : t('people.lastSeen', { time: formatNearTime(updatedAt) });
}

export function formatStatus({ emoji, text }: CustomStatus): string {
  return `${emoji} ${text}`;
}

export function formatStatusExpiry({ expiresAt }: CustomStatus): string | undefined {
  return expiresAt === null ? undefined : t('people.statusUntil', { time: formatNearTime(expiresAt) });
}

/** Null if this device's time zone database lacks `timeZone`. */
export function formatLocalTime(time: number, timeZone: string): string | null {
  const options = { weekday: 'long', hour: 'numeric', minute: '2-digit', timeZone } as const;
  return attempt(() => new Intl.DateTimeFormat(undefined, options).format(time))[1];
}
