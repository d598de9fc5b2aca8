// ─── ReportListScreen ────────────────────────────────────────────────────────
// The workspace's open and closed reports, for its admins.

import { useState, type ReactElement } from 'react';
import { ReportCard } from '@/components/moderation/ReportCard';
import { CardList } from '@/components/ui/CardList';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FilterPills } from '@/components/ui/FilterPills';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useReports } from '@/hooks/moderation/useReports';
import { REPORT_STATUSES, type ReportStatus } from '@/services/moderation/reportsSource';

export function ReportListScreen(): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [status, setStatus] = useState<ReportStatus>('open');
  const { data: reports, error, isLoadingMore, loadMore } = useReports(status);
  return (
    <DetailScreen title={t('moderation.reports')} subtitle={workspace.name} isScrollable={false}>
      <FilterPills
        values={REPORT_STATUSES}
        selectedValue={status}
        getLabel={(value) => t(`moderation.filters.${value}`)}
        onSelect={setStatus}
      />
      <CardList
        key={status}
        items={reports}
        error={error}
        emptyState={{
          icon: 'flag-outline',
          title: t(`moderation.noReports.${status}`),
          description: t('moderation.noReportsDescription'),
        }}
        isLoadingMore={isLoadingMore}
        onEndReached={loadMore}
        getKey={({ id }) => id}
        renderCard={(report) => <ReportCard report={report} />}
      />
    </DetailScreen>
  );
}
