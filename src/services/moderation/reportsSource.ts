// ─── reportsSource ───────────────────────────────────────────────────────────
// A workspace's newest open or closed reports, for an admin, who cannot read those about themselves.

import { getReportsPath, type Report } from '@domain/moderation/report';
import type { MemberKey } from '@domain/workspaces/workspace';
import { limit, orderBy, query, where } from '@/config/firebaseSdk';
import { getCollection, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

export const REPORT_STATUSES = ['open', 'closed'] as const;
export const INITIAL_REPORT_LIMIT = 50;

export type ReportStatus = (typeof REPORT_STATUSES)[number];

export function createReportsSource(
  { workspaceId, userId }: MemberKey,
  status: ReportStatus,
  reportLimit: number,
): LiveSource<Report[]> {
  return {
    key: [workspaceId, 'reports', status, String(reportLimit)],
    isPersistent: false,
    subscribe: (firebase, observer) => {
      const constraints =
        status === 'open'
          ? [where('outcome', '==', null), orderBy('createdAt', 'desc')]
          : [where('closedAt', '>', new Date(0)), orderBy('closedAt', 'desc')];
      const reports = getCollection(firebase, getReportsPath(workspaceId));
      return subscribeToQuery(
        query(
          reports,
          ...constraints,
          where('reportedUserId', '!=', userId),
          orderBy('reportedUserId', 'desc'),
          limit(reportLimit),
        ),
        observer,
      );
    },
  };
}
