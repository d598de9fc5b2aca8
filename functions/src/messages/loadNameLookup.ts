// ─── loadNameLookup ──────────────────────────────────────────────────────────
// The current names of the people whom stored texts mention, for the texts that the server formats: pushes and search.

import { uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { listTokenUserIds, type NameLookup } from '@domain/messages/mentions';
import { getMembersPath } from '@domain/workspaces/workspace';
import { loadDocumentsById } from '../common/loadDocumentsById';

const DELETED_USER_NAME = 'Deleted user';

/** Reads nothing for texts without a mention. */
export async function loadNameLookup(firestore: Firestore, workspaceId: string, texts: string[]): Promise<NameLookup> {
  const members = await loadDocumentsById(
    firestore,
    getMembersPath(workspaceId),
    uniq(texts.flatMap(listTokenUserIds)),
  );
  return (userId) => {
    const member = members.get(userId);
    return member?.status === 'deleted' ? DELETED_USER_NAME : member?.displayName;
  };
}
