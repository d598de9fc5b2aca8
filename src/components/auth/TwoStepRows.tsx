// ─── TwoStepRows ─────────────────────────────────────────────────────────────
// The settings rows of two-step verification: its state, and how many recovery codes are left.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RECOVERY_CODE_COUNT } from '@domain/auth/twoStep';
import { useRecoveryCodes } from '@/hooks/auth/useTwoStep';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { ListRow } from '../ui/ListRow';

export function TwoStepRows({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data } = useRecoveryCodes().status;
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
            data &&
            (data.isSaved
              ? t('security.recovery.unusedCount', { count: data.unusedCount, total: RECOVERY_CODE_COUNT })
              : t('security.recovery.unsaved'))
          }
          onPress={() => navigation.navigate('RecoveryCodes')}
        />
      )}
    </>
  );
}
