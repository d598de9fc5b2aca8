// ─── moderationCallables ─────────────────────────────────────────────────────
// Contracts for filing a report and for closing it.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { REPORT_OUTCOMES, reportFormSchema } from './report';

export const moderationCallables = {
  createReport: {
    access: 'openWorkspace',
    request: reportFormSchema.extend({
      workspaceId: idSchema,
      /** Chosen by the client, so that a repeated call creates one report. */
      requestId: idSchema,
      target: z.union([z.object({ conversationId: idSchema, messageId: idSchema }), z.object({ userId: idSchema })]),
    }),
    response: z.void(),
  },
  closeReport: {
    access: 'manageReports',
    request: z.object({ workspaceId: idSchema, reportId: idSchema, outcome: z.enum(REPORT_OUTCOMES) }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
