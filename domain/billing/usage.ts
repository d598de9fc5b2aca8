// ─── usage ───────────────────────────────────────────────────────────────────
// The counters that uploads and charges change. They have their own document, since every member listens to the workspace's.

import type { CollectionPath } from '../common/documents';
import { WORKSPACES_PATH } from '../workspaces/workspace';

export const USAGE_ID = 'current';

export interface WorkspaceUsage {
  /** Equal to USAGE_ID. */
  id: string;
  storageUsedBytes: number;
  aiCredits: number;
  transcriptionSeconds: number;
}

export function getUsagePath(workspaceId: string): CollectionPath<WorkspaceUsage> {
  return `${WORKSPACES_PATH}/${workspaceId}/usage`;
}
