// ─── ReportsRow ──────────────────────────────────────────────────────────────
// The row of Workspace Admin that counts the open reports and leads to them.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { createReportsSource } from '@/services/moderation/reportsSource';
import { ListRow } from '../ui/ListRow';

export function ReportsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openReports = useLiveQuery(createReportsSource(useWorkspace().id, 'open')).data;
  return (
    <ListRow
      icon={openReports?.length ? 'flag' : 'flag-outline'}
      title={t('moderation.reports')}
      description={openReports && t('moderation.openCount', { count: openReports.length })}
      onPress={() => navigation.navigate('ReportList')}
    />
  );
}
