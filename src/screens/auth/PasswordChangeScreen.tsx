// ─── PasswordChangeScreen ────────────────────────────────────────────────────
// Replaces the password after a re-authentication.

import type { ReactElement } from 'react';
import { securityCallables } from '@domain/auth/securityCallables';
import { MIN_PASSWORD_LENGTH } from '@domain/auth/user';
import { PasswordField } from '@/components/auth/CredentialFields';
import { ReauthenticationFields } from '@/components/auth/ReauthenticationFields';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useChangePassword } from '@/hooks/auth/usePasswordRequests';
import { useReauthentication } from '@/hooks/auth/useReauthentication';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import type { ScreenProps } from '@/types/navigation';

const passwordChangeSchema = securityCallables.changePassword.request.pick({ newPassword: true });

export function PasswordChangeScreen({ navigation }: ScreenProps<'PasswordChange'>): ReactElement {
  const { t } = useTranslation();
  const requestChangePassword = useChangePassword();
  const reauthenticationState = useReauthentication();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { newPassword: '' },
    fieldsByErrorCode: { 'password-common': 'newPassword' },
    onSubmit: ({ newPassword }) =>
      reauthenticationState.runReauthenticated(async (reauthentication) => {
        await requestChangePassword({ reauthentication, newPassword });
        showToast({ text: t('security.passwordChanged') });
        if (navigation.isFocused()) navigation.goBack();
      }),
  });
  return (
    <DetailScreen title={t('security.changePassword')}>
      <FormCard form={form} description={t('security.otherDevicesNotice')} submitLabel={t('security.changePassword')}>
        <ReauthenticationFields state={reauthenticationState} onSubmitEditing={() => form.setFocus('newPassword')} />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('security.newPassword')}
          autoComplete="new-password"
          hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
          onSubmitEditing={form.submitForm}
        />
      </FormCard>
    </DetailScreen>
  );
}
