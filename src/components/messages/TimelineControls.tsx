// ─── TimelineControls ────────────────────────────────────────────────────────
// The buttons over a message list. They scroll to off-screen content: unread messages, mentions, replies and the end.

import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Message, TimelineKey } from '@domain/messages/message';
import { getNotificationTarget } from '@domain/notifications/notification';
import { useTranslation } from '@/context/TranslationContext';
import { useNotificationReadTracker } from '@/hooks/notifications/useNotificationReadTracker';
import { useOpenNotificationTarget } from '@/hooks/notifications/useOpenNotificationTarget';
import type { ReadTracker } from '@/services/conversations/readTracker';
import { isFarFromEnd } from '@/services/messages/listViewport';
import type { MessageTimeline, TimelineState } from '@/services/messages/messageTimeline';
import { spacing } from '@/theme/tokens';
import { UnreadCountBadge } from '../conversations/UnreadCountBadge';
import { Button } from '../ui/Button';
import { GlassCard } from '../ui/GlassCard';
import { IconButton } from '../ui/IconButton';

const NOTIFICATION_ICONS = { mention: 'at', reply: 'chatbubbles-outline' } as const;

interface TimelineControlsProps {
  timelineKey: TimelineKey;
  timeline: MessageTimeline;
  state: TimelineState;
  tracker: ReadTracker;
  parent: Message | null | undefined;
  lastMessageAt: number | null;
  onJumpToLatest: () => void;
}

export function TimelineControls({
  timelineKey,
  timeline,
  state,
  tracker,
  parent,
  lastMessageAt,
  onJumpToLatest,
}: TimelineControlsProps): ReactElement | null {
  const { t } = useTranslation();
  const openTarget = useOpenNotificationTarget();
  const { viewport, readPosition } = useStore(tracker.store);
  const filterRows = (messages: Message[], startIndex?: number, endIndex?: number): Message[] => {
    const rowIds = new Set(viewport?.rowIds.slice(startIndex, endIndex));
    return messages.filter(({ id }) => rowIds.has(id));
  };
  const visibleMessages = filterRows(
    compact([parent, ...(state.messages ?? [])]),
    viewport?.startIndex,
    viewport?.endIndex,
  );
  const { notifications, markRead } = useNotificationReadTracker(timelineKey, visibleMessages);
  if (viewport?.revision !== state.anchor.revision) return null;

  const unreadMessages = tracker.listUnreadMessages(state);
  const hasUnreadAbove =
    tracker.hasUnreadBefore(state) || filterRows(unreadMessages, 0, viewport.startIndex).length > 0;
  const belowCount = viewport.isAtEnd ? 0 : filterRows(unreadMessages, viewport.endIndex).length;
  const markAllRead = (): void => {
    tracker.markRead(lastMessageAt ?? 0);
    for (const notification of notifications) markRead(notification);
  };
  const renderNotificationButton = (type: keyof typeof NOTIFICATION_ICONS): ReactElement | undefined => {
    const matches = notifications.filter((notification) => notification.type === type);
    const oldestMatch = matches.at(-1);
    return (
      oldestMatch && (
        <Button
          isCompact
          variant="text"
          icon={NOTIFICATION_ICONS[type]}
          label={t(`notifications.${type}Count`, { count: matches.length })}
          onPress={() => {
            markRead(oldestMatch);
            openTarget(getNotificationTarget(oldestMatch));
          }}
        />
      )
    );
  };
  const mentionButton = renderNotificationButton('mention');
  // In a thread the replies are the unread messages themselves.
  const replyButton = timelineKey.parentId === null && renderNotificationButton('reply');

  return (
    <>
      {(hasUnreadAbove || mentionButton || replyButton) && (
        <GlassCard fill="surface" style={styles.bar}>
          {hasUnreadAbove && (
            <Button
              isCompact
              variant="text"
              icon="arrow-up"
              label={t('messages.jumpToUnread')}
              onPress={() => void timeline.moveToTarget({ type: 'unread', readPosition })}
            />
          )}
          {mentionButton}
          {replyButton}
          <IconButton variant="plain" icon="checkmark-done" label={t('messages.markRead')} onPress={markAllRead} />
        </GlassCard>
      )}
      {(state.hasNewer || belowCount > 0 || isFarFromEnd(viewport)) && (
        <View style={styles.jump}>
          {belowCount > 0 && <UnreadCountBadge count={state.hasNewer ? null : belowCount} />}
          <IconButton variant="opaque" icon="arrow-down" label={t('messages.jumpToLatest')} onPress={onJumpToLatest} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: spacing.small,
    alignSelf: 'center',
    maxWidth: '94%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.small,
    paddingHorizontal: spacing.small,
  },
  jump: { position: 'absolute', end: spacing.screenEdge, bottom: spacing.small, alignItems: 'center' },
});
