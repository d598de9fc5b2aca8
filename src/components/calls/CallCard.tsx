// ─── CallCard ────────────────────────────────────────────────────────────────
// A finished call inside a bubble: its duration and participants with its notes, or a missed call with "Call back".

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCallResult, type CallOutcome } from '@domain/calls/callSummaries';
import type { Message } from '@domain/messages/message';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useJoinCall } from '@/hooks/calls/useJoinCall';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { formatCallOutcome } from '@/utils/formatCall';
import { formatMemberName } from '@/utils/formatNames';
import { useBubbleColors } from '../messages/useBubbleColors';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { CALL_KIND_ICONS } from './CallButtons';

interface CallCardProps {
  message: Message;
  call: CallOutcome;
  isOnAccent: boolean;
}

export function CallCard({ message, call, isOnAccent }: CallCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useBubbleColors(isOnAccent);
  const { membersById, currentMember } = useMemberDirectory();
  const navigation = useRootNavigation();
  const joinCall = useJoinCall();
  const { kind, participantIds } = call;
  const key = { workspaceId: currentMember.workspaceId, conversationId: message.conversationId };
  const participantNames = participantIds.map((userId) => formatMemberName(membersById.get(userId)));
  const result = getCallResult(call, currentMember.userId);
  const action =
    result !== 'answered'
      ? {
          label: t(result === 'unanswered' ? 'calls.callAgain' : 'calls.callBack'),
          onPress: () => joinCall({ ...key, kind, callId: null }),
        }
      : { label: t('calls.notes'), onPress: () => navigation.navigate('MeetingNotes', { ...key, callId: message.id }) };
  return (
    <View testID="call-card" style={styles.card}>
      <View style={styles.summary}>
        <Icon name={CALL_KIND_ICONS[kind]} size={24} tone={result === 'missed' ? 'error' : colors.linkTone} />
        <View style={styles.texts}>
          <ThemedText variant="bodyStrong" tone={colors.textTone}>
            {formatCallOutcome(call, currentMember.userId)}
          </ThemedText>
          {result === 'answered' && (
            <ThemedText variant="secondary" tone={colors.secondaryTone} numberOfLines={4}>
              {joinTexts(participantNames, ', ')}
            </ThemedText>
          )}
        </View>
      </View>
      <Touchable onPress={action.onPress} style={[styles.action, { backgroundColor: colors.inset }]}>
        <ThemedText variant="secondaryStrong" tone={colors.linkTone}>
          {action.label}
        </ThemedText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, minWidth: 180, marginVertical: spacing.tiny },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flexShrink: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
});
