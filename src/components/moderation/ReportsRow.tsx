// ─── ReportsRow ──────────────────────────────────────────────────────────────
// The row of Workspace Admin that counts the open reports and leads to them.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { usePagedLiveQuery } from '@/hooks/common/usePagedLiveQuery';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { createReportsSource, INITIAL_REPORT_LIMIT } from '@/services/moderation/reportsSource';
import { ListRow } from '../ui/ListRow';

export function ReportsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { currentMember } = useMemberDirectory();
  const { data: openReports, hasMore } = usePagedLiveQuery(
    (reportLimit) => createReportsSource(currentMember, 'open', reportLimit),
    INITIAL_REPORT_LIMIT,
  );
  return (
    <ListRow
      icon={openReports?.length ? 'flag' : 'flag-outline'}
      title={t('moderation.reports')}
      description={
        openReports &&
        t(hasMore ? 'moderation.minimumOpenCount' : 'moderation.openCount', { count: openReports.length })
      }
      onPress={() => navigation.navigate('ReportList', { workspaceId: currentMember.workspaceId })}
    />
  );
}
