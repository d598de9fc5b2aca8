// ─── notifications ───────────────────────────────────────────────────────────
// Runs the message trigger and reads its notifications, for the functions tests.

import { getReadStatesPath } from '@domain/conversations/conversation';
import { getNotificationsPath } from '@domain/notifications/notification';
import { getNotificationPreferencesPath } from '@domain/notifications/preferences';
import { createTeam } from '@dev/seed/team';
import { updateMessageNotifications } from '@functions/notifications/messageNotifications';
import { backend, listDocuments } from './functions';
import { writeCreation } from './messageChanges';

export async function processChange(pendingChange) {
  const change = await pendingChange;
  await updateMessageNotifications(backend.dependencies, change);
  return change;
}

export function postMessage(key, author, text, fields = {}) {
  return processChange(writeCreation(backend, key, { authorId: author.userId, text, ...fields }));
}

/** Each notification as "type: text", sorted. */
export async function listNotifications({ workspaceId }, { userId }) {
  const notifications = await listDocuments(getNotificationsPath(workspaceId, userId));
  return notifications.map(({ type, preview }) => `${type}: ${preview.text}`).sort();
}

export function setPreferences({ workspaceId }, { userId }, preferences) {
  return backend.dependencies.firestore
    .doc(`${getNotificationPreferencesPath(workspaceId)}/${userId}`)
    .set(preferences);
}

/** A team with a DM between Ana and Bo. */
export async function createDirectTeam() {
  const team = await createTeam(backend);
  const { ana, bo, workspaceId } = team;
  return {
    ...team,
    direct: await backend.callFunction(ana, 'openDirectConversation', { workspaceId, userIds: [bo.userId] }),
  };
}

export function markRead({ workspaceId, conversationId }, { userId }, { createdAt }) {
  return backend.dependencies.firestore
    .doc(`${getReadStatesPath(workspaceId, userId)}/${conversationId}`)
    .set({ readPosition: createdAt });
}
