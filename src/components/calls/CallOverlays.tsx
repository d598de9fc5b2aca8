// ─── CallOverlays ────────────────────────────────────────────────────────────
// What calls add to every screen: the incoming-call dialog, the minimized call, and the effects of being in a call.

import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ConversationKey } from '@domain/conversations/conversation';
import { showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useConversationList } from '@/context/WorkspaceContext';
import { useLimitWarningMinutes } from '@/hooks/calls/useCallClock';
import { useIsAppActive } from '@/hooks/common/useLayout';
import { callStore, isCallInConversation } from '@/services/calls/callStore';
import { playCallTone } from '@/services/calls/ringtone';
import { formatLimitWarning } from '@/utils/formatCall';
import { CallInviteDialog } from './CallInviteDialog';
import { MinimizedCallView } from './MinimizedCallView';

const KEEP_AWAKE_TAG = 'call';

function CallEffects({ isMinimized }: { isMinimized: boolean }): null {
  const isAppActive = useIsAppActive();
  const isRinging = useStore(callStore, ({ call }) => call?.status === 'ringing');
  const warningMinutes = useLimitWarningMinutes();

  // A browser may refuse the wake lock, and releases it whenever the page is hidden.
  useEffect(() => {
    if (!isAppActive) return;
    const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(noop);
    return () => void activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG)).catch(noop);
  }, [isAppActive]);

  useEffect(() => (isRinging ? playCallTone('outgoing') : undefined), [isRinging]);

  // The Call screen has a banner instead.
  const showWarning = useEffectEvent(
    (minutes: number) => isMinimized && showToast({ text: formatLimitWarning(minutes) }),
  );
  useEffect(() => {
    if (warningMinutes !== null) showWarning(warningMinutes);
  }, [warningMinutes]);
  return null;
}

function CallInvites(): ReactElement | null {
  const { userId } = useSession();
  const { conversations, isSynchronized } = useConversationList();
  const [closedCallIds, setClosedCallIds] = useState<string[]>([]);
  const conversation = conversations.find(
    ({ ongoingCall }) => ongoingCall?.ringingUserIds.includes(userId) && !closedCallIds.includes(ongoingCall.callId),
  );
  const call = conversation?.ongoingCall;
  if (!isSynchronized || !call) return null;
  const closeInvite = (): void => setClosedCallIds([...closedCallIds, call.callId]);
  return <CallInviteDialog key={call.callId} conversation={conversation} call={call} onClose={closeInvite} />;
}

/** `visibleCall` identifies the conversation whose Call screen can be seen, and is empty if there is none. */
export function CallOverlays({ visibleCall }: { visibleCall: Partial<ConversationKey> }): ReactElement {
  const request = useStore(callStore, (state) => state.request);
  const controls = useStore(callStore, (state) => state.controls);
  const isMinimized = useStore(callStore, (state) => !isCallInConversation(state, visibleCall));
  return (
    <>
      {request && <CallEffects isMinimized={isMinimized} />}
      {request && controls && isMinimized && <MinimizedCallView request={request} controls={controls} />}
      <CallInvites />
    </>
  );
}
