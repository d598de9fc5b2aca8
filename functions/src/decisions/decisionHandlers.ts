// ─── decisionHandlers ────────────────────────────────────────────────────────
// The handlers of this area's callables.

import { createDecision, deleteDecision, listDecisions, updateDecision } from './decisions';

export const decisionHandlers = {
  createDecision,
  deleteDecision,
  listDecisions,
  updateDecision,
};
