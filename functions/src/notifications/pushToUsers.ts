// ─── pushToUsers ─────────────────────────────────────────────────────────────
// Sends a push to people's devices, without an entry in their Notifications tab.

import { error as logError } from 'firebase-functions/logger';
import { DAY_MS } from '@domain/common/durations';
import { isNotificationEnabled, isPushSuspended, type PreferenceType } from '@domain/notifications/preferences';
import type { PushMessage } from '@domain/notifications/push';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { listPushTokens, PUSH_TOKENS_PATH } from './pushTokens';
import { loadRecipients, type NotificationOrigin, type Recipient } from './recipients';

interface WorkspacePush {
  workspaceId: string;
  message: PushMessage;
  /** Defaults to one day. */
  timeToLiveMs?: number;
}

interface PushRequest extends WorkspacePush, NotificationOrigin {
  type: PreferenceType;
  userIds: string[];
}

/** Applies pauses and quiet hours. A gateway failure is logged, so that it never fails the action that caused the push. */
export async function pushToRecipients(
  { firestore, clock, pushSender }: Dependencies,
  recipients: Recipient[],
  { workspaceId, message, timeToLiveMs = DAY_MS }: WorkspacePush,
): Promise<void> {
  if (recipients.length === 0 || !pushSender.isConfigured()) return;
  const userIds = recipients
    .filter(({ preferences }) => !isPushSuspended(preferences, clock.getTime()))
    .map(({ userId }) => userId);
  const addresses = await listPushTokens(firestore, workspaceId, userIds);
  if (addresses.length === 0) return;
  try {
    const { invalidTokens } = await pushSender.sendPush({ addresses, message, timeToLiveMs });
    const invalidAddresses = addresses.filter(({ token }) => invalidTokens.includes(token));
    await Promise.all(invalidAddresses.map(({ id }) => getCollection(firestore, PUSH_TOKENS_PATH).doc(id).delete()));
  } catch (error) {
    logError(`Push ${message.id} to ${addresses.length} tokens failed`, error);
  }
}

/** Applies access and all preferences. It keeps no record, so each call pushes again. */
export async function pushToUsers(dependencies: Dependencies, request: PushRequest): Promise<void> {
  const recipients = await loadRecipients(dependencies, request.workspaceId, request, request.userIds);
  await pushToRecipients(
    dependencies,
    recipients.filter(({ preferences }) => isNotificationEnabled(preferences, request.type, request.conversation)),
    request,
  );
}
