// ─── authHandlers ────────────────────────────────────────────────────────────
// The handlers of this area's callables.

import { refreshEmailVerification } from './emailVerification';
import { createLoginCode, exchangeLoginCode } from './loginCodes';
import { exchangePasswordToken } from './passwordSignIn';
import { checkDeviceErasure, revokeAccountSessions, revokeSession } from './sessionRevocation';
import { completeSecondStep } from './signInChallenges';

export const authHandlers = {
  checkDeviceErasure,
  completeSecondStep,
  createLoginCode,
  exchangeLoginCode,
  exchangePasswordToken,
  refreshEmailVerification,
  revokeAccountSessions,
  revokeSession,
};
