// ─── pages ───────────────────────────────────────────────────────────────────
// The request and the response of a callable that lists records across conversations.

import * as z from './zod';
import { idSchema } from './validation';

export const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export const pageRequestSchema = z.object({
  workspaceId: idSchema,
  /** Null lists every conversation that the caller can read. */
  conversationId: idSchema.nullable().default(null),
  cursor: z.string().max(500).nullable().default(null),
  pageSize: z.int().min(1).max(MAX_PAGE_SIZE).default(50),
});

export function createPageSchema<Item>(): z.ZodType<Page<Item>> {
  return z.custom<Page<Item>>();
}
