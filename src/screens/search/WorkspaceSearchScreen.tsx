// ─── WorkspaceSearchScreen ───────────────────────────────────────────────────
// The Search tab: the whole history of every conversation that the user can read.

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { SearchPanel } from '@/components/search/SearchPanel';
import { TabScreen } from '@/components/ui/TabScreen';
import { useTranslation } from '@/context/TranslationContext';
import { useIsScreenVisible } from '@/hooks/common/useLayout';
import type { TabParams } from '@/types/navigation';

export function WorkspaceSearchScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'Search'>): ReactElement {
  const { t } = useTranslation();
  const isVisible = useIsScreenVisible();
  const isSelectedTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Search');
  const query = route.params?.query;
  // Each new `query` remounts the panel, which also clears the filters of the previous search.
  const [initialSearch, setInitialSearch] = useState({ query, text: query, count: 0 });
  if (query !== initialSearch.query)
    setInitialSearch(
      query === undefined ? { ...initialSearch, query } : { query, text: query, count: initialSearch.count + 1 },
    );
  useEffect(() => {
    if (query !== undefined) navigation.setParams({ query: undefined });
  }, [navigation, query]);
  return (
    <TabScreen title={t('search.title')}>
      <SearchPanel
        key={initialSearch.count}
        initialText={initialSearch.text}
        conversationId={null}
        isActive={isVisible && isSelectedTab}
      />
    </TabScreen>
  );
}
