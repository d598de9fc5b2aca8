// ─── reportsSource ───────────────────────────────────────────────────────────
// A workspace's newest open or closed reports, which only its admins can read.

import { limit, orderBy, query, where } from 'firebase/firestore';
import { getReportsPath, type Report } from '@domain/moderation/report';
import { getCollection, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

export const REPORT_STATUSES = ['open', 'closed'] as const;
export const INITIAL_REPORT_LIMIT = 50;

export type ReportStatus = (typeof REPORT_STATUSES)[number];

export function createReportsSource(
  workspaceId: string,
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
          : [where('closedAt', '!=', null), orderBy('closedAt', 'desc')];
      const reports = getCollection(firebase, getReportsPath(workspaceId));
      return subscribeToQuery(query(reports, ...constraints, limit(reportLimit)), observer);
    },
  };
}
