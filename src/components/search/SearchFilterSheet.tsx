// ─── SearchFilterSheet ───────────────────────────────────────────────────────
// The sheet in which one search filter is chosen or removed.

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchFilters } from '@domain/search/searchCallables';
import { useTranslation } from '@/context/TranslationContext';
import { useConversationTargets } from '@/hooks/conversations/useConversationTargets';
import { spacing } from '@/theme/tokens';
import { ConversationIcon } from '../conversations/ConversationIcon';
import { Button } from '../ui/Button';
import { FilterInput } from '../ui/FilterInput';
import { ListRow } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import { SearchedRowList } from '../ui/SearchedRowList';
import { EmptyState } from '../ui/StateViews';
import { MemberList } from '../workspaces/MemberList';
import { DateFilterForm } from './DateFilterForm';

const CLEARED_FILTERS = {
  conversation: { conversationId: null },
  sender: { authorId: null },
  date: { startTime: null, endTime: null },
} satisfies Record<string, Partial<SearchFilters>>;

export type SheetFilterName = keyof typeof CLEARED_FILTERS;

interface FilterControlProps {
  name: SheetFilterName;
  filters: SearchFilters;
  onChange: (changes: Partial<SearchFilters>) => void;
}

/** The readable conversations, from which the user picks the one to search. */
function ConversationFilterList({ onSelect }: { onSelect: (conversationId: string) => void }): ReactElement {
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

interface SearchFilterSheetProps extends FilterControlProps {
  isFilterSet: boolean;
  onClose: () => void;
}

function FilterControl({ name, filters, onChange }: FilterControlProps): ReactElement {
  if (name === 'date') return <DateFilterForm initialBounds={filters} onSubmit={onChange} />;
  if (name === 'conversation')
    return <ConversationFilterList onSelect={(conversationId) => onChange({ conversationId })} />;
  // The messages of people who have left stay searchable.
  return <MemberList includesApps includesRemoved onPressMember={({ userId }) => onChange({ authorId: userId })} />;
}

export function SearchFilterSheet({
  name,
  filters,
  isFilterSet,
  onChange,
  onClose,
}: SearchFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSheet title={t(`search.filters.${name}`)} isCompact={name === 'date'} onClose={onClose}>
      {(closeSheet) => {
        const applyChanges = (changes: Partial<SearchFilters>): void => {
          onChange(changes);
          closeSheet();
        };
        return (
          <View style={[styles.content, name !== 'date' && styles.list]}>
            <FilterControl name={name} filters={filters} onChange={applyChanges} />
            {isFilterSet && (
              <Button
                variant="text"
                label={t('search.removeFilter')}
                onPress={() => applyChanges(CLEARED_FILTERS[name])}
              />
            )}
          </View>
        );
      }}
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, gap: spacing.small },
  list: { flex: 1 },
});
