// ─── pushRevisions ──────────────────────────────────────────────────────────
// Replaces or withdraws a push that has been delivered, on the devices that can still show it.

import { memoize } from 'es-toolkit';
import { DAY_MS } from '@domain/common/durations';
import type { PushMessage, PushRevision } from '@domain/notifications/push';
import { getPushGroupId } from '@domain/notifications/pushGroups';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { listPushDevices, pushToDevices } from './pushTokens';
import { loadUnreadAlerts } from './unreadPushes';

/** The fields that identify a source's push and its text, without that text. */
export type PushRecord = Omit<PushMessage, 'title' | 'body'> & { textHash: string };

export interface UserRevision {
  userId: string;
  content: PushRevision['content'];
}

export function buildPushRecord({ title, body, ...fields }: PushMessage): PushRecord {
  return { ...fields, textHash: hashText(JSON.stringify([title, body])) };
}

/**
 * A phone gets a silent push, and changes the notification if it shows it. A browser must show every push, and shows
 * only the latest of a group, so it gets a revision only of that one. A failure is not retried.
 */
export async function revisePush(
  dependencies: Dependencies,
  sourceId: string,
  { id, target, isAlwaysShown }: PushRecord,
  revisions: UserRevision[],
): Promise<void> {
  const { workspaceId } = target;
  const contentByUserId = new Map(revisions.map(({ userId, content }) => [userId, content]));
  const loadAlerts = memoize((userId: string) => loadUnreadAlerts(dependencies.firestore, workspaceId, userId));
  const devices = await listPushDevices(dependencies, workspaceId, [...contentByUserId.keys()]);
  const deliveries = devices.map(async (address) => {
    const latestAlert = (await loadAlerts(address.userId))[getPushGroupId(target)];
    if (!latestAlert || (address.platform === 'web' && latestAlert.sourceId !== sourceId)) return [];
    const revised = { id, target, ...(isAlwaysShown && { isAlwaysShown }) };
    return {
      address,
      payload: { revised, content: contentByUserId.get(address.userId) ?? null },
      timeToLiveMs: DAY_MS,
    };
  });
  await pushToDevices(dependencies, (await Promise.all(deliveries)).flat());
}
