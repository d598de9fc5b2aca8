// ─── SsoRequiredCard ─────────────────────────────────────────────────────────
// Shown when email sign-in is refused: leads to company SSO, or to the account's other workspaces.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorValues } from '@domain/common/errors';
import { useAction } from '@/hooks/common/useAction';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { Button } from '../ui/Button';
import { TitledCard } from '../ui/TitledCard';

interface SsoRequiredCardProps {
  /** The values of the `sso-required` error. */
  refusal: ErrorValues;
  onSkipSso: () => Promise<void>;
  onDismiss: () => void;
}

export function SsoRequiredCard({ refusal, onSkipSso, onDismiss }: SsoRequiredCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const signIn = useAction(onSkipSso);
  const domain = String(refusal.domain);
  const count = Number(refusal.otherWorkspaceCount);
  return (
    <>
      <TitledCard role="alert" title={t('errors.sso-required')} description={t('sso.requiredDescription', { domain })}>
        <Button label={t('sso.continueWithSso')} onPress={() => navigation.navigate('SsoSignIn', { domain })} />
        {count > 0 && (
          <Button
            variant="secondary"
            label={t('sso.continueToOthers', { count })}
            isLoading={signIn.isPending}
            onPress={signIn.mutate}
          />
        )}
      </TitledCard>
      <Button variant="text" label={t('sso.useAnotherEmail')} onPress={onDismiss} />
    </>
  );
}
