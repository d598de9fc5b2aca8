// ─── useDesktopActivityReport ────────────────────────────────────────────────
// Reports desktop activity to the server, at most once per DESKTOP_REPORT_INTERVAL_MS.

import { useEffect } from 'react';
import { DESKTOP_REPORT_INTERVAL_MS } from '@domain/notifications/pushState';
import { useServices } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { reportDesktopActivity } from '@/services/notifications/pushStateStore';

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
