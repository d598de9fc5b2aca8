// ─── ConversationFilterList ──────────────────────────────────────────────────
// The readable conversations, from which the user picks the one to search.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConversationTargets } from '@/hooks/conversations/useConversationTargets';
import { ConversationIcon } from '../conversations/ConversationIcon';
import { FilterInput } from '../ui/FilterInput';
import { ListRow } from '../ui/ListRow';
import { SearchedRowList } from '../ui/SearchedRowList';
import { EmptyState } from '../ui/StateViews';

export function ConversationFilterList({ onSelect }: { onSelect: (conversationId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');
  const { targets, ...search } = useConversationTargets(filter, {
    includesPeople: false,
    includesUnjoinedChannels: true,
  });
  return (
    <>
      <FilterInput label={t('search.findConversation')} value={filter} onChangeText={setFilter} />
      <SearchedRowList
        search={search}
        data={targets}
        renderItem={({ item: { id, conversation, name } }) => (
          <ListRow
            title={name}
            aria-label={name}
            leading={conversation && <ConversationIcon conversation={conversation} />}
            trailing={null}
            onPress={() => onSelect(id)}
          />
        )}
        emptyState={<EmptyState icon="chatbubbles-outline" title={t('search.noConversations')} />}
      />
    </>
  );
}
