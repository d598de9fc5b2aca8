// ─── authWindow ──────────────────────────────────────────────────────────────
// The system's authentication session on a phone, which delivers the return link and closes automatically.

import { noop } from 'es-toolkit';
import { openAuthSessionAsync } from 'expo-web-browser';
import { PHONE_SSO_RETURN_URL } from '@domain/sso/ssoReturn';
import type { AuthWindow } from '@/types/authWindow';

export function reserveAuthWindow(): AuthWindow {
  return {
    waitForReturnUrl: async ({ authorizationUrl }) => {
      const result = await openAuthSessionAsync(authorizationUrl, PHONE_SSO_RETURN_URL);
      return result.type === 'success' ? result.url : null;
    },
    close: noop,
  };
}
