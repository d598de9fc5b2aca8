// ─── useSearchInput ──────────────────────────────────────────────────────────
// The text of the search box, its filters, and the query that follows the text after a pause in typing.

import { partition, union } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { foldText, matchesNameFilter } from '@domain/common/text';
import { EMPTY_SEARCH_FILTERS, searchQuerySchema, type SearchFilters } from '@domain/search/searchCallables';
import {
  findTypedFilter,
  removeTypedFilter,
  resolveTypedFilter,
  KEYWORD_CHOICES,
  type FilterChanges,
  type FilterChoice,
  type SearchScope,
  type TypedFilter,
} from '@domain/search/typedFilters';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { formatError } from '@/utils/formatError';
import { useCurrentMinute } from '../common/useCurrentMinute';
import { useIsOnline } from '../common/useIsOnline';
import { useConversationTargets } from '../conversations/useConversationTargets';
import { useMemberSearch } from '../people/useMemberSearch';

const DEBOUNCE_DELAY_MS = 200;

const OWN_NAME = 'me';

interface FilterChoices {
  choices: FilterChoice[];
  isSearching: boolean;
  error: Error | null;
}

/** The conversations, people or keywords that a typed filter can name. */
function useFilterChoices(filter: TypedFilter | null): FilterChoices {
  const { userId } = useMemberDirectory().currentMember;
  const { name, value = '' } = filter ?? {};
  const isOwnName = value.toLowerCase() === OWN_NAME;
  // The messages of people who have left stay searchable.
  const memberSearch = useMemberSearch(name === 'from' ? value : null, { includesRemoved: true });
  const conversations = useConversationTargets(name === 'in' ? value : '', {
    includesPeople: false,
    includesUnjoinedChannels: name === 'in',
  });
  if (name === 'in') {
    const choices = conversations.targets.map(({ id, name: label }) => ({ label, changes: { conversationId: id } }));
    return { ...conversations, choices };
  }
  if (name === 'from') {
    const members = [...(isOwnName ? [{ id: userId, displayName: OWN_NAME }] : []), ...memberSearch.members];
    return {
      ...memberSearch,
      choices: members.map(({ id, displayName }) => ({ label: displayName, changes: { authorId: id } })),
    };
  }
  return { choices: name === 'has' || name === 'is' ? KEYWORD_CHOICES[name] : [], isSearching: false, error: null };
}

export interface FilterState extends SearchFilters {
  excludedWords: string[];
}

export const EMPTY_FILTER_STATE: FilterState = { ...EMPTY_SEARCH_FILTERS, excludedWords: [] };

interface InputState {
  text: string;
  debouncedText: string;
  /** Whether nothing was typed since Enter. */
  isSubmitted: boolean;
  submitCount: number;
  scope: SearchScope;
  filters: FilterState;
}

interface SearchInput extends Pick<InputState, 'text' | 'submitCount' | 'scope' | 'filters'> {
  /** Includes the excluded words. Null while the text is too long, or holds a filter that is not resolved. */
  query: string | null;
  errorText: string | null;
  /** The filter in the text that is not resolved, with the values that it could have. */
  pendingFilter: (TypedFilter & { choices: FilterChoice[] }) | null;
  setText: (text: string) => void;
  /** Searches without the delay, also if the text is unchanged. */
  submitText: (text: string) => void;
  setScope: (scope: SearchScope) => void;
  changeFilters: (changes: Partial<FilterState>) => void;
  completeFilter: (choice: FilterChoice) => void;
}

function applyFilter(state: InputState, text: string, { scope, excludedWord, ...changes }: FilterChanges): InputState {
  const excludedWords = union(state.filters.excludedWords, excludedWord === undefined ? [] : [excludedWord]);
  const filters = { ...state.filters, ...changes, excludedWords };
  return { ...state, text, debouncedText: text, scope: scope ?? state.scope, filters };
}

/** The names with a word that starts with the typed value come first. */
function rankChoices(choices: FilterChoice[], { value }: TypedFilter): FilterChoice[] {
  return partition(choices, ({ label }) => ` ${foldText(label)}`.includes(` ${foldText(value)}`)).flat();
}

export function useSearchInput(initialText: string, conversationId: string | null): SearchInput {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useCurrentMinute();
  const [state, setState] = useState<InputState>({
    text: initialText,
    debouncedText: initialText,
    isSubmitted: true,
    submitCount: 0,
    scope: 'all',
    filters: { ...EMPTY_FILTER_STATE, conversationId },
  });
  const { text, debouncedText, isSubmitted, filters } = state;
  useEffect(() => {
    const timer = setTimeout(() => setState((current) => ({ ...current, debouncedText: text })), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const filter = findTypedFilter(text);
  const { choices, isSearching, error } = useFilterChoices(filter);
  const resolution = filter && !isSearching ? resolveTypedFilter(filter, choices, { isSubmitted, now }) : 'incomplete';
  if (typeof resolution === 'object') setState(applyFilter(state, resolution.remainingText, resolution.changes));
  // The query language has exclusions too, so one that is still being typed does not delay the search.
  const pendingFilter = filter && filter.name !== '-' ? { ...filter, choices: rankChoices(choices, filter) } : null;

  // An offline search costs no request, so it follows every keystroke.
  const queryParts = [isOnline ? debouncedText : text, ...filters.excludedWords.map((word) => `-${word}`)];
  const query = searchQuerySchema.safeParse(queryParts.join(' ')).data ?? null;
  const getErrorText = (): string | null => {
    if (query === null) return t('errors.search-query-length');
    if (!filter || filter.name === '-') return null;
    if (resolution === 'ambiguous') return t('search.ambiguousFilter', { value: filter.value });
    if (resolution !== 'unknown') return null;
    return error ? formatError(error) : t(`search.unknownFilters.${filter.name}`, { value: filter.value });
  };

  return {
    ...state,
    query: pendingFilter ? null : query,
    errorText: getErrorText(),
    pendingFilter,
    setText: (typedText) => setState((current) => ({ ...current, text: typedText, isSubmitted: false })),
    submitText: (submittedText) =>
      setState((current) => ({
        ...current,
        text: submittedText,
        debouncedText: submittedText,
        isSubmitted: true,
        submitCount: current.submitCount + 1,
      })),
    setScope: (scope) => setState({ ...state, scope }),
    changeFilters: (changes) => setState((current) => ({ ...current, filters: { ...current.filters, ...changes } })),
    completeFilter: ({ label, changes }) => {
      if (!filter) return;
      const isNamePrefix = matchesNameFilter(label, filter.value + filter.textAfter);
      setState(applyFilter(state, isNamePrefix ? filter.textBefore : removeTypedFilter(filter), changes));
    },
  };
}
