import { screen } from '@testing-library/react-native';

import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { GATEWAY, PRINTER, VISITOR } from '@dev/testing/testHosts';

it('5. New-device alert: lists the device in one notification and gives it a New badge', async () => {
  const services = createTestServices();
  await recordScan(services, [GATEWAY, PRINTER]);
  await renderApp(services);
  services.scanProbe.hosts = [GATEWAY, PRINTER, VISITOR];

  await pressButton('Scan now');

  expect(services.notifier.scheduledBatches).toMatchObject([
    { title: 'New device on Maple Street', body: 'visitor-pc (192.0.2.150)' },
  ]);
  expect(screen.getByRole('button', { name: 'visitor-pc' })).toHaveTextContent(/New/);
  expect(screen.getByRole('button', { name: 'printer-1' })).not.toHaveTextContent(/New/);
});
