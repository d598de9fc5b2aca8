// ─── pendingPushes ──────────────────────────────────────────────────────────
// The queue of pushes. One is stored in the transaction that records its delivery, and stays until every device has
// it, it is read or withdrawn, or it is stale.

import { delay, uniq } from 'es-toolkit';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { CollectionPath, Stored } from '@domain/common/documents';
import { MINUTE_MS } from '@domain/common/durations';
import { isNotificationEnabled, isPushSuspended, type PreferenceType } from '@domain/notifications/preferences';
import type { PushMessage } from '@domain/notifications/push';
import {
  DESKTOP_ACTIVITY_ID,
  DESKTOP_ACTIVITY_TIMEOUT_MS,
  getDesktopActivityPath,
  type Alert,
} from '@domain/notifications/pushState';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { getCollection, getCollectionGroup } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { isAlertUnread, loadCurrentRecipients } from './alerts';
import { listPushDevices, pushToDevices, type PushDevice } from './pushTokens';
import { countUnreadPushes, recordUnreadPush } from './unreadPushes';

const COLLECTION_ID = 'pendingPushes';
const PAGE_SIZE = 50;
/** Bounds one run of the schedule, which starts no other before it ends. */
const MAX_RUN_DURATION_MS = MINUTE_MS / 2;
const MAX_BACKOFF_MS = 15 * MINUTE_MS;
/** Retries within the trigger. A call would expire before the schedule's next run. */
const RETRY_DELAYS_MS = { call: [500, 1500, 3000, 5000, 8000], other: [500, 1500] };

export interface PendingPush {
  id: string;
  sourceId: string;
  actorId: string | null;
  message: PushMessage;
  typesByUserId: Record<string, PreferenceType>;
  /** The devices that need no further attempt. */
  settledDeviceIds: string[];
  /** Counts the schedule's attempts only. */
  attemptCount: number;
  createdAt: number;
  /** Also the end of the lease of the attempt in progress. */
  nextAttemptAt: number;
  expiresAt: number;
}

type PushReference = DocumentReference<PendingPush, Stored<PendingPush>>;

export function getPendingPushesPath(workspaceId: string): CollectionPath<PendingPush> {
  return `${WORKSPACES_PATH}/${workspaceId}/${COLLECTION_ID}`;
}

function getReference(firestore: Firestore, { id, message }: PendingPush): PushReference {
  return getCollection(firestore, getPendingPushesPath(message.target.workspaceId)).doc(id);
}

/** The caller holds the lease, and passes the result to `sendNewPush` once `transaction` has committed. */
export function insertPendingPush(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  fields: Omit<PendingPush, 'id' | 'settledDeviceIds' | 'attemptCount' | 'nextAttemptAt'>,
): PendingPush {
  const reference = getCollection(firestore, getPendingPushesPath(fields.message.target.workspaceId)).doc();
  const nextAttemptAt = clock.getTime() + MINUTE_MS;
  const push = { ...fields, id: reference.id, settledDeviceIds: [], attemptCount: 0, nextAttemptAt };
  transaction.create(reference, push);
  return push;
}

function buildAlert({ sourceId, message: { target }, typesByUserId, createdAt }: PendingPush, userId: string): Alert {
  return { sourceId, target, isListed: typesByUserId[userId] !== 'message' && target.kind !== 'call', time: createdAt };
}

async function listRemainingUserIds(dependencies: Dependencies, push: PendingPush): Promise<string[]> {
  const { actorId, message, typesByUserId } = push;
  const origin = { actorId, target: message.target };
  const { conversation, recipients } = await loadCurrentRecipients(dependencies, origin, Object.keys(typesByUserId));
  const userIds = recipients.map(async ({ userId, preferences }) => {
    const isDue =
      isNotificationEnabled(preferences, typesByUserId[userId] ?? 'message', conversation) &&
      !isPushSuspended(preferences, dependencies.clock.getTime()) &&
      (await isAlertUnread(dependencies.firestore, userId, buildAlert(push, userId)));
    return isDue ? [userId] : [];
  });
  return (await Promise.all(userIds)).flat();
}

/**
 * A push to a phone is deferred while its user is active on a desktop, and is sent afterwards if it is still unread.
 */
async function isDeviceDeferred(
  { firestore, clock }: Dependencies,
  { platform, userId }: PushDevice,
  { target }: PushMessage,
): Promise<boolean> {
  if (platform === 'web' || target.kind === 'call') return false;
  const activity = await getCollection(firestore, getDesktopActivityPath(target.workspaceId, userId))
    .doc(DESKTOP_ACTIVITY_ID)
    .get();
  return clock.getTime() - (activity.data()?.updatedAt ?? 0) < DESKTOP_ACTIVITY_TIMEOUT_MS;
}

/** Resolves to whether a device failed. */
async function attemptPush(dependencies: Dependencies, push: PendingPush, userIds: string[]): Promise<boolean> {
  const { firestore, clock } = dependencies;
  const { message } = push;
  const timeToLiveMs = push.expiresAt - clock.getTime();
  const devices = (
    await listPushDevices(dependencies, message.target.workspaceId, timeToLiveMs > 0 ? userIds : [])
  ).filter(({ id }) => !push.settledDeviceIds.includes(id));
  const deferrals = await Promise.all(devices.map((device) => isDeviceDeferred(dependencies, device, message)));
  const dueDevices = devices.filter((_, index) => !deferrals[index]);
  if (message.target.kind !== 'call') {
    const dueUserIds = uniq(dueDevices.map(({ userId }) => userId));
    await Promise.all(dueUserIds.map((userId) => recordUnreadPush(firestore, userId, buildAlert(push, userId))));
  }
  const deliveries = dueDevices.map(async (address) => ({
    address,
    payload: { ...message, badgeCount: await countUnreadPushes(firestore, address) },
    timeToLiveMs,
  }));
  const failedIds = await pushToDevices(dependencies, await Promise.all(deliveries));
  const settledIds = dueDevices.map(({ id }) => id).filter((id) => !failedIds.includes(id));
  const reference = getReference(firestore, push);
  if (settledIds.length === devices.length) await reference.delete();
  else if (settledIds.length > 0)
    await firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(reference)).exists)
        transaction.update(reference, { settledDeviceIds: [...push.settledDeviceIds, ...settledIds] });
    });
  return failedIds.length > 0;
}

async function retryPush(dependencies: Dependencies, push: PendingPush): Promise<boolean> {
  return attemptPush(dependencies, push, await listRemainingUserIds(dependencies, push));
}

export async function sendNewPush(dependencies: Dependencies, push: PendingPush): Promise<void> {
  let hasFailed = await attemptPush(dependencies, push, Object.keys(push.typesByUserId));
  for (const delayMs of RETRY_DELAYS_MS[push.message.target.kind === 'call' ? 'call' : 'other']) {
    if (!hasFailed) return;
    await delay(delayMs);
    const currentPush = (await getReference(dependencies.firestore, push).get()).data();
    hasFailed = currentPush !== undefined && (await retryPush(dependencies, currentPush));
  }
}

async function claimAndRetry(dependencies: Dependencies, reference: PushReference): Promise<void> {
  const time = dependencies.clock.getTime();
  const push = await dependencies.firestore.runTransaction(async (transaction) => {
    const currentPush = (await transaction.get(reference)).data();
    if (!currentPush || currentPush.nextAttemptAt > time) return null;
    const backoffMs = Math.min(MINUTE_MS * 2 ** currentPush.attemptCount, MAX_BACKOFF_MS);
    transaction.update(reference, {
      attemptCount: currentPush.attemptCount + 1,
      nextAttemptAt: new Date(time + backoffMs),
    });
    return currentPush;
  });
  if (push) await retryPush(dependencies, push);
}

export async function sendDuePushes(dependencies: Dependencies): Promise<void> {
  const { firestore, clock } = dependencies;
  const startTime = clock.getTime();
  const pageQuery = getCollectionGroup<PendingPush>(firestore, COLLECTION_ID)
    .where('nextAttemptAt', '<=', new Date(startTime))
    .orderBy('nextAttemptAt')
    .limit(PAGE_SIZE);
  let pageLength: number;
  do {
    const { docs } = await pageQuery.get();
    await Promise.all(
      docs.map(({ ref }) =>
        claimAndRetry(dependencies, ref).catch((error: unknown) => logError(`Push ${ref.path} failed`, error)),
      ),
    );
    pageLength = docs.length;
  } while (pageLength === PAGE_SIZE && clock.getTime() - startTime < MAX_RUN_DURATION_MS);
}
