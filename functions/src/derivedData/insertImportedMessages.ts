// ─── insertImportedMessages ──────────────────────────────────────────────────
// Inserts imported history together with its search entries and threads. The message trigger ignores these
// insertions, since each of its runs would lock the same summary.

import { compact, groupBy, maxBy, sortBy, sumBy, uniq } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { canReadConversation } from '@domain/access/conversationAccess';
import { getConversationKey, type Conversation, type ConversationKey } from '@domain/conversations/conversation';
import { buildMessage, getMessagesPath, type Message, type ReplySummary } from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import { buildMessagePreview } from '@domain/messages/messagePreview';
import {
  buildReplySummary,
  getThreadId,
  getThreadsPath,
  listDefaultFollowerIds,
  type Thread,
} from '@domain/threads/thread';
import { getMembersPath } from '@domain/workspaces/workspace';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { getConversationReference } from '../conversations/conversationStore';
import { loadNameLookup } from '../messages/loadNameLookup';
import { getMessageReference } from '../messages/messageStore';
import { insertMessage, type NewMessage } from '../messages/messageWrites';
import { rebuildSummary } from '../messages/updateSummary';
import { buildSearchEntries, getSearchEntriesPath } from '../search/searchEntry';
import { extractMessageContent } from '../search/searchIndex';

const MAX_PAGE_SIZE = 200;
/** A commit's 10 MiB include about 200 bytes of index for each search term, and a character yields up to two terms. */
const MAX_PAGE_TEXT_LENGTH = 20_000;
const PARTITION_COUNT = 3;

export type ImportedMessage = Omit<NewMessage, keyof ConversationKey | 'origin'> &
  Required<Pick<NewMessage, 'history'>>;

/** A stub represents the parent of imported replies, which the archive lacks. The real parent replaces it. */
export function isParentStub({ createdAt, deletedAt }: ImportedMessage['history']): boolean {
  return deletedAt === createdAt;
}

function convertToMessage(key: ConversationKey, importedMessage: ImportedMessage): Message {
  const { history, kindFields } = importedMessage;
  return {
    ...buildMessage({ ...importedMessage, ...key }, history.createdAt),
    ...history,
    ...kindFields,
    origin: 'import',
  };
}

async function writeSearchEntries(
  firestore: Firestore,
  transaction: Transaction,
  conversation: Conversation,
  messages: Message[],
): Promise<void> {
  const { workspaceId } = conversation;
  const getName = await loadNameLookup(
    firestore,
    workspaceId,
    messages.map(({ text }) => text),
  );
  const entries = getCollection(firestore, getSearchEntriesPath(workspaceId));
  for (const message of messages.filter((candidate) => getMessagePolicy(candidate).isIndexed)) {
    for (const entry of buildSearchEntries(message, conversation, 'message', [extractMessageContent(message, getName)]))
      transaction.set(entries.doc(entry.id), entry);
  }
}

/** A stored summary has the order of its authors, but only the latest one's time. */
function extendReplySummary(
  storedMessage: ReplySummary | undefined,
  replies: Message[],
): ReturnType<typeof buildReplySummary> {
  const storedReplies =
    storedMessage?.authorIds.map((authorId, index) => ({ authorId, createdAt: storedMessage.lastReplyAt - index })) ??
    [];
  const allReplies = sortBy([...storedReplies, ...replies], ['createdAt']);
  return buildReplySummary({
    lastReplyAt: allReplies.at(-1)?.createdAt ?? null,
    recentReplyTimes: Object.fromEntries(allReplies.map(({ authorId, createdAt }) => [authorId, createdAt])),
  });
}

/** Extends each stored thread by its new replies, without the queries of `rebuildThread`. */
async function writeThreads(
  firestore: Firestore,
  transaction: Transaction,
  conversation: Conversation,
  changes: { parent: Message; stored: Thread | undefined; replies: Message[] }[],
): Promise<void> {
  const key = getConversationKey(conversation);
  const threads = changes.map(({ parent, stored, replies }): Thread => {
    const newestReply = maxBy(replies, ({ createdAt }) => createdAt);
    const lastReply = newestReply && newestReply.createdAt >= (stored?.lastReplyAt ?? 0) ? newestReply : undefined;
    const authorIds = [parent, ...replies].map(({ authorId }) => authorId);
    return {
      ...key,
      id: getThreadId({ ...key, parentId: parent.id }),
      parentId: parent.id,
      parentPreview: parent.deletedAt === null ? buildMessagePreview(parent) : null,
      lastReply: lastReply ? buildMessagePreview(lastReply) : (stored?.lastReply ?? null),
      lastReplyAt: lastReply?.createdAt ?? stored?.lastReplyAt ?? null,
      lastImportedAt: Math.max(newestReply?.createdAt ?? 0, stored?.lastImportedAt ?? 0),
      recentReplyTimes: stored?.recentReplyTimes ?? {},
      replyCount: (stored?.replyCount ?? 0) + replies.length,
      participantIds: uniq([...(stored?.participantIds ?? []), ...authorIds]).sort(),
      followOverrides: stored?.followOverrides ?? {},
      followerIds: stored?.followerIds ?? [],
    };
  });
  const listCandidateIds = ({ participantIds, followerIds, followOverrides }: Thread): string[] =>
    uniq([...participantIds, ...followerIds, ...listDefaultFollowerIds(conversation)]).filter(
      (userId) => followOverrides[userId] !== false,
    );
  const members = await loadDocumentsById(
    firestore,
    getMembersPath(key.workspaceId),
    uniq(threads.flatMap(listCandidateIds)),
  );
  for (const thread of threads) {
    const followerIds = compact(listCandidateIds(thread).map((userId) => members.get(userId)))
      .filter((member) => canReadConversation(member, conversation))
      .map(({ id }) => id)
      .sort();
    transaction.set(getCollection(firestore, getThreadsPath(key.workspaceId)).doc(thread.id), {
      ...thread,
      followerIds,
    });
  }
  for (const { parent, stored, replies } of changes) {
    transaction.update(getMessageReference(firestore, { ...key, messageId: parent.id }), {
      replyCount: (stored?.replyCount ?? 0) + replies.length,
      replySummary: extendReplySummary(parent.replySummary, replies) ?? FieldValue.delete(),
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
}

function splitPages(messages: ImportedMessage[]): ImportedMessage[][] {
  const pages: ImportedMessage[][] = [];
  let pageTextLength = 0;
  for (const message of messages) {
    const { text, attachments } = message.content;
    const textLength = text.length + sumBy(attachments, ({ name }) => name.length);
    const page = pages.at(-1);
    const hasCapacity = page && page.length < MAX_PAGE_SIZE && pageTextLength + textLength <= MAX_PAGE_TEXT_LENGTH;
    if (hasCapacity) page.push(message);
    else pages.push([message]);
    pageTextLength = textLength + (hasCapacity ? pageTextLength : 0);
  }
  return pages;
}

async function insertPage(
  firestore: Firestore,
  transaction: Transaction,
  conversation: Conversation,
  page: ImportedMessage[],
): Promise<ImportedMessage[]> {
  const key = getConversationKey(conversation);
  const parentIds = uniq(compact(page.map(({ parentId }) => parentId)));
  const messageIds = uniq([...page.map(({ id }) => id), ...parentIds]);
  const messages = await loadDocumentsById(firestore, getMessagesPath(key), messageIds, transaction);
  const insertions: ImportedMessage[] = [];
  const replacedIds: string[] = [];
  for (const importedMessage of page) {
    const storedMessage = messages.get(importedMessage.id);
    if (storedMessage && (!isParentStub(storedMessage) || isParentStub(importedMessage.history))) continue;
    if (storedMessage) replacedIds.push(storedMessage.id);
    // Threads have one level.
    const parent = storedMessage ? undefined : messages.get(importedMessage.parentId ?? '');
    const insertion = { ...importedMessage, parentId: parent ? (parent.parentId ?? parent.id) : null };
    insertions.push(insertion);
    messages.set(importedMessage.id, {
      ...convertToMessage(key, insertion),
      replySummary: storedMessage?.replySummary,
    });
  }
  const insertedMessages = compact(insertions.map(({ id }) => messages.get(id)));
  const replies = insertedMessages.filter(({ parentId, deletedAt }) => parentId !== null && deletedAt === null);
  const repliesByParentId = new Map(Object.entries(groupBy(replies, ({ parentId }) => parentId ?? '')));
  const changedIds = uniq([...repliesByParentId.keys(), ...replacedIds]);
  const getId = (parentId: string): string => getThreadId({ ...key, parentId });
  const [threads, otherParents] = await Promise.all([
    loadDocumentsById(firestore, getThreadsPath(key.workspaceId), changedIds.map(getId), transaction),
    loadDocumentsById(
      firestore,
      getMessagesPath(key),
      changedIds.filter((id) => !messages.has(id)),
      transaction,
    ),
  ]);

  for (const insertion of insertions)
    insertMessage(firestore, transaction, { ...insertion, ...key, origin: 'import' }, { shouldOverwrite: true });
  const changes = compact(changedIds.map((id) => messages.get(id) ?? otherParents.get(id))).map((parent) => ({
    parent,
    stored: threads.get(getId(parent.id)),
    replies: repliesByParentId.get(parent.id) ?? [],
  }));
  await Promise.all([
    writeSearchEntries(firestore, transaction, conversation, insertedMessages),
    writeThreads(firestore, transaction, conversation, changes),
  ]);
  return insertions;
}

/** The partitions share no document, so they can be written concurrently. */
function partitionByThread(messages: ImportedMessage[]): ImportedMessage[][] {
  const partitionIndexes = new Map<string, number>();
  const partitions = groupBy(messages, ({ id, parentId }) => {
    const index =
      partitionIndexes.get(parentId ?? id) ?? Math.floor(partitionIndexes.size / MAX_PAGE_SIZE) % PARTITION_COUNT;
    partitionIndexes.set(id, index).set(parentId ?? id, index);
    return index;
  });
  return Object.values(partitions);
}

/**
 * Resolves to the messages that were new. One whose id exists is kept, so a call that failed midway can be repeated.
 * A reply's parent must precede it or be stored already.
 */
export async function insertImportedMessages(
  { firestore }: Dependencies,
  { workspaceId, conversationId }: ConversationKey,
  messages: ImportedMessage[],
): Promise<ImportedMessage[]> {
  const newestMessage = maxBy(messages, ({ history }) => history.createdAt);
  if (!newestMessage) return [];
  const key = { workspaceId, conversationId };
  const conversation = requireData(await getConversationReference(firestore, key).get());
  const insertions: ImportedMessage[] = [];
  await Promise.all(
    partitionByThread(messages).map(async (partition) => {
      for (const page of splitPages(partition))
        insertions.push(
          ...(await firestore.runTransaction((transaction) => insertPage(firestore, transaction, conversation, page))),
        );
    }),
  );
  await rebuildSummary(firestore, key, { lastImportedAt: newestMessage.history.createdAt });
  return insertions;
}
