// ─── PasswordResetScreen ─────────────────────────────────────────────────────
// Requests the email with a link to choose a new password.

import { useState, type ReactElement } from 'react';
import { emailSchema } from '@domain/auth/user';
import * as z from '@domain/common/zod';
import { EmailField } from '@/components/auth/CredentialFields';
import { SsoRequiredCard } from '@/components/sso/SsoRequiredCard';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { EmptyState } from '@/components/ui/StateViews';
import { useTranslation } from '@/context/TranslationContext';
import { usePasswordRequests } from '@/hooks/auth/usePasswordRequests';
import { useAction } from '@/hooks/common/useAction';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { useSsoDomainLookup } from '@/hooks/sso/useSsoSignIn';
import type { ScreenProps } from '@/types/navigation';

const resetSchema = z.object({ email: emailSchema });

export function PasswordResetScreen({ navigation }: ScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation();
  const { requestPasswordReset } = usePasswordRequests();
  const [recipient, setRecipient] = useState<string | null>(null);
  const [ssoMatch, setSsoMatch] = useState<{ email: string; domain: string }>();
  const findSsoDomain = useSsoDomainLookup();
  const sendLink = (email: string): Promise<void> => requestPasswordReset(email).then(() => setRecipient(email));
  const linkRequest = useAction(sendLink);
  const form = useSchemaForm({
    schema: resetSchema,
    defaultValues: { email: '' },
    onSubmit: async ({ email }) => {
      const domain = await findSsoDomain(email);
      if (domain === null) await sendLink(email);
      else setSsoMatch({ email, domain });
    },
  });

  if (ssoMatch && recipient === null) {
    return (
      <DetailScreen title={t('auth.resetPassword')}>
        <SsoRequiredCard domain={ssoMatch.domain} description={t('sso.resetDescription', { domain: ssoMatch.domain })}>
          <Button
            variant="secondary"
            label={t('sso.resetAnyway')}
            isLoading={linkRequest.isPending}
            onPress={() => linkRequest.mutate(ssoMatch.email)}
          />
        </SsoRequiredCard>
      </DetailScreen>
    );
  }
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
