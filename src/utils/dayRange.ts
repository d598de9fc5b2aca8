// ─── dayRange ────────────────────────────────────────────────────────────────
// Converts between the local days that a user picks and the time bounds of a search.

import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { t } from 'i18next';
import type { SearchFilters } from '@domain/search/searchCallables';
import { formatDate } from './formatDate';

export type TimeBounds = Pick<SearchFilters, 'startTime' | 'endTime'>;

/** Both days are included, and each is given by any time within it. Null leaves that end open. */
interface DayRange {
  firstDay: number | null;
  lastDay: number | null;
}

export function convertToTimeBounds({ firstDay, lastDay }: DayRange): TimeBounds {
  return {
    startTime: firstDay === null ? null : startOfDay(firstDay).getTime(),
    endTime: lastDay === null ? null : startOfDay(addDays(lastDay, 1)).getTime(),
  };
}

export function convertToDayRange({ startTime, endTime }: TimeBounds): DayRange {
  return { firstDay: startTime, lastDay: endTime === null ? null : startOfDay(endTime - 1).getTime() };
}

/** The range of `dayCount` days that ends today. */
export function getRecentDayRange(dayCount: number): DayRange {
  return { firstDay: addDays(Date.now(), 1 - dayCount).getTime(), lastDay: Date.now() };
}

/** Null when both ends are open. */
export function formatDayRange({ firstDay, lastDay }: DayRange): string | null {
  if (firstDay === null) return lastDay === null ? null : t('search.dates.until', { date: formatDate(lastDay) });
  if (lastDay === null) return t('search.dates.since', { date: formatDate(firstDay) });
  const [firstLabel, lastLabel] = [formatDate(firstDay), formatDate(lastDay)];
  return firstLabel === lastLabel ? firstLabel : t('search.dates.range', { first: firstLabel, last: lastLabel });
}
