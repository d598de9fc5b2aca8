// ─── useEditForm ─────────────────────────────────────────────────────────────
// A form over stored values that others can change meanwhile. An untouched field follows them, and is not saved.

import { isEqual, pick, pickBy } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import type { DefaultValues, FieldValues, Path, PathValue } from 'react-hook-form';
import { useSchemaForm, type SchemaForm, type SchemaFormOptions } from './useSchemaForm';
import { useStableCallback } from './useStableCallback';

interface EditFormOptions<Input extends FieldValues, Output> extends Pick<
  SchemaFormOptions<Input, Output>,
  'schema' | 'fieldsByErrorCode'
> {
  storedValues: NoInfer<Input>;
  /** `changes` has the fields of `values` that the user has edited. */
  onSubmit: (values: Output, changes: Partial<Output>) => Promise<unknown>;
}

export function useEditForm<Input extends FieldValues, Output extends FieldValues>({
  storedValues,
  onSubmit,
  ...options
}: EditFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const baseValuesRef = useRef(storedValues);
  const getEdits = (baseValues: Input): Partial<Input> =>
    pickBy(form.getValues(), (value, name) => !isEqual(value, baseValues[name]));

  const rebaseForm = useStableCallback((previousValues: Input, savedChanges?: Partial<Output>): void => {
    const edits = getEdits(previousValues);
    baseValuesRef.current = { ...storedValues, ...savedChanges };
    form.reset(baseValuesRef.current, { keepErrors: true, keepIsSubmitted: true });
    for (const [name, value] of Object.entries(edits))
      form.setValue(name as Path<Input>, value as PathValue<Input, Path<Input>>, { shouldDirty: true });
  });

  const form: SchemaForm<Input, Output> = useSchemaForm({
    ...options,
    defaultValues: storedValues as DefaultValues<Input>,
    onSubmit: async (values) => {
      const submittedValues = form.getValues();
      const changes = pick(values, Object.keys(getEdits(baseValuesRef.current))) as Partial<Output>;
      await onSubmit(values, changes);
      rebaseForm(submittedValues, changes);
    },
  });

  const followedValuesRef = useRef(storedValues);
  // A reset would end the submission's pending state.
  useEffect(() => {
    if (form.isSubmitting || isEqual(followedValuesRef.current, storedValues)) return;
    followedValuesRef.current = storedValues;
    rebaseForm(baseValuesRef.current);
  });
  return form;
}
