// ─── upgradeReasons ──────────────────────────────────────────────────────────
// The limits that can interrupt an action, and the purchase that raises each.

import type { Entitlements } from './computeEntitlements';
import { AI_SUMMARY_CREDIT_COST } from './plans';
import type { WorkspaceUsage } from './usage';

export type UpgradeReason =
  'storage' | 'callParticipants' | 'callDuration' | 'aiSummaries' | 'aiCredits' | 'transcription';

/** Whether an action that was refused under `initial` can be retried under `current`. */
export function isLimitRaised(
  reason: UpgradeReason,
  initial: Entitlements,
  current: Entitlements & WorkspaceUsage,
): boolean {
  switch (reason) {
    case 'storage':
      return current.storageQuotaBytes > Math.max(initial.storageQuotaBytes, current.storageUsedBytes);
    case 'callParticipants':
    case 'callDuration':
      return current.plan === 'plus';
    case 'aiSummaries':
    case 'aiCredits':
      return current.hasAiSummaries && current.aiCredits >= AI_SUMMARY_CREDIT_COST;
    case 'transcription':
      return current.transcriptionSeconds > 0;
  }
}
