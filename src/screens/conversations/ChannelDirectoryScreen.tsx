// ─── ChannelDirectoryScreen ──────────────────────────────────────────────────
// Every channel that the user can read, to preview or join, and those that only the user can restore.

import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { canCreateChannels } from '@domain/access/conversationAccess';
import { matchesNameFilter } from '@domain/common/text';
import { getConversationKey } from '@domain/conversations/conversation';
import { ConversationIcon } from '@/components/conversations/ConversationIcon';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FilterInput } from '@/components/ui/FilterInput';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SearchedRowList } from '@/components/ui/SearchedRowList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { EmptyState } from '@/components/ui/StateViews';
import { ThemedText } from '@/components/ui/ThemedText';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, useWorkspace, type ConversationListItem } from '@/context/WorkspaceContext';
import { useChannelSearch } from '@/hooks/conversations/useChannelSearch';
import { useRestorableChannels } from '@/hooks/conversations/useRestorableChannels';
import type { ScreenProps } from '@/types/navigation';
import { joinTexts } from '@/utils/bidiText';

export function ChannelDirectoryScreen({ navigation }: ScreenProps<'ChannelDirectory'>): ReactElement {
  const { t } = useTranslation();
  const canCreate = canCreateChannels(useMemberDirectory().currentMember, useWorkspace());
  const [filter, setFilter] = useState('');
  const { channels, ...search } = useChannelSearch(filter);
  const { channels: restorableChannels, restoreMutation } = useRestorableChannels();
  const restorableMatches = restorableChannels.filter(({ name }) => matchesNameFilter(name, filter));

  const describeChannel = ({ archivedAt, isJoined, memberCount, topic }: ConversationListItem): string =>
    joinTexts([
      archivedAt === null ? isJoined && t('conversations.joined') : t('conversations.archived'),
      t('conversations.memberCount', { count: memberCount }),
      topic,
    ]);

  return (
    <DetailScreen
      title={t('conversations.browseChannels')}
      isScrollable={false}
      actions={
        canCreate && (
          <IconButton
            icon="add"
            label={t('conversations.newChannel')}
            onPress={() => navigation.navigate('NewChannel')}
          />
        )
      }
    >
      {!canCreate && <NoticeBanner icon="information-circle-outline" text={t('conversations.creationRestricted')} />}
      <FilterInput label={t('conversations.findChannel')} value={filter} onChangeText={setFilter} />
      <SearchedRowList
        search={search}
        data={sortBy(channels, [({ archivedAt }) => archivedAt !== null])}
        footer={
          <>
            {restorableMatches.length > 0 && <SectionHeader title={t('conversations.restorable')} />}
            {restorableMatches.map((channel) => (
              <ListRow
                key={channel.conversationId}
                icon="lock-closed-outline"
                title={channel.name}
                description={t('conversations.restorableDescription')}
                trailing={
                  <ThemedText variant="secondaryStrong" tone="link">
                    {t('conversations.restore')}
                  </ThemedText>
                }
                disabled={restoreMutation.isPending}
                onPress={() => restoreMutation.mutate(channel)}
              />
            ))}
          </>
        }
        emptyState={
          restorableMatches.length > 0 ? null : (
            <EmptyState
              icon="compass-outline"
              title={t('conversations.noChannelsFound')}
              description={t('conversations.noChannelsFoundDescription')}
            />
          )
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name ?? ''}
            description={describeChannel(item)}
            leading={<ConversationIcon conversation={item} />}
            onPress={() => navigation.navigate('Conversation', getConversationKey(item), { pop: true })}
          />
        )}
      />
    </DetailScreen>
  );
}
