import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/config/time';
import { createTestServices } from '@dev/testing/createTestServices';
import { launchApp, pressButton, restartApp } from '@dev/testing/renderApp';

async function advancePages(pageCount: number) {
  for (let index = 0; index < pageCount; index += 1) await pressButton('Continue');
}

it('states the length of the trial', async () => {
  await launchApp(createTestServices());

  await advancePages(2);

  expect(screen.getByRole('heading', { name: 'Free for 14 days' })).toBeVisible();
  expect(screen.getByText(/^Your trial has started/)).toBeVisible();
});

it('starts the trial at first launch, before onboarding ends', async () => {
  const services = createTestServices();
  await launchApp(services);
  services.clock.advanceTime(3 * DAY_MS);

  await restartApp(services);
  await advancePages(2);

  expect(screen.getByText(/^The trial on this phone has 11 days left/)).toBeVisible();
});

it('explains the location permission before it prompts', async () => {
  const services = createTestServices();
  services.permissions.locationStatus = 'denied';
  await launchApp(services);

  await advancePages(3);
  expect(screen.getByText('Show your Wi-Fi’s name')).toBeVisible();
  expect(services.permissions.locationStatus).toBe('denied');

  await advancePages(1);
  expect(services.permissions.locationStatus).toBe('granted');
});

it('continues with "Unknown network" when both permissions are denied', async () => {
  const services = createTestServices();
  Object.assign(services.permissions, {
    locationStatus: 'denied',
    locationPromptResult: 'blocked',
  });
  Object.assign(services.notifier, { permissionStatus: 'denied', promptResult: 'blocked' });
  await launchApp(services);

  await advancePages(5);

  expect(screen.getByText('Unknown network')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Scan now' })).toBeEnabled();
});

it('adds a local network page where the system has that prompt', async () => {
  const services = createTestServices();
  services.permissions.hasLocalNetworkPrompt = true;
  await launchApp(services);

  await advancePages(5);

  expect(screen.getByText('Let Netroster look around')).toBeVisible();
});

it('does not return after a restart', async () => {
  const services = createTestServices();
  await launchApp(services);
  await advancePages(5);

  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Scan now' })).toBeVisible();
});
