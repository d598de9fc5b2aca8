// ─── billingHandlers ─────────────────────────────────────────────────────────
// The handlers of this area's callables.

import { cancelPurchase, startPurchase, verifyPurchase } from './purchases';

export const billingHandlers = {
  cancelPurchase,
  startPurchase,
  verifyPurchase,
};
