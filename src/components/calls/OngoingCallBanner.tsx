// ─── OngoingCallBanner ───────────────────────────────────────────────────────
// Shows that a conversation has a call which this device is not in, and lets members join.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getConversationKey } from '@domain/conversations/conversation';
import { useTranslation } from '@/context/TranslationContext';
import { canPost, type ConversationListItem } from '@/context/WorkspaceContext';
import { useJoinCall } from '@/hooks/calls/useJoinCall';
import { useCallState } from '@/hooks/calls/useCallState';
import { isCallInConversation } from '@/services/calls/callState';
import { spacing } from '@/theme/tokens';
import { formatOngoingCall } from '@/utils/formatCall';
import { Button } from '../ui/Button';
import { NoticeBanner } from '../ui/NoticeBanner';
import { CALL_KIND_ICONS } from './CallButtons';

export function OngoingCallBanner({ conversation }: { conversation: ConversationListItem }): ReactElement | null {
  const { t } = useTranslation();
  const joinCall = useJoinCall();
  const key = getConversationKey(conversation);
  const isJoined = useCallState((state) => isCallInConversation(state, key));
  const { ongoingCall } = conversation;
  if (!ongoingCall || isJoined) return null;
  const { kind, callId } = ongoingCall;
  return (
    <NoticeBanner icon={CALL_KIND_ICONS[kind]} text={formatOngoingCall(ongoingCall)} style={styles.banner}>
      {canPost(conversation) && (
        <Button
          isCompact
          label={t('calls.join')}
          accessibleLabel={t('calls.joinCall')}
          onPress={() => joinCall({ ...key, kind, callId, hasPreview: true })}
        />
      )}
    </NoticeBanner>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.screenEdge,
    marginTop: spacing.small,
    paddingVertical: spacing.tiny,
    paddingEnd: 6,
  },
});
