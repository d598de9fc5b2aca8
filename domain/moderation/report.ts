// ─── report ──────────────────────────────────────────────────────────────────
// A member's report of a message or a person to the workspace's admins.

import * as z from '../common/zod';
import type { CollectionPath } from '../common/documents';
import type { MessageLocation } from '../messages/message';
import { WORKSPACES_PATH } from '../workspaces/workspace';

export const MAX_REPORT_DETAILS_LENGTH = 1000;
export const REPORT_REASONS = ['harassment', 'inappropriate', 'spam', 'other'] as const;
export const REPORT_OUTCOMES = ['resolved', 'dismissed', 'messageDeleted'] as const;

/** A push or an email names neither the people nor the content. */
export const REPORT_ALERT_TEXT = '🚩 A new report needs review';

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'report-reason-required'),
  details: z.string().trim().max(MAX_REPORT_DETAILS_LENGTH, 'report-details-length'),
});

export type ReportOutcome = (typeof REPORT_OUTCOMES)[number];

export interface Report extends z.output<typeof reportFormSchema> {
  id: string;
  reporterId: string;
  reportedUserId: string;
  /** Null in a report of a person. */
  messageLocation: MessageLocation | null;
  /** The message as it was reported, so that its author cannot edit or delete the evidence. Closing or retention erases it. */
  messageCopy: { text: string; fileNames: string[] } | null;
  createdAt: number;
  /** `outcome`, `closedById` and `closedAt` are null while the report is open. */
  outcome: ReportOutcome | null;
  closedById: string | null;
  closedAt: number | null;
}

export function getReportsPath(workspaceId: string): CollectionPath<Report> {
  return `${WORKSPACES_PATH}/${workspaceId}/reports`;
}
