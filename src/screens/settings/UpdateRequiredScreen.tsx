// ─── UpdateRequiredScreen ────────────────────────────────────────────────────
// Replaces an app that is older than the server's `minimumClientVersion`.

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/StateViews';
import { useTranslation } from '@/context/TranslationContext';
import { startAppUpdate } from '@/services/settings/startAppUpdate';

export function UpdateRequiredScreen(): ReactElement {
  const { t } = useTranslation();
  const updateMutation = useMutation({ mutationFn: startAppUpdate });
  return (
    <EmptyState
      icon="refresh"
      title={t('common.updateRequiredTitle')}
      description={t(updateMutation.isError ? 'common.updateStoreFailed' : 'common.updateRequiredDescription')}
    >
      <Button label={t('common.updateApp')} onPress={() => updateMutation.mutate()} />
    </EmptyState>
  );
}
