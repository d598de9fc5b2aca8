// ─── entryScanner ────────────────────────────────────────────────────────────
// Merges several queries for search entries into one sequence in id order, and examines a bounded part of it.

import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getDocumentConverter, type Identified } from '@domain/common/documents';
import type { SearchResult } from '@domain/search/searchCallables';

export const MAX_SCANNED_ENTRY_COUNT = 300;
const MAX_BATCH_SIZE = 100;

interface EntryStream {
  /** The query for the entries after `buffer`. Null once it has no more. */
  nextQuery: Query | null;
  batchSize: number;
  buffer: QueryDocumentSnapshot[];
}

async function refillBuffer(stream: EntryStream): Promise<void> {
  if (stream.buffer.length > 0 || stream.nextQuery === null) return;
  stream.buffer = [...(await stream.nextQuery.limit(stream.batchSize).get()).docs];
  const lastOfFullBatch = stream.buffer[stream.batchSize - 1];
  stream.nextQuery = lastOfFullBatch ? stream.nextQuery.startAfter(lastOfFullBatch.id) : null;
  stream.batchSize = Math.min(2 * stream.batchSize, MAX_BATCH_SIZE);
}

export class EntryScanner {
  private readonly streams: EntryStream[];
  private scannedCount = 0;
  private lastEntryId: string | null = null;

  constructor(queries: Query[], pageSize: number) {
    // The first query has the public channels and the DMs, so it starts with a page, and the others share one.
    // The extra entry distinguishes a last page from a full one.
    this.streams = queries.map((nextQuery, index) => ({
      nextQuery,
      batchSize: Math.ceil((pageSize + 1) / (index === 0 ? 1 : queries.length - 1)),
      buffer: [],
    }));
  }

  /** The id after which a later scan continues, or null if no entry remains. */
  get cursor(): string | null {
    const hasMore = this.streams.some(({ buffer, nextQuery }) => buffer.length > 0 || nextQuery !== null);
    return hasMore ? this.lastEntryId : null;
  }

  /** Returns fewer than `count` when the entries end, or when MAX_SCANNED_ENTRY_COUNT have been examined. */
  async readMatches(count: number, isMatch: (result: SearchResult) => boolean): Promise<SearchResult[]> {
    const matches: SearchResult[] = [];
    while (matches.length < count && this.scannedCount < MAX_SCANNED_ENTRY_COUNT) {
      const snapshot = await this.readSnapshot();
      if (!snapshot) break;
      const { id, ...result } = getDocumentConverter<SearchResult & Identified>().fromFirestore(snapshot);
      this.scannedCount += 1;
      this.lastEntryId = id;
      if (isMatch(result)) matches.push(result);
    }
    return matches;
  }

  private async readSnapshot(): Promise<QueryDocumentSnapshot | undefined> {
    await Promise.all(this.streams.map(refillBuffer));
    const buffers = this.streams.map(({ buffer }) => buffer).filter((buffer) => buffer.length > 0);
    const [smallestId] = buffers.map(([head]) => head?.id).sort();
    // An entry with several of the caller's audiences can be in several streams.
    return buffers.filter(([head]) => head?.id === smallestId).map((buffer) => buffer.shift())[0];
  }
}
