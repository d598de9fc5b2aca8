// ─── ConversationRow ─────────────────────────────────────────────────────────
// One conversation of Home, with its menu: two lines in a shared card on a phone, and one line in the sidebar.

import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { getConversationKey, getDirectPeerId } from '@domain/conversations/conversation';
import { showActionMenu, type MenuAction } from '@/context/overlayStore';
import { usePalette } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import { canPost, useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { useCallState } from '@/hooks/calls/useCallState';
import { useJoinCall } from '@/hooks/calls/useJoinCall';
import { useOpenConversation } from '@/hooks/conversations/useOpenConversation';
import { useDraftPreview } from '@/hooks/messages/useDraft';
import { isCallInConversation } from '@/services/calls/callState';
import { POINTER_ROW_HEIGHT, radii, spacing } from '@/theme/tokens';
import { formatListTime } from '@/utils/formatDate';
import { formatConversationName } from '@/utils/formatNames';
import { ConversationIcon, SymbolIcon } from '../conversations/ConversationIcon';
import { ConversationPreview } from '../conversations/ConversationPreview';
import { formatUnreadCount, UnreadCountBadge } from '../conversations/UnreadCountBadge';
import { ConversationBadges } from '../notifications/ConversationBadges';
import { StatusEmoji } from '../people/StatusEmoji';
import { Button } from '../ui/Button';
import { createContextMenuProps } from '../ui/contextMenuProps';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { rowStyles } from '../ui/ListRow';
import { ThemedText, type Tone } from '../ui/ThemedText';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { navigableRowProps } from './rowNavigationProps';
import { SIDEBAR_ICON_SIZE, SidebarRow } from './SidebarRow';
import { SwipeActions } from './SwipeActions';

const CARD_ICON_SIZE = 30;

export type RowVariant = 'card' | 'sidebar';

export interface ConversationRowProps {
  conversation: ConversationListItem;
  variant: RowVariant;
  /** Whether it is open in the main pane. */
  isOpen: boolean;
  isUnread: boolean;
  isMuted: boolean;
  /** Its position in its section's card. */
  isFirst: boolean;
  isLast: boolean;
  listActions: (conversation: ConversationListItem) => MenuAction[];
}

interface RowContentProps extends ConversationRowProps {
  name: string;
  statusEmoji: ReactNode;
  pressProps: Omit<TouchableProps, 'children'>;
}

function RowIcon({
  conversation,
  size,
  tone,
}: {
  conversation: ConversationListItem;
  size: number;
  tone: Tone;
}): ReactElement {
  if (conversation.ongoingCall) return <SymbolIcon icon="call" size={size} tone={tone} />;
  return <ConversationIcon conversation={conversation} size={size} tone={tone} />;
}

function JoinButton({ conversation, name }: { conversation: ConversationListItem; name: string }): ReactNode {
  const { t } = useTranslation();
  const joinCall = useJoinCall();
  const key = getConversationKey(conversation);
  const isJoined = useCallState((state) => isCallInConversation(state, key));
  if (!conversation.ongoingCall || isJoined || !canPost(conversation)) return null;
  const { kind, callId } = conversation.ongoingCall;
  return (
    <Button
      isCompact
      label={t('calls.join')}
      accessibleLabel={t('home.joinCall', { name })}
      onPress={() => joinCall({ ...key, kind, callId, hasPreview: true })}
      style={styles.joinButton}
    />
  );
}

function CardContent({
  conversation,
  name,
  statusEmoji,
  isUnread,
  isMuted,
  pressProps,
}: RowContentProps): ReactElement {
  const { id, type, hasUnread, unreadCount, lastMessageAt, ongoingCall } = conversation;
  return (
    <View style={styles.line}>
      <Touchable {...navigableRowProps} {...pressProps} style={[styles.cardRow, pressProps.style]}>
        <RowIcon conversation={conversation} size={CARD_ICON_SIZE} tone="link" />
        <View style={rowStyles.texts}>
          <View style={styles.line}>
            <ThemedText numberOfLines={1} style={[styles.name, isUnread && !isMuted && styles.unreadName]}>
              {name}
            </ThemedText>
            {statusEmoji}
          </View>
          <View style={styles.line}>
            <ConversationPreview conversation={conversation} />
          </View>
        </View>
        <View style={styles.line}>
          <ConversationBadges conversationId={id} />
          {hasUnread && (
            <UnreadCountBadge count={unreadCount} color={type === 'dm' && !isMuted ? 'danger' : 'accent'} />
          )}
          {!hasUnread && !ongoingCall && lastMessageAt !== null && (
            <ThemedText variant="caption" tone="secondaryText">
              {formatListTime(lastMessageAt)}
            </ThemedText>
          )}
        </View>
      </Touchable>
      {ongoingCall && <JoinButton conversation={conversation} name={name} />}
    </View>
  );
}

function SidebarContent({
  conversation,
  name,
  statusEmoji,
  isOpen,
  isUnread,
  isMuted,
  pressProps,
}: RowContentProps): ReactElement {
  const { t } = useTranslation();
  const { id, type, hasUnread, unreadCount, ongoingCall } = conversation;
  const hasDraft = useDraftPreview({ ...getConversationKey(conversation), parentId: null }) !== '';
  const openTone = isOpen ? 'onAccent' : undefined;
  const tone = openTone ?? (isMuted ? 'secondaryText' : 'text');
  const hasCountBadge = hasUnread && type === 'dm' && !isMuted;
  return (
    <SidebarRow
      {...pressProps}
      icon={<RowIcon conversation={conversation} size={SIDEBAR_ICON_SIZE} tone={tone} />}
      name={name}
      suffix={statusEmoji}
      tone={tone}
      isSelected={isOpen}
      isUnread={isUnread && !isMuted}
    >
      {hasDraft && !isOpen && (
        <View role="img" aria-label={t('home.draft')}>
          <Icon name="pencil" size={14} tone="secondaryText" />
        </View>
      )}
      {ongoingCall && (
        <ThemedText variant="captionStrong" tone={openTone ?? 'link'}>
          {t('home.inCall', { count: ongoingCall.connectedUserIds.length })}
        </ThemedText>
      )}
      <ConversationBadges conversationId={id} tone={openTone} />
      {hasCountBadge && <UnreadCountBadge count={unreadCount} color="danger" />}
      {/* A screen reader does not announce bold text. */}
      {hasUnread && !hasCountBadge && (
        <View role="img" aria-label={formatUnreadCount(unreadCount)} style={styles.unseen} />
      )}
    </SidebarRow>
  );
}

function ConversationRowView(props: ConversationRowProps): ReactElement {
  const { conversation, variant, isOpen, isFirst, isLast, listActions } = props;
  const { t } = useTranslation();
  const { divider } = usePalette();
  const openConversation = useOpenConversation();
  const { membersById, currentMember } = useMemberDirectory();
  const [isHovered, setIsHovered] = useState(false);
  const [isButtonFocused, setIsButtonFocused] = useState(false);
  const isButtonShown = isHovered || isButtonFocused;
  const name = formatConversationName(conversation, membersById, currentMember.userId);
  const menuLabel = t('home.conversationActions', { name });
  const openMenu = (): void => showActionMenu({ title: name, actions: listActions(conversation) });
  const Content = variant === 'card' ? CardContent : SidebarContent;

  const row = (
    <View
      onPointerEnter={({ nativeEvent }) =>
        setIsHovered(Platform.OS === 'web' && nativeEvent.pointerType === 'mouse' && variant === 'sidebar')
      }
      onPointerLeave={() => setIsHovered(false)}
    >
      <Content
        {...props}
        name={name}
        statusEmoji={<StatusEmoji userId={getDirectPeerId(conversation, currentMember.userId)} />}
        pressProps={{
          testID: 'conversation-row',
          accessibilityActions: [{ name: 'longpress', label: menuLabel }],
          onAccessibilityAction: openMenu,
          onPress: () => void openConversation(conversation),
          style: isButtonShown && styles.besideButton,
          ...createContextMenuProps(openMenu),
        }}
      />
      {Platform.OS === 'web' && (
        <Touchable
          aria-label={menuLabel}
          aria-haspopup="menu"
          onPress={openMenu}
          onFocus={() => setIsButtonFocused(true)}
          onBlur={() => setIsButtonFocused(false)}
          style={[styles.menuButton, !isButtonShown && styles.hiddenButton]}
        >
          {isButtonShown && <Icon name="ellipsis-horizontal" size={16} tone={isOpen ? 'onAccent' : 'text'} />}
        </Touchable>
      )}
    </View>
  );
  if (variant === 'sidebar') return row;
  return (
    <GlassCard
      style={[
        styles.card,
        !isFirst && styles.joinedTop,
        !isLast && [styles.joinedBottom, { borderBottomColor: divider }],
      ]}
    >
      <SwipeActions rowId={conversation.id} listActions={() => listActions(conversation)}>
        {row}
      </SwipeActions>
    </GlassCard>
  );
}

// Home copies a DM's item to show a thread's reply, so conversations are compared by field.
export const ConversationRow = memo(
  ConversationRowView,
  ({ conversation: previous, ...previousProps }, { conversation: next, ...nextProps }) =>
    shallow(previousProps, nextProps) && shallow(previous, next),
);

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  joinedTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomWidth: 1, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  cardRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 53,
    paddingHorizontal: spacing.medium,
    paddingVertical: 6,
    borderRadius: radii.medium,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  name: { flexShrink: 1 },
  unreadName: { fontWeight: '700' },
  joinButton: { marginEnd: spacing.medium },
  unseen: { position: 'absolute', width: 1, height: 1 },
  besideButton: { paddingEnd: POINTER_ROW_HEIGHT },
  menuButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    width: POINTER_ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  hiddenButton: { pointerEvents: 'none' },
});
