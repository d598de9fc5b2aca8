// ─── ReauthenticationCard ────────────────────────────────────────────────────
// A form whose only input is the re-authentication.

import type { ComponentProps, ReactElement } from 'react';
import * as z from '@domain/common/zod';
import type { Reauthentication } from '@domain/auth/reauthentication';
import { useReauthentication } from '@/hooks/auth/useReauthentication';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { FormCard } from '../ui/FormCard';
import { ReauthenticationFields } from './ReauthenticationFields';

const emptySchema = z.object({});

interface ReauthenticationCardProps extends Omit<ComponentProps<typeof FormCard>, 'form' | 'children'> {
  onSubmit: (reauthentication: Reauthentication) => Promise<void>;
}

export function ReauthenticationCard({ onSubmit, ...cardProps }: ReauthenticationCardProps): ReactElement {
  const state = useReauthentication();
  const form = useSchemaForm({
    schema: emptySchema,
    defaultValues: {},
    onSubmit: () => state.runReauthenticated(onSubmit),
  });
  return (
    <FormCard form={form} {...cardProps}>
      <ReauthenticationFields state={state} onSubmitEditing={form.submitForm} />
    </FormCard>
  );
}
