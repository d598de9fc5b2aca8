import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { registerBackgroundDelivery } from '../backgroundDelivery';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));

test('the registered task flushes the queue and reports the result', async () => {
  const flushQueue = jest.fn().mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('storage'));
  await registerBackgroundDelivery(flushQueue);
  const [taskName, runTask] = TaskManager.defineTask.mock.calls[0];
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect([await runTask(), await runTask()]).toEqual([1, 2]);
});
