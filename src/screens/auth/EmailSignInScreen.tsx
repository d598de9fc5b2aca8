// ─── EmailSignInScreen ───────────────────────────────────────────────────────
// Signs in with an email and a password.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { currentPasswordSchema, emailSchema } from '@domain/auth/user';
import type { ErrorValues } from '@domain/common/errors';
import { EmailField, PasswordField } from '@/components/auth/CredentialFields';
import { SsoRequiredCard } from '@/components/sso/SsoRequiredCard';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { useServices } from '@/context/ServicesContext';
import { useSignInCompletion } from '@/hooks/auth/useSignInCompletion';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { signInWithPassword, type PasswordCredentials } from '@/services/auth/passwordAuth';
import { normalizeError } from '@/services/common/normalizeError';
import type { ScreenProps } from '@/types/navigation';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function EmailSignInScreen({ navigation }: ScreenProps<'EmailSignIn'>): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const completeSignIn = useSignInCompletion();
  const [ssoRefusal, setSsoRefusal] = useState<{ credentials: PasswordCredentials; values: ErrorValues }>();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) =>
      signInWithPassword(firebase, credentials).then(completeSignIn, (error: unknown) => {
        const { code, values } = normalizeError(error);
        if (code !== 'sso-required') throw error;
        setSsoRefusal({ credentials, values });
      }),
  });

  if (ssoRefusal) {
    return (
      <DetailScreen title={t('auth.emailSignIn')}>
        <SsoRequiredCard
          refusal={ssoRefusal.values}
          onSkipSso={() => signInWithPassword(firebase, ssoRefusal.credentials, true).then(completeSignIn)}
          onDismiss={() => setSsoRefusal(undefined)}
        />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen title={t('auth.emailSignIn')}>
      <FormCard form={form} title={t('auth.signInHeadline')} submitLabel={t('auth.signIn')}>
        <EmailField
          control={form.control}
          name="email"
          autoFocus
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField control={form.control} name="password" onSubmitEditing={form.submitForm} />
      </FormCard>
      <Button variant="text" label={t('auth.forgotPassword')} onPress={() => navigation.navigate('PasswordReset')} />
    </DetailScreen>
  );
}
