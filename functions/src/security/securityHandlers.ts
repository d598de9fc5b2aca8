// ─── securityHandlers ────────────────────────────────────────────────────────
// The handlers of this area's callables.

import { changePassword } from './changePassword';
import {
  confirmRecoveryCodesSaved,
  disableTwoStep,
  enableTwoStep,
  getRecoveryCodeStatus,
  getTwoStepSetup,
  regenerateRecoveryCodes,
  startTwoStepSetup,
} from './twoStepSettings';

export const securityHandlers = {
  changePassword,
  confirmRecoveryCodesSaved,
  disableTwoStep,
  enableTwoStep,
  getRecoveryCodeStatus,
  getTwoStepSetup,
  regenerateRecoveryCodes,
  startTwoStepSetup,
};
