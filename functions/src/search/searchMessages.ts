// ─── searchMessages ──────────────────────────────────────────────────────────
// Returns one page of a search. The index only proposes candidates: it lags behind edits and deletions,
// so each candidate is confirmed against its current message and conversation.

import { compact, uniq } from 'es-toolkit';
import { canReadConversation } from '@domain/access/conversationAccess';
import { getSummariesPath } from '@domain/conversations/conversation';
import { matchesQuery } from '@domain/search/matchesQuery';
import type { SearchResult } from '@domain/search/searchCallables';
import { buildSearchResult, getSearchableText } from '@domain/search/searchResult';
import type { Message } from '@domain/messages/message';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { loadNameLookup } from '../messages/loadNameLookup';
import { getMessageReference } from '../messages/messageStore';
import { buildEntryQueries } from './entryQueries';
import { EntryScanner } from './entryScanner';
import { loadCallerAudienceIds } from '../conversations/audiences';
import { extractMessageContent } from './searchIndex';

const PAGE_SIZE = 20;

/** The conversations of `candidates` that the caller can read. Access never rests on a cached audience. */
async function loadReadableIds(
  { firestore, caller }: CallContext<MemberCaller>,
  candidates: SearchResult[],
): Promise<Set<string>> {
  const conversationIds = uniq(candidates.map(({ conversationId }) => conversationId));
  const summaries = await loadDocumentsById(firestore, getSummariesPath(caller.member.workspaceId), conversationIds);
  const readableSummaries = [...summaries.values()].filter((summary) => canReadConversation(caller.member, summary));
  return new Set(readableSummaries.map(({ id }) => id));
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
  const messages = snapshots.map((snapshot) => snapshot.data() as Message | undefined);
  const getName = await loadNameLookup(
    firestore,
    workspaceId,
    messages.map((message) => message?.text ?? ''),
  );
  return compact(
    candidates.map((candidate, index) => {
      const message = messages[index];
      if (message?.deletedAt !== null) return null;
      return candidate.sourceType === 'message'
        ? buildSearchResult(message, extractMessageContent(message, getName))
        : candidate;
    }),
  );
}

export const searchMessages: CallableHandler<'searchMessages'> = async (request, context) => {
  const audienceIds = await loadCallerAudienceIds(context, request.conversationId);
  const scanner = new EntryScanner(buildEntryQueries(context.firestore, request, audienceIds), PAGE_SIZE);
  const isMatch = (result: SearchResult): boolean => matchesQuery(getSearchableText(result), request.query);
  const results: SearchResult[] = [];
  while (results.length < PAGE_SIZE) {
    const candidates = await scanner.readMatches(PAGE_SIZE - results.length, isMatch);
    if (candidates.length === 0) break;
    const [readableIds, currentResults] = await Promise.all([
      request.conversationId === null ? loadReadableIds(context, candidates) : new Set(audienceIds),
      loadCurrentResults(context, candidates),
    ]);
    results.push(...currentResults.filter((result) => readableIds.has(result.conversationId) && isMatch(result)));
  }
  return { results, nextCursor: scanner.cursor };
};
