import '@/i18n';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as screenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { ThemeRoot } from '@/components/ui/ThemeRoot';
import { ServicesContext } from '@/context/ServicesContext';
import { restoreAppLock, saveAppLock } from '@/services/auth/appLock';
import { mockAppState } from '../../../../tests/support/appState';
import { AppLockOverlay } from '../AppLockOverlay';

jest.useFakeTimers();
jest.mock('@/hooks/auth/useSessionState', () => ({
  useSessionState: (selectState) => selectState({ session: { sessionId: 's1' } }),
}));
jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0 },
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn().mockResolvedValue(),
  preventScreenCaptureAsync: jest.fn().mockResolvedValue(),
  enableAppSwitcherProtectionAsync: jest.fn().mockResolvedValue(),
  disableAppSwitcherProtectionAsync: jest.fn().mockResolvedValue(),
}));

const renderOverlay = () =>
  render(
    <ServicesContext value={{ crashReporter: { reportError: jest.fn() } }}>
      <QueryClientProvider client={new QueryClient()}>
        <ThemeRoot>
          <AppLockOverlay />
        </ThemeRoot>
      </QueryClientProvider>
    </ServicesContext>,
  );
const queryLockTitle = () => screen.queryByText('Halyard is locked');

test('the lock engages at the start and after a minute in the background, until the owner authenticates', async () => {
  getEnrolledLevelAsync.mockResolvedValue(3);
  authenticateAsync.mockResolvedValue({ success: false }).mockResolvedValueOnce({ success: true });
  renderOverlay();
  await act(() => saveAppLock('s1'));
  expect(queryLockTitle()).toBeNull();

  AppState.addEventListener.mockClear();
  await act(restoreAppLock);
  const [[, changeAppState]] = AppState.addEventListener.mock.calls;
  const pressUnlock = async () => {
    fireEvent.press(await screen.findByRole('button', { name: 'Unlock Halyard', disabled: false }));
    await act(() => jest.advanceTimersByTimeAsync(100));
  };
  await pressUnlock();
  expect(queryLockTitle()).not.toBeNull();
  authenticateAsync.mockResolvedValueOnce({ success: true });
  await pressUnlock();
  await waitFor(() => expect(queryLockTitle()).toBeNull());

  const suspendApp = (durationMs) =>
    act(async () => {
      changeAppState('background');
      jest.setSystemTime(Date.now() + durationMs);
      changeAppState('active');
    });
  await suspendApp(59_000);
  expect(queryLockTitle()).toBeNull();
  await suspendApp(60_000);
  await suspendApp(1000);
  expect(queryLockTitle()).not.toBeNull();
});

test('a phone without a screen lock cannot enable the lock', async () => {
  getEnrolledLevelAsync.mockResolvedValue(0);
  await expect(saveAppLock('s1')).rejects.toMatchObject({ code: 'screen-lock-required' });
});

test('the app switcher shows no content exactly while the lock is enabled', async () => {
  const [hideContent, showContent] = Platform.select({
    ios: [screenCapture.enableAppSwitcherProtectionAsync, screenCapture.disableAppSwitcherProtectionAsync],
    android: [screenCapture.preventScreenCaptureAsync, screenCapture.allowScreenCaptureAsync],
  });
  const getCallCounts = () => [hideContent, showContent].map(({ mock }) => mock.calls.length);
  getEnrolledLevelAsync.mockResolvedValue(3);
  authenticateAsync.mockResolvedValue({ success: true });
  await saveAppLock(null);
  jest.clearAllMocks();
  const changeAppState = mockAppState();
  renderOverlay();
  expect(getCallCounts()).toEqual([0, 0]);

  await act(() => saveAppLock('s1'));
  expect(getCallCounts()).toEqual([1, 0]);
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(0);
  act(() => changeAppState('inactive'));
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);

  await act(() => saveAppLock(null));
  expect(getCallCounts()).toEqual([1, 1]);
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(0);
});
