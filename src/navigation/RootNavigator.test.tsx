import { screen } from '@testing-library/react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import {
  doublePressButton,
  launchApp,
  openDevice,
  openTab,
  pressButton,
  renderApp,
} from '@dev/testing/renderApp';
import { GATEWAY, TV } from '@dev/testing/testHosts';

async function renderAfterScan() {
  const services = createTestServices();
  await recordScan(services, [GATEWAY, TV]);
  await renderApp(services);
}

it('opens one screen on a double press', async () => {
  await renderAfterScan();
  await openTab('Devices');

  await doublePressButton('lounge-tv');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Devices' })).toBeVisible();
});

it('closes one screen on a double press of Back', async () => {
  await renderAfterScan();
  await openDevice('lounge-tv');
  await pressButton('Router guidance');

  await doublePressButton('Back');

  expect(screen.getByRole('heading', { name: 'lounge-tv' })).toBeVisible();
});

it('opens one onboarding page on a double press', async () => {
  await launchApp(createTestServices());

  await doublePressButton('Continue');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'See who’s on your Wi-Fi' })).toBeVisible();
});

it.each(['More actions', 'Delete device'])(
  'hides the screen under the modal of "%s" from screen readers',
  async (buttonName) => {
    await renderAfterScan();
    await openDevice('lounge-tv');

    await pressButton(buttonName);

    expect(screen.queryByRole('button', { name: 'Edit device' })).toBeNull();
  },
);
