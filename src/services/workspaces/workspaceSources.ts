// ─── workspaceSources ────────────────────────────────────────────────────────
// Live data of a workspace and its members.

import { uniqBy } from 'es-toolkit';
import { query, where } from 'firebase/firestore';
import { getMembersPath, WORKSPACES_PATH, type Member, type Workspace } from '@domain/workspaces/workspace';
import {
  CURSOR_OVERLAP_MS,
  getCollection,
  getDocumentReference,
  subscribeToDocument,
  subscribeToQuery,
} from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

export function createWorkspaceSource(workspaceId: string): LiveSource<Workspace | null> {
  return {
    key: [workspaceId, 'workspace'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, WORKSPACES_PATH, workspaceId), observer),
  };
}

/** Reads only the members that changed since the cached copy, so a start costs the same in a large workspace. */
export function createMembersSource(workspaceId: string): LiveSource<Member[]> {
  return {
    key: [workspaceId, 'members'],
    isPersistent: true,
    subscribe: (firebase, { onData, onError }, cachedMembers = []) => {
      const since = Math.max(0, ...cachedMembers.map(({ updatedAt }) => updatedAt - CURSOR_OVERLAP_MS));
      return subscribeToQuery(
        query(getCollection(firebase, getMembersPath(workspaceId)), where('updatedAt', '>', new Date(since))),
        {
          onData: (changedMembers) =>
            onData(
              uniqBy([...changedMembers, ...cachedMembers], ({ id }) => id).sort((left, right) =>
                left.id < right.id ? -1 : 1,
              ),
            ),
          onError,
        },
      );
    },
  };
}
