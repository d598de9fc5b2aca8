// ─── ssoHandlers ─────────────────────────────────────────────────────────────
// The handlers of this area's callables.

import { listSsoWorkspaces } from './ssoPolicy';
import {
  completeSsoTest,
  disableSso,
  enableSso,
  getSsoSetup,
  saveSsoConnection,
  startSsoTest,
  verifySsoDomain,
} from './ssoSetup';
import { exchangeSsoCode, startSso, startSsoReauthentication } from './ssoSignIn';

export const ssoHandlers = {
  completeSsoTest,
  disableSso,
  enableSso,
  exchangeSsoCode,
  getSsoSetup,
  listSsoWorkspaces,
  saveSsoConnection,
  startSso,
  startSsoReauthentication,
  startSsoTest,
  verifySsoDomain,
};
