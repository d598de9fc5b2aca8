// ─── AppChannelPickerScreen ──────────────────────────────────────────────────
// Adds an app to one of the channels that the admin can read.

import { useState, type ReactElement } from 'react';
import { AppScreenFrame } from '@/components/apps/AppScreenFrame';
import { ConversationIcon } from '@/components/conversations/ConversationIcon';
import { FilterInput } from '@/components/ui/FilterInput';
import { ListRow } from '@/components/ui/ListRow';
import { SearchedRowList } from '@/components/ui/SearchedRowList';
import { EmptyState } from '@/components/ui/StateViews';
import { useTranslation } from '@/context/TranslationContext';
import { useAddAppToChannel } from '@/hooks/apps/useApps';
import { useAction } from '@/hooks/common/useAction';
import { useChannelSearch } from '@/hooks/conversations/useChannelSearch';
import type { ScreenProps } from '@/types/navigation';

export function AppChannelPickerScreen({ navigation, route }: ScreenProps<'AppChannelPicker'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');
  const { channels, ...search } = useChannelSearch(filter);
  const addAppToChannel = useAddAppToChannel();
  const addMutation = useAction(
    (conversationId: string) => addAppToChannel({ ...route.params, conversationId }),
    () => navigation.popTo('AppDetails', route.params),
  );
  return (
    <AppScreenFrame appKey={route.params} title={t('apps.addToChannel')} isScrollable={false}>
      {(app) => (
        <>
          <FilterInput label={t('conversations.findChannel')} value={filter} onChangeText={setFilter} />
          <SearchedRowList
            search={search}
            data={channels.filter(({ archivedAt }) => archivedAt === null)}
            emptyState={
              <EmptyState
                icon="compass-outline"
                title={t('conversations.noChannelsFound')}
                description={t('conversations.noChannelsFoundDescription')}
              />
            }
            renderItem={({ item }) => {
              const isAdded = app.channels.some(({ id }) => id === item.id);
              return (
                <ListRow
                  title={item.name ?? ''}
                  description={isAdded ? t('apps.alreadyAdded') : item.topic || undefined}
                  leading={<ConversationIcon conversation={item} />}
                  disabled={isAdded || addMutation.isPending}
                  onPress={() => addMutation.mutate(item.id)}
                />
              );
            }}
          />
        </>
      )}
    </AppScreenFrame>
  );
}
