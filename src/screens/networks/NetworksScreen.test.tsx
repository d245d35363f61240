import { screen } from '@testing-library/react-native';

import { buildHost, buildWifiInfo } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { enterText, openTab, pressButton, renderApp } from '@dev/testing/renderApp';
import { GATEWAY, TV } from '@dev/testing/testHosts';

beforeEach(async () => {
  const services = createTestServices();
  await recordScan(services, [GATEWAY, TV]);
  services.wifi.setWifiInfo(
    buildWifiInfo({ ip: '198.51.100.9', gatewayIp: '198.51.100.1', ssid: 'New router' }),
  );
  await recordScan(services, [buildHost({ ip: '198.51.100.1' }), { ...TV, ip: '198.51.100.5' }]);
  await renderApp(services);
  await openTab('Settings');
  await pressButton('Networks');
  await pressButton('New router');
});

it('shows the new name of a renamed network on Home', async () => {
  await pressButton('Rename');
  await enterText('Network name', ' Upstairs ');
  await pressButton('Save');
  await openTab('Home');

  expect(screen.getByRole('heading', { name: 'Upstairs' })).toBeVisible();
});

it('deletes only the chosen network', async () => {
  await pressButton('Delete network');
  await pressButton('Delete');

  expect(screen.queryByText('New router')).toBeNull();
  expect(screen.getByText('Maple Street')).toBeVisible();
});

it('combines two networks into one', async () => {
  await pressButton('Same network as…');
  await pressButton('3 devices · 192.0.2.0/24');
  await pressButton('Combine');

  expect(screen.getAllByText(/last scanned/)).toHaveLength(1);
});
