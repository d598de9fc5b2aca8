// ─── workspaceSources ────────────────────────────────────────────────────────
// Live data of a workspace, its usage and the user's own member document.

import { getUsagePath, USAGE_ID, type WorkspaceUsage } from '@domain/billing/usage';
import { getMembersPath, WORKSPACES_PATH, type Member, type Workspace } from '@domain/workspaces/workspace';
import { getDocumentReference, subscribeToDocument } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

export function createWorkspaceSource(workspaceId: string): LiveSource<Workspace | null> {
  return {
    key: [workspaceId, 'workspace'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, WORKSPACES_PATH, workspaceId), observer),
  };
}

export function createUsageSource(workspaceId: string): LiveSource<WorkspaceUsage | null> {
  return {
    key: [workspaceId, 'usage'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getUsagePath(workspaceId), USAGE_ID), observer),
  };
}

export function createOwnMemberSource(workspaceId: string, userId: string): LiveSource<Member | null> {
  return {
    key: [workspaceId, 'ownMember'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getMembersPath(workspaceId), userId), observer),
  };
}
