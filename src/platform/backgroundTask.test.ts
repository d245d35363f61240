import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { backgroundScheduler, defineBackgroundTask } from './backgroundTask';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  addExpirationListener: jest.fn(),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), getTaskOptionsAsync: jest.fn() }));

const removeExpirationListener = jest.fn();

function executeTask(runTask) {
  defineBackgroundTask(runTask);
  return TaskManager.defineTask.mock.lastCall[1]();
}

function startPendingTask(): AbortSignal {
  const runTask = jest.fn(() => new Promise(() => {}));
  void executeTask(runTask);
  return runTask.mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  BackgroundTask.addExpirationListener.mockReturnValue({ remove: removeExpirationListener });
});

afterEach(() => jest.clearAllTimers());

it('unregisters the task before it registers the interval in minutes', async () => {
  const { registerTaskAsync, unregisterTaskAsync } = BackgroundTask;

  await backgroundScheduler.registerTask(3);

  expect(registerTaskAsync).toHaveBeenCalledWith('network-monitoring', { minimumInterval: 180 });
  expect(unregisterTaskAsync.mock.invocationCallOrder[0]).toBeLessThan(
    registerTaskAsync.mock.invocationCallOrder[0],
  );
});

it.each([
  [{ minimumInterval: 720 }, 12],
  [null, null],
])('reads the options %j as the interval %s', async (options, expectedIntervalHours) => {
  TaskManager.getTaskOptionsAsync.mockResolvedValue(options);

  expect(await backgroundScheduler.getIntervalHours()).toBe(expectedIntervalHours);
});

it('reports success and releases its listener and timer', async () => {
  expect(await executeTask(async () => {})).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(removeExpirationListener).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

it('reports a rejection as a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  const result = await executeTask(() => Promise.reject(new Error('SQLITE_FULL')));

  expect(result).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

it('aborts when the task expires', () => {
  const signal = startPendingTask();

  BackgroundTask.addExpirationListener.mock.lastCall[0]();

  expect(signal.aborted).toBe(true);
});

it('aborts when the process resumes after a suspension', () => {
  const signal = startPendingTask();

  jest.setSystemTime(Date.now() + 20_000);
  jest.runOnlyPendingTimers();

  expect(signal.aborted).toBe(true);
});

it('does not abort a long run that is never suspended', () => {
  const signal = startPendingTask();

  jest.advanceTimersByTime(120_000);

  expect(signal.aborted).toBe(false);
});
