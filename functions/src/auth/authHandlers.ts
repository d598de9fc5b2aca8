// ─── authHandlers ────────────────────────────────────────────────────────────
// The handlers of this area's callables.

import { refreshEmailVerification } from './emailVerification';
import { createLoginCode, exchangeLoginCode } from './loginCodes';
import { reportPasswordReset } from './passwordResets';
import { addPasswordToSession, exchangePasswordToken } from './passwordSignIn';
import {
  checkDeviceErasure,
  getRevocationToken,
  revokeAccountSessions,
  revokeSession,
  revokeSessionByToken,
} from './sessionRevocation';
import { completeSecondStep } from './signInChallenges';

export const authHandlers = {
  addPasswordToSession,
  checkDeviceErasure,
  completeSecondStep,
  createLoginCode,
  exchangeLoginCode,
  exchangePasswordToken,
  getRevocationToken,
  refreshEmailVerification,
  reportPasswordReset,
  revokeAccountSessions,
  revokeSession,
  revokeSessionByToken,
};
