// ─── decisionCallables ───────────────────────────────────────────────────────
// Contracts for marking, editing, removing and listing decisions.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { createPageSchema, pageRequestSchema } from '../common/pages';
import { createLineSchema, idSchema } from '../common/validation';
import { recordSourceSchema } from '../tasks/recordSource';
import { MAX_STATEMENT_LENGTH, type Decision } from './decision';

const decisionKeySchema = z.object({ workspaceId: idSchema, decisionId: idSchema });

export const decisionFieldsSchema = z.object({
  statement: createLineSchema(1, MAX_STATEMENT_LENGTH, 'decision-statement-length').regex(
    /[^\s\p{Cf}]/u,
    'decision-statement-length',
  ),
  /** An earlier decision of the same conversation. */
  replacesId: idSchema.nullable(),
});

export type DecisionFields = z.output<typeof decisionFieldsSchema>;

export const decisionCallables = {
  /** A message or a line has at most one decision. Its creator's repeated call updates it. */
  createDecision: {
    access: 'postMessages',
    request: z.object({
      workspaceId: idSchema,
      source: recordSourceSchema.refine(({ messageId, callId, lineId }) => messageId ?? (callId && lineId)),
      fields: decisionFieldsSchema,
    }),
    response: z.object({ decisionId: z.string() }),
  },
  updateDecision: {
    access: 'postMessages',
    request: decisionKeySchema.extend({ changes: decisionFieldsSchema.partial() }),
    response: z.void(),
  },
  deleteDecision: { access: 'postMessages', request: decisionKeySchema, response: z.void() },
  /** Latest `decidedAt` first. With `createdAfter`, those marked since that time, latest `createdAt` first. */
  listDecisions: {
    access: 'openWorkspace',
    request: pageRequestSchema.extend({ createdAfter: z.int().min(0).max(1e13).nullable().default(null) }),
    response: createPageSchema<Decision>(),
  },
} as const satisfies CallableContracts;
