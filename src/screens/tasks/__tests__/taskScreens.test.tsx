import { act, fireEvent, screen } from '@testing-library/react-native';
import { getTitleQueryKey } from '@/hooks/tasks/useTaskNavigation';
import { UserStorage } from '@/services/common/userStorage';
import { INITIAL_TASK_LIMIT } from '@/services/tasks/taskStore';
import { renderPhoneApp } from '../../../../tests/support/phoneApp';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

const NEW_TASK_PATH = 'w/w1/new-task?conversationId=c1&messageId=m1';

test('a given title replaces the text of the source message', async () => {
  const { session } = await renderPhoneApp(`${NEW_TASK_PATH}&titleId=t1`);
  session.queryClient.setQueryData(getTitleQueryKey('w1', 't1'), 'Send the minutes');
  expect(await screen.findByDisplayValue('Send the minutes')).toBeOnTheScreen();
});

test('a cached task is listed and opens offline', async () => {
  await renderPhoneApp('tasks');
  const task = {
    id: 't1',
    workspaceId: 'w1',
    title: 'Review',
    ownerId: 'u1',
    creatorId: 'u1',
    status: 'open',
    createdAt: 1,
    readerIds: ['u1'],
    description: '',
    recurrence: null,
    isPrivate: true,
  };
  const source = {
    sourceConversationId: 'c1',
    sourceParentId: null,
    sourceMessageId: 'm1',
    sourceCallId: null,
    sourceLineId: null,
  };
  await act(() =>
    new UserStorage('u1').writeCache(`w1:tasks:mine:${INITIAL_TASK_LIMIT}`, [{ ...task, ...source, dueAt: 0 }]),
  );
  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Review'));
  expect(await screen.findByDisplayValue('Review')).toBeOnTheScreen();
});
