import { screen } from '@testing-library/react-native';

import { buildHost } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { openDevice, pressButton, renderApp } from '@dev/testing/renderApp';
import { GATEWAY, LAPTOP } from '@dev/testing/testHosts';

async function mergeLaptopEntries() {
  const services = createTestServices();
  await recordScan(services, [
    GATEWAY,
    LAPTOP,
    buildHost({ ip: '192.0.2.12', hostname: 'laptop-dock' }),
  ]);
  await renderApp(services);
  await openDevice('study-laptop');
  await pressButton('More actions');
  await pressButton('Merge with another entry');
  await pressButton('laptop-dock');
  await pressButton('Merge entries');
}

it('lists merged entries as one device with both addresses', async () => {
  await mergeLaptopEntries();

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'All 3' })).toBeVisible();
  expect(screen.getByText(/192\.0\.2\.112, 192\.0\.2\.12/)).toBeVisible();
});

it('lists an unmerged entry separately again', async () => {
  await mergeLaptopEntries();

  await pressButton('Unmerge');
  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'All 4' })).toBeVisible();
});

it('suggests merging an iPhone that reappears on another address', async () => {
  const services = createTestServices();
  await recordScan(services, [GATEWAY, buildHost({ ip: '192.0.2.20', hostname: 'iPhone' })]);
  await recordScan(services, [GATEWAY, buildHost({ ip: '192.0.2.21', hostname: 'iPhone' })]);
  await renderApp(services);

  await openDevice(/192\.0\.2\.21/);

  expect(screen.getByText('Is this also “iPhone”?')).toBeVisible();
});
