// ─── upgradeRequestStore ─────────────────────────────────────────────────────
// The action that a limit interrupted, while the Plans screen is open for it.

import { createStore } from 'zustand/vanilla';
import type { UpgradeReason, WorkspaceAllowance } from '@domain/billing/upgradeReasons';

interface UpgradeRequest {
  reason: UpgradeReason;
  initialAllowance: WorkspaceAllowance;
  resumeAction?: () => void;
}

export const upgradeRequestStore = createStore<{ request: UpgradeRequest | null }>(() => ({ request: null }));
