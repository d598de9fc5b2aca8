// ─── SsoSignInScreen ─────────────────────────────────────────────────────────
// Asks for the workspace domain and signs in at its identity provider.

import type { ReactElement } from 'react';
import * as z from '@domain/common/zod';
import { ssoDomainSchema } from '@domain/sso/ssoConnection';
import { inviteCallables } from '@domain/workspaces/inviteCallables';
import { inviteCodeSchema } from '@domain/workspaces/inviteCode';
import { PasswordProofForm } from '@/components/sso/PasswordProofForm';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { useTranslation } from '@/context/TranslationContext';
import { useAction } from '@/hooks/common/useAction';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { useSsoSignIn, type PendingExchange } from '@/hooks/sso/useSsoSignIn';
import { pendingLinkStore } from '@/services/auth/pendingLinkStore';
import type { ScreenProps } from '@/types/navigation';

const domainFormSchema = z.object({ domain: ssoDomainSchema, choosesAccount: z.boolean() });

/** Asks a former member for the new invite that readmits them. */
function SsoInviteForm({ onSubmit }: { onSubmit: (inviteCode: string) => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: inviteCallables.joinWorkspace.request,
    defaultValues: { code: inviteCodeSchema.safeParse(pendingLinkStore.getState().path).data ?? '' },
    onSubmit: ({ code }) => onSubmit(code),
  });
  return (
    <FormCard
      form={form}
      title={t('sso.inviteHeadline')}
      description={t('errors.sso-invite-required')}
      submitLabel={t('workspaces.join')}
    >
      <FormField
        control={form.control}
        name="code"
        label={t('workspaces.inviteCode')}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
    </FormCard>
  );
}

function ExchangeStep({ refusal, repeatExchange, linkAccount, cancelExchange }: PendingExchange): ReactElement {
  const { t } = useTranslation();
  const needsInvite = refusal.code === 'sso-invite-required';
  const email = String(refusal.values.email);
  const skipStep = useAction(() => repeatExchange(needsInvite ? { skipsWorkspace: true } : { skipsLinking: true }));
  return (
    <>
      {needsInvite ? (
        <SsoInviteForm onSubmit={(inviteCode) => repeatExchange({ inviteCode })} />
      ) : (
        <PasswordProofForm
          email={email}
          title={t('sso.linkHeadline')}
          description={t('sso.linkDescription', { email })}
          submitLabel={t('sso.link')}
          onSubmit={linkAccount}
        />
      )}
      {refusal.values.isSkippable === 1 && (
        <Button
          variant="secondary"
          label={t(needsInvite ? 'sso.continueWithout' : 'sso.skipLinking')}
          isLoading={skipStep.isPending}
          onPress={skipStep.mutate}
        />
      )}
      <Button variant="text" label={t('sso.startAgain')} onPress={cancelExchange} />
    </>
  );
}

export function SsoSignInScreen({ route }: ScreenProps<'SsoSignIn'>): ReactElement {
  const { t } = useTranslation();
  const { signIn, pendingExchange } = useSsoSignIn(route.params?.inviteCode);
  const form = useSchemaForm({
    schema: domainFormSchema,
    defaultValues: { domain: route.params?.domain ?? '', choosesAccount: false },
    fieldsByErrorCode: { 'sso-domain-unknown': 'domain' },
    onSubmit: ({ domain, choosesAccount }) => signIn(domain, choosesAccount),
  });
  const submitDomain = (choosesAccount: boolean): void => {
    form.setValue('choosesAccount', choosesAccount);
    form.submitForm();
  };
  const submitForm = (): void => submitDomain(false);

  if (pendingExchange) {
    return (
      <DetailScreen title={t('sso.title')}>
        <ExchangeStep {...pendingExchange} />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen title={t('sso.title')}>
      <FormCard
        form={{ ...form, submitForm }}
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
          onSubmitEditing={submitForm}
        />
      </FormCard>
      <Button
        variant="text"
        label={t('sso.chooseAccount')}
        isDisabled={form.isSubmitting}
        onPress={() => submitDomain(true)}
      />
    </DetailScreen>
  );
}
