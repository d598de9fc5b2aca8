// ─── devicePushService ───────────────────────────────────────────────────────
// The PushService of a phone: APNs and FCM device tokens through expo-notifications.

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { attempt } from 'es-toolkit';
import { t } from 'i18next';
import { Platform } from 'react-native';
import {
  ANDROID_CHANNEL_IDS,
  CALL_CATEGORY_ID,
  pushAddressSchema,
  pushDismissalSchema,
  pushMessageSchema,
  pushRevisionSchema,
  RINGTONE_FILE_NAME,
  type CallTarget,
  type PushMessage,
  type PushRevision,
} from '@domain/notifications/push';
import { getPushGroupId } from '@domain/notifications/pushGroups';
import { STORAGE_PREFIX } from '../common/userStorage';
import type { PushService } from './pushService';

const PERMISSION_REQUESTED_KEY = `${STORAGE_PREFIX}pushPermissionRequested`;
const TASK_NAME = 'halyard-push';
const ANSWER_ACTION_ID = 'answer';
const DECLINE_ACTION_ID = 'decline';

function parseJson(text: unknown): unknown {
  return attempt((): unknown => JSON.parse(String(text)))[1];
}

/** A background task receives Android's content as `dataString`, which only the listeners decode. */
function parseMessage({ request: { content } }: Notifications.Notification): PushMessage | undefined {
  return pushMessageSchema.safeParse(content.data ?? parseJson('dataString' in content && content.dataString)).data;
}

async function dismissGroups(groupIds: string[]): Promise<void> {
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    const message = parseMessage(notification);
    if (message && groupIds.includes(getPushGroupId(message.target)))
      await Notifications.dismissNotificationAsync(notification.request.identifier);
  }
}

/** On Android, the launcher derives the badge from the notifications, and a count of 0 would remove them all. */
function setBadgeCount(count: number): Promise<unknown> {
  return Platform.OS === 'ios' ? Notifications.setBadgeCountAsync(count) : Promise.resolve();
}

/**
 * An edited notification is shown again without sound or banner. One that the user has dismissed is not shown again.
 */
async function applyRevision({ revised, content }: PushRevision): Promise<void> {
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    if (parseMessage(notification)?.id !== revised.id) continue;
    const { identifier } = notification.request;
    await Notifications.dismissNotificationAsync(identifier);
    if (!content) continue;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { ...content, data: { ...revised, ...content }, sound: false, interruptionLevel: 'passive' },
      trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_IDS.activity } : null,
    });
  }
}

async function applySilentPush(dataString: string | undefined): Promise<void> {
  const revision = pushRevisionSchema.safeParse(parseJson(dataString)).data;
  if (revision) return applyRevision(revision);
  const dismissal = pushDismissalSchema.safeParse(parseJson(dataString)).data;
  if (dismissal) await Promise.all([dismissGroups(dismissal.dismissedGroupIds), setBadgeCount(dismissal.badgeCount)]);
}

async function declareNotificationKinds(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(CALL_CATEGORY_ID, [
    { identifier: ANSWER_ACTION_ID, buttonTitle: t('notifications.answer'), options: { opensAppToForeground: true } },
    {
      identifier: DECLINE_ACTION_ID,
      buttonTitle: t('calls.decline'),
      options: { opensAppToForeground: false, isDestructive: true },
    },
  ]);
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.activity, {
    name: t('notifications.androidChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.call, {
    name: t('notifications.androidCallChannel'),
    importance: Notifications.AndroidImportance.MAX,
    sound: RINGTONE_FILE_NAME,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.NOTIFICATION_RINGTONE },
    enableVibrate: true,
    vibrationPattern: [0, 1000, 1000, 1000, 1000, 1000],
    showBadge: false,
  });
}

/** The first request is recorded, because Android reports the status `denied` before it as well as after a refusal. */
async function obtainPermission(isUserInitiated: boolean): Promise<Notifications.NotificationPermissionsStatus> {
  if (!isUserInitiated && (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null)
    return Notifications.getPermissionsAsync();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return Notifications.requestPermissionsAsync();
}

const register: PushService['register'] = async ({ isUserInitiated }) => {
  // Android 13 shows the permission prompt only once a channel exists.
  await declareNotificationKinds();
  const { granted, canAskAgain } = await obtainPermission(isUserInitiated);
  if (!granted) return { permission: canAskAgain ? 'prompt' : 'denied', address: null };
  await Notifications.registerTaskAsync(TASK_NAME);
  const deviceToken: { type: string; data: unknown } = await Notifications.getDevicePushTokenAsync();
  return {
    permission: 'granted',
    address: pushAddressSchema.parse({ platform: deviceToken.type, token: deviceToken.data }),
  };
};

/**
 * No notification handler is set, so the system shows nothing in the foreground. Call it at module load: the system
 * can start the task without mounting any component.
 */
export function createDevicePushService(): PushService {
  let declineCall: ((target: CallTarget) => Promise<void>) | undefined;
  const handleDecline = async (response: Notifications.NotificationResponse | null): Promise<void> => {
    if (response?.actionIdentifier !== DECLINE_ACTION_ID) return;
    Notifications.clearLastNotificationResponse();
    const target = parseMessage(response.notification)?.target;
    await Notifications.dismissNotificationAsync(response.notification.request.identifier);
    if (target?.kind === 'call') await declineCall?.(target);
  };
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(TASK_NAME, ({ data }) =>
    'actionIdentifier' in data ? handleDecline(data) : applySilentPush(data.data.dataString),
  );

  return {
    register,
    dismissGroups,
    setBadgeCount,
    unregister: Notifications.unregisterForNotificationsAsync,
    dismissAll: Notifications.dismissAllNotificationsAsync,
    setDeclineHandler: (handler) => {
      declineCall = handler;
      // Android runs the task for a button outside the foreground. iOS starts the app in the background instead.
      Notifications.addNotificationResponseReceivedListener((response) => void handleDecline(response));
      void handleDecline(Notifications.getLastNotificationResponse());
    },
    onNotification: (listener) => {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const message = parseMessage(notification);
        if (message) listener(message);
      });
      return () => subscription.remove();
    },
    onOpen: (listener) => {
      const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        if (!response || response.actionIdentifier === DECLINE_ACTION_ID) return;
        Notifications.clearLastNotificationResponse();
        const message = parseMessage(response.notification);
        if (message) listener({ ...message, isAnswer: response.actionIdentifier === ANSWER_ACTION_ID });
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
