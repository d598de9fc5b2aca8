// ─── retainedData ────────────────────────────────────────────────────────────
// The unsent messages and drafts that stay on a device after a session has ended, for the user's next sign-in.
// They are erased once the server reports that the account is deleted or that the user signed this device out.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { uniq } from 'es-toolkit';
import * as z from '@domain/common/zod';
import type { FirebaseClient } from '@/config/firebaseClient';
import { clearOutgoingMedia } from '../auth/clearMediaCache';
import { callFunction } from '../common/requests';
import { parseStorageKey, UserStorage } from '../common/userStorage';
import { outboxPlatform } from '../outbox/outboxPlatform';
import { releaseOutboxFiles } from '../outbox/outboxStore';
import type { SessionIdentity } from './userSession';

const ENDED_SESSION_KEY_PREFIX = 'endedSession:';

/** Stores `sessionId` beside the user's durable values. Without any, no unsent message needs a cached file. */
export async function recordEndedSession({ userId, sessionId }: SessionIdentity): Promise<void> {
  const storage = new UserStorage(userId);
  const durableKeys = Object.keys(await storage.listDurable('', z.unknown()));
  if (durableKeys.length > 0) await storage.writeDurable(`${ENDED_SESSION_KEY_PREFIX}sessionId`, sessionId);
  else clearOutgoingMedia();
}

/** Removes the user's cache, retained files and durable values, except the cancellations of uploads. */
export async function eraseUserData(userId: string): Promise<void> {
  const storage = new UserStorage(userId);
  const keptKeys = await releaseOutboxFiles(storage, outboxPlatform);
  await Promise.all([storage.clearCache(), storage.clearDurable(keptKeys)]);
}

/** Requests the session state of each user who has data on this device and is not signed in. */
export async function eraseObsoleteUserData(
  firebase: FirebaseClient,
  getSignedInUserId: () => string | undefined,
): Promise<void> {
  const userIds = uniq((await AsyncStorage.getAllKeys()).flatMap((key) => parseStorageKey(key)?.userId ?? []));
  for (const userId of userIds.filter((id) => id !== getSignedInUserId())) {
    const { sessionId = null } = await new UserStorage(userId).listDurable(ENDED_SESSION_KEY_PREFIX, z.string());
    const { isErasureRequired } = await callFunction(firebase, 'checkDeviceErasure', { userId, sessionId });
    // The user can have signed in again during the request.
    if (!isErasureRequired || userId === getSignedInUserId()) continue;
    await eraseUserData(userId);
    await new UserStorage(userId).clearDurable();
    if (getSignedInUserId() === undefined) clearOutgoingMedia();
  }
}
