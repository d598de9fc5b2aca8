// ─── RecoveryCodesScreen ─────────────────────────────────────────────────────
// Replaces the recovery codes after a re-authentication, and shows the new set once.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReauthenticationCard } from '@/components/auth/ReauthenticationCard';
import { TwoStepGate } from '@/components/auth/TwoStepGate';
import { RecoveryCodesCard } from '@/components/auth/RecoveryCodesCard';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { useSession } from '@/context/ServicesContext';
import { callFunction } from '@/services/common/requests';
import type { ScreenProps } from '@/types/navigation';

export function RecoveryCodesScreen({ navigation }: ScreenProps<'RecoveryCodes'>): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useSession();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  return (
    <DetailScreen title={t('security.recovery.title')}>
      {recoveryCodes ? (
        <RecoveryCodesCard recoveryCodes={recoveryCodes} onDone={() => navigation.goBack()} />
      ) : (
        <TwoStepGate>
          <ReauthenticationCard
            title={t('security.recovery.regenerateTitle')}
            description={t('security.recovery.regenerateDescription')}
            submitLabel={t('security.recovery.regenerate')}
            onSubmit={async (reauthentication) =>
              setRecoveryCodes(
                (await callFunction(firebase, 'regenerateRecoveryCodes', { reauthentication })).recoveryCodes,
              )
            }
          />
        </TwoStepGate>
      )}
    </DetailScreen>
  );
}
