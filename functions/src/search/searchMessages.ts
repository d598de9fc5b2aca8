// ─── searchMessages ──────────────────────────────────────────────────────────
// Returns one page of a search. The index only proposes candidates: it lags behind edits and deletions,
// so each candidate is confirmed against its current message and conversation.

import { compact, uniq } from 'es-toolkit';
import type { CallableRequest } from '@domain/callables';
import { getSummariesPath } from '@domain/conversations/conversation';
import { matchesQuery } from '@domain/search/matchesQuery';
import type { SearchResult } from '@domain/search/searchCallables';
import { buildSearchResult, getSearchableText } from '@domain/search/searchResult';
import type { Message } from '@domain/messages/message';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { canReadConversation, loadReadableConversation } from '../conversations/conversationStore';
import { getMessageReference } from '../messages/messageAccess';
import { buildEntryQueries, type SearchScope } from './entryQueries';
import { EntryScanner } from './entryScanner';
import { PUBLIC_AUDIENCE_ID } from './searchEntry';
import { extractMessageContent } from './searchIndex';

const PAGE_SIZE = 20;

async function loadSearchScope(
  context: CallContext<MemberCaller>,
  { workspaceId, conversationId }: CallableRequest<'searchMessages'>,
): Promise<SearchScope> {
  if (conversationId !== null) {
    await loadReadableConversation(context, { workspaceId, conversationId });
    return { field: 'conversationId', ids: [conversationId] };
  }
  const privateSummaries = await context.firestore
    .collection(getSummariesPath(workspaceId))
    .where('memberIds', 'array-contains', context.caller.userId)
    .select()
    .get();
  return { field: 'audienceId', ids: [PUBLIC_AUDIENCE_ID, ...privateSummaries.docs.map(({ id }) => id)] };
}

/** Extends the ids of `scope`, whose access has been checked, by the other readable conversations of `candidates`. */
async function loadReadableIds(
  { firestore, caller }: CallContext<MemberCaller>,
  scope: SearchScope,
  candidates: SearchResult[],
): Promise<Set<string>> {
  const uncheckedIds = uniq(candidates.map(({ conversationId }) => conversationId)).filter(
    (conversationId) => !scope.ids.includes(conversationId),
  );
  const summaries = await loadDocumentsById(firestore, getSummariesPath(caller.member.workspaceId), uncheckedIds);
  const readableSummaries = [...summaries.values()].filter((summary) => canReadConversation(summary, caller.userId));
  return new Set([...scope.ids, ...readableSummaries.map(({ id }) => id)]);
}

/** Drops the candidates of deleted messages, and gives the others their message's current content. */
async function loadCurrentResults(
  { firestore, caller }: CallContext<MemberCaller>,
  candidates: SearchResult[],
): Promise<SearchResult[]> {
  const { workspaceId } = caller.member;
  const snapshots = await firestore.getAll(
    ...candidates.map((candidate) => getMessageReference(firestore, { ...candidate, workspaceId })),
  );
  return compact(
    candidates.map((candidate, index) => {
      const message = snapshots[index]?.data() as Message | undefined;
      if (message?.deletedAt !== null) return null;
      return candidate.sourceType === 'message'
        ? buildSearchResult(message, extractMessageContent(message))
        : candidate;
    }),
  );
}

export const searchMessages: CallableHandler<'searchMessages'> = async (request, context) => {
  const scope = await loadSearchScope(context, request);
  const scanner = new EntryScanner(buildEntryQueries(context.firestore, request, scope), PAGE_SIZE);
  const isMatch = (result: SearchResult): boolean => matchesQuery(getSearchableText(result), request.query);
  const results: SearchResult[] = [];
  while (results.length < PAGE_SIZE) {
    const candidates = await scanner.readMatches(PAGE_SIZE - results.length, isMatch);
    if (candidates.length === 0) break;
    const [readableIds, currentResults] = await Promise.all([
      loadReadableIds(context, scope, candidates),
      loadCurrentResults(context, candidates),
    ]);
    results.push(...currentResults.filter((result) => readableIds.has(result.conversationId) && isMatch(result)));
  }
  return { results, nextCursor: scanner.cursor };
};
