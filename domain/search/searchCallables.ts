// ─── searchCallables ─────────────────────────────────────────────────────────
// The criteria and results of a search, and the contract of its function.

import { z } from 'zod';
import type { CallableContracts } from '../common/contract';
import { createLineSchema, idSchema } from '../common/validation';

export const MAX_SEARCH_QUERY_LENGTH = 200;
/** Epoch milliseconds, beyond any year of four digits. */
export const MAX_SEARCH_TIME = 1e15;
export const SEARCH_SOURCE_TYPES = ['message', 'meetingNote', 'transcript'] as const;

const timeBoundSchema = z.int().min(-MAX_SEARCH_TIME).max(MAX_SEARCH_TIME).nullable().default(null);

export const searchQuerySchema = createLineSchema(0, MAX_SEARCH_QUERY_LENGTH, 'search-query-length');

const searchFiltersSchema = z.object({
  conversationId: idSchema.nullable().default(null),
  authorId: idSchema.nullable().default(null),
  /** Inclusive. */
  startTime: timeBoundSchema,
  /** Exclusive. */
  endTime: timeBoundSchema,
  /** False does not filter. */
  hasFile: z.boolean().default(false),
});

/** A searchable text, with the location, author and time of the message that it leads to. */
const searchResultSchema = z.object({
  sourceType: z.enum(SEARCH_SOURCE_TYPES),
  /** Distinguishes the parts of a long source. */
  partIndex: z.int(),
  conversationId: z.string(),
  parentId: z.string().nullable(),
  messageId: z.string(),
  authorId: z.string(),
  createdAt: z.number(),
  text: z.string(),
  fileNames: z.array(z.string()),
});

/** Newest first. Only a null `nextCursor` means that nothing more exists: a page can be short or empty before that. */
const searchPageSchema = z.object({ results: z.array(searchResultSchema), nextCursor: z.string().nullable() });

export type SearchFilters = z.output<typeof searchFiltersSchema>;
export type SearchCriteria = SearchFilters & { workspaceId: string; query: string };
export type SearchResult = z.output<typeof searchResultSchema>;
export type SearchPage = z.output<typeof searchPageSchema>;

export const EMPTY_SEARCH_FILTERS: SearchFilters = searchFiltersSchema.parse({});

export const searchCallables = {
  searchMessages: {
    access: 'openWorkspace',
    request: searchFiltersSchema.extend({
      workspaceId: idSchema,
      query: searchQuerySchema,
      cursor: idSchema.nullable().default(null),
    }),
    response: searchPageSchema,
  },
} as const satisfies CallableContracts;
