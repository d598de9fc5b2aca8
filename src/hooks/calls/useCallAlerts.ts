// ─── useCallAlerts ───────────────────────────────────────────────────────────
// The toasts and the ringtone that announce call events which are not visible on the current screen.

import { difference, noop } from 'es-toolkit';
import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { isUserInCall } from '@domain/calls/call';
import type { OngoingCall } from '@domain/calls/callSummaries';
import type { Conversation } from '@domain/conversations/conversation';
import { isNotificationEnabled, isPushSuspended } from '@domain/notifications/preferences';
import { getPushGroupId } from '@domain/notifications/pushGroups';
import { showToast, type ToastOptions } from '@/context/overlayStore';
import { useServices, useSession } from '@/context/ServicesContext';
import { useMemberStore } from '@/context/WorkspaceContext';
import { listRaisedHandUserIds, type CurrentCallState } from '@/services/calls/callState';
import { playCallTone } from '@/services/calls/ringtone';
import { isDeviceInCall } from '@/services/media/audioSession';
import { formatLimitWarning } from '@/utils/formatCall';
import { formatFirstName } from '@/utils/formatNames';
import { useCurrentMinute } from '../common/useCurrentMinute';
import { useNotificationPreferences } from '../notifications/useNotificationPreferences';
import { useAloneRemainingMinutes, useLimitWarningMinutes } from './useCallClock';

export function useCallAnnouncements(isMinimized: boolean): void {
  const { calls, userId: localUserId } = useSession();
  const memberStore = useMemberStore();
  const warningMinutes = useLimitWarningMinutes();
  const aloneMinutes = useAloneRemainingMinutes();

  // The Call screen has banners instead.
  const showWarning = useEffectEvent((options: ToastOptions) => isMinimized && showToast(options));
  useEffect(() => {
    if (warningMinutes !== null) showWarning({ text: formatLimitWarning(warningMinutes) });
  }, [warningMinutes]);
  useEffect(() => {
    if (aloneMinutes === null) return;
    const action = { label: t('calls.stay'), onPress: () => calls.store.getState().controls?.stayInCall() };
    showWarning({ text: t('calls.aloneWarning', { count: aloneMinutes }), action });
  }, [aloneMinutes, calls]);

  const announceChanges = useEffectEvent((state: CurrentCallState, previous: CurrentCallState) => {
    const { call } = state;
    if (!call) return;
    const announceFirst = (textKey: 'calls.raisedHand' | 'calls.didNotJoin', [userId]: string[]): void => {
      if (userId === undefined) return;
      // The directory is the active workspace's, which need not be the call's.
      void memberStore
        .formatWithMembers((membersById) => formatFirstName(membersById.get(userId)))
        .then((name) => {
          if (name !== '') showToast({ text: t(textKey, { name }) });
        });
    };
    const knownUserIds = [...listRaisedHandUserIds(previous), localUserId];
    announceFirst('calls.raisedHand', difference(listRaisedHandUserIds(state), knownUserIds));
    const rungUserIds = difference(previous.call?.ringingUserIds ?? [], call.ringingUserIds);
    announceFirst(
      'calls.didNotJoin',
      rungUserIds.filter((userId) => !isUserInCall(call, userId)),
    );
  });
  useEffect(() => calls.store.subscribe((state, previous) => announceChanges(state, previous)), [calls]);
}

/**
 * Plays the ringtone unless the user's preferences silence the call, and removes the call's notification at the end.
 */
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
