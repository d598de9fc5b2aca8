// ─── devicePushService ───────────────────────────────────────────────────────
// The PushService of a phone: APNs and FCM device tokens through expo-notifications.

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { ANDROID_CHANNEL_ID, pushAddressSchema, pushMessageSchema } from '@domain/notifications/push';
import { STORAGE_PREFIX } from '../common/userStorage';
import type { PushListener, PushService } from './pushService';

const PERMISSION_REQUESTED_KEY = `${STORAGE_PREFIX}pushPermissionRequested`;

function emitMessage({ request }: Notifications.Notification, listener: PushListener): void {
  const message = pushMessageSchema.safeParse(request.content.data).data;
  if (message) listener(message);
}

/** The first request is recorded, because Android reports the status `denied` before it as well as after a refusal. */
async function obtainPermission(isUserInitiated: boolean): Promise<Notifications.NotificationPermissionsStatus> {
  if (!isUserInitiated && (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null)
    return Notifications.getPermissionsAsync();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return Notifications.requestPermissionsAsync();
}

const register: PushService['register'] = async (options) => {
  // Android 13 shows the permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: t('notifications.androidChannel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { granted, canAskAgain } = await obtainPermission(options?.isUserInitiated === true);
  if (!granted) return { permission: canAskAgain ? 'prompt' : 'denied', address: null };
  const deviceToken: { type: string; data: unknown } = await Notifications.getDevicePushTokenAsync();
  return {
    permission: 'granted',
    address: pushAddressSchema.parse({ platform: deviceToken.type, token: deviceToken.data }),
  };
};

/** No notification handler is set, so the system shows nothing in the foreground. */
export function createDevicePushService(): PushService {
  return {
    register,
    unregister: Notifications.unregisterForNotificationsAsync,
    dismissAll: Notifications.dismissAllNotificationsAsync,
    onNotification: (listener) => {
      const subscription = Notifications.addNotificationReceivedListener((received) => emitMessage(received, listener));
      return () => subscription.remove();
    },
    onOpen: (listener) => {
      const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        emitMessage(response.notification, listener);
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    onTokenChange: (listener) => {
      let lastToken: unknown;
      // Every `getDevicePushTokenAsync` emits this event too, so an unchanged token must not reach `listener`.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data === lastToken) return;
        lastToken = data;
        listener();
      });
      return () => subscription.remove();
    },
  };
}
