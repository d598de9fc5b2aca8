// ─── TabButtons ──────────────────────────────────────────────────────────────
// The four tabs with their count badges: a floating glass bar on a phone, and a column in the rail.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccentSurface } from '@/components/ui/AccentSurface';
import { CountBadge } from '@/components/ui/CountBadge';
import { GlassCard } from '@/components/ui/GlassCard';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/context/TranslationContext';
import { useUnmutedUnreadConversations } from '@/hooks/conversations/useUnreadConversations';
import { useUnreadNotifications } from '@/hooks/notifications/useUnreadNotifications';
import { radii, spacing } from '@/theme/tokens';
import type { TabName } from '@/types/navigation';

const TAB_ICONS = { Home: 'chatbubbles', Search: 'search', Tasks: 'checkbox', Notifications: 'notifications' } as const;

export interface TabButtonsProps {
  selectedTab: TabName | null;
  onSelectTab: (name: TabName) => void;
  isVertical?: boolean;
}

function useBadgeCounts(): Partial<Record<TabName, number>> {
  return {
    Home: useUnmutedUnreadConversations().filter(({ type }) => type === 'dm').length,
    Notifications: useUnreadNotifications().length,
  };
}

export function TabButtons({ selectedTab, onSelectTab, isVertical = false }: TabButtonsProps): ReactElement {
  const { t } = useTranslation();
  const badgeCounts = useBadgeCounts();
  const Container = isVertical ? View : GlassCard;
  return (
    <Container
      role="tablist"
      aria-orientation={isVertical ? 'vertical' : undefined}
      style={isVertical ? styles.column : styles.bar}
    >
      {(Object.keys(TAB_ICONS) as TabName[]).map((name) => {
        const isSelected = name === selectedTab;
        const count = badgeCounts[name] ?? 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelectTab(name)}
            style={styles.tab}
          >
            <View style={styles.tile}>
              {isSelected && <AccentSurface gradient="iconGradient" style={[StyleSheet.absoluteFill, styles.tile]} />}
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                tone={isSelected ? 'onAccent' : 'text'}
              />
              {count > 0 && (
                <CountBadge
                  color="danger"
                  count={count}
                  label={t('common.unreadCount', { count })}
                  style={styles.badge}
                />
              )}
            </View>
            <ThemedText
              variant={isSelected ? 'captionStrong' : 'caption'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`common.tabs.${name}`)}
            </ThemedText>
          </Touchable>
        );
      })}
    </Container>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: 20,
    marginTop: spacing.tiny,
    marginBottom: spacing.medium,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.full,
  },
  column: { alignSelf: 'stretch', gap: spacing.large, marginTop: spacing.tiny },
  tab: { flexGrow: 1, minWidth: 56, alignItems: 'center', gap: 3, borderRadius: radii.medium },
  tile: { width: 46, height: 40, borderRadius: radii.medium, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -4, end: -6 },
});
