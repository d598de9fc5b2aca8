// ─── FormCard ────────────────────────────────────────────────────────────────
// A card of form fields, with the submission's error and the submit button.

import type { ReactElement } from 'react';
import type { FormSubmission } from '@/hooks/common/useSchemaForm';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { TitledCard, type TitledCardProps } from './TitledCard';

interface FormCardProps extends TitledCardProps {
  form: FormSubmission;
  submitLabel: string;
  submitVariant?: 'primary' | 'secondary' | 'destructive';
}

export function FormCard({ form, submitLabel, submitVariant, children, ...cardProps }: FormCardProps): ReactElement {
  return (
    <TitledCard {...cardProps}>
      {children}
      {form.submissionError !== undefined && <ErrorText text={form.submissionError} />}
      <Button label={submitLabel} variant={submitVariant} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </TitledCard>
  );
}
