import { delay, range } from 'es-toolkit';
import { ALONE_TIMEOUT_MS, CALL_HEARTBEAT_TIMEOUT_MS, RING_TIMEOUT_MS } from '@domain/calls/callTiming';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { createFakeTransport, SPEAKER_ROTATION_INTERVAL_MS } from '@dev/calls/fakeCallTransport';
import { calls, createHarness, createStream, flushPromises, getState } from '../../../../tests/support/callHarness';
import { isDeviceInCall } from '../../media/audioSession';
import { IDLE_CALL_STATE, listRaisedHandUserIds } from '../callState';
import { paginateTiles } from '../tileLayout';

test.each([
  ['call-time-limit', 40 * MINUTE_MS - 3000, { expiresAt: 40 * MINUTE_MS - 3000 }, 'ended'],
  ['call-unanswered', RING_TIMEOUT_MS - 3000, { startedAt: -3000, ringingUserIds: ['bo'] }, 'missed'],
])('a heartbeat is sent at the deadline of %s', async (code, deadline, fields, status) => {
  const { startSession, server, updateCall, listErrorCodes } = createHarness(fields);
  await startSession();
  getState().controls.stayInCall();
  await jest.advanceTimersByTimeAsync(deadline - 1);
  server.sendHeartbeat.mockClear();
  await jest.advanceTimersByTimeAsync(1);
  expect(server.sendHeartbeat).toHaveBeenCalledTimes(1);
  updateCall({ status, endedAt: deadline, connections: [] });
  expect(listErrorCodes()).toEqual([code]);
  expect(getState()).toEqual(IDLE_CALL_STATE);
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
  const { request, onInterrupted, server, platform } = createHarness();
  await calls.openCall(request, onInterrupted);
  getState().controls.hangUp();
  await flushPromises();
  expect(server.leaveCall.mock.calls).toMatchObject([[{ callId: 'k1', connectionId: 'connection-1' }, false]]);
  expect(platform.releaseStream).toHaveBeenCalledTimes(2);
  expect(getState()).toEqual(IDLE_CALL_STATE);
});

test('denied devices are off, and unmuting asks again', async () => {
  const { startSession, platform } = createHarness();
  platform.captureDevice.mockRejectedValue(new Error('NotAllowedError'));
  await startSession();
  expect(getState()).toMatchObject({
    call: { id: 'k1' },
    isMuted: true,
    videoSource: 'none',
    isCameraUnavailable: true,
  });
  platform.captureDevice.mockResolvedValue(createStream());
  getState().controls.setMuted(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(getState()).toMatchObject({ isMuted: false, isMicrophoneUnavailable: false });
});

test('video is off after a camera flip that fails', async () => {
  const { startSession, platform } = createHarness();
  await startSession();
  platform.captureDevice.mockRejectedValue(new Error('NotReadableError'));
  getState().controls.flipCamera();
  await jest.advanceTimersByTimeAsync(0);
  expect(getState()).toMatchObject({ videoSource: 'none', isCameraUnavailable: true });
});

test('a lost admission is requested again, and a refusal ends the session', async () => {
  const { startSession, server, createTransport, listErrorCodes } = createHarness();
  await startSession();
  createTransport.mock.lastCall[0].onAdmissionLost();
  expect(getState().status).toBe('reconnecting');
  await jest.advanceTimersByTimeAsync(1000);
  expect(server.joinCall.mock.lastCall).toMatchObject([{ callId: 'k1', connectionId: 'connection-2', isRejoin: true }]);
  expect(getState().status).toBe('connected');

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
  expect(getState()).toMatchObject({ call: { id: 'k1' }, status: 'connected' });
  await runOutage(70_000);
  expect(listErrorCodes()).toEqual(['call-connection-lost']);
});

test('the time that a transport takes to open counts towards the heartbeat interval', async () => {
  const { startSession, server, createTransport } = createHarness();
  createTransport.mockImplementation((options) => delay(40_000).then(() => createFakeTransport(options)));
  await startSession();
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
  expect(getState().status).toBe('reconnecting');
  await jest.advanceTimersByTimeAsync(20_000);
  expect(listErrorCodes()).toEqual(['call-connection-lost']);
});

test('the tiles of 50 people page with the active speaker first', async () => {
  const connections = range(49).map((index) => ({ userId: `u${index}`, connectionId: 'c' }));
  await createHarness({ connections }).startSession();
  await jest.advanceTimersByTimeAsync(30.5 * SPEAKER_ROTATION_INTERVAL_MS);
  const pages = paginateTiles(getState(), 'me', 4);
  expect(pages[0]).toEqual(['u30', 'u29', 'u28', 'u27']);
  expect(new Set(pages.flat()).size).toBe(50);
});

test('a device that is left alone leaves and releases its devices, unless someone returns', async () => {
  const { startSession, setOtherUserIds, server, platform, listErrorCodes } = createHarness();
  await startSession();
  await jest.advanceTimersByTimeAsync(ALONE_TIMEOUT_MS - 1);
  setOtherUserIds(['bo']);
  await jest.advanceTimersByTimeAsync(ALONE_TIMEOUT_MS);
  expect(getState()).toMatchObject({ status: 'connected', aloneDeadline: null });
  setOtherUserIds([]);
  expect(getState().aloneDeadline).toBe(Date.now() + ALONE_TIMEOUT_MS);
  await jest.advanceTimersByTimeAsync(ALONE_TIMEOUT_MS);
  expect(listErrorCodes()).toEqual(['call-alone']);
  expect(server.leaveCall).toHaveBeenCalledTimes(1);
  expect(platform.releaseStream).toHaveBeenCalledTimes(2);
  expect(isDeviceInCall()).toBe(false);
});

test('the choice to stay lasts until the user is left alone again', async () => {
  const { startSession, setOtherUserIds, listErrorCodes } = createHarness();
  await startSession();
  getState().controls.stayInCall();
  await jest.advanceTimersByTimeAsync(2 * ALONE_TIMEOUT_MS);
  expect(getState()).toMatchObject({ status: 'connected', aloneDeadline: null });
  setOtherUserIds(['bo']);
  setOtherUserIds([]);
  await jest.advanceTimersByTimeAsync(ALONE_TIMEOUT_MS);
  expect(listErrorCodes()).toEqual(['call-alone']);
});

test('a preview opens no camera and sends nothing, and the call starts with its choices', async () => {
  const { startSession, server, platform, audio } = createHarness();
  await startSession({ hasPreview: true });
  const { controls, status } = getState();
  expect(status).toBe('previewing');
  expect(server.joinCall).not.toHaveBeenCalled();
  expect(platform.startAudio).not.toHaveBeenCalled();
  controls.setMuted(true);
  controls.setSpeakerOn(false);
  controls.confirmJoin();
  controls.confirmJoin();
  await flushPromises();
  expect(server.joinCall).toHaveBeenCalledTimes(1);
  expect(platform.captureDevice.mock.calls).toEqual([[{ audio: expect.anything() }]]);
  expect(server.writeMediaState.mock.calls).toMatchObject([[{}, { isMuted: true, videoSource: 'none' }]]);
  expect(audio.setSpeakerOn.mock.calls).toEqual([[false]]);
});

test('chosen devices keep the mute state, serve the next call, and give way to the default when unplugged', async () => {
  const { startSession, platform, audio, storage } = createHarness();
  const devices = ['audioinput', 'videoinput', 'audiooutput'].map((kind) => ({ kind, deviceId: `usb-${kind}` }));
  platform.listDevices.mockResolvedValue(devices);
  await startSession({ kind: 'voice' });
  getState().controls.setMuted(true);
  for (const device of devices) getState().controls.selectDevice(device);
  await flushPromises();
  expect(platform.captureDevice.mock.lastCall).toMatchObject([{ audio: { deviceId: { exact: 'usb-audioinput' } } }]);
  expect(getState().localAudioStream.getAudioTracks()).toMatchObject([{ enabled: false }]);
  expect(getState().videoSource).toBe('none');
  expect(audio.setOutputDevice).toHaveBeenLastCalledWith('usb-audiooutput');
  expect(Object.values(storage.writeDurable.mock.lastCall[1])).toEqual(devices.map(({ deviceId }) => deviceId));

  getState().controls.hangUp();
  platform.listDevices.mockResolvedValue([devices[1]]);
  platform.captureDevice.mockClear().mockRejectedValueOnce({ name: 'OverconstrainedError' });
  await startSession();
  expect(platform.captureDevice.mock.calls.map(([{ audio, video }]) => (audio ?? video).deviceId?.exact)).toEqual([
    'usb-audioinput',
    'usb-videoinput',
    undefined,
  ]);
  expect(getState()).toMatchObject({ isMuted: false, videoSource: 'camera' });
  expect(audio.setOutputDevice).toHaveBeenLastCalledWith('');
});

test.each([
  ['video', 'camera'],
  ['voice', 'none'],
])('in a %s call, the end of screen sharing returns to source %s', async (kind, expectedSource) => {
  await createHarness().startSession({ kind });
  const endTrack = () => getState().localVideoStream.getVideoTracks()[0].addEventListener.mock.lastCall[1]();
  for (const stopSharing of [getState().controls.stopSharing, endTrack]) {
    getState().controls.setVideoSource('screen');
    await flushPromises();
    stopSharing();
    await flushPromises();
    expect(getState().videoSource).toBe(expectedSource);
  }
});

test('screen sharing stops although the camera cannot be opened again', async () => {
  const { startSession, platform } = createHarness();
  await startSession();
  getState().controls.setVideoSource('screen');
  await flushPromises();
  platform.captureDevice.mockRejectedValue(new Error('NotReadableError'));
  getState().controls.stopSharing();
  await flushPromises();
  expect(getState()).toMatchObject({ videoSource: 'none', localVideoStream: null });
});

test.each([
  ['the page closes', ({ platform }) => platform.subscribeToExit.mock.lastCall[0](), true],
  ['its workspace is lost', () => calls.clearWorkspace('w1'), false],
  ['the user signs out', () => calls.dispose(), false],
])('the device leaves when %s', async (_title, endCall, isPageClosing) => {
  const harness = createHarness();
  await harness.startSession();
  calls.clearWorkspace('w2');
  expect(isDeviceInCall()).toBe(true);
  endCall(harness);
  expect(harness.server.leaveCall.mock.calls).toMatchObject([[{ callId: 'k1' }, isPageClosing]]);
  expect(getState()).toBe(IDLE_CALL_STATE);
});

test('raised hands are published, and listed in order for the people still in the call', async () => {
  const { startSession, setOtherUserIds, server } = createHarness();
  await startSession();
  setOtherUserIds(['bo', 'cy']);
  await jest.advanceTimersByTimeAsync(500);
  getState().controls.setHandRaised(true);
  const mediaStates = {
    me: server.writeMediaState.mock.lastCall[1],
    cy: { handRaisedAt: 100 },
    dee: { handRaisedAt: 1 },
  };
  expect(listRaisedHandUserIds({ ...getState(), mediaStates })).toEqual(['cy', 'me']);
  getState().controls.setHandRaised(false);
  expect(server.writeMediaState.mock.lastCall[1].handRaisedAt).toBeNull();
});
