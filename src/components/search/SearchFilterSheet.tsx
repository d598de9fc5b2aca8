// ─── SearchFilterSheet ───────────────────────────────────────────────────────
// The sheet in which one search filter is chosen or removed.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SearchFilters } from '@domain/search/searchCallables';
import { spacing } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { ListSheet } from '../ui/ListSheet';
import { MemberList } from '../workspaces/MemberList';
import { ConversationFilterList } from './ConversationFilterList';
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
    <ListSheet title={t(`search.filters.${name}`)} onClose={onClose}>
      {(closeSheet) => {
        const applyChanges = (changes: Partial<SearchFilters>): void => {
          onChange(changes);
          closeSheet();
        };
        return (
          <View style={styles.content}>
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
  content: { flex: 1, gap: spacing.small },
});
