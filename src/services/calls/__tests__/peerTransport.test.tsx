import { setDoc } from 'firebase/firestore';
import { installNativeWebRtc } from '../../../../tests/support/nativeWebRtc';
import { createPeerTransport } from '../peer/peerTransport';

jest.useFakeTimers();
jest.mock('firebase/firestore', () => ({ query: jest.fn(), where: jest.fn(), setDoc: jest.fn(async () => undefined) }));
jest.mock('../../common/collections', () => ({
  getCollection: jest.fn(),
  getDocumentReference: jest.fn(),
  subscribeToQuery: () => jest.fn(),
}));

installNativeWebRtc();

test('a new link requests video only if its tile is on screen', async () => {
  const transport = createPeerTransport({}, { callKey: {}, localConnection: { userId: 'ana' }, iceServers: [] });
  transport.setVisibleUserIds(['bo']);
  transport.setRemoteConnections([{ userId: 'bo' }, { userId: 'cy' }]);
  await jest.advanceTimersByTimeAsync(100);
  transport.close();
  expect(setDoc.mock.calls.map(([, { id, payload }]) => [id, JSON.parse(payload)])).toMatchObject([
    ['ana:bo', { revision: 1, isVideoRequested: true }],
    ['ana:cy', { revision: 1, isVideoRequested: false }],
  ]);
});
