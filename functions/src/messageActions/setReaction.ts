// ─── setReaction ────────────────────────────────────────────────────────────
// Adds or removes the caller's reaction. Array transforms commute, so simultaneous reactions need no transaction.
// Only the first use of an emoji is a conditional write, which keeps the number of distinct emoji within its limit.

import createEmojiPattern from 'emoji-regex';
import { FieldPath, FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import { getCustomEmojiName } from '@domain/emoji/customEmoji';
import { canAddReaction, hasReacted } from '@domain/reactions/reactions';
import type { ActorHandler } from '../common/callable';
import { requireData } from '../common/collections';
import { retryOnConflict } from '../common/optimisticWrites';
import { loadWritableConversation } from '../conversations/conversationStore';
import { hasCustomEmoji } from '../emoji/customEmojis';
import { getMessageReference, requireUndeletedMessage } from '../messages/messageStore';

const EMOJI_PATTERN = createEmojiPattern();

export const setReaction: ActorHandler<'setReaction'> = async ({ emoji, isActive, ...key }, context) => {
  const { firestore, caller } = context;
  const customName = getCustomEmojiName(emoji);
  if (customName === null && emoji.match(EMOJI_PATTERN)?.[0] !== emoji)
    throw new DomainError('invalid-request', `emoji ${JSON.stringify(emoji)} is not exactly one emoji`);
  await loadWritableConversation(context, key);
  const reference = getMessageReference(firestore, key);
  const field = new FieldPath('reactions', emoji);
  const transform = isActive ? FieldValue.arrayUnion(caller.userId) : FieldValue.arrayRemove(caller.userId);
  await retryOnConflict(async () => {
    const currentSnapshot = await reference.get();
    const { reactions } = requireUndeletedMessage(currentSnapshot);
    if (hasReacted(reactions, emoji, caller.userId) === isActive) return;
    if (isActive && !canAddReaction(reactions, emoji)) throw new DomainError('reaction-limit');
    // An imported reaction can be joined although its emoji has no image.
    if (
      customName !== null &&
      !reactions[emoji]?.length &&
      !(await hasCustomEmoji(firestore, key.workspaceId, customName))
    )
      throw new DomainError('emoji-unknown', `emoji ${JSON.stringify(emoji)} is not in the workspace`);
    const precondition = reactions[emoji]?.length ? { exists: true } : { lastUpdateTime: currentSnapshot.updateTime };
    await reference.update(field, transform, 'updatedAt', FieldValue.serverTimestamp(), precondition);
  });

  const snapshot = await reference.get();
  const { reactions, updatedAt } = requireData(snapshot);
  if (reactions[emoji]?.length === 0) {
    // After a concurrent write the precondition fails and the empty array stays, which readers ignore.
    await reference
      .update(field, FieldValue.delete(), { lastUpdateTime: snapshot.updateTime })
      .catch((error: Error) => {
        if (!('code' in error) || error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
      });
  }
  return { updatedAt };
};
