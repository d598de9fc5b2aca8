// ─── insertImportedMessages ──────────────────────────────────────────────────
// Inserts imported history together with its search entries and threads. The message trigger ignores these
// insertions, since each of its runs would lock the same summary.

import { compact, groupBy, maxBy, pick, sortBy, sumBy, uniq } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { canReadConversation } from '@domain/access/conversationAccess';
import { getConversationKey, type Conversation, type ConversationKey } from '@domain/conversations/conversation';
import type { NameLookup } from '@domain/messages/mentions';
import {
  buildMessage,
  compareMessagePositions,
  getMessagesPath,
  type Message,
  type ReplySummary,
} from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import { buildMessagePreview } from '@domain/messages/messagePreview';
import {
  buildReplySummary,
  getThreadId,
  getThreadsPath,
  listDefaultFollowerIds,
  type Thread,
} from '@domain/threads/thread';
import { getMembersPath, type Member } from '@domain/workspaces/workspace';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { getConversationReference } from '../conversations/conversationStore';
import { loadNameLookup } from '../messages/loadNameLookup';
import { getMessageReference } from '../messages/messageStore';
import { insertMessage, type NewMessage } from '../messages/messageWrites';
import { extendSummary } from '../messages/updateSummary';
import { buildSearchEntries, getSearchEntriesPath } from '../search/searchEntry';
import { extractMessageContent } from '../search/searchIndex';

const MAX_PAGE_SIZE = 100;
/** A commit's 10 MiB include about 200 bytes of index for each search term, and a character yields up to two terms. */
const MAX_PAGE_TEXT_LENGTH = 20_000;
const PARTITION_COUNT = 4;

export type ImportedMessage = Omit<NewMessage, keyof ConversationKey | 'origin'> &
  Required<Pick<NewMessage, 'history'>>;

/** What all pages of one call share. */
interface InsertionContext {
  firestore: Firestore;
  conversation: Conversation;
  getName: NameLookup;
  /** The authors of the call's threads. */
  members: Map<string, Member>;
}

/** A stub represents the parent of imported replies, which the archive lacks. The real parent replaces it. */
export function isParentStub({ createdAt, deletedAt }: ImportedMessage['history']): boolean {
  return deletedAt === createdAt;
}

function convertToMessage({ workspaceId, conversationId }: ConversationKey, importedMessage: ImportedMessage): Message {
  const { history, kindFields } = importedMessage;
  return {
    ...buildMessage({ workspaceId, conversationId, ...importedMessage }, history.createdAt),
    ...history,
    ...kindFields,
    origin: 'import',
  };
}

/** A stored summary has the order of its authors, but only the latest one's time. */
function extendReplySummary(
  storedSummary: ReplySummary | undefined,
  replies: Message[],
): ReturnType<typeof buildReplySummary> {
  const storedReplies =
    storedSummary?.authorIds.map((authorId, index) => ({ authorId, createdAt: storedSummary.lastReplyAt - index })) ??
    [];
  const allReplies = sortBy([...storedReplies, ...replies], ['createdAt']);
  return buildReplySummary({
    lastReplyAt: allReplies.at(-1)?.createdAt ?? null,
    recentReplyTimes: Object.fromEntries(allReplies.map(({ authorId, createdAt }) => [authorId, createdAt])),
  });
}

/** Extends the stored thread by its new replies, without the queries of `rebuildThread`. It has its former followers. */
function extendThread(
  key: ConversationKey,
  parent: Message,
  storedThread: Thread | undefined,
  replies: Message[],
): Thread {
  const newestReply = maxBy(replies, ({ createdAt }) => createdAt);
  const lastReply = newestReply && newestReply.createdAt >= (storedThread?.lastReplyAt ?? 0) ? newestReply : undefined;
  const authorIds = [parent, ...replies].map(({ authorId }) => authorId);
  return {
    id: getThreadId({ parentId: parent.id, ...key }),
    ...key,
    parentId: parent.id,
    parentPreview: parent.deletedAt === null ? buildMessagePreview(parent) : null,
    lastReply: lastReply ? buildMessagePreview(lastReply) : (storedThread?.lastReply ?? null),
    lastReplyAt: lastReply?.createdAt ?? storedThread?.lastReplyAt ?? null,
    lastImportedAt: Math.max(newestReply?.createdAt ?? 0, storedThread?.lastImportedAt ?? 0),
    recentReplyTimes: storedThread?.recentReplyTimes ?? {},
    replyCount: (storedThread?.replyCount ?? 0) + replies.length,
    participantIds: uniq([...(storedThread?.participantIds ?? []), ...authorIds]).sort(),
    followOverrides: storedThread?.followOverrides ?? {},
    followerIds: storedThread?.followerIds ?? [],
  };
}

async function writeThreads(
  { firestore, conversation, members: knownMembers }: InsertionContext,
  transaction: Transaction,
  threads: Thread[],
): Promise<void> {
  const { workspaceId } = conversation;
  const listCandidateIds = ({ participantIds, followerIds, followOverrides }: Thread): string[] =>
    uniq([...participantIds, ...followerIds, ...listDefaultFollowerIds(conversation)]).filter(
      (userId) => followOverrides[userId] !== false,
    );
  const otherIds = uniq(threads.flatMap(listCandidateIds)).filter((userId) => !knownMembers.has(userId));
  const otherMembers = await loadDocumentsById(firestore, getMembersPath(workspaceId), otherIds);
  for (const thread of threads) {
    const followerIds = compact(listCandidateIds(thread).map((id) => knownMembers.get(id) ?? otherMembers.get(id)))
      .filter((member) => canReadConversation(member, conversation))
      .map(({ id }) => id)
      .sort();
    transaction.set(getCollection(firestore, getThreadsPath(workspaceId)).doc(thread.id), { ...thread, followerIds });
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
  context: InsertionContext,
  transaction: Transaction,
  page: ImportedMessage[],
): Promise<ImportedMessage[]> {
  const { firestore, conversation, getName } = context;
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
    messages.set(
      importedMessage.id,
      Object.assign(
        convertToMessage(key, insertion),
        storedMessage && pick(storedMessage, ['replyCount', 'replySummary']),
      ),
    );
  }
  const insertedMessages = compact(insertions.map(({ id }) => messages.get(id)));
  const replies = insertedMessages.filter(({ parentId, deletedAt }) => parentId !== null && deletedAt === null);
  const repliesByParentId = new Map(Object.entries(groupBy(replies, ({ parentId }) => parentId ?? '')));
  const changedIds = uniq([...repliesByParentId.keys(), ...replacedIds]);
  const getId = (parentId: string): string => getThreadId({ parentId, ...key });
  // A message without `replyCount` has no thread.
  const threadIds = changedIds
    .filter((id) => !messages.has(id) || messages.get(id)?.replyCount !== undefined)
    .map(getId);
  const [storedThreads, otherParents] = await Promise.all([
    loadDocumentsById(firestore, getThreadsPath(key.workspaceId), threadIds, transaction),
    loadDocumentsById(
      firestore,
      getMessagesPath(key),
      changedIds.filter((id) => !messages.has(id)),
      transaction,
    ),
  ]);

  const threads: Thread[] = [];
  const parentFields = new Map<string, Pick<Message, 'replyCount' | 'replySummary'>>();
  for (const parent of compact(changedIds.map((id) => messages.get(id) ?? otherParents.get(id)))) {
    const newReplies = repliesByParentId.get(parent.id) ?? [];
    const thread = extendThread(key, parent, storedThreads.get(getId(parent.id)), newReplies);
    const replySummary = extendReplySummary(parent.replySummary, newReplies);
    threads.push(thread);
    parentFields.set(parent.id, { replyCount: thread.replyCount, ...(replySummary && { replySummary }) });
  }
  await writeThreads(context, transaction, threads);
  for (const insertion of insertions) {
    const history = { ...insertion.history, ...parentFields.get(insertion.id) };
    insertMessage(
      firestore,
      transaction,
      { origin: 'import', ...key, ...insertion, history },
      { shouldOverwrite: true },
    );
    parentFields.delete(insertion.id);
  }
  for (const [messageId, fields] of parentFields) {
    const reference = getMessageReference(firestore, { ...key, messageId });
    transaction.update(reference, { ...fields, updatedAt: FieldValue.serverTimestamp() });
  }
  const entries = getCollection(firestore, getSearchEntriesPath(key.workspaceId));
  for (const message of insertedMessages.filter((candidate) => getMessagePolicy(candidate).isIndexed)) {
    for (const entry of buildSearchEntries(message, conversation, 'message', [extractMessageContent(message, getName)]))
      transaction.set(entries.doc(entry.id), entry);
  }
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
  const parentIds = new Set(messages.map(({ parentId }) => parentId));
  const threadMessages = messages.filter(({ id, parentId }) => parentId !== null || parentIds.has(id));
  const [conversation, getName, members] = await Promise.all([
    getConversationReference(firestore, key).get().then(requireData),
    loadNameLookup(
      firestore,
      workspaceId,
      messages.map(({ content }) => content.text),
    ),
    loadDocumentsById(firestore, getMembersPath(workspaceId), uniq(threadMessages.map(({ authorId }) => authorId))),
  ]);
  const context = { firestore, conversation, getName, members };
  const insertions: ImportedMessage[] = [];
  await Promise.all(
    partitionByThread(messages).map(async (partition) => {
      for (const page of splitPages(partition))
        insertions.push(...(await firestore.runTransaction((transaction) => insertPage(context, transaction, page))));
    }),
  );
  const positions = [...messages, ...insertions]
    .filter(({ parentId, history }) => parentId === null && !history.deletedAt)
    .map(({ id, history }) => ({ id, createdAt: history.createdAt }));
  await extendSummary(
    firestore,
    key,
    positions.sort(compareMessagePositions).at(-1)?.id,
    newestMessage.history.createdAt,
  );
  return insertions;
}
