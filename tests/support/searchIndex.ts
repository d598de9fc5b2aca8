// ─── searchIndex ─────────────────────────────────────────────────────────────
// Seeds searchable content, and indexes it in bulk.

import { chunk } from 'es-toolkit';
import type { ConversationKey } from '@domain/conversations/conversation';
import { PLAIN_FILE_METADATA } from '@domain/media/attachment';
import type { Message } from '@domain/messages/message';
import type { LocalBackend } from '@dev/seed/localBackend';
import { getCollection, requireData } from '@functions/common/collections';
import { getConversationReference } from '@functions/conversations/conversationStore';
import { buildSearchEntries, getSearchEntriesPath } from '@functions/search/searchEntry';
import { extractMessageContent } from '@functions/search/searchIndex';

const BATCH_SIZE = 200;

export function createFileContent(name: string): Pick<Message, 'attachmentIds' | 'attachments'> {
  const attachment = {
    ...PLAIN_FILE_METADATA,
    id: 'file',
    name,
    mime: 'text/plain',
    sizeBytes: 1,
    hasThumbnail: false,
  };
  return { attachmentIds: [attachment.id], attachments: [attachment] };
}

/** Much faster than one trigger for each message. */
export async function indexConversation(backend: LocalBackend, key: ConversationKey): Promise<void> {
  const { firestore } = backend.dependencies;
  const conversation = requireData(await getConversationReference(firestore, key).get());
  const collection = getCollection(firestore, getSearchEntriesPath(key.workspaceId));
  const entries = (await backend.listMessages(key)).flatMap((message) =>
    buildSearchEntries(message, conversation, 'message', [extractMessageContent(message, () => undefined)]),
  );
  for (const batchEntries of chunk(entries, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const entry of batchEntries) batch.set(collection.doc(entry.id), entry);
    await batch.commit();
  }
}
