// ─── SignUpScreen ────────────────────────────────────────────────────────────
// Creates an account and signs in to it.

import type { ReactElement } from 'react';
import * as z from '@domain/common/zod';
import { displayNameSchema, emailSchema, MIN_PASSWORD_LENGTH, newPasswordSchema } from '@domain/auth/user';
import { EmailField, PasswordField } from '@/components/auth/CredentialFields';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { useTranslation } from '@/context/TranslationContext';
import { usePasswordRequests } from '@/hooks/auth/usePasswordRequests';
import { useSignInCompletion } from '@/hooks/auth/useSignInCompletion';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { usePendingInvite } from '@/hooks/workspaces/useInvitePreview';

const signUpSchema = z.object({ displayName: displayNameSchema, email: emailSchema, password: newPasswordSchema });

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { signUpWithPassword } = usePasswordRequests();
  const completeSignIn = useSignInCompletion();
  const { preview } = usePendingInvite();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: preview?.email ?? '', password: '' },
    fieldsByErrorCode: {
      'email-in-use': 'email',
      'email-invalid': 'email',
      'password-common': 'password',
      'password-length': 'password',
    },
    onSubmit: async (account) => completeSignIn(await signUpWithPassword(account)),
  });
  return (
    <DetailScreen title={t('auth.createAccount')}>
      <FormCard
        form={form}
        title={
          preview ? t('workspaces.invite.title', { workspaceName: preview.workspaceName }) : t('auth.signUpHeadline')
        }
        submitLabel={t('auth.createAccount')}
      >
        <FormField
          control={form.control}
          name="displayName"
          label={t('auth.displayName')}
          autoFocus
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          autoComplete="new-password"
          hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
          onSubmitEditing={form.submitForm}
        />
      </FormCard>
    </DetailScreen>
  );
}
