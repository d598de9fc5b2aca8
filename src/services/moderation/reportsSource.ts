// ─── reportsSource ───────────────────────────────────────────────────────────
// A workspace's newest open or closed reports, which only its admins can read.

import { limit, orderBy, query, where } from 'firebase/firestore';
import { getReportsPath, type Report } from '@domain/moderation/report';
import { getCollection, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

export const REPORT_STATUSES = ['open', 'closed'] as const;

const MAX_LISTED_REPORT_COUNT = 200;

export type ReportStatus = (typeof REPORT_STATUSES)[number];

export function createReportsSource(workspaceId: string, status: ReportStatus): LiveSource<Report[]> {
  return {
    key: [workspaceId, 'reports', status],
    isPersistent: false,
    subscribe: (firebase, observer) => {
      const constraints =
        status === 'open'
          ? [where('outcome', '==', null), orderBy('createdAt', 'desc')]
          : [where('closedAt', '!=', null), orderBy('closedAt', 'desc')];
      const reports = getCollection(firebase, getReportsPath(workspaceId));
      return subscribeToQuery(query(reports, ...constraints, limit(MAX_LISTED_REPORT_COUNT)), observer);
    },
  };
}
