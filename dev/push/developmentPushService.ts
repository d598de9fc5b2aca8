// ─── developmentPushService ──────────────────────────────────────────────────
// Selects the fake push service or, in a browser that asks for it, the production adapter.

import { Platform } from 'react-native';
import { createDevicePushService } from '@/services/notifications/devicePushService.web';
import type { PushService } from '@/services/notifications/pushService';
import type { StackAddress } from '../stackAddresses';
import { createFakePushService } from './fakePushService';
import { PUSH_STORAGE_KEYS } from './pushStorageKeys';

export function createDevelopmentPushService(address: StackAddress): PushService {
  const usesBrowserAdapter =
    Platform.OS === 'web' && localStorage.getItem(PUSH_STORAGE_KEYS.useBrowserAdapter) === 'true';
  return usesBrowserAdapter ? createDevicePushService() : createFakePushService(address);
}
