// ─── timeZones ───────────────────────────────────────────────────────────────
// Local time in a member's time zone.

import { attempt, memoize } from 'es-toolkit';

/** Rules cannot validate a zone's name, so an unknown one is treated as UTC instead of failing every recipient. */
const getLocalTimeFormat = memoize((timeZone: string): Intl.DateTimeFormat => {
  const options = {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  } as const;
  return attempt(() => new Intl.DateTimeFormat('en-US', options))[1] ?? getLocalTimeFormat('UTC');
});

/** Returns a Date whose UTC fields are the local date, hour and minute of `time` in `timeZone`. */
export function getWallClockTime(time: number, timeZone: string): Date {
  const parts = getLocalTimeFormat(timeZone).formatToParts(time);
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return new Date(`${year}-${month}-${day}T${hour}:${minute}Z`);
}
