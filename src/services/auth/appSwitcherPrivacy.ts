// ─── appSwitcherPrivacy ─────────────────────────────────────────────────────
// Hides the app's content in the system's app switcher, whose snapshot is taken before the lock can render.

import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** On Android this sets `FLAG_SECURE`, which also blocks screenshots. */
export function setAppSwitcherPrivacy(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'android') return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  return isEnabled ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
}
