// ─── dateTime ────────────────────────────────────────────────────────────────
// The contract of the date and time pickers of phones and browsers. Times are epoch milliseconds.

export type DateTimeMode = 'date' | 'time' | 'datetime';

export interface DateTimeBoxProps {
  /** The accessible name. */
  label: string;
  /** `date` yields the start of the local day. `time` keeps the day of `value`, or takes today if it is null. */
  mode: DateTimeMode;
  /** NaN while what a browser's input shows is incomplete or does not exist, such as 31 April. */
  value: number | null;
  /** Receives null when the user clears the input, which a browser always allows. */
  onChange: (value: number | null) => void;
  /** `minValue` and `maxValue` limit the calendar only. A typed value can be outside them, so validate it. */
  minValue?: number;
  maxValue?: number;
}
