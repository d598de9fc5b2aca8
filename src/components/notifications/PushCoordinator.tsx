// ─── PushCoordinator ─────────────────────────────────────────────────────────
// Connects the push service to the app: registration, foreground toasts, taps and the badge. It renders nothing.

import { useEffect } from 'react';
import { showToast } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useJoinCall } from '@/hooks/calls/useJoinCall';
import { useIsAppActive } from '@/hooks/common/useLayout';
import { useDesktopActivityReport, useTimeZoneUpdate } from '@/hooks/notifications/useDeviceReports';
import { useNotificationPageRefresh } from '@/hooks/notifications/useNotificationFeed';
import { useOpenNotificationTarget } from '@/hooks/notifications/useOpenNotificationTarget';
import { usePushStatus } from '@/hooks/notifications/usePushStatus';
import { useUnreadPushes } from '@/hooks/notifications/useUnreadPushes';
import { isTargetVisible } from '@/services/notifications/visibleTimelines';
import { isolateText } from '@/utils/bidiText';

export function PushCoordinator(): null {
  const { t } = useTranslation();
  const { pushService, crashReporter } = useServices();
  const { status, refreshRegistration } = usePushStatus();
  const openTarget = useOpenNotificationTarget();
  const { currentMember } = useMemberDirectory();
  const isAppActive = useIsAppActive();
  const joinCall = useJoinCall();
  useUnreadPushes(status === 'granted');
  useTimeZoneUpdate();
  useNotificationPageRefresh();

  useEffect(() => pushService.onTokenChange?.(refreshRegistration), [pushService, refreshRegistration]);
  useEffect(
    () =>
      pushService.onOpen(({ target, isAnswer }) => {
        openTarget(target);
        if (!isAnswer || target.kind !== 'call') return;
        const { workspaceId, conversationId, callId, callKind } = target;
        joinCall({ workspaceId, conversationId, callId, kind: callKind });
      }),
    [joinCall, openTarget, pushService],
  );
  useDesktopActivityReport();
  useEffect(
    () =>
      pushService.onNotification(({ title, body, target, isAlwaysShown }) => {
        if (!isAlwaysShown && isTargetVisible(target)) return;
        // A call in the active workspace has its own dialog.
        if (target.kind === 'call' && target.workspaceId === currentMember.workspaceId) return;
        showToast({
          title: isolateText(title),
          text: isolateText(body),
          action: { label: t('notifications.open'), onPress: () => openTarget(target) },
        });
      }),
    [currentMember.workspaceId, openTarget, pushService, t],
  );
  useEffect(() => {
    if (isAppActive) pushService.dismissAll().catch(crashReporter.reportError);
  }, [crashReporter, isAppActive, pushService]);
  return null;
}
