// ─── TwoStepSetupScreen ──────────────────────────────────────────────────────
// Connects an authenticator app, verifies its first code, and shows the recovery codes once.

import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { securityCallables } from '@domain/auth/securityCallables';
import type { CallableResponse } from '@domain/callables';
import { QrCodeImage } from '@/components/auth/QrCodeImage';
import { RecoveryCodesCard } from '@/components/auth/RecoveryCodesCard';
import { SecretText } from '@/components/auth/SecretText';
import { TotpCodeField } from '@/components/auth/TotpCodeField';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { PendingState } from '@/components/ui/StateViews';
import { showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { copyToClipboard } from '@/hooks/common/copyToClipboard';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { callFunction } from '@/services/common/requests';
import type { ScreenProps } from '@/types/navigation';

interface SetupFormProps extends CallableResponse<'startTwoStepSetup'> {
  onEnabled: (recoveryCodes: string[]) => void;
}

function SetupForm({ secret, uri, onEnabled }: SetupFormProps): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useSession();
  const form = useSchemaForm({
    schema: securityCallables.enableTwoStep.request,
    defaultValues: { code: '' },
    fieldsByErrorCode: { 'second-step-invalid': 'code' },
    onSubmit: async (request) => onEnabled((await callFunction(firebase, 'enableTwoStep', request)).recoveryCodes),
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

export function TwoStepSetupScreen({ navigation }: ScreenProps<'TwoStepSetup'>): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useSession();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  // A second request would replace the secret that the authenticator app already has.
  const setup = useQuery({
    queryKey: [ACCOUNT_SCOPE, 'twoStepSetup'],
    queryFn: () => callFunction(firebase, 'startTwoStepSetup', {}),
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <DetailScreen title={t('security.twoStep')}>
      {!setup.data && <PendingState error={setup.error} onRetry={setup.refetch} />}
      {setup.data && !recoveryCodes && <SetupForm {...setup.data} onEnabled={setRecoveryCodes} />}
      {recoveryCodes && <RecoveryCodesCard recoveryCodes={recoveryCodes} onDone={() => navigation.goBack()} />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  // Two lines of four groups.
  secret: { maxWidth: 200, alignSelf: 'center' },
});
