import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { launchCameraAsync } from 'expo-image-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getSiteName, isMisleadingLabel } from '@domain/messages/linkUrls';
import { connectivityStore } from '@/services/common/connectivity';
import { mockAppState } from '../../../../tests/support/appState';
import { MockBottomSheet } from '../../../../tests/support/mockBottomSheet';
import { renderPhoneApp } from '../../../../tests/support/phoneApp';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('@/components/ui/BottomSheet', () => ({ BottomSheet: (props) => MockBottomSheet(props) }));
jest.mock('@/services/media/previews/generatePreview', () => ({
  generatePreview: async () => jest.requireActual('@/services/media/previews/filePreview').buildPreview({}),
}));
jest.mock('@/services/common/requests', () => ({
  ...jest.requireActual('@/services/common/requests'),
  runRequest: () => new Promise(() => undefined),
  callFunction: () => new Promise(() => undefined),
}));

const CONVERSATION_PATH = 'w/w1/c/c1';
const timelineKey = { workspaceId: 'w1', conversationId: 'c1', parentId: null };

mockAppState();

test('dragging the messages dismisses the keyboard', async () => {
  await renderPhoneApp(CONVERSATION_PATH);
  expect(await screen.findByTestId('message-list')).toHaveProp('keyboardDismissMode', 'on-drag');
});

test("a recorded video keeps the screen on while it uploads, and the picker's copy ends with its message", async () => {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  directory.create();
  const recording = new File(directory, 'clip.mp4');
  recording.create();
  recording.write('12345');
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: recording.uri }] });
  const { session } = await renderPhoneApp(CONVERSATION_PATH);
  fireEvent.press(await screen.findByLabelText('Attach'));
  fireEvent.press(await screen.findByText('Record a video'));
  await waitFor(() => expect(session.stagedFiles.findDraft(timelineKey)).toBeDefined(), { timeout: 5000 });

  const message = session.stagedFiles.findDraft(timelineKey);
  await act(() => session.outbox.enqueueMessage(message));
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  await act(async () => connectivityStore.setState({ isOnline: true }));
  expect([activateKeepAwakeAsync.mock.calls.length, recording.exists]).toEqual([1, true]);

  await act(() => session.outbox.deleteMessage({ ...timelineKey, messageId: message.id }));
  await waitFor(() => expect(recording.exists).toBe(false));
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});

test("a look-alike host is named in punycode, although the phone's URL keeps it in Unicode", () => {
  const url = 'https://www.\u0410pple.com/login';
  expect(new URL(url).hostname).toBe('www.\u0430pple.com');
  expect([getSiteName(url), isMisleadingLabel('apple.com', url)]).toEqual(['xn--pple-43d.com', true]);
  expect(isMisleadingLabel('www.bücher.com', 'https://xn--bcher-kva.com')).toBe(false);
});
