import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/config/time';
import { updateSettings } from '@/services/settings/settings';
import { createMonitoredServices } from '@dev/testing/monitoring';
import { flushUpdates, openTab, renderApp } from '@dev/testing/renderApp';

let services;

beforeEach(async () => {
  services = await createMonitoredServices();
});

it('registers the task at start when only the settings were restored', async () => {
  await services.backgroundScheduler.unregisterTask();

  await renderApp(services);

  expect(services.backgroundScheduler.intervalHours).toBe(6);
});

it('removes an expired scan from the open screen when the app returns', async () => {
  await updateSettings(services, { retentionDays: 30 });
  await renderApp(services);
  await openTab('History');
  expect(screen.getByText(/4 devices/)).toBeVisible();
  services.clock.advanceTime(31 * DAY_MS);

  await flushUpdates(() => services.lifecycle.setState('foreground'));

  expect(screen.queryByText(/4 devices/)).toBeNull();
});

it('shows the first screen while the store does not respond', async () => {
  jest.spyOn(services.billing, 'currentPurchases').mockReturnValue(new Promise(() => {}));

  await renderApp(services);

  expect(services.billing.currentPurchases).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Scan now' })).toBeVisible();
});
