// ─── searchMessages ──────────────────────────────────────────────────────────
// Returns one page of a search. The index is scanned for whole-word matches, and then for the others.

import { union, without } from 'es-toolkit';
import { createQueryMatcher } from '@domain/search/matchesQuery';
import {
  PREVIEW_RESULT_COUNT,
  RESULT_TYPES,
  type ResultType,
  type SearchPage,
  type SearchResult,
} from '@domain/search/searchCallables';
import { getSearchableText } from '@domain/search/searchResult';
import { buildTokenText } from '@domain/search/tokens';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { getUserAudienceId, loadCallerAudienceIds } from '../conversations/audiences';
import { confirmResults } from './confirmResults';
import { buildEntryQueries, type EntryScan } from './entryQueries';
import { EntryScanner } from './entryScanner';

const PAGE_SIZE = 20;

async function scanPage(context: CallContext<MemberCaller>, scan: EntryScan, pageSize: number): Promise<SearchPage> {
  const scanner = new EntryScanner(buildEntryQueries(context.firestore, scan), pageSize);
  const getMatchKind = createQueryMatcher(scan.query);
  const isMatch = (result: SearchResult): boolean =>
    getMatchKind(buildTokenText(getSearchableText(result))) === scan.matchKind;
  const results: SearchResult[] = [];
  while (results.length < pageSize) {
    const candidates = await scanner.readMatches(pageSize - results.length, isMatch);
    if (candidates.length === 0) break;
    results.push(...(await confirmResults(context, candidates)).filter(isMatch));
  }
  if (scanner.cursor !== null) return { results, nextCursor: `${scan.matchKind}:${scanner.cursor}` };
  if (scan.matchKind === 'partial') return { results, nextCursor: null };
  if (results.length === pageSize) return { results, nextCursor: 'partial:' };
  const partialScan: EntryScan = { ...scan, matchKind: 'partial', lastEntryId: '' };
  const partialPage = await scanPage(context, partialScan, pageSize - results.length);
  return { ...partialPage, results: [...results, ...partialPage.results] };
}

export const searchMessages: CallableHandler<'searchMessages'> = async ({ cursor, ...criteria }, context) => {
  const conversationAudienceIds = await loadCallerAudienceIds(context, criteria.conversationId);
  // A task's owner and creator read it regardless of its source conversation.
  const taskAudienceIds =
    criteria.conversationId === null
      ? union(conversationAudienceIds, [getUserAudienceId(context.caller.userId)])
      : conversationAudienceIds;
  const [cursorKind, lastEntryId = ''] = cursor?.split(':') ?? [];
  const matchKind = cursorKind === 'partial' ? 'partial' : 'whole';
  const loadPage = (resultType: ResultType, pageSize: number): Promise<SearchPage> => {
    const audienceIds = resultType === 'task' ? taskAudienceIds : conversationAudienceIds;
    return scanPage(context, { ...criteria, resultType, audienceIds, matchKind, lastEntryId }, pageSize);
  };

  const hasPreviews = criteria.resultType === null && cursor === null && !criteria.hasFile && !criteria.hasLink;
  const [page, ...previews] = await Promise.all([
    loadPage(criteria.resultType ?? 'message', PAGE_SIZE),
    ...(hasPreviews ? without(RESULT_TYPES, 'message') : []).map((type) => loadPage(type, PREVIEW_RESULT_COUNT)),
  ]);
  return { ...page, results: [...previews, page].flatMap(({ results }) => results) };
};
