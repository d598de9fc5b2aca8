// ─── SearchPanel ─────────────────────────────────────────────────────────────
// The search box and its filters, above the results, the values for a typed filter, or the recent searches.

import { isEqual, omit } from 'es-toolkit';
import { useMemo, useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { getConversationKey } from '@domain/conversations/conversation';
import { SEARCH_SCOPES, type FilterChoice } from '@domain/search/typedFilters';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useHasFinePointer } from '@/hooks/common/useLayout';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useOpenMessage } from '@/hooks/messages/useOpenMessage';
import { useOpenMemberProfile } from '@/hooks/people/useOpenMemberProfile';
import { useOfflineSearch } from '@/hooks/search/useOfflineSearch';
import { useRecentSearches } from '@/hooks/search/useRecentSearches';
import { EMPTY_FILTER_STATE, useSearchInput } from '@/hooks/search/useSearchInput';
import { useDecisionNavigation } from '@/hooks/tasks/useDecisionNavigation';
import { useTaskNavigation } from '@/hooks/tasks/useTaskNavigation';
import { spacing } from '@/theme/tokens';
import { ErrorText } from '../ui/ErrorText';
import { FilterInput } from '../ui/FilterInput';
import { FilterPills } from '../ui/FilterPills';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { RecentSearchList } from './RecentSearchList';
import { SearchFilterBar } from './SearchFilterBar';
import { SearchResultList, type OpenableRow } from './SearchResultList';

const MAX_CHOICE_COUNT = 8;

interface SearchPanelProps {
  initialText?: string;
  /** The initial value of the conversation filter. */
  conversationId: string | null;
  /** Whether the user can see the panel. */
  isActive: boolean;
}

function useOpenRow(): (row: OpenableRow) => void {
  const workspaceId = useWorkspace().id;
  const navigation = useRootNavigation();
  const openMessage = useOpenMessage();
  const openProfile = useOpenMemberProfile();
  const { openDecision } = useDecisionNavigation();
  const { openTask } = useTaskNavigation();
  return (row) => {
    if (row.kind === 'person') return openProfile(row.member.id);
    if (row.kind === 'channel')
      return navigation.navigate('Conversation', getConversationKey(row.channel), { pop: true });
    const { result } = row;
    if ('messageId' in result) openMessage({ ...result, workspaceId });
    else if (result.sourceType === 'task') openTask({ workspaceId, taskId: result.recordId });
    else openDecision({ workspaceId, decisionId: result.recordId });
  };
}

export function SearchPanel({ initialText = '', conversationId, isActive }: SearchPanelProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const input = useSearchInput(initialText, conversationId);
  const { text, query, scope, pendingFilter, errorText, submitText } = input;
  const filters = useMemo(() => omit(input.filters, ['excludedWords']), [input.filters]);
  const recentSearches = useRecentSearches();
  const offlineSearch = useOfflineSearch(isActive);
  const hasFinePointer = useHasFinePointer();
  const openRow = useOpenRow();
  const hasCriteria = query !== '' || scope !== 'all' || !isEqual(input.filters, EMPTY_FILTER_STATE);

  const submitQuery = (submittedText: string): void => {
    submitText(submittedText);
    recentSearches.addQuery(submittedText);
  };
  const clearQuery = (): void => {
    submitText('');
    inputRef.current?.focus();
  };
  const completeFilter = (choice: FilterChoice): void => {
    input.completeFilter(choice);
    inputRef.current?.focus();
  };
  const openResult = (row: OpenableRow): void => {
    Keyboard.dismiss();
    recentSearches.addQuery(text);
    openRow(row);
  };

  return (
    <View style={styles.panel}>
      <FilterInput
        ref={inputRef}
        autoFocus
        blurOnSubmit={!hasFinePointer}
        label={t('search.inputLabel')}
        value={text}
        onChangeText={input.setText}
        onSubmitEditing={() => submitQuery(text)}
        trailing={
          text !== '' && <IconButton variant="plain" icon="close" label={t('search.clearQuery')} onPress={clearQuery} />
        }
      />
      {errorText !== null && <ErrorText text={errorText} />}
      <SearchFilterBar filters={input.filters} onChange={input.changeFilters} />
      {!hasCriteria && <RecentSearchList recentSearches={recentSearches} onSelect={submitQuery} />}
      {pendingFilter && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.choices}>
          {errorText === null && (pendingFilter.name === 'before' || pendingFilter.name === 'after') && (
            <ThemedText tone="secondaryText">{t('search.dateHint')}</ThemedText>
          )}
          {pendingFilter.choices.slice(0, MAX_CHOICE_COUNT).map((choice) => (
            <ListRow
              key={JSON.stringify(choice)}
              icon="filter"
              title={`${pendingFilter.name}: ${choice.label}`}
              trailing={null}
              onPress={() => completeFilter(choice)}
            />
          ))}
        </ScrollView>
      )}
      {hasCriteria && query !== null && (
        <>
          <FilterPills
            values={SEARCH_SCOPES}
            selectedValue={scope}
            getLabel={(value) => t(`search.scopes.${value}`)}
            onSelect={input.setScope}
          />
          <SearchResultList
            query={query}
            scope={scope}
            filters={filters}
            submitCount={input.submitCount}
            offlineSearch={offlineSearch}
            isActive={isActive}
            onSelectScope={input.setScope}
            onOpen={openResult}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  choices: { gap: 6, paddingVertical: spacing.small },
});
