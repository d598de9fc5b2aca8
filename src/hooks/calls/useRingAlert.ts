// ─── useRingAlert ────────────────────────────────────────────────────────────
// Plays the ringtone, and notifies a browser tab without focus, unless the user's preferences silence the call.

import { useEffect, useEffectEvent } from 'react';
import { formatCallPush } from '@domain/calls/callPush';
import type { OngoingCall } from '@domain/calls/callSummaries';
import { getConversationKey, type Conversation } from '@domain/conversations/conversation';
import { isNotificationEnabled, isPushSuspended } from '@domain/notifications/preferences';
import { useServices } from '@/context/ServicesContext';
import { isDeviceInCall } from '@/services/media/audioSession';
import { playCallTone } from '@/services/calls/ringtone';
import { useCurrentMinute } from '../common/useCurrentMinute';
import { useNotificationPreferences } from '../notifications/useNotificationPreferences';

export function useRingAlert(conversation: Conversation, { callId, kind }: OngoingCall, callerName: string): void {
  const { deliverLocally } = useServices().pushService;
  const preferences = useNotificationPreferences().data;
  const now = useCurrentMinute();
  const isAudible =
    preferences !== undefined &&
    isNotificationEnabled(preferences, 'missed_call', conversation) &&
    !isPushSuspended(preferences, now);
  const startAlert = useEffectEvent(() => {
    const target = { kind: 'call', ...getConversationKey(conversation) } as const;
    deliverLocally?.({ ...formatCallPush('Incoming', kind, callerName), id: callId, target });
    // A ringtone would take the audio session from a call in progress.
    return isDeviceInCall() ? undefined : playCallTone('incoming');
  });
  useEffect(() => (isAudible ? startAlert() : undefined), [isAudible]);
}
