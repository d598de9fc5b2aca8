// ─── useSchemaForm ───────────────────────────────────────────────────────────
// A form that a domain schema validates. A failed submission keeps the field values.

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type * as z from '@domain/common/zod';
import type { ErrorCode } from '@domain/common/errors';
import { normalizeError } from '@/services/common/normalizeError';
import { formatError } from '@/utils/formatError';

export interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** The server errors that belong beside a field. */
  fieldsByErrorCode?: Partial<Record<ErrorCode, Path<NoInfer<Input>>>>;
  onSubmit: (values: Output) => Promise<unknown>;
}

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  submissionError: string | undefined;
}

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & FormSubmission;

export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  fieldsByErrorCode,
  onSubmit,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: standardSchemaResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;
  const validateAndSubmit = form.handleSubmit((values) =>
    onSubmit(values).catch((error: unknown) => {
      const fieldName = fieldsByErrorCode?.[normalizeError(error).code] ?? 'root';
      form.setError(fieldName, { message: formatError(error) }, { shouldFocus: true });
    }),
  );
  const submitForm = (): void => {
    if (!isSubmitting) void validateAndSubmit();
  };
  return { ...form, submitForm, isSubmitting, submissionError: errors.root?.message };
}
