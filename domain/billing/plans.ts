// ─── plans ───────────────────────────────────────────────────────────────────
// The limits of each plan.

import { MINUTE_MS } from '../common/durations';
import { FREE_STORAGE_QUOTA_BYTES, type Workspace } from '../workspaces/workspace';
import { PLUS_STORAGE_QUOTA_BYTES } from './products';

export const AI_SUMMARY_CREDIT_COST = 1;

export interface PlanLimits {
  storageQuotaBytes: number;
  maxCallParticipantCount: number;
  /** Null for no limit. */
  maxCallDurationMs: number | null;
  hasAiSummaries: boolean;
}

export const PLAN_LIMITS = {
  free: {
    storageQuotaBytes: FREE_STORAGE_QUOTA_BYTES,
    maxCallParticipantCount: 4,
    maxCallDurationMs: 40 * MINUTE_MS,
    hasAiSummaries: false,
  },
  plus: {
    storageQuotaBytes: PLUS_STORAGE_QUOTA_BYTES,
    maxCallParticipantCount: 50,
    maxCallDurationMs: null,
    hasAiSummaries: true,
  },
} satisfies Record<Workspace['plan'], PlanLimits>;
