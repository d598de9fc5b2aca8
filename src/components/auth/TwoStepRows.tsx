// ─── TwoStepRows ─────────────────────────────────────────────────────────────
// The settings rows of two-step verification: its state, and how many recovery codes are left.

import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RECOVERY_CODE_COUNT } from '@domain/auth/twoStep';
import { useSession } from '@/context/ServicesContext';
import { useIsScreenVisible } from '@/hooks/common/useLayout';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { callFunction } from '@/services/common/requests';
import { ListRow } from '../ui/ListRow';

export function TwoStepRows({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { firebase } = useSession();
  const { data } = useQuery({
    queryKey: [ACCOUNT_SCOPE, 'recoveryCodeCount'],
    queryFn: () => callFunction(firebase, 'countRecoveryCodes', {}),
    enabled: useIsScreenVisible() && isEnabled,
  });
  return (
    <>
      <ListRow
        icon={isEnabled ? 'shield-checkmark-outline' : 'shield-outline'}
        title={t('security.twoStep')}
        description={t(isEnabled ? 'security.twoStepOn' : 'security.twoStepOff')}
        onPress={() => navigation.navigate(isEnabled ? 'TwoStepDisable' : 'TwoStepSetup')}
      />
      {isEnabled && (
        <ListRow
          icon="document-lock-outline"
          title={t('security.recovery.title')}
          description={
            data && t('security.recovery.unusedCount', { count: data.unusedCount, total: RECOVERY_CODE_COUNT })
          }
          onPress={() => navigation.navigate('RecoveryCodes')}
        />
      )}
    </>
  );
}
