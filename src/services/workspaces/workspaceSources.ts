// ─── workspaceSources ────────────────────────────────────────────────────────
// Live data of a workspace and the user's own member document.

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

export function createOwnMemberSource(workspaceId: string, userId: string): LiveSource<Member | null> {
  return {
    key: [workspaceId, 'ownMember'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getMembersPath(workspaceId), userId), observer),
  };
}
