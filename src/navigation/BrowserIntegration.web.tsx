// ─── BrowserIntegration.web ──────────────────────────────────────────────────
// The workspace's keyboard shortcuts, its quick switcher, and the unread count in the page title.

import { sum, sumBy } from 'es-toolkit';
import { Suspense, useEffect, useRef, useState, type ReactElement } from 'react';
import type { ConversationKey } from '@domain/conversations/conversation';
import { formatBadgeCount } from '@/components/ui/CountBadge';
import { useGlobalShortcuts } from '@/hooks/common/useGlobalShortcuts';
import { usePageTitlePrefix } from '@/hooks/common/usePageTitle';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useUpdateOffer } from '@/hooks/common/useUpdateOffer';
import { useUnmutedUnreadConversations, useUnreadNavigation } from '@/hooks/conversations/useUnreadConversations';
import { useOtherMentionCounts } from '@/hooks/workspaces/useWorkspaceSwitcher';
import { createLazyView } from '@/utils/lazyComponents';
import { restoreLostFocus } from '@/utils/restoreLostFocus';
import type { BrowserIntegrationProps } from './BrowserIntegration';
import { getRouteParam } from './routeParams';
import { routeTable } from './routeTable';

const QuickSwitcher = createLazyView((views) => views.QuickSwitcher);

function useUnreadPageTitle(): void {
  const unreadConversations = useUnmutedUnreadConversations();
  const otherMentionCount = sum(Object.values(useOtherMentionCounts()));
  // A conversation whose count has not arrived has at least one unread message.
  const totalCount = sumBy(unreadConversations, ({ unreadCount }) => unreadCount || 1) + otherMentionCount;
  usePageTitlePrefix(totalCount === 0 ? '' : `(${formatBadgeCount(totalCount)}) `);
}

export function BrowserIntegration({ routes }: BrowserIntegrationProps): ReactElement {
  const navigation = useRootNavigation();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const previousFocusRef = useRef<Element | null>(null);
  const mainRoute = routes.findLast(({ name }) => !routeTable[name].isSidePane);
  const openUnread = useUnreadNavigation(getRouteParam(mainRoute, 'conversationId'));
  useUnreadPageTitle();
  useUpdateOffer();
  useGlobalShortcuts({
    openSwitcher: () => {
      previousFocusRef.current = document.activeElement;
      setIsSwitcherOpen(true);
    },
    openNextUnread: () => openUnread('next'),
    openPreviousUnread: () => openUnread('previous'),
    openShortcutList: () => navigation.navigate('KeyboardShortcuts'),
    close: () => mainRoute !== routes.at(-1) && navigation.goBack(),
  });

  // Modal cannot restore the focus itself: the switcher's input has taken it before Modal records it.
  useEffect(() => {
    if (isSwitcherOpen) return;
    restoreLostFocus(previousFocusRef.current);
    previousFocusRef.current = null;
  }, [isSwitcherOpen]);

  const openConversation = (key: ConversationKey): void => {
    setIsSwitcherOpen(false);
    navigation.navigate('Conversation', key, { pop: true });
  };
  return (
    <Suspense>
      {isSwitcherOpen && <QuickSwitcher onSelect={openConversation} onClose={() => setIsSwitcherOpen(false)} />}
    </Suspense>
  );
}
