// ─── CallScreen ──────────────────────────────────────────────────────────────
// The call that this device is in, or its preview. Opened by a link or a reload, it offers to join instead.

import { StackActions } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getConversationKey } from '@domain/conversations/conversation';
import { CallButtons } from '@/components/calls/CallButtons';
import { CallControlBar } from '@/components/calls/CallControlBar';
import { CallHeader } from '@/components/calls/CallHeader';
import { CallNotices } from '@/components/calls/CallNotices';
import { CallPreview } from '@/components/calls/CallPreview';
import { TileGrid } from '@/components/calls/TileGrid';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { UnfinishedTasks } from '@/components/meetings/UnfinishedTasks';
import { Button } from '@/components/ui/Button';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { EmptyState } from '@/components/ui/StateViews';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { canPost, type ConversationListItem } from '@/context/WorkspaceContext';
import { useJoinCall } from '@/hooks/calls/useJoinCall';
import { useIsScreenInLayout } from '@/hooks/common/useLayout';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { useCallState } from '@/hooks/calls/useCallState';
import { isCallInConversation, type CallControls } from '@/services/calls/callState';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';
import { formatOngoingCall } from '@/utils/formatCall';

function CallJoinPrompt({ conversation }: { conversation: ConversationListItem }): ReactElement {
  const { t } = useTranslation();
  const joinCall = useJoinCall();
  const { ongoingCall: call } = conversation;
  return (
    <ScreenFrame>
      <ScreenHeader title={useConversationTitle(conversation)} actions={<CallButtons conversation={conversation} />} />
      <EmptyState
        icon="call-outline"
        title={call ? formatOngoingCall(call) : t('calls.noCallTitle')}
        description={!call && canPost(conversation) ? t('calls.noCallDescription') : undefined}
      >
        {call && canPost(conversation) && (
          <Button
            label={t('calls.joinCall')}
            onPress={() =>
              joinCall({ ...getConversationKey(conversation), kind: call.kind, callId: call.callId, hasPreview: true })
            }
          />
        )}
      </EmptyState>
    </ScreenFrame>
  );
}

function JoinedCall({
  conversation,
  controls,
}: {
  conversation: ConversationListItem;
  controls: CallControls;
}): ReactElement {
  // While another screen covers this one, the minimized view decides whose video is received.
  const isInLayout = useIsScreenInLayout();
  const call = useCallState((state) => state.call);
  return (
    <ScreenFrame>
      <CallHeader title={useConversationTitle(conversation)} controls={controls} />
      {isInLayout && (
        <>
          <CallNotices controls={controls} />
          {call && <UnfinishedTasks call={call} style={styles.unfinishedTasks} />}
          <TileGrid />
          <CallControlBar controls={controls} />
        </>
      )}
    </ScreenFrame>
  );
}

export function CallScreen({ navigation, route }: ScreenProps<'Call'>): ReactElement {
  const controls = useCallState((state) => (isCallInConversation(state, route.params) ? state.controls : null));
  const CallView = useCallState(({ status }) => status === 'previewing') ? CallPreview : JoinedCall;
  const { store } = useSession().calls;
  const isInLayout = useIsScreenInLayout();
  const wasJoined = useRef(false);

  // A preview has no minimized form, so leaving its screen closes its devices.
  useEffect(() => {
    if (!isInLayout) return;
    return () => {
      if (store.getState().status === 'previewing') controls?.hangUp();
    };
  }, [controls, isInLayout, store]);

  // Removes this screen only, so that notes which are open above it stay open.
  useEffect(() => {
    if (wasJoined.current && !controls)
      navigation.dispatch({ ...StackActions.pop(), source: route.key, target: navigation.getState().key });
    wasJoined.current = controls !== null;
  }, [controls, navigation, route.key]);

  return (
    <ConversationGate conversationId={route.params.conversationId}>
      {(conversation) =>
        controls ? (
          <CallView conversation={conversation} controls={controls} />
        ) : (
          <CallJoinPrompt conversation={conversation} />
        )
      }
    </ConversationGate>
  );
}

const styles = StyleSheet.create({
  unfinishedTasks: { maxHeight: '30%', marginHorizontal: spacing.screenEdge, marginTop: spacing.small },
});
