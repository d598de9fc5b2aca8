// ─── WorkspaceSearchScreen ───────────────────────────────────────────────────
// The Search tab: the whole history of every conversation that the user can read.

import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchPanel } from '@/components/search/SearchPanel';
import { TabScreen } from '@/components/ui/TabScreen';
import { useIsScreenVisible } from '@/hooks/common/useLayout';

export function WorkspaceSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const isVisible = useIsScreenVisible();
  const isSelectedTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Search');
  return (
    <TabScreen title={t('search.title')}>
      <SearchPanel conversationId={null} isActive={isVisible && isSelectedTab} />
    </TabScreen>
  );
}
