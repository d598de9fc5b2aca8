// ─── PasswordProofForm ───────────────────────────────────────────────────────
// Asks for the password of a known account, where company SSO alone does not prove that the person owns it.

import type { ReactElement } from 'react';
import * as z from '@domain/common/zod';
import { currentPasswordSchema } from '@domain/auth/user';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import type { PasswordCredentials } from '@/services/auth/passwordAuth';
import { PasswordField } from '../auth/CredentialFields';
import { ResetLinkButton } from '../auth/ResetLinkButton';
import { FormCard } from '../ui/FormCard';

const passwordFormSchema = z.object({ password: currentPasswordSchema });

interface PasswordProofFormProps {
  email: string;
  title: string;
  description: string;
  submitLabel: string;
  onSubmit: (credentials: PasswordCredentials) => Promise<void>;
}

export function PasswordProofForm({ email, onSubmit, ...cardProps }: PasswordProofFormProps): ReactElement {
  const form = useSchemaForm({
    schema: passwordFormSchema,
    defaultValues: { password: '' },
    fieldsByErrorCode: { 'credentials-invalid': 'password' },
    onSubmit: ({ password }) => onSubmit({ email, password }),
  });
  return (
    <>
      <FormCard form={form} {...cardProps}>
        <PasswordField control={form.control} name="password" autoFocus onSubmitEditing={form.submitForm} />
      </FormCard>
      <ResetLinkButton email={email} />
    </>
  );
}
