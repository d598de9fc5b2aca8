// ─── ImportReport ────────────────────────────────────────────────────────────
// The counts of an import, and the items that it skipped.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getImportKey, hasRetryableFiles, type SlackImport } from '@domain/imports/slackImport';
import { useCallable } from '@/hooks/common/useAction';
import { formatDate } from '@/utils/formatDate';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/SectionHeader';
import { ThemedText } from '../ui/ThemedText';
import { TitledCard } from '../ui/TitledCard';
import { SkipRows } from './SkipRows';

export function ImportReport({ slackImport }: { slackImport: SlackImport }): ReactElement {
  const { t } = useTranslation();
  const retryMutation = useCallable('retryImportFiles');
  const { status, fileName, addedMessageCount, addedFileCount, updatedMessageCount, skipCounts, expiresAt } =
    slackImport;
  const importKey = getImportKey(slackImport);
  const counts = {
    messages: t('imports.messageCount', { count: addedMessageCount }),
    files: t('imports.fileCount', { count: addedFileCount }),
  };
  return (
    <>
      <TitledCard
        role="status"
        title={t(status === 'completed' ? 'imports.report.completed' : 'imports.report.cancelled')}
        description={t('imports.report.added', { ...counts, fileName })}
      >
        {updatedMessageCount > 0 && (
          <ThemedText variant="secondary" tone="secondaryText">
            {t('imports.report.updated', { count: updatedMessageCount })}
          </ThemedText>
        )}
        <ThemedText variant="secondary" tone="secondaryText">
          {t('imports.report.expiry', { date: formatDate(expiresAt) })}
        </ThemedText>
        {hasRetryableFiles(slackImport) && (
          <Button
            icon="refresh"
            label={t('imports.report.retryFiles')}
            isLoading={retryMutation.isPending}
            onPress={() => retryMutation.mutate(importKey)}
          />
        )}
      </TitledCard>
      {Object.keys(skipCounts).length > 0 && <SectionHeader title={t('imports.report.skipped')} />}
      <SkipRows skipCounts={skipCounts} importKey={importKey} />
    </>
  );
}
