// ─── calendarDates ───────────────────────────────────────────────────────────
// Dates without a time zone. A calendar date is encoded as the epoch milliseconds of its midnight in UTC.

/** An IANA name. */
export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The date that `time` has in this device's time zone. */
export function convertToCalendarDate(time: number): number {
  const localDate = new Date(time);
  // Unlike Date.UTC and the constructor, the setters keep the years 0 to 99, which occur while a year is typed.
  return new Date(0).setUTCFullYear(localDate.getFullYear(), localDate.getMonth(), localDate.getDate());
}

/** The time at which `calendarDate` begins in this device's time zone. */
export function convertToLocalMidnight(calendarDate: number): number {
  const utcDate = new Date(calendarDate);
  return new Date(2000, 0).setFullYear(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate());
}
