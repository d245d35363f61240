import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundScheduler } from '@/types/monitoring';
import type { Unsubscribe } from '@/types/services';

const TASK_NAME = 'network-monitoring';
const MINUTES_PER_HOUR = 60;
const HEARTBEAT_INTERVAL_MS = 500;
const MAX_HEARTBEAT_GAP_MS = 5000;

async function getIntervalHours(): Promise<number | null> {
  const options =
    await TaskManager.getTaskOptionsAsync<BackgroundTask.BackgroundTaskOptions | null>(TASK_NAME);
  return options?.minimumInterval ? options.minimumInterval / MINUTES_PER_HOUR : null;
}

function unregisterTask(): Promise<void> {
  return BackgroundTask.unregisterTaskAsync(TASK_NAME);
}

async function registerTask(intervalHours: number): Promise<void> {
  // registerTaskAsync ignores new options while the task is registered.
  await unregisterTask();
  await BackgroundTask.registerTaskAsync(TASK_NAME, {
    minimumInterval: intervalHours * MINUTES_PER_HOUR,
  });
}

export const backgroundScheduler: BackgroundScheduler = {
  getIntervalHours,
  registerTask,
  unregisterTask,
};

/**
 * Android has no expiration event, and expo-background-task 57.0.24 drops the one of iOS. When a
 * suspended process resumes, its probes time out, which would mark present devices as missing.
 */
function addResumptionListener(listener: () => void): Unsubscribe {
  let previousTime = Date.now();
  const heartbeat = setInterval(() => {
    if (Date.now() - previousTime > MAX_HEARTBEAT_GAP_MS) listener();
    previousTime = Date.now();
  }, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(heartbeat);
}

/** Call at module scope of the entry. `signal` aborts when the system stops the run. */
export function defineBackgroundTask(runTask: (signal: AbortSignal) => Promise<unknown>): void {
  TaskManager.defineTask(TASK_NAME, async () => {
    const abortController = new AbortController();
    const abortTask = () => abortController.abort();
    const expirationSubscription = BackgroundTask.addExpirationListener(abortTask);
    const removeResumptionListener = addResumptionListener(abortTask);
    try {
      await runTask(abortController.signal);
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Task ${TASK_NAME} failed`, error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    } finally {
      expirationSubscription.remove();
      removeResumptionListener();
    }
  });
}
