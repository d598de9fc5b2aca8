// ─── HomeThreadList ──────────────────────────────────────────────────────────
// The threads that the user follows, latest reply first.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollowedThreads } from '@/hooks/threads/useFollowedThreads';
import { CardList } from '../ui/CardList';
import { ThreadRow } from './ThreadRow';

export function HomeThreadList(): ReactElement {
  const { t } = useTranslation();
  const { threads, error, isLoadingMore, loadMore } = useFollowedThreads();
  return (
    <CardList
      items={threads}
      error={error}
      emptyState={{
        icon: 'chatbubbles-outline',
        title: t('threads.emptyTitle'),
        description: t('threads.emptyDescription'),
      }}
      isLoadingMore={isLoadingMore}
      onEndReached={loadMore}
      getKey={({ id }) => id}
      renderCard={(thread) => <ThreadRow thread={thread} />}
    />
  );
}
