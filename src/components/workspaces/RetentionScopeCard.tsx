// ─── RetentionScopeCard ─────────────────────────────────────────────────────
// Lists the data that retention deletes and the data that it keeps.

import type { ReactElement } from 'react';
import { useTranslation } from '@/context/TranslationContext';
import { DeletionEffectRow } from '../auth/AccountDeletionNotices';
import { TitledCard, type TitledCardProps } from '../ui/TitledCard';

export function RetentionScopeCard({ children, ...cardProps }: TitledCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledCard {...cardProps}>
      {children}
      <DeletionEffectRow icon="trash-outline" text={t('retention.scope.deleted')} />
      <DeletionEffectRow icon="chatbubbles-outline" text={t('retention.scope.threads')} />
      <DeletionEffectRow icon="checkbox-outline" text={t('retention.scope.kept')} />
      <DeletionEffectRow icon="download-outline" text={t('retention.scope.exports')} />
    </TitledCard>
  );
}
