// ─── MessageRow ──────────────────────────────────────────────────────────────
// One row of a timeline: its markers, the author's avatar, the bubble and the content below it.

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '@domain/messages/message';
import { usePalette } from '@/context/PaletteContext';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import type { MessageActions } from '@/hooks/messages/useMessageActions';
import { useEditedMessage, useMessageEntry } from '@/hooks/outbox/useOutboxEntries';
import type { TimelineRow } from '@/services/messages/timelineRows';
import { spacing } from '@/theme/tokens';
import { formatMemberName } from '@/utils/formatNames';
import { isMeetingCard, MeetingCard } from '../meetings/MeetingCard';
import { DeliveryNotice } from '../outbox/DeliveryNotice';
import { ProfileAvatarButton } from '../people/ProfileAvatarButton';
import { ReactionChips } from '../reactions/ReactionChips';
import { DecisionChip } from '../tasks/DecisionChip';
import { TaskChip } from '../tasks/TaskChip';
import { ContextPressable } from '../ui/ContextPressable';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { MessageBubble } from './MessageBubble';
import { MessageHoverArea } from './MessageHoverArea';
import { ReplyCountChip } from './ReplyCountChip';
import { SwipeToQuote } from './SwipeToQuote';
import { DatePill, RepliesDivider, UnreadDivider } from './TimelineMarkers';

const AVATAR_SIZE = 32;

interface MessageChipsProps {
  message: Message;
  isOwn: boolean;
  /** Whether the message is the parent at the top of its thread, which shows the reply count elsewhere. */
  isThreadParent?: boolean;
}

/** The wrapping row of chips below a bubble. Each child renders chips or nothing, and an empty row has no height. */
function MessageChips({ message, isOwn, isThreadParent }: MessageChipsProps): ReactElement {
  return (
    <View style={[styles.chips, isOwn && styles.own]}>
      {message.deletedAt === null && <ReactionChips message={message} />}
      {Boolean(message.replyCount) && !isThreadParent && <ReplyCountChip parent={message} />}
      {message.decision && <DecisionChip {...message.decision} />}
      {message.tasks?.map((task) => (
        <TaskChip key={task.id} task={task} />
      ))}
    </View>
  );
}

/** Names the person who pinned a message, above its bubble. */
function PinnedLabel({ pinnedById }: { pinnedById: string }): ReactElement {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  return (
    <ThemedText variant="captionStrong" tone="secondaryText" numberOfLines={1} style={styles.label}>
      <Icon name="pin" size={12} tone="link" />{' '}
      {t('pins.pinnedBy', { name: formatMemberName(membersById.get(pinnedById)) })}
    </ThemedText>
  );
}

interface MessageRowProps extends TimelineRow {
  isHighlighted: boolean;
  actions: MessageActions;
}

export const MessageRow = memo(function MessageRow({
  message: storedMessage,
  status,
  isDayStart,
  isFirstUnread,
  isGroupStart,
  isThreadParent,
  isHighlighted,
  actions,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { userId } = useSession();
  const message = useEditedMessage(storedMessage);
  const entry = useMessageEntry({ message, status });
  // A meeting belongs to all its participants, so its card has no author's side or avatar.
  const isMeeting = isMeetingCard(message);
  const isOwn = message.authorId === userId && !isMeeting;
  const isDeleted = message.deletedAt !== null;
  const isQuotable = actions.canQuote && status === 'sent' && !isDeleted;
  const bubble = isMeeting ? (
    <GlassCard fill="field">
      <MeetingCard message={message} />
    </GlassCard>
  ) : (
    <MessageBubble message={message} status={entry?.status ?? status} isOwn={isOwn} isGroupStart={isGroupStart} />
  );
  return (
    <View>
      {isDayStart && <DatePill time={message.createdAt} />}
      {isFirstUnread && <UnreadDivider />}
      {isGroupStart && <View style={styles.groupGap} />}
      <MessageHoverArea message={message} status={status} actions={actions} toolbarSide={isOwn ? 'start' : 'end'}>
        <SwipeToQuote onQuote={isQuotable ? () => actions.quoteMessage(message) : null} style={styles.row}>
          {isHighlighted && (
            <View
              testID="message-highlight"
              style={[StyleSheet.absoluteFill, { backgroundColor: palette.highlight }]}
            />
          )}
          <View style={styles.avatar}>
            {isGroupStart && !isOwn && !isMeeting && (
              <ProfileAvatarButton userId={message.authorId} size={AVATAR_SIZE} />
            )}
          </View>
          <View style={[styles.column, isOwn ? styles.ownColumn : styles.receivedColumn]}>
            {message.pinnedById !== undefined && !isDeleted && <PinnedLabel pinnedById={message.pinnedById} />}
            {isDeleted ? (
              <View style={styles.bubble}>{bubble}</View>
            ) : (
              <ContextPressable
                menuLabel={t('messages.actions')}
                buttonSide={isOwn ? 'start' : 'end'}
                onOpenMenu={() => actions.openMenu({ message, status })}
                style={isMeeting ? styles.meeting : styles.bubble}
              >
                {bubble}
              </ContextPressable>
            )}
            {entry && !isDeleted && <DeliveryNotice entry={entry} />}
            {status === 'sent' && <MessageChips message={message} isOwn={isOwn} isThreadParent={isThreadParent} />}
          </View>
        </SwipeToQuote>
      </MessageHoverArea>
      {isThreadParent && <RepliesDivider replyCount={message.replyCount ?? 0} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small, paddingHorizontal: spacing.screenEdge, paddingVertical: 2 },
  groupGap: { height: 6 },
  avatar: { width: AVATAR_SIZE },
  column: { flex: 1, minWidth: 0 },
  ownColumn: { alignItems: 'flex-end', maxWidth: 640, marginStart: 'auto' },
  receivedColumn: { alignItems: 'flex-start', marginEnd: spacing.small },
  bubble: { maxWidth: '100%' },
  meeting: { width: '100%' },
  label: { marginBottom: 2 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', columnGap: spacing.tiny },
  own: { justifyContent: 'flex-end' },
});
