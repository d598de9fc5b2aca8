// ─── reminderTime ────────────────────────────────────────────────────────────
// The preset times of a reminder, and the validation of a chosen one.

import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';
import * as z from '../common/zod';
import { floorToMinute, HOUR_MS, MINUTE_MS } from '../common/durations';

export const REMINDER_PRESETS = ['twentyMinutes', 'hour', 'threeHours', 'tomorrow', 'nextWeek'] as const;

export type ReminderPreset = (typeof REMINDER_PRESETS)[number];

export const MORNING_HOUR = 9;

export const reminderFormSchema = z.object({
  remindAt: z.number().nullable().pipe(z.number('time-required')),
});

/**
 * A duration counts from `serverTime`. `tomorrow` and `nextWeek` count days in the device's calendar, so a
 * daylight-saving change keeps their hour.
 */
export function getPresetTime(preset: ReminderPreset, serverTime: number, deviceTime: number): number {
  const currentMinute = floorToMinute(serverTime);
  return {
    twentyMinutes: currentMinute + 20 * MINUTE_MS,
    hour: currentMinute + HOUR_MS,
    threeHours: currentMinute + 3 * HOUR_MS,
    tomorrow: addDays(deviceTime, 1).setHours(MORNING_HOUR, 0, 0, 0),
    nextWeek: nextMonday(deviceTime).setHours(MORNING_HOUR, 0, 0, 0),
  }[preset];
}
