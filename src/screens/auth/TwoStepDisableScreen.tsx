// ─── TwoStepDisableScreen ────────────────────────────────────────────────────
// Turns two-step verification off after a re-authentication.

import type { ReactElement } from 'react';
import { ReauthenticationCard } from '@/components/auth/ReauthenticationCard';
import { TwoStepGate } from '@/components/auth/TwoStepGate';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useDisableTwoStep } from '@/hooks/auth/useTwoStep';
import type { ScreenProps } from '@/types/navigation';

export function TwoStepDisableScreen({ navigation }: ScreenProps<'TwoStepDisable'>): ReactElement {
  const { t } = useTranslation();
  const disableTwoStep = useDisableTwoStep();
  return (
    <DetailScreen title={t('security.twoStep')}>
      <TwoStepGate>
        <ReauthenticationCard
          title={t('security.disable.title')}
          description={t('security.disable.description')}
          submitLabel={t('security.disable.submit')}
          submitVariant="destructive"
          onSubmit={async (reauthentication) => {
            await disableTwoStep({ reauthentication });
            showToast({ text: t('security.disable.done') });
            if (navigation.isFocused()) navigation.goBack();
          }}
        />
      </TwoStepGate>
    </DetailScreen>
  );
}
