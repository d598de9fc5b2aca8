// ─── expireDeliveries ───────────────────────────────────────────────────────
// Sets an expiry on each delivery record that locates no entry of the Notifications tab.

import { chunk } from 'es-toolkit';
import { getNotificationsPath } from '@domain/notifications/notification';
import { PUSH_ONLY_RECORD_LIFETIME_MS } from '../notifications/notifyUsers';
import { migrateDocuments } from './migration';

const READ_BATCH_SIZE = 100;

export const expireDeliveries = migrateDocuments<{ notifiedUserIds: string[]; expiresAt?: unknown }>(
  'notificationDeliveries',
  async ({ notifiedUserIds, expiresAt }, { dependencies: { firestore, clock }, reference }) => {
    if (expiresAt !== undefined) return null;
    const workspaceId = reference.parent.parent?.id ?? '';
    for (const userIds of chunk(notifiedUserIds, READ_BATCH_SIZE)) {
      const entries = await firestore.getAll(
        ...userIds.map((userId) => firestore.collection(getNotificationsPath(workspaceId, userId)).doc(reference.id)),
      );
      if (entries.some(({ exists }) => exists)) return null;
    }
    return { expiresAt: new Date(clock.getTime() + PUSH_ONLY_RECORD_LIFETIME_MS) };
  },
);
