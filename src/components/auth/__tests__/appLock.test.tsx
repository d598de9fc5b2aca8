import '@/i18n';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { AppState } from 'react-native';
import { ThemeRoot } from '@/components/ui/ThemeRoot';
import { restoreAppLock, saveAppLock } from '@/services/auth/appLock';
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

const queryLockTitle = () => screen.queryByText('Halyard is locked');

test('the lock engages at the start and after a minute in the background, until the owner authenticates', async () => {
  getEnrolledLevelAsync.mockResolvedValue(3);
  authenticateAsync.mockResolvedValue({ success: false }).mockResolvedValueOnce({ success: true });
  render(
    <QueryClientProvider client={new QueryClient()}>
      <ThemeRoot>
        <AppLockOverlay />
      </ThemeRoot>
    </QueryClientProvider>,
  );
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
