// ─── ReauthenticationFields ──────────────────────────────────────────────────
// The part of a form that re-authenticates the user: their password or company SSO, and the second step if it is on.

import type { ReactElement } from 'react';
import { useTranslation } from '@/context/TranslationContext';
import type { ReauthenticationState } from '@/hooks/auth/useReauthentication';
import { FormField } from '../ui/FormField';
import { NoticeBanner } from '../ui/NoticeBanner';
import { PasswordField } from './CredentialFields';
import { ResetLinkButton } from './ResetLinkButton';

interface ReauthenticationFieldsProps {
  state: ReauthenticationState;
  /** Called by the return key of the last field. */
  onSubmitEditing: () => void;
}

export function ReauthenticationFields({ state, onSubmitEditing }: ReauthenticationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { form, isSecondStepRequired, usesSso, resetEmail } = state;
  return (
    <>
      {usesSso ? (
        <NoticeBanner icon="business-outline" text={t('sso.reauthenticationNotice')} />
      ) : (
        <PasswordField
          control={form.control}
          name="password"
          label={t('security.currentPassword')}
          returnKeyType={isSecondStepRequired ? 'next' : 'go'}
          onSubmitEditing={isSecondStepRequired ? () => form.setFocus('secondStepCode') : onSubmitEditing}
        />
      )}
      {resetEmail !== undefined && <ResetLinkButton email={resetEmail} />}
      {isSecondStepRequired && (
        <FormField
          control={form.control}
          name="secondStepCode"
          label={t('security.secondStepCode')}
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={onSubmitEditing}
        />
      )}
    </>
  );
}
