// ─── recipients ──────────────────────────────────────────────────────────────
// Filters the recipients of notifications. Every notification and every push passes through `loadRecipients`.

import { canReadConversation } from '@domain/access/conversationAccess';
import { hasPermission } from '@domain/access/permissions';
import { listPersonIds } from '@domain/apps/appId';
import type { Conversation } from '@domain/conversations/conversation';
import {
  getNotificationPreferencesPath,
  resolvePreferences,
  type NotificationPreferences,
} from '@domain/notifications/preferences';
import { getMembersPath } from '@domain/workspaces/workspace';
import type { Dependencies } from '../common/dependencies';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { listBlockerIds } from '../access/blocks';

export interface NotificationOrigin {
  /** The person who caused the event, who is never notified of it. */
  actorId: string | null;
  /** If set, only its readers are notified, at their level for it. */
  conversation: Conversation | null;
}

export interface Recipient {
  userId: string;
  preferences: NotificationPreferences;
}

/** Returns the active members among `userIds` who may see an event of this origin and have not blocked its actor. */
export async function loadRecipients(
  { firestore }: Dependencies,
  workspaceId: string,
  { actorId, conversation }: NotificationOrigin,
  userIds: string[],
): Promise<Recipient[]> {
  const candidateIds = listPersonIds(userIds).filter((userId) => userId !== actorId);
  const [members, storedPreferences, blockerIds] = await Promise.all([
    loadDocumentsById(firestore, getMembersPath(workspaceId), candidateIds),
    loadDocumentsById(firestore, getNotificationPreferencesPath(workspaceId), candidateIds),
    listBlockerIds(firestore, workspaceId, actorId, candidateIds),
  ]);
  return [...members.values()]
    .filter((member) =>
      conversation ? canReadConversation(member, conversation) : hasPermission(member, 'openWorkspace'),
    )
    .filter(({ id }) => !blockerIds.includes(id))
    .map(({ id }) => ({ userId: id, preferences: resolvePreferences(storedPreferences.get(id)) }));
}
