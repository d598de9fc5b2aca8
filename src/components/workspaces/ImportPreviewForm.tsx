// ─── ImportPreviewForm ───────────────────────────────────────────────────────
// An archive's contents, the choice of channels and people, and the start of the import.

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportPreview } from '@domain/imports/importCallables';
import { getImportKey, type SlackImport } from '@domain/imports/slackImport';
import { formatFileSize } from '@domain/media/formatMedia';
import { useTranslation } from '@/context/TranslationContext';
import { useImportPreview, useStartImportMutation } from '@/hooks/workspaces/useSlackImports';
import { spacing } from '@/theme/tokens';
import { formatDate } from '@/utils/formatDate';
import { Button } from '../ui/Button';
import { RowGroupCard } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import { SectionHeader } from '../ui/SectionHeader';
import { PendingState } from '../ui/StateViews';
import { SwitchRow } from '../ui/SwitchRow';
import { ThemedText } from '../ui/ThemedText';
import { TitledCard } from '../ui/TitledCard';
import { ChannelChoiceList, PersonMatchList, type PersonMatches } from './ImportChoiceLists';
import { ImportCancelButton } from './ImportProgressCard';
import { SkipRows } from './SkipRows';

function SummaryCard({ fileName, preview }: { fileName: string; preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const { messageCount, channels, people, fileCount, fileSizeBytes, firstMessageAt, lastMessageAt } = preview;
  const counts = { messages: messageCount, channels: channels.length, people: people.length, files: fileCount };
  const description =
    firstMessageAt === null || lastMessageAt === null
      ? t('imports.preview.noMessages')
      : t('imports.preview.dates', { first: formatDate(firstMessageAt), last: formatDate(lastMessageAt) });
  return (
    <TitledCard title={fileName} description={description}>
      <View style={styles.figures}>
        {(['messages', 'channels', 'people', 'files'] as const).map((name) => (
          <View key={name} accessible style={styles.figure}>
            <ThemedText variant="title">{counts[name].toLocaleString()}</ThemedText>
            <ThemedText variant="secondary" tone="secondaryText">
              {t(`imports.preview.${name}`, { count: counts[name], size: formatFileSize(fileSizeBytes) })}
            </ThemedText>
          </View>
        ))}
      </View>
    </TitledCard>
  );
}

export function ImportPreviewForm({ slackImport }: { slackImport: SlackImport }): ReactElement {
  const { t } = useTranslation();
  const importKey = getImportKey(slackImport);
  const { data: preview, error, refetch } = useImportPreview(importKey);
  const startImportMutation = useStartImportMutation();
  const [excludedChannelIds, setExcludedChannelIds] = useState<string[]>([]);
  const [includesDirectMessages, setIncludesDirectMessages] = useState(true);
  const [matches, setMatches] = useState<PersonMatches>(new Map());
  const [openList, setOpenList] = useState<'channels' | 'people' | null>(null);
  if (!preview) {
    return (
      <>
        <PendingState error={error} onRetry={refetch} />
        <ImportCancelButton slackImport={slackImport} />
      </>
    );
  }

  const { channels, people, directConversationCount } = preview;
  const chosenCount = channels.length - excludedChannelIds.length;
  const matchedCount = people.filter(({ id, userId }) => userId !== null || matches.has(id)).length;
  const selection = {
    excludedChannelIds,
    includesDirectMessages,
    matches: [...matches].map(([personId, userId]) => ({ personId, userId })),
  };
  return (
    <>
      <SummaryCard fileName={slackImport.fileName} preview={preview} />
      <SectionHeader title={t('imports.preview.choices')} />
      <RowGroupCard>
        <ListRow
          icon="chatbubbles-outline"
          title={t('imports.lists.channels')}
          description={t('imports.preview.chosenChannels', { chosenCount, totalCount: channels.length })}
          onPress={() => setOpenList('channels')}
        />
        {directConversationCount > 0 && (
          <SwitchRow
            icon="mail-outline"
            title={t('imports.preview.directMessages')}
            description={t('imports.preview.directCount', { count: directConversationCount })}
            value={includesDirectMessages}
            onChange={setIncludesDirectMessages}
          />
        )}
        <ListRow
          icon="people-outline"
          title={t('imports.lists.people')}
          description={t('imports.preview.matchedPeople', { matchedCount, totalCount: people.length })}
          onPress={() => setOpenList('people')}
        />
      </RowGroupCard>
      <SectionHeader title={t('imports.preview.omitted')} />
      <SkipRows
        skipCounts={preview.skipCounts}
        lastRow={
          <ListRow
            descriptionLineCount={0}
            icon="information-circle-outline"
            title={t('imports.preview.unsupportedTitle')}
            description={t('imports.preview.unsupportedDescription')}
          />
        }
      />
      <Button
        label={t('imports.preview.start')}
        isDisabled={chosenCount === 0 && !(includesDirectMessages && directConversationCount > 0)}
        isLoading={startImportMutation.isPending}
        onPress={() => startImportMutation.mutate({ ...importKey, selection })}
      />
      <ImportCancelButton slackImport={slackImport} />
      {openList && (
        <ListSheet title={t(`imports.lists.${openList}`)} onClose={() => setOpenList(null)}>
          {() =>
            openList === 'channels' ? (
              <ChannelChoiceList
                channels={channels}
                excludedIds={excludedChannelIds}
                onChange={setExcludedChannelIds}
              />
            ) : (
              <PersonMatchList people={people} matches={matches} onChange={setMatches} />
            )
          }
        </ListSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  figure: { flexGrow: 1, flexBasis: 110 },
});
