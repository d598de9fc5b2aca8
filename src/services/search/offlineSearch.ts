// ─── offlineSearch ───────────────────────────────────────────────────────────
// Searches the messages in the device's cache, with the function's matcher and filters.

import { delay } from 'es-toolkit';
import { listTokenUserIds, type NameLookup } from '@domain/messages/mentions';
import type { Message } from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import { createQueryMatcher, type MatchKind } from '@domain/search/matchesQuery';
import type { SearchCriteria, SearchResult } from '@domain/search/searchCallables';
import {
  buildSearchResult,
  getMessageSearchContent,
  getSearchableText,
  isBlankContent,
  matchesFilters,
  type MarkdownReader,
} from '@domain/search/searchResult';
import { buildTokenText } from '@domain/search/tokens';
import type { Unsubscribe } from '../common/collections';
import type { UserStorage } from '../common/userStorage';
import { getHistoryCacheKey, type CachedConversation } from '../messages/conversationHistory';

interface OfflineEntry {
  result: SearchResult;
  tokenText: string;
}

function listIndexedMessages({ timelines, referencedMessages = [] }: CachedConversation): Message[] {
  return [...timelines.flatMap(({ messages }) => messages), ...referencedMessages].filter(
    (message) => getMessagePolicy(message).isIndexed,
  );
}

function buildOfflineEntry(message: Message, reader: MarkdownReader, getName: NameLookup): OfflineEntry {
  const result = buildSearchResult(message, getMessageSearchContent(message, reader, getName));
  return { result, tokenText: buildTokenText(getSearchableText(result)) };
}

export class OfflineSearch {
  /** By message version, so that a message is parsed once however often the cache is read. */
  private entries = new Map<string, OfflineEntry>();
  /** Resolves to null after a failed load, which a search then repeats. */
  private retainedEntries: Promise<OfflineEntry[] | null> | null = null;

  constructor(
    private readonly workspaceId: string,
    private readonly storage: UserStorage,
    private readonly loadReader: () => Promise<MarkdownReader>,
    private readonly getName: NameLookup,
  ) {}

  /** Reads the cache once for all searches until the returned function is called. For use while no listener can change it. */
  retainEntries(): Unsubscribe {
    // The delay lets cache writes that have already started reach the storage first.
    this.retainedEntries = delay(0)
      .then(() => this.loadEntries())
      .catch(() => null);
    return () => void (this.retainedEntries = null);
  }

  /** Returns every matching message, in the function's order. */
  async findResults(criteria: SearchCriteria): Promise<SearchResult[]> {
    if ((criteria.resultType ?? 'message') !== 'message') return [];
    const getMatchKind = createQueryMatcher(criteria.query);
    const results: Record<MatchKind, SearchResult[]> = { whole: [], partial: [] };
    for (const { result, tokenText } of (await this.retainedEntries) ?? (await this.loadEntries())) {
      const matchKind = matchesFilters(result, criteria) && getMatchKind(tokenText);
      if (matchKind) results[matchKind].push(result);
    }
    return results.whole.concat(results.partial);
  }

  /** Newest first. */
  private async loadEntries(): Promise<OfflineEntry[]> {
    const { workspaceId } = this;
    const [conversations, reader] = await Promise.all([
      this.storage.listCache<CachedConversation>(getHistoryCacheKey({ workspaceId, conversationId: '' })),
      this.loadReader(),
    ]);
    this.entries = new Map(
      conversations.flatMap(listIndexedMessages).map((message) => {
        const mentionedNames = listTokenUserIds(message.text).map((userId) => this.getName(userId));
        const versionKey = [message.conversationId, message.id, message.updatedAt, ...mentionedNames].join('/');
        return [versionKey, this.entries.get(versionKey) ?? buildOfflineEntry(message, reader, this.getName)];
      }),
    );
    return [...this.entries.values()]
      .filter(({ result }) => !isBlankContent(result))
      .sort((left, right) => right.result.createdAt - left.result.createdAt);
  }
}
