// ─── EmailLinkScreen ─────────────────────────────────────────────────────────
// The page that the links in Firebase's emails open: it sets a new password, or confirms an email.

import type { ReactElement } from 'react';
import * as z from '@domain/common/zod';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@domain/auth/user';
import { PasswordField } from '@/components/auth/CredentialFields';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { useTranslation } from '@/context/TranslationContext';
import { useConfirmationLink, useResetLink } from '@/hooks/auth/useEmailLink';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { normalizeError } from '@/services/common/normalizeError';
import type { ScreenProps } from '@/types/navigation';

const resetSchema = z.object({ password: newPasswordSchema });

function NextStepButton({ signedOutRoute }: { signedOutRoute: 'EmailSignIn' | 'PasswordReset' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isSignedIn = useSessionState(({ session }) => session !== null);
  if (isSignedIn) return <Button label={t('auth.link.openApp')} onPress={() => navigation.goBack()} />;
  return (
    <Button
      label={t(signedOutRoute === 'EmailSignIn' ? 'auth.signIn' : 'auth.link.requestNew')}
      onPress={() => navigation.replace(signedOutRoute)}
    />
  );
}

interface PendingLinkProps {
  isReset: boolean;
  error: Error | null;
  onRetry: () => unknown;
}

function PendingLink({ isReset, error, onRetry }: PendingLinkProps): ReactElement {
  const { t } = useTranslation();
  if (normalizeError(error).code !== 'email-link-invalid') return <PendingState error={error} onRetry={onRetry} />;
  return (
    <EmptyState icon="unlink-outline" title={t('auth.link.invalid')} description={t('errors.email-link-invalid')}>
      <NextStepButton signedOutRoute={isReset ? 'PasswordReset' : 'EmailSignIn'} />
    </EmptyState>
  );
}

function ResetForm({ linkCode }: { linkCode: string }): ReactElement {
  const { t } = useTranslation();
  const { email, isComplete, setPassword } = useResetLink(linkCode);
  const form = useSchemaForm({
    schema: resetSchema,
    defaultValues: { password: '' },
    fieldsByErrorCode: { 'password-common': 'password', 'password-length': 'password' },
    onSubmit: ({ password }) => setPassword({ email: email.data ?? '', password }),
  });
  if (email.data === undefined) return <PendingLink isReset error={email.error} onRetry={email.refetch} />;
  if (isComplete) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title={t('security.passwordChanged')}
        description={t('auth.link.devicesSignedOut')}
      >
        <NextStepButton signedOutRoute="EmailSignIn" />
      </EmptyState>
    );
  }
  return (
    <FormCard
      form={form}
      title={t('auth.link.resetTitle')}
      description={t('auth.link.resetDescription', { email: email.data })}
      submitLabel={t('security.changePassword')}
    >
      <PasswordField
        control={form.control}
        name="password"
        label={t('security.newPassword')}
        autoFocus
        autoComplete="new-password"
        hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={form.submitForm}
      />
    </FormCard>
  );
}

function EmailConfirmation({ linkCode, isRecovery }: { linkCode: string; isRecovery: boolean }): ReactElement {
  const { t } = useTranslation();
  const { isSuccess, error, refetch } = useConfirmationLink(linkCode);
  if (!isSuccess) return <PendingLink isReset={false} error={error} onRetry={refetch} />;
  return (
    <EmptyState icon="checkmark-circle-outline" title={t(isRecovery ? 'auth.link.emailRestored' : 'auth.verified')}>
      <NextStepButton signedOutRoute="EmailSignIn" />
    </EmptyState>
  );
}

export function EmailLinkScreen({ route }: ScreenProps<'EmailLink'>): ReactElement {
  const { t } = useTranslation();
  const { mode, oobCode = '' } = route.params ?? {};
  const isReset = mode === 'resetPassword';
  return (
    <DetailScreen title={t(isReset ? 'auth.resetPassword' : 'auth.verifyEmail')}>
      {isReset ? (
        <ResetForm key={oobCode} linkCode={oobCode} />
      ) : (
        <EmailConfirmation linkCode={oobCode} isRecovery={mode === 'recoverEmail'} />
      )}
    </DetailScreen>
  );
}
