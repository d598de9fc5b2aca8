// ─── NavigationRail ──────────────────────────────────────────────────────────
// The narrow column of the wide layout: the user's workspaces, the four tabs, and their avatar.

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { truncateText } from '@domain/common/text';
import { SettingsButton } from '@/components/settings/SettingsButton';
import { CountBadge } from '@/components/ui/CountBadge';
import { GlassCard } from '@/components/ui/GlassCard';
import { Icon } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspaceSwitcher, type WorkspaceChoice } from '@/hooks/workspaces/useWorkspaceSwitcher';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { TabButtons, type TabButtonsProps } from './TabButtons';

function WorkspaceTile({ choice, onPress }: { choice: WorkspaceChoice; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name, label, isActive, isLocked, mentionCount: count } = choice;
  const initials = name.split(' ', 2).map((word) => truncateText(word, 1));
  return (
    <Touchable aria-label={label} aria-current={isActive} onPress={onPress} style={styles.tile}>
      <GlassCard fill={isActive ? 'field' : 'card'} style={[styles.tile, !isActive && styles.inactiveTile]}>
        {isLocked ? (
          <Icon name="lock-closed-outline" tone="secondaryText" />
        ) : (
          <ThemedText
            variant={isActive ? 'heading' : 'secondaryStrong'}
            tone={isActive ? 'link' : 'secondaryText'}
            allowFontScaling={false}
          >
            {initials.join('').toUpperCase()}
          </ThemedText>
        )}
      </GlassCard>
      {count > 0 && (
        <CountBadge
          color="danger"
          count={count}
          label={t('notifications.mentionCount', { count })}
          style={styles.badge}
        />
      )}
    </Touchable>
  );
}

export function NavigationRail(tabProps: Omit<TabButtonsProps, 'isVertical'>): ReactElement {
  const { t } = useTranslation();
  const { choices, selectWorkspace, openMenu } = useWorkspaceSwitcher();
  return (
    <View role="navigation" aria-label={t('common.appName')} style={styles.rail}>
      <ScrollView showsVerticalScrollIndicator={false} style={styles.workspaces} contentContainerStyle={styles.tiles}>
        {choices.map((choice) => (
          <WorkspaceTile
            key={choice.id}
            choice={choice}
            onPress={() => (choice.isActive ? openMenu() : selectWorkspace(choice))}
          />
        ))}
      </ScrollView>
      <TabButtons {...tabProps} isVertical />
      <View style={styles.footer}>
        <SettingsButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: 88, paddingBottom: spacing.small },
  workspaces: { flexGrow: 0 },
  tiles: { alignItems: 'center', gap: 6, paddingVertical: spacing.medium },
  tile: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.medium,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inactiveTile: { width: 38, height: 38 },
  badge: { position: 'absolute', top: -4, end: -6 },
  footer: { marginTop: 'auto', paddingTop: spacing.medium, alignItems: 'center' },
});
