// ─── ConversationFilterList ──────────────────────────────────────────────────
// The readable conversations, from which the user picks the one to search.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesNameFilter } from '@domain/common/text';
import { useConversationList, useMemberDirectory } from '@/context/WorkspaceContext';
import { formatConversationName } from '@/utils/formatNames';
import { ConversationIcon } from '../conversations/ConversationIcon';
import { FilteredRowList } from '../ui/FilteredRowList';
import { FilterInput } from '../ui/FilterInput';
import { ListRow } from '../ui/ListRow';
import { EmptyState } from '../ui/StateViews';

export function ConversationFilterList({ onSelect }: { onSelect: (conversationId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { membersById, currentMember } = useMemberDirectory();
  const [filter, setFilter] = useState('');
  const options = useConversationList()
    .conversations.map((conversation) => ({
      id: conversation.id,
      conversation,
      name: formatConversationName(conversation, membersById, currentMember.userId),
    }))
    .filter(({ name }) => matchesNameFilter(name, filter));
  return (
    <>
      <FilterInput label={t('search.findConversation')} value={filter} onChangeText={setFilter} />
      <FilteredRowList
        data={options}
        renderItem={({ item: { conversation, name } }) => (
          <ListRow
            title={name}
            aria-label={name}
            leading={<ConversationIcon conversation={conversation} />}
            trailing={null}
            onPress={() => onSelect(conversation.id)}
          />
        )}
        ListEmptyComponent={<EmptyState icon="chatbubbles-outline" title={t('search.noConversations')} />}
      />
    </>
  );
}
