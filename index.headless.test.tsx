import '@/platform/testing/installNativeModuleMocks';

import { BackgroundTaskResult } from 'expo-background-task';
import { DeviceEventEmitter } from 'react-native';

import { defineBackgroundTask } from '@/platform/backgroundTask';
import { createPhoneServices } from '@/platform/createPhoneServices';
import { expoModuleMocks } from '@/platform/testing/expoModuleMocks';
import { openPortsByIp } from '@/platform/testing/socketModuleMocks';
import { startMonitoring } from '@/services/monitoring/startMonitoring';
import { runScan } from '@/services/scan/runScan';

const API_URL = 'https://localhost';
const MAX_SCAN_DURATION_MS = 20_000;

const { ExpoBackgroundTask, ExpoNotificationScheduler, ExpoTaskManager } = expoModuleMocks;

/** Shares only native storage with the entry, as the services of an earlier process do. */
const earlierServices = createPhoneServices(API_URL);

async function monitorNetwork(): Promise<void> {
  const scan = runScan(earlierServices, { trigger: 'manual' });
  await jest.advanceTimersByTimeAsync(MAX_SCAN_DURATION_MS);
  await scan;
  // Only a defined task can be registered. The entry replaces this definition.
  defineBackgroundTask(async () => {});
  await startMonitoring(earlierServices);
}

/** Evaluates the entry, renders nothing, and sends the event of the registered task. */
async function startHeadlessTask(): Promise<void> {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  jest.requireActual('./index');
  const [taskName] = ExpoBackgroundTask.registerTaskAsync.mock.lastCall;
  DeviceEventEmitter.emit(ExpoTaskManager.EVENT_NAME, { executionInfo: { taskName } });
  await jest.advanceTimersByTimeAsync(MAX_SCAN_DURATION_MS);
}

beforeAll(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn');
  openPortsByIp.set('192.0.2.1', [80]);
  await monitorNetwork();
  openPortsByIp.set('192.0.2.5', []);

  await startHeadlessTask();
});

it('saves a background scan', async () => {
  const scans = await earlierServices.database.withConnection((sql) =>
    sql.queryRows('SELECT trigger, status FROM scans ORDER BY scan_key'),
  );

  expect(scans.at(-1)).toEqual({ trigger: 'background', status: 'completed' });
});

it('schedules one notification that names the new device', () => {
  const { calls } = ExpoNotificationScheduler.scheduleNotificationAsync.mock;

  expect(calls.map(([, content]) => content)).toMatchObject([
    { title: 'New device on Maple Street', body: expect.stringContaining('192.0.2.5') },
  ]);
});

it('reports success to the system', () => {
  const [, { result }] = ExpoTaskManager.notifyTaskFinishedAsync.mock.lastCall;

  expect(result).toBe(BackgroundTaskResult.Success);
});

it('logs no failure', () => {
  expect(console.warn).not.toHaveBeenCalled();
});
