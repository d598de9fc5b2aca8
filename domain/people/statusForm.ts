// ─── statusForm ──────────────────────────────────────────────────────────────
// The choices of the status form, and their conversion to a status with an expiry time.

import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';
import { startOfDay } from 'date-fns/startOfDay';
import * as z from '../common/zod';
import { floorToMinute, HOUR_MS, MINUTE_MS } from '../common/durations';
import { customStatusSchema, type CustomStatus } from './memberProfile';

export const STATUS_DURATIONS = ['never', 'halfHour', 'hour', 'fourHours', 'today', 'week', 'custom'] as const;

export const statusFormSchema = customStatusSchema
  .extend({ duration: z.enum(STATUS_DURATIONS) })
  .refine(({ duration, expiresAt }) => duration !== 'custom' || expiresAt !== null, {
    path: ['expiresAt'],
    error: 'time-required',
  });

export type StatusFormValues = z.output<typeof statusFormSchema>;

/** `today` and `week` end at midnight in the device's time zone, the week on Sunday night. */
export function buildCustomStatus({ emoji, text, duration, expiresAt }: StatusFormValues, now: number): CustomStatus {
  const currentMinute = floorToMinute(now);
  const expiryTimes = {
    never: null,
    halfHour: currentMinute + 30 * MINUTE_MS,
    hour: currentMinute + HOUR_MS,
    fourHours: currentMinute + 4 * HOUR_MS,
    today: startOfDay(addDays(now, 1)).getTime(),
    week: startOfDay(nextMonday(now)).getTime(),
    custom: expiresAt,
  };
  return { emoji, text, expiresAt: expiryTimes[duration] };
}
