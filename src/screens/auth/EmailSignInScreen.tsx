// ─── EmailSignInScreen ───────────────────────────────────────────────────────
// Signs in with an email and a password.

import type { ReactElement } from 'react';
import * as z from '@domain/common/zod';
import { currentPasswordSchema, emailSchema } from '@domain/auth/user';
import { EmailField, PasswordField } from '@/components/auth/CredentialFields';
import { SsoRequiredCard } from '@/components/sso/SsoRequiredCard';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { useTranslation } from '@/context/TranslationContext';
import { useEmailSignIn, type SsoRefusal } from '@/hooks/auth/useEmailSignIn';
import { useAction } from '@/hooks/common/useAction';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { usePendingInvite } from '@/hooks/workspaces/useInvitePreview';
import type { ScreenProps } from '@/types/navigation';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

function SsoRefusalView({ domain, skipSso, onDismiss }: SsoRefusal & { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const signIn = useAction(async () => skipSso?.());
  const description = t(skipSso ? 'sso.requiredDescription' : 'sso.passwordMismatchDescription', { domain });
  return (
    <>
      <SsoRequiredCard domain={domain} description={description}>
        {skipSso && (
          <Button
            variant="secondary"
            label={t('sso.continueWithout')}
            isLoading={signIn.isPending}
            onPress={signIn.mutate}
          />
        )}
      </SsoRequiredCard>
      <Button variant="text" label={t(skipSso ? 'sso.useAnotherEmail' : 'sso.retryPassword')} onPress={onDismiss} />
    </>
  );
}

export function EmailSignInScreen({ navigation }: ScreenProps<'EmailSignIn'>): ReactElement {
  const { t } = useTranslation();
  const { signIn, ssoRefusal, dismissRefusal } = useEmailSignIn();
  const email = usePendingInvite().preview?.email ?? '';
  const form = useSchemaForm({ schema: signInSchema, defaultValues: { email, password: '' }, onSubmit: signIn });

  if (ssoRefusal) {
    return (
      <DetailScreen title={t('auth.emailSignIn')}>
        <SsoRefusalView {...ssoRefusal} onDismiss={dismissRefusal} />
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
