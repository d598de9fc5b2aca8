// ─── entryQueries ────────────────────────────────────────────────────────────
// The Firestore queries of a search. They have only equality filters and id bounds, which Firestore serves
// by merging single-field indexes.

import { chunk, clamp, compact } from 'es-toolkit';
import { FieldPath, Filter, type Firestore, type Query } from 'firebase-admin/firestore';
import type { MatchKind } from '@domain/search/matchesQuery';
import { SEARCH_RESULT_FIELDS, type ResultType, type SearchCriteria } from '@domain/search/searchCallables';
import { getAudienceField, getSearchEntriesPath, getTimeKey } from './searchEntry';
import { listQueryTerms } from './searchTerms';

/** Firestore's limit. */
const MAX_DISJUNCTION_COUNT = 30;
/** Firestore allows 100 filters, orders and parent paths in the disjunctive normal form of a query. */
const MAX_FILTER_COUNT = 98;
/**
 * Messages are most of the index, so their audiences are spread over this many queries. Queries run in parallel,
 * whereas the emulator scans the collection once for each disjunction, in sequence.
 */
const MESSAGE_QUERY_COUNT = 4;
/** Each query costs at least one read. */
const MIN_CHUNK_SIZE = 8;

export interface EntryScan extends SearchCriteria {
  resultType: ResultType;
  audienceIds: string[];
  matchKind: MatchKind;
  /** The scan starts after this entry, or with the first if it is empty. */
  lastEntryId: string;
}

function buildKeyFilter(...pathSegments: string[]): Filter {
  return Filter.where(new FieldPath(...pathSegments), '==', true);
}

/** Returns one query for each chunk of `audienceIds`, in id order, without the terms of the entries. */
export function buildEntryQueries(firestore: Firestore, scan: EntryScan): Query[] {
  const { workspaceId, resultType, audienceIds, authorId, hasFile, hasLink, startTime, endTime, lastEntryId } = scan;
  const terms = listQueryTerms(scan.query, scan.matchKind);
  const lowerBound = compact([lastEntryId, endTime !== null && getTimeKey(endTime - 1)])
    .sort()
    .at(-1);
  const upperBound = startTime === null ? undefined : getTimeKey(startTime - 1);
  const isEmptyRange = lowerBound !== undefined && upperBound !== undefined && lowerBound >= upperBound;
  if (isEmptyRange || terms === null) return [];

  const filters = compact([
    ...terms.map((term) => buildKeyFilter('terms', term)),
    authorId !== null && Filter.where('authorId', '==', authorId),
    hasFile && buildKeyFilter('hasFile'),
    hasLink && buildKeyFilter('hasLink'),
    resultType !== 'message' && Filter.where('resultType', '==', resultType),
  ]);
  const maxChunkSize = Math.min(MAX_DISJUNCTION_COUNT, Math.floor(MAX_FILTER_COUNT / (filters.length + 1)));
  const queryCount = resultType === 'message' ? MESSAGE_QUERY_COUNT : 1;
  const chunkSize = clamp(Math.ceil(audienceIds.length / queryCount), MIN_CHUNK_SIZE, maxChunkSize);
  return chunk(audienceIds, chunkSize).map((ids) => {
    let entryQuery = firestore
      .collection(getSearchEntriesPath(workspaceId, resultType))
      .where(Filter.and(Filter.or(...ids.map((id) => buildKeyFilter(getAudienceField(id)))), ...filters))
      .orderBy(FieldPath.documentId())
      .select(...SEARCH_RESULT_FIELDS);
    if (lowerBound !== undefined) entryQuery = entryQuery.startAfter(lowerBound);
    if (upperBound !== undefined) entryQuery = entryQuery.endBefore(upperBound);
    return entryQuery;
  });
}
