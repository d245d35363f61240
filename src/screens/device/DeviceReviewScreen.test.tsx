import { act, fireEvent, screen } from '@testing-library/react-native';

import { findDevice } from '@/services/scan/testing/queries';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { enterText, flushUpdates, pressButton, renderApp } from '@dev/testing/renderApp';
import { LAPTOP, PRINTER, TV, VISITOR } from '@dev/testing/testHosts';

let services;

async function openAfterScans(...hostLists) {
  services = createTestServices();
  for (const hosts of hostLists) await recordScan(services, hosts);
  await renderApp(services);
  await pressButton('Review your devices');
}

/** Also waits until the buttons accept the next press. */
async function submitStep(buttonName: string) {
  await pressButton(buttonName);
  await flushUpdates();
}

it.each([
  ['Trust', 'trusted'],
  ['Don’t know it', 'unknown'],
  ['Skip', 'unreviewed'],
])('saves the name on "%s" with the review status %s', async (buttonName, reviewStatus) => {
  await openAfterScans([TV, LAPTOP]);

  await enterText('Name', 'Living room TV');
  await submitStep(buttonName);

  expect(await findDevice(services, 'lounge-tv')).toMatchObject({
    customName: 'Living room TV',
    reviewStatus,
  });
});

it('shows the next device with an empty name field', async () => {
  await openAfterScans([TV, LAPTOP]);

  await enterText('Name', 'Living room TV');
  await submitStep('Trust');

  expect(screen.getByRole('heading', { name: 'Device 2 of 2' })).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it('starts with a new device', async () => {
  await openAfterScans([TV, LAPTOP], [TV, LAPTOP, VISITOR]);

  expect(screen.getByText(/^192\.0\.2\.150/)).toBeVisible();
});

it('omits a device with an unconfirmed identity', async () => {
  await openAfterScans([PRINTER, TV], [{ ...PRINTER, clues: [] }, TV]);

  expect(screen.getByRole('heading', { name: 'Device 1 of 1' })).toBeVisible();
});

it('does not trust the next device on the second press of a double press', async () => {
  await openAfterScans([TV, LAPTOP]);
  fireEvent.press(screen.getByRole('button', { name: 'Trust' }));
  await act(() => jest.advanceTimersByTimeAsync(150));

  await submitStep('Trust');

  expect((await findDevice(services, 'study-laptop')).reviewStatus).toBe('unreviewed');
});

it('opens the inventory after the last device', async () => {
  await openAfterScans([TV]);

  await enterText('Name', 'Living room TV');
  await submitStep('Trust');

  expect(screen.getByRole('radio', { name: 'Trusted 1' })).toBeVisible();
});

it('keeps the device and the name after a failed save', async () => {
  await openAfterScans([TV, LAPTOP]);
  jest.spyOn(services.database, 'withTransaction').mockRejectedValue(new Error('SQLITE_FULL'));

  await enterText('Name', 'Living room TV');
  await submitStep('Trust');

  expect(screen.getByRole('heading', { name: 'Device 1 of 2' })).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Living room TV');
});

it('asks before closing with an unsaved name', async () => {
  await openAfterScans([TV]);

  await enterText('Name', 'Living room TV');
  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});
