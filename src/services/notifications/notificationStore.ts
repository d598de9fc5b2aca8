// ─── notificationStore ───────────────────────────────────────────────────────
// Live data of the user's notifications, and the writes that mark them read.

import {
  documentId,
  endAt,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  updateDoc,
  where,
  type Query,
} from 'firebase/firestore';
import type { Stored } from '@domain/common/documents';
import { getNotificationsPath, type UserNotification } from '@domain/notifications/notification';
import type { NotificationFilter } from '@domain/notifications/notificationGroups';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getCollection, getDocumentReference, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { normalizeError } from '../common/normalizeError';
import { runRequest } from '../common/requests';

export const NOTIFICATION_PAGE_SIZE = 30;
const MAX_UNREAD_NOTIFICATION_COUNT = 200;

export type NotificationOwner = Pick<UserNotification, 'workspaceId' | 'userId'>;
export type PageCursor = Pick<UserNotification, 'id' | 'createdAt'>;

function createUnreadQuery(
  firebase: FirebaseClient,
  { workspaceId, userId }: NotificationOwner,
): Query<UserNotification, Stored<UserNotification>> {
  return query(
    getCollection(firebase, getNotificationsPath(workspaceId, userId)),
    where('read', '==', false),
    orderBy('createdAt', 'desc'),
    limit(MAX_UNREAD_NOTIFICATION_COUNT),
  );
}

export function createUnreadNotificationsSource(owner: NotificationOwner): LiveSource<UserNotification[]> {
  return {
    key: [owner.workspaceId, 'unreadNotifications'],
    isPersistent: true,
    subscribe: (firebase, observer) => subscribeToQuery(createUnreadQuery(firebase, owner), observer),
  };
}

/** Newest first, after `startCursor` and up to and including `endCursor`. Without `endCursor` it has one page's size. */
export function createNotificationPageSource(
  { workspaceId, userId }: NotificationOwner,
  filter: NotificationFilter,
  startCursor?: PageCursor,
  endCursor?: PageCursor,
): LiveSource<UserNotification[]> {
  return {
    key: [workspaceId, 'notifications', filter, startCursor?.id ?? '', endCursor?.id ?? ''],
    isPersistent: !startCursor && !endCursor,
    subscribe: (firebase, observer) =>
      subscribeToQuery(
        query(
          getCollection(firebase, getNotificationsPath(workspaceId, userId)),
          ...(filter === 'all' ? [] : [filter === 'unread' ? where('read', '==', false) : where('type', '==', filter)]),
          orderBy('createdAt', 'desc'),
          orderBy(documentId(), 'desc'),
          ...(startCursor ? [startAfter(new Date(startCursor.createdAt), startCursor.id)] : []),
          endCursor ? endAt(new Date(endCursor.createdAt), endCursor.id) : limit(NOTIFICATION_PAGE_SIZE),
        ),
        observer,
      ),
  };
}

/** Resolves to false if the server has deleted the notification meanwhile. Offline, the SDK queues the write. */
export async function markNotificationRead(
  firebase: FirebaseClient,
  { id, workspaceId, userId }: UserNotification,
  read: boolean = true,
): Promise<boolean> {
  try {
    await updateDoc(getDocumentReference(firebase, getNotificationsPath(workspaceId, userId), id), { read });
    return true;
  } catch (error) {
    if (['not-found', 'access-denied'].includes(normalizeError(error).code)) return false;
    throw error;
  }
}

/** Uses single writes, since one deleted notification would fail a whole batch. */
export async function markAllNotificationsRead(firebase: FirebaseClient, owner: NotificationOwner): Promise<void> {
  const results = await runRequest(async () => {
    const { docs } = await getDocsFromServer(createUnreadQuery(firebase, owner));
    return Promise.all(docs.map((document) => markNotificationRead(firebase, document.data())));
  });
  if (results.length === MAX_UNREAD_NOTIFICATION_COUNT && results.includes(true))
    await markAllNotificationsRead(firebase, owner);
}
