// ─── formatDueDate ───────────────────────────────────────────────────────────
// Formats a task's due date for display. `dueAt` and `today` are calendar dates, so no time zone shifts the day.

import { memoize } from 'es-toolkit';
import { t } from 'i18next';
import { DAY_MS } from '@domain/common/durations';

const ADJACENT_DAYS = ['yesterday', 'today', 'tomorrow'] as const;
const DAYS_PER_WEEK = 7;

const getFormatters = memoize((width: 'long' | 'short') => ({
  weekday: new Intl.DateTimeFormat(undefined, { timeZone: 'UTC', weekday: width }),
  date: new Intl.DateTimeFormat(undefined, { timeZone: 'UTC', day: 'numeric', month: width }),
  dateWithYear: new Intl.DateTimeFormat(undefined, {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  }),
}));

/** `long` yields "Today", "Friday" or "15 March", and `short` "due today", "due Fri" or "due 15 Mar". */
export function formatDueDate(dueAt: number, today: number, width: 'long' | 'short'): string {
  const dayOffset = (dueAt - today) / DAY_MS;
  const adjacentDay = ADJACENT_DAYS[dayOffset + 1];
  if (adjacentDay) return t(`tasks.dueDates.${width}.${adjacentDay}`);
  const dateFormat = new Date(dueAt).getUTCFullYear() === new Date(today).getUTCFullYear() ? 'date' : 'dateWithYear';
  const format = dayOffset > 0 && dayOffset < DAYS_PER_WEEK ? 'weekday' : dateFormat;
  return t(`tasks.dueDates.${width}.date`, { date: getFormatters(width)[format].format(dueAt) });
}
