// ─── profilePhotos ───────────────────────────────────────────────────────────
// Replaces an account's photo. It belongs to no workspace, so it counts towards no quota.

import { randomUUID } from 'node:crypto';
import { USERS_PATH } from '@domain/auth/user';
import { HOUR_MS } from '@domain/common/durations';
import type { CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';

const PHOTO_CHANGE_LIMIT: RateLimit = { name: 'setProfilePhoto', maxAttemptCount: 30, windowMs: HOUR_MS };

/** Null removes the photo. The previous object is deleted. */
export async function replaceProfilePhoto(
  { firestore, objectStore }: Dependencies,
  userId: string,
  jpeg: Uint8Array<ArrayBuffer> | null,
): Promise<void> {
  const key = `avatars/${userId}/${randomUUID()}`;
  if (jpeg) await objectStore.putObject(key, jpeg);
  const previousKey = await firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(getCollection(firestore, USERS_PATH).doc(userId));
    transaction.update(user.ref, { avatarUrl: jpeg && key });
    return requireData(user).avatarUrl;
  });
  if (previousKey !== null) await objectStore.deleteObject(previousKey);
}

export const setProfilePhoto: CallableHandler<'setProfilePhoto'> = async ({ jpegBase64 }, context) => {
  const { userId } = context.caller;
  await consumeRateLimit(context, PHOTO_CHANGE_LIMIT, userId);
  await replaceProfilePhoto(context, userId, jpegBase64 === null ? null : Buffer.from(jpegBase64, 'base64'));
};
