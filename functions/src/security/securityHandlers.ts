// ─── securityHandlers ────────────────────────────────────────────────────────
// The handlers of this area's callables.

import { changePassword } from './changePassword';
import {
  countRecoveryCodes,
  disableTwoStep,
  enableTwoStep,
  regenerateRecoveryCodes,
  startTwoStepSetup,
} from './twoStepSettings';

export const securityHandlers = {
  changePassword,
  countRecoveryCodes,
  disableTwoStep,
  enableTwoStep,
  regenerateRecoveryCodes,
  startTwoStepSetup,
};
