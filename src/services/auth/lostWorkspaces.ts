// ─── lostWorkspaces ──────────────────────────────────────────────────────────
// Removes the local data of the workspaces that a session no longer opens.

import { ACCOUNT_SCOPE } from '../common/liveQueries';
import { QUEUE_KEY_PREFIX } from '../messages/sendQueue';
import { fetchUser } from './account';
import type { UserSession } from './userSession';

interface UnsentItem {
  workspaceId: string;
  discardItem: () => Promise<void>;
}

function listUnsentItems({ drafts, noteDrafts, sendQueue, storage, uploadQueue }: UserSession): UnsentItem[] {
  return [
    ...drafts
      .listKeys()
      .map((key) => ({ workspaceId: key.workspaceId, discardItem: () => drafts.saveDraft(key, null) })),
    ...Object.values(noteDrafts.store.getState()).map((draft) => ({
      workspaceId: draft.key.workspaceId,
      discardItem: () => noteDrafts.editDraft({ ...draft, body: draft.base.body }),
    })),
    ...sendQueue.store.getState().entries.map(({ id, workspaceId }) => ({
      workspaceId,
      discardItem: () => storage.removeDurable(QUEUE_KEY_PREFIX + id).then(() => sendQueue.reloadEntries()),
    })),
    ...uploadQueue.store.getState().entries.map(({ id, workspaceId }) => ({
      workspaceId,
      discardItem: () => uploadQueue.discardUpload(id),
    })),
    ...uploadQueue.drafts.store.getState().drafts.map(({ message }) => ({
      workspaceId: message.workspaceId,
      discardItem: () => uploadQueue.drafts.discardDraft(message.id),
    })),
  ];
}

/** A member whose workspace has switched to SSO loses the grant but not the membership, and keeps these items. */
async function discardUnsentItems(session: UserSession, grantedIds: string[]): Promise<void> {
  const items = listUnsentItems(session).filter(({ workspaceId }) => !grantedIds.includes(workspaceId));
  if (items.length === 0) return;
  const user = await fetchUser(session.firebase, session.userId);
  await Promise.all(
    items
      .filter(({ workspaceId }) => !user?.workspaceIds.includes(workspaceId))
      .map(({ discardItem }) => discardItem()),
  );
}

export async function clearLostWorkspaces(session: UserSession, grantedIds: string[]): Promise<void> {
  const { histories, queryClient, storage } = session;
  const grantedScopes = new Set<unknown>([ACCOUNT_SCOPE, ...grantedIds]);
  const isRevoked = (cacheKey: string): boolean => !grantedScopes.has(cacheKey.split(':')[0]);
  histories.disposeHistories(isRevoked);
  queryClient.removeQueries({ predicate: ({ queryKey }) => !grantedScopes.has(queryKey[0]) });
  await storage.clearCache(isRevoked);
  await discardUnsentItems(session, grantedIds);
}
