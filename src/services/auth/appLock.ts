// ─── appLock ─────────────────────────────────────────────────────────────────
// The optional lock that hides a session behind the phone's biometrics or passcode.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { STORAGE_PREFIX } from '../common/userStorage';

const APP_LOCK_KEY = `${STORAGE_PREFIX}appLock`;
/** A shorter time in the background, such as for a file picker, needs no authentication. */
const GRACE_PERIOD_MS = MINUTE_MS;

interface AppLockState {
  /** The session that enabled the lock, so the setting ends with it. */
  sessionId: string | null;
  isLocked: boolean;
}

export const appLockStore = createStore<AppLockState>(() => ({ sessionId: null, isLocked: false }));

/** Loads the setting, and locks at the start and whenever the app enters the background. */
export async function restoreAppLock(): Promise<void> {
  let backgroundTime: number | null = null;
  AppState.addEventListener('change', (appState) => {
    if (appState === 'background' && !appLockStore.getState().isLocked) {
      backgroundTime = Date.now();
      appLockStore.setState({ isLocked: true });
    } else if (appState === 'active' && backgroundTime !== null) {
      // A negative duration means that the device's clock was set back.
      const durationMs = Date.now() - backgroundTime;
      backgroundTime = null;
      appLockStore.setState({ isLocked: durationMs < 0 || durationMs >= GRACE_PERIOD_MS });
    }
  });
  appLockStore.setState({ sessionId: await AsyncStorage.getItem(APP_LOCK_KEY), isLocked: true });
}

/** `unavailable` means that the phone has neither biometrics nor a passcode. */
async function authenticateOwner(): Promise<'confirmed' | 'refused' | 'unavailable'> {
  const { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } = await import('expo-local-authentication');
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
  const { success } = await authenticateAsync({ promptMessage: t('security.appLock.prompt') });
  return success ? 'confirmed' : 'refused';
}

/** Removing a phone's passcode requires that passcode, so a phone without one unlocks. */
export async function unlockApp(): Promise<void> {
  if ((await authenticateOwner()) !== 'refused') appLockStore.setState({ isLocked: false });
}

/** Enables the lock for `sessionId`, or disables it for null, once the owner has authenticated. */
export async function saveAppLock(sessionId: string | null): Promise<void> {
  const outcome = await authenticateOwner();
  if (outcome === 'refused') return;
  if (outcome === 'unavailable' && sessionId !== null) throw new DomainError('screen-lock-required');
  await (sessionId === null ? AsyncStorage.removeItem(APP_LOCK_KEY) : AsyncStorage.setItem(APP_LOCK_KEY, sessionId));
  appLockStore.setState({ sessionId, isLocked: false });
}
