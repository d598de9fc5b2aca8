// ─── SkipRows ────────────────────────────────────────────────────────────────
// The items that an import skips, by reason. In a report, a row opens its items.

import { useState, type ReactElement } from 'react';
import { SKIP_REASONS, type ImportKey, type SkipCounts, type SkipReason } from '@domain/imports/slackImport';
import { useTranslation } from '@/context/TranslationContext';
import { useSkippedItems } from '@/hooks/workspaces/useSlackImports';
import { FilteredRowList } from '../ui/FilteredRowList';
import { RowGroupCard } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import { PendingState } from '../ui/StateViews';

interface SkipRowsProps {
  skipCounts: SkipCounts;
  importKey?: ImportKey;
  lastRow?: ReactElement;
}

function SkippedItemList({ importKey, reason }: { importKey: ImportKey; reason: SkipReason }): ReactElement {
  const { data, error, loadMore } = useSkippedItems(importKey, reason);
  if (!data) return <PendingState error={error} />;
  return (
    <FilteredRowList
      data={data}
      onEndReached={loadMore}
      renderItem={({ item }) => <ListRow title={item.description} titleLineCount={6} />}
    />
  );
}

export function SkipRows({ skipCounts, importKey, lastRow }: SkipRowsProps): ReactElement {
  const { t } = useTranslation();
  const [openReason, setOpenReason] = useState<SkipReason | null>(null);
  const formatTitle = (reason: SkipReason): string =>
    t(`imports.skips.${reason}.title`, { count: skipCounts[reason] ?? 0 });
  const rows = SKIP_REASONS.filter((reason) => skipCounts[reason]).map((reason) => (
    <ListRow
      key={reason}
      descriptionLineCount={0}
      titleLineCount={4}
      icon={reason.startsWith('file') ? 'document-outline' : 'information-circle-outline'}
      title={formatTitle(reason)}
      description={t(`imports.skips.${reason}.description`)}
      onPress={importKey && reason !== 'notice' ? (): void => setOpenReason(reason) : undefined}
    />
  ));
  return (
    <>
      <RowGroupCard>
        {rows}
        {lastRow}
      </RowGroupCard>
      {importKey && openReason && (
        <ListSheet title={formatTitle(openReason)} onClose={() => setOpenReason(null)}>
          {() => <SkippedItemList importKey={importKey} reason={openReason} />}
        </ListSheet>
      )}
    </>
  );
}
