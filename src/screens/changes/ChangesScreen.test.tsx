import { screen } from '@testing-library/react-native';

import { buildPorts } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import { pressButton, pressControl, renderApp } from '@dev/testing/renderApp';
import { GATEWAY, PRINTER, TV } from '@dev/testing/testHosts';

async function openAfterScans(...hostLists) {
  const services = createTestServices();
  for (const hosts of hostLists) await recordScan(services, [GATEWAY, ...hosts]);
  await renderApp(services);
  await pressButton('Compare scans');
}

it('asks for a second scan when there is only one', async () => {
  await openAfterScans([TV]);

  expect(screen.getByText('Nothing to compare yet')).toBeVisible();
});

it('compares the latest two scans by default', async () => {
  await openAfterScans([], [TV], [TV]);

  expect(screen.getByText('No changes')).toBeVisible();
});

it('compares with an earlier scan that the user picks', async () => {
  await openAfterScans([], [TV], [TV]);

  await pressButton('From');
  await pressControl('radio', /2 devices/);

  expect(screen.getByRole('button', { name: 'lounge-tv' })).toHaveTextContent(/New/);
});

it('marks a known device that returns as "Back"', async () => {
  await openAfterScans([TV], [], [TV]);

  expect(screen.getByRole('button', { name: 'lounge-tv' })).toHaveTextContent(/Known since today/);
});

it('names the service of an opened port', async () => {
  await openAfterScans([PRINTER], [{ ...PRINTER, ports: buildPorts([23, 9100]) }]);

  expect(screen.getByText('Port 23 opened · Telnet')).toBeVisible();
});
