// ─── exportSource ────────────────────────────────────────────────────────────
// A member's latest export of one scope.

import { getExportId, getExportsPath, type DataExport, type ExportScope } from '@domain/exports/dataExport';
import type { MemberKey } from '@domain/workspaces/workspace';
import { getDocumentReference, subscribeToDocument } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

export function createExportSource(
  { workspaceId, userId }: MemberKey,
  scope: ExportScope,
): LiveSource<DataExport | null> {
  return {
    key: [workspaceId, 'export', scope],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToDocument(
        getDocumentReference(firebase, getExportsPath(workspaceId), getExportId(scope, userId)),
        observer,
      ),
  };
}
