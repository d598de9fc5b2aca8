// ─── setMessagePinned ────────────────────────────────────────────────────────
// Pins or unpins a message. A pin is two fields of the message, so it holds no copy of the text.

import { FieldValue } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import { MAX_PIN_COUNT } from '@domain/pins/pinCallables';
import type { CallableHandler } from '../common/callable';
import { assertCanPostTopLevel, loadWritableConversation } from '../conversations/conversationStore';
import { getMessageReference, loadUndeletedMessage } from '../messages/messageStore';

export const setMessagePinned: CallableHandler<'setMessagePinned'> = async ({ isPinned, ...key }, context) => {
  const { firestore, caller } = context;
  assertCanPostTopLevel(caller, await loadWritableConversation(context, key));
  const { pinnedById } = await loadUndeletedMessage(firestore, key);
  if ((pinnedById !== undefined) === isPinned) return;

  const reference = getMessageReference(firestore, key);
  if (isPinned) {
    // Simultaneous calls can exceed the limit. A transaction would lock the messages against their authors.
    const pins = await reference.parent.where('deletedAt', '==', null).orderBy('pinnedAt', 'desc').count().get();
    if (pins.data().count >= MAX_PIN_COUNT) throw new DomainError('pin-limit');
  }
  await reference.update({
    pinnedById: isPinned ? caller.userId : FieldValue.delete(),
    pinnedAt: isPinned ? FieldValue.serverTimestamp() : FieldValue.delete(),
    updatedAt: FieldValue.serverTimestamp(),
  });
};
