// ─── HomeConversationList ────────────────────────────────────────────────────
// The user's conversations: live calls and unread DMs, then the collapsible sections.

import { FlashList } from '@shopify/flash-list';
import { Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasPermission } from '@domain/access/permissions';
import { FAVORITE_SECTION_ID, PRIORITY_SECTION_ID } from '@domain/home/homeSections';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { useAdjacentConversationId } from '@/hooks/conversations/useAdjacentConversationId';
import { useHomeLayout, useHomeSections } from '@/hooks/home/useHomeLayout';
import { useRowActions } from '@/hooks/home/useHomeMenus';
import { spacing } from '@/theme/tokens';
import { createLazyView } from '@/utils/lazyComponents';
import { Button } from '../ui/Button';
import { readingOrderProps } from '../ui/readingOrderProps';
import { EmptyState } from '../ui/StateViews';
import { ThemedText } from '../ui/ThemedText';
import { ConversationRow, type RowVariant } from './ConversationRow';
import { HomeSectionHeader } from './HomeSectionHeader';
import { rowNavigationProps } from './rowNavigationProps';

const FirstRunCard = createLazyView((views) => views.FirstRunCard);

type ListItem =
  | { kind: 'header' | 'hint'; id: string }
  | { kind: 'row'; id: string; conversation: ConversationListItem; isFirst: boolean; isLast: boolean };

interface HomeConversationListProps {
  variant: RowVariant;
  isUnreadOnly: boolean;
  /** Scrolls with the rows. */
  header?: ReactElement;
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

export function HomeConversationList({ variant, isUnreadOnly, header }: HomeConversationListProps): ReactElement {
  const { t } = useTranslation();
  const openId = useAdjacentConversationId();
  const { layout } = useHomeLayout();
  const { isOnboarding } = useMemberDirectory().currentMember;
  const { sections, unreadIds, mutedIds } = useHomeSections(openId);
  const listActions = useStableCallback(useRowActions());

  const items = sections.flatMap(({ id: sectionId, conversations }): ListItem[] => {
    const isCollapsed = layout.collapsedSections[sectionId];
    // A collapsed section keeps the rows that need attention.
    const rows = conversations
      .filter(({ id }) => id === openId || !isUnreadOnly || unreadIds.has(id))
      .filter(({ id }) => id === openId || !isCollapsed || (unreadIds.has(id) && !mutedIds.has(id)))
      .map((conversation, index, { length }): ListItem => ({
        kind: 'row',
        id: conversation.id,
        conversation,
        isFirst: index === 0,
        isLast: index === length - 1,
      }));
    if (sectionId === PRIORITY_SECTION_ID) return rows;
    if (isUnreadOnly ? rows.length === 0 : sectionId === FAVORITE_SECTION_ID && conversations.length === 0) return [];
    const isUnused =
      sectionId in layout.sectionNames &&
      conversations.length === 0 &&
      !isCollapsed &&
      !Object.values(layout.conversationSections).includes(sectionId);
    return [{ kind: 'header', id: sectionId }, ...(isUnused ? [{ kind: 'hint', id: sectionId } as const] : rows)];
  });
  const hasMessages = sections.some(({ conversations }) => conversations.some(({ lastMessage }) => lastMessage));

  const renderItem = (item: ListItem): ReactElement => {
    if (item.kind === 'header') return <HomeSectionHeader sectionId={item.id} variant={variant} />;
    if (item.kind !== 'row') {
      return (
        <ThemedText variant="secondary" tone="secondaryText" style={styles.hint}>
          {t('home.emptySection')}
        </ThemedText>
      );
    }
    const { id, conversation, isFirst, isLast } = item;
    return (
      <ConversationRow
        {...{ conversation, variant, isFirst, isLast, listActions }}
        isOpen={id === openId}
        isUnread={unreadIds.has(id)}
        isMuted={mutedIds.has(id)}
      />
    );
  };
  return (
    <View {...rowNavigationProps} style={styles.list}>
      <FlashList
        {...readingOrderProps}
        data={items}
        keyExtractor={({ kind, id }) => `${kind}:${id}`}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={variant === 'sidebar'}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={variant === 'card' ? styles.cardContent : styles.sidebarContent}
        ListHeaderComponent={
          <>
            {header}
            {isOnboarding && !isUnreadOnly && (
              <Suspense>
                <FirstRunCard />
              </Suspense>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('conversations.allCaughtUp')}
            description={t('conversations.allCaughtUpDescription')}
          />
        }
        ListFooterComponent={hasMessages || isUnreadOnly ? null : FirstConversationPrompt}
        renderItem={({ item }) => renderItem(item)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  cardContent: { paddingTop: spacing.tiny, paddingBottom: spacing.small },
  sidebarContent: { paddingVertical: 6 },
  hint: { paddingHorizontal: 6, paddingBottom: spacing.small },
});
