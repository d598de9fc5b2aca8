// ─── startAppUpdate ──────────────────────────────────────────────────────────
// Opens the app's page in the device's store.

import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** The App Store's start page, for a build without APP_STORE_URL. */
const DEFAULT_APP_STORE_URL = 'itms-apps://apps.apple.com';

export async function startAppUpdate(): Promise<void> {
  const { android, ios } = Constants.expoConfig ?? {};
  await openURL(
    Platform.OS === 'ios'
      ? (ios?.appStoreUrl ?? DEFAULT_APP_STORE_URL)
      : `https://play.google.com/store/apps/details?id=${android?.package ?? ''}`,
  );
}
