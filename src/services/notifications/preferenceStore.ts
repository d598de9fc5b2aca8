// ─── preferenceStore ─────────────────────────────────────────────────────────
// Reads and writes the user's notification preferences in a workspace.

import {
  getNotificationPreferencesPath,
  type PreferenceChanges,
  type StoredPreferences,
} from '@domain/notifications/preferences';
import { getDocumentReference, subscribeToDocument } from '../common/collections';
import { buildServerTimeTransform, createDocumentOverlay } from '../common/documentWrites';
import type { LiveSource } from '../common/liveQueries';
import { buildWriteOperation, type WriteOperation } from '../outbox/outboxEntry';
import type { NotificationOwner } from './notificationStore';

export function createPreferencesSource({
  workspaceId,
  userId,
}: NotificationOwner): LiveSource<StoredPreferences | null> {
  return {
    key: [workspaceId, 'notificationPreferences'],
    isPersistent: true,
    overlay: createDocumentOverlay(getNotificationPreferencesPath(workspaceId), userId),
    subscribe: (firebase, observer) =>
      subscribeToDocument(
        getDocumentReference(firebase, getNotificationPreferencesPath(workspaceId), userId),
        observer,
      ),
  };
}

export function buildPreferencesOperation(
  { workspaceId, userId }: NotificationOwner,
  changes: PreferenceChanges,
): WriteOperation {
  const path = getNotificationPreferencesPath(workspaceId);
  const fields = {
    ...changes,
    ...(changes.keywords !== undefined && { keywordsUpdatedAt: buildServerTimeTransform() }),
  };
  return buildWriteOperation({
    workspaceId,
    subject: 'preferences',
    writes: [{ type: 'merge', path, id: userId, fields }],
  });
}
