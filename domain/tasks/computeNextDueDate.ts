// ─── computeNextDueDate ──────────────────────────────────────────────────────
// The due date of the next occurrence of a repeating task. All dates are calendar dates.

import { DAY_MS } from '../common/durations';
import type { TaskRecurrence } from './task';

const WEEKEND_DAYS = [0, 6];

/** A day that the month lacks becomes its last day. */
function addMonths(calendarDate: number, monthCount: number): number {
  const date = new Date(calendarDate);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + monthCount];
  return Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0));
}

const ADD_PERIODS: Record<TaskRecurrence, (startDate: number, periodCount: number) => number> = {
  daily: (date, count) => date + count * DAY_MS,
  weekdays: (date, count) => date + count * DAY_MS,
  weekly: (date, count) => date + count * 7 * DAY_MS,
  monthly: addMonths,
  yearly: (date, count) => addMonths(date, count * 12),
};

/** The first occurrence later than `afterDate`, counted from `startDate`. */
export function computeNextDueDate(recurrence: TaskRecurrence, startDate: number, afterDate: number): number {
  for (let periodCount = 1; ; periodCount += 1) {
    const date = ADD_PERIODS[recurrence](startDate, periodCount);
    const isSkipped = recurrence === 'weekdays' && WEEKEND_DAYS.includes(new Date(date).getUTCDay());
    if (date > afterDate && !isSkipped) return date;
  }
}
