// ─── retentionCallables ─────────────────────────────────────────────────────
// Contracts that preview and apply one change of a retention policy.

import * as z from '../common/zod';
import { reauthenticationSchema } from '../auth/reauthentication';
import type { CallableContracts } from '../common/contract';
import { MINUTE_MS } from '../common/durations';
import { idSchema } from '../common/validation';
import { workspaceKeySchema } from '../workspaces/workspaceCallables';
import { retentionPeriodSchema } from './retentionPolicy';

const retentionChangeSchema = workspaceKeySchema.extend({
  /** Null changes the workspace's period. */
  channelId: idSchema.nullable(),
  /** Null removes the channel's override, or resets the workspace to `forever`. */
  period: retentionPeriodSchema.nullable(),
});

export type RetentionChange = z.output<typeof retentionChangeSchema>;

export const retentionCallables = {
  /** Counts what the change would delete now in the conversations that it applies to. */
  previewRetention: {
    access: 'manageWorkspace',
    timeoutMs: 3 * MINUTE_MS,
    request: retentionChangeSchema,
    response: z.object({
      messageCount: z.int(),
      fileCount: z.int(),
      conversationCount: z.int(),
      policyChangeTime: z.number(),
    }),
  },
  setRetention: {
    access: 'manageWorkspace',
    isDeduplicated: true,
    /** `policyChangeTime` is the preview's. A policy that has changed since is not overwritten. */
    request: retentionChangeSchema.extend({ policyChangeTime: z.number(), reauthentication: reauthenticationSchema }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
