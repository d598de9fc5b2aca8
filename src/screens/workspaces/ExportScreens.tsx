// ─── ExportScreens ───────────────────────────────────────────────────────────
// Starts, follows and downloads an export of the workspace or of the user's own data.

import type { ReactElement } from 'react';
import { EXPORT_LIFETIME_DAYS, type ExportScope } from '@domain/exports/dataExport';
import { formatFileSize } from '@domain/media/formatMedia';
import { ReauthenticationCard } from '@/components/auth/ReauthenticationCard';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { MeterBar } from '@/components/ui/MeterBar';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { PendingState } from '@/components/ui/StateViews';
import { TitledCard } from '@/components/ui/TitledCard';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useCurrentMinute } from '@/hooks/common/useCurrentMinute';
import { useDataExport } from '@/hooks/workspaces/useDataExport';
import { formatDateTime } from '@/utils/formatDate';

function ExportScreen({ scope }: { scope: ExportScope }): ReactElement {
  const { t } = useTranslation();
  const { data: dataExport, error, startExport, download, deletion } = useDataExport(scope);
  const now = useCurrentMinute();
  const status = dataExport && dataExport.expiresAt > now ? dataExport.status : null;
  const deleteButton = (
    <Button
      variant="secondary"
      label={t('exports.delete')}
      isLoading={deletion.isPending}
      onPress={() => deletion.mutate()}
    />
  );
  return (
    <DetailScreen title={t(`exports.${scope}.title`)} subtitle={useWorkspace().name}>
      {dataExport === undefined && <PendingState error={error} />}
      {status === 'failed' && <NoticeBanner icon="alert-circle-outline" text={t('exports.failed')} />}
      {dataExport && status === 'running' && (
        <TitledCard title={t('exports.runningTitle')} description={t('exports.runningDescription')}>
          <MeterBar
            label={t('exports.runningTitle')}
            fraction={dataExport.processedCount / Math.max(dataExport.totalCount, 1)}
          />
          {deleteButton}
        </TitledCard>
      )}
      {dataExport && status === 'ready' && (
        <TitledCard
          role="status"
          title={t('exports.readyTitle')}
          description={t('exports.readyDescription', {
            size: formatFileSize(dataExport.sizeBytes),
            created: formatDateTime(dataExport.createdAt),
            expiry: formatDateTime(dataExport.expiresAt),
          })}
        >
          <Button
            icon="download-outline"
            label={t('exports.download')}
            isLoading={download.isPending}
            onPress={() => download.mutate(dataExport)}
          />
          {deleteButton}
        </TitledCard>
      )}
      {dataExport !== undefined && status !== 'running' && (
        <ReauthenticationCard
          title={t(status === 'ready' ? 'exports.replaceTitle' : 'exports.newTitle')}
          description={t(`exports.${scope}.description`, { dayCount: EXPORT_LIFETIME_DAYS })}
          submitLabel={t('exports.start')}
          submitVariant={status === 'ready' ? 'secondary' : 'primary'}
          onSubmit={startExport}
        />
      )}
    </DetailScreen>
  );
}

export function WorkspaceExportScreen(): ReactElement {
  return <ExportScreen scope="workspace" />;
}

export function PersonalExportScreen(): ReactElement {
  return <ExportScreen scope="personal" />;
}
