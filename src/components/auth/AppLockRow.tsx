// ─── AppLockRow ──────────────────────────────────────────────────────────────
// The switch of the biometric lock.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/ServicesContext';
import { useIsAppLockEnabled } from '@/hooks/auth/useIsAppLocked';
import { useAction } from '@/hooks/common/useAction';
import { saveAppLock } from '@/services/auth/appLock';
import { SwitchRow } from '../ui/SwitchRow';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const { sessionId } = useSession();
  const isEnabled = useIsAppLockEnabled();
  const saveMutation = useAction(saveAppLock);
  return (
    <SwitchRow
      icon="finger-print"
      title={t('security.appLock.title')}
      description={t('security.appLock.description')}
      value={isEnabled}
      isDisabled={saveMutation.isPending}
      onChange={(shouldEnable) => saveMutation.mutate(shouldEnable ? sessionId : null)}
    />
  );
}
