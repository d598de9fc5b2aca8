// ─── useRingAlert ────────────────────────────────────────────────────────────
// Plays the ringtone unless the user's preferences silence the call, and removes the call's notification at the end.

import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import type { OngoingCall } from '@domain/calls/callSummaries';
import type { Conversation } from '@domain/conversations/conversation';
import { isNotificationEnabled, isPushSuspended } from '@domain/notifications/preferences';
import { getPushGroupId } from '@domain/notifications/pushGroups';
import { useServices } from '@/context/ServicesContext';
import { isDeviceInCall } from '@/services/media/audioSession';
import { playCallTone } from '@/services/calls/ringtone';
import { useCurrentMinute } from '../common/useCurrentMinute';
import { useNotificationPreferences } from '../notifications/useNotificationPreferences';

export function useRingAlert(conversation: Conversation, { callId, kind }: OngoingCall): void {
  const { pushService } = useServices();
  const preferences = useNotificationPreferences().data;
  const now = useCurrentMinute();
  const isAudible =
    preferences !== undefined &&
    isNotificationEnabled(preferences, 'missed_call', conversation) &&
    !isPushSuspended(preferences, now);
  const { workspaceId, id: conversationId } = conversation;
  const groupId = getPushGroupId({ kind: 'call', workspaceId, conversationId, callId, callKind: kind });
  // A ringtone would take the audio session from a call in progress.
  useEffect(() => (isAudible && !isDeviceInCall() ? playCallTone('incoming') : undefined), [isAudible]);
  useEffect(() => () => void pushService.dismissGroups([groupId]).catch(noop), [groupId, pushService]);
}
