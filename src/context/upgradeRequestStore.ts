// ─── upgradeRequestStore ─────────────────────────────────────────────────────
// The action that a limit interrupted, while the Plans screen is open for it.

import { createStore } from 'zustand/vanilla';
import type { Entitlements } from '@domain/billing/computeEntitlements';
import type { UpgradeReason } from '@domain/billing/upgradeReasons';

interface UpgradeRequest {
  reason: UpgradeReason;
  initialEntitlements: Entitlements;
  resumeAction?: () => void;
}

export const upgradeRequestStore = createStore<{ request: UpgradeRequest | null }>(() => ({ request: null }));
