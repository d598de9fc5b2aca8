// ─── FormField ───────────────────────────────────────────────────────────────
// A labelled form input with its hint or error below it.

import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Platform } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

/** Keeps the focus in the field when Enter submits a form that is then rejected. */
const browserProps = Platform.select({ web: { blurOnSubmit: false } });

export interface FormFieldProps<Input extends FieldValues, Output> extends InputBoxProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  hint?: string;
}

export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  hint,
  secureTextEntry,
  ...props
}: FormFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = secureTextEntry && (
    <IconButton
      variant="plain"
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
      isRepeatable
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <FieldFrame label={props.label} hint={hint} errorMessage={fieldState.error?.message}>
      <InputBox
        trailing={revealButton}
        aria-invalid={fieldState.invalid}
        {...browserProps}
        {...props}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        secureTextEntry={secureTextEntry && !isRevealed}
      />
    </FieldFrame>
  );
}
