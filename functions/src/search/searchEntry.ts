// ─── searchEntry ─────────────────────────────────────────────────────────────
// A document of the search index. Its id sorts newest first, so no query needs an order or a range on a field.

import type { CollectionPath } from '@domain/common/documents';
import type { Conversation } from '@domain/conversations/conversation';
import { listTokenUserIds } from '@domain/messages/mentions';
import type { Message } from '@domain/messages/message';
import { MAX_SEARCH_TIME, type SearchResult } from '@domain/search/searchCallables';
import { buildSearchResult, getSearchableText, isBlankContent, type SearchContent } from '@domain/search/searchResult';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { hashText } from '../common/crypto';
import { listAudienceIds } from '../conversations/audiences';
import { listIndexTerms } from './searchTerms';

const TIME_KEY_LENGTH = 16;
const MESSAGE_HASH_LENGTH = 20;
/** Up to 4,000 code points, ending at whitespace where the last 200 have any. */
const PART_PATTERN = /.{1,4000}$|.{3800,3999}\s|.{4000}/gsu;

export type SearchSourceType = SearchResult['sourceType'];

/** Without `authorId`, the content is by the author of its message. */
export type AttributedContent = SearchContent & { authorId?: string };

export interface SearchEntry extends SearchResult {
  id: string;
  /** The number of entries of the same source. */
  partCount: number;
  hasFile: boolean;
  /** The people whose names the entry contains, if any. It is rebuilt when one of those names changes. */
  mentionedUserIds?: string[];
  terms: Record<string, true>;
  [audienceField: `audience:${string}`]: true;
}

export function getSearchEntriesPath(workspaceId: string): CollectionPath<SearchEntry> {
  return `${WORKSPACES_PATH}/${workspaceId}/searchEntries`;
}

export function getAudienceField(audienceId: string): string {
  return `audience:${audienceId}`;
}

/** Firestore combines equalities on such keys without a composite index, unlike `array-contains`. */
function buildKeyMap(keys: string[]): Record<string, true> {
  return Object.fromEntries(keys.map((key) => [key, true]));
}

/** The prefix of the ids of entries created at `time`. A later time has a smaller key. */
export function getTimeKey(time: number): string {
  return String(MAX_SEARCH_TIME - time).padStart(TIME_KEY_LENGTH, '0');
}

export function getSearchEntryId(message: Message, sourceType: SearchSourceType, partIndex: number): string {
  const messageHash = hashText(`${message.conversationId}/${message.id}`).slice(0, MESSAGE_HASH_LENGTH);
  return [getTimeKey(message.createdAt), messageHash, sourceType, partIndex].join('-');
}

/** The fields of an entry that depend on its text. */
export function buildTextFields(
  message: Message,
  content: SearchContent,
): Pick<SearchEntry, 'text' | 'mentionedUserIds' | 'terms'> {
  const mentionedUserIds = listTokenUserIds(message.text);
  return {
    text: content.text,
    ...(mentionedUserIds.length > 0 && { mentionedUserIds }),
    terms: buildKeyMap(listIndexTerms(getSearchableText(content))),
  };
}

/** A message has one entry. Any other source has one for each part of each of its texts. */
export function buildSearchEntries(
  message: Message,
  conversation: Conversation,
  sourceType: SearchSourceType,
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
  return parts.map(({ authorId = message.authorId, ...content }, index) => ({
    ...buildSearchResult(message, content),
    id: getSearchEntryId(message, sourceType, firstPartIndex + index),
    authorId,
    sourceType,
    partIndex: firstPartIndex + index,
    partCount: parts.length,
    ...buildKeyMap(listAudienceIds(conversation).map(getAudienceField)),
    hasFile: content.fileNames.length > 0,
    terms: buildKeyMap(listIndexTerms(getSearchableText(content))),
  }));
}
