// ─── homeViews ───────────────────────────────────────────────────────────────
// The lists that Home offers besides its conversations: pills on a phone, and rows of the sidebar in the wide layout.
// A new one needs an entry in HOME_VIEWS, its name under `home.views`, and optionally a count in `useHomeViews`.

import { Suspense, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useCatchUpIds } from '@/hooks/home/useCatchUpIds';
import { useFollowedThreads } from '@/hooks/messages/useFollowedThreads';
import { useAllUnsentEntries, useUnsentEntries } from '@/hooks/outbox/useOutboxEntries';
import { useScheduledMessages } from '@/hooks/saved/useScheduledMessages';
import type { IconName } from '@/types/icons';
import { createLazyView } from '@/utils/lazyComponents';
import { Spinner } from '../ui/StateViews';

const CatchUpView = createLazyView((views) => views.CatchUpView);
const HomeThreadList = createLazyView((views) => views.HomeThreadList);
const SavedMessageList = createLazyView((views) => views.SavedMessageList);
const DecisionList = createLazyView((views) => views.WorkspaceDecisionList);
const ScheduledMessageList = createLazyView((views) => views.ScheduledMessageList);
const UnsentList = createLazyView((views) => views.UnsentList);

function UnsentView(): ReactElement {
  const workspaceId = useWorkspace().id;
  // Without the display delay, during which the list would show its empty state.
  const entries = useAllUnsentEntries((entry) => entry.workspaceId === workspaceId);
  return <UnsentList entries={entries} />;
}

const HOME_VIEWS = {
  catchUp: { icon: 'sunny-outline', Content: CatchUpView },
  threads: { icon: 'chatbubbles-outline', Content: HomeThreadList },
  decisions: { icon: 'ribbon-outline', Content: DecisionList },
  saved: { icon: 'bookmark-outline', Content: SavedMessageList },
  scheduled: { icon: 'time-outline', Content: ScheduledMessageList },
  unsent: { icon: 'alert-circle-outline', Content: UnsentView },
} satisfies Record<string, { icon: IconName; Content: ComponentType }>;

type HomeViewName = keyof typeof HOME_VIEWS;

export interface HomeView {
  name: HomeViewName;
  label: string;
  icon: IconName;
  /** The count that its badge shows. */
  count: number;
}

/** Scheduled and Unsent are listed only while they have entries or are selected. */
export function useHomeViews(selectedName: string | undefined): HomeView[] {
  const { t } = useTranslation();
  const workspaceId = useWorkspace().id;
  const unsentEntries = useUnsentEntries((entry) => entry.workspaceId === workspaceId);
  const scheduledMessages = useScheduledMessages().data ?? [];
  const counts: Partial<Record<HomeViewName, number>> = {
    catchUp: useCatchUpIds().size,
    threads: useFollowedThreads().threads?.filter(({ hasUnread }) => hasUnread).length,
    scheduled: scheduledMessages.filter(({ sendAt }) => sendAt === null).length,
    unsent: unsentEntries.filter(({ status }) => status !== 'pending').length,
  };
  return (Object.keys(HOME_VIEWS) as HomeViewName[])
    .filter((name) => name !== 'unsent' || name === selectedName || unsentEntries.length > 0)
    .filter((name) => name !== 'scheduled' || name === selectedName || scheduledMessages.length > 0)
    .map((name) => ({ name, label: t(`home.views.${name}`), icon: HOME_VIEWS[name].icon, count: counts[name] ?? 0 }));
}

export function HomeViewContent({ name }: { name: HomeViewName }): ReactElement {
  const { Content } = HOME_VIEWS[name];
  return (
    <Suspense fallback={<Spinner />}>
      <Content />
    </Suspense>
  );
}
