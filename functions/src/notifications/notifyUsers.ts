// ─── notifyUsers ─────────────────────────────────────────────────────────────
// Makes the notifications of one source, such as a message, equal to its current state. A delivery record per source
// lists the notified users, so a repeated or late call queues nothing twice.

import { difference, intersection, isEqual, pick, pickBy, union } from 'es-toolkit';
import type { Firestore, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { CollectionPath } from '@domain/common/documents';
import { DAY_MS } from '@domain/common/durations';
import {
  getNotificationsPath,
  type NotificationContent,
  type UserNotification,
} from '@domain/notifications/notification';
import { isNotificationEnabled, isPushSuspended, type PreferenceType } from '@domain/notifications/preferences';
import type { PushMessage } from '@domain/notifications/push';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { insertPendingEmail, isEmailedType } from './pendingEmails';
import { getPendingPushesPath, insertPendingPush, sendNewPush, type PendingPush } from './pendingPushes';
import { buildPushRecord, revisePush, type PushRecord, type UserRevision } from './pushRevisions';
import { loadRecipients, type NotificationOrigin, type Recipient } from './recipients';

const MAX_USERS_PER_TRANSACTION = 400;
const PUSH_LIFETIME_MS = DAY_MS;
/** Longer than MAX_EVENT_AGE_MS, for which a trigger can be repeated. */
export const PUSH_ONLY_RECORD_LIFETIME_MS = 2 * DAY_MS;

export interface NotificationAudience {
  userIds: string[];
  /** Null is a push without an entry in the Notifications tab. */
  content: NotificationContent | null;
  /** The preference that applies to a null `content`. Defaults to `message`. */
  preferenceType?: PreferenceType;
  /** Updates existing notifications, and notifies nobody new. */
  isUpdateOnly?: boolean;
}

export interface NotificationEvent extends NotificationOrigin {
  /** A user in several audiences belongs to the first. */
  audiences: NotificationAudience[];
  /** `id` defaults to that of the source. */
  push: Omit<PushMessage, 'id'> & { id?: string };
  /** The time at which the push expires. Defaults to PUSH_LIFETIME_MS from now. */
  pushExpiryTime?: number;
  createdAt: number;
}

interface NotificationSource {
  workspaceId: string;
  /** Unique per source, such as its document path. */
  sourceKey: string;
  /** Reads the source's current state through `transaction`. Null removes its notifications and its record. */
  loadEvent: (transaction: Transaction) => Promise<NotificationEvent | null>;
}

interface BatchResult {
  userIds: string[];
  pendingPush: PendingPush | null;
  /** The source's push before the first batch. */
  previousPush: PushRecord | undefined;
  revisions: UserRevision[];
}

interface Delivery {
  id: string;
  notifiedUserIds: string[];
  /** Absent for a ringing call, whose end withdraws its push, and in a migrated record. */
  push?: PushRecord;
  /** Absent once the source has had an entry, since the record then locates text that its deletion must erase. */
  expiresAt?: number;
}

type NewRecipient = Recipient & { type: PreferenceType };

type NotificationKey = Pick<UserNotification, 'id' | 'workspaceId' | 'userId'>;

export function getDeliveriesPath(workspaceId: string): CollectionPath<Delivery> {
  return `${WORKSPACES_PATH}/${workspaceId}/notificationDeliveries`;
}

function getAudienceType({ content, preferenceType = 'message' }: NotificationAudience): PreferenceType {
  return content?.type ?? preferenceType;
}

/** Preferences decide on new notifications only: an existing one must follow its source's text regardless. */
function selectAudience(
  { audiences, conversation }: NotificationEvent,
  { userId, preferences }: Recipient,
  hasNotification: boolean,
): NotificationAudience | undefined {
  return audiences.find(
    (audience) =>
      audience.userIds.includes(userId) &&
      (hasNotification ||
        (!audience.isUpdateOnly && isNotificationEnabled(preferences, getAudienceType(audience), conversation))),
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
  previousNotification: UserNotification | undefined,
): UserNotification {
  return {
    ...content,
    ...key,
    actorId,
    read: previousNotification?.read ?? false,
    createdAt: previousNotification?.createdAt ?? createdAt,
  };
}

function enqueueAlerts(
  dependencies: Dependencies,
  transaction: Transaction,
  sourceId: string,
  { actorId, conversation, createdAt, push, pushExpiryTime }: NotificationEvent,
  recipients: NewRecipient[],
): PendingPush | null {
  const { target } = push;
  const time = dependencies.clock.getTime();
  if (target.kind !== 'call' && dependencies.mailSender.isConfigured()) {
    const alert = { sourceId, target, time: createdAt, actorId, workspaceId: target.workspaceId };
    for (const { userId, type, preferences } of recipients)
      if (preferences.isEmailEnabled && isEmailedType(type, conversation))
        insertPendingEmail(dependencies, transaction, { ...alert, userId, type, isListed: type !== 'message' });
  }
  const pushRecipients = recipients.filter(({ preferences }) => !isPushSuspended(preferences, time));
  if (pushRecipients.length === 0) return null;
  return insertPendingPush(dependencies, transaction, {
    sourceId,
    actorId,
    createdAt,
    message: { id: sourceId, ...push },
    typesByUserId: Object.fromEntries(pushRecipients.map(({ userId, type }) => [userId, type])),
    expiresAt: pushExpiryTime ?? time + PUSH_LIFETIME_MS,
  });
}

/**
 * A queued push is updated from its source: it gets the current text, and users who are not recipients any more are
 * removed.
 */
function updatePendingPushes(
  transaction: Transaction,
  snapshots: QueryDocumentSnapshot<PendingPush>[],
  event: NotificationEvent | null,
): void {
  const audienceIds = new Set(event?.audiences.flatMap(({ userIds }) => userIds));
  for (const snapshot of snapshots) {
    const push = snapshot.data();
    const typesByUserId = pickBy(push.typesByUserId, (_, userId) => audienceIds.has(userId));
    if (!event || Object.keys(typesByUserId).length === 0) transaction.delete(snapshot.ref);
    else transaction.update(snapshot.ref, { typesByUserId, message: { id: push.sourceId, ...event.push } });
  }
}

/** A user who has lost access, or whom the source no longer concerns, does not get its new text. */
function listRevisions(event: NotificationEvent | null, userIds: string[], recipients: Recipient[]): UserRevision[] {
  const audienceIds = new Set(event?.audiences.flatMap((audience) => audience.userIds));
  return userIds.map((userId) => {
    const isConcerned = audienceIds.has(userId) && recipients.some((recipient) => recipient.userId === userId);
    return { userId, content: event && isConcerned ? pick(event.push, ['title', 'body']) : null };
  });
}

async function writeNextBatch(
  dependencies: Dependencies,
  transaction: Transaction,
  { id, workspaceId, loadEvent }: NotificationSource & { id: string },
  processedUserIds: string[],
  previousBatch: BatchResult | undefined,
): Promise<BatchResult> {
  const { firestore } = dependencies;
  const deliveryReference = getCollection(firestore, getDeliveriesPath(workspaceId)).doc(id);
  const [delivery, event] = await Promise.all([transaction.get(deliveryReference), loadEvent(transaction)]);
  const notifiedUserIds = delivery.data()?.notifiedUserIds ?? [];
  const allUserIds = union(notifiedUserIds, event?.audiences.flatMap((audience) => audience.userIds) ?? []);
  const userIds = difference(allUserIds, processedUserIds).slice(0, MAX_USERS_PER_TRANSACTION);
  const keys = userIds.map((userId) => ({ id, workspaceId, userId }));
  const pendingQuery = getCollection(firestore, getPendingPushesPath(workspaceId)).where('sourceId', '==', id);
  const [recipients, notifications, pendingPushes] = await Promise.all([
    event ? loadRecipients(dependencies, workspaceId, event, userIds) : [],
    loadNotifications(
      firestore,
      transaction,
      keys.filter(({ userId }) => notifiedUserIds.includes(userId)),
    ),
    delivery.exists && processedUserIds.length === 0 ? transaction.get(pendingQuery) : null,
  ]);

  updatePendingPushes(transaction, pendingPushes?.docs ?? [], event);
  const wasListed = delivery.exists && delivery.data()?.expiresAt === undefined;
  let isListed = wasListed;
  const newRecipients: NewRecipient[] = [];
  for (const key of keys) {
    const reference = getCollection(firestore, getNotificationsPath(workspaceId, key.userId)).doc(id);
    const previousNotification = notifications.find(({ userId }) => userId === key.userId);
    const recipient = recipients.find(({ userId }) => userId === key.userId);
    const audience = event && recipient && selectAudience(event, recipient, previousNotification !== undefined);
    const nextNotification =
      event && audience?.content && buildNotification(key, event, audience.content, previousNotification);
    if (nextNotification && !isEqual(nextNotification, previousNotification))
      transaction.set(reference, nextNotification);
    if (!nextNotification && previousNotification) transaction.delete(reference);
    if (nextNotification) isListed = true;
    if (audience && !notifiedUserIds.includes(key.userId))
      newRecipients.push({ ...recipient, type: getAudienceType(audience) });
  }
  const push = event && event.push.target.kind !== 'call' ? buildPushRecord({ id, ...event.push }) : undefined;
  const { previousPush } = previousBatch ?? { previousPush: delivery.data()?.push };
  const isRevised = previousPush !== undefined && previousPush.textHash !== push?.textHash;
  if (newRecipients.length > 0 || isListed !== wasListed || (push && isRevised)) {
    transaction.set(deliveryReference, {
      id,
      notifiedUserIds: [...notifiedUserIds, ...newRecipients.map(({ userId }) => userId)],
      ...(push && { push }),
      ...(!isListed && { expiresAt: dependencies.clock.getTime() + PUSH_ONLY_RECORD_LIFETIME_MS }),
    });
  }
  if (!event && delivery.exists && userIds.length < MAX_USERS_PER_TRANSACTION) transaction.delete(deliveryReference);
  return {
    userIds,
    previousPush,
    pendingPush: event && enqueueAlerts(dependencies, transaction, id, event, newRecipients),
    revisions: isRevised ? listRevisions(event, intersection(userIds, notifiedUserIds), recipients) : [],
  };
}

/** Applies access and preferences, creates, updates or deletes each user's notification, and alerts each user once. */
export async function notifyUsers(dependencies: Dependencies, source: NotificationSource): Promise<void> {
  const id = hashText(source.sourceKey);
  const processedUserIds: string[] = [];
  const pushes: Promise<void>[] = [];
  try {
    let batch: BatchResult | undefined;
    do {
      const previousBatch: BatchResult | undefined = batch;
      batch = await dependencies.firestore.runTransaction((transaction) =>
        writeNextBatch(dependencies, transaction, { ...source, id }, processedUserIds, previousBatch),
      );
      processedUserIds.push(...batch.userIds);
      // A push that fails stays queued for the schedule.
      if (batch.pendingPush)
        pushes.push(
          sendNewPush(dependencies, batch.pendingPush).catch((error: unknown) => logError(`Push ${id} failed`, error)),
        );
      if (batch.previousPush && batch.revisions.length > 0)
        pushes.push(
          revisePush(dependencies, id, batch.previousPush, batch.revisions).catch((error: unknown) =>
            logError(`The revision of push ${id} failed`, error),
          ),
        );
    } while (batch.userIds.length === MAX_USERS_PER_TRANSACTION);
  } finally {
    await Promise.all(pushes);
  }
}

/** Removes the notifications and the delivery record of a source that is permanently deleted. */
export function deleteNotifications(
  dependencies: Dependencies,
  source: Omit<NotificationSource, 'loadEvent'>,
): Promise<void> {
  return notifyUsers(dependencies, { ...source, loadEvent: () => Promise.resolve(null) });
}
