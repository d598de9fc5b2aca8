// ─── notifyUsers ─────────────────────────────────────────────────────────────
// Makes the notifications of one source, such as a message, equal to its current state.
// A delivery record per source lists who was notified, so a repeated or late call pushes to nobody twice.

import { difference, isEqual, union } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { CollectionPath } from '@domain/common/documents';
import {
  getNotificationsPath,
  type NotificationContent,
  type UserNotification,
} from '@domain/notifications/notification';
import { isNotificationEnabled } from '@domain/notifications/preferences';
import type { PushMessage } from '@domain/notifications/push';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { pushToRecipients } from './pushToUsers';
import { loadRecipients, type NotificationOrigin, type Recipient } from './recipients';

const MAX_USERS_PER_TRANSACTION = 400;

export interface NotificationAudience {
  userIds: string[];
  /** Null is an ordinary message: a push without an entry in the Notifications tab. */
  content: NotificationContent | null;
  /** Updates existing notifications, and notifies nobody new. */
  isUpdateOnly?: boolean;
}

export interface NotificationEvent extends NotificationOrigin {
  /** A user in several audiences belongs to the first. */
  audiences: NotificationAudience[];
  push: Omit<PushMessage, 'id'>;
  createdAt: number;
}

interface NotificationSource {
  workspaceId: string;
  /** Unique per source, such as its document path. */
  sourceKey: string;
  /** Reads the source's current state through `transaction`. Null removes all its notifications. */
  loadEvent: (transaction: Transaction) => Promise<NotificationEvent | null>;
}

interface BatchResult {
  event: NotificationEvent | null;
  userIds: string[];
  newRecipients: Recipient[];
}

type NotificationKey = Pick<UserNotification, 'id' | 'workspaceId' | 'userId'>;

export function getDeliveriesPath(workspaceId: string): CollectionPath<{ id: string; notifiedUserIds: string[] }> {
  return `${WORKSPACES_PATH}/${workspaceId}/notificationDeliveries`;
}

/** Preferences decide on new notifications only: an existing one must follow its source's text regardless. */
function selectAudience(
  { audiences, conversation }: NotificationEvent,
  { userId, preferences }: Recipient,
  hasNotification: boolean,
): NotificationAudience | undefined {
  return audiences.find(
    ({ userIds, content, isUpdateOnly }) =>
      userIds.includes(userId) &&
      (hasNotification ||
        (!isUpdateOnly && isNotificationEnabled(preferences, content?.type ?? 'message', conversation))),
  );
}

async function loadNotifications(
  firestore: Firestore,
  transaction: Transaction,
  keys: NotificationKey[],
): Promise<UserNotification[]> {
  if (keys.length === 0) return [];
  const snapshots = await transaction.getAll(
    ...keys.map(({ id, workspaceId, userId }) =>
      getCollection(firestore, getNotificationsPath(workspaceId, userId)).doc(id),
    ),
  );
  return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
}

function buildNotification(
  key: NotificationKey,
  { actorId, createdAt }: NotificationEvent,
  content: NotificationContent,
  previous: UserNotification | undefined,
): UserNotification {
  return { ...content, ...key, actorId, read: previous?.read ?? false, createdAt: previous?.createdAt ?? createdAt };
}

async function writeNextBatch(
  dependencies: Dependencies,
  transaction: Transaction,
  { id, workspaceId, loadEvent }: NotificationSource & { id: string },
  processedUserIds: string[],
): Promise<BatchResult> {
  const { firestore } = dependencies;
  const deliveryReference = getCollection(firestore, getDeliveriesPath(workspaceId)).doc(id);
  const [delivery, event] = await Promise.all([transaction.get(deliveryReference), loadEvent(transaction)]);
  const notifiedUserIds = delivery.data()?.notifiedUserIds ?? [];
  const allUserIds = union(notifiedUserIds, event?.audiences.flatMap((audience) => audience.userIds) ?? []);
  const userIds = difference(allUserIds, processedUserIds).slice(0, MAX_USERS_PER_TRANSACTION);
  const keys = userIds.map((userId) => ({ id, workspaceId, userId }));
  const [recipients, notifications] = await Promise.all([
    event ? loadRecipients(dependencies, workspaceId, event, userIds) : [],
    loadNotifications(
      firestore,
      transaction,
      keys.filter(({ userId }) => notifiedUserIds.includes(userId)),
    ),
  ]);

  const newRecipients: Recipient[] = [];
  for (const key of keys) {
    const reference = getCollection(firestore, getNotificationsPath(workspaceId, key.userId)).doc(id);
    const previous = notifications.find(({ userId }) => userId === key.userId);
    const recipient = recipients.find(({ userId }) => userId === key.userId);
    const audience = event && recipient && selectAudience(event, recipient, previous !== undefined);
    const next = event && audience?.content && buildNotification(key, event, audience.content, previous);
    if (next && !isEqual(next, previous)) transaction.set(reference, next);
    if (!next && previous) transaction.delete(reference);
    if (audience && !notifiedUserIds.includes(key.userId)) newRecipients.push(recipient);
  }
  if (newRecipients.length > 0) {
    const newUserIds = newRecipients.map(({ userId }) => userId);
    transaction.set(deliveryReference, { id, notifiedUserIds: [...notifiedUserIds, ...newUserIds] });
  }
  return { event, userIds, newRecipients };
}

/** Applies access and preferences, creates, updates or deletes each user's notification, and pushes once per user. */
export async function notifyUsers(dependencies: Dependencies, source: NotificationSource): Promise<void> {
  const id = hashText(source.sourceKey);
  const processedUserIds: string[] = [];
  let batch: BatchResult;
  do {
    batch = await dependencies.firestore.runTransaction((transaction) =>
      writeNextBatch(dependencies, transaction, { ...source, id }, processedUserIds),
    );
    processedUserIds.push(...batch.userIds);
    if (batch.event) {
      const message = { ...batch.event.push, id };
      await pushToRecipients(dependencies, batch.newRecipients, { workspaceId: source.workspaceId, message });
    }
  } while (batch.userIds.length === MAX_USERS_PER_TRANSACTION);
}

/** Removes the notifications and the delivery record of a source that is gone for good. */
export async function deleteNotifications(
  dependencies: Dependencies,
  source: Omit<NotificationSource, 'loadEvent'>,
): Promise<void> {
  await notifyUsers(dependencies, { ...source, loadEvent: () => Promise.resolve(null) });
  await getCollection(dependencies.firestore, getDeliveriesPath(source.workspaceId))
    .doc(hashText(source.sourceKey))
    .delete();
}
