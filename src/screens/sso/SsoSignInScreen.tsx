// ─── SsoSignInScreen ─────────────────────────────────────────────────────────
// Asks for the workspace domain and signs in at its identity provider.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { CallableInput } from '@domain/callables';
import type { DomainError } from '@domain/common/errors';
import { ssoDomainSchema } from '@domain/sso/ssoConnection';
import { SsoInviteForm } from '@/components/sso/SsoInviteForm';
import { SsoLinkForm } from '@/components/sso/SsoLinkForm';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { useServices } from '@/context/ServicesContext';
import { useSignInCompletion } from '@/hooks/auth/useSignInCompletion';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { requestSsoProof } from '@/hooks/sso/requestSsoProof';
import { describeDevice } from '@/services/auth/deviceDescription';
import { normalizeError } from '@/services/common/normalizeError';
import { callFunction } from '@/services/common/requests';
import type { ScreenProps } from '@/types/navigation';

type ExchangeRequest = Omit<CallableInput<'exchangeSsoCode'>, 'device'>;

const domainFormSchema = z.object({ domain: ssoDomainSchema });

export function SsoSignInScreen({ route }: ScreenProps<'SsoSignIn'>): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const completeSignIn = useSignInCompletion();
  // An exchange that the server will accept with an invite code or a password.
  const [pendingExchange, setPendingExchange] = useState<{ request: ExchangeRequest; refusal: DomainError }>();

  const exchangeCode = async (request: ExchangeRequest): Promise<void> => {
    try {
      await completeSignIn(await callFunction(firebase, 'exchangeSsoCode', { ...request, device: describeDevice() }));
      setPendingExchange(undefined);
    } catch (error) {
      const refusal = normalizeError(error);
      if (refusal.code !== 'sso-invite-required' && refusal.code !== 'sso-password-required') throw error;
      setPendingExchange({ request, refusal });
    }
  };
  const form = useSchemaForm({
    schema: domainFormSchema,
    defaultValues: { domain: route.params?.domain ?? '' },
    fieldsByErrorCode: { 'sso-domain-unknown': 'domain' },
    onSubmit: ({ domain }) =>
      requestSsoProof((start) => callFunction(firebase, 'startSso', { ...start, domain })).then(exchangeCode),
  });

  if (pendingExchange) {
    const { request, refusal } = pendingExchange;
    return (
      <DetailScreen title={t('sso.title')}>
        {refusal.code === 'sso-invite-required' ? (
          <SsoInviteForm onSubmit={(inviteCode) => exchangeCode({ ...request, inviteCode })} />
        ) : (
          <SsoLinkForm
            email={String(refusal.values.email)}
            onSubmit={(passwordToken) => exchangeCode({ ...request, passwordToken })}
          />
        )}
        <Button variant="text" label={t('sso.startAgain')} onPress={() => setPendingExchange(undefined)} />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen title={t('sso.title')}>
      <FormCard
        form={form}
        title={t('sso.signInHeadline')}
        description={t('sso.signInDescription')}
        submitLabel={t('sso.continue')}
      >
        <FormField
          control={form.control}
          name="domain"
          label={t('sso.workspaceDomain')}
          hint={t('sso.workspaceDomainHint')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      </FormCard>
    </DetailScreen>
  );
}
