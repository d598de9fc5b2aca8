import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { getPushGroupId } from '@domain/notifications/pushGroups';
import { createDevicePushService } from '../devicePushService';

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { NOTIFICATION_RINGTONE: 6 },
  AndroidImportance: { HIGH: 6, MAX: 7 },
  dismissNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const pushService = createDevicePushService();
const [[, runTask]] = defineTask.mock.calls;
const key = { workspaceId: 'w1', conversationId: 'c1' };
const call = {
  id: 'p1',
  title: 'Ana',
  body: 'Call',
  target: { kind: 'call', ...key, callId: 'k1', callKind: 'voice' },
};
const createNotification = (identifier, data) => ({ request: { identifier, content: { data } } });

beforeEach(() => jest.clearAllMocks());

test('permission is requested once even if the initial status is denied, and a grant yields the device token', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'a1:b-2' });
  expect(await pushService.register({ isUserInitiated: false })).toEqual({
    permission: 'granted',
    address: { platform: Platform.OS, token: 'a1:b-2' },
  });
  expect(await pushService.register({ isUserInitiated: false })).toEqual({ permission: 'prompt', address: null });
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await pushService.register({ isUserInitiated: true })).toEqual({ permission: 'denied', address: null });
});

test('the tap that launched the app is delivered, and a malformed push is ignored', () => {
  const message = {
    id: 'p1',
    title: 'Ana',
    body: 'Hello',
    target: { kind: 'conversation', workspaceId: 'w1', conversationId: 'c1' },
  };
  const createResponse = (data) => ({ notification: { request: { content: { data } } } });
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse(message));
  const listener = jest.fn();
  pushService.onOpen(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse({ target: 'unknown' }));
  expect(listener.mock.calls).toEqual([[{ ...message, isAnswer: false }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('an unchanged token causes no further registration', () => {
  const listener = jest.fn();
  pushService.onTokenChange(listener);
  for (const data of ['a', 'a', 'b']) Notifications.addPushTokenListener.mock.calls[0][0]({ data });
  expect(listener).toHaveBeenCalledTimes(2);
});

test('a call has Answer and Decline, and on Android a channel with the ringtone', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  await pushService.register({ isUserInitiated: true });
  expect(Notifications.setNotificationCategoryAsync.mock.calls).toMatchObject([
    [
      'call',
      [
        { identifier: 'answer', options: { opensAppToForeground: true } },
        { identifier: 'decline', options: { opensAppToForeground: false } },
      ],
    ],
  ]);
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({
      ios: [],
      android: [
        ['activity', {}],
        ['calls', { sound: 'ringtone.wav', importance: 7 }],
      ],
    }),
  );
});

test('Answer opens the call, and Decline declines it without opening anything', async () => {
  const [onOpen, declineCall] = [jest.fn(), jest.fn()];
  const notification = createNotification('n1', call);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  pushService.setDeclineHandler(declineCall);
  pushService.onOpen(onOpen);
  for (const actionIdentifier of ['answer', 'decline'])
    for (const [listener] of Notifications.addNotificationResponseReceivedListener.mock.calls)
      listener({ actionIdentifier, notification });
  const content = { dataString: JSON.stringify(call) };
  await runTask({ data: { actionIdentifier: 'decline', notification: { request: { identifier: 'n2', content } } } });
  expect(onOpen.mock.calls).toEqual([[{ ...call, isAnswer: true }]]);
  expect(declineCall.mock.calls).toEqual([[call.target], [call.target]]);
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['n1'], ['n2']]);
});

test('a silent push removes the notifications of one group, and sets the badge on iOS', async () => {
  const other = { ...call, target: { ...call.target, conversationId: 'c2' } };
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    createNotification('n1', call),
    createNotification('n2', other),
  ]);
  const dataString = JSON.stringify({ dismissedGroupIds: [getPushGroupId(call.target)], badgeCount: 2 });
  await runTask({ data: { data: { dataString } } });
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['n1']]);
  expect(Notifications.setBadgeCountAsync.mock.calls).toEqual(Platform.select({ ios: [[2]], android: [] }));
});

test('a revision replaces or removes only a notification that is shown', async () => {
  const target = { kind: 'conversation', ...key };
  const content = { title: 'Ana', body: 'Typo' };
  Notifications.getPresentedNotificationsAsync.mockResolvedValue(
    ['1', '2', '3'].map((id) => createNotification(`n${id}`, { id, target, title: 'Ana', body: 'Tpyo' })),
  );
  for (const revision of [
    { revised: { id: '1', target }, content },
    { revised: { id: '2', target }, content: null },
    { revised: { id: '4', target }, content },
  ])
    await runTask({ data: { data: { dataString: JSON.stringify(revision) } } });
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['n1'], ['n2']]);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'n1', content: { ...content, sound: false, data: { id: '1', target, ...content } } }],
  ]);
});
