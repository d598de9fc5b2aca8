// ─── MeetingCard ─────────────────────────────────────────────────────────────
// The content of the card that an answered call leaves: its title, people, decisions and the live status of its tasks.

import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { CallKey } from '@domain/calls/call';
import { DAY_MS } from '@domain/common/durations';
import type { Message } from '@domain/messages/message';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useCurrentMinute } from '@/hooks/common/useCurrentMinute';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useCanPost } from '@/hooks/conversations/useConversation';
import { useMeetingOutcomes, useReviewSuggestions, type MeetingOutcomes } from '@/hooks/meetings/useMeetingOutcomes';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { formatCallDuration } from '@/utils/formatCall';
import { formatListDay, formatTime } from '@/utils/formatDate';
import { formatMemberName } from '@/utils/formatNames';
import { DecisionRow } from '../tasks/DecisionRow';
import { TaskRow } from '../tasks/TaskRow';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { MemberAvatar } from '../workspaces/MemberAvatar';

const MAX_AVATAR_COUNT = 4;
const MAX_ROW_COUNT = 6;
/** The card of an older call reads no notes. They keep their own review button. */
const REVIEW_PROMPT_DURATION_MS = 7 * DAY_MS;

export function isMeetingCard(message: Message): message is Message<'call'> {
  return message.kind === 'call' && message.call.durationSec !== null;
}

export function listOutcomeRows({ decisions, tasks }: MeetingOutcomes): ReactElement[] {
  return [
    ...decisions.map((decision) => <DecisionRow key={`decision:${decision.id}`} isBrief decision={decision} />),
    ...tasks.map((task) => <TaskRow key={task.id} task={task} knownSource="all" />),
  ];
}

/** Absent while the notes have no line to review. */
export function ReviewButton({
  callKey,
  style,
}: {
  callKey: CallKey;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const count = useReviewSuggestions(callKey)?.length ?? 0;
  if (count === 0) return null;
  return (
    <Button
      isCompact
      icon="checkmark-done"
      label={t('meetings.review.prompt', { count })}
      onPress={() => navigation.navigate('MeetingReview', callKey)}
      style={style}
    />
  );
}

function ParticipantAvatars({ userIds }: { userIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  const names = joinTexts(
    userIds.map((userId) => formatMemberName(membersById.get(userId))),
    ', ',
  );
  const avatarCount = userIds.length > MAX_AVATAR_COUNT ? MAX_AVATAR_COUNT - 1 : userIds.length;
  return (
    <View accessible role="img" aria-label={t('meetings.participants', { names })} style={styles.faces}>
      {userIds.slice(0, avatarCount).map((userId) => (
        <View key={userId} style={styles.face}>
          <MemberAvatar userId={userId} size={24} />
        </View>
      ))}
      {avatarCount < userIds.length && (
        <ThemedText variant="captionStrong" tone="secondaryText" style={styles.avatarCount}>
          {`+${userIds.length - avatarCount}`}
        </ThemedText>
      )}
    </View>
  );
}

export function MeetingCard({ message }: { message: Message<'call'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { currentMember, blockedUserIds } = useMemberDirectory();
  const { id: callId, conversationId, createdAt, call } = message;
  const callKey = { workspaceId: currentMember.workspaceId, conversationId, callId };
  const rows = listOutcomeRows(useMeetingOutcomes(callKey));
  const isRecent = useCurrentMinute() - createdAt < REVIEW_PROMPT_DURATION_MS;
  const canReview = useCanPost(conversationId) && call.participantIds.includes(currentMember.userId);
  const title = blockedUserIds.includes(message.authorId) ? undefined : call.title;
  const openNotes = (): void => navigation.navigate('MeetingNotes', callKey);
  return (
    <View testID="call-card">
      <View style={styles.header}>
        <View style={styles.icon}>
          <Icon name={call.kind === 'video' ? 'videocam' : 'call'} tone="link" />
        </View>
        <View style={rowStyles.texts}>
          <ThemedText variant="bodyStrong" numberOfLines={2}>
            {title || t(`calls.kinds.${call.kind}`)}
          </ThemedText>
          <ThemedText variant="secondary" tone="secondaryText">
            {joinTexts([formatListDay(createdAt), formatTime(createdAt), formatCallDuration(call)])}
          </ThemedText>
        </View>
        <ParticipantAvatars userIds={call.participantIds} />
        <Button isCompact variant="text" label={t('calls.notes')} onPress={openNotes} style={styles.notesButton} />
      </View>
      {rows.slice(0, MAX_ROW_COUNT)}
      {rows.length > MAX_ROW_COUNT && (
        <Button
          isCompact
          variant="text"
          label={t('meetings.moreOutcomes', { count: rows.length - MAX_ROW_COUNT })}
          onPress={openNotes}
        />
      )}
      {canReview && isRecent && !call.isReviewed && <ReviewButton callKey={callKey} style={styles.reviewButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6, paddingEnd: spacing.small },
  icon: { width: 48, alignItems: 'center' },
  faces: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.medium },
  face: { marginStart: -4 },
  avatarCount: { marginStart: 2 },
  notesButton: { minWidth: MIN_TOUCH_SIZE, marginStart: spacing.tiny },
  reviewButton: { marginHorizontal: spacing.medium, marginBottom: 6 },
});
