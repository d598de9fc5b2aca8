// ─── reminderTime ────────────────────────────────────────────────────────────
// The preset times of a reminder, and the validation of a chosen one.

import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';
import { z } from 'zod';
import { floorToMinute, HOUR_MS, MINUTE_MS } from '../common/durations';

export const REMINDER_PRESETS = ['twentyMinutes', 'hour', 'threeHours', 'tomorrow', 'nextWeek'] as const;

const MORNING_HOUR = 9;

export const reminderFormSchema = z.object({
  remindAt: z
    .number()
    .nullable()
    .pipe(z.number('time-required').refine((time) => time > Date.now(), 'time-in-past')),
});

/** `tomorrow` and `nextWeek` count calendar days in the device's time zone, so a daylight-saving change keeps their hour. */
export function getPresetTime(preset: (typeof REMINDER_PRESETS)[number], now: number): number {
  const currentMinute = floorToMinute(now);
  return {
    twentyMinutes: currentMinute + 20 * MINUTE_MS,
    hour: currentMinute + HOUR_MS,
    threeHours: currentMinute + 3 * HOUR_MS,
    tomorrow: addDays(now, 1).setHours(MORNING_HOUR, 0, 0, 0),
    nextWeek: nextMonday(now).setHours(MORNING_HOUR, 0, 0, 0),
  }[preset];
}
