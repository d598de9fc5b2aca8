import { delay } from 'es-toolkit';
import { audioPlaybackStore, pauseAudio, playAudio, stopAudio } from '../audioPlayback';

const mockPlayers = [];
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => undefined,
  createAudioPlayer: (url) => {
    const player = {
      url,
      ...Object.fromEntries(
        ['play', 'pause', 'remove', 'release', 'seekTo', 'setPlaybackRate', 'setActiveForLockScreen'].map((name) => [
          name,
          jest.fn(async () => undefined),
        ]),
      ),
      addListener: (_name, listener) => Object.assign(player, { emitStatus: listener }),
    };
    mockPlayers.push(player);
    return player;
  },
}));

const createClip = (id: string) => ({ id, cachedUrl: `${id}-cached`, fetchUrl: async () => `${id}-renewed` });

async function emitStatus(status) {
  await delay(0);
  mockPlayers.at(-1).emitStatus(status);
  await delay(0);
}

beforeEach(() => {
  stopAudio();
  mockPlayers.length = 0;
});

test('an expired URL is renewed at the same position, and a second failure is reported', async () => {
  playAudio(createClip('a'));
  await emitStatus({ playing: true, currentTime: 42 });
  await emitStatus({ error: 'Source error' });
  await emitStatus({ isLoaded: true, playing: true, currentTime: 0 });
  expect(mockPlayers).toMatchObject([{ url: 'a-cached' }, { url: 'a-renewed', muted: false }]);
  expect(mockPlayers[1].seekTo).toHaveBeenCalledWith(42);

  await emitStatus({ error: 'Source error' });
  expect(audioPlaybackStore.getState()).toMatchObject({
    status: 'paused',
    positionSec: 42,
    error: { code: 'media-unreadable' },
  });
});

test('a clip that is replaced or paused while it loads never plays', async () => {
  playAudio(createClip('a'));
  playAudio(createClip('b'));
  await delay(0);
  playAudio(createClip('c'));
  pauseAudio();
  await delay(0);
  expect(mockPlayers).toMatchObject([{ url: 'b-cached' }]);
  expect(mockPlayers[0].release).toHaveBeenCalled();
});
