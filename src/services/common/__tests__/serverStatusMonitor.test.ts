import { addNetworkStateListener } from 'expo-network';
import { CLIENT_VERSION, FORMAT_VERSION } from '@domain/common/serverStatus';
import { subscribeToDocument } from '../collections';
import { assertOnline, connectivityStore, startConnectivityMonitor, subscribeToReconnection } from '../connectivity';
import { serverStatusSource } from '../serverStatusMonitor';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: async () => ({}) }));
jest.mock('../collections', () => ({ getDocumentReference: jest.fn(), subscribeToDocument: jest.fn(() => jest.fn()) }));

const CURRENT_STATUS = { formatVersion: FORMAT_VERSION, minimumClientVersion: CLIENT_VERSION };

const emitStatus = (status) => subscribeToDocument.mock.lastCall[1].onData(status);
const emitNetworkState = (isConnected) => addNetworkStateListener.mock.lastCall[0]({ isConnected });

let unsubscribe;

beforeEach(async () => {
  connectivityStore.setState(connectivityStore.getInitialState());
  await startConnectivityMonitor();
  unsubscribe = serverStatusSource.subscribe({}, { onData: jest.fn() });
});

test.each([null, { ...CURRENT_STATUS, formatVersion: FORMAT_VERSION - 1 }])(
  'with status %j, requests wait through a network change until the migration ends',
  (status) => {
    const onReconnect = jest.fn();
    subscribeToReconnection(onReconnect);
    emitStatus(status);
    emitNetworkState(false);
    expect(assertOnline).toThrow('offline');
    emitNetworkState(true);
    expect(assertOnline).toThrow('server-updating');
    expect(onReconnect).not.toHaveBeenCalled();
    emitStatus(CURRENT_STATUS);
    expect(assertOnline).not.toThrow();
    expect(onReconnect).toHaveBeenCalledTimes(1);
  },
);

test('a sign-out during a migration does not block the next sign-in', () => {
  emitStatus(null);
  unsubscribe();
  expect(assertOnline).not.toThrow();
});

test('an app older than minimumClientVersion stays outdated after a sign-out', () => {
  emitStatus({ formatVersion: FORMAT_VERSION + 1, minimumClientVersion: CLIENT_VERSION });
  expect(assertOnline).not.toThrow();
  emitStatus({ ...CURRENT_STATUS, minimumClientVersion: CLIENT_VERSION + 1 });
  unsubscribe();
  expect(assertOnline).toThrow('client-outdated');
});
