import '@/i18n';
import { act, render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { ThemeRoot } from '@/components/ui/ThemeRoot';
import { audioSessionStore } from '@/services/media/audioSession';
import { StreamingVideo } from '../viewer/StreamingVideo';

jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: jest.fn() }));
jest.mock('@/hooks/media/useRenewableUrl', () => ({ useRenewableUrl: () => ({ url: 'file:///clip.mp4' }) }));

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
