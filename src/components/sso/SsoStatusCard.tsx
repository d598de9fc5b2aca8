// ─── SsoStatusCard ───────────────────────────────────────────────────────────
// Says that company SSO is on, and turns it off after a confirmation.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/context/overlayStore';
import { useCallable } from '@/hooks/common/useAction';
import { Button } from '../ui/Button';
import { TitledCard } from '../ui/TitledCard';

interface SsoStatusCardProps {
  workspaceId: string;
  domain: string;
  onDisabled: () => unknown;
}

export function SsoStatusCard({ workspaceId, domain, onDisabled }: SsoStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const disableSsoMutation = useCallable('disableSso', onDisabled);
  const confirmDeactivation = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('sso.disable.question'),
      description: t('sso.disable.warning'),
      confirmLabel: t('sso.disable.action'),
      isDestructive: true,
    });
    if (isConfirmed) disableSsoMutation.mutate({ workspaceId });
  };
  return (
    <TitledCard title={t('sso.enabledHeadline')} description={t('sso.enabledDescription', { domain })}>
      <Button
        variant="secondary"
        label={t('sso.disable.action')}
        isLoading={disableSsoMutation.isPending}
        onPress={() => void confirmDeactivation()}
      />
    </TitledCard>
  );
}
