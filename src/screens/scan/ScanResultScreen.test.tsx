import { screen } from '@testing-library/react-native';

import { buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { GATEWAY, PRINTER, TV, VISITOR } from '@dev/testing/testHosts';

async function openSecondScan() {
  const services = createTestServices();
  await recordScan(services, [GATEWAY, PRINTER, TV]);
  await recordScan(services, [GATEWAY, { ...TV, ip: '192.0.2.57' }, VISITOR]);
  await renderApp(services);
  await pressButton('View');
}

it.each([
  ['visitor-pc', /New/],
  ['lounge-tv', /Changed/],
  ['printer-1', /Missing/],
])('gives %s the badge %s', async (name, expectedBadge) => {
  await openSecondScan();

  expect(screen.getByRole('button', { name })).toHaveTextContent(expectedBadge);
});

it('shows the open port count', async () => {
  await openSecondScan();

  expect(screen.getByText('192.0.2.1 · 1 open port')).toBeVisible();
});

it('links to the changes since the previous scan', async () => {
  await openSecondScan();

  await pressButton('3 changes');

  expect(screen.getByRole('heading', { name: 'IP changed' })).toBeVisible();
  expect(screen.getByText('192.0.2.41 → 192.0.2.57')).toBeVisible();
});

it('says when only part of a large subnet was scanned', async () => {
  const services = createTestServices();
  services.wifi.setWifiInfo(buildWifiInfo({ prefixLength: 16 }));
  await recordScan(services, [GATEWAY]);
  await renderApp(services);

  await pressButton('View');

  expect(screen.getByText('Part of a large network')).toBeVisible();
});

it('states a single kind of change once', async () => {
  const services = createTestServices();
  await recordScan(services, [GATEWAY]);
  await recordScan(services, [GATEWAY, VISITOR]);
  await renderApp(services);

  await pressButton('View');

  expect(screen.getAllByText(/^1 (new|change)/)).toHaveLength(1);
});
