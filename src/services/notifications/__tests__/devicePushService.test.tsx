import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDevicePushService } from '../devicePushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const pushService = createDevicePushService();

test('permission is requested once even if the initial status is denied, and a grant yields the device token', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'a1:b-2' });
  expect(await pushService.register()).toEqual({
    permission: 'granted',
    address: { platform: Platform.OS, token: 'a1:b-2' },
  });
  expect(await pushService.register()).toEqual({ permission: 'prompt', address: null });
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
  expect(listener.mock.calls).toEqual([[message]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('an unchanged token causes no further registration', () => {
  const listener = jest.fn();
  pushService.onTokenChange(listener);
  for (const data of ['a', 'a', 'b']) Notifications.addPushTokenListener.mock.calls[0][0]({ data });
  expect(listener).toHaveBeenCalledTimes(2);
});
