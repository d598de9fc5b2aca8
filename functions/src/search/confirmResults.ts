// ─── confirmResults ──────────────────────────────────────────────────────────
// The index only yields candidates: it lags behind edits, deletions and changes of access. Each candidate is therefore
// replaced by the current content of its source, if the caller can read that.

import { compact, uniq } from 'es-toolkit';
import { canReadConversation } from '@domain/access/conversationAccess';
import { hasPermission } from '@domain/access/permissions';
import { getConversationsPath, getSummariesPath, type Conversation } from '@domain/conversations/conversation';
import type { Message } from '@domain/messages/message';
import type { MessageResult, RecordResult, SearchResult } from '@domain/search/searchCallables';
import { buildSearchResult } from '@domain/search/searchResult';
import type { CallContext, MemberCaller } from '../common/callable';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { loadNameLookup } from '../messages/loadNameLookup';
import { getMessageReference } from '../messages/messageStore';
import { buildRecordResult, getRecordsPath } from './recordIndex';
import { extractMessageContent, getMeetingTitle } from './searchIndex';

/** The conversations of `candidates` that the caller can read. Access never depends on a cached audience. */
async function loadReadableIds(
  { firestore, caller: { member } }: CallContext<MemberCaller>,
  candidates: SearchResult[],
): Promise<Set<string | null>> {
  // A public channel's summary is the smaller document, but it does not list the members.
  const getPath = hasPermission(member, 'readPublicChannels') ? getSummariesPath : getConversationsPath;
  const conversationIds = uniq(compact(candidates.map(({ conversationId }) => conversationId)));
  const conversations = await loadDocumentsById<Conversation>(firestore, getPath(member.workspaceId), conversationIds);
  return new Set(
    [...conversations.values()].filter((stored) => canReadConversation(member, stored)).map(({ id }) => id),
  );
}

async function confirmMessageResults(
  context: CallContext<MemberCaller>,
  candidates: MessageResult[],
): Promise<MessageResult[]> {
  const { firestore } = context;
  const { workspaceId } = context.caller.member;
  const [readableIds, snapshots] = await Promise.all([
    loadReadableIds(context, candidates),
    firestore.getAll(...candidates.map((candidate) => getMessageReference(firestore, { ...candidate, workspaceId }))),
  ]);
  const messages = snapshots.map((snapshot) => snapshot.data() as Message | undefined);
  const getName = await loadNameLookup(
    firestore,
    workspaceId,
    messages.map((message) => message?.text ?? ''),
  );
  return candidates.flatMap((candidate, index) => {
    const message = messages[index];
    if (message?.deletedAt !== null || !readableIds.has(candidate.conversationId)) return [];
    if (candidate.sourceType === 'message') return buildSearchResult(message, extractMessageContent(message, getName));
    const text = candidate.sourceType === 'meeting' ? getMeetingTitle(message) : candidate.text;
    return { ...candidate, text, parentId: message.parentId };
  });
}

async function confirmRecordResults(
  context: CallContext<MemberCaller>,
  sourceType: RecordResult['sourceType'],
  candidates: RecordResult[],
): Promise<RecordResult[]> {
  const { workspaceId, userId } = context.caller.member;
  const recordIds = candidates.map(({ recordId }) => recordId);
  const [readableIds, records] = await Promise.all([
    loadReadableIds(context, candidates),
    loadDocumentsById(context.firestore, getRecordsPath(workspaceId, sourceType), recordIds),
  ]);
  return compact(recordIds.map((recordId) => records.get(recordId))).flatMap((record) => {
    const result = buildRecordResult(record);
    const isSourceReadable = readableIds.has(record.sourceConversationId);
    if ('statement' in record) return isSourceReadable ? { ...result, creatorId: record.creatorId } : [];
    if (record.readerIds.includes(userId)) return isSourceReadable ? result : { ...result, conversationId: null };
    return isSourceReadable && !record.isPrivate ? result : [];
  });
}

/** `candidates` must be of one result type, and not empty. */
export function confirmResults(
  context: CallContext<MemberCaller>,
  candidates: SearchResult[],
): Promise<SearchResult[]> {
  const records = candidates.filter((candidate) => 'recordId' in candidate);
  return records[0]
    ? confirmRecordResults(context, records[0].sourceType, records)
    : confirmMessageResults(
        context,
        candidates.filter((candidate) => 'messageId' in candidate),
      );
}
