// ─── useDeskActivityReport ───────────────────────────────────────────────────
// Reports desktop activity to the server, at most once per DESK_REPORT_INTERVAL_MS.

import { useEffect } from 'react';
import { DESK_REPORT_INTERVAL_MS } from '@domain/notifications/pushState';
import { useServices } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { reportDeskActivity } from '@/services/notifications/pushStateStore';

export function useDeskActivityReport(): void {
  const { firebase, pushService } = useServices();
  const { currentMember } = useMemberDirectory();
  useEffect(() => {
    let reportTime = 0;
    return pushService.onDeskActivity?.(() => {
      if (Date.now() - reportTime < DESK_REPORT_INTERVAL_MS) return;
      reportTime = Date.now();
      reportDeskActivity(firebase, currentMember);
    });
  }, [currentMember, firebase, pushService]);
}
