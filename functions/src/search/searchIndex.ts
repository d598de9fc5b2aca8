// ─── searchIndex ─────────────────────────────────────────────────────────────
// Keeps the search entries equal to the current content of their sources.

import { compact } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { convertToPlainText } from '@domain/messages/convertToPlainText';
import { extractLinks } from '@domain/messages/extractLinks';
import type { NameLookup } from '@domain/messages/mentions';
import type { Message, MessageKey } from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import { MESSAGE_SOURCE_TYPES } from '@domain/search/searchCallables';
import { getMessageSearchContent, getResultType, type SearchContent } from '@domain/search/searchResult';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getConversationReference } from '../conversations/conversationStore';
import { loadNameLookup } from '../messages/loadNameLookup';
import { getMessageReference } from '../messages/messageStore';
import { isAuthorChange, type MessageChange } from '../messages/messageChange';
import {
  buildSearchEntries,
  getSearchEntriesPath,
  getSearchEntryId,
  type AttributedContent,
  type MessageSourceType,
} from './searchEntry';

/** Searchable content, identified by the message that its results link to. */
interface SearchSource extends MessageKey {
  sourceType: MessageSourceType;
  /** Separates the entries of sources that have the same message and type. */
  firstPartIndex?: number;
  /** Locates the entries if the message's document is missing. */
  tombstone?: Message;
}

export function getMeetingTitle(message: Message | null): string {
  return message?.kind === 'call' ? (message.call.title ?? '') : '';
}

export function extractMessageContent(message: Message, getName: NameLookup): SearchContent {
  return getMessageSearchContent(message, { convertToPlainText, extractLinks }, getName);
}

/**
 * Replaces all entries of `source`, or removes them if its message is deleted. `loadContent` must read the current
 * content through `transaction`, so that a repeated or late call cannot restore earlier text.
 */
export async function replaceSearchEntries(
  { firestore }: Dependencies,
  source: SearchSource,
  loadContent: (message: Message, transaction: Transaction) => Promise<AttributedContent[]>,
): Promise<void> {
  const conversation = (await getConversationReference(firestore, source).get()).data();
  if (!conversation) return;
  const { workspaceId, sourceType, firstPartIndex = 0 } = source;
  const collection = getCollection(firestore, getSearchEntriesPath(workspaceId, getResultType(source)));
  await firestore.runTransaction(async (transaction) => {
    const message = (await transaction.get(getMessageReference(firestore, source))).data() ?? source.tombstone;
    if (!message) return;
    const firstEntry = (
      await transaction.get(collection.doc(getSearchEntryId(message, sourceType, firstPartIndex)))
    ).data();
    const entries =
      message.deletedAt === null
        ? buildSearchEntries(message, conversation, sourceType, await loadContent(message, transaction), firstPartIndex)
        : [];
    for (const entry of entries) transaction.set(collection.doc(entry.id), entry);
    for (let partIndex = entries.length; partIndex < (firstEntry?.partCount ?? 0); partIndex += 1)
      transaction.delete(collection.doc(getSearchEntryId(message, sourceType, firstPartIndex + partIndex)));
  });
}

export function replaceMessageEntries(
  dependencies: Dependencies,
  key: Omit<SearchSource, 'sourceType'>,
  sourceType: MessageSourceType = 'message',
): Promise<void> {
  return replaceSearchEntries(dependencies, { ...key, sourceType }, async (message) => {
    if (sourceType === 'meeting') return [{ text: getMeetingTitle(message), fileNames: [] }];
    return getMessagePolicy(message).isIndexed
      ? [extractMessageContent(message, await loadNameLookup(dependencies.firestore, key.workspaceId, [message.text]))]
      : [];
  });
}

/** A deletion also removes the entries of every other source that links to the message. */
export async function updateSearchEntries(dependencies: Dependencies, change: MessageChange): Promise<void> {
  const { workspaceId, conversationId, before, after } = change;
  const tombstone = after.deletedAt === null ? undefined : after;
  const changedTypes = compact([
    isAuthorChange(change) && 'message',
    getMeetingTitle(before) !== getMeetingTitle(after) && 'meeting',
  ] as const);
  for (const sourceType of tombstone && isAuthorChange(change) ? MESSAGE_SOURCE_TYPES : changedTypes) {
    await replaceMessageEntries(
      dependencies,
      { workspaceId, conversationId, messageId: after.id, tombstone },
      sourceType,
    );
  }
}
