import { fireEvent, screen } from '@testing-library/react-native';

import { buildPorts } from '@dev/fakes/buildHost';
import { createTestServices } from '@dev/testing/createTestServices';
import { recordScan } from '@dev/testing/recordScan';
import {
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';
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

it('gives the address of an added device', async () => {
  await openAfterScans([], [TV]);

  expect(screen.getByRole('button', { name: 'lounge-tv' })).toHaveTextContent(/192\.0\.2\.41/);
});

it('does not repeat the heading of a group as a badge', async () => {
  await openAfterScans([TV], []);

  expect(screen.getAllByText('Missing')).toHaveLength(1);
});

it('compares a scan from History with the preceding scan', async () => {
  await openAfterScans([], [TV], [TV]);
  await openTab('History');
  const [, secondScanMenu] = screen.getAllByRole('button', { name: /^Actions for the scan/ });

  await flushUpdates(() => fireEvent.press(secondScanMenu));
  await pressButton('Compare with another scan');

  expect(screen.getByRole('heading', { name: 'Added' })).toBeVisible();
});
