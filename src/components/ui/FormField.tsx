// ─── FormField ───────────────────────────────────────────────────────────────
// A labelled form input with its hint or error below it.

import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isErrorCode } from '@domain/common/errors';
import { spacing } from '@/theme/tokens';
import { ErrorText } from './ErrorText';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { ThemedText } from './ThemedText';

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
  const errorMessage = fieldState.error?.message;
  const revealButton = secureTextEntry && (
    <IconButton
      variant="plain"
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <View style={styles.field}>
      <ThemedText variant="secondaryStrong" aria-hidden>
        {props.label}
      </ThemedText>
      <InputBox
        trailing={revealButton}
        {...props}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        secureTextEntry={secureTextEntry && !isRevealed}
      />
      {errorMessage !== undefined && (
        <ErrorText text={isErrorCode(errorMessage) ? t(`errors.${errorMessage}`) : errorMessage} />
      )}
      {errorMessage === undefined && hint !== undefined && (
        <ThemedText variant="secondary" tone="secondaryText">
          {hint}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tiny },
});
