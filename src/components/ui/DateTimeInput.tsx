// ─── DateTimeInput ───────────────────────────────────────────────────────────
// A labelled input for a date, a time or both, alone or as a field of a form.

import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from '@/context/TranslationContext';
import type { DateTimeBoxProps } from '@/types/dateTime';
import { DateTimeBox } from './DateTimeBox';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { IconButton } from './IconButton';

interface DateTimeInputProps extends DateTimeBoxProps, FieldFrameProps {
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

interface DateTimeFieldProps<Input extends FieldValues, Output> extends Omit<
  DateTimeInputProps,
  'value' | 'onChange' | 'errorMessage'
> {
  control: Control<Input, unknown, Output>;
  /** A field of type `number | null`. */
  name: Path<Input>;
}

export function DateTimeInput({ hint, errorMessage, isClearable = false, ...props }: DateTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChange } = props;
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={errorMessage && (Number.isNaN(value) ? t('common.invalidDate') : errorMessage)}
    >
      <DateTimeBox {...props}>
        {isClearable && value !== null && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.clearField', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </DateTimeBox>
    </FieldFrame>
  );
}

export function DateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: DateTimeFieldProps<Input, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return <DateTimeInput {...props} value={value} onChange={onChange} errorMessage={fieldState.error?.message} />;
}
