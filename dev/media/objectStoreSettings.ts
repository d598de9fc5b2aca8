// ─── objectStoreSettings ─────────────────────────────────────────────────────
// The bucket and credentials of a local stack's object stores.

import type { Settings } from '@functions/settings';
import { getStackAddress } from '../stack/stackEnvironment';
import { getServiceUrl } from '../stackAddresses';

export function getObjectStoreSettings(service: 'objectStore' | 'seaweedS3' = 'objectStore'): Settings<'objectStore'> {
  return {
    S3_BUCKET_URL: `${getServiceUrl(getStackAddress(), service)}/halyard`,
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: 'demo-access-key',
    S3_SECRET_ACCESS_KEY: 'demo-secret-key',
  };
}
