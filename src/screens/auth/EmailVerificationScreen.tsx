// ─── EmailVerificationScreen ─────────────────────────────────────────────────
// Shows whether the email is verified, and sends the link again.

import type { ReactElement } from 'react';
import * as z from '@domain/common/zod';
import { currentPasswordSchema } from '@domain/auth/user';
import { PasswordField } from '@/components/auth/CredentialFields';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { usePasswordRequests } from '@/hooks/auth/usePasswordRequests';
import { useCurrentUser, useEmailVerificationRefresh } from '@/hooks/auth/useCurrentUser';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';

const resendSchema = z.object({ password: currentPasswordSchema });

function ResendForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { resendVerificationEmail } = usePasswordRequests();
  const form = useSchemaForm({
    schema: resendSchema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) =>
      resendVerificationEmail({ email, password }).then(() => showToast({ text: t('auth.verificationSent') })),
  });
  return (
    <FormCard
      form={form}
      description={t('auth.verificationDescription', { email })}
      submitLabel={t('auth.sendVerification')}
    >
      <PasswordField control={form.control} name="password" onSubmitEditing={form.submitForm} />
    </FormCard>
  );
}

export function EmailVerificationScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  useEmailVerificationRefresh(user);
  return (
    <DetailScreen title={t('auth.verifyEmail')}>
      {!user && <PendingState />}
      {user?.emailVerified === true && (
        <EmptyState icon="checkmark-circle-outline" title={t('auth.verified')} description={user.email} />
      )}
      {user?.emailVerified === false && <ResendForm email={user.email} />}
    </DetailScreen>
  );
}
