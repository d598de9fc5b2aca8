// ─── useDeviceReports ────────────────────────────────────────────────────────
// Reports this device's activity and time zone, from which the server decides when to notify.

import { useEffect, useEffectEvent } from 'react';
import { getDeviceTimeZone } from '@domain/common/calendarDates';
import { DESKTOP_REPORT_INTERVAL_MS } from '@domain/notifications/pushState';
import { useServices } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { reportDesktopActivity } from '@/services/notifications/pushStateStore';
import { useIsOnline } from '../common/useIsOnline';
import { useIsAppActive } from '../common/useLayout';
import { useNotificationPreferences, useSavePreferences } from './useNotificationPreferences';

/** Reports desktop activity to the server, at most once per DESKTOP_REPORT_INTERVAL_MS. */
export function useDesktopActivityReport(): void {
  const { firebase, pushService } = useServices();
  const { currentMember } = useMemberDirectory();
  useEffect(() => {
    let reportTime = 0;
    return pushService.onDesktopActivity?.(() => {
      if (Date.now() - reportTime < DESKTOP_REPORT_INTERVAL_MS) return;
      reportTime = Date.now();
      reportDesktopActivity(firebase, currentMember);
    });
  }, [currentMember, firebase, pushService]);
}

/** Keeps the quiet hours in the time zone of the device that the user opened last. */
export function useTimeZoneUpdate(): void {
  const { data: preferences, isSynchronized } = useNotificationPreferences();
  const savePreferences = useSavePreferences();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  // The stored zone is no dependency, or two open devices in different zones would overwrite it in a loop.
  const updateTimeZone = useEffectEvent(() => {
    if (!preferences?.quietHours.isEnabled) return;
    const timeZone = getDeviceTimeZone();
    if (timeZone !== preferences.quietHours.timeZone)
      savePreferences({ quietHours: { ...preferences.quietHours, timeZone } });
  });
  useEffect(() => {
    if (isSynchronized && isAppActive && isOnline) updateTimeZone();
  }, [isAppActive, isOnline, isSynchronized]);
}
