import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DomainError } from '@domain/common/errors';
import { hideToast } from '@/context/overlayStore';
import { commitWrite } from '@/services/common/commitWrite';
import { connectivityStore } from '@/services/common/connectivity';
import { mockAppState } from '../../../../tests/support/appState';
import { MemoryMessageServer } from '../../../../tests/support/memoryMessageServer';
import { MockBottomSheet } from '../../../../tests/support/mockBottomSheet';
import { renderPhoneApp, restartPhoneApp } from '../../../../tests/support/phoneApp';

let mockServer;

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('@/components/ui/BottomSheet', () => ({ BottomSheet: (props) => MockBottomSheet(props) }));
jest.mock('@/services/common/commitWrite');
jest.mock('@/services/common/requests', () => ({
  ...jest.requireActual('@/services/common/requests'),
  runRequest: () => new Promise(() => undefined),
  callFunction: () => new Promise(() => undefined),
}));
jest.mock('@/services/messages/messageStore', () => ({
  createMessageReader: () => mockServer.reader,
  createMessageWriter: () => ({ restartConnection: async () => undefined }),
}));

const LISTENER_NOTICE = 'This conversation isn’t updating. Trying again…';
const PENDING_NOTICE = /^Pending\. This will be saved/;

const setOnline = (isOnline) => act(async () => connectivityStore.setState({ isOnline }));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const listSentFields = () => commitWrite.mock.calls.map(([, { fields }]) => fields);

mockAppState();

beforeEach(() => {
  hideToast();
  mockServer = new MemoryMessageServer();
  mockServer.addMessages(2, { authorId: 'u2' });
  commitWrite.mockReset().mockResolvedValue();
});

async function openConversation() {
  const { time, messages } = mockServer;
  const cachedValues = {
    'w1:messages:c1': { cursor: time, timelines: [{ parentId: null, older: null, messages }] },
    'w1:readStates': [{ id: 'c1', readPosition: time }],
  };
  await renderPhoneApp('w/w1/c/c1', true, cachedValues);
  await screen.findByText('m1');
}

async function markLastMessageUnread() {
  const row = screen.getAllByTestId('message-row').find((candidate) => within(candidate).queryByText('m1'));
  fireEvent.press(within(row).getByRole('button', { name: 'Message actions' }));
  fireEvent.press(await screen.findByText('Mark unread'));
}

test('a failed listener shows a notice, and Retry brings the missed message before the next restart is due', async () => {
  await openConversation();
  await advanceTime(0);
  await act(async () => mockServer.failListeners(new Error('Injected listener error')));
  mockServer.addMessages(1, { authorId: 'u2' });
  expect(screen.getByText(LISTENER_NOTICE)).toBeOnTheScreen();
  expect(screen.queryByText('m2')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime(1);
  expect(screen.getByText('m2')).toBeOnTheScreen();
  expect(screen.queryByText(LISTENER_NOTICE)).toBeNull();
});

test.each([
  ['offline', false],
  ['while the backend does not answer', true],
])('Mark unread %s is shown as pending, and is sent after a restart', async (_description, isOnline) => {
  commitWrite.mockReturnValue(new Promise(() => undefined));
  await openConversation();
  await setOnline(isOnline);
  await markLastMessageUnread();
  await screen.findByText(PENDING_NOTICE, {}, { timeout: 10_000, interval: 500 });
  expect(screen.getByText('New messages')).toBeOnTheScreen();

  commitWrite.mockReset().mockResolvedValue();
  await restartPhoneApp('');
  fireEvent.press(await screen.findByText('Unsent'));
  expect(await screen.findByTestId('unsent-card')).toHaveTextContent(/Mark unread.*#launch.*Change pending/);
  await setOnline(true);
  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(listSentFields()).toEqual([{ readPosition: mockServer.time - 1 }]);
});

test('a refused Mark unread says so, and leaves the conversation read', async () => {
  commitWrite.mockRejectedValue(new DomainError('not-found'));
  await openConversation();
  await setOnline(true);
  await markLastMessageUnread();
  await screen.findByText('New messages');
  await waitFor(() => expect(screen.queryByText('New messages')).toBeNull(), { timeout: 5000, interval: 200 });
  expect(screen.queryByText(PENDING_NOTICE)).toBeNull();
  expect(screen.getByRole('alert')).toHaveTextContent(/no longer available/);
});
