// ─── MessageBubble ───────────────────────────────────────────────────────────
// A message's bubble: author, content, time and delivery state.

import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { isVisual } from '@domain/media/attachmentGroups';
import { isBroadcastMention, isGroupId } from '@domain/messages/mentions';
import type { Message } from '@domain/messages/message';
import { listUrls, type TextBlock } from '@domain/messages/textBlocks';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useTextBlocks } from '@/hooks/messages/useTextParser';
import { useUserGroups } from '@/hooks/workspaces/useUserGroups';
import type { ListedMessage } from '@/services/messages/timelineRows';
import { spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { collapseBlocks } from '@/utils/collapseText';
import { formatTime } from '@/utils/formatDate';
import { formatMemberName } from '@/utils/formatNames';
import { getDirectionStyle } from '@/utils/messageDirection';
import { StatusEmoji } from '../people/StatusEmoji';
import { AccentSurface } from '../ui/AccentSurface';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { MessageBody } from './MessageBody';

/** An upper estimate. Measuring the footer would render every row twice. */
const FOOTER_CHARACTER_WIDTH = 6.6;
const STATUS_ICON_SIZE = 13;
const STATUS_ICONS = {
  sent: 'checkmark',
  pending: 'time-outline',
  failed: 'alert-circle',
  rejected: 'alert-circle',
} as const;

interface MessageBubbleProps extends ListedMessage {
  isOwn: boolean;
  isGroupStart: boolean;
}

/** Whether the bubble ends with a left-to-right paragraph, and has no card, file or button below it. */
function endsWithParagraph({ kind, text, attachments, missingFiles }: Message, blocks: TextBlock[]): boolean {
  const lastBlock = blocks.at(-1);
  return (
    (kind === 'text' || kind === 'forward' || kind === 'broadcast') &&
    text !== '' &&
    lastBlock?.type === 'paragraph' &&
    missingFiles === undefined &&
    attachments.every(isVisual) &&
    listUrls(blocks).length === 0 &&
    getDirectionStyle(lastBlock) === undefined &&
    collapseBlocks(blocks) === null
  );
}

export function MessageBubble({ message, status, isOwn, isGroupStart }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { membersById, currentMember, blockedUserIds } = useMemberDirectory();
  const blocks = useTextBlocks(message.text);
  const groups = useUserGroups(message.mentions.some(isGroupId)).data;
  const isDeleted = message.deletedAt !== null;
  const isBlocked = blockedUserIds.includes(message.authorId);
  const isOnAccent = isOwn && !isDeleted;
  const hasHeader = isGroupStart && !isOwn;
  const time = status === 'pending' ? t('messages.pending') : formatTime(message.createdAt);
  const footerText = isDeleted
    ? ''
    : joinTexts([message.editedAt !== null && t('messages.edited'), !hasHeader && time]);
  const isFooterInline = footerText !== '' && !isBlocked && endsWithParagraph(message, blocks);
  const footerWidth =
    footerText.length * FOOTER_CHARACTER_WIDTH * PixelRatio.getFontScale() +
    spacing.small +
    (isOnAccent ? STATUS_ICON_SIZE + spacing.tiny : 0);

  const content = (
    <>
      <MessageBody message={message} isOnAccent={isOnAccent} trailingWidth={isFooterInline ? footerWidth : undefined} />
      {footerText !== '' && (
        <View testID="message-footer" style={[styles.footer, isFooterInline && styles.inlineFooter]}>
          <ThemedText variant="caption" tone={isOnAccent ? 'onAccent' : 'secondaryText'} selectable={false}>
            {footerText}
          </ThemedText>
          {isOnAccent && <Icon name={STATUS_ICONS[status]} size={STATUS_ICON_SIZE} tone="onAccent" />}
        </View>
      )}
    </>
  );
  if (isOnAccent)
    return (
      <AccentSurface testID="message-bubble" style={[styles.bubble, styles.own]}>
        {content}
      </AccentSurface>
    );

  const mentionsUser =
    !isBlocked &&
    message.mentions.some(
      (id) =>
        id === currentMember.userId ||
        isBroadcastMention(id) ||
        groups?.some((group) => group.id === id && group.memberIds.includes(currentMember.userId)),
    );
  const receivedFill = mentionsUser ? 'mentionBubble' : 'field';
  return (
    <GlassCard
      testID="message-bubble"
      fill={isDeleted ? 'card' : receivedFill}
      style={[styles.bubble, isOwn && styles.own, hasHeader && styles.groupStart]}
    >
      {hasHeader && (
        <View style={styles.header}>
          <ThemedText variant="secondaryStrong" numberOfLines={1} style={styles.author}>
            {formatMemberName(membersById.get(message.authorId))}
          </ThemedText>
          {membersById.get(message.authorId)?.role === 'guest' && (
            <ThemedText variant="captionStrong" tone="link">
              {t('invitations.roles.guest')}
            </ThemedText>
          )}
          <StatusEmoji userId={message.authorId} />
          <ThemedText variant="caption" tone="secondaryText">
            {time}
          </ThemedText>
        </View>
      )}
      {content}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  // Stacked combining marks are drawn far outside their line, so the bubble clips them.
  bubble: { gap: 2, overflow: 'hidden', paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
  own: { borderBottomEndRadius: 4 },
  groupStart: { borderTopStartRadius: 4 },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  author: { flexShrink: 1, fontWeight: '700' },
  footer: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.tiny, minHeight: 15 },
  inlineFooter: { position: 'absolute', end: spacing.medium, bottom: spacing.small + 1 },
});
