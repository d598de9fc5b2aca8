// ─── ConversationSwitcher ────────────────────────────────────────────────────
// A field that opens a conversation, or the DM with a person, by name, and its list of matches. The last option passes
// the text to Search.

import { sortBy } from 'es-toolkit';
import {
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, ScrollView, StyleSheet, type Role, type TextInputKeyPressEvent } from 'react-native';
import { foldText } from '@domain/common/text';
import { getConversationKey, type ConversationKey } from '@domain/conversations/conversation';
import { useTranslation } from '@/context/TranslationContext';
import { canPost } from '@/context/WorkspaceContext';
import type { NameSearchState } from '@/hooks/common/useNameSearch';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useConversationTargets, type ConversationTarget } from '@/hooks/conversations/useConversationTargets';
import { useOpenDirectConversation } from '@/hooks/conversations/useOpenConversation';
import { spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { ErrorText } from '../ui/ErrorText';
import { FilterInput } from '../ui/FilterInput';
import { IconButton } from '../ui/IconButton';
import type { InputBoxProps } from '../ui/InputBox';
import { EmptyState, PendingState, Spinner } from '../ui/StateViews';
import { ThemedText } from '../ui/ThemedText';
import { SEARCH_OPTION_ID, SwitcherOptionRow } from './SwitcherOptionRow';

const INDEX_OFFSETS_BY_KEY: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };
/** React Native has no `listbox` role. */
const LIST_ROLE = Platform.select<Role>({ web: 'listbox' as Role, default: 'list' });

interface MatchListHandle {
  moveSelection: (offset: number) => void;
  openSelection: () => void;
}

interface MatchListProps {
  ref: Ref<MatchListHandle>;
  listId: string;
  filter: string;
  onSelectionChange: (elementId: string | undefined) => void;
  onSelect: (key: ConversationKey) => void;
  onSearch: () => void;
}

interface ConversationSwitcherProps {
  inputProps?: Partial<InputBoxProps>;
  onSelect: (key: ConversationKey) => void;
  /** Called before Search opens. */
  onSearch?: () => void;
  /** Shown instead of the matches while the field is empty. */
  children?: ReactNode;
}

const MAX_OPTION_COUNT = 12;

/** Unread conversations, other joined ones, people, then channels that are archived or not joined. */
function getKindRank({ conversation }: ConversationTarget): number {
  if (!conversation) return 2;
  if (!canPost(conversation)) return 3;
  return conversation.hasUnread ? 0 : 1;
}

/** The whole name, its start, then any other match. */
function getMatchRank({ name }: ConversationTarget, foldedQuery: string): number {
  const foldedName = foldText(name);
  if (foldedName === foldedQuery) return 0;
  return foldedName.startsWith(foldedQuery) ? 1 : 2;
}

/** A leading `#` in `filter` keeps only channels, and a leading `@` only people and DMs. */
function useSwitcherOptions(filter: string): NameSearchState & { options: ConversationTarget[] } {
  const [, prefix, query = ''] = /^([#@]?)(.*)/.exec(foldText(filter).trim()) ?? [];
  const { targets, ...search } = useConversationTargets(query, {
    includesPeople: prefix !== '#',
    includesUnjoinedChannels: prefix !== '@',
  });
  const matches = targets.filter(({ conversation }) => prefix !== (conversation?.type === 'channel' ? '@' : '#'));
  const rankedOptions = sortBy(matches, [(option) => getMatchRank(option, query), getKindRank]);
  return { ...search, options: rankedOptions.slice(0, MAX_OPTION_COUNT) };
}

function MatchList({ ref, listId, filter, onSelectionChange, onSelect, onSearch }: MatchListProps): ReactElement {
  const { t } = useTranslation();
  const { options: matches, isSearching, error, retrySearch } = useSwitcherOptions(filter);
  const searchOption = {
    id: SEARCH_OPTION_ID,
    name: t('search.searchFor', { query: filter.trim() }),
    conversation: null,
  };
  const hasSearchOption = filter.trim() !== '' && (matches.length > 0 || !isSearching);
  const options = hasSearchOption ? [...matches, searchOption] : matches;
  // The selection is kept by id, because a new message can reorder the options.
  const [selection, setSelection] = useState<{ filter: string; id: string | undefined }>();
  const selectedId = selection?.filter === filter ? selection.id : undefined;
  const selectedIndex = Math.max(
    0,
    options.findIndex(({ id }) => id === selectedId),
  );
  const selectedElementId = options.length > 0 ? `${listId}-${selectedIndex}` : undefined;
  useEffect(() => {
    onSelectionChange(selectedElementId);
    return () => onSelectionChange(undefined);
  }, [onSelectionChange, selectedElementId]);

  const openConversationMutation = useOpenDirectConversation(onSelect);
  const openOption = (option: ConversationTarget | undefined): void => {
    if (option?.id === SEARCH_OPTION_ID) onSearch();
    else if (option?.conversation) onSelect(getConversationKey(option.conversation));
    else if (option) openConversationMutation.mutate(option.id);
  };
  // Enter before the server's first match opens that match when it arrives.
  const submittedFilterRef = useRef<string | null>(null);
  useEffect(() => {
    if (submittedFilterRef.current === filter && isSearching) return;
    if (submittedFilterRef.current === filter) openOption(options[0]);
    submittedFilterRef.current = null;
  });
  useImperativeHandle(ref, () => ({
    moveSelection: (offset) => setSelection({ filter, id: options.at((selectedIndex + offset) % options.length)?.id }),
    openSelection: () => {
      if (options.length === 0 && isSearching) submittedFilterRef.current = filter;
      else openOption(options[selectedIndex]);
    },
  }));

  if (openConversationMutation.isPending) return <Spinner />;
  if (options.length === 0 && (isSearching || error)) return <PendingState error={error} onRetry={retrySearch} />;
  if (options.length === 0) return <EmptyState icon="search-outline" title={t('keyboard.noMatches')} />;
  return (
    <>
      {matches.length === 0 && (
        <ThemedText variant="secondary" tone="secondaryText" style={styles.notice}>
          {error ? formatError(error) : t('keyboard.noMatches')}
        </ThemedText>
      )}
      {openConversationMutation.error && <ErrorText text={formatError(openConversationMutation.error)} />}
      <ScrollView
        id={listId}
        role={LIST_ROLE}
        aria-label={t('keyboard.actions.openSwitcher')}
        tabIndex={-1}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      >
        {options.map((option, index) => (
          <SwitcherOptionRow
            key={option.id}
            elementId={`${listId}-${index}`}
            option={option}
            isSelected={index === selectedIndex}
            onPress={() => openOption(option)}
          />
        ))}
      </ScrollView>
    </>
  );
}

export function ConversationSwitcher({
  inputProps,
  onSelect,
  onSearch,
  children,
}: ConversationSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const listId = useId();
  const listRef = useRef<MatchListHandle>(null);
  const [filter, setFilter] = useState('');
  const [selectedElementId, setSelectedElementId] = useState<string>();
  const handleKeyPress = (event: TextInputKeyPressEvent): void => {
    const { key } = event.nativeEvent;
    const offset = INDEX_OFFSETS_BY_KEY[key];
    if (key === 'Escape') setFilter('');
    if (offset === undefined) return;
    event.preventDefault();
    listRef.current?.moveSelection(offset);
  };
  const selectConversation = (key: ConversationKey): void => {
    setFilter('');
    onSelect(key);
  };
  const openSearch = (): void => {
    setFilter('');
    onSearch?.();
    navigation.navigate('Tabs', { screen: 'Search', params: { query: filter.trim() } }, { pop: true });
  };
  const clearButton = (
    <IconButton
      variant="plain"
      icon="close"
      label={t('search.clearQuery')}
      onPress={() => setFilter('')}
      style={styles.clear}
    />
  );
  return (
    <>
      <FilterInput
        role="combobox"
        aria-expanded={selectedElementId !== undefined}
        aria-controls={selectedElementId && listId}
        aria-activedescendant={selectedElementId}
        autoComplete="off"
        blurOnSubmit={false}
        returnKeyType="go"
        label={t('keyboard.actions.openSwitcher')}
        {...inputProps}
        trailing={filter === '' ? inputProps?.trailing : clearButton}
        value={filter}
        onChangeText={setFilter}
        onKeyPress={handleKeyPress}
        onSubmitEditing={() => listRef.current?.openSelection()}
      />
      {children && filter.trim() === '' ? (
        children
      ) : (
        <MatchList
          ref={listRef}
          listId={listId}
          filter={filter}
          onSelectionChange={setSelectedElementId}
          onSelect={selectConversation}
          onSearch={openSearch}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: spacing.small },
  notice: { marginTop: spacing.medium, marginHorizontal: spacing.small },
  clear: { height: 'auto', alignSelf: 'stretch' },
});
