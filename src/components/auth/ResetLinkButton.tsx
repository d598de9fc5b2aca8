// ─── ResetLinkButton ─────────────────────────────────────────────────────────
// "Forgot password?" for a form that already has the account's email.

import type { ReactElement } from 'react';
import { useTranslation } from '@/context/TranslationContext';
import { useResetLinkRequest } from '@/hooks/auth/usePasswordRequests';
import { Button } from '../ui/Button';

export function ResetLinkButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const request = useResetLinkRequest(email);
  return (
    <Button variant="text" label={t('auth.forgotPassword')} isLoading={request.isPending} onPress={request.mutate} />
  );
}
