// ─── mailSettings ───────────────────────────────────────────────────────────
// The mail settings of a local stack.

import type { Settings } from '@functions/settings';
import { getStackAddress } from '../stack/stackEnvironment';
import { DEMO_PROJECT_ID, getServiceUrl } from '../stackAddresses';

export function getLocalMailSettings(service: 'smtp' | 'mailpitSmtp' = 'smtp'): Settings<'mail'> {
  const address = getStackAddress();
  return {
    SMTP_URL: `smtp://${address.host}:${address.ports[service]}?requireTLS=false`,
    MAIL_FROM: 'notifications@halyard.test',
    UNSUBSCRIBE_URL: `${getServiceUrl(address, 'functions')}/${DEMO_PROJECT_ID}/us-central1/handleUnsubscribe`,
    WEB_URL: getServiceUrl(address, 'web'),
  };
}
