// ─── CallOverlays ────────────────────────────────────────────────────────────
// The call UI above every screen: the incoming-call dialog, the minimized call, and the effects of being in a call.

import { useEffect, useState, type ReactElement } from 'react';
import type { OngoingCall } from '@domain/calls/callSummaries';
import type { ConversationKey } from '@domain/conversations/conversation';
import { useSession } from '@/context/ServicesContext';
import { useConversationList } from '@/context/WorkspaceContext';
import { useCallAnnouncements } from '@/hooks/calls/useCallAlerts';
import { useCallState } from '@/hooks/calls/useCallState';
import { useWakeLock } from '@/hooks/common/useWakeLock';
import { hasJoinedCall, isCallInConversation } from '@/services/calls/callState';
import { playCallTone } from '@/services/calls/ringtone';
import { CallInviteDialog } from './CallInviteDialog';
import { MinimizedCallView } from './MinimizedCallView';

function CallEffects({ isMinimized }: { isMinimized: boolean }): null {
  const isRinging = useCallState(({ call }) => call?.status === 'ringing');
  useCallAnnouncements(isMinimized);
  useWakeLock(true);

  useEffect(() => (isRinging ? playCallTone('outgoing') : undefined), [isRinging]);
  return null;
}

function CallInvites(): ReactElement | null {
  const { userId } = useSession();
  const { conversations, isSynchronized } = useConversationList();
  const [closedKeys, setClosedKeys] = useState<string[]>([]);
  // The same call can ring again.
  const getInviteKey = ({ callId, invitations }: OngoingCall): string =>
    `${callId}:${invitations?.[userId]?.startTime}`;
  const conversation = conversations.find(
    ({ ongoingCall }) =>
      ongoingCall?.ringingUserIds.includes(userId) && !closedKeys.includes(getInviteKey(ongoingCall)),
  );
  const call = conversation?.ongoingCall;
  if (!isSynchronized || !call) return null;
  const closeInvite = (): void => setClosedKeys([...closedKeys, getInviteKey(call)]);
  return <CallInviteDialog key={getInviteKey(call)} conversation={conversation} call={call} onClose={closeInvite} />;
}

/** `visibleCall` identifies the conversation whose Call screen is visible, and is empty if there is none. */
export function CallOverlays({ visibleCall }: { visibleCall: Partial<ConversationKey> }): ReactElement {
  const request = useCallState((state) => (hasJoinedCall(state) ? state.request : null));
  const controls = useCallState((state) => state.controls);
  const isMinimized = useCallState((state) => !isCallInConversation(state, visibleCall));
  return (
    <>
      {request && <CallEffects isMinimized={isMinimized} />}
      {request && controls && isMinimized && <MinimizedCallView request={request} controls={controls} />}
      <CallInvites />
    </>
  );
}
