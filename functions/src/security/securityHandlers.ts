// ─── securityHandlers ────────────────────────────────────────────────────────
// The handlers of this area's callables.

import { changePassword } from './changePassword';
import { listMemberSecurity, setTwoStepRequired, signOutMember } from './memberSecurity';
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
  listMemberSecurity,
  regenerateRecoveryCodes,
  setTwoStepRequired,
  signOutMember,
  startTwoStepSetup,
};
