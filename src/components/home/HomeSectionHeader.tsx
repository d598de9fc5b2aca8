// ─── HomeSectionHeader ───────────────────────────────────────────────────────
// The title of a section of Home, which collapses it, and the section's action.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { canCreateChannels } from '@domain/access/conversationAccess';
import { FAVORITE_SECTION_ID } from '@domain/home/homeSections';
import { useTranslation } from '@/context/TranslationContext';
import { useHasPermission, useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useHomeLayout } from '@/hooks/home/useHomeLayout';
import { formatSectionName, useSectionMenu } from '@/hooks/home/useHomeMenus';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import type { RowVariant } from './ConversationRow';
import { navigableRowProps } from './rowNavigationProps';
import { useSidebarRowHeight } from './SidebarRow';

interface SectionAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function useSectionAction(sectionId: string, name: string): SectionAction | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const canCreate = canCreateChannels(useMemberDirectory().currentMember, useWorkspace());
  const canBrowse = useHasPermission('readPublicChannels');
  const openMenu = useSectionMenu(sectionId);
  if (sectionId === FAVORITE_SECTION_ID) return null;
  if (sectionId === 'dm')
    return {
      label: t('conversations.newDirect'),
      icon: 'add',
      onPress: () => navigation.navigate('NewDirectConversation'),
    };
  if (sectionId !== 'channel')
    return { label: t('home.sectionActions', { name }), icon: 'ellipsis-horizontal', onPress: openMenu };
  if (!canBrowse) return null;
  return canCreate
    ? { label: t('conversations.newChannel'), icon: 'add', onPress: () => navigation.navigate('NewChannel') }
    : {
        label: t('conversations.browseChannels'),
        icon: 'compass-outline',
        onPress: () => navigation.navigate('ChannelDirectory'),
      };
}

export function HomeSectionHeader({ sectionId, variant }: { sectionId: string; variant: RowVariant }): ReactElement {
  const { layout, toggleSection } = useHomeLayout();
  const name = formatSectionName(sectionId, layout);
  const action = useSectionAction(sectionId, name);
  const sidebarRowHeight = useSidebarRowHeight();
  const size = variant === 'card' ? MIN_TOUCH_SIZE : sidebarRowHeight;
  const isExpanded = !layout.collapsedSections[sectionId];
  const hasActionText = variant === 'card' && (sectionId === 'channel' || sectionId === 'dm');
  return (
    <View style={styles.header}>
      <Touchable
        {...navigableRowProps}
        aria-label={name}
        aria-expanded={isExpanded}
        onPress={() => toggleSection(sectionId)}
        style={[styles.toggle, { minHeight: size }]}
      >
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={12} tone="secondaryText" />
        <ThemedText variant="captionStrong" tone="secondaryText" numberOfLines={1} style={styles.title}>
          {name}
        </ThemedText>
      </Touchable>
      {action && hasActionText && <Button isCompact variant="text" {...action} />}
      {action && !hasActionText && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={[styles.action, { width: size, height: size }]}
        >
          <Icon name={action.icon} size={18} tone="link" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingStart: 6,
    borderRadius: radii.small,
  },
  title: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.8 },
  action: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
});
