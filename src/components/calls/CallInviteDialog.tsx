// ─── CallInviteDialog ────────────────────────────────────────────────────────
// An incoming call, which stays until it is accepted, declined or over.

import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CallKind, OngoingCall } from '@domain/calls/callSummaries';
import { RING_TIMEOUT_MS } from '@domain/calls/callTiming';
import { getConversationKey, getDirectPeerId, type Conversation } from '@domain/conversations/conversation';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useDeclineCallMutation } from '@/hooks/calls/useCall';
import { useRingAlert } from '@/hooks/calls/useCallAlerts';
import { useJoinCall } from '@/hooks/calls/useJoinCall';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { spacing } from '@/theme/tokens';
import { formatMemberName } from '@/utils/formatNames';
import { Button } from '../ui/Button';
import { DialogFrame } from '../ui/DialogFrame';
import { ThemedText } from '../ui/ThemedText';
import { MemberAvatar } from '../workspaces/MemberAvatar';
import { CALL_KIND_ICONS } from './CallButtons';

interface CallInviteDialogProps {
  conversation: Conversation;
  call: OngoingCall;
  /** Must unmount the dialog. */
  onClose: () => void;
}

export function CallInviteDialog({ conversation, call, onClose }: CallInviteDialogProps): ReactElement {
  const { t } = useTranslation();
  const { currentMember, membersById } = useMemberDirectory();
  const { callerId } = call.invitations?.[currentMember.userId] ?? call;
  const callKey = { ...getConversationKey(conversation), callId: call.callId };
  const callerName = formatMemberName(membersById.get(callerId));
  const names = useConversationTitle(conversation);
  const isGroup = getDirectPeerId(conversation, currentMember.userId) === null;
  const joinCall = useJoinCall();
  const declineMutation = useDeclineCallMutation();
  useRingAlert(conversation, call);

  // The server's timeout does not reach a device that has gone offline.
  const handleTimeout = useEffectEvent(onClose);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), RING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const acceptCall = (kind: CallKind): void => {
    onClose();
    joinCall({ ...callKey, kind });
  };
  const declineCall = (): void => {
    onClose();
    declineMutation.mutate(callKey);
  };
  return (
    <DialogFrame label={t(`calls.incoming.${call.kind}`)}>
      <View style={styles.content}>
        <MemberAvatar userId={callerId} size={88} />
        <ThemedText role="heading" variant="title" numberOfLines={2} style={styles.text}>
          {callerName}
        </ThemedText>
        <ThemedText tone="secondaryText" numberOfLines={3} style={styles.text}>
          {t(`calls.incoming.${call.kind}`)}
          {isGroup && `\n${t(`calls.incomingGroup.${conversation.type}`, { names })}`}
        </ThemedText>
        <View style={styles.choices}>
          <Button
            variant="destructive"
            icon="close"
            label={t('calls.decline')}
            onPress={declineCall}
            style={styles.choice}
          />
          <Button
            icon={CALL_KIND_ICONS[call.kind]}
            label={t('calls.accept')}
            onPress={() => acceptCall(call.kind)}
            style={styles.choice}
          />
        </View>
        {call.kind === 'video' && (
          <Button variant="text" label={t('calls.acceptWithoutVideo')} onPress={() => acceptCall('voice')} />
        )}
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.small, padding: spacing.large, paddingTop: spacing.extraLarge },
  text: { textAlign: 'center' },
  choices: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    marginTop: spacing.small,
  },
  choice: { flexGrow: 1 },
});
