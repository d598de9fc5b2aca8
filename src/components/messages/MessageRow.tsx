// ─── MessageRow ──────────────────────────────────────────────────────────────
// One row of a timeline: its markers, the author's avatar, the bubble and what stands below it.

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showErrorToast } from '@/context/overlayStore';
import { usePalette } from '@/context/PaletteContext';
import { useSession } from '@/context/ServicesContext';
import type { ListedMessage, TimelineRow } from '@/services/messages/timelineRows';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { UploadStatus } from '../media/uploads/lazyUploadControls';
import { ProfileAvatarButton } from '../people/ProfileAvatarButton';
import { PinnedLabel } from '../pins/PinnedLabel';
import { ContextPressable } from '../ui/ContextPressable';
import { ErrorText } from '../ui/ErrorText';
import { Touchable } from '../ui/Touchable';
import { MessageBubble } from './MessageBubble';
import { MessageChips } from './MessageChips';
import { DatePill, RepliesDivider, UnreadDivider } from './TimelineMarkers';

const AVATAR_SIZE = 32;

interface MessageRowProps extends TimelineRow {
  isHighlighted: boolean;
  onOpenMenu: (listed: ListedMessage) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  status,
  isDayStart,
  isFirstUnread,
  isGroupStart,
  isThreadParent,
  isHighlighted,
  onOpenMenu,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { userId, sendQueue } = useSession();
  const isOwn = message.authorId === userId;
  const isDeleted = message.deletedAt !== null;
  const bubble = <MessageBubble message={message} status={status} isOwn={isOwn} isGroupStart={isGroupStart} />;
  return (
    <View>
      {isDayStart && <DatePill time={message.createdAt} />}
      {isFirstUnread && <UnreadDivider />}
      <View testID="message-row" style={[styles.row, isGroupStart && styles.groupStart]}>
        {isHighlighted && (
          <View testID="message-highlight" style={[StyleSheet.absoluteFill, { backgroundColor: palette.highlight }]} />
        )}
        <View style={styles.avatar}>
          {isGroupStart && !isOwn && <ProfileAvatarButton userId={message.authorId} size={AVATAR_SIZE} />}
        </View>
        <View style={[styles.column, isOwn ? styles.ownColumn : styles.receivedColumn]}>
          {message.pinnedById !== undefined && !isDeleted && <PinnedLabel pinnedById={message.pinnedById} />}
          {isDeleted ? (
            <View style={styles.bubble}>{bubble}</View>
          ) : (
            <ContextPressable
              menuLabel={t('messages.actions')}
              buttonSide={isOwn ? 'start' : 'end'}
              onOpenMenu={() => onOpenMenu({ message, status })}
              style={styles.bubble}
            >
              {bubble}
            </ContextPressable>
          )}
          {status !== 'sent' && message.attachments.length > 0 && <UploadStatus message={message} />}
          {status === 'sent' && <MessageChips message={message} isOwn={isOwn} isThreadParent={isThreadParent} />}
          {(status === 'failed' || status === 'rejected') && (
            <Touchable
              aria-label={t('messages.notSent')}
              onPress={() => void sendQueue.retryMessage(message.id).catch(showErrorToast)}
              style={styles.retry}
            >
              <ErrorText text={t('messages.notSent')} />
            </Touchable>
          )}
        </View>
      </View>
      {isThreadParent && <RepliesDivider replyCount={message.replyCount ?? 0} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small, paddingHorizontal: spacing.screenEdge, paddingVertical: 2 },
  groupStart: { marginTop: 6 },
  avatar: { width: AVATAR_SIZE },
  column: { flex: 1, minWidth: 0, maxWidth: 640 },
  ownColumn: { alignItems: 'flex-end', marginStart: 'auto' },
  receivedColumn: { alignItems: 'flex-start', marginEnd: spacing.extraLarge },
  bubble: { maxWidth: '100%' },
  retry: { minHeight: MIN_TOUCH_SIZE, paddingTop: spacing.tiny },
});
