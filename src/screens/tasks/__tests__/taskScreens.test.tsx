import { fireEvent, screen } from '@testing-library/react-native';
import { getTitleQueryKey } from '@/hooks/tasks/useTaskNavigation';
import { INITIAL_TASK_LIMIT } from '@/services/tasks/taskStore';
import { renderPhoneApp, restartPhoneApp } from '../../../../tests/support/phoneApp';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

const NEW_TASK_PATH = 'w/w1/new-task?conversationId=c1&messageId=m1';

test('a given title replaces the text of the source message', async () => {
  const { session } = await renderPhoneApp(`${NEW_TASK_PATH}&titleId=t1`);
  session.queryClient.setQueryData(getTitleQueryKey('w1', 't1'), 'Send the minutes');
  expect(await screen.findByDisplayValue('Send the minutes')).toBeOnTheScreen();
});

const CACHED_TASK = {
  id: 't1',
  workspaceId: 'w1',
  title: 'Review',
  ownerId: 'u1',
  creatorId: 'u1',
  status: 'open',
  createdAt: 1,
  dueAt: 0,
  readerIds: ['u1'],
  description: '',
  recurrence: null,
  isPrivate: true,
  sourceConversationId: 'c1',
  sourceParentId: null,
  sourceMessageId: 'm1',
  sourceCallId: null,
  sourceLineId: null,
};

const renderTaskList = (tasks) => renderPhoneApp('tasks', true, { [`w1:tasks:mine:${INITIAL_TASK_LIMIT}`]: tasks });

test('a cached task is listed and opens offline', async () => {
  await renderTaskList([CACHED_TASK]);
  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Review'));
  expect(await screen.findByDisplayValue('Review')).toBeOnTheScreen();
});

test('a task that is completed offline is pending, and stays off the list after a restart', async () => {
  await renderTaskList([CACHED_TASK, { ...CACHED_TASK, id: 't2', title: 'Publish' }]);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Review' }));
  expect(await screen.findByText(/^Pending\./)).toBeOnTheScreen();

  const { session } = await restartPhoneApp('tasks');
  await screen.findByText('Publish');
  expect(screen.queryByText('Review')).toBeNull();
  expect(session.outbox.store.getState().entries).toMatchObject([
    { writes: [{ id: 't1', fields: { status: 'done' } }] },
  ]);
});
