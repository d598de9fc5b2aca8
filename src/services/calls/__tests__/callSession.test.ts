import { delay, range } from 'es-toolkit';
import { CALL_HEARTBEAT_TIMEOUT_MS, RING_TIMEOUT_MS } from '@domain/calls/callTiming';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { createFakeTransport, SPEAKING_TURN_MS } from '@dev/calls/fakeCallTransport';
import { CallSession } from '../callSession';
import { callStore } from '../callStore';
import { paginateTiles } from '../tileLayout';

jest.useFakeTimers();
beforeEach(() => jest.setSystemTime(0));
afterEach(() => callStore.getState().controls?.hangUp());

function createStream() {
  const tracks = [{ enabled: true, addEventListener: jest.fn() }];
  return { getAudioTracks: () => tracks, getVideoTracks: () => tracks };
}

function createHarness(callFields = {}) {
  let call = {
    id: 'k1',
    workspaceId: 'w1',
    conversationId: 'c1',
    status: 'active',
    startedAt: 0,
    expiresAt: null,
    endedAt: null,
    ringingUserIds: [],
    connections: [],
    ...callFields,
  };
  let observer;
  let connectionCount = 0;
  const updateCall = (changes) => observer.onData((call = { ...call, ...changes }));
  const server = {
    joinCall: jest.fn(async ({ connectionId }) => {
      call = {
        ...call,
        connections: [...call.connections.filter(({ userId }) => userId !== 'me'), { userId: 'me', connectionId }],
      };
      return { call, admission: { transport: 'peer' }, iceServers: [], serverTime: Date.now() };
    }),
    sendHeartbeat: jest.fn(async () => ({ isConnected: true, serverTime: Date.now() })),
    leaveCall: jest.fn(async () => undefined),
    writeMediaState: jest.fn(async () => undefined),
    subscribeToCall: (_key, callObserver) => {
      observer = callObserver;
      updateCall({});
      return jest.fn();
    },
    subscribeToMediaStates: () => jest.fn(),
  };
  const audio = {
    setSpeakerOn: jest.fn(),
    setRemoteStreams: jest.fn(),
    enableBackgroundMode: jest.fn(),
    stopAudio: jest.fn(),
  };
  const options = {
    userId: 'me',
    request: { workspaceId: 'w1', conversationId: 'c1', kind: 'video', callId: null },
    server,
    platform: { captureDevice: jest.fn(async () => createStream()), releaseStream: jest.fn(), startAudio: () => audio },
    createTransport: jest.fn(async (transportOptions) => createFakeTransport(transportOptions)),
    createConnectionId: () => `connection-${++connectionCount}`,
    onInterrupted: jest.fn(),
  };
  return {
    ...options,
    updateCall,
    startSession: () => new CallSession(options).startSession(),
    listErrorCodes: () => options.onInterrupted.mock.calls.map(([{ code }]) => code),
  };
}

test.each([
  ['call-time-limit', 40 * MINUTE_MS - 3000, { expiresAt: 40 * MINUTE_MS - 3000 }, 'ended'],
  ['call-unanswered', RING_TIMEOUT_MS - 3000, { startedAt: -3000, ringingUserIds: ['bo'] }, 'missed'],
])('a heartbeat is sent at the deadline of %s', async (code, deadline, fields, status) => {
  const { startSession, server, updateCall, listErrorCodes } = createHarness(fields);
  await startSession();
  await jest.advanceTimersByTimeAsync(deadline - 1);
  server.sendHeartbeat.mockClear();
  await jest.advanceTimersByTimeAsync(1);
  expect(server.sendHeartbeat).toHaveBeenCalledTimes(1);
  updateCall({ status, endedAt: deadline, connections: [] });
  expect(listErrorCodes()).toEqual([code]);
  expect(callStore.getState()).toEqual(callStore.getInitialState());
  expect(jest.getTimerCount()).toBe(0);
});

test('a refused join releases the devices and creates no transport', async () => {
  const { startSession, server, platform, createTransport, listErrorCodes } = createHarness();
  server.joinCall.mockRejectedValue(new DomainError('call-full'));
  await startSession();
  expect(listErrorCodes()).toEqual(['call-full']);
  expect(platform.releaseStream).toHaveBeenCalledTimes(2);
  expect(createTransport).not.toHaveBeenCalled();
});

test('hanging up during the join leaves the call once the server has answered', async () => {
  const { startSession, server, platform } = createHarness();
  const start = startSession();
  callStore.getState().controls.hangUp();
  await start;
  expect(server.leaveCall.mock.calls).toMatchObject([[{ callId: 'k1', connectionId: 'connection-1' }]]);
  expect(platform.releaseStream).toHaveBeenCalledTimes(2);
  expect(callStore.getState()).toEqual(callStore.getInitialState());
});

test('denied devices are off, and unmuting asks again', async () => {
  const { startSession, platform } = createHarness();
  platform.captureDevice.mockRejectedValue(new Error('NotAllowedError'));
  await startSession();
  expect(callStore.getState()).toMatchObject({
    call: { id: 'k1' },
    isMuted: true,
    videoSource: 'none',
    isCameraUnavailable: true,
  });
  platform.captureDevice.mockResolvedValue(createStream());
  callStore.getState().controls.setMuted(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(callStore.getState()).toMatchObject({ isMuted: false, isMicrophoneUnavailable: false });
});

test('video is off after a camera flip that fails', async () => {
  const { startSession, platform } = createHarness();
  await startSession();
  platform.captureDevice.mockRejectedValue(new Error('NotReadableError'));
  callStore.getState().controls.flipCamera();
  await jest.advanceTimersByTimeAsync(0);
  expect(callStore.getState()).toMatchObject({ videoSource: 'none', isCameraUnavailable: true });
});

test('a lost admission is requested again, and a refusal ends the session', async () => {
  const { startSession, server, createTransport, listErrorCodes } = createHarness();
  await startSession();
  createTransport.mock.lastCall[0].onAdmissionLost();
  expect(callStore.getState().isReconnecting).toBe(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(server.joinCall.mock.lastCall).toMatchObject([{ callId: 'k1', connectionId: 'connection-2', isRejoin: true }]);
  expect(callStore.getState().isReconnecting).toBe(false);

  server.joinCall.mockRejectedValue(new DomainError('access-denied'));
  createTransport.mock.lastCall[0].onAdmissionLost();
  await jest.advanceTimersByTimeAsync(1000);
  expect(listErrorCodes()).toEqual(['call-access-lost']);
});

test('a rejoin is retried while the media server is unreachable, for up to 60 seconds', async () => {
  const { startSession, createTransport, listErrorCodes } = createHarness();
  const runOutage = async (durationMs) => {
    createTransport.mockRejectedValue(new DomainError('call-server-unreachable'));
    createTransport.mock.lastCall[0].onAdmissionLost();
    await jest.advanceTimersByTimeAsync(durationMs);
    createTransport.mockImplementation(async (options) => createFakeTransport(options));
    await jest.advanceTimersByTimeAsync(15_000);
  };
  await startSession();
  await runOutage(50_000);
  expect(callStore.getState()).toMatchObject({ call: { id: 'k1' }, isReconnecting: false });
  await runOutage(70_000);
  expect(listErrorCodes()).toEqual(['call-connection-lost']);
});

test('the time that a transport takes to open counts towards the heartbeat interval', async () => {
  const { startSession, server, createTransport } = createHarness();
  createTransport.mockImplementation((options) => delay(40_000).then(() => createFakeTransport(options)));
  void startSession();
  await jest.advanceTimersByTimeAsync(CALL_HEARTBEAT_TIMEOUT_MS - 1);
  expect(server.sendHeartbeat).toHaveBeenCalledTimes(1);
});

test('polls of the audio levels do not overlap, and continue after a failure', async () => {
  const { startSession, createTransport } = createHarness();
  const readAudioLevels = jest.fn(() => delay(3000).then(() => Promise.reject(new Error('getStats failed'))));
  createTransport.mockImplementation(async (options) => ({ ...createFakeTransport(options), readAudioLevels }));
  await startSession();
  await jest.advanceTimersByTimeAsync(9000);
  expect(readAudioLevels).toHaveBeenCalledTimes(3);
});

test('a transport failure leaves the call', async () => {
  const { startSession, server, createTransport, listErrorCodes } = createHarness();
  createTransport.mockRejectedValue(new DomainError('unreachable'));
  await startSession();
  expect(listErrorCodes()).toEqual(['unreachable']);
  expect(server.leaveCall).toHaveBeenCalledTimes(1);
});

test('a session outlasts 50 seconds without the server, and not 70', async () => {
  const { startSession, server, listErrorCodes } = createHarness();
  await startSession();
  server.sendHeartbeat.mockRejectedValue(new DomainError('offline'));
  await jest.advanceTimersByTimeAsync(50_000);
  expect(callStore.getState().isReconnecting).toBe(true);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(listErrorCodes()).toEqual(['call-connection-lost']);
});

test('the tiles of 50 people page with the active speaker first', async () => {
  const connections = range(49).map((index) => ({ userId: `u${index}`, connectionId: 'c' }));
  await createHarness({ connections }).startSession();
  await jest.advanceTimersByTimeAsync(30.5 * SPEAKING_TURN_MS);
  const pages = paginateTiles(callStore.getState(), 'me', 4);
  expect(pages[0]).toEqual(['u30', 'u29', 'u28', 'u27']);
  expect(new Set(pages.flat()).size).toBe(50);
});
