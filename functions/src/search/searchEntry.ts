// ─── searchEntry ─────────────────────────────────────────────────────────────
// A document of the search index. Its id sorts newest first, so no query needs an order or a range on a field.

import type { CollectionPath } from '@domain/common/documents';
import type { Conversation } from '@domain/conversations/conversation';
import { listTokenUserIds } from '@domain/messages/mentions';
import type { Message } from '@domain/messages/message';
import {
  MAX_SEARCH_TIME,
  type MessageResult,
  type ResultType,
  type SearchResult,
} from '@domain/search/searchCallables';
import {
  buildSearchResult,
  getResultType,
  getSearchableText,
  isBlankContent,
  type SearchContent,
} from '@domain/search/searchResult';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { hashText } from '../common/crypto';
import { listAudienceIds } from '../conversations/audiences';
import { listIndexTerms } from './searchTerms';

const TIME_KEY_LENGTH = 16;
const SOURCE_HASH_LENGTH = 20;
/** Up to 4,000 code points, ending at whitespace where the last 200 have any. */
const PART_PATTERN = /.{1,4000}$|.{3800,3999}\s|.{4000}/gsu;

export type MessageSourceType = MessageResult['sourceType'];

/** Without `authorId`, the content is by the author of its message. */
export type AttributedContent = SearchContent & { authorId?: string };

interface IndexFields {
  /** Absent for a message, since their collection holds no other type. */
  resultType?: ResultType;
  hasFile: boolean;
  terms: Record<string, true>;
  [audienceField: `audience:${string}`]: true;
}

type SearchEntry = SearchResult &
  IndexFields & {
    id: string;
    /** The number of entries of the same source. */
    partCount: number;
    /** The people whose names the entry contains, if any. It is rebuilt when one of those names changes. */
    mentionedUserIds?: string[];
  };

/** Messages have a collection of their own, so that a query for another type never scans their terms. */
export function getSearchEntriesPath(
  workspaceId: string,
  resultType: ResultType = 'message',
): CollectionPath<SearchEntry> {
  return `${WORKSPACES_PATH}/${workspaceId}/${resultType === 'message' ? 'searchEntries' : 'recordSearchEntries'}`;
}

export function getAudienceField(audienceId: string): string {
  return `audience:${audienceId}`;
}

/** Firestore combines equalities on such keys without a composite index, unlike `array-contains`. */
function buildKeyMap(keys: string[]): Record<string, true> {
  // Without a prototype, V8 uses a hash table. Otherwise it creates a hidden class for each new sequence of keys.
  const keyMap = Object.create(null) as Record<string, true>;
  for (const key of keys) keyMap[key] = true;
  return keyMap;
}

/** The prefix of the ids of entries created at `time`. A later time has a smaller key. */
export function getTimeKey(time: number): string {
  return String(MAX_SEARCH_TIME - time).padStart(TIME_KEY_LENGTH, '0');
}

export function buildEntryId(time: number, sourcePath: string, sourceType: string, partIndex: number): string {
  return [getTimeKey(time), hashText(sourcePath).slice(0, SOURCE_HASH_LENGTH), sourceType, partIndex].join('-');
}

export function getSearchEntryId(message: Message, sourceType: MessageSourceType, partIndex: number): string {
  return buildEntryId(message.createdAt, `${message.conversationId}/${message.id}`, sourceType, partIndex);
}

export function buildIndexFields(result: SearchResult, audienceIds: string[]): IndexFields {
  const resultType = getResultType(result);
  return {
    hasFile: result.fileNames.length > 0,
    ...buildKeyMap(audienceIds.map(getAudienceField)),
    ...(resultType !== 'message' && { resultType }),
    terms: buildKeyMap(listIndexTerms(getSearchableText(result))),
  };
}

/** A message has one entry. Any other source has one for each part of each of its texts. */
export function buildSearchEntries(
  message: Message,
  conversation: Conversation,
  sourceType: MessageSourceType,
  contents: AttributedContent[],
  firstPartIndex = 0,
): SearchEntry[] {
  const parts = contents
    .filter((content) => !isBlankContent(content))
    .flatMap((content) =>
      sourceType === 'message'
        ? content
        : (content.text.match(PART_PATTERN) ?? []).map((text) => ({ ...content, text })),
    );
  const mentionedUserIds = listTokenUserIds(message.text);
  return parts.map(({ authorId = message.authorId, ...content }, index) => {
    const result = { ...buildSearchResult(message, content), authorId, sourceType, partIndex: firstPartIndex + index };
    return {
      id: getSearchEntryId(message, sourceType, result.partIndex),
      ...result,
      ...buildIndexFields(result, listAudienceIds(conversation)),
      ...(sourceType === 'message' && mentionedUserIds.length > 0 && { mentionedUserIds }),
      partCount: parts.length,
    };
  });
}
