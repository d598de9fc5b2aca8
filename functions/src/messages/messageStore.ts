// ─── messageStore ────────────────────────────────────────────────────────────
// Locates and loads the message that a callable acts on.

import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import { getMessagesPath, type Message, type MessageKey } from '@domain/messages/message';
import { getCollection, requireData } from '../common/collections';

export function getMessageReference(
  firestore: Firestore,
  key: MessageKey,
): DocumentReference<Message, Stored<Message>> {
  return getCollection(firestore, getMessagesPath(key)).doc(key.messageId);
}

/** Throws `not-found` or `message-deleted`. */
export function requireUndeletedMessage(snapshot: DocumentSnapshot<Message, Stored<Message>>): Message {
  const message = requireData(snapshot);
  if (message.deletedAt !== null) throw new DomainError('message-deleted', `messageId ${snapshot.id} is deleted`);
  return message;
}

/** The caller's access to the conversation must have been checked. */
export async function loadUndeletedMessage(firestore: Firestore, key: MessageKey): Promise<Message> {
  return requireUndeletedMessage(await getMessageReference(firestore, key).get());
}
