// ─── searchCallables ─────────────────────────────────────────────────────────
// The criteria and results of a search, and the contract of its function.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { createLineSchema, idSchema } from '../common/validation';

export const MAX_SEARCH_QUERY_LENGTH = 200;
/** Epoch milliseconds, beyond any year of four digits. */
export const MAX_SEARCH_TIME = 1e15;
/** The sources whose results link to a message. `meeting` is a call's title. */
export const MESSAGE_SOURCE_TYPES = ['message', 'meeting', 'meetingNote', 'transcript'] as const;
/** In the order in which a search of all types lists them. */
export const RESULT_TYPES = ['decision', 'task', 'meeting', 'message'] as const;
/** The number of results of each other type that precede the messages in a search of all types. */
export const PREVIEW_RESULT_COUNT = 3;

const timeBoundSchema = z.int().min(-MAX_SEARCH_TIME).max(MAX_SEARCH_TIME).nullable().default(null);

export const searchQuerySchema = createLineSchema(0, MAX_SEARCH_QUERY_LENGTH, 'search-query-length');

const searchFiltersSchema = z.object({
  conversationId: idSchema.nullable().default(null),
  /** For a task, its owner. */
  authorId: idSchema.nullable().default(null),
  /** Inclusive. */
  startTime: timeBoundSchema,
  /** Exclusive. */
  endTime: timeBoundSchema,
  /** False does not filter. */
  hasFile: z.boolean().default(false),
  /** False does not filter. */
  hasLink: z.boolean().default(false),
});

const resultContentSchema = z.object({
  authorId: z.string(),
  createdAt: z.number(),
  text: z.string(),
  fileNames: z.array(z.string()),
  hasLink: z.literal(true).optional(),
});

/** A searchable text, with the location, author and time of the message that it links to. */
const messageResultSchema = resultContentSchema.extend({
  sourceType: z.enum(MESSAGE_SOURCE_TYPES),
  /** Distinguishes the parts of a long source. */
  partIndex: z.int(),
  conversationId: z.string(),
  parentId: z.string().nullable(),
  messageId: z.string(),
});

const recordResultSchema = resultContentSchema.extend({
  sourceType: z.enum(['decision', 'task']),
  recordId: z.string(),
  conversationId: z.string().nullable(),
  /** Whether the decision is replaced, or the task done. */
  isClosed: z.boolean(),
  /** The user who marked the decision. The index does not store it. */
  creatorId: z.string().optional(),
});

/**
 * Within a type, whole-word matches precede the others, and each of the two are newest first. Only a null `nextCursor`
 * means that no further results exist: a page can be short or empty before that.
 */
const searchPageSchema = z.object({
  results: z.array(z.union([messageResultSchema, recordResultSchema])),
  nextCursor: z.string().nullable(),
});

export type ResultType = (typeof RESULT_TYPES)[number];
export type SearchFilters = z.output<typeof searchFiltersSchema>;
export type SearchCriteria = SearchFilters & { workspaceId: string; query: string; resultType: ResultType | null };
export type MessageResult = z.output<typeof messageResultSchema>;
export type RecordResult = z.output<typeof recordResultSchema>;
export type SearchResult = MessageResult | RecordResult;
export type SearchPage = z.output<typeof searchPageSchema>;

export const EMPTY_SEARCH_FILTERS: SearchFilters = searchFiltersSchema.parse({});
export const SEARCH_RESULT_FIELDS = Object.keys({ ...messageResultSchema.shape, ...recordResultSchema.shape });

export const searchCallables = {
  searchMessages: {
    access: 'openWorkspace',
    request: searchFiltersSchema.extend({
      workspaceId: idSchema,
      query: searchQuerySchema,
      /** Null pages through the messages, and starts the first page with the best results of each other type. */
      resultType: z.enum(RESULT_TYPES).nullable().default(null),
      /** The kind of match that the next page starts with, and the id of the last entry of that kind. */
      cursor: z
        .string()
        .regex(/^(whole|partial):[\w-]{0,128}$/)
        .nullable()
        .default(null),
    }),
    response: searchPageSchema,
  },
} as const satisfies CallableContracts;
