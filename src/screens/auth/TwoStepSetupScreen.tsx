// ─── TwoStepSetupScreen ──────────────────────────────────────────────────────
// After a re-authentication, connects an authenticator app, verifies its first code, and shows the recovery codes once.

import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { securityCallables } from '@domain/auth/securityCallables';
import type { CallableResponse } from '@domain/callables';
import { QrCodeImage } from '@/components/auth/QrCodeImage';
import { ReauthenticationCard } from '@/components/auth/ReauthenticationCard';
import { RecoveryCodesCard } from '@/components/auth/RecoveryCodesCard';
import { SecretText } from '@/components/auth/SecretText';
import { TotpCodeField } from '@/components/auth/TotpCodeField';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useTwoStepSetup } from '@/hooks/auth/useTwoStep';
import { copyToClipboard } from '@/hooks/common/copyToClipboard';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';

interface SetupFormProps extends CallableResponse<'startTwoStepSetup'> {
  onSubmit: (request: { code: string }) => Promise<void>;
}

function SetupForm({ secret, uri, onSubmit }: SetupFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: securityCallables.enableTwoStep.request,
    defaultValues: { code: '' },
    fieldsByErrorCode: { 'second-step-invalid': 'code' },
    onSubmit,
  });
  const openAuthenticator = (): void =>
    void Linking.openURL(uri).catch(() => showToast({ text: t('security.setup.noAuthenticator') }));
  return (
    <>
      <FormCard
        form={form}
        title={t('security.setup.title')}
        description={t('security.setup.description')}
        submitLabel={t('security.setup.submit')}
      >
        <QrCodeImage text={uri} label={t('security.setup.imageLabel')} />
        <View>
          <SecretText testID="totp-secret" style={styles.secret}>
            {secret.replace(/.{4}(?!$)/g, '$& ')}
          </SecretText>
          <Button
            variant="text"
            icon="copy-outline"
            label={t('security.setup.copyKey')}
            onPress={() => copyToClipboard(secret)}
          />
          {Platform.OS !== 'web' && (
            <Button
              variant="text"
              icon="open-outline"
              label={t('security.setup.openAuthenticator')}
              onPress={openAuthenticator}
            />
          )}
        </View>
        <TotpCodeField control={form.control} onComplete={form.submitForm} />
      </FormCard>
      <NoticeBanner icon="information-circle-outline" text={t('security.otherDevicesNotice')} />
    </>
  );
}

function SetupStep(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  const { setup, recoveryCodes, startSetup, completeSetup } = useTwoStepSetup();
  if (recoveryCodes) return <RecoveryCodesCard recoveryCodes={recoveryCodes} />;
  if (setup.data) return <SetupForm {...setup.data} onSubmit={completeSetup} />;
  if (!user || setup.data === undefined) return <PendingState error={setup.error} onRetry={setup.refetch} />;
  if (user.totpEnabled) {
    return (
      <EmptyState icon="shield-checkmark-outline" title={t('security.setup.enabled')}>
        <Button label={t('security.recovery.title')} onPress={() => navigation.replace('RecoveryCodes')} />
      </EmptyState>
    );
  }
  return (
    <ReauthenticationCard
      title={t('security.setup.confirmTitle')}
      description={t('security.setup.confirmDescription')}
      submitLabel={t('security.setup.continue')}
      onSubmit={startSetup}
    />
  );
}

export function TwoStepSetupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('security.twoStep')}>
      <SetupStep />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  // Two lines of four groups.
  secret: { maxWidth: 200, alignSelf: 'center' },
});
