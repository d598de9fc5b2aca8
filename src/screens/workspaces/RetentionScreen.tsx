// ─── RetentionScreen ────────────────────────────────────────────────────────
// The workspace's retention period, and the channels' overrides.

import { useState, type ReactElement } from 'react';
import { DEFAULT_RETENTION_POLICY, type RetentionPeriod } from '@domain/retention/retentionPolicy';
import { ConversationIcon } from '@/components/conversations/ConversationIcon';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FilterInput } from '@/components/ui/FilterInput';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { ListSheet } from '@/components/ui/ListSheet';
import { SearchedRowList } from '@/components/ui/SearchedRowList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { EmptyState } from '@/components/ui/StateViews';
import { ThemedText } from '@/components/ui/ThemedText';
import { RetentionScopeCard } from '@/components/workspaces/RetentionScopeCard';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useChannelSearch } from '@/hooks/conversations/useChannelSearch';
import { useConversation } from '@/hooks/conversations/useConversation';
import type { ScreenProps } from '@/types/navigation';
import { formatRetentionPeriod } from '@/utils/formatRetention';

function ChannelChoices({ onSelect }: { onSelect: (channelId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');
  const { channels, ...search } = useChannelSearch(filter);
  return (
    <>
      <FilterInput label={t('retention.findChannel')} value={filter} onChangeText={setFilter} />
      <SearchedRowList
        search={search}
        data={channels}
        renderItem={({ item }) => (
          <ListRow
            title={item.name ?? ''}
            aria-label={item.name ?? ''}
            leading={<ConversationIcon conversation={item} />}
            onPress={() => onSelect(item.id)}
          />
        )}
        emptyState={<EmptyState icon="chatbubbles-outline" title={t('retention.noChannels')} />}
      />
    </>
  );
}

function ExceptionRow({
  channelId,
  period,
  onPress,
}: {
  channelId: string;
  period: RetentionPeriod;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const channel = useConversation(channelId);
  return (
    <ListRow
      icon={channel?.isPublic ? 'chatbubbles-outline' : 'lock-closed-outline'}
      title={channel ? `#${channel.name}` : t('retention.privateChannel')}
      description={formatRetentionPeriod(period)}
      onPress={onPress}
    />
  );
}

export function RetentionScreen({ navigation }: ScreenProps<'Retention'>): ReactElement {
  const { t } = useTranslation();
  const { id: workspaceId, name, retentionPolicy = DEFAULT_RETENTION_POLICY } = useWorkspace();
  const [isChoosingChannel, setIsChoosingChannel] = useState(false);
  const editChannel = (channelId: string): void => navigation.navigate('RetentionEdit', { workspaceId, channelId });
  return (
    <DetailScreen title={t('retention.title')} subtitle={name}>
      <ListRow
        icon="time-outline"
        title={t('retention.workspacePeriod')}
        description={formatRetentionPeriod(retentionPolicy.period)}
        onPress={() => navigation.navigate('RetentionEdit', { workspaceId })}
      />
      <SectionHeader title={t('retention.exceptions')} />
      <ThemedText variant="secondary" tone="secondaryText">
        {t('retention.exceptionsHint')}
      </ThemedText>
      <RowGroupCard>
        {Object.entries(retentionPolicy.channelPeriods).map(([channelId, period]) => (
          <ExceptionRow key={channelId} channelId={channelId} period={period} onPress={() => editChannel(channelId)} />
        ))}
      </RowGroupCard>
      <Button
        variant="secondary"
        icon="add"
        label={t('retention.addException')}
        onPress={() => setIsChoosingChannel(true)}
      />
      <RetentionScopeCard title={t('retention.scopeTitle')} />
      {isChoosingChannel && (
        <ListSheet title={t('retention.addException')} onClose={() => setIsChoosingChannel(false)}>
          {(closeSheet) => <ChannelChoices onSelect={(channelId) => closeSheet(() => editChannel(channelId))} />}
        </ListSheet>
      )}
    </DetailScreen>
  );
}
