// ─── ImportProgressCard ──────────────────────────────────────────────────────
// An import while its archive is uploaded or read, or while it runs.

import type { ReactElement } from 'react';
import type { SlackImport } from '@domain/imports/slackImport';
import { formatFileSize } from '@domain/media/formatMedia';
import { useTranslation } from '@/context/TranslationContext';
import { useImportCancellation } from '@/hooks/workspaces/useSlackImports';
import { Button } from '../ui/Button';
import { MeterBar } from '../ui/MeterBar';
import { ThemedText } from '../ui/ThemedText';
import { TitledCard } from '../ui/TitledCard';

interface ImportProgressCardProps {
  slackImport: SlackImport;
  stage: 'uploading' | 'reading' | 'running';
  sentBytes: number;
}

export function ImportCancelButton({ slackImport }: { slackImport: SlackImport }): ReactElement {
  const { t } = useTranslation();
  const cancellation = useImportCancellation(slackImport);
  return (
    <Button
      variant="secondary"
      label={t(slackImport.status === 'running' ? 'imports.stop.label' : 'imports.discard.label')}
      isLoading={cancellation.isPending}
      onPress={() => cancellation.mutate()}
    />
  );
}

export function ImportProgressCard({ slackImport, stage, sentBytes }: ImportProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const { fileName, sizeBytes, processedCount, totalCount } = slackImport;
  const isUploading = stage === 'uploading';
  const title = t(`imports.${stage}.title`, { fileName });
  const progressText = isUploading
    ? t('imports.uploading.progress', { sent: formatFileSize(sentBytes), total: formatFileSize(sizeBytes) })
    : t(`imports.${stage}.progress`, { processedCount, totalCount });
  return (
    <TitledCard title={title} description={t(`imports.${stage}.description`)}>
      <MeterBar
        label={title}
        fraction={isUploading ? sentBytes / sizeBytes : processedCount / Math.max(totalCount, 1)}
      />
      <ThemedText variant="secondary" tone="secondaryText">
        {isUploading || totalCount > 0 ? progressText : t('imports.preparing')}
      </ThemedText>
      <ImportCancelButton slackImport={slackImport} />
    </TitledCard>
  );
}
