import '@/i18n';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SessionContext } from '@/context/ServicesContext';
import { connectivityStore } from '@/services/common/connectivity';
import { PendingState } from '../StateViews';

jest.useFakeTimers();
jest.mock('../Icon', () => ({ Icon: () => null }));

test('a spinner is replaced by a retry after 10 seconds, and by the reason when offline', () => {
  const restartConnection = jest.fn();
  render(
    <SessionContext value={{ restartConnection }}>
      <PendingState />
    </SessionContext>,
  );
  act(() => jest.advanceTimersByTime(9999));
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(restartConnection).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  act(() => connectivityStore.setState({ isOnline: false }));
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});
