// ─── useTimeZoneUpdate ───────────────────────────────────────────────────────
// Keeps the quiet hours in the time zone of the device that the user opened last.

import { useEffect, useEffectEvent } from 'react';
import { getDeviceTimeZone } from '@domain/common/calendarDates';
import { useIsOnline } from '../common/useIsOnline';
import { useIsAppActive } from '../common/useLayout';
import { useNotificationPreferences, useSavePreferences } from './useNotificationPreferences';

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
