// ─── SearchPanel ─────────────────────────────────────────────────────────────
// The search box and its filters, above the results or the recent searches.

import { isEqual } from 'es-toolkit';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { EMPTY_SEARCH_FILTERS, type SearchFilters, type SearchResult } from '@domain/search/searchCallables';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { useOpenMessage } from '@/hooks/messages/useOpenMessage';
import { useOfflineSearch } from '@/hooks/search/useOfflineSearch';
import { useRecentSearches } from '@/hooks/search/useRecentSearches';
import { useSearchInput } from '@/hooks/search/useSearchInput';
import { ErrorText } from '../ui/ErrorText';
import { FilterInput } from '../ui/FilterInput';
import { IconButton } from '../ui/IconButton';
import { RecentSearchList } from './RecentSearchList';
import { SearchFilterBar } from './SearchFilterBar';
import { SearchResultList } from './SearchResultList';

interface SearchPanelProps {
  /** The initial value of the conversation filter. */
  conversationId: string | null;
  /** Whether the user can see the panel. */
  isActive: boolean;
}

export function SearchPanel({ conversationId, isActive }: SearchPanelProps): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspace().id;
  const inputRef = useRef<TextInput>(null);
  const { text, query, setText, submitText } = useSearchInput();
  const [filters, setFilters] = useState<SearchFilters>({ ...EMPTY_SEARCH_FILTERS, conversationId });
  const criteria = useMemo(() => ({ ...filters, workspaceId, query: query ?? '' }), [filters, query, workspaceId]);
  const recentSearches = useRecentSearches();
  const offlineSearch = useOfflineSearch(isActive);
  const openMessage = useOpenMessage();
  const hasCriteria = query !== '' || !isEqual(filters, EMPTY_SEARCH_FILTERS);

  const submitQuery = (submittedText: string): void => {
    submitText(submittedText);
    recentSearches.addQuery(submittedText);
  };
  const clearQuery = (): void => {
    submitText('');
    inputRef.current?.focus();
  };
  const openResult = useStableCallback((result: SearchResult) => {
    Keyboard.dismiss();
    recentSearches.addQuery(text);
    openMessage({ ...result, workspaceId });
  });

  return (
    <View style={styles.panel}>
      <FilterInput
        ref={inputRef}
        autoFocus
        label={t('search.inputLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => submitQuery(text)}
        trailing={
          text !== '' && <IconButton variant="plain" icon="close" label={t('search.clearQuery')} onPress={clearQuery} />
        }
      />
      {query === null && <ErrorText text={t('errors.search-query-length')} />}
      <SearchFilterBar filters={filters} onChange={(changes) => setFilters({ ...filters, ...changes })} />
      {!hasCriteria && <RecentSearchList recentSearches={recentSearches} onSelect={submitQuery} />}
      {hasCriteria && query !== null && (
        <SearchResultList criteria={criteria} offlineSearch={offlineSearch} isActive={isActive} onOpen={openResult} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
});
