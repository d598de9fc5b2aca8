import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import appConfig from '../../../../app.json';
import { playAudio, stopAudio, unloadAudio } from '../audioPlayback';
import { audioSessionStore } from '../audioSession';

jest.useFakeTimers();
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

async function startClip() {
  const methodNames = ['addListener', 'play', 'release', 'remove', 'setActiveForLockScreen', 'setPlaybackRate'];
  const player = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
  createAudioPlayer.mockReturnValue(player);
  playAudio({ id: 'a1', title: 'Voice message', owner: null, cachedUrl: 'file:///voice.m4a' });
  await jest.advanceTimersByTimeAsync(0);
  expect(player.play).toHaveBeenCalled();
  return player;
}

beforeEach(() => jest.clearAllMocks());

test('a clip pauses music, continues when the screen locks, and lets the music resume', async () => {
  const player = await startClip();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: true,
  });
  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(true, { title: 'Voice message' });
  expect(appConfig.expo.plugins).toContainEqual([
    'expo-audio',
    expect.objectContaining({ enableBackgroundPlayback: true }),
  ]);

  player.addListener.mock.lastCall[1]({ didJustFinish: true });
  await jest.advanceTimersByTimeAsync(0);
  // On Android this call would disable playback until it is undone.
  expect(setIsAudioActiveAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[false]] : []);
});

test('the audio session of a recording or a call is left alone', async () => {
  await startClip();
  unloadAudio();
  audioSessionStore.setState({ isHeldByCall: true });
  const player = await startClip();
  stopAudio();
  await jest.advanceTimersByTimeAsync(0);
  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
  expect(player.setActiveForLockScreen).not.toHaveBeenCalled();
  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});
