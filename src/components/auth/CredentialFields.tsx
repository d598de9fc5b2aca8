// ─── CredentialFields ────────────────────────────────────────────────────────
// The email and password fields, with the keyboards and autofill hints that they need.

import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from '@/context/TranslationContext';
import { FormField, type FormFieldProps } from '../ui/FormField';

type CredentialFieldProps<Input extends FieldValues, Output> = Omit<FormFieldProps<Input, Output>, 'label'> & {
  label?: string;
};

export function EmailField<Input extends FieldValues, Output>(
  props: CredentialFieldProps<Input, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Input extends FieldValues, Output>(
  props: CredentialFieldProps<Input, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.password')}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}
