// ─── PasswordResetScreen ─────────────────────────────────────────────────────
// Requests the email with a link to choose a new password.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { emailSchema } from '@domain/auth/user';
import { EmailField } from '@/components/auth/CredentialFields';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { EmptyState } from '@/components/ui/StateViews';
import { useServices } from '@/context/ServicesContext';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { requestPasswordReset } from '@/services/auth/passwordAuth';
import type { ScreenProps } from '@/types/navigation';

const resetSchema = z.object({ email: emailSchema });

export function PasswordResetScreen({ navigation }: ScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useSchemaForm({
    schema: resetSchema,
    defaultValues: { email: '' },
    onSubmit: ({ email }) => requestPasswordReset(firebase, email).then(() => setRecipient(email)),
  });
  return (
    <DetailScreen title={t('auth.resetPassword')}>
      {recipient === null ? (
        <FormCard form={form} description={t('auth.resetDescription')} submitLabel={t('auth.sendResetLink')}>
          <EmailField
            control={form.control}
            name="email"
            autoFocus
            returnKeyType="send"
            onSubmitEditing={form.submitForm}
          />
        </FormCard>
      ) : (
        <EmptyState
          icon="mail-outline"
          title={t('auth.resetSentTitle')}
          description={t('auth.resetSentDescription', { email: recipient })}
        >
          <Button variant="text" label={t('auth.backToSignIn')} onPress={() => navigation.popTo('EmailSignIn')} />
        </EmptyState>
      )}
    </DetailScreen>
  );
}
