// ─── messageChanges ──────────────────────────────────────────────────────────
// Writes a message as its author would, and returns the change that the trigger would receive.

import { FieldValue } from 'firebase-admin/firestore';
import type { ConversationKey } from '@domain/conversations/conversation';
import { buildDeletionChanges, getMessagesPath } from '@domain/messages/message';
import type { LocalBackend, MessageSeed } from '@dev/seed/localBackend';
import type { MessageChange } from '@functions/messages/messageChange';

export async function writeCreation(
  backend: LocalBackend,
  key: ConversationKey,
  seed: MessageSeed,
): Promise<MessageChange> {
  return { ...key, before: null, after: await backend.insertMessage(key, seed) };
}

async function writeUpdate(backend: LocalBackend, previous: MessageChange, changes: object): Promise<MessageChange> {
  const before = await backend.readMessage(previous, previous.after.id);
  await backend.dependencies.firestore
    .collection(getMessagesPath(previous))
    .doc(before.id)
    .update({ ...changes, updatedAt: FieldValue.serverTimestamp() });
  return { ...previous, before, after: await backend.readMessage(previous, before.id) };
}

export function writeEdit(backend: LocalBackend, previous: MessageChange, changes: object) {
  return writeUpdate(backend, previous, { ...changes, editedAt: FieldValue.serverTimestamp() });
}

export function writeDeletion(backend: LocalBackend, previous: MessageChange) {
  return writeUpdate(backend, previous, buildDeletionChanges(FieldValue.serverTimestamp(), FieldValue.delete()));
}
