// A call controller over a scripted server and platform, on fake timers.

import { CallController } from '@/services/calls/callController';
import { CallSession } from '@/services/calls/callSession';
import { createFakeTransport } from '@dev/calls/fakeCallTransport';

export let calls;
export const getState = () => calls.store.getState();
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

jest.useFakeTimers();
beforeEach(() => jest.setSystemTime(0));
afterEach(() => calls.dispose());

export function createStream() {
  const tracks = [{ enabled: true, addEventListener: jest.fn() }];
  return { getAudioTracks: () => tracks, getVideoTracks: () => tracks };
}

export function createHarness(callFields = {}) {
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
    setOutputDevice: jest.fn(),
    setRemoteStreams: jest.fn(),
    enableBackgroundMode: jest.fn(),
    stopAudio: jest.fn(),
  };
  const options = {
    userId: 'me',
    request: { workspaceId: 'w1', conversationId: 'c1', kind: 'video', callId: null },
    server,
    platform: {
      captureDevice: jest.fn(async () => createStream()),
      captureScreen: async () => createStream(),
      releaseStream: jest.fn(),
      listDevices: jest.fn(async () => []),
      subscribeToDeviceChanges: jest.fn(() => jest.fn()),
      subscribeToExit: jest.fn(() => jest.fn()),
      isSpeakerOnInitially: () => true,
      startAudio: jest.fn(() => audio),
    },
    createTransport: jest.fn(async (transportOptions) => createFakeTransport(transportOptions)),
    createConnectionId: () => `connection-${++connectionCount}`,
    onInterrupted: jest.fn(),
  };
  const storage = { writeDurable: jest.fn(async () => undefined) };
  calls = new CallController(storage, server, async () => (fields) => new CallSession({ ...options, ...fields }));
  return {
    ...options,
    audio,
    storage,
    setOtherUserIds: (userIds) =>
      updateCall({ connections: [call.connections[0], ...userIds.map((userId) => ({ userId, connectionId: 'c' }))] }),
    updateCall,
    startSession: (fields = {}) =>
      calls.openCall({ ...options.request, ...fields }, options.onInterrupted).then(flushPromises),
    listErrorCodes: () => options.onInterrupted.mock.calls.map(([{ code }]) => code),
  };
}
