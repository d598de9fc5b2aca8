// ─── formatDate ──────────────────────────────────────────────────────────────
// Formats dates and times for display, in the device's locale and time zone.

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isThisYear } from 'date-fns/isThisYear';
import { memoize } from 'es-toolkit';
import { t } from 'i18next';

const FORMAT_OPTIONS = {
  time: { timeStyle: 'short' },
  shortWeekday: { weekday: 'short' },
  shortDate: { day: 'numeric', month: 'short' },
  shortDateWithYear: { dateStyle: 'medium' },
  longDate: { weekday: 'long', day: 'numeric', month: 'long' },
  longDateWithYear: { dateStyle: 'long' },
  month: { month: 'long' },
  monthWithYear: { month: 'long', year: 'numeric' },
  dateTime: { dateStyle: 'medium', timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const getFormatter = memoize(
  (name: keyof typeof FORMAT_OPTIONS) => new Intl.DateTimeFormat(undefined, FORMAT_OPTIONS[name]),
);

export function formatTime(time: number): string {
  return getFormatter('time').format(time);
}

export function formatDate(time: number): string {
  return getFormatter('shortDateWithYear').format(time);
}

export function formatDateTime(time: number): string {
  return getFormatter('dateTime').format(time);
}

/** "Today", "Yesterday" or a full date. */
export function formatDay(time: number): string {
  const ageInDays = differenceInCalendarDays(Date.now(), time);
  if (ageInDays === 0) return t('common.today');
  if (ageInDays === 1) return t('common.yesterday');
  return getFormatter(isThisYear(time) ? 'longDate' : 'longDateWithYear').format(time);
}

/** "This week" for the last seven days, and otherwise the month. */
export function formatPeriod(time: number): string {
  if (differenceInCalendarDays(Date.now(), time) < 7) return t('common.thisWeek');
  return getFormatter(isThisYear(time) ? 'month' : 'monthWithYear').format(time);
}

/** As `formatListTime`, with "Today" instead of a time. */
export function formatListDay(time: number): string {
  return differenceInCalendarDays(Date.now(), time) <= 0 ? t('common.today') : formatListTime(time);
}

/** The shortest unambiguous form, for list rows: a time, "Yesterday", a weekday or a date. */
export function formatListTime(time: number): string {
  const ageInDays = differenceInCalendarDays(Date.now(), time);
  if (ageInDays <= 0) return formatTime(time);
  if (ageInDays === 1) return t('common.yesterday');
  if (ageInDays < 7) return getFormatter('shortWeekday').format(time);
  return getFormatter(isThisYear(time) ? 'shortDate' : 'shortDateWithYear').format(time);
}
