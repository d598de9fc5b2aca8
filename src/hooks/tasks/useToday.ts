// ─── useToday ────────────────────────────────────────────────────────────────
// The device's calendar date, which changes at local midnight.

import { convertToCalendarDate } from '@domain/common/calendarDates';
import { useCurrentMinute } from '../common/useCurrentMinute';

export function useToday(): number {
  return convertToCalendarDate(useCurrentMinute());
}
