// ─── ssoHandlers ─────────────────────────────────────────────────────────────
// The handlers of this area's callables.

import { leaveLockedWorkspace, listAccountWorkspaces } from './lockedWorkspaces';
import {
  completeSsoTest,
  disableSso,
  enableSso,
  getSsoSetup,
  saveSsoConnection,
  startSsoTest,
  verifySsoDomain,
} from './ssoSetup';
import {
  addSsoToSession,
  checkSsoDomain,
  exchangeSsoCode,
  startSessionSso,
  startSso,
  startSsoReauthentication,
} from './ssoSignIn';

export const ssoHandlers = {
  addSsoToSession,
  checkSsoDomain,
  completeSsoTest,
  disableSso,
  enableSso,
  exchangeSsoCode,
  getSsoSetup,
  leaveLockedWorkspace,
  listAccountWorkspaces,
  saveSsoConnection,
  startSessionSso,
  startSso,
  startSsoReauthentication,
  startSsoTest,
  verifySsoDomain,
};
