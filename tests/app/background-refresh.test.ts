import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineRefreshTask, setBackgroundRefresh } from '@/services/background-refresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  addExpirationListener: jest.fn(() => ({ remove: jest.fn() })),
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const {
  addExpirationListener,
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} = jest.mocked(BackgroundTask);

beforeEach(() => {
  jest.clearAllMocks();
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Available);
});

test.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])('the task reports a due refresh that resolves to %p', async (hasSucceeded, expectedResult) => {
  defineRefreshTask({ refreshIfDue: async () => hasSucceeded });
  const [, runTask] = jest.mocked(defineTask).mock.lastCall!;
  expect(await runTask()).toBe(expectedResult);
});

test('the refresh is aborted when the system ends the run', async () => {
  const refreshIfDue = jest.fn(async () => true);
  defineRefreshTask({ refreshIfDue });
  const [, runTask] = jest.mocked(defineTask).mock.lastCall!;
  const result = runTask();
  const [expireRun] = addExpirationListener.mock.lastCall!;
  expireRun();
  await result;
  expect(refreshIfDue.mock.lastCall[0].aborted).toBe(true);
});

test('turning the setting on registers the task', async () => {
  await setBackgroundRefresh(true);
  expect(registerTaskAsync).toHaveBeenCalledWith('daily-refresh', { minimumInterval: 360 });
});

test('turning the setting off unregisters the task', async () => {
  await setBackgroundRefresh(false);
  expect(unregisterTaskAsync).toHaveBeenCalledWith('daily-refresh');
});

test('nothing is registered where the system restricts background tasks', async () => {
  getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted);
  await setBackgroundRefresh(true);
  expect(registerTaskAsync).not.toHaveBeenCalled();
});
