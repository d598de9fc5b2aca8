// ─── slackImport ─────────────────────────────────────────────────────────────
// The import of a Slack export: its state, its report and its limits.

import type { CollectionPath } from '../common/documents';
import { DAY_MS } from '../common/durations';
import type { ErrorCode, ErrorValues } from '../common/errors';
import { WORKSPACES_PATH } from '../workspaces/workspace';

/** An upload has at most 1,000 parts. */
export const MAX_ARCHIVE_SIZE_GB = 8;
export const MAX_ARCHIVE_ENTRY_COUNT = 500_000;
export const MAX_ARCHIVE_EXPANSION = 200;
export const MAX_DAY_FILE_SIZE_MB = 32;
export const MAX_LIST_FILE_SIZE_MB = 100;
/** After its latest run, an import is deleted with its archive and report. */
export const IMPORT_LIFETIME_MS = 14 * DAY_MS;

/** A retry can import these files. */
export const RETRYABLE_SKIP_REASONS = ['fileDownloadFailed', 'fileQuotaExceeded'] as const;
export const SKIP_REASONS = [
  ...RETRYABLE_SKIP_REASONS,
  'fileNotExported',
  'fileTooLarge',
  'dayUnreadable',
  'dayTooLarge',
  'directoryUnlisted',
  'messageInvalid',
  'messageExpired',
  'parentMissing',
  'channelExcluded',
  'channelLimit',
  'channelRenamed',
  'membersDiffer',
  'membersWithheld',
  'directMembersInvalid',
  'notice',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];
export type SkipCounts = Partial<Record<SkipReason, number>>;

export type ImportStatus = 'uploading' | 'reading' | 'ready' | 'running' | 'completed' | 'cancelled' | 'failed';

export interface ImportKey {
  workspaceId: string;
  importId: string;
}

/** Only its creator reads it, since its report names private channels. */
export interface SlackImport {
  id: string;
  workspaceId: string;
  /** Null for the operator's command. */
  creatorId: string | null;
  fileName: string;
  sizeBytes: number;
  uploadId: string | null;
  status: ImportStatus;
  errorCode: ErrorCode | null;
  errorValues: ErrorValues;
  /** The progress of the current status: day files while `reading`, and messages and files while `running`. */
  processedCount: number;
  totalCount: number;
  addedMessageCount: number;
  addedFileCount: number;
  /** Messages of an earlier import that got an edit, a reaction or a pin from this one. */
  updatedMessageCount: number;
  /** Set when the import ends. */
  skipCounts: SkipCounts;
  createdAt: number;
  expiresAt: number;
}

/** A line of the report. Notices are only counted. */
export interface SkippedItem {
  id: string;
  reason: SkipReason;
  /** The channel's name or the entry's path, and the skipped item. */
  description: string;
}

export function getImportsPath(workspaceId: string): CollectionPath<SlackImport> {
  return `${WORKSPACES_PATH}/${workspaceId}/imports`;
}

export function getSkippedItemsPath({ workspaceId, importId }: ImportKey): CollectionPath<SkippedItem> {
  return `${getImportsPath(workspaceId)}/${importId}/skippedItems`;
}

export function getImportKey({ workspaceId, id }: SlackImport): ImportKey {
  return { workspaceId, importId: id };
}

export function hasRetryableFiles({ status, skipCounts }: SlackImport): boolean {
  return status === 'completed' && RETRYABLE_SKIP_REASONS.some((reason) => skipCounts[reason]);
}
