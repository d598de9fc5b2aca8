import { delay } from 'es-toolkit';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { startFakeJanus } from '../../../../tests/support/fakeJanus';
import {
  emitConnectionState,
  installNativeWebRtc,
  listPeerConnectionIds,
  nativeWebRtc,
} from '../../../../tests/support/nativeWebRtc';
import { callFunction } from '../../common/requests';
import { createJanusTransport } from '../janus/janusTransport';

jest.useFakeTimers();
jest.mock('../../common/requests', () => ({ callFunction: jest.fn() }));

installNativeWebRtc();
// jest-expo does not define React Native's global.
globalThis.WebSocket = jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default;

const advanceTime = (durationMs = 1000) => jest.advanceTimersByTimeAsync(durationMs);

let janus;
let options;

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  janus = startFakeJanus(['bo.c1', 'cy.c1']);
  callFunction.mockImplementation(async (_firebase, _name, { join }) => janus.joinHandle(join));
  options = {
    localConnection: { userId: 'ana', connectionId: 'c1' },
    iceServers: [],
    onRemoteMedia: jest.fn(),
    onAdmissionLost: jest.fn(),
    onFailure: jest.fn(),
  };
});

const createTransport = () => createJanusTransport({}, { url: 'wss://janus.example.test', sessionId: 1 }, options);
const listPluginRequests = () => janus.requests.flatMap(({ body }) => body?.request ?? []);
const getRemoteMedia = (userId) => options.onRemoteMedia.mock.calls.findLast(([id]) => id === userId)[1];

async function openTransport(openDurationMs) {
  const [transport] = await Promise.all([createTransport(), advanceTime(openDurationMs)]);
  transport.setVisibleUserIds(['bo']);
  transport.setRemoteConnections(['bo', 'cy'].map((userId) => ({ userId, connectionId: 'c1' })));
  await advanceTime();
  const [publisherId, subscriberId] = listPeerConnectionIds();
  return { transport, publisherId, subscriberId };
}

async function connectTransport() {
  const result = await openTransport();
  for (const id of listPeerConnectionIds()) emitConnectionState(id, 'connected');
  await advanceTime();
  return result;
}

test('a phone publishes, trickles, receives and reads audio levels', async () => {
  const { transport, publisherId, subscriberId } = await connectTransport();
  transport.setLocalTracks({ audio: { id: 'microphone' }, video: null });
  const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };
  DeviceEventEmitter.emit('peerConnectionGotICECandidate', { pcId: publisherId, sdp: {}, candidate });
  await advanceTime();
  expect(nativeWebRtc.senderReplaceTrack.mock.calls).toEqual([[publisherId, `${publisherId}:0`, 'microphone']]);
  expect(janus.requests.at(-1)).toMatchObject({ janus: 'trickle', candidate });
  expect(getRemoteMedia('bo').videoStream.getVideoTracks()).toMatchObject([{ id: `${subscriberId}:1` }]);
  expect(getRemoteMedia('cy')).toMatchObject({ status: 'connected', videoStream: null });

  nativeWebRtc.peerConnectionGetStats.mockImplementation(async (id) =>
    JSON.stringify([['r1', { type: id === publisherId ? 'media-source' : 'inbound-rtp', mid: '2', audioLevel: 0.5 }]]),
  );
  expect(await transport.readAudioLevels()).toEqual({ ana: 0.5, bo: 0, cy: 0.5 });
  transport.close();
  expect(nativeWebRtc.peerConnectionClose.mock.calls).toEqual([[publisherId], [subscriberId]]);
});

test('each offer is answered before the next update, and a reused m-line creates no native stream', async () => {
  const { transport } = await connectTransport();
  janus.requests.length = 0;
  for (const userId of ['cy', 'bo']) {
    transport.setVisibleUserIds([userId]);
    await advanceTime(1);
  }
  await advanceTime();
  expect(listPluginRequests()).toEqual(['update', 'start', 'configure', 'update', 'start', 'configure']);
  expect(nativeWebRtc.mediaStreamCreate).toHaveBeenCalledTimes(3);
});

test('the room is joined although `joinCallRoom` takes 25 seconds', async () => {
  callFunction.mockImplementationOnce((_firebase, _name, { join }) => delay(25_000).then(() => janus.joinHandle(join)));
  await openTransport(26_000);
  expect(listPluginRequests()).toEqual(expect.arrayContaining(['publish', 'start']));
});

test.each([
  [5000, 0],
  [9000, 1],
])('a disconnection of %d ms causes %d rejoins', async (durationMs, expectedCount) => {
  const { subscriberId } = await connectTransport();
  emitConnectionState(subscriberId, 'disconnected');
  await advanceTime(durationMs);
  emitConnectionState(subscriberId, 'connected');
  await advanceTime(60_000);
  expect(options.onAdmissionLost).toHaveBeenCalledTimes(expectedCount);
});

test('a link that does not connect causes a rejoin if the other one has connected', async () => {
  emitConnectionState((await openTransport()).publisherId, 'connected');
  await advanceTime(25_000);
  expect(options.onAdmissionLost).toHaveBeenCalledTimes(1);
  expect(options.onFailure).not.toHaveBeenCalled();
});

test('the transport fails if neither link connects', async () => {
  await openTransport();
  await advanceTime(25_000);
  expect(options.onFailure.mock.lastCall).toMatchObject([{ code: 'call-server-unreachable' }]);
  expect(options.onAdmissionLost).not.toHaveBeenCalled();
});

test.each([
  ['fails', () => janus.emitSocketEvent('websocketFailed', { message: 'Software caused connection abort' })],
  ['stops answering', () => NativeModules.WebSocketModule.send.mockReset()],
])('a socket that %s causes a rejoin', async (_description, startFault) => {
  await connectTransport();
  startFault();
  await advanceTime(35_000);
  expect(options.onAdmissionLost).toHaveBeenCalledTimes(1);
});

test('a socket that opens after the timeout is closed again', async () => {
  const { connect, close } = NativeModules.WebSocketModule;
  connect.mockReset();
  await Promise.all([expect(createTransport()).rejects.toThrow('"connect" exceeded'), advanceTime(15_000)]);
  close.mockClear();
  DeviceEventEmitter.emit('websocketOpen', { id: connect.mock.lastCall[3] });
  expect(close).toHaveBeenCalledTimes(1);
});
