// ─── TwoStepGate ─────────────────────────────────────────────────────────────
// Replaces a form that needs two-step verification while that is off, as after opening the form's URL.

import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from '@/context/TranslationContext';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/StateViews';

export function TwoStepGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (useCurrentUser()?.totpEnabled !== false) return children;
  return (
    <EmptyState icon="shield-outline" title={t('security.disable.done')}>
      <Button label={t('security.setup.submit')} onPress={() => navigation.replace('TwoStepSetup')} />
    </EmptyState>
  );
}
