// ─── authPersistence ─────────────────────────────────────────────────────────
// Auth's session persistence on a phone.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

declare module 'firebase/auth' {
  // Exported by the SDK's React Native build, but absent from its public types.
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export function getAuthPersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}
