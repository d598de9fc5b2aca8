// ─── HomeThreadList ─────────────────────────────────────────────────────────
// The threads that the user follows, latest reply first.

import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFollowedThreads } from '@/hooks/threads/useFollowedThreads';
import { spacing } from '@/theme/tokens';
import { RowSeparator } from '../ui/ListRow';
import { EmptyState, PendingState } from '../ui/StateViews';
import { ThreadRow } from './ThreadRow';

export function HomeThreadList(): ReactElement {
  const { t } = useTranslation();
  const { threads, error } = useFollowedThreads();
  if (!threads) return <PendingState error={error} />;
  if (threads.length === 0)
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t('threads.emptyTitle')}
        description={t('threads.emptyDescription')}
      />
    );
  return (
    <FlashList
      data={threads}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ThreadRow thread={item} />}
      ItemSeparatorComponent={RowSeparator}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.small },
});
