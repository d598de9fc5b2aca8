// ─── offlineSearch ───────────────────────────────────────────────────────────
// Searches the messages in the device's cache, with the function's matcher and filters.

import { sortBy } from 'es-toolkit';
import { listTokenUserIds, type NameLookup } from '@domain/messages/mentions';
import type { Message } from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import { createQueryMatcher } from '@domain/search/matchesQuery';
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
  /** By message version, so that a message is parsed once although every search reads the cache again. */
  private entries = new Map<string, OfflineEntry>();

  constructor(
    private readonly storage: UserStorage,
    private readonly loadReader: () => Promise<MarkdownReader>,
    private readonly getName: NameLookup,
  ) {}

  /** A call before the first search moves the parsing ahead of that search. */
  async loadEntries(workspaceId: string): Promise<OfflineEntry[]> {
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
    return [...this.entries.values()];
  }

  /** Returns every matching message, in the function's order. */
  async findResults(criteria: SearchCriteria): Promise<SearchResult[]> {
    if ((criteria.resultType ?? 'message') !== 'message') return [];
    const getMatchKind = createQueryMatcher(criteria.query);
    const matches = (await this.loadEntries(criteria.workspaceId)).flatMap(({ result, tokenText }) => {
      const matchKind = matchesFilters(result, criteria) && getMatchKind(tokenText);
      return matchKind && !isBlankContent(result) ? { result, rank: matchKind === 'whole' ? 0 : 1 } : [];
    });
    return sortBy(matches, ['rank', ({ result }) => -result.createdAt]).map(({ result }) => result);
  }
}
