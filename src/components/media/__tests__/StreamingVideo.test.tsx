import '@/i18n';
import { act, render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { ThemeRoot } from '@/components/ui/ThemeRoot';
import { audioSessionStore } from '@/services/media/audioSession';
import { StreamingVideo } from '../viewer/StreamingVideo';

jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: jest.fn() }));
jest.mock('@/hooks/media/usePlaybackSource', () => ({
  usePlaybackSource: () => ({ cachedUrl: 'cached', fetchUrl: async () => 'renewed' }),
}));

test('on iOS a video plays only after the call, whose audio session it would replace', async () => {
  const isIos = Platform.OS === 'ios';
  const player = { play: jest.fn(), addListener: () => ({ remove: jest.fn() }) };
  useVideoPlayer.mockReturnValue(player);
  audioSessionStore.setState({ isHeldByCall: true });
  render(<StreamingVideo attachment={{ id: 'a1' }} />, { wrapper: ThemeRoot });
  expect(screen.queryAllByText('You can watch this video after your call')).toHaveLength(isIos ? 1 : 0);
  expect(player.play).toHaveBeenCalledTimes(isIos ? 0 : 1);
  await act(async () => audioSessionStore.setState({ isHeldByCall: false }));
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('an expired URL is replaced in the same player, at the same position and rate, and a second failure is shown', async () => {
  let emitStatus;
  const player = {
    play: jest.fn(),
    replaceAsync: jest.fn(async () => Object.assign(player, { currentTime: 0, playbackRate: 1 })),
    addListener: (_name, listener) => {
      emitStatus = listener;
      return { remove: jest.fn() };
    },
  };
  useVideoPlayer.mockClear().mockReturnValue(player);
  render(<StreamingVideo attachment={{ id: 'a1' }} />, { wrapper: ThemeRoot });
  Object.assign(player, { currentTime: 290, playbackRate: 1.5 });
  await act(async () => emitStatus({ status: 'error' }));
  expect(player.replaceAsync.mock.calls).toEqual([['renewed']]);
  expect(useVideoPlayer).not.toHaveBeenCalledWith('renewed');
  expect(player).toMatchObject({ currentTime: 290, playbackRate: 1.5 });
  expect(player.play).toHaveBeenCalledTimes(2);

  await act(async () => emitStatus({ status: 'error' }));
  expect(screen.getByRole('button')).toBeTruthy();
  expect(player.replaceAsync).toHaveBeenCalledTimes(1);
});
