// ─── ssoSettings ─────────────────────────────────────────────────────────────
// The SSO addresses of a local stack, and the client that its identity provider has registered.

import type { Settings } from '@functions/settings';
import { getStackAddress } from '../stack/stackEnvironment';
import { DEMO_PROJECT_ID, getServiceUrl } from '../stackAddresses';

export const LOCAL_OIDC_CLIENT = { clientId: 'halyard', clientSecret: 'halyard-demo-secret' };

export function getLocalIssuer(): string {
  return getServiceUrl(getStackAddress(), 'identityProvider');
}

export function getLocalSsoSettings(): Settings<'sso'> {
  const address = getStackAddress();
  return {
    SSO_CALLBACK_URL: `${getServiceUrl(address, 'functions')}/${DEMO_PROJECT_ID}/us-central1/handleSsoCallback`,
    WEB_URL: getServiceUrl(address, 'web'),
  };
}
