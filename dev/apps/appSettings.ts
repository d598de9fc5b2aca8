// ─── appSettings ─────────────────────────────────────────────────────────────
// The addresses that a local stack exposes to apps.

import type { Settings } from '@functions/settings';
import { getStackAddress } from '../stack/stackEnvironment';
import { DEMO_PROJECT_ID, getServiceUrl } from '../stackAddresses';

export function getLocalAppSettings(): Settings<'apps'> {
  const address = getStackAddress();
  return {
    APPS_URL: `${getServiceUrl(address, 'functions')}/${DEMO_PROJECT_ID}/us-central1/serveAppRequest`,
    WEB_URL: getServiceUrl(address, 'web'),
  };
}
