import { act, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';
import { appLockStore } from '@/services/auth/appLock';
import { DialogFrame } from '../DialogFrame';
import { ThemeRoot } from '../ThemeRoot';

jest.useFakeTimers();
jest.mock('@/hooks/auth/useSessionState', () => ({
  useSessionState: (selectState) => selectState({ session: { sessionId: 's1' } }),
}));

test('a dialog waits for the end of the lock, and on iOS needs no Modal, which an open sheet would block', () => {
  appLockStore.setState({ sessionId: 's1', isLocked: true });
  render(
    <DialogFrame label="Incoming call" onClose={jest.fn()}>
      <Text>Ana</Text>
    </DialogFrame>,
    { wrapper: ThemeRoot },
  );
  expect(screen.queryByText('Ana')).toBeNull();
  act(() => appLockStore.setState({ isLocked: false }));
  expect(screen.queryByText('Ana')).not.toBeNull();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});
