// ─── deviceDescription ───────────────────────────────────────────────────────
// Describes this device for the user's list of sessions.

import { modelName, osName } from 'expo-device';
import { Platform } from 'react-native';
import { MAX_DEVICE_NAME_LENGTH, type DeviceDescription } from '@domain/auth/sessionGrants';

export function describeDevice(): DeviceDescription {
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  return { platform, name: (modelName ?? osName ?? platform).slice(0, MAX_DEVICE_NAME_LENGTH) };
}
