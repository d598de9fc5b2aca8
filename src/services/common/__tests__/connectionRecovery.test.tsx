import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { mockAppState } from '../../../../tests/support/appState';
import { startConnectionRecovery } from '../connectionRecovery';
import { connectivityStore, startConnectivityMonitor } from '../connectivity';

jest.useFakeTimers();
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

const changeAppState = mockAppState();
const restartConnection = jest.fn();
const emitNetworkLoss = () => addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
const isOnline = () => connectivityStore.getState().isOnline;

beforeAll(() => startConnectionRecovery(restartConnection, jest.fn()));
beforeEach(async () => {
  restartConnection.mockClear();
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  await startConnectivityMonitor();
});

test('a stale loss of the network is corrected, after which the polling stops', async () => {
  emitNetworkLoss();
  expect(isOnline()).toBe(false);
  await jest.advanceTimersByTimeAsync(3000);
  expect([isOnline(), jest.getTimerCount()]).toEqual([true, 0]);
});

test('a real loss stays, and a return to the foreground finds the network at once', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  emitNetworkLoss();
  changeAppState('background');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(isOnline()).toBe(false);
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  changeAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect([isOnline(), restartConnection.mock.calls.length]).toEqual([true, 0]);
});

test.each([
  ['background', 60_000, 1],
  ['background', 1000, 0],
  ['inactive', 60_000, 0],
])('the state %s for %d ms restarts the connection %d times', async (appState, durationMs, expectedCount) => {
  changeAppState(appState);
  await jest.advanceTimersByTimeAsync(durationMs);
  changeAppState('inactive', 'active');
  await jest.advanceTimersByTimeAsync(0);
  expect(restartConnection).toHaveBeenCalledTimes(expectedCount);
});
