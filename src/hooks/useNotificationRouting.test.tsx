import { screen } from '@testing-library/react-native';

import { deleteDevice } from '@/services/devices/deleteDevice';
import { deleteScan } from '@/services/history/deleteScan';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { flushUpdates, pressButton, renderApp } from '@dev/testing/renderApp';
import { GATEWAY, LAPTOP, PRINTER, VISITOR } from '@dev/testing/testHosts';

let services;

beforeEach(async () => {
  services = createTestServices();
  await recordScan(services, [GATEWAY, PRINTER]);
});

async function recordAlert(...newHosts) {
  await recordScan(services, [GATEWAY, PRINTER, ...newHosts]);
  return services.notifier.scheduledBatches.at(-1);
}

async function launchFromTap(batch) {
  services.notifier.launchTarget = batch;
  await renderApp(services);
}

async function tapWhileRunning(batch) {
  await renderApp(services);
  await flushUpdates(() => services.notifier.tapNotification(batch));
}

describe.each([
  ['from a cold start', launchFromTap],
  ['while the app runs', tapWhileRunning],
])('a tap %s', (_, tapNotification) => {
  it('opens the only new device', async () => {
    await tapNotification(await recordAlert(VISITOR));

    expect(screen.getByRole('heading', { name: 'visitor-pc' })).toBeVisible();
  });

  it('leads back from the device to the inventory', async () => {
    await tapNotification(await recordAlert(VISITOR));

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'printer-1' })).toBeVisible();
  });

  it('opens the scan result above Home for several new devices', async () => {
    await tapNotification(await recordAlert(VISITOR, LAPTOP));
    expect(screen.getByRole('heading', { name: 'Scan result' })).toBeVisible();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Scan now' })).toBeVisible();
  });
});

it('replaces the open device at a second tap', async () => {
  const firstBatch = await recordAlert(VISITOR);
  const secondBatch = await recordAlert(LAPTOP);
  await launchFromTap(firstBatch);

  await flushUpdates(() => services.notifier.tapNotification(secondBatch));

  expect(screen.getByRole('heading', { name: 'study-laptop' })).toBeVisible();
});

it('explains that the device was deleted', async () => {
  const batch = await recordAlert(VISITOR);
  await deleteDevice(services, batch.deviceIds[0]);

  await launchFromTap(batch);

  expect(screen.getByText('This is no longer here')).toBeVisible();
});

it('explains that the scan was deleted', async () => {
  const batch = await recordAlert(VISITOR, LAPTOP);
  await deleteScan(services, batch.scanId);

  await launchFromTap(batch);

  expect(screen.getByText('This is no longer here')).toBeVisible();
});
