// ─── unreadPushes ───────────────────────────────────────────────────────────
// Tracks the push groups that a member has not read, for their badge, and clears the read ones from their phones.

import { isEqual, pickBy, sortBy, sum } from 'es-toolkit';
import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { DAY_MS } from '@domain/common/durations';
import { getPushGroupId } from '@domain/notifications/pushGroups';
import { getUnreadPushesPath, UNREAD_PUSHES_ID, type Alert, type UnreadPushes } from '@domain/notifications/pushState';
import type { CallableHandler } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { isAlertUnread, loadCurrentRecipients } from './alerts';
import { listPushDevices, pushToDevices, type PushDevice } from './pushTokens';

const MAX_GROUP_COUNT = 99;

type AlertsByGroupId = UnreadPushes['alertsByGroupId'];

function getUnreadReference(firestore: Firestore, workspaceId: string, userId: string): DocumentReference {
  return firestore.collection(getUnreadPushesPath(workspaceId, userId)).doc(UNREAD_PUSHES_ID);
}

function decodeAlerts(snapshot: { get: (fieldName: string) => unknown }): AlertsByGroupId {
  return (snapshot.get('alertsByGroupId') ?? {}) as AlertsByGroupId;
}

export async function loadUnreadAlerts(
  firestore: Firestore,
  workspaceId: string,
  userId: string,
): Promise<AlertsByGroupId> {
  return decodeAlerts(await getUnreadReference(firestore, workspaceId, userId).get());
}

/** Keeps the newest MAX_GROUP_COUNT groups. It takes no lock, since concurrent pushes merge different keys. */
export async function recordUnreadPush(firestore: Firestore, userId: string, alert: Alert): Promise<void> {
  const reference = getUnreadReference(firestore, alert.target.workspaceId, userId);
  const groupId = getPushGroupId(alert.target);
  const { [groupId]: previous, ...others } = decodeAlerts(await reference.get());
  if (previous && previous.time >= alert.time) return;
  const evictions = sortBy(Object.entries(others), [([, { time }]) => -time])
    .slice(MAX_GROUP_COUNT - 1)
    .map(([id]) => [id, FieldValue.delete()] as const);
  await reference.set({ alertsByGroupId: { ...Object.fromEntries(evictions), [groupId]: alert } }, { merge: true });
}

export async function countUnreadPushes(firestore: Firestore, { userId, workspaceIds }: PushDevice): Promise<number> {
  const snapshots = await firestore.getAll(...workspaceIds.map((id) => getUnreadReference(firestore, id, userId)));
  return sum(snapshots.map((snapshot) => Object.keys(decodeAlerts(snapshot)).length));
}

/**
 * Browsers are excluded: they revoke the subscription of a site whose pushes show nothing. A failure is not retried.
 */
export async function dismissOnPhones(
  dependencies: Dependencies,
  workspaceId: string,
  userIds: string[],
  dismissedGroupIds: string[],
): Promise<void> {
  const devices = await listPushDevices(dependencies, workspaceId, userIds);
  const deliveries = devices
    .filter(({ platform }) => platform !== 'web')
    .map(async (address) => ({
      address,
      payload: { dismissedGroupIds, badgeCount: await countUnreadPushes(dependencies.firestore, address) },
      timeToLiveMs: DAY_MS,
    }));
  await pushToDevices(dependencies, await Promise.all(deliveries));
}

export const dismissReadPushes: CallableHandler<'dismissReadPushes'> = async ({ workspaceId }, context) => {
  const { firestore } = context;
  const { userId } = context.caller;
  const reference = getUnreadReference(firestore, workspaceId, userId);
  const readAlerts: Alert[] = [];
  await Promise.all(
    Object.values(decodeAlerts(await reference.get())).map(async (alert) => {
      const isUnread =
        (await isAlertUnread(firestore, userId, alert)) &&
        (await loadCurrentRecipients(context, { ...alert, actorId: null }, [userId])).recipients.length > 0;
      if (!isUnread) readAlerts.push(alert);
    }),
  );
  const { dismissedGroupIds, remaining } = await firestore.runTransaction(async (transaction) => {
    // A group that has received another push meanwhile stays.
    const currentAlerts = decodeAlerts(await transaction.get(reference));
    const alertsByGroupId = pickBy(
      currentAlerts,
      (alert) => !readAlerts.some((readAlert) => isEqual(readAlert, alert)),
    );
    const groupIds = Object.keys(currentAlerts).filter((groupId) => !(groupId in alertsByGroupId));
    if (groupIds.length > 0) transaction.set(reference, { alertsByGroupId });
    return { dismissedGroupIds: groupIds, remaining: Object.values(alertsByGroupId) };
  });
  if (dismissedGroupIds.length > 0) await dismissOnPhones(context, workspaceId, [userId], dismissedGroupIds);
  return { unreadSourceIds: remaining.flatMap((alert) => alert?.sourceId ?? []) };
};
