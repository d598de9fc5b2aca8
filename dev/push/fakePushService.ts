// ─── fakePushService ─────────────────────────────────────────────────────────
// A PushService that receives what the functions sent to the fake gateway, and emits test events.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { pushMessageSchema } from '@domain/notifications/push';
import { connectivityStore } from '@/services/common/connectivity';
import { createPushEmitter } from '@/services/notifications/pushEmitter';
import type { PushService } from '@/services/notifications/pushService';
import type { StackAddress } from '../stackAddresses';
import { drainPushes } from './drainPushes';
import { PUSH_STORAGE_KEYS } from './pushStorageKeys';

const POLL_INTERVAL_MS = 500;

export const fakePushEvents = { received: createPushEmitter(), opened: createPushEmitter() };

async function pollGateway(address: StackAddress): Promise<void> {
  const token = await AsyncStorage.getItem(PUSH_STORAGE_KEYS.token);
  if (token === null || !connectivityStore.getState().isOnline) return;
  for (const message of await drainPushes(address, token).catch(() => [])) fakePushEvents.received.emit(message);
}

async function emitLaunchMessage(): Promise<void> {
  const text = await AsyncStorage.getItem(PUSH_STORAGE_KEYS.launchMessage);
  if (text === null) return;
  await AsyncStorage.removeItem(PUSH_STORAGE_KEYS.launchMessage);
  fakePushEvents.opened.emit(pushMessageSchema.parse(JSON.parse(text)));
}

export function createFakePushService(address: StackAddress): PushService {
  return {
    register: async (options) => {
      if (options.isUserInitiated) await AsyncStorage.setItem(PUSH_STORAGE_KEYS.token, randomUUID());
      const token = await AsyncStorage.getItem(PUSH_STORAGE_KEYS.token);
      return token === null
        ? { permission: 'prompt', address: null }
        : { permission: 'granted', address: { platform: 'android', token } };
    },
    unregister: () => AsyncStorage.removeItem(PUSH_STORAGE_KEYS.token),
    dismissAll: () => Promise.resolve(),
    dismissGroups: () => Promise.resolve(),
    setBadgeCount: () => Promise.resolve(),
    onNotification: (listener) => {
      const timer = setInterval(() => void pollGateway(address), POLL_INTERVAL_MS);
      const unsubscribe = fakePushEvents.received.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    onOpen: (listener) => {
      void emitLaunchMessage();
      return fakePushEvents.opened.subscribe(listener);
    },
  };
}
