// ─── useReports ──────────────────────────────────────────────────────────────
// The workspace's reports, and the requests that create and close one.

import type { Report } from '@domain/moderation/report';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { createReportsSource, INITIAL_REPORT_LIMIT, type ReportStatus } from '@/services/moderation/reportsSource';
import { useCallable, useRequest, type CallableMutation, type RequestFunction } from '../common/useAction';
import { usePagedLiveQuery, type PagedLiveResult } from '../common/useLiveQuery';

export function useReports(status: ReportStatus): PagedLiveResult<Report> {
  const { currentMember } = useMemberDirectory();
  return usePagedLiveQuery(
    (reportLimit) => createReportsSource(currentMember, status, reportLimit),
    INITIAL_REPORT_LIMIT,
  );
}

export function useCreateReport(): RequestFunction<'createReport'> {
  return useRequest('createReport');
}

export function useCloseReportMutation(onSuccess?: () => unknown): CallableMutation<'closeReport'> {
  return useCallable('closeReport', onSuccess);
}
