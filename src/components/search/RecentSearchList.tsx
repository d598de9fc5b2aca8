// ─── RecentSearchList ────────────────────────────────────────────────────────
// The search view without a query: the recent queries, or a description of the searchable content.

import { without } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import type { RecentSearches } from '@/hooks/search/useRecentSearches';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { rowStyles } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { EmptyState } from '../ui/StateViews';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

interface RecentSearchListProps {
  recentSearches: RecentSearches;
  onSelect: (query: string) => void;
}

export function RecentSearchList({ recentSearches, onSelect }: RecentSearchListProps): ReactElement | null {
  const { t } = useTranslation();
  const { queries, saveQueries } = recentSearches;
  if (!queries) return null;
  if (queries.length === 0)
    return (
      <EmptyState icon="search-outline" title={t('search.introTitle')} description={t('search.introDescription')} />
    );
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
      <SectionHeader title={t('search.recent')}>
        <Button
          isCompact
          variant="text"
          label={t('search.clear')}
          accessibleLabel={t('search.clearRecent')}
          onPress={() => saveQueries([])}
        />
      </SectionHeader>
      {queries.map((query) => (
        <GlassCard key={query} style={styles.row}>
          <Touchable
            aria-label={query}
            onPress={() => onSelect(query)}
            style={[rowStyles.target, rowStyles.texts, styles.row, styles.query]}
          >
            <Icon name="time-outline" size={18} tone="link" />
            <ThemedText numberOfLines={1} style={rowStyles.texts}>
              {query}
            </ThemedText>
          </Touchable>
          <IconButton
            variant="plain"
            icon="close"
            label={t('search.removeRecent', { query })}
            onPress={() => saveQueries(without(queries, query))}
          />
        </GlassCard>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  query: { gap: 10, minHeight: MIN_TOUCH_SIZE, paddingStart: spacing.medium },
});
