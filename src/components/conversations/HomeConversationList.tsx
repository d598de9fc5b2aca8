// ─── HomeConversationList ────────────────────────────────────────────────────
// The channels and DMs that the user has joined, with the favourites first.

import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canCreateChannels } from '@domain/access/conversationAccess';
import { hasPermission } from '@domain/access/permissions';
import { useMemberDirectory, useWorkspace, type ConversationListItem } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useAdjacentConversationId } from '@/hooks/conversations/useAdjacentConversationId';
import { useHomeConversations } from '@/hooks/conversations/useHomeConversations';
import { spacing } from '@/theme/tokens';
import { getHomeSection, HOME_SECTIONS, type HomeSection } from '@/utils/homeSections';
import { Button } from '../ui/Button';
import { readingOrderProps } from '../ui/readingOrderProps';
import { SectionHeader } from '../ui/SectionHeader';
import { EmptyState } from '../ui/StateViews';
import { ConversationRow } from './ConversationRow';

function ConversationSectionHeader({ type }: { type: HomeSection }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const channelRoute = canCreateChannels(useMemberDirectory().currentMember, useWorkspace())
    ? 'NewChannel'
    : 'ChannelDirectory';
  if (type === 'favorite') return <SectionHeader title={t('conversations.favorites')} />;
  const isChannel = type === 'channel';
  return (
    <View style={styles.sectionHeader}>
      <SectionHeader title={t(isChannel ? 'conversations.channels' : 'conversations.directMessages')}>
        <Button
          isCompact
          variant="text"
          icon="add"
          label={t(isChannel ? 'conversations.newChannel' : 'conversations.newDirect')}
          onPress={() => navigation.navigate(isChannel ? channelRoute : 'NewDirectConversation')}
        />
      </SectionHeader>
    </View>
  );
}

function FirstConversationPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const canInvite = hasPermission(useMemberDirectory().currentMember, 'manageInvites');
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('conversations.emptyTitle')}
      description={t('conversations.emptyDescription')}
    >
      {canInvite && (
        <Button
          isCompact
          icon="person-add-outline"
          label={t('workspaces.invitePeople')}
          onPress={() => navigation.navigate('Invites')}
        />
      )}
    </EmptyState>
  );
}

export function HomeConversationList({ isUnreadOnly }: { isUnreadOnly: boolean }): ReactElement {
  const { t } = useTranslation();
  const openConversationId = useAdjacentConversationId();
  const listed = useHomeConversations(isUnreadOnly);
  const items = HOME_SECTIONS.flatMap((section): (HomeSection | ConversationListItem)[] => {
    const conversations = listed.filter((conversation) => getHomeSection(conversation) === section);
    return conversations.length === 0 && (isUnreadOnly || section === 'favorite') ? [] : [section, ...conversations];
  });

  if (items.length === 0)
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('conversations.allCaughtUp')}
        description={t('conversations.allCaughtUpDescription')}
      />
    );
  return (
    <FlashList
      {...readingOrderProps}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? `section:${item}` : item.id)}
      getItemType={(item) => typeof item}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      ListFooterComponent={listed.every(({ lastMessage }) => lastMessage === null) ? FirstConversationPrompt : null}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <ConversationSectionHeader type={item} />
        ) : (
          <ConversationRow conversation={item} isOpen={item.id === openConversationId} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: -spacing.tiny, marginBottom: -2 },
});
