// ─── notificationStore ───────────────────────────────────────────────────────
// Live data of the user's notifications, and the writes that mark them read.

import { chunk } from 'es-toolkit';
import type { Query } from 'firebase/firestore';
import type { Stored } from '@domain/common/documents';
import { getNotificationsPath, type UserNotification } from '@domain/notifications/notification';
import type { NotificationFilter } from '@domain/notifications/notificationGroups';
import type { FirebaseClient } from '@/config/firebaseClient';
import { documentId, endAt, getDocsFromServer, limit, orderBy, query, startAfter, where } from '@/config/firebaseSdk';
import { getCollection, subscribeToQuery } from '../common/collections';
import { createQueryOverlay, type DocumentWrite } from '../common/documentWrites';
import type { LiveSource } from '../common/liveQueries';
import { runRequest } from '../common/requests';
import { buildWriteOperation, type WriteOperation } from '../outbox/outboxEntry';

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
  );
}

export function createUnreadNotificationsSource(owner: NotificationOwner): LiveSource<UserNotification[]> {
  return {
    key: [owner.workspaceId, 'unreadNotifications'],
    isPersistent: true,
    overlay: createQueryOverlay(getNotificationsPath(owner.workspaceId, owner.userId), ({ read }) => !read),
    subscribe: (firebase, observer) =>
      subscribeToQuery(query(createUnreadQuery(firebase, owner), limit(MAX_UNREAD_NOTIFICATION_COUNT)), observer),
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
    overlay: createQueryOverlay(getNotificationsPath(workspaceId, userId), ({ read }) => filter !== 'unread' || !read),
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

export function buildNotificationWrite({ id, workspaceId, userId }: UserNotification, read: boolean): DocumentWrite {
  return { type: 'update', path: getNotificationsPath(workspaceId, userId), id, fields: { read }, onMissing: 'ignore' };
}

/** For notifications that the user has seen or tapped. */
export function buildNotificationReadOperation(workspaceId: string, notifications: UserNotification[]): WriteOperation {
  const writes = notifications.map((notification) => buildNotificationWrite(notification, true));
  return buildWriteOperation({ workspaceId, subject: null, writes });
}

/** Queries the server, since the live list is limited. Several operations keep each stored entry small. */
export async function fetchMarkAllReadOperations(
  firebase: FirebaseClient,
  owner: NotificationOwner,
): Promise<WriteOperation[]> {
  const { docs } = await runRequest(() => getDocsFromServer(createUnreadQuery(firebase, owner)));
  return chunk(
    docs.map((document) => buildNotificationWrite(document.data(), true)),
    MAX_UNREAD_NOTIFICATION_COUNT,
  ).map((writes) => buildWriteOperation({ workspaceId: owner.workspaceId, subject: 'markRead', writes }));
}
