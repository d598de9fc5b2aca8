// ─── dataExport ──────────────────────────────────────────────────────────────
// An export of a workspace or of one member's own data, and the contracts for requesting and downloading it.

import * as z from '../common/zod';
import type { Permission } from '../access/permissions';
import { reauthenticationSchema } from '../auth/reauthentication';
import type { CallableContracts } from '../common/contract';
import type { CollectionPath } from '../common/documents';
import { WORKSPACES_PATH } from '../workspaces/workspace';
import { workspaceKeySchema } from '../workspaces/workspaceCallables';

export const EXPORT_LIFETIME_DAYS = 7;

const exportScopeSchema = z.enum(['workspace', 'personal']);

export type ExportScope = z.output<typeof exportScopeSchema>;

/** The requester needs it to start an export, while it is written, and to download it. */
export const EXPORT_PERMISSIONS = {
  workspace: 'exportWorkspace',
  personal: 'openWorkspace',
} as const satisfies Record<ExportScope, Permission>;

/** Only its requester reads it. A new export replaces their previous one of that scope. */
export interface DataExport {
  id: string;
  workspaceId: string;
  requesterId: string;
  scope: ExportScope;
  status: 'running' | 'ready' | 'failed';
  /** In conversations. */
  processedCount: number;
  totalCount: number;
  sizeBytes: number;
  objectKey: string;
  uploadId: string;
  /** The number of committed steps, each of which has stored intermediate objects. */
  stepCount: number;
  createdAt: number;
  expiresAt: number;
}

export function getExportsPath(workspaceId: string): CollectionPath<DataExport> {
  return `${WORKSPACES_PATH}/${workspaceId}/exports`;
}

export function getExportId(scope: ExportScope, requesterId: string): string {
  return `${scope}:${requesterId}`;
}

const startContract = {
  isDeduplicated: true,
  request: workspaceKeySchema.extend({ reauthentication: reauthenticationSchema }),
  response: z.void(),
} as const;

export const exportCallables = {
  startWorkspaceExport: { ...startContract, access: EXPORT_PERMISSIONS.workspace },
  startPersonalExport: { ...startContract, access: EXPORT_PERMISSIONS.personal },
  signExportUrl: {
    access: 'openWorkspace',
    request: workspaceKeySchema.extend({ scope: exportScopeSchema }),
    response: z.object({ url: z.string(), fileName: z.string() }),
  },
  /** Also stops one that is running. */
  deleteExport: {
    access: 'openWorkspace',
    request: workspaceKeySchema.extend({ scope: exportScopeSchema }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
