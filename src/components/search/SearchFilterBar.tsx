// ─── SearchFilterBar ─────────────────────────────────────────────────────────
// The pills for conversation, sender, date, files, links and excluded words. They wrap, so that each is in view.

import { isEqual, without } from 'es-toolkit';
import { Suspense, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchFilters } from '@domain/search/searchCallables';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useConversation } from '@/hooks/conversations/useConversation';
import { EMPTY_FILTER_STATE, type FilterState } from '@/hooks/search/useSearchInput';
import { convertToDayRange, formatDayRange } from '@/utils/dayRange';
import { formatConversationTitle, formatMemberName } from '@/utils/formatNames';
import { Button } from '../ui/Button';
import { SelectablePill } from '../ui/SelectablePill';
import { FilterValuePill } from './FilterValuePill';
import { SearchFilterSheet, type SheetFilterName } from './SearchFilterSheet';

const SHEET_FILTER_NAMES: SheetFilterName[] = ['conversation', 'sender', 'date'];

interface SearchFilterBarProps {
  filters: FilterState;
  onChange: (changes: Partial<FilterState>) => void;
}

/** Null for a filter that is not set. */
function useFilterValueLabels(filters: SearchFilters): Record<SheetFilterName, string | null> {
  const { t } = useTranslation();
  const { membersById, currentMember } = useMemberDirectory();
  const conversation = useConversation(filters.conversationId);
  const conversationTitle = conversation
    ? formatConversationTitle(conversation, membersById, currentMember.userId)
    : t('conversations.unavailableTitle');
  return {
    conversation: filters.conversationId === null ? null : conversationTitle,
    sender: filters.authorId === null ? null : formatMemberName(membersById.get(filters.authorId)),
    date: formatDayRange(convertToDayRange(filters)),
  };
}

export function SearchFilterBar({ filters, onChange }: SearchFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const valueLabels = useFilterValueLabels(filters);
  const [openFilterName, setOpenFilterName] = useState<SheetFilterName | null>(null);
  const renderChip = (label: string, removal: Partial<FilterState>): ReactElement => (
    <SelectablePill
      key={label}
      isSelected
      label={t('search.removableChip', { label })}
      aria-label={t('search.removeChip', { label })}
      surfaceStyle={styles.pill}
      onPress={() => onChange(removal)}
    />
  );
  return (
    <View style={styles.bar}>
      {SHEET_FILTER_NAMES.map((name) => (
        <FilterValuePill
          key={name}
          label={t(`search.filters.${name}`)}
          value={valueLabels[name]}
          surfaceStyle={styles.pill}
          onPress={() => setOpenFilterName(name)}
        />
      ))}
      <SelectablePill
        role="checkbox"
        aria-checked={filters.hasFile}
        label={t('search.filters.hasFile')}
        isSelected={filters.hasFile}
        surfaceStyle={styles.pill}
        onPress={() => onChange({ hasFile: !filters.hasFile })}
      />
      {filters.hasLink && renderChip(t('search.filters.hasLink'), { hasLink: false })}
      {filters.excludedWords.map((word) =>
        renderChip(t('search.filters.without', { word }), { excludedWords: without(filters.excludedWords, word) }),
      )}
      {!isEqual(filters, EMPTY_FILTER_STATE) && (
        <Button
          isCompact
          variant="text"
          label={t('search.clearFilters')}
          onPress={() => onChange(EMPTY_FILTER_STATE)}
        />
      )}
      <Suspense>
        {openFilterName !== null && (
          <SearchFilterSheet
            name={openFilterName}
            filters={filters}
            isFilterSet={valueLabels[openFilterName] !== null}
            onChange={onChange}
            onClose={() => setOpenFilterName(null)}
          />
        )}
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: 4 },
  pill: { maxWidth: 240, paddingHorizontal: 12 },
});
