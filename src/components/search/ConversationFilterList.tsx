// ─── ConversationFilterList ──────────────────────────────────────────────────
// The readable conversations, from which the user picks the one to search.

import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesNameFilter } from '@domain/common/text';
import { useConversationList, useMemberDirectory } from '@/context/WorkspaceContext';
import { formatConversationName } from '@/utils/formatNames';
import { ConversationIcon } from '../conversations/ConversationIcon';
import { FilterInput } from '../ui/FilterInput';
import { ListRow, RowSeparator } from '../ui/ListRow';
import { EmptyState } from '../ui/StateViews';

export function ConversationFilterList({ onSelect }: { onSelect: (conversationId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { membersById, currentMember } = useMemberDirectory();
  const [filter, setFilter] = useState('');
  const options = useConversationList()
    .conversations.map((conversation) => ({
      conversation,
      name: formatConversationName(conversation, membersById, currentMember.userId),
    }))
    .filter(({ name }) => matchesNameFilter(name, filter));
  return (
    <>
      <FilterInput label={t('search.findConversation')} value={filter} onChangeText={setFilter} />
      <FlashList
        data={options}
        keyExtractor={({ conversation }) => conversation.id}
        renderItem={({ item: { conversation, name } }) => (
          <ListRow
            title={name}
            aria-label={name}
            leading={<ConversationIcon conversation={conversation} />}
            trailing={null}
            onPress={() => onSelect(conversation.id)}
          />
        )}
        ItemSeparatorComponent={RowSeparator}
        ListEmptyComponent={<EmptyState icon="chatbubbles-outline" title={t('search.noConversations')} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}
