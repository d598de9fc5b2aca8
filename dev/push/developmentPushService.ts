// ─── developmentPushService ──────────────────────────────────────────────────
// Selects the fake push service or, in a browser test that requests them, the production adapter and service worker.

import { Platform } from 'react-native';
import { registerServiceWorker } from '@/services/common/appUpdates';
import { createDevicePushService } from '@/services/notifications/devicePushService.web';
import type { PushService } from '@/services/notifications/pushService';
import type { StackAddress } from '../stackAddresses';
import { createFakePushService } from './fakePushService';
import { PUSH_STORAGE_KEYS } from './pushStorageKeys';

export function createDevelopmentPushService(address: StackAddress): PushService {
  const usesBrowserAdapter =
    Platform.OS === 'web' && localStorage.getItem(PUSH_STORAGE_KEYS.useBrowserAdapter) === 'true';
  if (!usesBrowserAdapter) return createFakePushService(address);
  registerServiceWorker().catch(console.error);
  return createDevicePushService();
}
