// ─── HomeSidebar ─────────────────────────────────────────────────────────────
// The panel of the wide layout: the workspace's menu, the jump field, Home's views and the conversations.

import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useHasFinePointer } from '@/hooks/common/useLayout';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useHomeOptionsMenu } from '@/hooks/home/useHomeMenus';
import { useWorkspaceSwitcher } from '@/hooks/workspaces/useWorkspaceSwitcher';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { SymbolIcon } from '../conversations/ConversationIcon';
import { Button } from '../ui/Button';
import { CountBadge } from '../ui/CountBadge';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { WorkspaceLossBanner } from '../workspaces/WorkspaceLossBanner';
import { HomeConversationList } from './HomeConversationList';
import { useHomeViews } from './homeViews';
import { JumpField } from './JumpField';
import { SIDEBAR_ICON_SIZE, SidebarRow } from './SidebarRow';

interface ViewSelectionProps {
  selectedView: string | undefined;
  onSelectView: (view: string) => void;
}

function ViewRows({ selectedView, onSelectView }: ViewSelectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {useHomeViews(selectedView).map(({ name, label, icon, count }) => {
        const tone = name === selectedView ? 'onAccent' : 'text';
        return (
          <SidebarRow
            key={name}
            icon={<SymbolIcon icon={icon} size={SIDEBAR_ICON_SIZE} tone={tone} />}
            name={label}
            tone={tone}
            isSelected={name === selectedView}
            isUnread={count > 0}
            onPress={() => onSelectView(name)}
          >
            {count > 0 && (
              <CountBadge
                count={count}
                color={name === 'unsent' ? 'danger' : 'accent'}
                label={t(name === 'unsent' ? 'outbox.notSentCount' : 'common.unreadCount', { count })}
              />
            )}
          </SidebarRow>
        );
      })}
    </>
  );
}

/** Visible only while it has the keyboard focus. */
function SkipButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.skip, !isFocused && styles.unfocusedSkip]}
    >
      <Button isCompact label={t('home.skipSidebar')} onPress={onPress} />
    </View>
  );
}

export function HomeSidebar({ onSkip, ...viewProps }: ViewSelectionProps & { onSkip: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasFinePointer = useHasFinePointer();
  const { name } = useWorkspace();
  const { openMenu } = useWorkspaceSwitcher();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const openOptions = useHomeOptionsMenu([
    {
      label: t('home.unreadOnly'),
      icon: 'filter',
      isSelected: isUnreadOnly,
      onPress: () => setIsUnreadOnly(!isUnreadOnly),
    },
  ]);
  const buttonStyle = hasFinePointer && styles.compactButton;
  return (
    <GlassCard role="navigation" aria-label={t('home.sidebar')} style={styles.panel}>
      {Platform.OS === 'web' && <SkipButton onPress={onSkip} />}
      <View style={styles.header}>
        <Touchable aria-label={t('workspaces.switchFrom', { name })} onPress={openMenu} style={styles.titleButton}>
          <ThemedText variant="heading" numberOfLines={1} style={styles.title}>
            {name}
          </ThemedText>
          <Icon name="chevron-down" size={14} />
        </Touchable>
        <IconButton
          variant="plain"
          icon={isUnreadOnly ? 'filter' : 'ellipsis-horizontal'}
          label={t('home.options')}
          onPress={openOptions}
          style={buttonStyle}
        />
        <IconButton
          variant="plain"
          icon="create-outline"
          label={t('home.newMessage')}
          onPress={() => navigation.navigate('NewDirectConversation')}
          style={buttonStyle}
        />
      </View>
      <WorkspaceLossBanner style={styles.notice} />
      <JumpField isInSidebar>
        <HomeConversationList variant="sidebar" isUnreadOnly={isUnreadOnly} header={<ViewRows {...viewProps} />} />
      </JumpField>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, paddingHorizontal: 7, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center' },
  titleButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    minHeight: MIN_TOUCH_SIZE,
    marginEnd: 'auto',
    paddingHorizontal: 6,
    borderRadius: radii.small,
  },
  title: { flexShrink: 1 },
  compactButton: { width: 32, height: 32 },
  notice: { marginBottom: spacing.tiny },
  skip: { position: 'absolute', top: 0, start: 7, end: 7, zIndex: 1 },
  unfocusedSkip: { opacity: 0, pointerEvents: 'none', zIndex: -1 },
});
