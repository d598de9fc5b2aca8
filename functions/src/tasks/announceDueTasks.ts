// ─── announceDueTasks ────────────────────────────────────────────────────────
// Sets `dueNotifiedAt`, from which the task trigger notifies, on the morning of the due date in the owner's time zone.

import type { DocumentReference } from 'firebase-admin/firestore';
import { getDocumentConverter, type Stored } from '@domain/common/documents';
import { DAY_MS, floorToMinute, HOUR_MS } from '@domain/common/durations';
import { getWallClockTime } from '@domain/common/timeZones';
import { getPresencePath } from '@domain/people/presence';
import type { Task } from '@domain/tasks/task';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';

const LOCAL_NOTIFICATION_HOUR = 9;
/** The owner's time zone can change before the next check. */
const MAX_CHECK_INTERVAL_MS = 3 * HOUR_MS;
const BATCH_SIZE = 50;

async function checkDueDate(
  { firestore }: Dependencies,
  reference: DocumentReference<Task, Stored<Task>>,
  now: number,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const task = (await transaction.get(reference)).data();
    if (!task?.dueCheckAt || task.dueCheckAt > now) return;
    const presence = await getCollection(firestore, getPresencePath(task.workspaceId)).doc(task.ownerId).get();
    const elapsedMs = getWallClockTime(now, presence.data()?.timeZone ?? 'UTC').getTime() - (task.dueAt ?? 0);
    const remainingMs = LOCAL_NOTIFICATION_HOUR * HOUR_MS - elapsedMs;
    if (remainingMs > 0) {
      const dueCheckAt = new Date(floorToMinute(now) + Math.min(remainingMs, MAX_CHECK_INTERVAL_MS));
      transaction.update(reference, { dueCheckAt });
    } else {
      const isDue = task.status === 'open' && elapsedMs < DAY_MS;
      transaction.update(reference, { dueCheckAt: null, dueNotifiedAt: isDue ? new Date(now) : null });
    }
  });
}

export async function announceDueTasks(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.getTime();
  const { docs } = await dependencies.firestore
    .collectionGroup('tasks')
    .withConverter<Task, Stored<Task>>(getDocumentConverter<Task>())
    .where('dueCheckAt', '<=', new Date(now))
    .limit(BATCH_SIZE)
    .get();
  // Each check moves `dueCheckAt` past `now` or clears it, so the next batch holds other tasks.
  await Promise.all(docs.map(({ ref }) => checkDueDate(dependencies, ref, now)));
  if (docs.length === BATCH_SIZE) await announceDueTasks(dependencies);
}
