// ─── searchResult ────────────────────────────────────────────────────────────
// The searchable content of a message, and the filters on it. The function and offline search both use it.

import { attempt } from 'es-toolkit';
import { formatMentions, type NameLookup } from '../messages/mentions';
import type { Message } from '../messages/message';
import type { MessageResult, ResultType, SearchFilters, SearchResult } from './searchCallables';

export type SearchContent = Pick<SearchResult, 'text' | 'fileNames' | 'hasLink'>;

/** A parameter, because the app loads the Markdown parser lazily. */
export interface MarkdownReader {
  convertToPlainText: (text: string) => string;
  extractLinks: (text: string) => { url: string }[];
}

const URL_SCHEME_PATTERN = /^[a-z]+:\/*/i;

/** The text as displayed, followed by each link address that a label or percent-encoding hides. */
export function getMessageSearchContent(
  { text, attachments, missingFiles = [] }: Message,
  reader: MarkdownReader,
  getName: NameLookup,
): SearchContent {
  const plainText = formatMentions(reader.convertToPlainText(text), getName);
  const links = reader.extractLinks(text);
  const hiddenUrls = links
    .map(({ url }) => attempt(() => decodeURIComponent(url))[1] ?? url)
    .filter((url) => !plainText.includes(url.replace(URL_SCHEME_PATTERN, '')));
  return {
    text: [plainText, ...hiddenUrls].join('\n'),
    fileNames: [...attachments, ...missingFiles].map(({ name }) => name),
    ...(links.length > 0 && { hasLink: true }),
  };
}

export function buildSearchResult(message: Message, content: SearchContent): MessageResult {
  const { id: messageId, conversationId, parentId, authorId, createdAt } = message;
  return { sourceType: 'message', partIndex: 0, ...content, conversationId, parentId, messageId, authorId, createdAt };
}

export function getResultType({ sourceType }: Pick<SearchResult, 'sourceType'>): ResultType {
  return sourceType === 'meetingNote' || sourceType === 'transcript' ? 'meeting' : sourceType;
}

export function getSearchableText({ text, fileNames }: SearchContent): string {
  return [text, ...fileNames].join('\n');
}

/** A call's card, for example, has neither text nor files. */
export function isBlankContent(content: SearchContent): boolean {
  return getSearchableText(content).trim() === '';
}

export function matchesFilters(result: SearchResult, filters: SearchFilters): boolean {
  return (
    (filters.conversationId === null || result.conversationId === filters.conversationId) &&
    (filters.authorId === null || result.authorId === filters.authorId) &&
    (filters.startTime === null || result.createdAt >= filters.startTime) &&
    (filters.endTime === null || result.createdAt < filters.endTime) &&
    (!filters.hasFile || result.fileNames.length > 0) &&
    (!filters.hasLink || result.hasLink === true)
  );
}
