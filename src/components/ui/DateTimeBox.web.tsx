// ─── DateTimeBox.web ─────────────────────────────────────────────────────────
// The browser's own date, time or date-and-time input, in the device's time zone.

import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useRef, useState, type CSSProperties, type PropsWithChildren, type ReactElement } from 'react';
import { usePalette } from '@/context/PaletteContext';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import type { DateTimeBoxProps } from '@/types/dateTime';
import { InputSurface } from './InputSurface';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};
/** Without a `max` attribute, the year segment takes six digits. */
const DEFAULT_MAX_VALUE = new Date(9999, 0, 1, 23, 59).getTime();

export function DateTimeBox({
  label,
  mode,
  value,
  onChange,
  minValue,
  maxValue = DEFAULT_MAX_VALUE,
  children,
}: PropsWithChildren<DateTimeBoxProps>): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // While a segment is empty the element's value is '', and rendering `value` would overwrite the other segments.
  const [isIncomplete, setIsIncomplete] = useState(false);
  const { type, pattern } = INPUT_FORMATS[mode];

  const inputRef = useRef<HTMLInputElement>(null);
  // React sees '' both before and after an impossible date is cleared, so it leaves the segments as they are.
  useEffect(() => {
    if (value === null && !isFocused && inputRef.current?.validity.badInput) inputRef.current.value = '';
  }, [isFocused, value]);

  const handleChange = ({ value: text, validity }: HTMLInputElement): void => {
    const dayPrefix = mode === 'time' ? `${lightFormat(value ?? Date.now(), INPUT_FORMATS.date.pattern)}T` : '';
    const time = text === '' ? NaN : parseISO(dayPrefix + text).getTime();
    setIsIncomplete(Number.isNaN(time));
    onChange(text === '' && !validity.badInput ? null : time);
  };
  // A browser fires no change event between an empty input and one without a valid date.
  const reportEmptyValue = (input: HTMLInputElement): void => {
    if (input.value === '' && input.validity.badInput !== Number.isNaN(value)) handleChange(input);
  };

  return (
    <InputSurface isFocused={isFocused}>
      <input
        ref={inputRef}
        type={type}
        aria-label={label}
        value={value === null || Number.isNaN(value) || isIncomplete ? '' : lightFormat(value, pattern)}
        min={minValue === undefined ? undefined : lightFormat(minValue, pattern)}
        max={lightFormat(maxValue, pattern)}
        onChange={({ target }) => handleChange(target)}
        onKeyUp={({ currentTarget }) => reportEmptyValue(currentTarget)}
        onFocus={() => setIsFocused(true)}
        onBlur={({ currentTarget }) => {
          reportEmptyValue(currentTarget);
          setIsFocused(false);
          setIsIncomplete(false);
        }}
        style={{ ...inputStyle, color: palette.text, colorScheme: palette.isDark ? 'dark' : 'light' }}
      />
      {children}
    </InputSurface>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: MIN_TOUCH_SIZE,
  padding: `0 ${spacing.screenEdge}px`,
  border: 'none',
  outline: 'none',
  background: 'transparent',
  font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
