// ─── SlackImportScreen ───────────────────────────────────────────────────────
// The import flow for an admin, from the selection of a Slack export to the report.

import { useState, type ReactElement } from 'react';
import { DomainError } from '@domain/common/errors';
import { MAX_ARCHIVE_SIZE_GB, getImportKey, hasRetryableFiles, type SlackImport } from '@domain/imports/slackImport';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ErrorText } from '@/components/ui/ErrorText';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PendingState } from '@/components/ui/StateViews';
import { ThemedText } from '@/components/ui/ThemedText';
import { TitledCard } from '@/components/ui/TitledCard';
import { ImportPreviewForm } from '@/components/workspaces/ImportPreviewForm';
import { ImportCancelButton, ImportProgressCard } from '@/components/workspaces/ImportProgressCard';
import { SkipRows } from '@/components/workspaces/SkipRows';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useWakeLock } from '@/hooks/common/useWakeLock';
import {
  useArchiveUpload,
  useRetryImportFilesMutation,
  useSentBytes,
  useSlackImports,
} from '@/hooks/workspaces/useSlackImports';
import { formatDateTime, formatDate } from '@/utils/formatDate';
import { formatError } from '@/utils/formatError';

/** The counts of an import, and the items that it skipped. */
function ImportReport({ slackImport }: { slackImport: SlackImport }): ReactElement {
  const { t } = useTranslation();
  const retryMutation = useRetryImportFilesMutation();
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

function hasReport({ status }: SlackImport): boolean {
  return status === 'completed' || status === 'cancelled';
}

/** `unfinishedImport` has failed, or its upload was interrupted. */
function ArchiveChoiceCard({
  unfinished,
  isFirst,
}: {
  unfinished: SlackImport | undefined;
  isFirst: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const upload = useArchiveUpload(unfinished);
  const variant = isFirst ? 'first' : 'next';
  const { fileName = '', errorCode } = unfinished ?? {};
  return (
    <TitledCard title={t(`imports.choice.${variant}Title`)} description={t(`imports.choice.${variant}Description`)}>
      <ThemedText variant="secondary" tone="secondaryText">
        {t('imports.choice.instructions', { maxSizeGb: MAX_ARCHIVE_SIZE_GB })}
      </ThemedText>
      {unfinished && (
        <ErrorText
          text={
            errorCode
              ? formatError(new DomainError(errorCode, errorCode, unfinished.errorValues))
              : t('imports.choice.interrupted', { fileName })
          }
        />
      )}
      <Button
        icon="folder-open-outline"
        variant={isFirst ? 'primary' : 'secondary'}
        label={t('imports.choice.label')}
        isLoading={upload.isPending}
        onPress={() => upload.mutate()}
      />
      {unfinished?.status === 'uploading' && <ImportCancelButton slackImport={unfinished} />}
    </TitledCard>
  );
}

function ImportStages({ imports }: { imports: SlackImport[] }): ReactElement {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const unfinishedImport =
    imports.find(({ status }) => status === 'running') ?? imports.find((candidate) => !hasReport(candidate));
  const sentBytes = useSentBytes(unfinishedImport?.id);
  useWakeLock(sentBytes !== null);
  if (unfinishedImport?.status === 'ready')
    return <ImportPreviewForm key={unfinishedImport.id} slackImport={unfinishedImport} />;
  if (
    unfinishedImport?.status === 'reading' ||
    unfinishedImport?.status === 'running' ||
    (unfinishedImport?.status === 'uploading' && sentBytes !== null)
  )
    return (
      <ImportProgressCard slackImport={unfinishedImport} stage={unfinishedImport.status} sentBytes={sentBytes ?? 0} />
    );

  const reports = imports.filter(hasReport);
  const report = reports.find(({ id }) => id === chosenId) ?? reports[0];
  const otherReports = reports.filter((candidate) => candidate !== report);
  const choiceCard = <ArchiveChoiceCard unfinished={unfinishedImport} isFirst={!report} />;
  return (
    <>
      {unfinishedImport && choiceCard}
      {report && <ImportReport slackImport={report} />}
      {!unfinishedImport && choiceCard}
      {otherReports.length > 0 && <SectionHeader title={t('imports.report.others')} />}
      <RowGroupCard>
        {otherReports.map(({ id, fileName, createdAt }) => (
          <ListRow
            key={id}
            icon="reader-outline"
            title={fileName}
            description={formatDateTime(createdAt)}
            onPress={() => setChosenId(id)}
          />
        ))}
      </RowGroupCard>
    </>
  );
}

export function SlackImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: imports, error } = useSlackImports();
  return (
    <DetailScreen title={t('imports.title')} subtitle={useWorkspace().name}>
      {imports ? <ImportStages key={imports[0]?.id} imports={imports} /> : <PendingState error={error} />}
    </DetailScreen>
  );
}
