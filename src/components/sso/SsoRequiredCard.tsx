// ─── SsoRequiredCard ─────────────────────────────────────────────────────────
// Shows "Use company SSO" to a signed-out user, with a button that opens the SSO sign-in.

import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from '@/context/TranslationContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { Button } from '../ui/Button';
import { TitledCard } from '../ui/TitledCard';

interface SsoRequiredCardProps {
  domain: string;
  description: string;
}

/** `children` are the alternatives to SSO. */
export function SsoRequiredCard({
  domain,
  description,
  children,
}: PropsWithChildren<SsoRequiredCardProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <TitledCard role="alert" title={t('errors.sso-required')} description={description}>
      <Button label={t('sso.continueWithSso')} onPress={() => navigation.navigate('SsoSignIn', { domain })} />
      {children}
    </TitledCard>
  );
}
