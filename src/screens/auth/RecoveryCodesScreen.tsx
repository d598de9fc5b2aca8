// ─── RecoveryCodesScreen ─────────────────────────────────────────────────────
// Replaces the recovery codes, and shows the new set once.

import type { ReactElement } from 'react';
import { ReauthenticationCard } from '@/components/auth/ReauthenticationCard';
import { RecoveryCodesCard } from '@/components/auth/RecoveryCodesCard';
import { TwoStepGate } from '@/components/auth/TwoStepGate';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { PendingState } from '@/components/ui/StateViews';
import { TitledCard } from '@/components/ui/TitledCard';
import { useTranslation } from '@/context/TranslationContext';
import { useRecoveryCodes } from '@/hooks/auth/useTwoStep';
import { useAction } from '@/hooks/common/useAction';

function ReplacementStep(): ReactElement {
  const { t } = useTranslation();
  const { status, recoveryCodes, replaceCodes } = useRecoveryCodes();
  const replaceCodesMutation = useAction(() => replaceCodes(null));
  if (recoveryCodes) return <RecoveryCodesCard recoveryCodes={recoveryCodes} />;
  if (!status.data) return <PendingState error={status.error} onRetry={status.refetch} />;
  const title = t(status.data.isSaved ? 'security.recovery.regenerateTitle' : 'security.recovery.unsavedTitle');
  if (status.data.canReplaceWithoutProof) {
    return (
      <TitledCard title={title} description={t('security.recovery.unsavedDescription')}>
        <Button
          label={t('security.recovery.regenerate')}
          isLoading={replaceCodesMutation.isPending}
          onPress={() => replaceCodesMutation.mutate()}
        />
      </TitledCard>
    );
  }
  return (
    <ReauthenticationCard
      title={title}
      description={t('security.recovery.regenerateDescription')}
      submitLabel={t('security.recovery.regenerate')}
      onSubmit={replaceCodes}
    />
  );
}

export function RecoveryCodesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('security.recovery.title')}>
      <TwoStepGate>
        <ReplacementStep />
      </TwoStepGate>
    </DetailScreen>
  );
}
